from fastapi import APIRouter

from daymark.core.context import RequestContext
from daymark.core.schemas import Page
from daymark.workplaces import member_changes, memberships, responses
from daymark.workplaces.dependencies import ActiveMember, PathMember
from daymark.workplaces.schemas import MemberDetailResponse, MemberResponse, MemberUpdate

router = APIRouter(tags=["memberships"])


@router.get("/memberships")
async def list_memberships(context: RequestContext, caller: ActiveMember) -> Page[MemberResponse]:
    """List the members by name. Only admins see former members and other members' rates."""
    members = await memberships.list_members(
        context, caller.workplace_id, include_former=caller.is_active_admin
    )
    items = await responses.build_member_responses(context, caller, members)
    return Page(items=items, next_cursor=None)


@router.get("/memberships/{membershipId}")
async def get_membership(context: RequestContext, member: PathMember) -> MemberDetailResponse:
    return await responses.build_member_detail_response(context, member.subject)


@router.patch("/memberships/{membershipId}")
async def update_membership(
    body: MemberUpdate, context: RequestContext, member: PathMember
) -> MemberDetailResponse:
    """Promote, demote, deactivate or reactivate a member."""
    await member_changes.update_member(context, member, body)
    return await responses.build_member_detail_response(context, member.subject)
