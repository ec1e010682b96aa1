import asyncio
from datetime import timedelta

from passlib.context import CryptContext
from sqlalchemy import select

from daymark.accounts.errors import AccountErrorCode
from daymark.accounts.locks import lock_user
from daymark.accounts.models import AuthSession, User
from daymark.accounts.sessions import revoke_sessions
from daymark.core.context import Context
from daymark.core.errors import ForbiddenError, RuleViolationError, UnauthorizedError
from daymark.core.rate_limits import RateLimit, count_attempt, refund_attempt

# Plain bcrypt rejects passwords over 72 bytes; bcrypt_sha256 hashes every byte.
PASSWORD_HASHER = CryptContext(schemes=["bcrypt_sha256"])
# Keyed by email and IP: colleagues share one IP, and a stranger must not lock a worker out.
WRONG_PASSWORD_LIMIT = RateLimit("wrong_passwords", 10, timedelta(minutes=15))
CODE_REAUTHENTICATION_WINDOW = timedelta(minutes=10)


async def verify_password(
    context: Context, email: str, client_ip: str, password: str, password_hash: str | None
) -> bool:
    """Compare under the rate limit. A missing `password_hash` takes as long as a wrong one."""
    await count_attempt(context, WRONG_PASSWORD_LIMIT, email, client_ip)
    # Commit first, so that a wrong attempt counts and hashing holds no database connection.
    await context.commit()
    is_correct = await asyncio.to_thread(PASSWORD_HASHER.verify, password, password_hash)
    if is_correct:
        await refund_attempt(context, WRONG_PASSWORD_LIMIT, email, client_ip)
    return is_correct


async def authenticate_password(
    context: Context, email: str, password: str, client_ip: str
) -> User:
    user = await context.session.scalar(select(User).where(User.email == email))
    password_hash = user.password_hash if user else None
    is_correct = await verify_password(context, email, client_ip, password, password_hash)
    if user is not None and is_correct:
        # A password change during the hashing could not revoke the session that follows.
        await lock_user(context, user)
        if user.password_hash == password_hash:
            return user
    raise UnauthorizedError(AccountErrorCode.INVALID_CREDENTIALS, "email or password is wrong")


async def require_reauthentication(
    context: Context, auth_session: AuthSession, current_password: str | None, client_ip: str
) -> None:
    """Accept a recent code sign-in or the current password."""
    verified_at = auth_session.code_verified_at
    if verified_at and context.now - verified_at <= CODE_REAUTHENTICATION_WINDOW:
        return
    if current_password is None:
        raise ForbiddenError(
            AccountErrorCode.REAUTHENTICATION_REQUIRED,
            "currentPassword or a code sign-in within the last 10 minutes is required",
        )
    user = auth_session.user
    if not await verify_password(
        context, user.email, client_ip, current_password, user.password_hash
    ):
        raise RuleViolationError(
            AccountErrorCode.WRONG_PASSWORD, "currentPassword is wrong", field="currentPassword"
        )


async def set_password(context: Context, auth_session: AuthSession, password: str) -> None:
    """Store the password and revoke the user's other sessions."""
    auth_session.user.password_hash = await asyncio.to_thread(PASSWORD_HASHER.hash, password)
    await revoke_sessions(
        context, AuthSession.user_id == auth_session.user_id, AuthSession.id != auth_session.id
    )
