"""Socket.IO's Redis manager, extended to survive a Redis outage.

Redis pub/sub stores nothing, so an outage loses events, including those that disconnect a revoked
session. The repair is to close the sockets that may have missed one: each app reconnects,
authenticates again and refetches.
"""

import asyncio
import json
import logging
import time
from collections.abc import AsyncIterator
from contextlib import suppress
from contextvars import Context
from typing import Any

import socketio
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 3
RETRY_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 10
# During an outage, this bounds how stale an app is and how long a revoked socket stays open.
OUTAGE_RESYNC_INTERVAL_SECONDS = 30
RESYNC_MESSAGE = {"method": "resync"}
ENCODED_RESYNC_MESSAGE = json.dumps(RESYNC_MESSAGE).encode()


async def read_reply(subscription: PubSub) -> dict[str, Any]:
    reply: dict[str, Any] | None = await subscription.get_message(timeout=REDIS_TIMEOUT_SECONDS)
    if reply is None:
        raise TimeoutError(f"Redis sent no reply within {REDIS_TIMEOUT_SECONDS} seconds")
    return reply


async def read_messages(subscription: PubSub) -> AsyncIterator[bytes]:
    """Yield each published message. A ping detects a connection that died silently."""
    while True:
        message = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
        if message is None:
            await subscription.ping()
            message = await read_reply(subscription)
        if message["type"] == "message":
            yield message["data"]


class ResyncingRedisManager(socketio.AsyncRedisManager):  # type: ignore[misc]  # socketio is untyped
    """Overrides `_publish` and `_listen`, the two hooks of a Socket.IO pub/sub manager."""

    def __init__(self, url: str) -> None:
        redis_options: dict[str, Any] = {
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            # The client's own retry would resubscribe without reporting the gap.
            "retry": Retry(NoBackoff(), retries=0),
        }
        super().__init__(url, redis_options=redis_options)
        self._subscriber = Redis.from_url(url, **redis_options)
        self._unsent_messages: list[object] = []
        self._sender_task: asyncio.Task[None] | None = None

    async def flush(self) -> None:
        """Wait, for at most REDIS_TIMEOUT_SECONDS, until the unsent messages are published."""
        if self._sender_task:
            with suppress(TimeoutError):
                await asyncio.wait_for(self._sender_task, REDIS_TIMEOUT_SECONDS)

    async def _publish(self, data: object) -> None:
        """Queue `data`, so that no request waits for Redis."""
        self._unsent_messages.append(data)
        if self._sender_task is None or self._sender_task.done():
            # An empty context keeps the id of the current request out of the task's log lines.
            self._sender_task = asyncio.create_task(self._send_messages(), context=Context())

    async def _send_messages(self) -> None:
        while self._unsent_messages:
            receiver_count = await super()._publish(self._unsent_messages.pop(0))
            if receiver_count is None:
                # One resync replaces the failed message and the backlog, which bounds the queue.
                self._unsent_messages = [RESYNC_MESSAGE]
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def _listen(self) -> AsyncIterator[bytes]:
        gap_start: float | None = None
        while True:
            try:
                async with self._subscriber.pubsub() as subscription:
                    await subscription.subscribe(self.channel)
                    await read_reply(subscription)
                    if gap_start is not None:
                        gap_start = None
                        await self._close_local_sockets()
                    async for message in read_messages(subscription):
                        if message == ENCODED_RESYNC_MESSAGE:
                            await self._close_local_sockets()
                        else:
                            yield message
            except (RedisError, OSError) as error:
                logger.error("Redis subscription failed: %s", error)
                if gap_start is None:
                    gap_start = time.monotonic()
                elif time.monotonic() - gap_start >= OUTAGE_RESYNC_INTERVAL_SECONDS:
                    gap_start = time.monotonic()
                    await self._close_local_sockets()
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def _close_local_sockets(self) -> None:
        """Close the transports, after which the apps reconnect with a randomized delay."""
        transport_ids = [transport_id for _, transport_id in self.get_participants("/", None)]
        logger.warning("closing %d sockets that may have missed events", len(transport_ids))
        await asyncio.gather(*map(self.server.eio.disconnect, transport_ids))
