"""Authentication, validation and acks for socket events."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from functools import partial
from typing import Any, TypeVar

from pydantic import Field, ValidationError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from daymark.accounts.models import User
from daymark.accounts.sessions import authenticate_token, decode_session_id
from daymark.core.context import Context, Runtime
from daymark.core.error_handlers import convert_to_api_error
from daymark.core.errors import InvalidInputError, ServiceUnavailableError
from daymark.core.realtime import get_session_room, get_user_room
from daymark.core.schemas import Schema

PayloadT = TypeVar("PayloadT", bound=Schema)
Handler = Callable[[Context, User, PayloadT], Awaitable[Schema | None]]
RoomLister = Callable[[Context, User], Awaitable[list[str]]]


class Handshake(Schema):
    token: str = Field(default="", max_length=1024)


@dataclass(frozen=True)
class SocketRoute:
    payload_class: type[Schema]
    handler: Handler[Any]


class SocketRouter:
    """Maps client events to handlers, as an APIRouter maps paths."""

    def __init__(self) -> None:
        self.routes: dict[str, SocketRoute] = {}

    def on(
        self, event: str, payload_class: type[PayloadT]
    ) -> Callable[[Handler[PayloadT]], Handler[PayloadT]]:
        def register_handler(handler: Handler[PayloadT]) -> Handler[PayloadT]:
            self.routes[event] = SocketRoute(payload_class, handler)
            return handler

        return register_handler


def parse_payload(payload_class: type[PayloadT], data: object) -> PayloadT:
    try:
        return payload_class.model_validate(data)
    except ValidationError as error:
        raise InvalidInputError(error.errors()) from None


def serve_sockets(runtime: Runtime, router: SocketRouter, list_rooms: RoomLister) -> None:
    """A socket joins the rooms of its user and session, and those that `list_rooms` returns."""
    server = runtime.realtime.server

    async def enter_rooms(socket_id: str, token: str) -> None:
        """Enter a room before reading what it guards, so that no closing of it is missed."""
        session_room = get_session_room(decode_session_id(runtime.settings.jwt_secret, token))
        await server.enter_room(socket_id, session_room)
        async with runtime.open_context() as context:
            user = (await authenticate_token(context, token)).user
            user_room = get_user_room(user.id)
            await server.enter_room(socket_id, user_room)
            for room in await list_rooms(context, user):
                await server.enter_room(socket_id, room)
        # Socket.IO cannot disconnect a socket in its handshake, so closing a room only empties it.
        if not {session_room, user_room} <= set(server.rooms(socket_id)):
            raise ServiceUnavailableError("the socket handshake")

    async def handle_connect(socket_id: str, environ: object, auth: object = None) -> None:
        try:
            token = parse_payload(Handshake, auth or {}).token
            await enter_rooms(socket_id, token)
        except Exception as error:
            body = convert_to_api_error(error).body
            raise SocketRefusedError(body.code, body.model_dump()) from None
        await server.save_session(socket_id, {"token": token})

    async def handle_event(route: SocketRoute, socket_id: str, data: object) -> dict[str, object]:
        try:
            token = (await server.get_session(socket_id))["token"]
            async with runtime.open_context() as context:
                auth_session = await authenticate_token(context, token)
                payload = parse_payload(route.payload_class, data)
                result = await route.handler(context, auth_session.user, payload)
        except Exception as error:
            return {"error": convert_to_api_error(error).body.model_dump()}
        return {"data": result.model_dump(mode="json") if result else None}

    async def run_handler(
        route: SocketRoute, socket_id: str, data: object = None
    ) -> dict[str, object]:
        """uvicorn closes sockets at shutdown without waiting for their handlers; Runtime waits."""
        return await runtime.start_task(handle_event(route, socket_id, data))

    server.on("connect", handle_connect)
    for event, route in router.routes.items():
        server.on(event, partial(run_handler, route))
