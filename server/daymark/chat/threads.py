"""Creating threads and subscriptions, and muting."""

from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import insert

from daymark.accounts.models import User
from daymark.chat.access import ThreadAccess
from daymark.chat.errors import ChatErrorCode
from daymark.chat.models import Message, Subscription, Thread
from daymark.core.context import Context
from daymark.core.errors import NotFoundError, RuleViolationError
from daymark.core.realtime import get_user_room
from daymark.workplaces.access import find_membership
from daymark.workplaces.models import Membership


async def subscribe_to_channel(context: Context, member: Membership) -> Thread:
    """Create the workplace's channel and the member's subscription, unless they exist."""
    session = context.session
    await session.execute(
        insert(Thread).values(workplace_id=member.workplace_id).on_conflict_do_nothing()
    )
    channels = await session.scalars(
        select(Thread).where(
            Thread.workplace_id == member.workplace_id, Thread.first_member_id.is_(None)
        )
    )
    channel = channels.one()
    joined_sequence_number = select(func.coalesce(func.max(Message.sequence_number), 0)).where(
        Message.thread_id == channel.id, Message.sent_at < member.joined_at
    )
    await session.execute(
        insert(Subscription)
        .values(
            membership_id=member.id,
            thread_id=channel.id,
            joined_sequence_number=joined_sequence_number.scalar_subquery(),
        )
        .on_conflict_do_nothing()
    )
    return channel


async def subscribe_to_channels(context: Context, user: User) -> None:
    """Channels are set up on first use, because the workplaces layer cannot call this one."""
    has_channel_subscription = exists().where(
        Subscription.membership_id == Membership.id,
        Subscription.thread_id == Thread.id,
        Thread.first_member_id.is_(None),
    )
    members = await context.session.scalars(
        select(Membership)
        .where(
            Membership.user_id == user.id,
            Membership.deactivated_at.is_(None),
            ~has_channel_subscription,
        )
        .order_by(Membership.workplace_id)
    )
    for member in members.all():
        await subscribe_to_channel(context, member)


async def get_subscription(context: Context, access: ThreadAccess) -> Subscription:
    key = {"membership_id": access.member.id, "thread_id": access.thread.id}
    subscription = await context.session.get(Subscription, key)
    if subscription is None:
        # Only a channel can lack one: a direct thread is created with both of its own.
        await subscribe_to_channel(context, access.member)
        return await context.session.get_one(Subscription, key)
    return subscription


async def open_direct_thread(context: Context, user: User, peer_id: UUID) -> ThreadAccess:
    """Return the direct thread with the membership `peer_id`, new or existing."""
    session = context.session
    peer = await session.get(Membership, peer_id)
    member = await find_membership(context, user, peer.workplace_id) if peer else None
    if peer is None or member is None or not (peer.is_active and member.is_active):
        raise NotFoundError("membership", peer_id)
    if peer.id == member.id:
        raise RuleViolationError(
            ChatErrorCode.RECIPIENT_INVALID,
            f"membershipId ({peer_id}) must differ from the caller's membership",
            field="membershipId",
        )
    first_id, second_id = sorted([member.id, peer.id])
    pair = {"first_member_id": first_id, "second_member_id": second_id}
    await session.execute(
        insert(Thread).values(workplace_id=member.workplace_id, **pair).on_conflict_do_nothing()
    )
    thread = (await session.scalars(select(Thread).filter_by(**pair))).one()
    await session.execute(
        insert(Subscription).on_conflict_do_nothing(),
        [{"thread_id": thread.id, "membership_id": member_id} for member_id in pair.values()],
    )
    return ThreadAccess(thread, member)


async def set_muted(context: Context, user: User, access: ThreadAccess, *, is_muted: bool) -> None:
    subscription = await get_subscription(context, access)
    subscription.is_muted = is_muted
    context.publish_change([get_user_room(user.id)], "chat")
