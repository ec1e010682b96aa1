"""One-time codes, sent by email."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from daymark.accounts.errors import AccountErrorCode
from daymark.accounts.models import OneTimeCode, User
from daymark.core.context import Context
from daymark.core.errors import ServiceUnavailableError, UnauthorizedError
from daymark.core.hashing import compute_keyed_hash
from daymark.core.i18n import Language, translate
from daymark.core.rate_limits import RateLimit, count_attempt, refund_attempt

CODE_LIFETIME_MINUTES = 10
MAX_WRONG_ATTEMPTS = 5
RESEND_COOLDOWN = RateLimit("code_resend", 1, timedelta(seconds=30))
DAILY_LIMIT_PER_CLIENT = RateLimit("codes_per_email_and_ip", 10, timedelta(days=1))
DAILY_LIMIT_PER_EMAIL = RateLimit("codes_per_email", 40, timedelta(days=1))


async def send_code(context: Context, email: str, client_ip: str, language: Language) -> None:
    """Replace the code of `email`. A known and an unknown address are treated alike."""
    limits = [
        (RESEND_COOLDOWN, [email]),
        (DAILY_LIMIT_PER_CLIENT, [email, client_ip]),
        (DAILY_LIMIT_PER_EMAIL, [email]),
    ]
    for limit, subject in limits:
        await count_attempt(context, limit, *subject)
    code = f"{secrets.randbelow(1_000_000):06}"
    await store_code(context, email, code)
    # Commit first, so that a slow SMTP server holds no database connection.
    await context.commit()
    try:
        await context.adapters.email_sender.send(
            email,
            translate(language, "accounts.code_email.subject", code=code),
            translate(
                language, "accounts.code_email.body", code=code, minutes=CODE_LIFETIME_MINUTES
            ),
        )
    except ServiceUnavailableError:
        for limit, subject in limits:
            await refund_attempt(context, limit, *subject)
        await context.commit()
        raise


async def store_code(context: Context, email: str, code: str) -> None:
    values = {
        "code_hash": compute_keyed_hash(context.settings, email, code),
        "expires_at": context.now + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "wrong_attempt_count": 0,
    }
    await context.session.execute(
        insert(OneTimeCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[OneTimeCode.email], set_=values)
    )


async def consume_code(context: Context, email: str, code: str) -> None:
    """Delete the code of `email` if `code` matches it, or raise UnauthorizedError."""
    stored_code = await context.session.get(OneTimeCode, email, with_for_update=True)
    if (
        stored_code is not None
        and stored_code.expires_at > context.now
        and stored_code.wrong_attempt_count < MAX_WRONG_ATTEMPTS
    ):
        code_hash = compute_keyed_hash(context.settings, email, code)
        if hmac.compare_digest(stored_code.code_hash, code_hash):
            await context.session.delete(stored_code)
            return
        stored_code.wrong_attempt_count += 1
        await context.commit()
    raise UnauthorizedError(
        AccountErrorCode.INVALID_CODE, "code is wrong, expired or already used", field="code"
    )


async def authenticate_code(context: Context, email: str, code: str, language: Language) -> User:
    """Return the user of `email`, whose account is created on the first sign-in."""
    await consume_code(context, email, code)
    user = await context.session.scalar(select(User).where(User.email == email))
    if user is None:
        user = User(email=email, language=language, created_at=context.now)
        context.session.add(user)
        await context.session.flush()
    return user
