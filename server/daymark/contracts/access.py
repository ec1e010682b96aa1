"""Who may see a contract, and which status each action needs."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from daymark.accounts.models import User
from daymark.contracts.errors import ContractErrorCode
from daymark.contracts.models import Contract, ContractStatus
from daymark.core.context import Context
from daymark.core.errors import ConflictError, ForbiddenError, NotFoundError
from daymark.workplaces.access import MemberAccess, find_member_access, require_active
from daymark.workplaces.locks import lock_membership

NOT_AWAITING_CODE_BY_STATUS = {
    ContractStatus.DRAFT: ContractErrorCode.CONTRACT_NOT_SENT,
    ContractStatus.SIGNED: ContractErrorCode.CONTRACT_ALREADY_SIGNED,
    ContractStatus.SUPERSEDED: ContractErrorCode.CONTRACT_SUPERSEDED,
    ContractStatus.WITHDRAWN: ContractErrorCode.CONTRACT_WITHDRAWN,
}


@dataclass(frozen=True)
class ContractAccess(MemberAccess):
    """`subject` is the contract's worker."""

    contract: Contract


async def get_contract_access(context: Context, user: User, contract_id: UUID) -> ContractAccess:
    contract = await context.session.get(Contract, contract_id)
    if contract is None:
        raise NotFoundError("contract", contract_id)
    access = await find_member_access(context, user, contract.membership_id)
    is_draft = contract.status is ContractStatus.DRAFT
    if access is None or (is_draft and not access.caller.is_active_admin):
        raise NotFoundError("contract", contract_id)
    return ContractAccess(access.caller, access.subject, contract)


async def lock_contract(context: Context, access: ContractAccess) -> None:
    """Serialize changes to all of the worker's versions, and reload the contract."""
    await lock_membership(context, access.subject)
    reloaded_contract = await context.session.scalar(
        select(Contract)
        .where(Contract.id == access.contract.id)
        .execution_options(populate_existing=True)
    )
    if reloaded_contract is None:
        raise NotFoundError("contract", access.contract.id)


def require_worker(access: ContractAccess) -> None:
    if access.caller.id != access.subject.id:
        raise ForbiddenError(
            ContractErrorCode.CONTRACT_WORKER_REQUIRED,
            f"only membership {access.subject.id} can answer contract {access.contract.id}",
        )
    require_active(access.subject)


def require_active_worker(access: MemberAccess) -> None:
    if not access.subject.is_active:
        raise ConflictError(
            ContractErrorCode.CONTRACT_WORKER_INACTIVE,
            f"membership {access.subject.id} is deactivated and cannot be offered a contract",
        )


def require_draft(contract: Contract) -> None:
    if contract.status is not ContractStatus.DRAFT:
        raise ConflictError(
            ContractErrorCode.CONTRACT_NOT_DRAFT,
            f"contract {contract.id} has status {contract.status}; expected draft",
        )


def require_awaiting(contract: Contract) -> None:
    if contract.status is not ContractStatus.AWAITING_WORKER:
        raise ConflictError(
            NOT_AWAITING_CODE_BY_STATUS[contract.status],
            f"contract {contract.id} has status {contract.status}; expected awaiting_worker",
        )
