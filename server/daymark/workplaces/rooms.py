"""Socket rooms for `data:changed` hints.

A socket joins them when it connects, so a change of membership disconnects the user's sockets.
Private content goes to user rooms instead, whose members are read when it is sent.
"""

from uuid import UUID

from sqlalchemy import select

from daymark.accounts.models import User
from daymark.core.context import Context
from daymark.core.realtime import get_user_room
from daymark.workplaces.models import Membership

MEMBER_LIST_TAGS = (
    "me",
    "memberships",
    "attendance",
    "corrections",
    "chat",
    "contracts",
    "documents",
    "payroll",
)


def get_workplace_room(workplace_id: UUID) -> str:
    return f"workplace:{workplace_id}"


def get_admin_room(workplace_id: UUID) -> str:
    return f"admins:{workplace_id}"


def list_member_rooms(membership: Membership) -> list[str]:
    """Return the rooms of those who see the member's records: the member and the admins."""
    own_rooms = [get_user_room(membership.user_id)] if membership.user_id else []
    return [*own_rooms, get_admin_room(membership.workplace_id)]


async def list_workplace_rooms(context: Context, user: User) -> list[str]:
    memberships = await context.session.scalars(
        select(Membership).where(Membership.user_id == user.id, Membership.deactivated_at.is_(None))
    )
    rooms = []
    for membership in memberships:
        rooms.append(get_workplace_room(membership.workplace_id))
        if membership.is_active_admin:
            rooms.append(get_admin_room(membership.workplace_id))
    return rooms


def publish_membership_change(context: Context, membership: Membership) -> None:
    """Refresh the member lists, and make the member's apps reconnect with their new rooms."""
    context.publish_change([get_workplace_room(membership.workplace_id)], *MEMBER_LIST_TAGS)
    if membership.user_id:
        context.disconnect(get_user_room(membership.user_id))
