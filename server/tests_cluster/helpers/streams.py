"""Workers who tap and send messages without a pause, and retry as the app's queues do."""

import asyncio
from collections import Counter
from contextlib import asynccontextmanager
from functools import partial

import httpx
from socketio.exceptions import SocketIOError

from tests.helpers.attendance import build_tap, post_tap
from tests.helpers.chat import build_send_payload, list_messages
from tests.helpers.clients import get_body, get_error
from tests.helpers.sockets import SocketClient
from tests_cluster.helpers.cluster import WAIT_TIMEOUT_SECONDS, wait_until

WRITE_COUNT = 40
TAP_SPACING_MINUTES = 10


class WriteStream:
    def __init__(self, client, thread):
        self.client = client
        self.thread = thread
        self.tap_keys = []
        self.message_ids = []
        self.failure_counts = Counter()
        self.socket = SocketClient()

    async def try_tap(self, body):
        try:
            response = await post_tap(self.client, body)
        except httpx.TransportError:
            self.failure_counts["network"] += 1
            return None
        if response.is_server_error:
            self.failure_counts[get_error(response)[1]] += 1
            return None
        return get_body(response)

    async def try_message(self, payload):
        try:
            if not self.socket.is_connected:
                await self.socket.close()
                self.socket = SocketClient()
                await self.socket.connect(str(self.client.base_url), self.client.token)
            ack = await self.socket.call("message:send", payload)
        except SocketIOError:
            self.failure_counts["network"] += 1
            return None
        if "error" in ack:
            self.failure_counts[ack["error"]["code"]] += 1
        return ack.get("data")

    async def send_taps(self):
        """The taps were queued offline, far enough apart that none is a double tap."""
        for index in range(WRITE_COUNT):
            delay_minutes = (WRITE_COUNT - index) * TAP_SPACING_MINUTES
            body = build_tap("out" if index % 2 else "in", minutes=delay_minutes)
            result = await wait_until(partial(self.try_tap, body))
            assert result["outcome"] == "recorded"
            self.tap_keys.append(body["idempotencyKey"])

    async def send_messages(self):
        try:
            for index in range(WRITE_COUNT):
                payload = build_send_payload(self.thread, f"Message {index}")
                message = await wait_until(partial(self.try_message, payload))
                self.message_ids.append(message["id"])
        finally:
            await self.socket.close()


@asynccontextmanager
async def run_streams(streams):
    """Enter once every stream has acknowledged writes. Exit once every write is acknowledged."""

    async def have_started():
        return all(stream.tap_keys and stream.message_ids for stream in streams)

    async with asyncio.timeout(2 * WAIT_TIMEOUT_SECONDS), asyncio.TaskGroup() as tasks:
        for stream in streams:
            tasks.create_task(stream.send_taps())
            tasks.create_task(stream.send_messages())
        await wait_until(have_started)
        yield


def get_failure_codes(streams):
    return {code for stream in streams for code in stream.failure_counts}


async def assert_stored_once(postgres, streams):
    """Assert that the stored taps and messages are exactly the acknowledged ones, in order."""
    messages = await list_messages(streams[0].client, streams[0].thread, limit=100)
    assert sorted(message["sequenceNumber"] for message in messages) == list(
        range(1, WRITE_COUNT * len(streams) + 1)
    )
    messages.sort(key=lambda message: message["sequenceNumber"])
    for stream in streams:
        membership_id = stream.client.membership_id
        stored_ids = [item["id"] for item in messages if item["senderId"] == membership_id]
        stored_keys = await postgres.query(
            "SELECT idempotency_key::text FROM attendance_events "
            "WHERE membership_id = %s ORDER BY effective_time",
            membership_id,
        )
        assert stored_ids == stream.message_ids
        assert stored_keys == stream.tap_keys
