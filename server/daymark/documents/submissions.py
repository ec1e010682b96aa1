"""Uploads of documents, and changes to a member's newest upload."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select, update

from daymark.accounts.models import User
from daymark.core.context import Context
from daymark.core.errors import ConflictError
from daymark.documents.access import DocumentAccess, TypeAccess
from daymark.documents.errors import DocumentErrorCode
from daymark.documents.models import DocumentPage, SubmittedDocument
from daymark.documents.schemas import DocumentCreation
from daymark.media.scopes import AccessScope
from daymark.media.service import attach_upload
from daymark.notifications.contents import DocumentResubmissionRequested
from daymark.notifications.service import notify
from daymark.workplaces.access import require_active, require_admin
from daymark.workplaces.locks import lock_membership
from daymark.workplaces.models import Membership
from daymark.workplaces.rooms import list_member_rooms


def apply_expiry(document: SubmittedDocument, expires_at: date | None) -> None:
    """Without `expires_at`, count the type's renewal period from the day of the upload."""
    renewal_days = document.type.renewal_days
    if expires_at is None and renewal_days is not None:
        upload_date = document.membership.workplace.get_local_date(document.uploaded_at)
        document.expires_at = upload_date + timedelta(days=renewal_days)
        document.is_expiry_derived = True
    else:
        document.expires_at = expires_at
        document.is_expiry_derived = False


async def attach_pages(
    context: Context, user: User, member: Membership, page_keys: list[UUID]
) -> list[DocumentPage]:
    for key in page_keys:
        await attach_upload(context, user, key, AccessScope.for_member_and_admins(member))
    return [DocumentPage(page_index=index, media_key=key) for index, key in enumerate(page_keys)]


async def create_document(
    context: Context, user: User, access: TypeAccess, creation: DocumentCreation
) -> SubmittedDocument:
    member = access.caller
    await lock_membership(context, member)
    existing_document = await context.session.scalar(
        select(SubmittedDocument).filter_by(
            membership_id=member.id, idempotency_key=creation.idempotency_key
        )
    )
    if existing_document:
        return existing_document
    require_active(member)
    if access.type.is_archived:
        raise ConflictError(
            DocumentErrorCode.DOCUMENT_TYPE_ARCHIVED, f"document type {access.type.id} is archived"
        )
    pages = await attach_pages(context, user, member, creation.page_keys)
    await context.session.execute(
        update(SubmittedDocument)
        .filter_by(membership_id=member.id, type_id=access.type.id, is_current=True)
        .values(is_current=False)
    )
    document = SubmittedDocument(
        membership=member,
        type=access.type,
        pages=pages,
        idempotency_key=creation.idempotency_key,
        is_current=True,
        uploaded_at=context.now,
        resubmission_note=None,
    )
    apply_expiry(document, creation.expires_at)
    context.session.add(document)
    await context.session.flush()
    context.publish_change(list_member_rooms(member), "documents")
    return document


async def lock_current_document(context: Context, access: DocumentAccess) -> None:
    """Serialize with the member's uploads, and refuse a document that a newer one replaced."""
    await lock_membership(context, access.subject)
    await context.session.refresh(access.document)
    if not access.document.is_current:
        raise ConflictError(
            DocumentErrorCode.DOCUMENT_REPLACED,
            f"document {access.document.id} was replaced by a newer upload",
        )


async def correct_expiry(context: Context, access: DocumentAccess, expires_at: date | None) -> None:
    require_active(access.caller)
    await lock_current_document(context, access)
    apply_expiry(access.document, expires_at)
    context.publish_change(list_member_rooms(access.subject), "documents")


async def set_resubmission_note(context: Context, access: DocumentAccess, note: str | None) -> None:
    """Ask the member for a new upload, or cancel the request with `note=None`."""
    require_admin(access.caller)
    await lock_current_document(context, access)
    document = access.document
    if note is not None and note != document.resubmission_note:
        content = DocumentResubmissionRequested(
            document_type_id=document.type_id, document_name=document.type.name
        )
        await notify(context, [access.subject], content)
    document.resubmission_note = note
    context.publish_change(list_member_rooms(access.subject), "documents")
