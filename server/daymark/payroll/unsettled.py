"""What an admin has to settle, or should review, before closing a month."""

from collections.abc import Iterator
from datetime import date, datetime

from sqlalchemy import select

from daymark.attendance.corrections.queries import list_pending_corrections
from daymark.attendance.models import MAX_SHIFT_DURATION, RejectedTap
from daymark.attendance.queries import IS_UNRESOLVED_CONFLICT, build_month_filter
from daymark.core.context import Context
from daymark.payroll.queries import MemberRow, ShiftRow
from daymark.payroll.report import MonthReport, PayPeriod
from daymark.payroll.schemas import UnsettledItemResponse, UnsettledType
from daymark.workplaces.models import Membership

BLOCKING_TYPES = {
    UnsettledType.PENDING_CORRECTION,
    UnsettledType.OPEN_SHIFT,
    UnsettledType.MISSING_RATE,
}


async def list_unsettled_items(
    context: Context, report: MonthReport
) -> list[UnsettledItemResponse]:
    """Return the items by type, then by date. A closed month lists no shifts for review."""
    period = report.period
    corrections = await list_pending_corrections(context, period.workplace, period.first_day)
    items = [
        build_item(UnsettledType.PENDING_CORRECTION, request.member, request.shift_date)
        for request in corrections
    ]
    items += await list_conflict_items(context, period)
    if period.closed_at is None:
        items += list_shift_items(report, context.now)
    type_order = list(UnsettledType)
    return sorted(items, key=lambda item: (type_order.index(item.type), item.date))


def build_item(
    item_type: UnsettledType, member: Membership | MemberRow, day: date
) -> UnsettledItemResponse:
    return UnsettledItemResponse(
        type=item_type,
        blocks_closing=item_type in BLOCKING_TYPES,
        membership_id=member.id,
        display_name=member.display_name,
        date=day,
    )


async def list_conflict_items(context: Context, period: PayPeriod) -> list[UnsettledItemResponse]:
    workplace = period.workplace
    rows = await context.session.execute(
        select(Membership, RejectedTap.effective_time)
        .join(RejectedTap, RejectedTap.membership_id == Membership.id)
        .where(
            Membership.workplace_id == workplace.id,
            IS_UNRESOLVED_CONFLICT,
            build_month_filter(RejectedTap.effective_time, workplace, period.first_day),
        )
    )
    return [
        build_item(UnsettledType.TAP_CONFLICT, member, workplace.get_local_date(tap_time))
        for member, tap_time in rows
    ]


def list_shift_items(report: MonthReport, now: datetime) -> Iterator[UnsettledItemResponse]:
    has_month_ended = now >= report.period.end
    for entry in report.members:
        if entry.is_rate_missing:
            yield build_item(UnsettledType.MISSING_RATE, entry.member, entry.shifts[0].day)
        for shift in entry.shifts:
            if item_type := classify_shift(shift.row, now, has_month_ended=has_month_ended):
                yield build_item(item_type, entry.member, shift.day)


def classify_shift(
    shift: ShiftRow, now: datetime, *, has_month_ended: bool
) -> UnsettledType | None:
    if shift.ended_at is None:
        # During the month, a shift that is being worked needs no attention.
        is_overdue = has_month_ended or now - shift.started_at > MAX_SHIFT_DURATION
        return UnsettledType.OPEN_SHIFT if is_overdue else None
    if shift.is_flagged:
        return UnsettledType.FLAGGED_SHIFT
    if shift.is_recorded_offline and not shift.is_corrected:
        return UnsettledType.OFFLINE_SHIFT
    return None
