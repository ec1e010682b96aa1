from babel.numbers import get_currency_precision
from sqlalchemy import func, select

from daymark.contracts.access import (
    ContractAccess,
    lock_contract,
    require_active_worker,
    require_draft,
)
from daymark.contracts.errors import ContractErrorCode
from daymark.contracts.models import Contract, ContractStatus
from daymark.contracts.schemas import ContractCreation, ContractUpdate
from daymark.core.context import Context
from daymark.core.errors import RuleViolationError
from daymark.workplaces.access import MemberAccess, require_deciding_admin
from daymark.workplaces.locks import lock_membership
from daymark.workplaces.models import Membership
from daymark.workplaces.rooms import get_admin_room


def apply_update(
    context: Context, contract: Contract, worker: Membership, update: ContractUpdate
) -> None:
    fields = update.fields
    if fields.end_date is not None and fields.end_date < fields.start_date:
        raise RuleViolationError(
            ContractErrorCode.END_DATE_BEFORE_START,
            f"endDate ({fields.end_date}) must not be before startDate ({fields.start_date})",
            field="fields.endDate",
        )
    contract.employer_name = update.employer_name or worker.workplace.name
    contract.worker_name = update.worker_name or worker.display_name
    contract.currency = worker.workplace.currency
    contract.currency_digits = get_currency_precision(contract.currency)
    contract.start_date = fields.start_date
    contract.end_date = fields.end_date
    contract.hourly_rate = fields.hourly_rate
    contract.weekly_hours = fields.weekly_hours
    contract.duties = fields.duties
    contract.special_terms = update.special_terms
    contract.updated_at = context.now
    context.publish_change([get_admin_room(worker.workplace_id)], "contracts")


async def create_draft(
    context: Context, access: MemberAccess, creation: ContractCreation
) -> Contract:
    worker = access.subject
    await require_deciding_admin(context, access)
    await lock_membership(context, worker)
    existing_contract = await context.session.scalar(
        select(Contract).where(
            Contract.membership_id == worker.id,
            Contract.idempotency_key == creation.idempotency_key,
        )
    )
    if existing_contract:
        return existing_contract
    require_active_worker(access)
    last_version = await context.session.scalar(
        select(func.max(Contract.version)).where(
            Contract.membership_id == worker.id, Contract.sent_at.is_not(None)
        )
    )
    contract = Contract(
        workplace_id=worker.workplace_id,
        membership_id=worker.id,
        idempotency_key=creation.idempotency_key,
        version=(last_version or 0) + 1,
        status=ContractStatus.DRAFT,
        created_at=context.now,
        proposals=[],
    )
    apply_update(context, contract, worker, creation)
    context.session.add(contract)
    await context.session.flush()
    return contract


async def update_draft(context: Context, access: ContractAccess, update: ContractUpdate) -> None:
    await require_deciding_admin(context, access)
    await lock_contract(context, access)
    require_draft(access.contract)
    apply_update(context, access.contract, access.subject, update)


async def delete_draft(context: Context, access: ContractAccess) -> None:
    await require_deciding_admin(context, access)
    await lock_contract(context, access)
    require_draft(access.contract)
    await context.session.delete(access.contract)
    context.publish_change([get_admin_room(access.subject.workplace_id)], "contracts")
