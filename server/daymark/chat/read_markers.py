from sqlalchemy import exists, or_, select, update

from daymark.chat.access import ThreadAccess
from daymark.chat.models import Message, Subscription
from daymark.chat.schemas import ReadEvent
from daymark.chat.threads import get_subscription
from daymark.core.context import Context
from daymark.core.realtime import get_user_room
from daymark.workplaces.models import Membership


async def mark_read(context: Context, access: ThreadAccess, up_to: int) -> ReadEvent:
    """Move the member's marker forward to `up_to`, at most to the thread's last message."""
    subscription = await get_subscription(context, access)
    await context.session.refresh(subscription, with_for_update=True)
    previous = subscription.read_sequence_number
    current = max(previous, min(up_to, access.thread.last_sequence_number))
    event = ReadEvent(thread_id=access.thread.id, membership_id=access.member.id, up_to=current)
    if current > previous:
        subscription.read_sequence_number = current
        rooms = await list_receipt_rooms(context, access, first=previous + 1, last=current)
        context.publish(rooms, "message:read", event)
    return event


async def list_receipt_rooms(
    context: Context, access: ThreadAccess, *, first: int, last: int
) -> list[str]:
    """Return the rooms of the reader and of the senders of messages `first` to `last`.

    Only senders see read state, and telling every member would cost members² events a message.
    """
    is_sender = exists().where(
        Message.sender_id == Membership.id,
        Message.thread_id == access.thread.id,
        Message.sequence_number.between(first, last),
    )
    user_ids = await context.session.scalars(
        select(Membership.user_id).where(
            Membership.workplace_id == access.thread.workplace_id,
            Membership.deactivated_at.is_(None),
            or_(Membership.id == access.member.id, is_sender),
        )
    )
    return [get_user_room(user_id) for user_id in user_ids if user_id]


async def mark_own_message_read(context: Context, message: Message) -> None:
    """Advance the sender's marker only if that skips nothing: an outbox sends unattended."""
    await context.session.execute(
        update(Subscription)
        .where(
            Subscription.thread_id == message.thread_id,
            Subscription.membership_id == message.sender_id,
            Subscription.read_sequence_number == message.sequence_number - 1,
        )
        .values(read_sequence_number=message.sequence_number)
    )
