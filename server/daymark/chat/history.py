"""Reading a thread's messages. Every list is in ascending sequence order."""

from sqlalchemy import select

from daymark.chat.access import ThreadAccess, list_thread_members
from daymark.chat.models import Message
from daymark.chat.schemas import (
    CommentPage,
    JoinResponse,
    MessageResponse,
    SequenceRange,
    ThreadMemberResponse,
    build_message_response,
)
from daymark.core.context import Context
from daymark.core.pagination import fetch_page
from daymark.core.schemas import Page


async def list_messages(
    context: Context, access: ThreadAccess, *, before: int | None, after: int | None, limit: int
) -> Page[MessageResponse]:
    """Page forward from `after`, or else backward from `before` or the latest message.

    Sequence numbers are gapless, so the page's range is known before the query.
    """
    upper_bound = access.thread.last_sequence_number
    if before is not None:
        upper_bound = min(upper_bound, before - 1)
    if after is None:
        first, last = max(1, upper_bound - limit + 1), upper_bound
        next_cursor = str(first) if first > 1 else None
    else:
        first, last = after + 1, min(upper_bound, after + limit)
        next_cursor = str(last) if last < upper_bound else None
    if first > last:
        return Page(items=[], next_cursor=None)
    messages = await context.session.scalars(
        select(Message)
        .where(Message.thread_id == access.thread.id, Message.sequence_number.between(first, last))
        .order_by(Message.sequence_number)
    )
    items = [build_message_response(message, access.member.workplace) for message in messages]
    return Page(items=items, next_cursor=next_cursor)


async def list_comments(
    context: Context, access: ThreadAccess, parent: Message, *, after: int, limit: int
) -> CommentPage:
    query = (
        select(Message)
        .where(Message.parent_id == parent.id, Message.sequence_number > after)
        .order_by(Message.sequence_number)
    )
    comments, next_cursor = await fetch_page(context, query, limit, lambda row: row.sequence_number)
    workplace = access.member.workplace
    return CommentPage(
        parent=build_message_response(parent, workplace),
        items=[build_message_response(comment, workplace) for comment in comments],
        next_cursor=next_cursor,
    )


async def list_tombstones(
    context: Context, access: ThreadAccess, sequence_range: SequenceRange
) -> list[MessageResponse]:
    tombstones = await context.session.scalars(
        select(Message)
        .where(
            Message.thread_id == access.thread.id,
            Message.deleted_by.is_not(None),
            Message.sequence_number.between(sequence_range.first, sequence_range.last),
        )
        .order_by(Message.sequence_number)
    )
    return [build_message_response(message, access.member.workplace) for message in tombstones]


async def get_thread_state(
    context: Context, access: ThreadAccess, cached_range: SequenceRange | None
) -> JoinResponse:
    members = await list_thread_members(context, access.thread.id)
    members.sort(key=lambda member: member.display_name.casefold())
    return JoinResponse(
        last_sequence_number=access.thread.last_sequence_number,
        members=[ThreadMemberResponse.model_validate(member) for member in members],
        tombstones=await list_tombstones(context, access, cached_range) if cached_range else [],
    )
