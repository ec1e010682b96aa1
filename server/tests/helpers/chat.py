"""Chat calls for tests. A test of the socket itself uses `connect_socket` instead."""

from uuid import UUID, uuid4

import pytest

from daymark.accounts.models import User
from daymark.chat.schemas import ReadRequest, SendRequest
from daymark.chat.sockets import mark_read, send_message
from daymark.core.errors import ApiError


async def get_channel(client):
    threads = await client.get_json("/threads", workplaceId=client.workplace_id)
    return threads["items"][0]


async def open_direct_thread(client, peer_client):
    return await client.post_json("/threads", {"membershipId": peer_client.membership_id})


async def list_messages(client, thread, **params):
    return (await client.get_json(f"/threads/{thread['id']}/messages", **params))["items"]


def build_send_payload(thread, text="Hello", **fields):
    return {"threadId": thread["id"], "idempotencyKey": str(uuid4()), "text": text, **fields}


async def get_error_code(awaitable):
    with pytest.raises(ApiError) as error_info:
        await awaitable
    return error_info.value.body.code


async def call_for_user(runtime, service_function, client, *args):
    async with runtime.open_context() as context:
        user = await context.session.get_one(User, UUID(client.user["id"]))
        return await service_function(context, user, *args)


async def post_message(runtime, client, thread, text="Hello", **fields):
    """Run the `message:send` handler without a socket, and return the message's JSON form."""
    request = SendRequest.model_validate(build_send_payload(thread, text, **fields))
    return (await call_for_user(runtime, send_message, client, request)).model_dump(mode="json")


async def post_read_marker(runtime, client, thread, up_to):
    await call_for_user(
        runtime, mark_read, client, ReadRequest(thread_id=thread["id"], up_to=up_to)
    )
