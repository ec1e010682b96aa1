import asyncio
from collections import defaultdict

import socketio

TIMEOUT_SECONDS = 10


class SocketClient:
    """A Socket.IO client that queues the events it receives."""

    def __init__(self):
        self._client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self._queues = defaultdict(asyncio.Queue)
        self._client.on("*", lambda event, data: self._queues[event].put_nowait(data))
        self._client.on("disconnect", lambda reason: self._queues["disconnect"].put_nowait(reason))

    @property
    def is_connected(self):
        return self._client.connected

    async def connect(self, url, token):
        await self._client.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )

    async def call(self, event, payload):
        """Emit `event` and return its ack."""
        return await self._client.call(event, payload, timeout=TIMEOUT_SECONDS)

    async def wait_for_event(self, event):
        return await asyncio.wait_for(self._queues[event].get(), TIMEOUT_SECONDS)

    def count_queued_events(self, event):
        return self._queues[event].qsize()

    async def close(self):
        await self._client.disconnect()
