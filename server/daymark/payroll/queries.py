"""The rows behind a month's payroll. Shifts and members load as tuples, not as ORM objects."""

from collections import defaultdict
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, or_, select

from daymark.attendance.models import Shift, count_minutes
from daymark.attendance.queries import IS_UNVOIDED, build_month_filter
from daymark.core.context import Context
from daymark.core.dates import get_day_start, get_next_month_start
from daymark.payroll.models import OvertimeCarryover
from daymark.workplaces.models import ClosedMonth, Membership, Workplace


class MemberRow(NamedTuple):
    id: UUID
    display_name: str
    is_active: bool


class ShiftRow(NamedTuple):
    started_at: datetime
    ended_at: datetime | None
    voided_at: datetime | None
    is_flagged: bool
    is_recorded_offline: bool
    is_corrected: bool

    @property
    def minutes(self) -> int | None:
        return count_minutes(self.started_at, self.ended_at) if self.ended_at else None


def build_month_member_filter(workplace: Workplace, first_day: date) -> ColumnElement[bool]:
    """Match those who belonged to the workplace during the month or have a shift in it."""
    month_start = get_day_start(first_day, workplace.zone)
    month_end = get_day_start(get_next_month_start(first_day), workplace.zone)
    was_member = and_(
        Membership.joined_at < month_end,
        or_(Membership.deactivated_at.is_(None), Membership.deactivated_at >= month_start),
    )
    has_shift = exists().where(
        Shift.membership_id == Membership.id,
        IS_UNVOIDED,
        build_month_filter(Shift.started_at, workplace, first_day),
    )
    return and_(Membership.workplace_id == workplace.id, or_(was_member, has_shift))


async def list_member_rows(context: Context, *conditions: ColumnElement[bool]) -> list[MemberRow]:
    rows = await context.session.execute(
        select(Membership.id, Membership.display_name, Membership.deactivated_at.is_(None))
        .where(*conditions)
        .order_by(func.lower(Membership.display_name), Membership.id)
    )
    return [MemberRow(*row) for row in rows]


async def load_shift_rows(
    context: Context, member_filter: ColumnElement[bool], start: datetime, end: datetime
) -> defaultdict[UUID, list[ShiftRow]]:
    """Return each matching member's unvoided shifts that start in [start, end), oldest first."""
    rows = await context.session.execute(
        select(
            Shift.membership_id,
            Shift.started_at,
            Shift.ended_at,
            Shift.voided_at,
            Shift.is_flagged,
            Shift.is_recorded_offline,
            Shift.corrected_by.is_not(None),
        )
        .join(Membership, Membership.id == Shift.membership_id)
        .where(member_filter, IS_UNVOIDED, Shift.started_at >= start, Shift.started_at < end)
        .order_by(Shift.started_at)
    )
    shifts_by_member = defaultdict(list)
    for membership_id, *columns in rows:
        shifts_by_member[membership_id].append(ShiftRow._make(columns))
    return shifts_by_member


async def load_carryovers(context: Context, closed_month: ClosedMonth) -> dict[UUID, int]:
    result = await context.session.execute(
        select(OvertimeCarryover.membership_id, OvertimeCarryover.minutes).where(
            OvertimeCarryover.workplace_id == closed_month.workplace_id,
            OvertimeCarryover.first_day == closed_month.first_day,
        )
    )
    return dict(result.all())
