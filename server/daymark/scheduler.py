"""Runs the daily job at start-up and every hour, since 09:00 differs between workplaces."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, time

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from daymark.core.context import Runtime
from daymark.jobs import run_daily_job

REMINDER_START_TIME = time(9)


async def run_scheduled_job(runtime: Runtime) -> None:
    # APScheduler cancels its job at shutdown, which would lose a claimed but unsent email.
    await asyncio.shield(runtime.start_task(run_daily_job(runtime, REMINDER_START_TIME)))


@contextmanager
def run_scheduler(runtime: Runtime) -> Iterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        run_scheduled_job,
        "cron",
        args=[runtime],
        minute=0,
        next_run_time=datetime.now(UTC),
        # By default a run that a busy event loop delays by one second is skipped.
        misfire_grace_time=None,
    )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
