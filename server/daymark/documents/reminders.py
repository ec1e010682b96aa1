"""Renewal reminders: one from the lead date and one from the expiry day, each sent once."""

from collections import defaultdict
from datetime import date, time
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, exists, literal, select
from sqlalchemy.dialects.postgresql import insert

from daymark.accounts.models import User
from daymark.core.context import Context
from daymark.documents.models import (
    DocumentExemption,
    DocumentReminder,
    DocumentType,
    ReminderType,
    SubmittedDocument,
)
from daymark.notifications.contents import DocumentExpired, DocumentExpiresToday, DocumentExpiring
from daymark.notifications.service import notify
from daymark.workplaces.models import Membership, Workplace
from daymark.workplaces.rooms import get_workplace_room

ReminderContent = DocumentExpiring | DocumentExpiresToday | DocumentExpired


async def list_reminder_workplaces(context: Context, start_time: time) -> list[Workplace]:
    """Return the workplaces with a document rule whose local time is `start_time` or later."""
    has_rule = exists().where(DocumentType.workplace_id == Workplace.id, ~DocumentType.is_archived)
    workplaces = await context.session.scalars(select(Workplace).where(has_rule))
    return [row for row in workplaces if row.localize(context.now).time() >= start_time]


def build_due_type(today: date) -> ColumnElement[str]:
    """When both reminders are overdue, only the later one is due."""
    return case(
        (SubmittedDocument.expires_at <= today, ReminderType.EXPIRY_DAY.value),
        else_=ReminderType.LEAD_DATE.value,
    )


def build_due_query(workplace_id: UUID, today: date) -> Select[SubmittedDocument]:
    """Select the documents whose owner can and must renew them, from the lead date on."""
    is_exempt = exists().where(
        DocumentExemption.membership_id == SubmittedDocument.membership_id,
        DocumentExemption.type_id == SubmittedDocument.type_id,
    )
    return (
        select(SubmittedDocument)
        .join(SubmittedDocument.type)
        .join(SubmittedDocument.membership)
        .join(User, User.id == Membership.user_id)
        .where(
            DocumentType.workplace_id == workplace_id,
            ~DocumentType.is_archived,
            SubmittedDocument.is_current,
            SubmittedDocument.expires_at - today <= DocumentType.reminder_lead_days,
            Membership.deactivated_at.is_(None),
            User.deletion_requested_at.is_(None),
            ~is_exempt,
        )
    )


def build_content(document_type: DocumentType, expiry_date: date, today: date) -> ReminderContent:
    content_class: type[ReminderContent]
    if today < expiry_date:
        content_class = DocumentExpiring
    elif today == expiry_date:
        content_class = DocumentExpiresToday
    else:
        content_class = DocumentExpired
    return content_class(
        document_type_id=document_type.id, document_name=document_type.name, expiry_date=expiry_date
    )


async def send_reminders(context: Context, workplace: Workplace) -> None:
    """Claim the due reminders that nobody has claimed, and notify in the same transaction."""
    today = workplace.get_local_date(context.now)
    due_reminders = (
        build_due_query(workplace.id, today)
        .with_only_columns(
            SubmittedDocument.id,
            build_due_type(today),
            SubmittedDocument.expires_at,
            literal(context.now),
        )
        # Concurrent jobs insert in the same order, so one waits and neither deadlocks.
        .order_by(SubmittedDocument.id)
    )
    claims = (
        insert(DocumentReminder)
        .from_select(["document_id", "type", "expiry_date", "created_at"], due_reminders)
        .on_conflict_do_nothing()
        .returning(DocumentReminder.document_id, DocumentReminder.expiry_date)
        .cte()
    )
    rows = await context.session.execute(
        select(DocumentType, claims.c.expiry_date, Membership)
        .select_from(claims)
        .join(SubmittedDocument, SubmittedDocument.id == claims.c.document_id)
        .join(SubmittedDocument.type)
        .join(SubmittedDocument.membership)
    )
    recipients_by_subject: dict[tuple[DocumentType, date], list[Membership]] = defaultdict(list)
    for document_type, expiry_date, member in rows:
        recipients_by_subject[document_type, expiry_date].append(member)
    for (document_type, expiry_date), recipients in recipients_by_subject.items():
        await notify(context, recipients, build_content(document_type, expiry_date, today))
    if recipients_by_subject:
        context.publish_change([get_workplace_room(workplace.id)], "documents")
