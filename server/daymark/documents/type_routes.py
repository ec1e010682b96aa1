from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from daymark.accounts.dependencies import CurrentUser
from daymark.core.context import RequestContext
from daymark.core.schemas import Page
from daymark.documents import document_types
from daymark.documents.access import TypeAccess, get_type_access
from daymark.documents.schemas import DocumentTypeInput, DocumentTypeResponse
from daymark.workplaces.dependencies import ActiveMember, Admin, PathMember

router = APIRouter(prefix="/document-types")


async def resolve_type_access(
    type_id: Annotated[UUID, Path(alias="typeId")], context: RequestContext, user: CurrentUser
) -> TypeAccess:
    return await get_type_access(context, user, type_id)


PathType = Annotated[TypeAccess, Depends(resolve_type_access)]


@router.get("")
async def list_document_types(
    context: RequestContext, member: ActiveMember
) -> Page[DocumentTypeResponse]:
    """List the workplace's types by name, archived ones included."""
    types = await document_types.list_types(context, member.workplace_id)
    return Page(items=[DocumentTypeResponse.model_validate(row) for row in types], next_cursor=None)


@router.post("", status_code=201)
async def create_document_type(
    body: DocumentTypeInput, context: RequestContext, admin: Admin
) -> DocumentTypeResponse:
    document_type = await document_types.create_type(context, admin, body)
    return DocumentTypeResponse.model_validate(document_type)


@router.put("/{typeId}")
async def update_document_type(
    body: DocumentTypeInput, context: RequestContext, access: PathType
) -> DocumentTypeResponse:
    await document_types.update_type(context, access, body)
    return DocumentTypeResponse.model_validate(access.type)


@router.post("/{typeId}/archive", status_code=204)
async def archive_document_type(context: RequestContext, access: PathType) -> None:
    """Stop requiring the type. Its uploads stay readable."""
    document_types.set_archived(context, access, is_archived=True)


@router.post("/{typeId}/restore", status_code=204)
async def restore_document_type(context: RequestContext, access: PathType) -> None:
    document_types.set_archived(context, access, is_archived=False)


@router.put("/{typeId}/exemptions/{membershipId}", status_code=204)
async def add_document_exemption(
    context: RequestContext, access: PathType, member: PathMember
) -> None:
    """Mark the type as not required for the member."""
    await document_types.set_exemption(context, access, member.subject, is_exempt=True)


@router.delete("/{typeId}/exemptions/{membershipId}", status_code=204)
async def remove_document_exemption(
    context: RequestContext, access: PathType, member: PathMember
) -> None:
    await document_types.set_exemption(context, access, member.subject, is_exempt=False)
