"""The push of a chat message. It has no inbox row, since threads have unread counts."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from daymark.core.context import Context
from daymark.core.i18n import Language, translate
from daymark.notifications.models import NotificationCategory, NotificationType
from daymark.notifications.preferences import load_delivery_settings
from daymark.notifications.push import schedule_push
from daymark.notifications.schemas import NotificationTarget

# APNs and FCM accept 4 KB per push, and a code point takes up to 4 bytes.
MAX_PREVIEW_LENGTH = 200


@dataclass(frozen=True)
class ChatPush:
    """`channel_name` is None in a direct thread. `text` is empty for a photo without a caption."""

    workplace_id: UUID
    thread_id: UUID
    parent_id: UUID | None
    channel_name: str | None
    sender_name: str
    text: str


def render_chat_text(push: ChatPush, language: Language) -> tuple[str, str]:
    """Return the title and the body."""
    text = push.text or translate(language, "notifications.chat_message.photo")
    if len(text) > MAX_PREVIEW_LENGTH:
        text = f"{text[:MAX_PREVIEW_LENGTH]}…"
    if push.channel_name is None:
        return push.sender_name, text
    body = translate(
        language, "notifications.chat_message.channel_body", sender_name=push.sender_name, text=text
    )
    return push.channel_name, body


async def push_chat_message(context: Context, user_ids: Collection[UUID], push: ChatPush) -> None:
    """Push to those of `user_ids` who have messages turned on, in one query.

    The caller leaves out the sender, inactive members and those who muted the thread.
    """
    target = NotificationTarget(
        type=NotificationType.CHAT_MESSAGE,
        workplace_id=push.workplace_id,
        thread_id=push.thread_id,
        parent_id=push.parent_id,
    )
    text_by_language = {language: render_chat_text(push, language) for language in Language}
    settings_by_user_id = await load_delivery_settings(
        context, user_ids, NotificationCategory.MESSAGES
    )
    for user_id, settings in settings_by_user_id.items():
        if settings.is_push_enabled:
            schedule_push(context, user_id, *text_by_language[settings.language], target)
