"""Who may see and do what in a workplace. An object that the caller may not see is a 404."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, exists, select

from daymark.accounts.models import User
from daymark.core.context import Context
from daymark.core.errors import ForbiddenError, NotFoundError
from daymark.workplaces.errors import WorkplaceErrorCode
from daymark.workplaces.models import Membership, Role

MEMBERSHIP_QUERY = select(Membership).where(
    Membership.user_id == bindparam("user_id"), Membership.workplace_id == bindparam("workplace_id")
)


@dataclass(frozen=True)
class MemberAccess:
    """`caller` is `subject` itself or an active admin of its workplace."""

    caller: Membership
    subject: Membership


async def find_membership(context: Context, user: User, workplace_id: UUID) -> Membership | None:
    parameters = {"user_id": user.id, "workplace_id": workplace_id}
    return await context.session.scalar(MEMBERSHIP_QUERY, parameters)


async def find_member_access(
    context: Context, user: User, membership_id: UUID
) -> MemberAccess | None:
    """Return None unless `user` may see the private records of the membership."""
    subject = await context.session.get(Membership, membership_id)
    if subject is None:
        return None
    if subject.user_id == user.id:
        return MemberAccess(caller=subject, subject=subject)
    caller = await find_membership(context, user, subject.workplace_id)
    return MemberAccess(caller, subject) if caller and caller.is_active_admin else None


async def get_member_access(context: Context, user: User, membership_id: UUID) -> MemberAccess:
    access = await find_member_access(context, user, membership_id)
    if access is None:
        raise NotFoundError("membership", membership_id)
    return access


def require_active(membership: Membership) -> None:
    if not membership.is_active:
        raise ForbiddenError(
            WorkplaceErrorCode.MEMBERSHIP_INACTIVE, f"membership {membership.id} is deactivated"
        )


def require_admin(membership: Membership) -> None:
    if not membership.is_active_admin:
        raise ForbiddenError(
            WorkplaceErrorCode.ADMIN_REQUIRED, f"membership {membership.id} is not an active admin"
        )


async def list_active_admins(context: Context, workplace_id: UUID) -> list[Membership]:
    admins = await context.session.scalars(
        select(Membership).where(
            Membership.workplace_id == workplace_id,
            Membership.role == Role.ADMIN,
            Membership.deactivated_at.is_(None),
        )
    )
    return list(admins)


async def has_other_admin(context: Context, membership: Membership) -> bool:
    """An admin who requested the deletion of their account does not count."""
    other_admin_exists = exists().where(
        Membership.workplace_id == membership.workplace_id,
        Membership.id != membership.id,
        Membership.role == Role.ADMIN,
        Membership.deactivated_at.is_(None),
        Membership.user_id == User.id,
        User.deletion_requested_at.is_(None),
    )
    return bool(await context.session.scalar(select(other_admin_exists)))


async def require_deciding_admin(context: Context, access: MemberAccess) -> None:
    """An admin decides their own corrections, rate and contract only as the sole admin."""
    require_admin(access.caller)
    if access.caller.id == access.subject.id and await has_other_admin(context, access.caller):
        raise ForbiddenError(
            WorkplaceErrorCode.OTHER_ADMIN_REQUIRED,
            f"a decision about membership {access.subject.id} must be made by another admin",
        )
