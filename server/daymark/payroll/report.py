"""A month's figures. The summary, the exports, the statement and closing all read them."""

import asyncio
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import NamedTuple

from daymark.attendance.pay import calculate_estimated_pay, sum_minutes_by_day
from daymark.core.context import Context
from daymark.core.dates import get_day_start, get_next_month_start
from daymark.payroll import queries
from daymark.payroll.premium_time import OvertimeCounter, PayrollSettings, count_night_minutes
from daymark.payroll.queries import MemberRow, ShiftRow
from daymark.workplaces.closed_months import find_closed_month
from daymark.workplaces.models import HourlyRate, Membership, Workplace
from daymark.workplaces.rates import get_rate_on, load_rates


@dataclass(frozen=True)
class PayPeriod:
    """One month of a workplace. A closed month has the `settings` it was closed with."""

    workplace: Workplace
    first_day: date
    settings: PayrollSettings
    closed_at: datetime | None

    @property
    def start(self) -> datetime:
        return get_day_start(self.first_day, self.workplace.zone)

    @property
    def end(self) -> datetime:
        return get_day_start(get_next_month_start(self.first_day), self.workplace.zone)

    @property
    def first_week_start(self) -> datetime:
        return get_day_start(self.settings.get_week_start(self.first_day), self.workplace.zone)


class ShiftReport(NamedTuple):
    row: ShiftRow
    day: date
    hourly_rate: int | None
    night_minutes: int
    overtime_minutes: int


@dataclass(frozen=True)
class MemberReport:
    member: MemberRow
    rates: Sequence[HourlyRate]
    shifts: list[ShiftReport]
    minutes_by_day: Counter[date]
    estimated_pay: int | None
    # The minutes of the month's first week that were worked in the previous month.
    carryover_minutes: int
    # Reopening would change `overtime_minutes`, since the previous month changed after closing.
    is_overtime_outdated: bool

    @property
    def total_minutes(self) -> int:
        return self.minutes_by_day.total()

    @property
    def night_minutes(self) -> int:
        return sum(shift.night_minutes for shift in self.shifts)

    @property
    def overtime_minutes(self) -> int:
        return sum(shift.overtime_minutes for shift in self.shifts)

    @property
    def hourly_rates(self) -> list[int]:
        return sorted({shift.hourly_rate for shift in self.shifts if shift.hourly_rate})

    @property
    def is_rate_missing(self) -> bool:
        return bool(self.shifts) and not self.rates

    @property
    def includes_flagged_shifts(self) -> bool:
        return any(shift.row.is_flagged for shift in self.shifts)


@dataclass(frozen=True)
class MonthReport:
    period: PayPeriod
    members: list[MemberReport]


async def load_month_report(
    context: Context, workplace: Workplace, first_day: date, member: Membership | None = None
) -> MonthReport:
    """Return the figures of `member`, or by default of all the month's members, by name."""
    closed_month = await find_closed_month(context, workplace.id, first_day)
    settings = PayrollSettings.copy_from(closed_month or workplace)
    period = PayPeriod(
        workplace, first_day, settings, closed_month.closed_at if closed_month else None
    )
    if member:
        member_filter = shift_owner_filter = Membership.id == member.id
    else:
        member_filter = queries.build_month_member_filter(workplace, first_day)
        shift_owner_filter = Membership.workplace_id == workplace.id
    members = await queries.list_member_rows(context, member_filter)
    shifts = await queries.load_shift_rows(
        context, shift_owner_filter, period.first_week_start, period.end
    )
    rates = await load_rates(context, [row.id for row in members])
    carryovers = await queries.load_carryovers(context, closed_month) if closed_month else {}

    def build_member_reports() -> list[MemberReport]:
        return [
            build_member_report(period, row, shifts[row.id], rates[row.id], carryovers.get(row.id))
            for row in members
        ]

    return MonthReport(period, await asyncio.to_thread(build_member_reports))


def build_member_report(
    period: PayPeriod,
    member: MemberRow,
    shift_rows: Sequence[ShiftRow],
    rates: Sequence[HourlyRate],
    stored_carryover: int | None,
) -> MemberReport:
    """`shift_rows` start with the month's first week, so some may precede the month."""
    month_start = period.start
    month_rows = [row for row in shift_rows if row.started_at >= month_start]
    current_carryover = sum(row.minutes or 0 for row in shift_rows if row.started_at < month_start)
    carryover = current_carryover if stored_carryover is None else stored_carryover
    shifts = build_shift_reports(period, month_rows, rates, carryover)
    minutes_by_day = sum_minutes_by_day(month_rows, period.workplace)
    return MemberReport(
        member=member,
        rates=rates,
        shifts=shifts,
        minutes_by_day=minutes_by_day,
        estimated_pay=calculate_estimated_pay(minutes_by_day, rates),
        carryover_minutes=carryover,
        is_overtime_outdated=carryover != current_carryover
        and shifts != build_shift_reports(period, month_rows, rates, current_carryover),
    )


def build_shift_reports(
    period: PayPeriod, rows: Sequence[ShiftRow], rates: Sequence[HourlyRate], carryover: int
) -> list[ShiftReport]:
    workplace, settings = period.workplace, period.settings
    overtime_counter = OvertimeCounter(settings, period.first_day, carryover)
    reports = []
    for row in rows:
        day = workplace.get_local_date(row.started_at)
        night_minutes = (
            count_night_minutes(row.started_at, row.ended_at, settings, workplace.zone)
            if row.ended_at
            else 0
        )
        overtime_minutes = overtime_counter.add_shift(day, row.minutes or 0)
        reports.append(
            ShiftReport(row, day, get_rate_on(rates, day), night_minutes, overtime_minutes)
        )
    return reports
