"""Checks for writes that could change a month's totals.

Call them under the membership's lock: closing a month takes the lock of every member.
"""

from datetime import date
from uuid import UUID

from sqlalchemy import func, select

from daymark.core.context import Context
from daymark.core.dates import format_month, get_next_month_start
from daymark.core.errors import ConflictError
from daymark.workplaces.errors import WorkplaceErrorCode
from daymark.workplaces.models import ClosedMonth


class MonthClosedError(ConflictError):
    def __init__(self, day: date, field: str | None = None) -> None:
        month = format_month(day)
        super().__init__(
            WorkplaceErrorCode.MONTH_CLOSED,
            f"month {month} is closed; reopen it to change its totals",
            field=field,
            details={"month": month},
        )


async def find_closed_month(context: Context, workplace_id: UUID, day: date) -> ClosedMonth | None:
    return await context.session.get(ClosedMonth, (workplace_id, day.replace(day=1)))


async def require_open_month(context: Context, workplace_id: UUID, day: date) -> None:
    if await find_closed_month(context, workplace_id, day):
        raise MonthClosedError(day)


async def get_first_open_day(context: Context, workplace_id: UUID) -> date:
    """Return the day after the last closed month, or `date.min` if none is closed."""
    last_closed_month = await context.session.scalar(
        select(func.max(ClosedMonth.first_day)).where(ClosedMonth.workplace_id == workplace_id)
    )
    return get_next_month_start(last_closed_month) if last_closed_month else date.min
