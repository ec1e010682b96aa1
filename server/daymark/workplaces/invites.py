import secrets
from datetime import timedelta

from sqlalchemy import exists, select

from daymark.accounts.models import User
from daymark.core.context import Context
from daymark.core.errors import RuleViolationError
from daymark.core.rate_limits import RateLimit, count_attempt
from daymark.workplaces.errors import WorkplaceErrorCode
from daymark.workplaces.models import Workplace
from daymark.workplaces.rooms import get_admin_room

# Omits 0, O, 1 and I, which look alike.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
INVITE_CODE_LENGTH = 6
INVITE_LIFETIME = timedelta(days=7)
INVITE_ATTEMPT_LIMIT = RateLimit("invite_attempts", 10, timedelta(minutes=15))


async def assign_invite_code(context: Context, workplace: Workplace) -> None:
    while True:
        code = "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))
        if not await context.session.scalar(select(exists().where(Workplace.invite_code == code))):
            break
    workplace.invite_code = code
    workplace.invite_expires_at = context.now + INVITE_LIFETIME


async def regenerate_invite_code(context: Context, workplace: Workplace) -> None:
    """Replace the code. The previous one is unknown from now on."""
    await assign_invite_code(context, workplace)
    context.publish_change([get_admin_room(workplace.id)], "me")


async def get_inviting_workplace(context: Context, user: User, invite_code: str) -> Workplace:
    await count_attempt(context, INVITE_ATTEMPT_LIMIT, user.id)
    # Commit first, so that a wrong code counts.
    await context.commit()
    workplace = await context.session.scalar(
        select(Workplace).where(Workplace.invite_code == invite_code)
    )
    if workplace is None:
        raise RuleViolationError(
            WorkplaceErrorCode.INVITE_CODE_UNKNOWN, "inviteCode is unknown", field="inviteCode"
        )
    if workplace.invite_expires_at <= context.now:
        raise RuleViolationError(
            WorkplaceErrorCode.INVITE_CODE_EXPIRED,
            f"inviteCode expired at {workplace.invite_expires_at.isoformat()}",
            field="inviteCode",
        )
    return workplace
