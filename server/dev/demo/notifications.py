from datetime import timedelta

from sqlalchemy import update

from daymark.core.context import Context
from daymark.notifications.models import Notification
from dev.demo.workplaces import Demo

UNREAD_PERIOD = timedelta(days=4)


async def mark_old_notifications_read(context: Context, demo: Demo) -> None:
    """The other loaders create the notifications, so this one runs last."""
    await context.session.execute(
        update(Notification)
        .where(Notification.created_at < demo.now - UNREAD_PERIOD)
        .values(read_at=Notification.created_at)
    )
