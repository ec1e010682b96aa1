from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, FastAPI, Path, Query

from daymark.accounts.dependencies import UNLOCKED_ACCOUNT, CurrentUser
from daymark.contracts import drafts, queries, review, sending, signing
from daymark.contracts.access import ContractAccess, get_contract_access
from daymark.contracts.models import ContractStatus
from daymark.contracts.pdf import pool
from daymark.contracts.responses import build_contract_response, build_contract_responses
from daymark.contracts.schemas import (
    ContractCreation,
    ContractResponse,
    ContractSigning,
    ContractSummaryResponse,
    ContractUpdate,
    ProposalCreation,
)
from daymark.core.context import RequestContext
from daymark.core.schemas import Page
from daymark.workplaces.access import get_member_access
from daymark.workplaces.dependencies import Admin, QueriedMember


@asynccontextmanager
async def manage_pdf_pool(app: FastAPI) -> AsyncIterator[None]:
    yield
    pool.shut_down_pool()


router = APIRouter(prefix="/contracts", tags=["contracts"], lifespan=manage_pdf_pool)


async def resolve_contract_access(
    contract_id: Annotated[UUID, Path(alias="contractId")],
    context: RequestContext,
    user: CurrentUser,
) -> ContractAccess:
    return await get_contract_access(context, user, contract_id)


PathContract = Annotated[ContractAccess, Depends(resolve_contract_access)]


@router.get("")
async def list_contracts(
    context: RequestContext,
    access: QueriedMember,
    membership_id: Annotated[UUID | None, Query(alias="membershipId")] = None,
    statuses: Annotated[list[ContractStatus] | None, Query(alias="status", max_length=5)] = None,
    cursor: Annotated[str | None, Query(pattern=queries.CURSOR_PATTERN)] = None,
) -> Page[ContractResponse]:
    """List contracts, last changed first: a worker's own but no drafts; all for an admin."""
    contracts, next_cursor = await queries.list_contracts(
        context, access.caller, membership_id=membership_id, statuses=statuses, cursor=cursor
    )
    items = await build_contract_responses(context, access.caller.workplace, contracts)
    return Page(items=items, next_cursor=next_cursor)


@router.get("/summary")
async def get_contract_summary(context: RequestContext, admin: Admin) -> ContractSummaryResponse:
    return await queries.summarize_contracts(context, admin.workplace_id)


@router.post("", status_code=201, dependencies=[UNLOCKED_ACCOUNT])
async def create_contract(
    body: ContractCreation, context: RequestContext, user: CurrentUser
) -> ContractResponse:
    """Create a draft, which only admins see."""
    access = await get_member_access(context, user, body.membership_id)
    contract = await drafts.create_draft(context, access, body)
    return await build_contract_response(
        context, ContractAccess(access.caller, access.subject, contract)
    )


@router.get("/{contractId}")
async def get_contract(access: PathContract, context: RequestContext) -> ContractResponse:
    return await build_contract_response(context, access)


@router.put("/{contractId}", dependencies=[UNLOCKED_ACCOUNT])
async def update_contract(
    body: ContractUpdate, access: PathContract, context: RequestContext
) -> ContractResponse:
    await drafts.update_draft(context, access, body)
    return await build_contract_response(context, access)


@router.delete("/{contractId}", status_code=204)
async def delete_contract(access: PathContract, context: RequestContext) -> None:
    await drafts.delete_draft(context, access)


@router.post("/{contractId}/send", dependencies=[UNLOCKED_ACCOUNT])
async def send_contract(access: PathContract, context: RequestContext) -> ContractResponse:
    """Freeze the draft's terms and supersede every earlier version."""
    await sending.send_contract(context, access)
    return await build_contract_response(context, access)


@router.post("/{contractId}/withdraw", dependencies=[UNLOCKED_ACCOUNT])
async def withdraw_contract(access: PathContract, context: RequestContext) -> ContractResponse:
    await sending.withdraw_contract(context, access)
    return await build_contract_response(context, access)


@router.post("/{contractId}/view", status_code=204)
async def record_contract_view(access: PathContract, context: RequestContext) -> None:
    """Record that the worker has opened the contract."""
    await review.record_view(context, access)
    pool.warm_up_pool()


@router.post("/{contractId}/proposals", dependencies=[UNLOCKED_ACCOUNT])
async def create_contract_proposal(
    body: ProposalCreation, access: PathContract, context: RequestContext
) -> ContractResponse:
    await review.create_proposal(context, access, body)
    return await build_contract_response(context, access)


@router.post("/{contractId}/sign", dependencies=[UNLOCKED_ACCOUNT])
async def sign_contract(
    body: ContractSigning, access: PathContract, context: RequestContext, user: CurrentUser
) -> ContractResponse:
    """Store the signature, render the PDF and set the member's rate."""
    await signing.sign_contract(context, user, access, body, pool.render_in_pool)
    return await build_contract_response(context, access)
