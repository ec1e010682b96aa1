"""Creating a workplace, joining one, and listing its members."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from daymark.accounts.locks import lock_user
from daymark.accounts.models import User
from daymark.core.context import Context
from daymark.core.errors import RuleViolationError
from daymark.workplaces.access import find_membership, require_active
from daymark.workplaces.audit import record_audit_entry
from daymark.workplaces.errors import WorkplaceErrorCode
from daymark.workplaces.invites import assign_invite_code, get_inviting_workplace
from daymark.workplaces.models import AuditAction, Membership, Role, Workplace
from daymark.workplaces.rooms import MEMBER_LIST_TAGS, get_workplace_room, publish_membership_change
from daymark.workplaces.schemas import WorkplaceCreation


class MemberName(NamedTuple):
    id: UUID
    display_name: str


async def add_member(context: Context, user: User, workplace: Workplace, role: Role) -> Membership:
    if not user.display_name:
        raise RuleViolationError(
            WorkplaceErrorCode.NAME_REQUIRED, "displayName must be set before joining a workplace"
        )
    membership = Membership(
        user_id=user.id,
        workplace=workplace,
        display_name=user.display_name,
        role=role,
        is_creator=role is Role.ADMIN,
        joined_at=context.now,
    )
    context.session.add(membership)
    await context.session.flush()
    record_audit_entry(
        context,
        AuditAction.MEMBER_JOINED,
        actor=membership,
        subject=membership,
        after={"role": role},
    )
    publish_membership_change(context, membership)
    return membership


async def create_workplace(context: Context, user: User, creation: WorkplaceCreation) -> Membership:
    await lock_user(context, user)
    if creation.idempotency_key is not None:
        for membership in await list_user_memberships(context, user):
            if membership.workplace.idempotency_key == creation.idempotency_key:
                return membership
    workplace = Workplace(**creation.model_dump(by_alias=False), created_at=context.now)
    await assign_invite_code(context, workplace)
    return await add_member(context, user, workplace, Role.ADMIN)


async def join_workplace(context: Context, user: User, invite_code: str) -> Membership:
    workplace = await get_inviting_workplace(context, user, invite_code)
    await lock_user(context, user)
    membership = await find_membership(context, user, workplace.id)
    if membership is None:
        return await add_member(context, user, workplace, Role.WORKER)
    require_active(membership)
    return membership


async def list_user_memberships(context: Context, user: User) -> list[Membership]:
    memberships = await context.session.scalars(
        select(Membership)
        .where(Membership.user_id == user.id)
        .order_by(Membership.joined_at, Membership.id)
    )
    return list(memberships)


def get_name_sort_key(member: Membership | MemberName) -> tuple[str, UUID]:
    return member.display_name.casefold(), member.id


async def list_members(
    context: Context, workplace_id: UUID, *, include_former: bool = False
) -> list[Membership]:
    query = select(Membership).where(Membership.workplace_id == workplace_id)
    if not include_former:
        query = query.where(Membership.deactivated_at.is_(None))
    members = await context.session.scalars(query)
    return sorted(members, key=get_name_sort_key)


async def list_member_names(context: Context, workplace_id: UUID) -> list[MemberName]:
    """Return the active members in the order of `list_members`, without building ORM objects."""
    rows = await context.session.execute(
        select(Membership.id, Membership.display_name).where(
            Membership.workplace_id == workplace_id, Membership.deactivated_at.is_(None)
        )
    )
    return sorted(map(MemberName._make, rows), key=get_name_sort_key)


async def rename_user(context: Context, user: User, display_name: str) -> None:
    """Each membership has a copy of the name, which outlives the account."""
    user.display_name = display_name
    for membership in await list_user_memberships(context, user):
        membership.display_name = display_name
        context.publish_change([get_workplace_room(membership.workplace_id)], *MEMBER_LIST_TAGS)
