"""A user's own chat content, for data export and account erasure."""

from sqlalchemy import select

from daymark.accounts.models import User
from daymark.chat.deletion import replace_with_tombstones
from daymark.chat.models import DeletedBy, Message
from daymark.chat.schemas import MessageResponse, build_message_response
from daymark.core.context import Context
from daymark.workplaces.memberships import list_user_memberships
from daymark.workplaces.rooms import get_workplace_room


async def list_user_messages(context: Context, user: User) -> list[MessageResponse]:
    """List what the user has sent and not deleted, by workplace and then oldest first."""
    responses: list[MessageResponse] = []
    for member in await list_user_memberships(context, user):
        messages = await context.session.scalars(
            select(Message)
            .where(Message.sender_id == member.id, Message.deleted_by.is_(None))
            .order_by(Message.sent_at, Message.sequence_number)
        )
        responses += [build_message_response(message, member.workplace) for message in messages]
    return responses


async def erase_user_messages(context: Context, user: User) -> None:
    """Replace the user's messages with tombstones. Call it while the user row still exists."""
    for member in await list_user_memberships(context, user):
        await replace_with_tombstones(context, Message.sender_id == member.id, DeletedBy.SENDER)
        context.publish_change([get_workplace_room(member.workplace_id)], "chat")
