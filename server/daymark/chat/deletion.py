from sqlalchemy import ColumnElement, select, update

from daymark.chat.access import ThreadAccess, list_thread_members, list_user_rooms
from daymark.chat.errors import ChatErrorCode
from daymark.chat.models import DeletedBy, Message, ThreadType
from daymark.chat.schemas import MessageResponse, build_message_response
from daymark.core.context import Context
from daymark.core.errors import ForbiddenError
from daymark.media.deletion import delete_matching_files
from daymark.media.models import MediaFile


async def replace_with_tombstones(
    context: Context, condition: ColumnElement[bool], deleted_by: DeletedBy
) -> None:
    """Erase the text and the photos of the matching messages. Tombstones stay as they are."""
    photo_keys = select(Message.photo_key).where(condition)
    await delete_matching_files(context, MediaFile.key.in_(photo_keys))
    await context.session.execute(
        update(Message)
        .where(condition, Message.deleted_by.is_(None))
        .values(text="", photo_key=None, photo_aspect_ratio=None, deleted_by=deleted_by)
        .execution_options(synchronize_session=False)
    )


def get_deleting_party(access: ThreadAccess, message: Message) -> DeletedBy:
    if message.sender_id == access.member.id:
        return DeletedBy.SENDER
    if access.member.is_active_admin and access.thread.type is ThreadType.CHANNEL:
        return DeletedBy.ADMIN
    raise ForbiddenError(
        ChatErrorCode.MESSAGE_NOT_DELETABLE,
        f"message {message.id} can be deleted only by its sender, or by an admin in the channel",
    )


async def delete_message(
    context: Context, access: ThreadAccess, message: Message
) -> MessageResponse:
    deleted_by = get_deleting_party(access, message)
    await replace_with_tombstones(context, Message.id == message.id, deleted_by)
    await context.session.refresh(message)
    tombstone = build_message_response(message, access.member.workplace)
    members = await list_thread_members(context, access.thread.id)
    context.publish(list_user_rooms(members), "message:deleted", tombstone)
    return tombstone
