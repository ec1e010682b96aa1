"""Chat calls for tests. A test of the socket itself uses `connect_socket` instead."""

from uuid import UUID, uuid4

from daymark.accounts.models import User
from daymark.chat.read_markers import mark_read
from daymark.chat.access import get_thread_access
from daymark.chat.schemas import SendRequest
from daymark.chat.sending import send_message


async def get_channel(client):
    threads = await client.get_json("/threads", workplaceId=client.workplace_id)
    return threads["items"][0]


async def open_direct_thread(client, peer_client):
    return await client.post_json("/threads", {"membershipId": peer_client.membership_id})


async def list_messages(client, thread, **params):
    return (await client.get_json(f"/threads/{thread['id']}/messages", **params))["items"]


def build_send_payload(thread, text="Hello", **fields):
    return {"threadId": thread["id"], "idempotencyKey": str(uuid4()), "text": text, **fields}


async def post_message(runtime, client, thread, text="Hello", **fields):
    """Store a message as `message:send` does, without a socket, and return its JSON form."""
    request = SendRequest.model_validate(build_send_payload(thread, text, **fields))
    async with runtime.open_context() as context:
        user = await context.session.get_one(User, UUID(client.user["id"]))
        message = await send_message(context, user, request)
    return message.model_dump(mode="json")


async def post_read_marker(runtime, client, thread, up_to):
    async with runtime.open_context() as context:
        user = await context.session.get_one(User, UUID(client.user["id"]))
        await mark_read(context, await get_thread_access(context, user, UUID(thread["id"])), up_to)
