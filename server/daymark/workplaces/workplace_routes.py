from fastapi import APIRouter

from daymark.accounts.dependencies import UNLOCKED_ACCOUNT, CurrentUser, RequestLanguage
from daymark.core.context import RequestContext
from daymark.workplaces import invites, member_changes, memberships, responses
from daymark.workplaces.dependencies import Admin, CurrentMember
from daymark.workplaces.schemas import (
    MembershipResponse,
    WorkplaceCreation,
    WorkplaceJoin,
    WorkplaceOptionsResponse,
    WorkplaceResponse,
)

router = APIRouter(prefix="/workplaces", tags=["workplaces"])


@router.get("/options")
async def get_workplace_options(
    context: RequestContext, user: CurrentUser, language: RequestLanguage
) -> WorkplaceOptionsResponse:
    """List the time zones and currencies to offer for a workplace."""
    return responses.build_options_response(context, language)


@router.post("", status_code=201, dependencies=[UNLOCKED_ACCOUNT])
async def create_workplace(
    body: WorkplaceCreation, context: RequestContext, user: CurrentUser
) -> MembershipResponse:
    membership = await memberships.create_workplace(context, user, body)
    [response] = await responses.build_membership_responses(context, user, [membership])
    return response


@router.post("/join", dependencies=[UNLOCKED_ACCOUNT])
async def join_workplace(
    body: WorkplaceJoin, context: RequestContext, user: CurrentUser
) -> MembershipResponse:
    membership = await memberships.join_workplace(context, user, body.invite_code)
    [response] = await responses.build_membership_responses(context, user, [membership])
    return response


@router.post("/leave", status_code=204)
async def leave_workplace(context: RequestContext, member: CurrentMember) -> None:
    await member_changes.leave_workplace(context, member)


@router.post("/invite-code")
async def regenerate_invite_code(context: RequestContext, admin: Admin) -> WorkplaceResponse:
    await invites.regenerate_invite_code(context, admin.workplace)
    return responses.build_workplace_response(context, admin)
