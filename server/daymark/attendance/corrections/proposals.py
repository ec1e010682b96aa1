"""Resolving and checking a proposal, which the preview and the filing share."""

from dataclasses import dataclass, replace
from datetime import datetime

from sqlalchemy import exists, select

from daymark.attendance.corrections.errors import CorrectionErrorCode
from daymark.attendance.corrections.local_times import is_minute_of, resolve_timestamp
from daymark.attendance.corrections.models import CorrectionRequest, CorrectionType
from daymark.attendance.corrections.queries import IS_PENDING
from daymark.attendance.corrections.rules import Interval, find_overlapping_shift, validate_interval
from daymark.attendance.corrections.schemas import CorrectionProposal
from daymark.attendance.models import Shift
from daymark.core.context import Context
from daymark.core.errors import ConflictError, CoreErrorCode, NotFoundError, RuleViolationError
from daymark.workplaces.access import MemberAccess, find_member_access
from daymark.workplaces.callers import Caller, resolve_member_access
from daymark.workplaces.closed_months import MonthClosedError, find_closed_month
from daymark.workplaces.models import ClosedMonth, Membership, Workplace


@dataclass(frozen=True)
class CheckedProposal:
    """An `add` has no `shift`, and a `void` has no `interval`."""

    shift: Shift | None
    interval: Interval | None
    closed_month: ClosedMonth | None


async def get_proposal_access(
    context: Context, caller: Caller, proposal: CorrectionProposal
) -> MemberAccess:
    if proposal.shift_id is None:
        return await resolve_member_access(context, caller, proposal.membership_id)
    owner_id = await context.session.scalar(
        select(Shift.membership_id).where(Shift.id == proposal.shift_id)
    )
    access = await find_member_access(context, caller.user, owner_id) if owner_id else None
    if (
        access is None
        or proposal.membership_id not in (None, access.subject.id)
        or caller.workplace_id not in (None, access.subject.workplace_id)
    ):
        raise NotFoundError("shift", proposal.shift_id)
    return access


async def check_proposal(
    context: Context, access: MemberAccess, proposal: CorrectionProposal
) -> CheckedProposal:
    member = access.subject
    shift = await get_correctable_shift(context, access, proposal)
    interval = None
    if proposal.type is not CorrectionType.VOID:
        interval = await resolve_interval(context, member, proposal, shift)
        await validate_interval(context, member, interval, shift)
    if shift and interval:
        require_change(shift, interval)
    closed_month = await find_affected_closed_month(context, member.workplace, shift, interval)
    if closed_month and not access.caller.is_active:
        raise MonthClosedError(closed_month.first_day)
    return CheckedProposal(shift, interval, closed_month)


async def get_correctable_shift(
    context: Context, access: MemberAccess, proposal: CorrectionProposal
) -> Shift | None:
    if (proposal.shift_id is None) != (proposal.type is CorrectionType.ADD):
        raise RuleViolationError(
            CoreErrorCode.INVALID if proposal.shift_id else CoreErrorCode.REQUIRED,
            "shiftId is required for the types edit and void, and not allowed for add",
            field="shiftId",
        )
    if proposal.shift_id is None:
        return None
    shift = await context.session.get_one(Shift, proposal.shift_id)
    if shift.voided_at:
        raise ConflictError(CorrectionErrorCode.SHIFT_VOIDED, f"shift {shift.id} is voided")
    pending_exists = exists().where(CorrectionRequest.shift_id == shift.id, IS_PENDING)
    if await context.session.scalar(select(pending_exists)):
        raise RuleViolationError(
            CorrectionErrorCode.CORRECTION_PENDING,
            f"shift {shift.id} already has a pending correction",
            field="shiftId",
        )
    is_active_worker = access.caller.is_active and not access.caller.is_active_admin
    if shift.ended_at is None and is_active_worker and not shift.needs_correction(context.now):
        raise ConflictError(
            CorrectionErrorCode.SHIFT_OPEN, f"shift {shift.id} is open; end it with a tap first"
        )
    return shift


def resolve_side(
    timestamp: datetime | None, original: datetime | None, workplace: Workplace, field: str
) -> datetime:
    """A side that is omitted, or sent as the original's minute, keeps the original's seconds."""
    if original and (timestamp is None or is_minute_of(timestamp, original, workplace)):
        return original
    if timestamp is None:
        raise RuleViolationError(CoreErrorCode.REQUIRED, f"{field} is required", field=field)
    return resolve_timestamp(timestamp, workplace, field)


async def resolve_interval(
    context: Context, member: Membership, proposal: CorrectionProposal, shift: Shift | None
) -> Interval:
    workplace = member.workplace
    original_start, original_end = (shift.started_at, shift.ended_at) if shift else (None, None)
    interval = Interval(
        resolve_side(proposal.proposed_start, original_start, workplace, "proposedStart"),
        resolve_side(proposal.proposed_end, original_end, workplace, "proposedEnd"),
    )
    # A start of 12:30 after a shift that ended at 12:30:41 means back to back, not an overlap.
    other = await find_overlapping_shift(context, member, interval, shift)
    if other and other.ended_at and is_minute_of(interval.start, other.ended_at, workplace):
        return replace(interval, start=other.ended_at)
    return interval


def require_change(shift: Shift, interval: Interval) -> None:
    """A flagged shift can be confirmed as it is, since only an approval clears its flag."""
    is_unchanged = (interval.start, interval.end) == (shift.started_at, shift.ended_at)
    if is_unchanged and not shift.is_flagged:
        raise RuleViolationError(
            CorrectionErrorCode.SHIFT_UNCHANGED,
            f"proposedStart and proposedEnd equal the times of shift {shift.id}",
            field="proposedEnd",
        )


async def find_affected_closed_month(
    context: Context, workplace: Workplace, shift: Shift | None, interval: Interval | None
) -> ClosedMonth | None:
    """An edit can move a shift out of one month and into another, which changes both."""
    starts = (shift.started_at if shift else None, interval.start if interval else None)
    for day in (workplace.get_local_date(start) for start in starts if start):
        if closed_month := await find_closed_month(context, workplace.id, day):
            return closed_month
    return None
