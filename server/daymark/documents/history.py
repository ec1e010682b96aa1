"""A member's uploads, newest first."""

from uuid import UUID

from sqlalchemy import Select, select

from daymark.core.context import Context
from daymark.core.pagination import fetch_page
from daymark.core.schemas import Page
from daymark.documents.models import SubmittedDocument
from daymark.documents.schemas import DocumentResponse
from daymark.documents.status import get_document_status

PAGE_SIZE = 30


def build_document_response(context: Context, document: SubmittedDocument) -> DocumentResponse:
    workplace = document.membership.workplace
    return DocumentResponse(
        id=document.id,
        membership_id=document.membership_id,
        type_id=document.type_id,
        page_keys=document.page_keys,
        uploaded_at=workplace.localize(document.uploaded_at),
        expires_at=document.expires_at,
        is_expiry_derived=document.is_expiry_derived,
        is_current=document.is_current,
        status=get_document_status(document, workplace.get_local_date(context.now)),
        resubmission_note=document.resubmission_note,
    )


def build_history_query(membership_id: UUID) -> Select[SubmittedDocument]:
    return (
        select(SubmittedDocument)
        .filter_by(membership_id=membership_id)
        .order_by(SubmittedDocument.sequence_number.desc())
    )


async def get_history_page(
    context: Context, membership_id: UUID, type_id: UUID | None, cursor: int | None
) -> Page[DocumentResponse]:
    """`cursor` is the sequence number of the last document of the previous page."""
    query = build_history_query(membership_id)
    if type_id is not None:
        query = query.filter_by(type_id=type_id)
    if cursor is not None:
        query = query.where(SubmittedDocument.sequence_number < cursor)
    page, next_cursor = await fetch_page(context, query, PAGE_SIZE, lambda row: row.sequence_number)
    return Page(
        items=[build_document_response(context, document) for document in page],
        next_cursor=next_cursor,
    )
