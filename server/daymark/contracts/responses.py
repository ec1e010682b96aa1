from collections.abc import Sequence

from daymark.contracts.access import ContractAccess
from daymark.contracts.models import Contract
from daymark.contracts.queries import load_signed_contracts
from daymark.contracts.schemas import ContractResponse, ProposalResponse
from daymark.contracts.terms import build_terms
from daymark.core.context import Context
from daymark.workplaces.models import Workplace


def assemble_response(
    workplace: Workplace, contract: Contract, signed_versions: Sequence[Contract]
) -> ContractResponse:
    """`signed_versions` are those of the same member, oldest first."""
    earlier_versions = [signed for signed in signed_versions if signed.version < contract.version]
    return ContractResponse(
        **dict(build_terms(contract)),
        workplace_id=contract.workplace_id,
        membership_id=contract.membership_id,
        status=contract.status,
        is_last_signed=contract in signed_versions[-1:],
        previous_signed=build_terms(earlier_versions[-1]) if earlier_versions else None,
        proposals=[
            ProposalResponse(
                id=proposal.id,
                type=proposal.type,
                text=proposal.text,
                created_at=workplace.localize(proposal.created_at),
            )
            for proposal in contract.proposals
        ],
        terms_hash=contract.terms_hash,
        sent_by=contract.sent_by,
        sent_by_name=contract.sent_by_name,
        signature_key=contract.signature_key,
        pdf_key=contract.pdf_key,
        pdf_hash=contract.pdf_hash,
        created_at=workplace.localize(contract.created_at),
        updated_at=workplace.localize(contract.updated_at),
        sent_at=contract.sent_at and workplace.localize(contract.sent_at),
        first_viewed_at=contract.first_viewed_at and workplace.localize(contract.first_viewed_at),
        signed_at=contract.signed_at and workplace.localize(contract.signed_at),
        superseded_at=contract.superseded_at and workplace.localize(contract.superseded_at),
        withdrawn_at=contract.withdrawn_at and workplace.localize(contract.withdrawn_at),
    )


async def build_contract_responses(
    context: Context, workplace: Workplace, contracts: Sequence[Contract]
) -> list[ContractResponse]:
    signed_versions = await load_signed_contracts(
        context, {contract.membership_id for contract in contracts}
    )
    return [
        assemble_response(workplace, contract, signed_versions[contract.membership_id])
        for contract in contracts
    ]


async def build_contract_response(context: Context, access: ContractAccess) -> ContractResponse:
    [response] = await build_contract_responses(
        context, access.subject.workplace, [access.contract]
    )
    return response
