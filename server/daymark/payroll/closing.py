"""Closing and reopening a month. Repeating either changes nothing, so the app can retry."""

from collections import Counter
from dataclasses import asdict
from datetime import date

from sqlalchemy import select

from daymark.core.context import Context
from daymark.core.dates import format_month
from daymark.core.errors import ConflictError
from daymark.notifications.contents import MonthClosed, MonthContent, MonthReopened
from daymark.notifications.service import notify
from daymark.payroll.errors import PayrollErrorCode
from daymark.payroll.models import OvertimeCarryover
from daymark.payroll.queries import build_month_member_filter
from daymark.payroll.report import MonthReport, load_month_report
from daymark.payroll.unsettled import list_unsettled_items
from daymark.workplaces.audit import record_audit_entry
from daymark.workplaces.closed_months import find_closed_month
from daymark.workplaces.locks import lock_workplace
from daymark.workplaces.models import (
    AuditAction,
    ClosedMonth,
    HourlyRate,
    Membership,
    RateSource,
    Workplace,
)
from daymark.workplaces.rooms import get_workplace_room


async def close_month(context: Context, admin: Membership, first_day: date) -> None:
    await lock_payroll(context, admin.workplace)
    report = await load_month_report(context, admin.workplace, first_day)
    if report.period.closed_at:
        return
    await require_closable(context, report)
    context.session.add(
        ClosedMonth(
            workplace_id=admin.workplace_id,
            first_day=first_day,
            closed_at=context.now,
            **asdict(report.period.settings),
        )
    )
    await context.session.flush()
    store_carryovers(context, report)
    pin_first_rates(context, report)
    await record_change(context, admin, first_day, AuditAction.MONTH_CLOSED, MonthClosed)


async def reopen_month(context: Context, admin: Membership, first_day: date) -> None:
    await lock_payroll(context, admin.workplace)
    closed_month = await find_closed_month(context, admin.workplace_id, first_day)
    if closed_month is None:
        return
    await context.session.delete(closed_month)
    await record_change(context, admin, first_day, AuditAction.MONTH_REOPENED, MonthReopened)


async def lock_payroll(context: Context, workplace: Workplace) -> None:
    """Wait for the running writes to settings, shifts and rates, and block the next ones."""
    await lock_workplace(context, workplace)
    await context.session.execute(
        select(Membership.id)
        .where(Membership.workplace_id == workplace.id)
        .order_by(Membership.id)
        .with_for_update(key_share=True)
    )


async def require_closable(context: Context, report: MonthReport) -> None:
    period = report.period
    month = format_month(period.first_day)
    if context.now < period.end:
        raise ConflictError(
            PayrollErrorCode.MONTH_NOT_ENDED,
            f"month {month} ends at {period.workplace.localize(period.end).isoformat()}",
        )
    items = await list_unsettled_items(context, report)
    counts_by_type = Counter(item.type for item in items if item.blocks_closing)
    if counts_by_type:
        counts = ", ".join(f"{count} {item_type}" for item_type, count in counts_by_type.items())
        raise ConflictError(
            PayrollErrorCode.MONTH_UNSETTLED, f"month {month} has unsettled items: {counts}"
        )


def store_carryovers(context: Context, report: MonthReport) -> None:
    context.session.add_all(
        OvertimeCarryover(
            workplace_id=report.period.workplace.id,
            first_day=report.period.first_day,
            membership_id=entry.member.id,
            minutes=entry.carryover_minutes,
        )
        for entry in report.members
    )


def pin_first_rates(context: Context, report: MonthReport) -> None:
    """Store each first rate that prices days before its effective date, from the month's start.

    Otherwise replacing, preceding or removing that rate later would reprice the closed month.
    """
    first_day = report.period.first_day
    context.session.add_all(
        HourlyRate(
            membership_id=entry.member.id,
            effective_date=first_day,
            hourly_rate=entry.rates[0].hourly_rate,
            source=RateSource.ADMIN,
        )
        for entry in report.members
        if entry.shifts and entry.rates[0].effective_date > first_day
    )


async def record_change(
    context: Context,
    admin: Membership,
    first_day: date,
    action: AuditAction,
    content_class: type[MonthContent],
) -> None:
    month = format_month(first_day)
    record_audit_entry(context, action, actor=admin, subject=None, after={"month": month})
    recipients = await context.session.scalars(
        select(Membership).where(
            build_month_member_filter(admin.workplace, first_day), Membership.id != admin.id
        )
    )
    await notify(context, recipients, content_class(month=month))
    rooms = [get_workplace_room(admin.workplace_id)]
    context.publish_change(rooms, "payroll", "attendance", "corrections", "memberships")
