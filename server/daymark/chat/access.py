"""Who is in a thread. A thread or message that the caller may not see is a 404."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, or_, select

from daymark.accounts.models import User
from daymark.chat.models import Message, Subscription, Thread
from daymark.core.context import Context
from daymark.core.errors import NotFoundError
from daymark.core.realtime import get_user_room
from daymark.workplaces.models import Membership

IS_THREAD_MEMBER = and_(
    Membership.workplace_id == Thread.workplace_id,
    Membership.deactivated_at.is_(None),
    or_(
        Thread.first_member_id.is_(None),
        Thread.first_member_id == Membership.id,
        Thread.second_member_id == Membership.id,
    ),
)
"""The join condition that grants access. A role grants none to a direct thread."""


@dataclass(frozen=True)
class ThreadAccess:
    thread: Thread
    member: Membership


@dataclass(frozen=True)
class ThreadMember:
    membership_id: UUID
    user_id: UUID
    display_name: str
    read_sequence_number: int
    is_muted: bool


async def find_thread_access(
    context: Context, user: User, thread_id: UUID, *, for_update: bool = False
) -> ThreadAccess | None:
    query = (
        select(Thread, Membership)
        .join(Membership, IS_THREAD_MEMBER)
        .where(Thread.id == thread_id, Membership.user_id == user.id)
    )
    if for_update:
        query = query.with_for_update(of=Thread, key_share=True)
    row = (await context.session.execute(query)).one_or_none()
    return ThreadAccess(*row) if row else None


async def get_thread_access(
    context: Context, user: User, thread_id: UUID, *, for_update: bool = False
) -> ThreadAccess:
    """`for_update` takes the thread's row lock until commit."""
    access = await find_thread_access(context, user, thread_id, for_update=for_update)
    if access is None:
        raise NotFoundError("thread", thread_id)
    return access


async def get_message_access(
    context: Context, user: User, message_id: UUID
) -> tuple[ThreadAccess, Message]:
    message = await context.session.get(Message, message_id)
    access = await find_thread_access(context, user, message.thread_id) if message else None
    if message is None or access is None:
        raise NotFoundError("message", message_id)
    return access, message


async def list_thread_members(context: Context, thread_id: UUID) -> list[ThreadMember]:
    """Return the active members. One who has never listed their threads has no subscription."""
    rows = await context.session.execute(
        select(
            Membership.id,
            Membership.user_id,
            Membership.display_name,
            Subscription.read_sequence_number,
            Subscription.is_muted,
        )
        .select_from(Thread)
        .join(Membership, IS_THREAD_MEMBER)
        .outerjoin(
            Subscription,
            and_(Subscription.thread_id == Thread.id, Subscription.membership_id == Membership.id),
        )
        .where(Thread.id == thread_id)
    )
    return [
        ThreadMember(membership_id, user_id, name, read_sequence_number or 0, bool(is_muted))
        for membership_id, user_id, name, read_sequence_number, is_muted in rows
        if user_id
    ]


def list_user_rooms(members: list[ThreadMember]) -> list[str]:
    return [get_user_room(member.user_id) for member in members]
