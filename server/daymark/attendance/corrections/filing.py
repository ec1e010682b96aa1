from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from daymark.attendance.conflicts import resolve_conflict
from daymark.attendance.corrections.changes import notify_of_correction, record_change, record_event
from daymark.attendance.corrections.models import CorrectionRequest, CorrectionStatus
from daymark.attendance.corrections.proposals import check_proposal
from daymark.attendance.corrections.schemas import CorrectionCreation
from daymark.attendance.models import EventType, RejectedTap, Shift
from daymark.attendance.queries import IS_CONFLICT
from daymark.core.context import Context
from daymark.core.errors import NotFoundError
from daymark.notifications.contents import CorrectionFiled, CorrectionRequested
from daymark.workplaces.access import MemberAccess, list_active_admins
from daymark.workplaces.locks import lock_membership


async def file_correction(
    context: Context, access: MemberAccess, creation: CorrectionCreation
) -> CorrectionRequest:
    member = access.subject
    await lock_membership(context, member)
    known_correction = await context.session.scalar(
        select(CorrectionRequest).where(
            CorrectionRequest.membership_id == member.id,
            CorrectionRequest.idempotency_key == creation.idempotency_key,
        )
    )
    if known_correction:
        return known_correction

    proposal = await check_proposal(context, access, creation)
    shift, interval = proposal.shift, proposal.interval
    was_shift_open = shift is not None and shift.ended_at is None
    if shift and was_shift_open:
        close_open_shift(context, shift)
    correction = CorrectionRequest(
        id=uuid4(),
        workplace_id=member.workplace_id,
        member=member,
        requester=access.caller,
        reviewer=None,
        shift=shift,
        idempotency_key=creation.idempotency_key,
        type=creation.type,
        status=CorrectionStatus.PENDING,
        original_start=shift.started_at if shift else None,
        original_end=shift.ended_at if shift else None,
        was_shift_open=was_shift_open,
        proposed_start=interval.start if interval else None,
        proposed_end=interval.end if interval else None,
        reason=creation.reason,
        conflict_ids=await resolve_conflicts(context, access, creation.conflict_ids),
        created_at=context.now,
    )
    context.session.add(correction)
    await context.session.flush()
    record_change(context, correction, access.caller)
    await notify_of_filing(context, correction, access)
    return correction


def close_open_shift(context: Context, shift: Shift) -> None:
    """End `shift` now, as a tap would: the proposed end must not count before its approval."""
    # A concurrent tap can have started the shift after `context.now` was read.
    shift.ended_at = max(context.now, shift.started_at + timedelta.resolution)
    # Nobody tapped this end, so the flag stays if the request is withdrawn or rejected.
    shift.is_flagged = True
    record_event(context, shift, EventType.OUT, shift.ended_at)


async def resolve_conflicts(
    context: Context, access: MemberAccess, conflict_ids: list[UUID]
) -> list[UUID]:
    """Resolve the member's tap conflicts, and return the ids of those that were unresolved."""
    resolved_ids = []
    for conflict_id in conflict_ids:
        conflict = await context.session.scalar(
            select(RejectedTap).where(
                RejectedTap.id == conflict_id,
                RejectedTap.membership_id == access.subject.id,
                IS_CONFLICT,
            )
        )
        if conflict is None:
            raise NotFoundError("conflict", conflict_id)
        if conflict.resolved_at is None:
            resolve_conflict(context, conflict, access)
            resolved_ids.append(conflict_id)
    return resolved_ids


async def notify_of_filing(
    context: Context, correction: CorrectionRequest, access: MemberAccess
) -> None:
    admins = await list_active_admins(context, correction.workplace_id)
    reviewers = [admin for admin in admins if admin not in (access.caller, access.subject)]
    await notify_of_correction(context, correction, CorrectionRequested, reviewers)
    if access.caller.id != access.subject.id:
        await notify_of_correction(context, correction, CorrectionFiled, [access.subject])
