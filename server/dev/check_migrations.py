"""Runs `alembic check` on a temporary database: it fails if a model has no migration."""

from alembic import command

from daymark.core.migration import build_alembic_config
from dev.database import create_temporary_database

with create_temporary_database() as database_url:
    command.check(build_alembic_config(database_url))
