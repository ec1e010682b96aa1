"""The checks that run at filing and again at approval. docs/corrections.md gives the reasons."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import or_, select

from daymark.attendance.corrections.errors import CorrectionErrorCode
from daymark.attendance.models import Shift
from daymark.attendance.queries import IS_UNVOIDED
from daymark.core.context import Context
from daymark.core.errors import RuleViolationError
from daymark.workplaces.models import Membership

MAX_PROPOSED_DURATION = timedelta(hours=24)


@dataclass(frozen=True)
class Interval:
    """The half-open interval [start, end), in UTC."""

    start: datetime
    end: datetime


async def find_overlapping_shift(
    context: Context, member: Membership, interval: Interval, corrected_shift: Shift | None
) -> Shift | None:
    """Return the earliest one. An open shift has no end."""
    query = select(Shift).where(
        Shift.membership_id == member.id,
        IS_UNVOIDED,
        Shift.started_at < interval.end,
        or_(Shift.ended_at.is_(None), Shift.ended_at > interval.start),
    )
    if corrected_shift:
        query = query.where(Shift.id != corrected_shift.id)
    return await context.session.scalar(query.order_by(Shift.started_at).limit(1))


async def validate_interval(
    context: Context, member: Membership, interval: Interval, corrected_shift: Shift | None
) -> None:
    def format_instant(instant: datetime) -> str:
        return member.workplace.localize(instant).isoformat()

    start, end = format_instant(interval.start), format_instant(interval.end)
    for field, instant in (("proposedStart", interval.start), ("proposedEnd", interval.end)):
        if instant > context.now:
            raise RuleViolationError(
                CorrectionErrorCode.TIME_IN_FUTURE,
                f"{field} ({format_instant(instant)}) must not be in the future",
                field=field,
            )
    if interval.end <= interval.start:
        raise RuleViolationError(
            CorrectionErrorCode.END_NOT_AFTER_START,
            f"proposedEnd ({end}) must be after proposedStart ({start})",
            field="proposedEnd",
        )
    if interval.end - interval.start > MAX_PROPOSED_DURATION:
        raise RuleViolationError(
            CorrectionErrorCode.SHIFT_TOO_LONG,
            f"proposedEnd ({end}) must be at most 24 hours after proposedStart ({start})",
            field="proposedEnd",
        )
    if other := await find_overlapping_shift(context, member, interval, corrected_shift):
        details = {"start": format_instant(other.started_at)}
        if other.ended_at:
            details["end"] = format_instant(other.ended_at)
        raise RuleViolationError(
            CorrectionErrorCode.SHIFT_OVERLAP,
            f"proposedStart ({start}) to proposedEnd ({end}) overlaps shift {other.id}",
            field="proposedStart" if other.started_at <= interval.start else "proposedEnd",
            details=details,
        )
