from uuid import uuid4

from sqlalchemy import and_, bindparam, exists, select, true

from daymark.accounts.dependencies import require_unlocked_account
from daymark.accounts.models import User
from daymark.attendance.changes import publish_attendance_change
from daymark.attendance.conflicts import notify_of_conflict
from daymark.attendance.models import (
    AttendanceEvent,
    ConflictReason,
    EventSource,
    RejectedTap,
    Shift,
    TapOutcome,
)
from daymark.attendance.queries import LastTap, LatestShift
from daymark.attendance.responses import build_shift_response
from daymark.attendance.schemas import TapRequest, TapResponse
from daymark.attendance.tap_rules import MemberState, Tap, find_conflict_reason, is_double_tap
from daymark.core.context import Context
from daymark.workplaces.access import require_active
from daymark.workplaces.models import ClosedMonth, Membership, Workplace

# One round trip reads everything that a tap depends on. The statement is built once, because
# building it takes longer than running it.
TAP_STATE_QUERY = (
    select(
        AttendanceEvent.id,
        RejectedTap.id,
        LatestShift,
        LastTap.effective_time,
        exists().where(
            ClosedMonth.workplace_id == Membership.workplace_id,
            ClosedMonth.first_day == bindparam("first_day"),
        ),
    )
    .select_from(Membership)
    .outerjoin(LatestShift, true())
    .outerjoin(LastTap, true())
    .outerjoin(
        AttendanceEvent,
        and_(
            AttendanceEvent.membership_id == Membership.id,
            AttendanceEvent.idempotency_key == bindparam("idempotency_key"),
        ),
    )
    .outerjoin(
        RejectedTap,
        and_(
            RejectedTap.membership_id == Membership.id,
            RejectedTap.idempotency_key == bindparam("idempotency_key"),
        ),
    )
    .where(Membership.id == bindparam("membership_id"))
)


async def record_tap(
    context: Context, user: User, member: Membership, request: TapRequest
) -> TapResponse:
    """The caller holds the lock of `member`."""
    tap = Tap(request, server_time=context.now)
    workplace = member.workplace
    result = await context.session.execute(
        TAP_STATE_QUERY,
        {
            "membership_id": member.id,
            "idempotency_key": request.idempotency_key,
            "first_day": workplace.get_local_date(tap.effective_time).replace(day=1),
        },
    )
    event_id, rejected_tap_id, latest_shift, last_tap_time, is_month_closed = result.one()
    if event_id:
        event = await context.session.get_one(AttendanceEvent, event_id)
        shift = await context.session.get_one(Shift, event.shift_id)
        return build_recorded_response(context, workplace, event, shift)
    if rejected_tap_id:
        rejected_tap = await context.session.get_one(RejectedTap, rejected_tap_id)
        return build_rejected_response(workplace, rejected_tap)

    await require_access_at_tap_time(tap, user, member)
    state = MemberState(
        latest_shift=latest_shift,
        last_tap_time=last_tap_time,
        is_month_closed=is_month_closed,
        is_active=member.is_active,
        is_account_locked=user.deletion_requested_at is not None,
    )
    if is_double_tap(tap, state):
        return reject_tap(context, member, tap, conflict_reason=None)
    publish_attendance_change(context, member)
    if conflict_reason := find_conflict_reason(tap, state):
        await notify_of_conflict(context, member, workplace.get_local_date(tap.effective_time))
        return reject_tap(context, member, tap, conflict_reason)
    return accept_tap(context, member, tap, state.open_shift)


async def require_access_at_tap_time(tap: Tap, user: User, member: Membership) -> None:
    """Refuse a tap made after a deactivation or deletion lock. An earlier one is a conflict."""
    if member.deactivated_at and tap.effective_time >= member.deactivated_at:
        require_active(member)
    if user.deletion_requested_at and tap.effective_time >= user.deletion_requested_at:
        await require_unlocked_account(user)


def accept_tap(
    context: Context, member: Membership, tap: Tap, open_shift: Shift | None
) -> TapResponse:
    shift = open_shift or Shift(
        id=uuid4(), membership_id=member.id, started_at=tap.effective_time, is_flagged=False
    )
    event = AttendanceEvent(
        membership_id=member.id,
        shift_id=shift.id,
        type=tap.request.expected_type,
        source=EventSource.TAP,
        server_time=tap.server_time,
        effective_time=tap.effective_time,
        device_time=tap.request.device_time,
        idempotency_key=tap.request.idempotency_key,
    )
    shift.is_recorded_offline = shift.is_recorded_offline or event.is_recorded_offline
    if open_shift:
        open_shift.close(tap.effective_time)
    context.session.add_all([shift, event])
    return build_recorded_response(context, member.workplace, event, shift)


def reject_tap(
    context: Context, member: Membership, tap: Tap, conflict_reason: ConflictReason | None
) -> TapResponse:
    rejected_tap = RejectedTap(
        membership_id=member.id,
        idempotency_key=tap.request.idempotency_key,
        type=tap.request.expected_type,
        server_time=tap.server_time,
        device_time=tap.request.device_time,
        effective_time=tap.effective_time,
        conflict_reason=conflict_reason,
    )
    context.session.add(rejected_tap)
    return build_rejected_response(member.workplace, rejected_tap)


def build_recorded_response(
    context: Context, workplace: Workplace, event: AttendanceEvent, shift: Shift
) -> TapResponse:
    return TapResponse(
        outcome=TapOutcome.RECORDED,
        effective_time=workplace.localize(event.effective_time),
        shift=build_shift_response(shift, workplace, context.now),
        conflict_reason=None,
    )


def build_rejected_response(workplace: Workplace, rejected_tap: RejectedTap) -> TapResponse:
    return TapResponse(
        outcome=TapOutcome.CONFLICT if rejected_tap.conflict_reason else TapOutcome.IGNORED,
        effective_time=workplace.localize(rejected_tap.effective_time),
        shift=None,
        conflict_reason=rejected_tap.conflict_reason,
    )
