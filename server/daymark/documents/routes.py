from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query

from daymark.accounts.dependencies import UNLOCKED_ACCOUNT, CurrentUser
from daymark.core.context import RequestContext
from daymark.core.schemas import Page
from daymark.documents import requirements, submissions, type_routes
from daymark.documents.access import DocumentAccess, get_document_access, get_type_access
from daymark.documents.history import build_document_response, get_history_page
from daymark.documents.schemas import (
    DocumentCreation,
    DocumentOverviewResponse,
    DocumentResponse,
    ExpiryUpdate,
    MemberRequirementsResponse,
    ResubmissionRequest,
)
from daymark.workplaces.dependencies import Admin, QueriedMember

router = APIRouter(tags=["documents"])
router.include_router(type_routes.router)


async def resolve_document_access(
    document_id: Annotated[UUID, Path(alias="documentId")],
    context: RequestContext,
    user: CurrentUser,
) -> DocumentAccess:
    return await get_document_access(context, user, document_id)


PathDocument = Annotated[DocumentAccess, Depends(resolve_document_access)]


@router.get("/document-requirements")
async def get_document_requirements(
    context: RequestContext, access: QueriedMember
) -> MemberRequirementsResponse:
    """List each type with the member's status and newest upload, most urgent first."""
    return await requirements.get_member_requirements(context, access.subject)


@router.get("/document-overview")
async def get_document_overview(context: RequestContext, admin: Admin) -> DocumentOverviewResponse:
    """Return the status of every required type for every active member."""
    return await requirements.get_overview(context, admin.workplace)


@router.get("/documents")
async def list_documents(
    context: RequestContext,
    access: QueriedMember,
    type_id: Annotated[UUID | None, Query(alias="typeId")] = None,
    cursor: Annotated[str | None, Query(pattern=r"^[0-9]{1,18}$")] = None,
) -> Page[DocumentResponse]:
    """List a member's uploads, newest first."""
    sequence_number = int(cursor) if cursor else None
    return await get_history_page(context, access.subject.id, type_id, sequence_number)


@router.post("/documents", status_code=201, dependencies=[UNLOCKED_ACCOUNT])
async def create_document(
    body: DocumentCreation, context: RequestContext, user: CurrentUser
) -> DocumentResponse:
    """Attach uploaded pages as the caller's newest document of the type."""
    access = await get_type_access(context, user, body.type_id)
    document = await submissions.create_document(context, user, access, body)
    return build_document_response(context, document)


@router.patch("/documents/{documentId}", dependencies=[UNLOCKED_ACCOUNT])
async def correct_document_expiry(
    body: ExpiryUpdate, context: RequestContext, access: PathDocument
) -> DocumentResponse:
    """Set the expiry date. Null derives it from the type's renewal period, if there is one."""
    await submissions.correct_expiry(context, access, body.expires_at)
    return build_document_response(context, access.document)


@router.put("/documents/{documentId}/resubmission", dependencies=[UNLOCKED_ACCOUNT])
async def request_document_resubmission(
    body: ResubmissionRequest, context: RequestContext, access: PathDocument
) -> DocumentResponse:
    await submissions.set_resubmission_note(context, access, body.note)
    return build_document_response(context, access.document)


@router.delete("/documents/{documentId}/resubmission", status_code=204)
async def cancel_document_resubmission(context: RequestContext, access: PathDocument) -> None:
    await submissions.set_resubmission_note(context, access, None)
