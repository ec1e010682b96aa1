"""`message:send`. The thread's row lock makes sequence numbers gapless and in commit order."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from daymark.accounts.dependencies import require_unlocked_account
from daymark.accounts.models import User
from daymark.chat.access import (
    ThreadAccess,
    ThreadMember,
    get_thread_access,
    list_thread_members,
    list_user_rooms,
)
from daymark.chat.errors import ChatErrorCode
from daymark.chat.models import Message, Thread, ThreadType
from daymark.chat.read_markers import mark_own_message_read
from daymark.chat.schemas import MessageResponse, SendRequest, build_message_response
from daymark.core.context import Context
from daymark.core.errors import ConflictError, RuleViolationError
from daymark.core.rate_limits import RateLimit, count_attempt
from daymark.media.scopes import AccessScope
from daymark.media.service import attach_upload
from daymark.notifications.chat_push import ChatPush, push_chat_message

SEND_LIMIT = RateLimit("message_send", max_attempts=300, window=timedelta(minutes=1))


async def send_message(context: Context, user: User, request: SendRequest) -> MessageResponse:
    """Store, commit and deliver a message. A known `idempotencyKey` returns the stored one."""
    access = await get_thread_access(context, user, request.thread_id, for_update=True)
    stored_message = await context.session.scalar(
        select(Message).filter_by(
            sender_id=access.member.id, idempotency_key=request.idempotency_key
        )
    )
    if stored_message:
        return build_message_response(stored_message, access.member.workplace)

    await require_unlocked_account(user)
    await count_attempt(context, SEND_LIMIT, user.id)
    members = await list_thread_members(context, access.thread.id)
    await validate_request(context, access.thread, members, request)
    message = await insert_message(context, user, access, request)
    await mark_own_message_read(context, message)

    response = build_message_response(message, access.member.workplace)
    context.publish(list_user_rooms(members), "message:new", response)
    # The event and the thread's lock do not wait for the recipients' push settings.
    await context.commit()
    await push_to_recipients(context, access, members, message)
    return response


async def validate_request(
    context: Context, thread: Thread, members: list[ThreadMember], request: SendRequest
) -> None:
    if not request.text and request.photo_key is None:
        raise RuleViolationError(
            ChatErrorCode.MESSAGE_EMPTY, "text must not be blank without a photoKey", field="text"
        )
    if len(members) < len(thread.direct_member_ids):
        raise ConflictError(
            ChatErrorCode.RECIPIENT_INACTIVE,
            f"the other member of thread {thread.id} is deactivated",
        )
    if request.parent_id:
        await validate_parent(context, thread, request.parent_id)


async def validate_parent(context: Context, thread: Thread, parent_id: UUID) -> None:
    """A tombstone is a valid parent: a queued comment must survive its parent's deletion."""
    parent = await context.session.get(Message, parent_id)
    if parent is None or parent.thread_id != thread.id or parent.parent_id is not None:
        raise RuleViolationError(
            ChatErrorCode.PARENT_INVALID,
            f"parentId ({parent_id}) must be a top-level message of thread {thread.id}",
            field="parentId",
        )


def get_photo_scope(thread: Thread) -> AccessScope:
    if thread.type is ThreadType.CHANNEL:
        return AccessScope.for_workplace(thread.workplace_id)
    return AccessScope.for_member_pair(thread.workplace_id, *thread.direct_member_ids)


async def insert_message(
    context: Context, user: User, access: ThreadAccess, request: SendRequest
) -> Message:
    thread = access.thread
    aspect_ratio = None
    if request.photo_key:
        photo = await attach_upload(context, user, request.photo_key, get_photo_scope(thread))
        aspect_ratio = photo.width / photo.height if photo.width and photo.height else None
    thread.last_sequence_number += 1
    message = Message(
        **request.model_dump(by_alias=False),
        sequence_number=thread.last_sequence_number,
        sender_id=access.member.id,
        sender_name=access.member.display_name,
        photo_aspect_ratio=aspect_ratio,
        sent_at=context.now,
        deleted_by=None,
    )
    context.session.add(message)
    await context.session.flush()
    return message


async def push_to_recipients(
    context: Context, access: ThreadAccess, members: list[ThreadMember], message: Message
) -> None:
    user_ids = [
        member.user_id
        for member in members
        if member.membership_id != message.sender_id and not member.is_muted
    ]
    is_channel = access.thread.type is ThreadType.CHANNEL
    push = ChatPush(
        workplace_id=access.thread.workplace_id,
        thread_id=message.thread_id,
        parent_id=message.parent_id,
        channel_name=access.member.workplace.name if is_channel else None,
        sender_name=access.member.display_name,
        text=message.text,
    )
    await push_chat_message(context, user_ids, push)
