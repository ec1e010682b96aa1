from datetime import date, datetime
from uuid import UUID

from pydantic import StrictBool

from daymark.core.schemas import Page, Schema, SocketPayload
from daymark.notifications.models import NotificationCategory, NotificationType


class NotificationTarget(Schema):
    """What a notification opens. The data of a push is these fields, without the null ones."""

    type: NotificationType
    workplace_id: UUID | None = None
    notification_id: UUID | None = None
    # The member whom the notification is about, by default its recipient.
    membership_id: UUID | None = None
    thread_id: UUID | None = None
    parent_id: UUID | None = None
    correction_id: UUID | None = None
    contract_id: UUID | None = None
    document_type_id: UUID | None = None
    inquiry_id: UUID | None = None
    shift_date: date | None = None
    month: str | None = None


class NotificationResponse(SocketPayload):
    """An inbox entry in the user's language, and the payload of `notification:new`."""

    id: UUID
    category: NotificationCategory
    title: str
    body: str
    workplace_name: str | None
    target: NotificationTarget
    created_at: datetime
    is_read: bool


class InboxResponse(Page[NotificationResponse]):
    unread_count: int


class NotificationPreferences(Schema):
    """Whether each category shows pushes and banners."""

    messages: bool
    corrections: bool
    contracts: bool
    documents: bool
    payroll: bool
    account: bool


class PreferenceUpdate(Schema):
    category: NotificationCategory
    is_enabled: StrictBool
