"""Resolves the ids of types and documents. One that the caller may not see is a 404."""

from dataclasses import dataclass
from uuid import UUID

from daymark.accounts.models import User
from daymark.core.context import Context
from daymark.core.errors import NotFoundError
from daymark.documents.models import DocumentType, SubmittedDocument
from daymark.workplaces.access import MemberAccess, find_member_access, find_membership
from daymark.workplaces.models import Membership


@dataclass(frozen=True)
class TypeAccess:
    """`caller` is an active or former member of the type's workplace."""

    caller: Membership
    type: DocumentType


@dataclass(frozen=True)
class DocumentAccess(MemberAccess):
    """`subject` is the member who uploaded the document."""

    document: SubmittedDocument


async def get_type_access(context: Context, user: User, type_id: UUID) -> TypeAccess:
    document_type = await context.session.get(DocumentType, type_id)
    if document_type is None:
        raise NotFoundError("document type", type_id)
    caller = await find_membership(context, user, document_type.workplace_id)
    if caller is None:
        raise NotFoundError("document type", type_id)
    return TypeAccess(caller, document_type)


async def get_document_access(context: Context, user: User, document_id: UUID) -> DocumentAccess:
    document = await context.session.get(SubmittedDocument, document_id)
    if document is None:
        raise NotFoundError("document", document_id)
    access = await find_member_access(context, user, document.membership_id)
    if access is None:
        raise NotFoundError("document", document_id)
    return DocumentAccess(access.caller, access.subject, document)
