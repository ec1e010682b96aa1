from datetime import date
from uuid import UUID

from sqlalchemy import select

from daymark.accounts.models import User
from daymark.attendance.changes import publish_attendance_change
from daymark.attendance.models import RejectedTap
from daymark.attendance.queries import IS_CONFLICT
from daymark.core.context import Context
from daymark.core.errors import NotFoundError
from daymark.notifications.contents import MemberTapConflict, OwnTapConflict
from daymark.notifications.service import notify
from daymark.workplaces.access import MemberAccess, find_member_access, list_active_admins
from daymark.workplaces.models import Membership


async def notify_of_conflict(context: Context, member: Membership, day: date) -> None:
    admins = await list_active_admins(context, member.workplace_id)
    other_admins = [admin for admin in admins if admin.id != member.id]
    await notify(context, [member], OwnTapConflict(membership_id=member.id, shift_date=day))
    await notify(context, other_admins, MemberTapConflict(membership_id=member.id, shift_date=day))


async def get_conflict(
    context: Context, user: User, conflict_id: UUID
) -> tuple[RejectedTap, MemberAccess]:
    """Return the conflict if `user` is its worker or an admin of its workplace."""
    conflict = await context.session.scalar(
        select(RejectedTap).where(RejectedTap.id == conflict_id, IS_CONFLICT)
    )
    if conflict and (access := await find_member_access(context, user, conflict.membership_id)):
        return conflict, access
    raise NotFoundError("conflict", conflict_id)


def resolve_conflict(context: Context, conflict: RejectedTap, access: MemberAccess) -> None:
    """Take the conflict off the unresolved lists. It stays in the history of its day."""
    if conflict.resolved_at is None:
        conflict.resolved_at = context.now
        conflict.resolved_by = access.caller.id
        publish_attendance_change(context, access.subject)
