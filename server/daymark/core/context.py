"""What a service function runs in: one transaction and the effects that follow its commit."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable, Coroutine, Sequence
from contextlib import asynccontextmanager, suppress
from functools import partial
from typing import Annotated, TypeVar

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from daymark.core.adapters import Adapters
from daymark.core.database import create_database_engine
from daymark.core.priority import PriorityGate
from daymark.core.realtime import DataChangedEvent, Realtime
from daymark.core.schemas import Schema
from daymark.core.settings import Settings

logger = logging.getLogger(__name__)

SHUTDOWN_TIMEOUT_SECONDS = 20

Effect = Callable[[], Awaitable[None]]
ResultT = TypeVar("ResultT")


async def run_effect(effect: Effect) -> None:
    try:
        await effect()
    except Exception:
        logger.exception("effect failed after commit")


class Runtime:
    """The resources that live as long as the process."""

    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.engine = create_database_engine(settings.database_url)
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        self.priority_gate = PriorityGate()
        self.realtime = Realtime(settings.redis_url)
        self._tasks: set[asyncio.Task[object]] = set()

    def start_task(self, coroutine: Coroutine[None, None, ResultT]) -> asyncio.Task[ResultT]:
        """Run `coroutine` in a task that `close` waits for."""
        task = asyncio.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)
        return task

    async def start_background_task(self, effect: Effect) -> None:
        self.start_task(run_effect(effect))

    async def close(self) -> None:
        """Wait for the tasks and those that they start, then close the database connections."""
        with suppress(TimeoutError):
            async with asyncio.timeout(SHUTDOWN_TIMEOUT_SECONDS):
                while self._tasks:
                    await asyncio.wait(self._tasks)
        await self.realtime.flush()
        await self.engine.dispose()

    @asynccontextmanager
    async def open_context(self) -> AsyncIterator["Context"]:
        """Commit when the block ends, or roll back when it raises."""
        async with self.session_factory() as session:
            context = Context(self, session)
            yield context
            await context.commit()


class Context:
    """The state of one request, socket event or job step."""

    def __init__(self, runtime: Runtime, session: AsyncSession) -> None:
        self.runtime = runtime
        self.session = session
        self.settings = runtime.settings
        self.adapters = runtime.adapters
        self.now = runtime.adapters.clock.now()
        self._effects: list[Effect] = []

    def run_after_commit(self, effect: Effect) -> None:
        """Schedule `effect`. Its failure is logged and does not fail the committed request."""
        self._effects.append(effect)

    def run_in_background(self, effect: Effect) -> None:
        """Start `effect` after the commit without waiting for it. It must not use `session`."""
        self.run_after_commit(partial(self.runtime.start_background_task, effect))

    def publish(self, rooms: Sequence[str], event: str, payload: Schema) -> None:
        self.run_after_commit(partial(self.runtime.realtime.publish, rooms, event, payload))

    def publish_change(self, rooms: Sequence[str], *tags: str) -> None:
        """Tell the apps in `rooms` to refetch the routes that have one of the OpenAPI `tags`."""
        self.publish(rooms, "data:changed", DataChangedEvent(tags=list(tags)))

    def disconnect(self, room: str) -> None:
        self.run_after_commit(partial(self.runtime.realtime.disconnect, room))

    async def commit(self) -> None:
        """Call this directly only to keep a write despite an error, or before slow work."""
        await self.session.commit()
        effects, self._effects = self._effects, []
        for effect in effects:
            await run_effect(effect)


async def open_request_context(request: Request) -> AsyncIterator[Context]:
    runtime: Runtime = request.app.state.runtime
    if request.method == "GET":
        await runtime.priority_gate.wait_until_open()
    async with runtime.open_context() as context:
        yield context


# The "function" scope commits before the response is sent.
RequestContext = Annotated[Context, Depends(open_request_context, scope="function")]
