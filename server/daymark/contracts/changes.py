"""Records a change to a contract and tells those who can see it."""

from daymark.contracts.access import ContractAccess
from daymark.contracts.models import ContractStatus
from daymark.core.context import Context
from daymark.notifications.contents import ContractContent
from daymark.notifications.service import notify
from daymark.workplaces.access import list_active_admins
from daymark.workplaces.audit import record_audit_entry
from daymark.workplaces.models import AuditAction
from daymark.workplaces.rooms import list_member_rooms


def publish_contract_change(context: Context, access: ContractAccess) -> None:
    context.publish_change(list_member_rooms(access.subject), "contracts")


def record_status_change(
    context: Context, access: ContractAccess, status: ContractStatus, action: AuditAction
) -> None:
    contract = access.contract
    record_audit_entry(
        context,
        action,
        actor=access.caller,
        subject=access.subject,
        before={"status": contract.status},
        after={
            "status": status,
            "contractId": contract.id,
            "version": contract.version,
            "termsHash": contract.terms_hash,
        },
    )
    contract.status = status
    contract.updated_at = context.now
    publish_contract_change(context, access)


async def notify_admins(
    context: Context, access: ContractAccess, content_type: type[ContractContent]
) -> None:
    """Notify the active admins, except one who is the contract's worker."""
    worker = access.subject
    admins = await list_active_admins(context, worker.workplace_id)
    await notify(
        context,
        [admin for admin in admins if admin.id != worker.id],
        content_type(contract_id=access.contract.id, membership_id=worker.id),
    )
