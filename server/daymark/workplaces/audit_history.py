"""Reading the audit log."""

from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.orm import aliased

from daymark.core.context import Context
from daymark.core.schemas import Page
from daymark.workplaces.models import AuditAction, AuditEntry, Membership, RateSource, Workplace
from daymark.workplaces.schemas import AuditEntryResponse, AuditValues

ADMIN_DECISIONS = frozenset(
    {
        AuditAction.RATE_SET,
        AuditAction.RATE_REMOVED,
        AuditAction.CORRECTION_APPROVED,
        AuditAction.CORRECTION_REJECTED,
        AuditAction.CONTRACT_SENT,
        AuditAction.CONTRACT_WITHDRAWN,
    }
)


def is_self_decided(entry: AuditEntry) -> bool:
    """A rate that follows from the member's signature is not a decision."""
    return (
        entry.action in ADMIN_DECISIONS
        and entry.actor_id == entry.subject_id
        and entry.after.get("source") != RateSource.CONTRACT
    )


async def list_audit_entries(
    context: Context,
    workplace: Workplace,
    *,
    subject_id: UUID | None,
    last_entry_id: int | None,
    limit: int,
) -> Page[AuditEntryResponse]:
    """Return the entries that are older than `last_entry_id`, newest first."""
    actor, subject = aliased(Membership), aliased(Membership)
    query = (
        select(AuditEntry, actor.display_name, subject.display_name)
        .outerjoin(actor, actor.id == AuditEntry.actor_id)
        .outerjoin(subject, subject.id == AuditEntry.subject_id)
        .where(AuditEntry.workplace_id == workplace.id)
        .order_by(AuditEntry.created_at.desc(), AuditEntry.id.desc())
        .limit(limit + 1)
    )
    if subject_id is not None:
        query = query.where(AuditEntry.subject_id == subject_id)
    if last_entry_id is not None:
        last_entry = aliased(AuditEntry)
        last_key = select(last_entry.created_at, last_entry.id).where(
            last_entry.id == last_entry_id, last_entry.workplace_id == workplace.id
        )
        query = query.where(
            tuple_(AuditEntry.created_at, AuditEntry.id) < last_key.scalar_subquery()
        )
    rows = (await context.session.execute(query)).all()
    items = [
        AuditEntryResponse(
            id=entry.id,
            action=entry.action,
            actor_name=actor_name,
            subject_id=entry.subject_id,
            subject_name=subject_name,
            is_self_decided=is_self_decided(entry),
            before=AuditValues.model_validate(entry.before),
            after=AuditValues.model_validate(entry.after),
            created_at=workplace.localize(entry.created_at),
        )
        for entry, actor_name, subject_name in rows[:limit]
    ]
    return Page(items=items, next_cursor=str(items[-1].id) if len(rows) > limit else None)
