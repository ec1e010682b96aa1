"""Operator commands."""

import typer

from daymark.core.migration import migrate_database
from daymark.core.settings import DatabaseSettings, load_settings

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.callback()
def describe_cli() -> None:
    """Operate a Daymark server. Settings are read from the environment."""


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    migrate_database(load_settings(DatabaseSettings).database_url)
