"""Erases an account in one transaction. Its work records stay with the memberships."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select

from daymark.accounts.models import AuthSession, OneTimeCode, User
from daymark.accounts.sessions import revoke_sessions
from daymark.chat.personal_data import erase_user_messages
from daymark.contracts.models import Contract, ContractStatus
from daymark.contracts.queries import list_sent_contracts
from daymark.core.context import Context
from daymark.documents.personal_data import erase_member_documents
from daymark.media.deletion import delete_matching_files
from daymark.media.models import MediaFile
from daymark.privacy.deletion import (
    GRACE_PERIOD,
    calculate_purge_time,
    lock_user_memberships,
    send_account_email,
)
from daymark.privacy.models import MemberExport
from daymark.workplaces.access import list_active_admins
from daymark.workplaces.audit import record_audit_entry
from daymark.workplaces.memberships import list_members
from daymark.workplaces.models import AuditAction, AuditEntry, Membership
from daymark.workplaces.rooms import get_admin_room, publish_membership_change


def build_erasure_filter(context: Context) -> ColumnElement[bool]:
    return User.deletion_requested_at <= context.now - GRACE_PERIOD


async def list_due_user_ids(context: Context) -> list[UUID]:
    return list(await context.session.scalars(select(User.id).where(build_erasure_filter(context))))


async def erase_user(context: Context, user_id: UUID) -> None:
    """Do nothing if the request was cancelled, or if another process has erased the user."""
    user = await context.session.scalar(
        select(User)
        .where(User.id == user_id, build_erasure_filter(context))
        .with_for_update(key_share=True)
    )
    if user is None:
        return
    for member in await lock_user_memberships(context, user):
        await erase_member(context, member)
    await erase_user_messages(context, user)
    await delete_matching_files(
        context, and_(MediaFile.uploader_id == user.id, MediaFile.audience.is_(None))
    )
    await revoke_sessions(context, AuthSession.user_id == user.id)
    await context.session.execute(delete(OneTimeCode).where(OneTimeCode.email == user.email))
    send_account_email(context, user, "erasure_email")
    # Foreign keys delete the notifications, food options and inquiries.
    await context.session.delete(user)


async def erase_member(context: Context, member: Membership) -> None:
    """Pending corrections stay pending: they are claims to pay, which admins still decide."""
    await erase_member_documents(context, member.id)
    await close_unsigned_contracts(context, member)
    if member.is_active:
        deactivate_member(context, member, actor=member)
        if not await list_active_admins(context, member.workplace_id):
            await close_workplace(context, last_admin=member)
    purge_at = calculate_purge_time(member.workplace, context.now)
    context.session.add(MemberExport(member=member, erased_at=context.now, purge_at=purge_at))
    context.publish_change([get_admin_room(member.workplace_id)], "privacy", "memberships")


def deactivate_member(context: Context, member: Membership, *, actor: Membership) -> None:
    """Unlike an admin's deactivation, this one is not refused for a last admin."""
    member.deactivated_at = context.now
    action = AuditAction.MEMBER_LEFT if actor is member else AuditAction.MEMBER_DEACTIVATED
    record_audit_entry(context, action, actor=actor, subject=member)
    publish_membership_change(context, member)


async def close_workplace(context: Context, last_admin: Membership) -> None:
    """Deactivate those who joined during the grace period, and let nobody else join.

    Promoting one of them would disclose wages and documents to a person whom nobody chose.
    """
    last_admin.workplace.invite_expires_at = context.now
    for member in await list_members(context, last_admin.workplace_id):
        deactivate_member(context, member, actor=last_admin)


async def close_unsigned_contracts(context: Context, member: Membership) -> None:
    """Delete the member's drafts and withdraw the offer that nobody can sign any more."""
    await context.session.execute(
        delete(Contract).filter_by(membership_id=member.id, status=ContractStatus.DRAFT)
    )
    for contract in await list_sent_contracts(context, member.id):
        if contract.status is ContractStatus.AWAITING_WORKER:
            contract.status = ContractStatus.WITHDRAWN
            contract.withdrawn_at = contract.updated_at = context.now
            # The entry has no actor, because no admin decided this.
            entry = AuditEntry(
                workplace_id=member.workplace_id,
                subject_id=member.id,
                action=AuditAction.CONTRACT_WITHDRAWN,
                before={"status": ContractStatus.AWAITING_WORKER},
                after={"status": contract.status, "version": contract.version},
                created_at=context.now,
            )
            context.session.add(entry)
