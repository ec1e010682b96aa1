from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Path, Query

from daymark.accounts.dependencies import UNLOCKED_ACCOUNT, CurrentUser
from daymark.attendance.corrections import decisions, filing, proposals, queries
from daymark.attendance.corrections.responses import (
    build_correction_response,
    build_preview_response,
    load_viewer,
)
from daymark.attendance.corrections.schemas import (
    CorrectionCreation,
    CorrectionDecision,
    CorrectionPage,
    CorrectionPreviewResponse,
    CorrectionProposal,
    CorrectionResponse,
)
from daymark.core.context import RequestContext
from daymark.core.dates import parse_month
from daymark.core.schemas import Month, Page
from daymark.workplaces.dependencies import (
    CurrentCaller,
    CurrentMember,
    QueriedMember,
)

router = APIRouter(tags=["corrections"])

CorrectionId = Annotated[UUID, Path(alias="correctionId")]


@router.post("/corrections", status_code=201, dependencies=[UNLOCKED_ACCOUNT])
async def create_correction(
    body: CorrectionCreation, context: RequestContext, caller: CurrentCaller
) -> CorrectionResponse:
    """File a pending request. If its shift is open, that shift ends now."""
    access = await proposals.get_proposal_access(context, caller, body)
    correction = await filing.file_correction(context, access, body)
    return build_correction_response(correction, await load_viewer(context, access.caller))


@router.post("/corrections/preview")
async def preview_correction(
    body: CorrectionProposal, context: RequestContext, caller: CurrentCaller
) -> CorrectionPreviewResponse:
    """Resolve and check the times as filing would, and store nothing."""
    access = await proposals.get_proposal_access(context, caller, body)
    proposal = await proposals.check_proposal(context, access, body)
    return build_preview_response(proposal, access.subject.workplace, context.now)


@router.get("/corrections")
async def list_corrections(
    context: RequestContext,
    member: CurrentMember,
    status: Literal["pending", "decided"] = "pending",
    cursor: UUID | None = None,
) -> CorrectionPage:
    """List the workplace's requests for an admin, else the caller's own.

    `decided` covers approved, rejected and withdrawn requests.
    """
    corrections, next_cursor = await queries.list_correction_page(
        context, member, is_pending=status == "pending", last_correction_id=cursor
    )
    viewer = await load_viewer(context, member)
    pending_counts = await queries.count_pending_corrections(context, member)
    return CorrectionPage(
        items=[build_correction_response(correction, viewer) for correction in corrections],
        next_cursor=next_cursor,
        pending_count=sum(pending_counts.values()),
        decidable_count=sum(
            count for member_id, count in pending_counts.items() if viewer.can_decide_for(member_id)
        ),
    )


@router.get("/corrections/by-month")
async def list_month_corrections(
    month: Annotated[Month, Query()], context: RequestContext, access: QueriedMember
) -> Page[CorrectionResponse]:
    """List one member's requests about `month`, oldest first, on one page."""
    corrections = await queries.list_month_corrections(context, access.subject, parse_month(month))
    viewer = await load_viewer(context, access.caller)
    items = [build_correction_response(correction, viewer) for correction in corrections]
    return Page(items=items, next_cursor=None)


@router.get("/corrections/{correctionId}")
async def get_correction(
    correction_id: CorrectionId, context: RequestContext, user: CurrentUser
) -> CorrectionResponse:
    correction, access = await queries.get_correction(context, user, correction_id)
    return build_correction_response(correction, await load_viewer(context, access.caller))


@router.post("/corrections/{correctionId}/decide", dependencies=[UNLOCKED_ACCOUNT])
async def decide_correction(
    correction_id: CorrectionId,
    body: CorrectionDecision,
    context: RequestContext,
    user: CurrentUser,
) -> CorrectionResponse:
    """Approve, which rewrites the shift, or reject, which needs a `reviewNote`."""
    correction, access = await queries.get_correction(context, user, correction_id)
    await decisions.decide_correction(context, access, correction, body)
    return build_correction_response(correction, await load_viewer(context, access.caller))


@router.post("/corrections/{correctionId}/withdraw")
async def withdraw_correction(
    correction_id: CorrectionId, context: RequestContext, user: CurrentUser
) -> CorrectionResponse:
    correction, access = await queries.get_correction(context, user, correction_id)
    await decisions.withdraw_correction(context, access, correction)
    return build_correction_response(correction, await load_viewer(context, access.caller))
