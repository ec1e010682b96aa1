"""SQL fragments. The lateral subqueries correlate with `Membership` in the enclosing query."""

from datetime import date, datetime

from sqlalchemy import ColumnElement, and_, bindparam, or_, select
from sqlalchemy.orm import QueryableAttribute, aliased

from daymark.attendance.models import AttendanceEvent, EventSource, RejectedTap, Shift
from daymark.core.dates import get_day_start, get_next_month_start
from daymark.workplaces.models import Membership, Workplace

IS_UNVOIDED = Shift.voided_at.is_(None)
# The predicate of the partial index ix_shifts_unsettled.
IS_OPEN_OR_FLAGGED = or_(Shift.ended_at.is_(None), Shift.is_flagged)

IS_CONFLICT = RejectedTap.conflict_reason.is_not(None)
IS_UNRESOLVED_CONFLICT = and_(IS_CONFLICT, RejectedTap.resolved_at.is_(None))

MEMBER_CONFLICTS_QUERY = (
    select(RejectedTap)
    .where(RejectedTap.membership_id == bindparam("membership_id"), IS_CONFLICT)
    .order_by(RejectedTap.effective_time)
)

LatestShift = aliased(
    Shift,
    select(Shift)
    .where(Shift.membership_id == Membership.id, IS_UNVOIDED)
    .order_by(Shift.started_at.desc())
    .limit(1)
    .correlate(Membership)
    .lateral("latest_shift"),
)
"""The open shift if there is one, since no shift can follow an open shift."""

LastTap = aliased(
    AttendanceEvent,
    select(AttendanceEvent)
    .where(
        AttendanceEvent.membership_id == Membership.id, AttendanceEvent.source == EventSource.TAP
    )
    .order_by(AttendanceEvent.effective_time.desc())
    .limit(1)
    .correlate(Membership)
    .lateral("last_tap"),
)


def get_month_range(workplace: Workplace, first_day: date) -> tuple[datetime, datetime]:
    """Return the half-open UTC interval of the workplace's month that starts on `first_day`."""
    next_first_day = get_next_month_start(first_day)
    return get_day_start(first_day, workplace.zone), get_day_start(next_first_day, workplace.zone)


def build_month_filter(
    instant: QueryableAttribute[object], workplace: Workplace, first_day: date
) -> ColumnElement[bool]:
    """Match an `instant` inside the workplace's month that starts on `first_day`."""
    start, end = get_month_range(workplace, first_day)
    return and_(instant >= start, instant < end)
