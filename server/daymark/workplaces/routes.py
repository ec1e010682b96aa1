"""The feature's router, and the settings routes, which depend on attendance."""

from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import exists, select

from daymark.attendance.models import Shift
from daymark.core.context import Context, RequestContext
from daymark.workplaces import audit_routes, member_routes, rate_routes, workplace_routes
from daymark.workplaces.dependencies import Admin
from daymark.workplaces.models import Membership
from daymark.workplaces.responses import build_workplace_response
from daymark.workplaces.schemas import WorkplaceSettings, WorkplaceSettingsResponse
from daymark.workplaces.settings import update_settings

router = APIRouter()
router.include_router(workplace_routes.router)
router.include_router(member_routes.router)
router.include_router(rate_routes.router)
router.include_router(audit_routes.router)


async def has_any_shift(context: Context, workplace_id: UUID) -> bool:
    shift_exists = exists().where(
        Shift.membership_id == Membership.id, Membership.workplace_id == workplace_id
    )
    return bool(await context.session.scalar(select(shift_exists)))


@router.get("/workplaces/settings", tags=["memberships"])
async def get_workplace_settings(
    context: RequestContext, admin: Admin
) -> WorkplaceSettingsResponse:
    return WorkplaceSettingsResponse(
        **dict(build_workplace_response(context, admin)),
        has_shifts=await has_any_shift(context, admin.workplace_id),
    )


@router.patch("/workplaces/settings", tags=["memberships"])
async def update_workplace_settings(
    body: WorkplaceSettings, context: RequestContext, admin: Admin
) -> WorkplaceSettingsResponse:
    has_shifts = await has_any_shift(context, admin.workplace_id)
    await update_settings(context, admin, body, has_shifts=has_shifts)
    return WorkplaceSettingsResponse(
        **dict(build_workplace_response(context, admin)), has_shifts=has_shifts
    )
