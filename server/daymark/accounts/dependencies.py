from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from daymark.accounts.errors import AccountErrorCode
from daymark.accounts.models import AuthSession, User
from daymark.accounts.sessions import authenticate_token, decode_session_id
from daymark.core.context import RequestContext, Runtime
from daymark.core.errors import ForbiddenError
from daymark.core.i18n import Language, parse_accept_language

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def get_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    return credentials.credentials if credentials else ""


async def get_current_session(context: RequestContext, credentials: Credentials) -> AuthSession:
    return await authenticate_token(context, get_token(credentials))


CurrentSession = Annotated[AuthSession, Depends(get_current_session)]


async def get_current_user(auth_session: CurrentSession) -> User:
    return auth_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def require_unlocked_account(user: CurrentUser) -> None:
    if user.deletion_requested_at is not None:
        raise ForbiddenError(
            AccountErrorCode.ACCOUNT_LOCKED, f"user {user.id} is locked by a deletion request"
        )


UNLOCKED_ACCOUNT = Depends(require_unlocked_account)
"""Goes in the `dependencies` of each route that creates a work record or a message."""


async def prioritize_request(request: Request, credentials: Credentials) -> AsyncIterator[None]:
    """Check only the token's signature: a request must count while it waits for a connection."""
    runtime: Runtime = request.app.state.runtime
    decode_session_id(runtime.settings.jwt_secret, get_token(credentials))
    with runtime.priority_gate.track_priority_request():
        yield


PRIORITY = Depends(prioritize_request, scope="function")
"""Goes in the `dependencies` of a short route that reads must not delay."""


async def get_client_ip(request: Request) -> str:
    return request.client.host if request.client else ""


ClientIp = Annotated[str, Depends(get_client_ip)]


async def get_request_language(request: Request) -> Language:
    return parse_accept_language(request.headers.get("accept-language", ""))


RequestLanguage = Annotated[Language, Depends(get_request_language)]
