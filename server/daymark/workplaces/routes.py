from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from daymark.accounts.dependencies import UNLOCKED_ACCOUNT, CurrentUser, RequestLanguage
from daymark.core.context import RequestContext
from daymark.core.schemas import Page
from daymark.workplaces import access, memberships, rates, responses
from daymark.workplaces.dependencies import ActiveMember
from daymark.workplaces.models import RateSource
from daymark.workplaces.schemas import (
    MemberResponse,
    MembershipResponse,
    RateCreation,
    RateResponse,
    WorkplaceCreation,
    WorkplaceJoin,
    WorkplaceOptionsResponse,
)

router = APIRouter()

MembershipIdPath = Annotated[UUID, Path(alias="membershipId")]


@router.get("/workplaces/options", tags=["workplaces"])
async def get_workplace_options(
    context: RequestContext, user: CurrentUser, language: RequestLanguage
) -> WorkplaceOptionsResponse:
    """List the time zones and currencies to offer for a workplace."""
    return responses.build_options_response(context, language)


@router.post("/workplaces", status_code=201, tags=["workplaces"], dependencies=[UNLOCKED_ACCOUNT])
async def create_workplace(
    body: WorkplaceCreation, context: RequestContext, user: CurrentUser
) -> MembershipResponse:
    membership = await memberships.create_workplace(context, user, body)
    [response] = await responses.build_membership_responses(context, user, [membership])
    return response


@router.post("/workplaces/join", tags=["workplaces"], dependencies=[UNLOCKED_ACCOUNT])
async def join_workplace(
    body: WorkplaceJoin, context: RequestContext, user: CurrentUser
) -> MembershipResponse:
    membership = await memberships.join_workplace(context, user, body.invite_code)
    [response] = await responses.build_membership_responses(context, user, [membership])
    return response


@router.get("/memberships", tags=["memberships"])
async def list_memberships(context: RequestContext, caller: ActiveMember) -> Page[MemberResponse]:
    """List the members by name. Only admins see former members and other members' rates."""
    members = await memberships.list_members(
        context, caller.workplace_id, include_former=caller.is_active_admin
    )
    items = await responses.build_member_responses(context, caller, members)
    return Page(items=items, next_cursor=None)


@router.get("/memberships/{membershipId}/rates", tags=["memberships"])
async def list_rates(
    membership_id: MembershipIdPath, context: RequestContext, user: CurrentUser
) -> Page[RateResponse]:
    """List the member's rates, newest first."""
    member_access = await access.get_member_access(context, user, membership_id)
    history = await rates.list_rates(context, member_access.subject)
    items = [RateResponse.model_validate(rate) for rate in reversed(history)]
    return Page(items=items, next_cursor=None)


@router.post(
    "/memberships/{membershipId}/rates",
    status_code=204,
    tags=["memberships"],
    dependencies=[UNLOCKED_ACCOUNT],
)
async def set_rate(
    membership_id: MembershipIdPath, body: RateCreation, context: RequestContext, user: CurrentUser
) -> None:
    member_access = await access.get_member_access(context, user, membership_id)
    await access.require_deciding_admin(context, member_access)
    today = member_access.subject.workplace.get_local_date(context.now)
    await rates.set_rate(
        context,
        actor=member_access.caller,
        subject=member_access.subject,
        hourly_rate=body.hourly_rate,
        effective_date=body.effective_date or today,
        source=RateSource.ADMIN,
    )
