"""One membership's work records: the part of a user's data that a workplace keeps."""

from collections.abc import Sequence
from decimal import Decimal
from itertools import groupby

from babel.numbers import get_currency_precision
from sqlalchemy import select

from daymark.attendance.corrections.queries import list_member_corrections
from daymark.attendance.corrections.responses import Viewer, build_correction_response
from daymark.attendance.models import AttendanceEvent, RejectedTap, Shift
from daymark.attendance.pay import calculate_estimated_pay, sum_minutes_by_day
from daymark.attendance.responses import build_event_response, build_shift_response
from daymark.contracts.queries import list_sent_contracts
from daymark.contracts.responses import build_contract_responses
from daymark.core.context import Context
from daymark.core.dates import format_month
from daymark.privacy.archives.archive import Archive, Row
from daymark.workplaces.models import AuditEntry, HourlyRate, Membership, Workplace
from daymark.workplaces.rates import list_rates

SHIFT_COLUMNS = (
    "date",
    "start",
    "end",
    "minutes",
    "needsCorrection",
    "isRecordedOffline",
    "isVoided",
)
EVENT_COLUMNS = ("type", "source", "effectiveTime", "serverTime", "deviceTime")
CORRECTION_COLUMNS = (
    "date",
    "type",
    "status",
    "originalStart",
    "originalEnd",
    "proposedStart",
    "proposedEnd",
    "reason",
    "requesterName",
    "createdAt",
    "reviewerName",
    "reviewNote",
    "decidedAt",
)


def convert_to_major_units(amount: int | None, workplace: Workplace) -> Decimal | None:
    digits = get_currency_precision(workplace.currency)
    return None if amount is None else Decimal(amount).scaleb(-digits)


def list_month_rows(
    shifts: Sequence[Shift], rates: Sequence[HourlyRate], workplace: Workplace
) -> list[Row]:
    rows: list[Row] = []
    daily_minutes = sorted(sum_minutes_by_day(shifts, workplace).items())
    for month, days in groupby(daily_minutes, key=lambda item: format_month(item[0])):
        minutes_by_day = dict(days)
        pay = calculate_estimated_pay(minutes_by_day, rates)
        rows.append(
            {
                "month": month,
                "minutes": sum(minutes_by_day.values()),
                "estimatedPay": convert_to_major_units(pay, workplace),
                "currency": workplace.currency,
            }
        )
    return rows


async def add_shifts_and_pay(context: Context, archive: Archive, member: Membership) -> None:
    workplace = member.workplace
    query = select(Shift).filter_by(membership_id=member.id).order_by(Shift.started_at)
    shifts = list(await context.session.scalars(query))
    rates = await list_rates(context, member)
    shift_rows = [build_shift_response(shift, workplace, context.now) for shift in shifts]
    archive.add_table("shifts", SHIFT_COLUMNS, shift_rows)
    month_rows = list_month_rows(shifts, rates, workplace)
    archive.add_table("months", ("month", "minutes", "estimatedPay", "currency"), month_rows)
    rate_rows = [
        {
            "effectiveDate": rate.effective_date,
            "hourlyRate": convert_to_major_units(rate.hourly_rate, workplace),
            "currency": workplace.currency,
        }
        for rate in rates
    ]
    archive.add_table("rates", ("effectiveDate", "hourlyRate", "currency"), rate_rows)


async def add_taps(context: Context, archive: Archive, member: Membership) -> None:
    workplace = member.workplace
    events = await context.session.scalars(
        select(AttendanceEvent)
        .filter_by(membership_id=member.id)
        .order_by(AttendanceEvent.effective_time)
    )
    event_rows = [build_event_response(event, workplace) for event in events]
    archive.add_table("events", EVENT_COLUMNS, event_rows)
    taps = await context.session.scalars(
        select(RejectedTap).filter_by(membership_id=member.id).order_by(RejectedTap.effective_time)
    )
    tap_rows = [
        {
            "type": tap.type,
            "effectiveTime": workplace.localize(tap.effective_time),
            "reason": tap.conflict_reason or "double_tap",
        }
        for tap in taps
    ]
    archive.add_table("rejected-taps", ("type", "effectiveTime", "reason"), tap_rows)


async def add_changes(context: Context, archive: Archive, member: Membership) -> None:
    viewer = Viewer(member, is_sole_admin=False)
    corrections = await list_member_corrections(context, member)
    correction_rows = [build_correction_response(correction, viewer) for correction in corrections]
    archive.add_table("corrections", CORRECTION_COLUMNS, correction_rows)
    entries = await context.session.execute(
        select(AuditEntry, Membership.display_name)
        .outerjoin(Membership, Membership.id == AuditEntry.actor_id)
        .where(AuditEntry.subject_id == member.id)
        .order_by(AuditEntry.created_at, AuditEntry.id)
    )
    entry_rows = [
        {
            "time": member.workplace.localize(entry.created_at),
            "action": entry.action,
            "actorName": actor_name,
            "before": entry.before,
            "after": entry.after,
        }
        for entry, actor_name in entries
    ]
    archive.add_table("history", ("time", "action", "actorName", "before", "after"), entry_rows)


async def add_contracts(context: Context, archive: Archive, member: Membership) -> None:
    contracts = await list_sent_contracts(context, member.id)
    for contract in await build_contract_responses(context, member.workplace, contracts):
        name = f"version-{contract.version}"
        archive.add_json(name, contract.model_dump(exclude={"previous_signed"}))
        if contract.pdf_key and contract.signature_key:
            archive.add_media(name, contract.pdf_key)
            archive.add_media(f"{name}-signature", contract.signature_key)


async def add_work_records(context: Context, archive: Archive, member: Membership) -> None:
    workplace = member.workplace
    membership = {
        "workplace": workplace.name,
        "timeZone": workplace.time_zone,
        "displayName": member.display_name,
        "role": member.role,
        "joinedAt": workplace.localize(member.joined_at),
        "deactivatedAt": member.deactivated_at and workplace.localize(member.deactivated_at),
    }
    archive.add_json("membership", membership)
    await add_shifts_and_pay(context, archive, member)
    await add_taps(context, archive, member)
    await add_changes(context, archive, member)
    await add_contracts(context, archive.get_directory("contracts"), member)
