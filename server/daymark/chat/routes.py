from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from daymark.accounts.dependencies import UNLOCKED_ACCOUNT, CurrentUser
from daymark.chat import deletion, history, reports, summaries, threads
from daymark.chat.access import get_message_access, get_thread_access
from daymark.chat.schemas import (
    CommentPage,
    MessageResponse,
    ReportCreation,
    SequenceNumber,
    ThreadCreation,
    ThreadResponse,
    ThreadUpdate,
    UnreadCountsResponse,
)
from daymark.core.context import RequestContext
from daymark.core.schemas import Page
from daymark.workplaces.dependencies import ActiveMember

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

router = APIRouter(tags=["chat"])

ThreadIdPath = Annotated[UUID, Path(alias="threadId")]
MessageIdPath = Annotated[UUID, Path(alias="messageId")]
PageSize = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]


@router.get("/threads")
async def list_threads(
    context: RequestContext, user: CurrentUser, member: ActiveMember
) -> Page[ThreadResponse]:
    """List the channel, then the direct threads by latest message."""
    await threads.subscribe_to_channels(context, user)
    return Page(items=await summaries.list_threads(context, member), next_cursor=None)


@router.post("/threads", dependencies=[UNLOCKED_ACCOUNT])
async def open_direct_thread(
    body: ThreadCreation, context: RequestContext, user: CurrentUser
) -> ThreadResponse:
    """Return the direct thread with a colleague, new or existing."""
    access = await threads.open_direct_thread(context, user, body.membership_id)
    [thread] = await summaries.list_threads(context, access.member, access.thread.id)
    return thread


@router.get("/threads/unread-counts")
async def get_unread_counts(context: RequestContext, user: CurrentUser) -> UnreadCountsResponse:
    """Count the unread messages in all of the caller's workplaces."""
    await threads.subscribe_to_channels(context, user)
    return await summaries.count_unread_messages(context, user)


@router.patch("/threads/{threadId}")
async def update_thread(
    thread_id: ThreadIdPath, body: ThreadUpdate, context: RequestContext, user: CurrentUser
) -> ThreadResponse:
    access = await get_thread_access(context, user, thread_id)
    await threads.set_muted(context, user, access, is_muted=body.is_muted)
    [thread] = await summaries.list_threads(context, access.member, thread_id)
    return thread


@router.get("/threads/{threadId}/messages")
async def list_messages(
    thread_id: ThreadIdPath,
    context: RequestContext,
    user: CurrentUser,
    before: SequenceNumber | None = None,
    after: SequenceNumber | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[MessageResponse]:
    """List messages and comments, oldest first.

    With `after`, the page starts there and `nextCursor` is the next `after`. Otherwise it ends at
    `before` or at the latest message, and `nextCursor` is the next `before`.
    """
    access = await get_thread_access(context, user, thread_id)
    return await history.list_messages(context, access, before=before, after=after, limit=limit)


@router.get("/messages/{messageId}/comments")
async def list_comments(
    message_id: MessageIdPath,
    context: RequestContext,
    user: CurrentUser,
    after: SequenceNumber = 0,
    limit: PageSize = MAX_PAGE_SIZE,
) -> CommentPage:
    """Return a message and its comments, oldest first. `nextCursor` is the next `after`."""
    access, parent = await get_message_access(context, user, message_id)
    return await history.list_comments(context, access, parent, after=after, limit=limit)


@router.delete("/messages/{messageId}")
async def delete_message(
    message_id: MessageIdPath, context: RequestContext, user: CurrentUser
) -> MessageResponse:
    """Replace the message with a tombstone. An admin may remove any message of the channel."""
    access, message = await get_message_access(context, user, message_id)
    return await deletion.delete_message(context, access, message)


@router.post("/messages/{messageId}/report", status_code=204)
async def report_message(
    message_id: MessageIdPath, body: ReportCreation, context: RequestContext, user: CurrentUser
) -> None:
    """Email the message to the operator."""
    access, message = await get_message_access(context, user, message_id)
    await reports.report_message(context, user, access, message, body.note)
