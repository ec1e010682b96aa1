"""The Socket.IO server, behind a publish-and-disconnect interface."""

import logging
from collections.abc import Sequence
from uuid import UUID

import socketio

from daymark.core.redis_manager import ResyncingRedisManager
from daymark.core.schemas import Schema, SocketPayload

MAX_SOCKET_FRAME_BYTES = 64 * 1024


class DataChangedEvent(SocketPayload):
    """`data:changed`: the responses of routes with these OpenAPI tags are stale."""

    tags: list[str]


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


class DisconnectingManager(socketio.AsyncManager):  # type: ignore[misc]  # socketio is untyped
    """Disconnects the clients of a room that is closed."""

    async def close_room(self, room: str, namespace: str) -> None:
        participants = list(self.get_participants(namespace, room))
        # A socket in its handshake cannot be disconnected; it is refused for having left the room.
        await super().close_room(room, namespace)
        for socket_id, _ in participants:
            await self.server.disconnect(socket_id, namespace, ignore_queue=True)


class DisconnectingRedisManager(ResyncingRedisManager, DisconnectingManager):
    """The Redis manager relays close_room to every process, where the second base handles it."""


class Realtime:
    def __init__(self, redis_url: str | None) -> None:
        self._redis_manager = DisconnectingRedisManager(redis_url) if redis_url else None
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=self._redis_manager or DisconnectingManager(),
            transports=["websocket"],
            max_http_buffer_size=MAX_SOCKET_FRAME_BYTES,
            # The handshake carries a token and no cookie, so the origin grants nothing.
            cors_allowed_origins="*",
            # By default both libraries add a plain-text handler, which prints exception messages.
            logger=logging.getLogger("socketio"),
            engineio_logger=logging.getLogger("engineio"),
        )

    async def publish(self, rooms: Sequence[str], event: str, payload: Schema) -> None:
        # Socket.IO treats an empty list of rooms as a broadcast.
        if rooms:
            await self.server.emit(event, payload.model_dump(mode="json"), to=list(rooms))

    async def disconnect(self, room: str) -> None:
        await self.server.close_room(room)

    async def flush(self) -> None:
        """Send the events that are still queued for other processes."""
        if self._redis_manager:
            await self._redis_manager.flush()
