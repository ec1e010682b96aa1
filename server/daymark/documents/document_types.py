"""The workplace's document rules, and exemptions from them."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from daymark.core.context import Context
from daymark.core.errors import NotFoundError, RuleViolationError
from daymark.documents.access import TypeAccess
from daymark.documents.errors import DocumentErrorCode
from daymark.documents.models import DocumentExemption, DocumentType
from daymark.documents.schemas import DocumentTypeInput
from daymark.workplaces.access import require_admin
from daymark.workplaces.locks import lock_workplace
from daymark.workplaces.models import Membership
from daymark.workplaces.rooms import get_workplace_room, list_member_rooms

MAX_TYPE_COUNT = 50


async def list_types(context: Context, workplace_id: UUID) -> list[DocumentType]:
    """Return the workplace's types by name, archived ones included."""
    query = select(DocumentType).where(DocumentType.workplace_id == workplace_id)
    return list(await context.session.scalars(query.order_by(func.lower(DocumentType.name))))


def require_unused_name(name: str, other_types: list[DocumentType]) -> None:
    if name.casefold() in (other_type.name.casefold() for other_type in other_types):
        raise RuleViolationError(
            DocumentErrorCode.DOCUMENT_TYPE_NAME_TAKEN,
            f"name ({name!r}) is used by another document type of the workplace",
            field="name",
        )


def apply_input(document_type: DocumentType, values: DocumentTypeInput) -> None:
    document_type.name = values.name
    document_type.icon = values.icon
    document_type.renewal_days = values.renewal_days
    document_type.reminder_lead_days = values.reminder_lead_days


def publish_type_change(context: Context, document_type: DocumentType) -> None:
    context.publish_change([get_workplace_room(document_type.workplace_id)], "documents")


async def create_type(
    context: Context, admin: Membership, values: DocumentTypeInput
) -> DocumentType:
    await lock_workplace(context, admin.workplace)
    other_types = await list_types(context, admin.workplace_id)
    require_unused_name(values.name, other_types)
    if len(other_types) >= MAX_TYPE_COUNT:
        raise RuleViolationError(
            DocumentErrorCode.TOO_MANY_DOCUMENT_TYPES,
            f"workplace {admin.workplace_id} already has {MAX_TYPE_COUNT} document types",
            details={"limit": str(MAX_TYPE_COUNT)},
        )
    document_type = DocumentType(workplace_id=admin.workplace_id)
    apply_input(document_type, values)
    context.session.add(document_type)
    await context.session.flush()
    publish_type_change(context, document_type)
    return document_type


async def update_type(context: Context, access: TypeAccess, values: DocumentTypeInput) -> None:
    """A new `renewal_days` applies to later uploads; stored expiry dates stay."""
    require_admin(access.caller)
    await lock_workplace(context, access.caller.workplace)
    types = await list_types(context, access.caller.workplace_id)
    require_unused_name(values.name, [other for other in types if other is not access.type])
    apply_input(access.type, values)
    publish_type_change(context, access.type)


def set_archived(context: Context, access: TypeAccess, *, is_archived: bool) -> None:
    require_admin(access.caller)
    access.type.is_archived = is_archived
    publish_type_change(context, access.type)


async def set_exemption(
    context: Context, access: TypeAccess, member: Membership, *, is_exempt: bool
) -> None:
    require_admin(access.caller)
    if member.workplace_id != access.type.workplace_id:
        raise NotFoundError("membership", member.id)
    key = {"membership_id": member.id, "type_id": access.type.id}
    if is_exempt:
        await context.session.execute(
            insert(DocumentExemption).values(key).on_conflict_do_nothing()
        )
    else:
        await context.session.execute(delete(DocumentExemption).filter_by(**key))
    context.publish_change(list_member_rooms(member), "documents")
