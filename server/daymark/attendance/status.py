from datetime import timedelta

from sqlalchemy import and_, bindparam, or_, select, true

from daymark.attendance.models import Shift
from daymark.attendance.pay import sum_minutes_by_day
from daymark.attendance.queries import (
    IS_OPEN_OR_FLAGGED,
    IS_UNRESOLVED_CONFLICT,
    IS_UNVOIDED,
    MEMBER_CONFLICTS_QUERY,
    LastTap,
    LatestShift,
)
from daymark.attendance.responses import (
    build_conflict_response,
    build_shift_response,
    localize_optional,
)
from daymark.attendance.schemas import AttendanceStatusResponse, LastTapResponse
from daymark.core.context import Context
from daymark.core.dates import get_day_start, get_utc_offset_minutes, get_week_start
from daymark.workplaces.models import Membership

# One statement, so that a concurrent tap is in both `LastTap` and the shifts, or in neither.
STATUS_QUERY = (
    select(LastTap, LatestShift, Shift)
    .select_from(Membership)
    .outerjoin(LastTap, true())
    .outerjoin(LatestShift, true())
    .outerjoin(
        Shift,
        and_(
            Shift.membership_id == Membership.id,
            IS_UNVOIDED,
            or_(Shift.started_at >= bindparam("week_starts_at"), IS_OPEN_OR_FLAGGED),
        ),
    )
    .where(Membership.id == bindparam("membership_id"))
    .order_by(Shift.started_at)
)
UNRESOLVED_CONFLICTS_QUERY = MEMBER_CONFLICTS_QUERY.where(IS_UNRESOLVED_CONFLICT)


async def get_status(context: Context, member: Membership) -> AttendanceStatusResponse:
    workplace, now = member.workplace, context.now
    today = workplace.get_local_date(now)
    week_start = get_week_start(today, workplace.week_start_day)
    result = await context.session.execute(
        STATUS_QUERY,
        {"membership_id": member.id, "week_starts_at": get_day_start(week_start, workplace.zone)},
    )
    rows = result.all()
    conflicts = await context.session.scalars(
        UNRESOLVED_CONFLICTS_QUERY, {"membership_id": member.id}
    )
    last_tap, latest_shift, _ = rows[0]
    shifts = [shift for _, _, shift in rows if shift]
    minutes_by_day = sum_minutes_by_day(shifts, workplace)
    is_working = latest_shift and latest_shift.ended_at is None
    return AttendanceStatusResponse(
        server_time=workplace.localize(now),
        today=today,
        utc_offset_minutes=get_utc_offset_minutes(now, workplace.zone),
        next_day_starts_at=workplace.localize(
            get_day_start(today + timedelta(days=1), workplace.zone)
        ),
        week_start=week_start,
        open_shift=build_shift_response(latest_shift, workplace, now) if is_working else None,
        last_ended_at=localize_optional(workplace, latest_shift.ended_at if latest_shift else None),
        last_tap=last_tap
        and LastTapResponse(
            idempotency_key=last_tap.idempotency_key,
            type=last_tap.type,
            effective_time=workplace.localize(last_tap.effective_time),
        ),
        completed_today_minutes=minutes_by_day[today],
        completed_week_minutes=sum(
            minutes for day, minutes in minutes_by_day.items() if day >= week_start
        ),
        flagged_shifts=[
            build_shift_response(shift, workplace, now)
            for shift in shifts
            if shift.needs_correction(now)
        ],
        conflicts=[build_conflict_response(conflict, workplace) for conflict in conflicts],
    )
