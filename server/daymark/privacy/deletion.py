"""Requesting and cancelling the deletion of an account."""

from datetime import date, datetime, timedelta
from functools import partial

from babel.dates import format_date
from sqlalchemy import exists, select, update

from daymark.accounts.locks import lock_user
from daymark.accounts.models import User
from daymark.attendance.models import Shift
from daymark.attendance.queries import IS_UNVOIDED
from daymark.core.context import Context
from daymark.core.errors import ConflictError
from daymark.core.i18n import translate
from daymark.core.realtime import get_user_room
from daymark.privacy.errors import PrivacyErrorCode
from daymark.privacy.schemas import DeletionResponse, DeletionWorkplace
from daymark.workplaces.access import has_other_admin
from daymark.workplaces.locks import lock_membership, lock_workplace
from daymark.workplaces.memberships import list_user_memberships
from daymark.workplaces.models import Membership, Workplace

GRACE_PERIOD = timedelta(days=14)


def calculate_purge_time(workplace: Workplace, erased_at: datetime) -> datetime:
    return erased_at + timedelta(days=workplace.retention_days)


async def lock_user_memberships(context: Context, user: User) -> list[Membership]:
    """Lock in workplace order, so that two users with common workplaces cannot deadlock."""
    members = await list_user_memberships(context, user)
    for member in sorted(members, key=lambda member: member.workplace_id):
        await lock_workplace(context, member.workplace)
        await lock_membership(context, member)
    return members


async def find_open_shift_date(context: Context, member: Membership) -> date | None:
    started_at = await context.session.scalar(
        select(Shift.started_at).where(
            Shift.membership_id == member.id, Shift.ended_at.is_(None), IS_UNVOIDED
        )
    )
    return member.workplace.get_local_date(started_at) if started_at else None


async def needs_handover(context: Context, member: Membership) -> bool:
    """A colleague who requested deletion does not count, since they cannot take over."""
    if not member.is_active_admin or await has_other_admin(context, member):
        return False
    colleague_exists = exists().where(
        Membership.workplace_id == member.workplace_id,
        Membership.id != member.id,
        Membership.deactivated_at.is_(None),
        Membership.user_id == User.id,
        User.deletion_requested_at.is_(None),
    )
    return bool(await context.session.scalar(select(colleague_exists)))


async def get_deletion(context: Context, user: User) -> DeletionResponse:
    erasure_time = (user.deletion_requested_at or context.now) + GRACE_PERIOD
    members = await list_user_memberships(context, user)
    local_erasure_time = members[0].workplace.localize(erasure_time) if members else erasure_time
    return DeletionResponse(
        requested_at=user.deletion_requested_at,
        erasure_date=local_erasure_time.date(),
        workplaces=[
            DeletionWorkplace(
                workplace_id=member.workplace_id,
                name=member.workplace.name,
                purge_date=member.workplace.get_local_date(
                    calculate_purge_time(member.workplace, erasure_time)
                ),
                open_shift_date=await find_open_shift_date(context, member),
                needs_handover=await needs_handover(context, member),
            )
            for member in members
        ],
    )


def send_account_email(context: Context, user: User, table_name: str, **parameters: str) -> None:
    """Send the email of `table_name` in privacy.toml after the commit. A failure is logged."""
    subject = translate(user.language, f"privacy.{table_name}.subject")
    body = translate(user.language, f"privacy.{table_name}.body", **parameters)
    context.run_in_background(
        partial(context.adapters.email_sender.send, user.email, subject, body)
    )


async def request_deletion(context: Context, user: User) -> DeletionResponse:
    """Lock the account. A repeated request keeps the first one's erasure date."""
    await lock_user(context, user)
    await lock_user_memberships(context, user)
    deletion = await get_deletion(context, user)
    if deletion.requested_at:
        return deletion
    if deletion.is_blocked:
        raise ConflictError(
            PrivacyErrorCode.DELETION_BLOCKED,
            f"user {user.id} has an open shift or is a last admin; GET /me/deletion lists where",
        )
    user.deletion_requested_at = deletion.requested_at = context.now
    erasure_date = format_date(deletion.erasure_date, "long", user.language)
    send_account_email(context, user, "request_email", date=erasure_date)
    context.publish_change([get_user_room(user.id)], "me", "privacy")
    return deletion


async def cancel_deletion(context: Context, user: User) -> DeletionResponse:
    await context.session.execute(
        update(User).where(User.id == user.id).values(deletion_requested_at=None)
    )
    context.publish_change([get_user_room(user.id)], "me", "privacy")
    return await get_deletion(context, user)
