from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import or_, select

from daymark.attendance.models import RejectedTap, Shift, count_minutes
from daymark.attendance.pay import sum_minutes_by_day
from daymark.attendance.queries import IS_OPEN_OR_FLAGGED, IS_UNRESOLVED_CONFLICT, IS_UNVOIDED
from daymark.attendance.responses import (
    build_conflict_response,
    build_shift_response,
    localize_optional,
)
from daymark.attendance.schemas import (
    RosterConflictResponse,
    RosterMemberResponse,
    RosterResponse,
    RosterShiftResponse,
)
from daymark.core.context import Context
from daymark.core.dates import get_day_start
from daymark.workplaces.memberships import MemberName, list_member_names
from daymark.workplaces.models import Membership, Workplace


async def get_roster(context: Context, workplace: Workplace) -> RosterResponse:
    now = context.now
    today = workplace.get_local_date(now)
    members = await list_member_names(context, workplace.id)
    shift_rows = await context.session.execute(
        select(Shift, Membership.display_name)
        .join(Membership, Membership.id == Shift.membership_id)
        .where(
            Membership.workplace_id == workplace.id,
            IS_UNVOIDED,
            or_(Shift.started_at >= get_day_start(today, workplace.zone), IS_OPEN_OR_FLAGGED),
        )
        .order_by(Shift.started_at)
    )
    shifts_by_member: defaultdict[UUID, list[Shift]] = defaultdict(list)
    flagged_shifts = []
    for shift, display_name in shift_rows:
        shifts_by_member[shift.membership_id].append(shift)
        if shift.needs_correction(now):
            summary = build_shift_response(shift, workplace, now)
            flagged_shifts.append(RosterShiftResponse(**vars(summary), display_name=display_name))
    return RosterResponse(
        server_time=workplace.localize(now),
        today=today,
        members=[
            build_roster_member(member, shifts_by_member[member.id], workplace, today, now)
            for member in members
        ],
        flagged_shifts=flagged_shifts,
        conflicts=await list_unresolved_conflicts(context, workplace),
    )


def build_roster_member(
    member: MemberName, shifts: Sequence[Shift], workplace: Workplace, today: date, now: datetime
) -> RosterMemberResponse:
    open_shift = next((shift for shift in shifts if shift.ended_at is None), None)
    open_minutes = count_minutes(open_shift.started_at, now) if open_shift else 0
    end_times = [
        shift.ended_at
        for shift in shifts
        if shift.ended_at and workplace.get_local_date(shift.started_at) == today
    ]
    return RosterMemberResponse(
        membership_id=member.id,
        display_name=member.display_name,
        open_shift=build_shift_response(open_shift, workplace, now) if open_shift else None,
        last_ended_at=localize_optional(workplace, max(end_times, default=None)),
        today_minutes=sum_minutes_by_day(shifts, workplace)[today] + open_minutes,
    )


async def list_unresolved_conflicts(
    context: Context, workplace: Workplace
) -> list[RosterConflictResponse]:
    rows = await context.session.execute(
        select(RejectedTap, Membership.display_name)
        .join(Membership, Membership.id == RejectedTap.membership_id)
        .where(Membership.workplace_id == workplace.id, IS_UNRESOLVED_CONFLICT)
        .order_by(RejectedTap.effective_time)
    )
    return [
        RosterConflictResponse(
            **vars(build_conflict_response(conflict, workplace)), display_name=display_name
        )
        for conflict, display_name in rows
    ]
