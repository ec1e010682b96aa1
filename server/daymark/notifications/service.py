"""Creates notifications: an inbox row in the transaction, then a socket event and a push."""

from collections.abc import Iterable
from uuid import UUID

from daymark.core.context import Context
from daymark.core.realtime import get_user_room
from daymark.notifications.contents import NotificationContent
from daymark.notifications.models import Notification
from daymark.notifications.preferences import load_delivery_settings
from daymark.notifications.push import schedule_push
from daymark.notifications.rendering import build_notification_response, render_push_body
from daymark.workplaces.models import Membership


async def notify(
    context: Context, recipients: Iterable[Membership], content: NotificationContent
) -> None:
    """Notify the active members among `recipients`, in a constant number of queries."""
    notifications = [
        Notification(user_id=recipient.user_id, recipient=recipient)
        for recipient in recipients
        if recipient.is_active and recipient.user_id
    ]
    await deliver_notifications(context, notifications, content)


async def notify_user(context: Context, user_id: UUID, content: NotificationContent) -> None:
    """Notify a user of something that belongs to no workplace."""
    await deliver_notifications(context, [Notification(user_id=user_id, recipient=None)], content)


async def deliver_notifications(
    context: Context, notifications: list[Notification], content: NotificationContent
) -> None:
    if not notifications:
        return
    subject_id = dict(content).get("membership_id")
    subject = await context.session.get_one(Membership, subject_id) if subject_id else None
    for notification in notifications:
        notification.subject = subject
        notification.type = content.type
        notification.parameters = content.model_dump(mode="json")
        notification.created_at = context.now
        notification.read_at = None
    context.session.add_all(notifications)
    await context.session.flush()

    user_ids = [notification.user_id for notification in notifications]
    settings_by_user_id = await load_delivery_settings(context, user_ids, content.category)
    for notification in notifications:
        settings = settings_by_user_id[notification.user_id]
        response = build_notification_response(notification, settings.language)
        context.publish([get_user_room(notification.user_id)], "notification:new", response)
        if settings.is_push_enabled:
            body = render_push_body(notification, settings.language)
            schedule_push(context, notification.user_id, response.title, body, response.target)
