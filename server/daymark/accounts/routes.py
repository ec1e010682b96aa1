from fastapi import APIRouter

from daymark.accounts import codes, passwords, sessions
from daymark.accounts.dependencies import ClientIp, CurrentSession, CurrentUser, RequestLanguage
from daymark.accounts.models import AuthSession
from daymark.accounts.schemas import (
    CodeRequest,
    CodeVerification,
    DeviceRegistration,
    PasswordSignIn,
    PasswordUpdate,
    SignInResponse,
    UserResponse,
    UserUpdate,
)
from daymark.core.context import RequestContext
from daymark.workplaces import memberships
from daymark.workplaces.responses import build_me_response
from daymark.workplaces.schemas import MeResponse

router = APIRouter()


@router.post("/auth/code/request", status_code=204, tags=["auth"])
async def request_code(
    body: CodeRequest, context: RequestContext, client_ip: ClientIp, language: RequestLanguage
) -> None:
    await codes.send_code(context, body.email, client_ip, language)


@router.post("/auth/code/verify", tags=["auth"])
async def verify_code(
    body: CodeVerification, context: RequestContext, language: RequestLanguage
) -> SignInResponse:
    user = await codes.authenticate_code(context, body.email, body.code, language)
    token = await sessions.create_session(context, user, is_code_verified=True)
    return SignInResponse(token=token, user=UserResponse.model_validate(user))


@router.post("/auth/signin", tags=["auth"])
async def sign_in(
    body: PasswordSignIn, context: RequestContext, client_ip: ClientIp
) -> SignInResponse:
    user = await passwords.authenticate_password(context, body.email, body.password, client_ip)
    token = await sessions.create_session(context, user, is_code_verified=False)
    return SignInResponse(token=token, user=UserResponse.model_validate(user))


@router.post("/auth/signout", status_code=204, tags=["auth"])
async def sign_out(context: RequestContext, auth_session: CurrentSession) -> None:
    await sessions.revoke_sessions(context, AuthSession.id == auth_session.id)


@router.post("/auth/signout-everywhere", status_code=204, tags=["auth"])
async def sign_out_everywhere(context: RequestContext, user: CurrentUser) -> None:
    await sessions.revoke_sessions(context, AuthSession.user_id == user.id)


@router.post("/devices", status_code=204, tags=["auth"])
async def register_device(
    body: DeviceRegistration, context: RequestContext, auth_session: CurrentSession
) -> None:
    await sessions.register_device(context, auth_session, body.token, body.platform)


@router.get("/me", tags=["me"])
async def get_me(context: RequestContext, user: CurrentUser) -> MeResponse:
    return await build_me_response(context, user)


@router.patch("/me", tags=["me"])
async def update_me(body: UserUpdate, context: RequestContext, user: CurrentUser) -> MeResponse:
    if body.language is not None:
        user.language = body.language
    if body.display_name is not None:
        await memberships.rename_user(context, user, body.display_name)
    return await build_me_response(context, user)


@router.put("/me/password", status_code=204, tags=["me"])
async def set_password(
    body: PasswordUpdate,
    context: RequestContext,
    auth_session: CurrentSession,
    client_ip: ClientIp,
) -> None:
    await passwords.require_reauthentication(
        context, auth_session, body.current_password, client_ip
    )
    await passwords.set_password(context, auth_session, body.password)
