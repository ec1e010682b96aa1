from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from daymark.accounts.dependencies import CurrentUser
from daymark.core.context import RequestContext
from daymark.notifications import inbox, preferences
from daymark.notifications.schemas import InboxResponse, NotificationPreferences, PreferenceUpdate

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    context: RequestContext, user: CurrentUser, cursor: UUID | None = None
) -> InboxResponse:
    """The caller's notifications from all of their workplaces, newest first."""
    return await inbox.get_inbox_page(context, user, cursor)


@router.post("/read", status_code=204)
async def mark_all_notifications_read(context: RequestContext, user: CurrentUser) -> None:
    await inbox.mark_all_read(context, user)


@router.post("/{notificationId}/read", status_code=204)
async def mark_notification_read(
    notification_id: Annotated[UUID, Path(alias="notificationId")],
    context: RequestContext,
    user: CurrentUser,
) -> None:
    await inbox.mark_read(context, user, notification_id)


@router.get("/preferences")
async def get_notification_preferences(
    context: RequestContext, user: CurrentUser
) -> NotificationPreferences:
    return await preferences.get_preferences(context, user)


@router.patch("/preferences")
async def update_notification_preference(
    body: PreferenceUpdate, context: RequestContext, user: CurrentUser
) -> NotificationPreferences:
    await preferences.set_preference(context, user, body.category, is_enabled=body.is_enabled)
    return await preferences.get_preferences(context, user)
