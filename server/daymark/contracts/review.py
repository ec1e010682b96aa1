"""What a worker does before signing: viewing the contract and proposing changes."""

from daymark.contracts.access import ContractAccess, lock_contract, require_awaiting, require_worker
from daymark.contracts.changes import notify_admins, publish_contract_change
from daymark.contracts.errors import ContractErrorCode
from daymark.contracts.models import ContractProposal, ContractStatus
from daymark.contracts.schemas import ProposalCreation
from daymark.core.context import Context
from daymark.core.errors import RuleViolationError
from daymark.notifications.contents import ContractProposalReceived

MAX_PROPOSAL_COUNT = 20


async def record_view(context: Context, access: ContractAccess) -> None:
    """Record the first view of an unsigned contract, for the PDF's certificate."""
    contract = access.contract
    require_worker(access)
    await lock_contract(context, access)
    if contract.status is ContractStatus.AWAITING_WORKER and contract.first_viewed_at is None:
        contract.first_viewed_at = context.now
        publish_contract_change(context, access)


async def create_proposal(
    context: Context, access: ContractAccess, creation: ProposalCreation
) -> None:
    contract = access.contract
    require_worker(access)
    await lock_contract(context, access)
    if any(proposal.idempotency_key == creation.idempotency_key for proposal in contract.proposals):
        return
    require_awaiting(contract)
    if len(contract.proposals) >= MAX_PROPOSAL_COUNT:
        raise RuleViolationError(
            ContractErrorCode.TOO_MANY_PROPOSALS,
            f"contract {contract.id} already has {MAX_PROPOSAL_COUNT} proposals",
        )
    contract.proposals.append(ContractProposal(**dict(creation), created_at=context.now))
    contract.updated_at = context.now
    publish_contract_change(context, access)
    await notify_admins(context, access, ContractProposalReceived)
