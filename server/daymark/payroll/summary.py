"""A month's report as the admin's summary and as one member's statement."""

from collections import Counter
from datetime import date, timedelta

from daymark.attendance.responses import localize_optional
from daymark.core.context import Context
from daymark.core.dates import format_month, get_next_month_start
from daymark.payroll.report import MemberReport, MonthReport, ShiftReport, load_month_report
from daymark.payroll.schemas import (
    PayrollDayResponse,
    PayrollMemberResponse,
    PayrollResponse,
    PayrollSettingsResponse,
    StatementResponse,
    StatementShiftResponse,
)
from daymark.payroll.unsettled import list_unsettled_items
from daymark.workplaces.models import Membership, Workplace


async def get_summary(context: Context, workplace: Workplace, first_day: date) -> PayrollResponse:
    report = await load_month_report(context, workplace, first_day)
    members = [build_member_response(entry) for entry in report.members]
    return PayrollResponse(
        month=format_month(first_day),
        has_ended=context.now >= report.period.end,
        closed_at=localize_optional(workplace, report.period.closed_at),
        total_minutes=sum(member.total_minutes for member in members),
        night_minutes=sum(member.night_minutes for member in members),
        overtime_minutes=sum(member.overtime_minutes for member in members),
        estimated_pay=sum(member.estimated_pay or 0 for member in members),
        is_overtime_outdated=any(entry.is_overtime_outdated for entry in report.members),
        daily_totals=list_daily_totals(report),
        members=members,
        unsettled_items=await list_unsettled_items(context, report),
    )


async def get_statement(context: Context, member: Membership, first_day: date) -> StatementResponse:
    workplace = member.workplace
    report = await load_month_report(context, workplace, first_day, member)
    (entry,) = report.members
    return StatementResponse(
        month=format_month(first_day),
        issued_at=workplace.localize(context.now),
        closed_at=localize_optional(workplace, report.period.closed_at),
        settings=PayrollSettingsResponse.model_validate(report.period.settings),
        member=build_member_response(entry),
        shifts=[build_shift_response(shift, workplace) for shift in entry.shifts],
    )


def list_daily_totals(report: MonthReport) -> list[PayrollDayResponse]:
    minutes_by_day: Counter[date] = Counter()
    for entry in report.members:
        minutes_by_day.update(entry.minutes_by_day)
    first_day = report.period.first_day
    day_count = (get_next_month_start(first_day) - first_day).days
    days = (first_day + timedelta(days=index) for index in range(day_count))
    return [PayrollDayResponse(date=day, minutes=minutes_by_day[day]) for day in days]


def build_member_response(entry: MemberReport) -> PayrollMemberResponse:
    return PayrollMemberResponse(
        membership_id=entry.member.id,
        display_name=entry.member.display_name,
        is_active=entry.member.is_active,
        total_minutes=entry.total_minutes,
        night_minutes=entry.night_minutes,
        overtime_minutes=entry.overtime_minutes,
        estimated_pay=entry.estimated_pay,
        hourly_rates=entry.hourly_rates,
        includes_flagged_shifts=entry.includes_flagged_shifts,
    )


def build_shift_response(shift: ShiftReport, workplace: Workplace) -> StatementShiftResponse:
    row = shift.row
    return StatementShiftResponse(
        date=shift.day,
        start=workplace.localize(row.started_at),
        end=localize_optional(workplace, row.ended_at),
        minutes=row.minutes,
        night_minutes=shift.night_minutes,
        overtime_minutes=shift.overtime_minutes,
        hourly_rate=shift.hourly_rate,
        is_corrected=row.is_corrected,
        is_recorded_offline=row.is_recorded_offline,
        is_flagged=row.is_flagged,
    )
