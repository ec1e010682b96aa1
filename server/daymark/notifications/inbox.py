"""One user's notifications across their workplaces, newest first."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, or_, select, tuple_, update

from daymark.accounts.models import User
from daymark.core.context import Context
from daymark.core.errors import NotFoundError
from daymark.core.pagination import fetch_page
from daymark.core.realtime import get_user_room
from daymark.notifications.models import Notification
from daymark.notifications.rendering import build_notification_response
from daymark.notifications.schemas import InboxResponse
from daymark.workplaces.models import Membership

PAGE_SIZE = 30
NOTIFICATION_LIFETIME = timedelta(days=180)


def build_inbox_filter(user: User) -> ColumnElement[bool]:
    """Match the user's notifications, except those of a workplace that they have left."""
    active_membership_ids = select(Membership.id).where(
        Membership.user_id == user.id, Membership.deactivated_at.is_(None)
    )
    return and_(
        Notification.user_id == user.id,
        or_(
            Notification.recipient_id.is_(None),
            Notification.recipient_id.in_(active_membership_ids),
        ),
    )


async def get_notification(context: Context, user: User, notification_id: UUID) -> Notification:
    notification = await context.session.get(Notification, notification_id)
    if notification is None or notification.user_id != user.id:
        raise NotFoundError("notification", notification_id)
    return notification


async def count_unread(context: Context, user: User) -> int:
    result = await context.session.execute(
        select(func.count()).where(build_inbox_filter(user), Notification.read_at.is_(None))
    )
    return result.scalar_one()


async def get_inbox_page(context: Context, user: User, cursor: UUID | None) -> InboxResponse:
    """`cursor` is the id of the last notification of the previous page."""
    query = (
        select(Notification)
        .where(build_inbox_filter(user))
        .order_by(Notification.created_at.desc(), Notification.sequence_number.desc())
    )
    if cursor is not None:
        last = await get_notification(context, user, cursor)
        position = tuple_(Notification.created_at, Notification.sequence_number)
        query = query.where(position < (last.created_at, last.sequence_number))
    page, next_cursor = await fetch_page(context, query, PAGE_SIZE, lambda row: row.id)
    return InboxResponse(
        items=[build_notification_response(notification, user.language) for notification in page],
        next_cursor=next_cursor,
        unread_count=await count_unread(context, user),
    )


async def mark_read(context: Context, user: User, notification_id: UUID) -> None:
    notification = await get_notification(context, user, notification_id)
    notification.read_at = notification.read_at or context.now
    context.publish_change([get_user_room(user.id)], "notifications")


async def mark_all_read(context: Context, user: User) -> None:
    await context.session.execute(
        update(Notification)
        .where(Notification.user_id == user.id, Notification.read_at.is_(None))
        .values(read_at=context.now)
    )
    context.publish_change([get_user_room(user.id)], "notifications")


async def delete_expired_notifications(context: Context) -> None:
    await context.session.execute(
        delete(Notification).where(Notification.created_at <= context.now - NOTIFICATION_LIFETIME)
    )
