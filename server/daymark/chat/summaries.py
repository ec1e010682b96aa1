"""The thread list and the unread counts. Their cost does not depend on the history's length."""

from collections import Counter
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import Bundle, aliased

from daymark.accounts.models import User
from daymark.chat.models import Message, Subscription, Thread
from daymark.chat.schemas import ThreadResponse, UnreadCountsResponse, build_message_response
from daymark.core.context import Context
from daymark.workplaces.models import Membership

UNREAD_AFTER = func.greatest(Subscription.read_sequence_number, Subscription.joined_sequence_number)


def build_unread_count() -> ColumnElement[int]:
    """Sequence numbers are gapless, so only the exceptions after the marker are counted."""
    later = aliased(Message)
    count_later = (
        select(func.count())
        .where(later.thread_id == Subscription.thread_id, later.sequence_number > UNREAD_AFTER)
        .correlate(Subscription)
    )
    own_count = count_later.where(
        later.sender_id == Subscription.membership_id, later.deleted_by.is_(None)
    )
    tombstone_count = count_later.where(later.deleted_by.is_not(None))
    return (
        Thread.last_sequence_number
        - UNREAD_AFTER
        - own_count.scalar_subquery()
        - tombstone_count.scalar_subquery()
    )


UNREAD_COUNT = build_unread_count()
Peer = aliased(Membership)
PEER_COLUMNS: Bundle[Any] = Bundle("peer", Peer.id, Peer.display_name, Peer.deactivated_at)


async def list_threads(
    context: Context, member: Membership, thread_id: UUID | None = None
) -> list[ThreadResponse]:
    """List the channel, then the direct threads by latest message. `thread_id` selects one."""
    query = (
        select(Thread, Subscription.is_muted, UNREAD_AFTER, UNREAD_COUNT, Message, PEER_COLUMNS)
        .select_from(Subscription)
        .join(Thread)
        .outerjoin(
            Message,
            and_(
                Message.thread_id == Thread.id,
                Message.sequence_number == Thread.last_sequence_number,
            ),
        )
        .outerjoin(
            Peer,
            and_(
                Peer.id.in_([Thread.first_member_id, Thread.second_member_id]), Peer.id != member.id
            ),
        )
        .where(Subscription.membership_id == member.id)
        .order_by(Peer.id.is_not(None), Message.sent_at.desc().nulls_last(), Thread.id)
    )
    if thread_id:
        query = query.where(Thread.id == thread_id)
    rows = await context.session.execute(query)
    workplace = member.workplace
    return [
        ThreadResponse(
            id=thread.id,
            workplace_id=workplace.id,
            type=thread.type,
            title=peer.display_name if peer.id else workplace.name,
            peer_id=peer.id,
            is_read_only=peer.deactivated_at is not None,
            is_muted=is_muted,
            unread_count=unread_count,
            read_sequence_number=unread_after,
            last_message=build_message_response(message, workplace) if message else None,
        )
        for thread, is_muted, unread_after, unread_count, message, peer in rows
    ]


async def count_unread_messages(context: Context, user: User) -> UnreadCountsResponse:
    """Count over the user's active memberships. Muted threads count too."""
    rows = await context.session.execute(
        select(Thread.workplace_id, UNREAD_COUNT)
        .select_from(Subscription)
        .join(Thread)
        .join(Membership, Membership.id == Subscription.membership_id)
        .where(Membership.user_id == user.id, Membership.deactivated_at.is_(None))
    )
    counts: Counter[UUID] = Counter()
    for workplace_id, unread_count in rows:
        counts[workplace_id] += unread_count
    return UnreadCountsResponse(total=counts.total(), by_workplace_id=counts)
