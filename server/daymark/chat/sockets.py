from daymark.accounts.models import User
from daymark.accounts.sockets import SocketRouter
from daymark.chat import history, read_markers, sending
from daymark.chat.access import get_thread_access
from daymark.chat.schemas import (
    JoinRequest,
    JoinResponse,
    MessageResponse,
    ReadEvent,
    ReadRequest,
    SendRequest,
)
from daymark.core.context import Context

socket_router = SocketRouter()


@socket_router.on("join", JoinRequest)
async def join_thread(context: Context, user: User, request: JoinRequest) -> JoinResponse:
    """Ack the thread's state. Live events go to user rooms, so they do not depend on this."""
    access = await get_thread_access(context, user, request.thread_id)
    return await history.get_thread_state(context, access, request.cached_range)


@socket_router.on("message:send", SendRequest)
async def send_message(context: Context, user: User, request: SendRequest) -> MessageResponse:
    return await sending.send_message(context, user, request)


@socket_router.on("message:read", ReadRequest)
async def mark_read(context: Context, user: User, request: ReadRequest) -> ReadEvent:
    access = await get_thread_access(context, user, request.thread_id)
    return await read_markers.mark_read(context, access, request.up_to)
