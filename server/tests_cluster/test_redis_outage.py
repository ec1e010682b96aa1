import asyncio

import pytest
from redis.asyncio import Redis
from socketio.exceptions import SocketIOError

from tests.helpers.attendance import send_tap
from tests.helpers.chat import build_send_payload, list_messages
from tests_cluster.helpers.cluster import WAIT_TIMEOUT_SECONDS, freeze_service, wait_until
from tests_cluster.helpers.streams import assert_stored_once, get_failure_codes, run_streams


async def wait_for_disconnect(socket_client):
    async def is_disconnected():
        return not socket_client.is_connected

    await wait_until(is_disconnected)


@pytest.fixture(autouse=True)
async def wait_for_relay(cluster, admin_client, worker_client, channel, connect_socket):
    """Return a function that waits until a message crosses in each direction."""

    async def is_relaying():
        sockets = [await connect_socket(admin_client), await connect_socket(worker_client)]
        try:
            for sender in sockets:
                await sender.call("message:send", build_send_payload(channel))
                for receiver in sockets:
                    await asyncio.wait_for(receiver.wait_for_event("message:new"), 2)
        except (TimeoutError, SocketIOError):
            return False
        return True

    yield lambda: wait_until(is_relaying)
    # A late resync would close the sockets of the next test.
    await cluster.restore()
    await wait_until(is_relaying)


async def test_writes_succeed_while_redis_is_stopped(cluster, streams):
    async with run_streams(streams):
        await cluster.redis.stop()

    assert "service_unavailable" not in get_failure_codes(streams)
    await assert_stored_once(cluster.postgres, streams)


async def test_tap_does_not_wait_for_a_frozen_redis(cluster, worker_client):
    with freeze_service(cluster.redis):
        result = await send_tap(worker_client, "in")
        logs = cluster.read_logs()

    assert result["outcome"] == "recorded"
    # A tap that waited would be answered only after its publish had failed.
    assert "Cannot publish to redis... giving up" not in logs


async def test_socket_that_missed_a_message_is_closed_so_that_it_refetches(
    cluster, admin_client, worker_client, channel, connect_socket, wait_for_relay
):
    sender, receiver = await connect_socket(admin_client), await connect_socket(worker_client)
    await cluster.redis.stop()
    ack = await sender.call("message:send", build_send_payload(channel))

    await cluster.redis.start()

    await wait_for_disconnect(receiver)
    assert await list_messages(worker_client, channel) == [ack["data"]]
    await wait_for_relay()


async def test_signed_out_socket_is_closed_although_redis_stays_down(
    cluster, clients, connect_socket
):
    first_client = await clients.create_user()
    second_client = clients.copy_session(first_client, cluster.second)
    socket_client = await connect_socket(second_client)
    await cluster.redis.stop()

    await first_client.post_json("/auth/signout")

    await wait_for_disconnect(socket_client)
    with pytest.raises(SocketIOError):
        await connect_socket(second_client)


async def test_failed_publish_closes_the_sockets_of_a_process_that_stayed_subscribed(
    cluster, admin_client, worker_client, connect_socket
):
    async def has_refused_publish():
        return sum(entry["count"] for entry in await redis.acl_log()) >= 2

    admin_socket = await connect_socket(admin_client)
    async with Redis.from_url(cluster.redis.url, socket_timeout=WAIT_TIMEOUT_SECONDS) as redis:
        await redis.execute_command("ACL", "SETUSER", "default", "-publish")
        await send_tap(worker_client, "in")
        await wait_until(has_refused_publish)
        await redis.execute_command("ACL", "SETUSER", "default", "+publish")

    assert await admin_socket.wait_for_event("disconnect")
