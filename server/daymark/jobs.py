"""The daily job: a list of isolated steps. Each is idempotent and safe in several processes."""

import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import time
from functools import partial
from uuid import UUID

from daymark.accounts.sessions import delete_expired_credentials
from daymark.core.context import Context, Runtime
from daymark.core.rate_limits import delete_expired_counters
from daymark.documents.reminder_emails import send_reminder_emails
from daymark.documents.reminders import list_reminder_workplaces, send_reminders
from daymark.media.deletion import delete_expired_files
from daymark.notifications.inbox import delete_expired_notifications
from daymark.privacy.erasure import erase_user, list_due_user_ids
from daymark.privacy.member_exports import list_stale_export_ids, write_member_export
from daymark.privacy.purge import list_due_membership_ids, purge_member
from daymark.support.emails import send_inquiry_emails
from daymark.workplaces.models import Workplace

logger = logging.getLogger(__name__)


class DailyJobError(Exception):
    """Raised after the last step. The error of each failed step is in the log."""


@dataclass(frozen=True)
class Step:
    name: str
    run: Callable[[Runtime], Awaitable[None]]


def create_transaction_step(name: str, operation: Callable[[Context], Awaitable[None]]) -> Step:
    async def run_in_transaction(runtime: Runtime) -> None:
        async with runtime.open_context() as context:
            await operation(context)

    return Step(name, run_in_transaction)


def create_batch_step(
    name: str,
    list_ids: Callable[[Context], Awaitable[list[UUID]]],
    operation: Callable[[Context, UUID], Awaitable[None]],
) -> Step:
    """Each id has its own transaction, so that one failure does not hold back the others."""

    async def run_for_id(row_id: UUID, runtime: Runtime) -> None:
        async with runtime.open_context() as context:
            await operation(context, row_id)

    async def run_batch(runtime: Runtime) -> None:
        async with runtime.open_context() as context:
            row_ids = await list_ids(context)
        steps = [Step(f"{name} of {row_id}", partial(run_for_id, row_id)) for row_id in row_ids]
        await run_steps(runtime, steps)

    return Step(name, run_batch)


def list_steps(workplaces: list[Workplace]) -> list[Step]:
    """Every reminder precedes the first email, so that a slow SMTP server delays no push."""
    return [
        *(
            create_transaction_step(
                f"reminders of workplace {workplace.id}",
                partial(send_reminders, workplace=workplace),
            )
            for workplace in workplaces
        ),
        *(
            Step(
                f"reminder emails of workplace {workplace.id}",
                partial(send_reminder_emails, workplace=workplace),
            )
            for workplace in workplaces
        ),
        create_batch_step("erasure", list_due_user_ids, erase_user),
        create_batch_step("purge", list_due_membership_ids, purge_member),
        create_batch_step("member export", list_stale_export_ids, write_member_export),
        create_transaction_step("stale media", delete_expired_files),
        create_transaction_step("old notifications", delete_expired_notifications),
        create_transaction_step("expired counters", delete_expired_counters),
        create_transaction_step("expired credentials", delete_expired_credentials),
        Step("inquiry emails", send_inquiry_emails),
    ]


async def run_daily_job(runtime: Runtime, reminder_start_time: time = time.min) -> None:
    """Run every step. A workplace whose time is before `reminder_start_time` gets no reminders."""
    async with runtime.open_context() as context:
        workplaces = await list_reminder_workplaces(context, reminder_start_time)
    await run_steps(runtime, list_steps(workplaces))


async def run_steps(runtime: Runtime, steps: list[Step]) -> None:
    failed_step_names = []
    for step in steps:
        try:
            await step.run(runtime)
        except Exception:
            logger.exception("daily job step failed: %s", step.name)
            failed_step_names.append(step.name)
    if failed_step_names:
        raise DailyJobError(f"daily job steps failed: {', '.join(failed_step_names)}")
