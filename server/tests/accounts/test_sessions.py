import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError
from sqlalchemy import select

from daymark.accounts import sockets
from daymark.accounts.models import AuthSession, Device
from tests.helpers.clients import get_error
from tests.helpers.database import fetch_scalars

DEVICE = {"token": "device-token", "platform": "ios"}


async def test_request_without_token_is_401(anonymous_client):
    assert get_error(await anonymous_client.get("/me")) == (401, "unauthenticated")


async def test_token_with_wrong_signature_is_401(worker_client):
    header, payload, _ = worker_client.token.split(".")
    headers = {"Authorization": f"Bearer {header}.{payload}.{'A' * 43}"}

    assert get_error(await worker_client.get("/me", headers=headers)) == (401, "unauthenticated")


async def test_session_expires_after_90_idle_days(worker_client, fake_clock):
    fake_clock.advance(days=90)

    assert (await worker_client.get("/me")).status_code == 401


async def test_request_extends_the_session(worker_client, fake_clock):
    fake_clock.advance(days=60)
    await worker_client.get_json("/me")
    fake_clock.advance(days=60)

    assert (await worker_client.get("/me")).status_code == 200


async def test_sign_out_revokes_only_its_own_session(worker_client, clients, fake_clock):
    fake_clock.advance(minutes=1)
    second_phone = await clients.sign_in(worker_client.user["email"])

    await worker_client.post_json("/auth/signout")

    assert (await worker_client.get("/me")).status_code == 401
    assert (await second_phone.get("/me")).status_code == 200


async def test_sign_out_everywhere_revokes_all_sessions(worker_client, clients, fake_clock):
    fake_clock.advance(minutes=1)
    second_phone = await clients.sign_in(worker_client.user["email"])

    await worker_client.post_json("/auth/signout-everywhere")

    assert (await second_phone.get("/me")).status_code == 401


async def test_sign_out_closes_the_socket(worker_client, connect_socket):
    socket = await connect_socket(worker_client)

    await worker_client.post_json("/auth/signout")

    assert await socket.wait_for_event("disconnect") == "server disconnect"


async def test_socket_with_revoked_token_is_refused(worker_client, connect_socket):
    await worker_client.post_json("/auth/signout")

    with pytest.raises(SocketConnectionError):
        await connect_socket(worker_client)


async def test_sign_out_during_the_handshake_refuses_the_socket(
    monkeypatch, worker_client, connect_socket
):
    authenticate_token = sockets.authenticate_token

    async def authenticate_then_sign_out(context, token):
        auth_session = await authenticate_token(context, token)
        await worker_client.post_json("/auth/signout")
        return auth_session

    monkeypatch.setattr(sockets, "authenticate_token", authenticate_then_sign_out)

    with pytest.raises(SocketConnectionError):
        await connect_socket(worker_client)


async def test_new_device_token_replaces_the_sessions_earlier_one(worker_client, runtime):
    await worker_client.post_json("/devices", DEVICE)

    await worker_client.post_json("/devices", DEVICE | {"token": "rotated-token"})

    assert await fetch_scalars(runtime, select(Device.token)) == ["rotated-token"]


async def test_sign_out_deletes_the_device_token(worker_client, runtime):
    await worker_client.post_json("/devices", DEVICE)

    await worker_client.post_json("/auth/signout")

    assert await fetch_scalars(runtime, select(Device)) == []


async def test_device_token_belongs_to_its_latest_session(worker_client, colleague_client, runtime):
    await worker_client.post_json("/devices", DEVICE)

    await colleague_client.post_json("/devices", DEVICE)

    owner_ids = await fetch_scalars(runtime, select(AuthSession.user_id).join(Device))
    assert [str(owner_id) for owner_id in owner_ids] == [colleague_client.user["id"]]
