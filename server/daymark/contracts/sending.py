"""Sending and withdrawing. Repeating either changes nothing, so that the app can retry."""

from sqlalchemy import select

from daymark.contracts.access import (
    ContractAccess,
    lock_contract,
    require_active_worker,
    require_awaiting,
    require_draft,
)
from daymark.contracts.changes import record_status_change
from daymark.contracts.models import Contract, ContractStatus
from daymark.contracts.terms import compute_terms_hash, require_printable_terms
from daymark.core.context import Context
from daymark.notifications.contents import ContractSent, ContractWithdrawn
from daymark.notifications.service import notify
from daymark.workplaces.access import require_deciding_admin
from daymark.workplaces.models import AuditAction


async def supersede_other_versions(context: Context, contract: Contract) -> None:
    """Supersede the worker's current version, and renumber their other drafts."""
    other_contracts = await context.session.scalars(
        select(Contract).where(
            Contract.membership_id == contract.membership_id, Contract.id != contract.id
        )
    )
    for other_contract in other_contracts:
        if other_contract.status is ContractStatus.DRAFT:
            other_contract.version = contract.version + 1
        elif other_contract.status in (ContractStatus.AWAITING_WORKER, ContractStatus.SIGNED):
            other_contract.status = ContractStatus.SUPERSEDED
            other_contract.superseded_at = other_contract.updated_at = context.now
    # Written first, because the database allows one current version per member.
    await context.session.flush()


async def send_contract(context: Context, access: ContractAccess) -> None:
    contract, worker = access.contract, access.subject
    await require_deciding_admin(context, access)
    await lock_contract(context, access)
    if contract.status is ContractStatus.AWAITING_WORKER:
        return
    require_draft(contract)
    require_active_worker(access)
    require_printable_terms(contract, access.caller.display_name)
    await supersede_other_versions(context, contract)
    contract.terms_hash = compute_terms_hash(contract)
    contract.sent_at = context.now
    contract.sent_by = access.caller.id
    contract.sent_by_name = access.caller.display_name
    record_status_change(context, access, ContractStatus.AWAITING_WORKER, AuditAction.CONTRACT_SENT)
    await notify(context, [worker], ContractSent(contract_id=contract.id, membership_id=worker.id))


async def withdraw_contract(context: Context, access: ContractAccess) -> None:
    contract, worker = access.contract, access.subject
    await require_deciding_admin(context, access)
    await lock_contract(context, access)
    if contract.status is ContractStatus.WITHDRAWN:
        return
    require_awaiting(contract)
    contract.withdrawn_at = context.now
    record_status_change(context, access, ContractStatus.WITHDRAWN, AuditAction.CONTRACT_WITHDRAWN)
    content = ContractWithdrawn(contract_id=contract.id, membership_id=worker.id)
    await notify(context, [worker], content)
