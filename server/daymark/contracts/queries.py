from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, tuple_
from sqlalchemy.orm import raiseload

from daymark.contracts.models import Contract, ContractStatus
from daymark.contracts.schemas import ContractSummaryResponse
from daymark.core.context import Context
from daymark.core.errors import CoreErrorCode, RuleViolationError
from daymark.core.pagination import fetch_page
from daymark.workplaces.models import Membership

PAGE_SIZE = 50
CURSOR_PATTERN = r"^[0-9]{8}T[0-9]{6}\.[0-9]{6}Z_[0-9]{1,9}_[0-9a-f-]{36}$"


def encode_cursor(contract: Contract) -> str:
    return f"{contract.updated_at:%Y%m%dT%H%M%S.%fZ}_{contract.version}_{contract.id}"


def decode_cursor(cursor: str) -> tuple[datetime, int, UUID]:
    try:
        updated_at, version, contract_id = cursor.split("_")
        return datetime.fromisoformat(updated_at), int(version), UUID(contract_id)
    except ValueError:
        raise RuleViolationError(
            CoreErrorCode.INVALID, "cursor is not a nextCursor of this list", field="cursor"
        ) from None


async def list_contracts(
    context: Context,
    caller: Membership,
    *,
    membership_id: UUID | None,
    statuses: Sequence[ContractStatus] | None,
    cursor: str | None,
) -> tuple[Sequence[Contract], str | None]:
    """Return one page of what `caller` may see, last changed first, and the next cursor."""
    sort_key = (Contract.updated_at, Contract.version, Contract.id)
    query = select(Contract).where(Contract.workplace_id == caller.workplace_id)
    if not caller.is_active_admin:
        query = query.where(Contract.membership_id == caller.id, Contract.sent_at.is_not(None))
    if membership_id:
        query = query.where(Contract.membership_id == membership_id)
    if statuses:
        query = query.where(Contract.status.in_(statuses))
    if cursor:
        query = query.where(tuple_(*sort_key) < decode_cursor(cursor))
    query = query.order_by(*(column.desc() for column in sort_key))
    return await fetch_page(context, query, PAGE_SIZE, encode_cursor)


async def list_sent_contracts(context: Context, membership_id: UUID) -> Sequence[Contract]:
    """Return every version but the drafts, oldest first. A signed one has a `pdf_key`."""
    contracts = await context.session.scalars(
        select(Contract)
        .where(Contract.membership_id == membership_id, Contract.sent_at.is_not(None))
        .order_by(Contract.version)
    )
    return contracts.all()


async def load_signed_contracts(
    context: Context, membership_ids: Collection[UUID]
) -> defaultdict[UUID, list[Contract]]:
    """Return the versions that each member has signed, oldest first."""
    contracts = await context.session.scalars(
        select(Contract)
        .where(Contract.membership_id.in_(membership_ids), Contract.signed_at.is_not(None))
        .order_by(Contract.version)
        .options(raiseload(Contract.proposals))
    )
    contracts_by_membership = defaultdict(list)
    for contract in contracts:
        contracts_by_membership[contract.membership_id].append(contract)
    return contracts_by_membership


async def summarize_contracts(context: Context, workplace_id: UUID) -> ContractSummaryResponse:
    is_awaiting = Contract.status == ContractStatus.AWAITING_WORKER
    result = await context.session.execute(
        select(
            func.count().filter(Contract.status == ContractStatus.DRAFT).label("draft_count"),
            func.count().filter(is_awaiting).label("awaiting_count"),
            func.count().filter(is_awaiting, Contract.proposals.any()).label("proposed_count"),
            func.count().filter(Contract.status == ContractStatus.SIGNED).label("signed_count"),
        ).where(Contract.workplace_id == workplace_id)
    )
    return ContractSummaryResponse.model_validate(result.one())
