"""The email of each claimed reminder. A failed one is retried while the reminder still applies."""

from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from babel.dates import format_date
from sqlalchemy import Update, update

from daymark.accounts.models import User
from daymark.core.context import Context, Runtime
from daymark.core.errors import ServiceUnavailableError
from daymark.core.i18n import translate
from daymark.documents.models import DocumentReminder, DocumentType, SubmittedDocument
from daymark.documents.reminders import build_content, build_due_query, build_due_type
from daymark.workplaces.models import Workplace

RETRY_PERIOD = timedelta(days=7)
# An unreachable SMTP server costs one timeout per attempt.
MAX_CONSECUTIVE_FAILURES = 3


@dataclass(frozen=True)
class ReminderEmail:
    reminder: DocumentReminder
    to: str
    subject: str
    body: str


def build_email(
    reminder: DocumentReminder,
    document_type: DocumentType,
    user: User,
    workplace: Workplace,
    today: date,
) -> ReminderEmail:
    content = build_content(document_type, reminder.expiry_date, today)
    parameters = {
        "document_name": document_type.name,
        "workplace_name": workplace.name,
        "expiry_date": format_date(reminder.expiry_date, "long", locale=user.language),
    }
    return ReminderEmail(
        reminder=reminder,
        to=user.email,
        subject=translate(user.language, f"documents.{content.type}.subject", **parameters),
        body=translate(user.language, f"documents.{content.type}.body", **parameters),
    )


async def list_unsent_emails(context: Context, workplace: Workplace) -> list[ReminderEmail]:
    """Those that failed least come first, so that a rejected address blocks no other."""
    today = workplace.get_local_date(context.now)
    rows = await context.session.execute(
        build_due_query(workplace.id, today)
        .join(DocumentReminder, DocumentReminder.document_id == SubmittedDocument.id)
        .with_only_columns(DocumentReminder, DocumentType, User)
        .where(
            DocumentReminder.emailed_at.is_(None),
            DocumentReminder.created_at > context.now - RETRY_PERIOD,
            DocumentReminder.type == build_due_type(today),
            DocumentReminder.expiry_date == SubmittedDocument.expires_at,
        )
        .order_by(DocumentReminder.email_failure_count, DocumentReminder.created_at)
    )
    return [
        build_email(reminder, document_type, user, workplace, today)
        for reminder, document_type, user in rows
    ]


def build_reminder_update(reminder: DocumentReminder) -> Update:
    return update(DocumentReminder).filter_by(
        document_id=reminder.document_id, type=reminder.type, expiry_date=reminder.expiry_date
    )


async def send_email(runtime: Runtime, email: ReminderEmail) -> None:
    """Commit the claim before sending, so that neither a second job nor a crash doubles it."""
    async with runtime.open_context() as context:
        claimed_id: UUID | None = await context.session.scalar(
            build_reminder_update(email.reminder)
            .where(DocumentReminder.emailed_at.is_(None))
            .values(emailed_at=context.now)
            .returning(DocumentReminder.document_id)
        )
    if claimed_id is None:
        return
    try:
        await runtime.adapters.email_sender.send(email.to, email.subject, email.body)
    except ServiceUnavailableError:
        async with runtime.open_context() as context:
            await context.session.execute(
                build_reminder_update(email.reminder).values(
                    emailed_at=None, email_failure_count=DocumentReminder.email_failure_count + 1
                )
            )
        raise


async def send_reminder_emails(runtime: Runtime, workplace: Workplace) -> None:
    """Send the workplace's unsent emails, then raise the last error if any failed."""
    async with runtime.open_context() as context:
        emails = await list_unsent_emails(context, workplace)
    last_error = None
    consecutive_failure_count = 0
    for email in emails:
        try:
            await send_email(runtime, email)
            consecutive_failure_count = 0
        except ServiceUnavailableError as error:
            last_error = error
            consecutive_failure_count += 1
            if consecutive_failure_count == MAX_CONSECUTIVE_FAILURES:
                break
    if last_error:
        raise last_error
