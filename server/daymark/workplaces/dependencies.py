"""The caller's membership in the workplace that the `workplaceId` query parameter names."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Query

from daymark.accounts.dependencies import Credentials, CurrentUser, get_token
from daymark.core.context import RequestContext
from daymark.core.errors import NotFoundError
from daymark.workplaces import access
from daymark.workplaces.access import MemberAccess
from daymark.workplaces.callers import Caller, authenticate_caller
from daymark.workplaces.models import Membership

WorkplaceIdQuery = Annotated[UUID | None, Query(alias="workplaceId")]
MembershipIdQuery = Annotated[UUID | None, Query(alias="membershipId")]


async def get_locked_caller(
    context: RequestContext, credentials: Credentials, workplace_id: WorkplaceIdQuery = None
) -> Caller:
    return await authenticate_caller(context, get_token(credentials), workplace_id, for_update=True)


LockedCaller = Annotated[Caller, Depends(get_locked_caller)]
"""The caller, whose membership is locked until the commit."""


async def get_current_member(
    context: RequestContext, credentials: Credentials, workplace_id: WorkplaceIdQuery = None
) -> Membership:
    caller = await authenticate_caller(context, get_token(credentials), workplace_id)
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


async def resolve_member_access(
    context: RequestContext,
    credentials: Credentials,
    workplace_id: WorkplaceIdQuery = None,
    membership_id: MembershipIdQuery = None,
) -> MemberAccess:
    caller = await authenticate_caller(context, get_token(credentials), workplace_id)
    if membership_id is None:
        member = caller.get_membership()
        return MemberAccess(caller=member, subject=member)
    member_access = await access.get_member_access(context, caller.user, membership_id)
    if workplace_id not in (None, member_access.subject.workplace_id):
        raise NotFoundError("membership", membership_id)
    return member_access


QueriedMember = Annotated[MemberAccess, Depends(resolve_member_access)]
"""The member that the `membershipId` query parameter names; by default the caller."""


async def get_path_member_access(
    context: RequestContext,
    user: CurrentUser,
    membership_id: Annotated[UUID, Path(alias="membershipId")],
) -> MemberAccess:
    return await access.get_member_access(context, user, membership_id)


PathMember = Annotated[MemberAccess, Depends(get_path_member_access)]
"""The member that the `membershipId` path parameter names."""
