"""Changing a member's role or status, under the workplace's lock so that an admin remains."""

from daymark.core.context import Context
from daymark.core.errors import ConflictError, ForbiddenError
from daymark.workplaces.access import MemberAccess, has_other_admin, require_admin
from daymark.workplaces.audit import record_audit_entry
from daymark.workplaces.errors import WorkplaceErrorCode
from daymark.workplaces.locks import lock_membership, lock_workplace
from daymark.workplaces.models import AuditAction, Membership, Role
from daymark.workplaces.rooms import publish_membership_change
from daymark.workplaces.schemas import MemberUpdate


async def require_revocable(context: Context, actor: Membership, subject: Membership) -> None:
    """Check that `actor` may demote or deactivate `subject`."""
    if subject.is_creator and actor.id != subject.id:
        raise ForbiddenError(
            WorkplaceErrorCode.CREATOR_PROTECTED,
            f"membership {subject.id} created the workplace; only it can change its own access",
        )
    if subject.is_active_admin and not await has_other_admin(context, subject):
        raise ConflictError(
            WorkplaceErrorCode.LAST_ADMIN,
            f"membership {subject.id} is the last active admin; promote another member first",
        )


async def change_role(context: Context, actor: Membership, subject: Membership, role: Role) -> None:
    if not subject.is_active:
        raise ConflictError(
            WorkplaceErrorCode.MEMBER_INACTIVE,
            f"membership {subject.id} must be reactivated before its role can change",
        )
    if role is Role.WORKER:
        await require_revocable(context, actor, subject)
    record_audit_entry(
        context,
        AuditAction.ROLE_CHANGED,
        actor=actor,
        subject=subject,
        before={"role": subject.role},
        after={"role": role},
    )
    subject.role = role
    publish_membership_change(context, subject)


async def deactivate_member(context: Context, actor: Membership, subject: Membership) -> None:
    await require_revocable(context, actor, subject)
    subject.deactivated_at = context.now
    action = AuditAction.MEMBER_LEFT if actor.id == subject.id else AuditAction.MEMBER_DEACTIVATED
    record_audit_entry(context, action, actor=actor, subject=subject)
    publish_membership_change(context, subject)


def reactivate_member(context: Context, actor: Membership, subject: Membership) -> None:
    if subject.user_id is None:
        raise ConflictError(
            WorkplaceErrorCode.MEMBER_ERASED, f"the account of membership {subject.id} is erased"
        )
    subject.deactivated_at = None
    record_audit_entry(context, AuditAction.MEMBER_REACTIVATED, actor=actor, subject=subject)
    publish_membership_change(context, subject)


async def update_member(context: Context, access: MemberAccess, update: MemberUpdate) -> None:
    """Apply the fields of `update` that differ, so that a repeated request changes nothing."""
    actor, subject = access.caller, access.subject
    await lock_workplace(context, subject.workplace)
    await lock_membership(context, subject)
    # The previous holder of the lock may have demoted the actor.
    await context.session.refresh(actor)
    require_admin(actor)
    if update.active is True and not subject.is_active:
        reactivate_member(context, actor, subject)
    if update.role is not None and update.role is not subject.role:
        await change_role(context, actor, subject, update.role)
    if update.active is False and subject.is_active:
        await deactivate_member(context, actor, subject)


async def leave_workplace(context: Context, member: Membership) -> None:
    await lock_workplace(context, member.workplace)
    await lock_membership(context, member)
    if member.is_active:
        await deactivate_member(context, member, member)
