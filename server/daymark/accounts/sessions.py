"""Sessions: a JWT names a row, so that deleting the row revokes the token."""

from datetime import timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from daymark.accounts.models import AuthSession, Device, DevicePlatform, OneTimeCode, User
from daymark.core.context import Context
from daymark.core.errors import CoreErrorCode, UnauthorizedError
from daymark.core.realtime import get_session_room

SESSION_LIFETIME = timedelta(days=90)
SESSION_EXTENSION_INTERVAL = timedelta(days=1)
JWT_ALGORITHM = "HS256"
TOKEN_CACHE_SIZE = 4096

SESSION_QUERY = select(AuthSession).where(AuthSession.id == bindparam("session_id"))


def load_jwt_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), JWT_ALGORITHM)


async def create_session(context: Context, user: User, *, is_code_verified: bool) -> str:
    """Return the token of a new session."""
    auth_session = AuthSession(
        user_id=user.id,
        expires_at=context.now + SESSION_LIFETIME,
        code_verified_at=context.now if is_code_verified else None,
    )
    context.session.add(auth_session)
    await context.session.flush()
    key = load_jwt_key(context.settings.jwt_secret)
    return jwt.encode({"sid": str(auth_session.id)}, key, JWT_ALGORITHM)


# A pure function: expiry and revocation are in the session's row, which every request reads.
@lru_cache(maxsize=TOKEN_CACHE_SIZE)
def decode_session_id(secret: SecretStr, token: str) -> UUID:
    try:
        return UUID(jwt.decode(token, load_jwt_key(secret), algorithms=[JWT_ALGORITHM])["sid"])
    except jwt.InvalidTokenError:
        message = "the session token is missing or invalid"
        raise UnauthorizedError(CoreErrorCode.UNAUTHENTICATED, message) from None


async def renew_session(context: Context, auth_session: AuthSession | None) -> AuthSession:
    """Return `auth_session` if it is live, and extend its lifetime."""
    if auth_session is None or auth_session.expires_at <= context.now:
        raise UnauthorizedError(CoreErrorCode.UNAUTHENTICATED, "the session is expired or revoked")
    expires_at = context.now + SESSION_LIFETIME
    if expires_at - auth_session.expires_at >= SESSION_EXTENSION_INTERVAL:
        # A parallel request that holds the row extends it too; waiting for it could deadlock.
        unlocked_id = (
            select(AuthSession.id)
            .where(AuthSession.id == auth_session.id)
            .with_for_update(key_share=True, skip_locked=True)
        )
        await context.session.execute(
            update(AuthSession).where(AuthSession.id.in_(unlocked_id)).values(expires_at=expires_at)
        )
    return auth_session


async def authenticate_token(context: Context, token: str) -> AuthSession:
    """Return the live session that `token` names."""
    parameters = {"session_id": decode_session_id(context.settings.jwt_secret, token)}
    return await renew_session(context, await context.session.scalar(SESSION_QUERY, parameters))


async def revoke_sessions(context: Context, *conditions: ColumnElement[bool]) -> None:
    """Delete the matching sessions with their device tokens, and close their sockets."""
    session_ids = await context.session.scalars(
        delete(AuthSession).where(*conditions).returning(AuthSession.id)
    )
    for session_id in session_ids:
        context.disconnect(get_session_room(session_id))


async def register_device(
    context: Context, auth_session: AuthSession, token: str, platform: DevicePlatform
) -> None:
    """A session is on one phone, so `token` replaces the session's earlier one."""
    await context.session.execute(delete(Device).where(Device.session_id == auth_session.id))
    values = {"platform": platform, "session_id": auth_session.id}
    await context.session.execute(
        insert(Device)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=[Device.token], set_=values)
    )


async def delete_expired_credentials(context: Context) -> None:
    await revoke_sessions(context, AuthSession.expires_at <= context.now)
    await context.session.execute(delete(OneTimeCode).where(OneTimeCode.expires_at <= context.now))
