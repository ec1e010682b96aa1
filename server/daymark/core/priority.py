"""Priority for taps over reads.

Each tap makes its app refetch, which costs twice as much as the tap. In a rush, those reads would
delay the remaining taps past the app's timeout.
"""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

from daymark.core.errors import ServiceUnavailableError

RUSH_REQUEST_COUNT = 4
MAX_READ_DELAY_SECONDS = 5


class PriorityGate:
    """Closed while at least RUSH_REQUEST_COUNT priority requests are in progress."""

    def __init__(self) -> None:
        self._request_count = 0
        self._is_open = asyncio.Event()
        self._is_open.set()

    @contextmanager
    def track_priority_request(self) -> Iterator[None]:
        self._request_count += 1
        if self._request_count >= RUSH_REQUEST_COUNT:
            self._is_open.clear()
        try:
            yield
        finally:
            self._request_count -= 1
            if self._request_count < RUSH_REQUEST_COUNT:
                self._is_open.set()

    async def wait_until_open(self) -> None:
        """Raise ServiceUnavailableError, which the app retries, after MAX_READ_DELAY_SECONDS."""
        try:
            async with asyncio.timeout(MAX_READ_DELAY_SECONDS):
                await self._is_open.wait()
        except TimeoutError:
            raise ServiceUnavailableError("read capacity") from None
