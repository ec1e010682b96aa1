"""Every writing route and socket event is refused for a locked account, unless it is listed."""

import json
import re
from pathlib import Path
from uuid import uuid4

import pytest

from daymark.chat.sockets import socket_router
from tests.helpers.attendance import build_tap, send_tap
from tests.helpers.chat import build_send_payload, get_channel, post_message
from tests.helpers.clients import get_error
from tests.helpers.privacy import cancel_deletion, download_zip, request_deletion

OPERATIONS_ALLOWED_BY_REASON = {
    "sign-in and account settings": (
        "requestCode verifyCode signIn signOut signOutEverywhere registerDevice updateMe "
        "setPassword updateNotificationPreference updateThread createFoodOption deleteFoodOption"
    ),
    "the request itself, and support": "requestDeletion cancelDeletion createInquiry reportMessage",
    "reading": (
        "markAllNotificationsRead markNotificationRead recordContractView previewCorrection"
    ),
    "taking something back": (
        "withdrawCorrection dismissTapConflict deleteMessage deleteContract "
        "cancelDocumentResubmission leaveWorkplace"
    ),
    "handing over, and workplace settings": (
        "updateMembership regenerateInviteCode updateWorkplaceSettings createDocumentType "
        "updateDocumentType archiveDocumentType restoreDocumentType addDocumentExemption "
        "removeDocumentExemption"
    ),
}
ALLOWED_OPERATIONS = set(" ".join(OPERATIONS_ALLOWED_BY_REASON.values()).split())
ALLOWED_EVENTS = {"join", "message:read"}
# The lock is checked before the body, except where it depends on the body.
BODY_BY_OPERATION = {"recordTap": build_tap("in")}

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text(encoding="utf-8"))
ROUTE_BY_OPERATION = {
    operation["operationId"]: (method, path)
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
    if method != "get"
}


async def list_locked_operations(client):
    locked_operations = set()
    for operation in ROUTE_BY_OPERATION.keys() - ALLOWED_OPERATIONS:
        method, path = ROUTE_BY_OPERATION[operation]
        url = re.sub(r"{\w+}", str(uuid4()), path)
        response = await client.request(method, url, json=BODY_BY_OPERATION.get(operation, {}))
        if get_error(response) == (403, "account_locked"):
            locked_operations.add(operation)
    return locked_operations


def test_every_allowed_name_exists():
    assert ROUTE_BY_OPERATION.keys() >= ALLOWED_OPERATIONS
    assert socket_router.routes.keys() >= ALLOWED_EVENTS


async def test_every_other_writing_route_is_refused(admin_client):
    await request_deletion(admin_client)

    expected = ROUTE_BY_OPERATION.keys() - ALLOWED_OPERATIONS
    assert await list_locked_operations(admin_client) == expected


@pytest.mark.parametrize("event", sorted(socket_router.routes.keys() - ALLOWED_EVENTS))
async def test_every_other_event_is_refused_on_an_open_socket(event, worker_client, connect_socket):
    socket = await connect_socket(worker_client)
    await request_deletion(worker_client)

    ack = await socket.call(event, build_send_payload(await get_channel(worker_client)))

    assert ack["error"]["code"] == "account_locked"


async def test_cancel_unlocks_every_route(admin_client):
    await request_deletion(admin_client)
    await cancel_deletion(admin_client)

    assert await list_locked_operations(admin_client) == set()


async def test_cancel_restores_taps_and_messages(runtime, worker_client):
    await request_deletion(worker_client)
    await cancel_deletion(worker_client)

    assert (await send_tap(worker_client, "in"))["outcome"] == "recorded"
    assert await post_message(runtime, worker_client, await get_channel(worker_client))


async def test_locked_user_can_sign_in_ask_support_and_export(clients, worker_client, fake_clock):
    await request_deletion(worker_client)
    fake_clock.advance(days=13)

    client = await clients.sign_in(worker_client.user["email"])
    inquiry = {"idempotencyKey": str(uuid4()), "category": "account", "body": "When is it done?"}
    await client.post_json("/inquiries", inquiry)

    assert b"When is it done?" in (await download_zip(client)).read("account.json")
