from collections.abc import Sequence
from datetime import date, datetime, timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from daymark.attendance.models import RejectedTap, Shift
from daymark.attendance.pay import calculate_estimated_pay, sum_minutes_by_day
from daymark.attendance.queries import MEMBER_CONFLICTS_QUERY, get_month_range
from daymark.attendance.responses import (
    build_conflict_response,
    build_event_response,
    build_shift_response,
)
from daymark.attendance.schemas import (
    DailyTotalResponse,
    MonthRecordsResponse,
    ShiftDetailResponse,
)
from daymark.core.context import Context
from daymark.core.dates import format_month, get_next_month_start
from daymark.workplaces.closed_months import find_closed_month
from daymark.workplaces.models import HourlyRate, Membership, Workplace
from daymark.workplaces.rates import get_rate_on, list_rates

MONTH_SHIFTS_QUERY = (
    select(Shift)
    .where(
        Shift.membership_id == bindparam("membership_id"),
        Shift.started_at >= bindparam("start"),
        Shift.started_at < bindparam("end"),
    )
    .options(joinedload(Shift.events))
    .order_by(Shift.started_at)
)
MONTH_CONFLICTS_QUERY = MEMBER_CONFLICTS_QUERY.where(
    RejectedTap.effective_time >= bindparam("start"), RejectedTap.effective_time < bindparam("end")
)


async def get_month_records(
    context: Context, member: Membership, first_day: date
) -> MonthRecordsResponse:
    workplace = member.workplace
    start, end = get_month_range(workplace, first_day)
    parameters = {"membership_id": member.id, "start": start, "end": end}
    shifts = (await context.session.scalars(MONTH_SHIFTS_QUERY, parameters)).unique().all()
    conflicts = await context.session.scalars(MONTH_CONFLICTS_QUERY, parameters)
    rates = await list_rates(context, member)
    minutes_by_day = sum_minutes_by_day(shifts, workplace)
    last_day = get_next_month_start(first_day) - timedelta(days=1)
    priced_days = list(minutes_by_day) or [min(last_day, workplace.get_local_date(context.now))]
    return MonthRecordsResponse(
        month=format_month(first_day),
        membership_id=member.id,
        display_name=member.display_name,
        is_member_active=member.is_active,
        shifts=[build_shift_detail(shift, workplace, rates, context.now) for shift in shifts],
        daily_totals=[
            DailyTotalResponse(
                date=day,
                minutes=minutes,
                estimated_pay=calculate_estimated_pay({day: minutes}, rates),
            )
            for day, minutes in minutes_by_day.items()
        ],
        total_minutes=minutes_by_day.total(),
        estimated_pay=calculate_estimated_pay(minutes_by_day, rates),
        hourly_rates=sorted({rate for day in priced_days if (rate := get_rate_on(rates, day))}),
        is_closed=await find_closed_month(context, workplace.id, first_day) is not None,
        includes_flagged_shifts=any(
            shift.ended_at and shift.needs_correction(context.now) for shift in shifts
        ),
        conflicts=[build_conflict_response(conflict, workplace) for conflict in conflicts],
    )


def build_shift_detail(
    shift: Shift, workplace: Workplace, rates: Sequence[HourlyRate], now: datetime
) -> ShiftDetailResponse:
    summary = build_shift_response(shift, workplace, now)
    return ShiftDetailResponse(
        **vars(summary),
        hourly_rate=get_rate_on(rates, summary.date),
        events=[build_event_response(event, workplace) for event in shift.events],
    )
