"""The caller's membership in the workplace that the `workplaceId` query parameter names."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Query

from daymark.accounts.dependencies import Credentials, CurrentUser, get_token
from daymark.core.context import RequestContext
from daymark.workplaces import access
from daymark.workplaces.access import MemberAccess
from daymark.workplaces.callers import Caller, authenticate_caller, resolve_member_access
from daymark.workplaces.models import Membership

WorkplaceIdQuery = Annotated[UUID | None, Query(alias="workplaceId")]
MembershipIdQuery = Annotated[UUID | None, Query(alias="membershipId")]


async def get_current_caller(
    context: RequestContext, credentials: Credentials, workplace_id: WorkplaceIdQuery = None
) -> Caller:
    return await authenticate_caller(context, get_token(credentials), workplace_id)


CurrentCaller = Annotated[Caller, Depends(get_current_caller)]


async def get_locked_caller(
    context: RequestContext, credentials: Credentials, workplace_id: WorkplaceIdQuery = None
) -> Caller:
    return await authenticate_caller(context, get_token(credentials), workplace_id, for_update=True)


LockedCaller = Annotated[Caller, Depends(get_locked_caller)]
"""The caller, whose membership is locked until the commit."""


async def get_current_member(caller: CurrentCaller) -> Membership:
    return caller.get_membership()


CurrentMember = Annotated[Membership, Depends(get_current_member)]
"""An active or former member."""


async def get_active_member(member: CurrentMember) -> Membership:
    access.require_active(member)
    return member


ActiveMember = Annotated[Membership, Depends(get_active_member)]


async def get_admin(member: CurrentMember) -> Membership:
    access.require_admin(member)
    return member


Admin = Annotated[Membership, Depends(get_admin)]


async def get_queried_member_access(
    context: RequestContext, caller: CurrentCaller, membership_id: MembershipIdQuery = None
) -> MemberAccess:
    return await resolve_member_access(context, caller, membership_id)


QueriedMember = Annotated[MemberAccess, Depends(get_queried_member_access)]
"""The member that the `membershipId` query parameter names; by default the caller."""


async def get_path_member_access(
    context: RequestContext,
    user: CurrentUser,
    membership_id: Annotated[UUID, Path(alias="membershipId")],
) -> MemberAccess:
    return await access.get_member_access(context, user, membership_id)


PathMember = Annotated[MemberAccess, Depends(get_path_member_access)]
"""The member that the `membershipId` path parameter names."""
