"""Turns a stored notification into text in the reader's language."""

from datetime import date

from babel.dates import format_skeleton

from daymark.core.dates import parse_month
from daymark.core.i18n import Language, translate
from daymark.notifications.contents import CONTENT_CLASS_BY_TYPE, MonthContent, NotificationContent
from daymark.notifications.models import Notification, NotificationCategory
from daymark.notifications.schemas import NotificationResponse, NotificationTarget


def load_content(notification: Notification) -> NotificationContent:
    return CONTENT_CLASS_BY_TYPE[notification.type].model_validate(notification.parameters)


def format_parameters(notification: Notification, language: Language) -> dict[str, object]:
    content = load_content(notification)
    parameters: dict[str, object] = {
        name: format_skeleton("MMMEd", value, locale=language) if isinstance(value, date) else value
        for name, value in content
    }
    if isinstance(content, MonthContent):
        parameters["month"] = format_skeleton("yMMMM", parse_month(content.month), locale=language)
    if notification.subject:
        parameters["member_name"] = notification.subject.display_name
    return parameters


def build_target(notification: Notification) -> NotificationTarget:
    target = NotificationTarget(
        type=notification.type, notification_id=notification.id, **notification.parameters
    )
    if notification.recipient:
        target.workplace_id = notification.recipient.workplace_id
        target.membership_id = target.membership_id or notification.recipient.id
    return target


def build_notification_response(
    notification: Notification, language: Language
) -> NotificationResponse:
    parameters = format_parameters(notification, language)
    workplace = notification.recipient.workplace if notification.recipient else None
    created_at = notification.created_at
    return NotificationResponse(
        id=notification.id,
        category=CONTENT_CLASS_BY_TYPE[notification.type].category,
        title=translate(language, f"notifications.{notification.type}.title", **parameters),
        body=translate(language, f"notifications.{notification.type}.body", **parameters),
        workplace_name=workplace.name if workplace else None,
        target=build_target(notification),
        created_at=workplace.localize(created_at) if workplace else created_at,
        is_read=notification.read_at is not None,
    )


def render_push_body(notification: Notification, language: Language) -> str:
    # A push shows on the lock screen, and the name of a document can reveal a visa or an illness.
    is_private = CONTENT_CLASS_BY_TYPE[notification.type].category is NotificationCategory.DOCUMENTS
    key = f"notifications.{notification.type}.{'push_body' if is_private else 'body'}"
    return translate(language, key, **format_parameters(notification, language))
