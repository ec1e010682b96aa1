"""Operator commands."""

import asyncio
from collections.abc import Awaitable, Callable
from uuid import UUID

import typer
from pydantic import ValidationError

from daymark.core.context import Runtime
from daymark.core.errors import ApiError, InvalidInputError
from daymark.core.migration import migrate_database
from daymark.core.settings import DatabaseSettings, Settings, load_settings
from daymark.jobs import DailyJobError, run_daily_job
from daymark.production import create_adapters
from daymark.support import service as support
from daymark.support.emails import format_inquiry
from daymark.support.schemas import InquiryAnswer

cli = typer.Typer(
    help="Operate a Daymark server. Settings are read from the environment.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


def run_with_runtime(operation: Callable[[Runtime], Awaitable[None]]) -> None:
    async def run_operation() -> None:
        settings = load_settings(Settings)
        runtime = Runtime(settings, create_adapters(settings))
        try:
            await operation(runtime)
        finally:
            await runtime.close()

    try:
        asyncio.run(run_operation())
    except ValidationError as error:
        raise SystemExit(str(InvalidInputError(error.errors()))) from None
    except (ApiError, DailyJobError) as error:
        raise SystemExit(str(error)) from None


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    migrate_database(load_settings(DatabaseSettings).database_url)


@cli.command("run-daily-job")
def trigger_daily_job() -> None:
    """Run the daily job for every workplace now."""
    run_with_runtime(run_daily_job)


@cli.command()
def list_inquiries() -> None:
    """Print the unanswered inquiries, oldest first."""

    async def print_inquiries(runtime: Runtime) -> None:
        async with runtime.open_context() as context:
            inquiries = await support.list_open_inquiries(context)
        typer.echo("\n".join(map(format_inquiry, inquiries)) or "No open inquiries.")

    run_with_runtime(print_inquiries)


@cli.command()
def answer_inquiry(inquiry_id: UUID, text: str) -> None:
    """Answer an inquiry. The user is notified and reads the answer in the app."""

    async def store_answer(runtime: Runtime) -> None:
        async with runtime.open_context() as context:
            await support.answer_inquiry(context, inquiry_id, InquiryAnswer(text=text))
        typer.echo(f"Answered inquiry {inquiry_id}.")

    run_with_runtime(store_answer)
