from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from daymark.accounts.dependencies import PRIORITY, CurrentUser
from daymark.attendance import conflicts, records, roster, status, taps
from daymark.attendance.schemas import (
    AttendanceStatusResponse,
    MonthRecordsResponse,
    RosterResponse,
    TapRequest,
    TapResponse,
)
from daymark.core.context import RequestContext
from daymark.core.dates import parse_month
from daymark.core.schemas import Month
from daymark.workplaces.dependencies import Admin, CurrentMember, LockedCaller, QueriedMember

router = APIRouter(tags=["attendance"])


@router.post("/attendance/tap", dependencies=[PRIORITY])
async def record_tap(
    body: TapRequest, context: RequestContext, caller: LockedCaller
) -> TapResponse:
    """Start or end the caller's shift. A repeated `idempotencyKey` gets its first outcome."""
    return await taps.record_tap(context, caller.user, caller.get_membership(), body)


@router.get("/attendance/status")
async def get_attendance_status(
    context: RequestContext, member: CurrentMember
) -> AttendanceStatusResponse:
    return await status.get_status(context, member)


@router.get("/shifts")
async def get_month_records(
    month: Annotated[Month, Query()], context: RequestContext, access: QueriedMember
) -> MonthRecordsResponse:
    """List the shifts that started in `month`, with their events, totals and estimated pay."""
    return await records.get_month_records(context, access.subject, parse_month(month))


@router.get("/attendance/roster")
async def get_roster(context: RequestContext, admin: Admin) -> RosterResponse:
    return await roster.get_roster(context, admin.workplace)


@router.post("/attendance/conflicts/{conflictId}/dismiss", status_code=204)
async def dismiss_tap_conflict(
    conflict_id: Annotated[UUID, Path(alias="conflictId")],
    context: RequestContext,
    user: CurrentUser,
) -> None:
    conflict, access = await conflicts.get_conflict(context, user, conflict_id)
    conflicts.resolve_conflict(context, conflict, access)
