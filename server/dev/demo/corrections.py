"""Two pending requests, and decided ones of each outcome."""

from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import select

from daymark.attendance.corrections.decisions import decide_correction
from daymark.attendance.corrections.filing import file_correction
from daymark.attendance.corrections.models import CorrectionRequest, CorrectionType
from daymark.attendance.corrections.schemas import CorrectionCreation, CorrectionDecision
from daymark.attendance.models import Shift
from daymark.core.context import Context
from daymark.workplaces.access import MemberAccess
from daymark.workplaces.models import Membership
from dev.demo.attendance import OFFLINE_SHIFT_DAYS_AGO, WEEKLY_SCHEDULE
from dev.demo.workplaces import Demo


async def get_first_shift(context: Context, member: Membership, since: datetime) -> Shift:
    shifts = await context.session.scalars(
        select(Shift)
        .where(Shift.membership_id == member.id, Shift.started_at >= since)
        .order_by(Shift.started_at)
        .limit(1)
    )
    return shifts.one()


async def file_request(context: Context, member: Membership, **fields: object) -> CorrectionRequest:
    creation = CorrectionCreation.model_validate({"idempotency_key": uuid4(), **fields})
    return await file_correction(context, MemberAccess(member, member), creation)


async def load_decided_request(
    context: Context,
    demo: Demo,
    first_name: str,
    *,
    days_ago: int,
    extra_minutes: int,
    reason: str,
    decision: CorrectionDecision,
) -> None:
    member = demo.members[first_name]
    shift = await get_first_shift(context, member, demo.get_instant(days_ago, "00:00"))
    original_end = shift.ended_at or demo.now
    proposed_end = original_end.replace(second=0) + timedelta(minutes=extra_minutes)
    context.now = proposed_end + timedelta(hours=1)
    correction = await file_request(
        context, member, shift_id=shift.id, proposed_end=proposed_end, reason=reason
    )
    context.now += timedelta(hours=14)
    access = MemberAccess(demo.members["dana"], member)
    await decide_correction(context, access, correction, decision)


async def load_pending_requests(context: Context, demo: Demo) -> None:
    mina = demo.members["mina"]
    opening_time = demo.get_instant(OFFLINE_SHIFT_DAYS_AGO, "09:00")
    shift = await get_first_shift(context, mina, opening_time)
    context.now = demo.get_instant(1, "17:20")
    await file_request(
        context,
        mina,
        shift_id=shift.id,
        proposed_start=opening_time,
        reason="I opened the shop first and tapped late.",
    )

    day_off_days_ago = next(
        days_ago
        for days_ago in range(4, 11)
        if not WEEKLY_SCHEDULE["jun"][(demo.today - timedelta(days=days_ago)).weekday()]
    )
    context.now = demo.get_instant(1, "19:05")
    await file_request(
        context,
        demo.members["jun"],
        type=CorrectionType.ADD,
        proposed_start=demo.get_instant(day_off_days_ago, "08:00"),
        proposed_end=demo.get_instant(day_off_days_ago, "12:00"),
        reason="My phone had no battery all morning.",
    )


async def load_corrections(context: Context, demo: Demo) -> None:
    await load_decided_request(
        context,
        demo,
        "mina",
        days_ago=16,
        extra_minutes=25,
        reason="I stayed to take in the coffee delivery.",
        decision=CorrectionDecision(status="approved", review_note="Thanks for staying."),
    )
    await load_decided_request(
        context,
        demo,
        "amara",
        days_ago=12,
        extra_minutes=40,
        reason="I ended work before I had cleaned the grinder.",
        decision=CorrectionDecision(status="approved"),
    )
    await load_decided_request(
        context,
        demo,
        "tom",
        days_ago=9,
        extra_minutes=60,
        reason="I think I stayed an hour longer.",
        decision=CorrectionDecision(
            status="rejected", review_note="We locked up together that day. Was it the day after?"
        ),
    )
    await load_pending_requests(context, demo)
