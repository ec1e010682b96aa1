from pydantic_core import to_jsonable_python

from daymark.core.context import Context
from daymark.workplaces.models import AuditAction, AuditEntry, Membership


def record_audit_entry(
    context: Context,
    action: AuditAction,
    *,
    actor: Membership,
    subject: Membership | None,
    before: dict[str, object] | None = None,
    after: dict[str, object] | None = None,
) -> None:
    """`before` and `after` use the API's field names, and timestamps in workplace time."""
    context.session.add(
        AuditEntry(
            workplace_id=actor.workplace_id,
            actor_id=actor.id,
            subject_id=subject.id if subject else None,
            action=action,
            before=to_jsonable_python(before or {}),
            after=to_jsonable_python(after or {}),
            created_at=context.now,
        )
    )
