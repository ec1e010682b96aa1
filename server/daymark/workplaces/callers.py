"""Authentication that reads the session, its user and their memberships in one round trip."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func

from daymark.accounts.models import AuthSession, User
from daymark.accounts.sessions import (
    SESSION_QUERY,
    authenticate_token,
    decode_session_id,
    renew_session,
)
from daymark.core.context import Context
from daymark.core.errors import NotFoundError, RuleViolationError
from daymark.workplaces.access import MemberAccess, get_member_access
from daymark.workplaces.errors import WorkplaceErrorCode
from daymark.workplaces.models import Membership

CALLER_QUERY = (
    SESSION_QUERY.add_columns(Membership)
    .join(Membership, Membership.user_id == AuthSession.user_id)
    .where(
        Membership.workplace_id
        == func.coalesce(bindparam("workplace_id", type_=Uuid), Membership.workplace_id)
    )
)
LOCKING_CALLER_QUERY = CALLER_QUERY.with_for_update(
    of=Membership, key_share=True
).execution_options(populate_existing=True)


@dataclass(frozen=True)
class Caller:
    """`memberships`, active or not, are those in `workplace_id`, or all if it is None."""

    user: User
    workplace_id: UUID | None
    memberships: list[Membership]

    def get_membership(self) -> Membership:
        if not self.memberships:
            raise NotFoundError("workplace", self.workplace_id or f"of user {self.user.id}")
        if len(self.memberships) > 1:
            raise RuleViolationError(
                WorkplaceErrorCode.WORKPLACE_REQUIRED,
                "workplaceId is required because the caller has "
                f"{len(self.memberships)} memberships",
                field="workplaceId",
            )
        return self.memberships[0]


async def authenticate_caller(
    context: Context, token: str, workplace_id: UUID | None, *, for_update: bool = False
) -> Caller:
    """`for_update` also takes the lock of `lock_membership`."""
    session_id = decode_session_id(context.settings.jwt_secret, token)
    result = await context.session.execute(
        LOCKING_CALLER_QUERY if for_update else CALLER_QUERY,
        {"session_id": session_id, "workplace_id": workplace_id},
    )
    rows = result.all()
    if rows:
        auth_session = await renew_session(context, rows[0].AuthSession)
    else:
        # Either the session or the membership is missing; an outer join cannot be locked.
        auth_session = await authenticate_token(context, token)
    return Caller(auth_session.user, workplace_id, [membership for _, membership in rows])


async def resolve_member_access(
    context: Context, caller: Caller, membership_id: UUID | None
) -> MemberAccess:
    """Return the caller's access to the membership, which is by default their own."""
    if membership_id is None:
        member = caller.get_membership()
        return MemberAccess(caller=member, subject=member)
    access = await get_member_access(context, caller.user, membership_id)
    if caller.workplace_id not in (None, access.subject.workplace_id):
        raise NotFoundError("membership", membership_id)
    return access
