"""Creates and drops the databases of the dev server, the tests and the benchmarks."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from daymark.core.migration import migrate_database

DEFAULT_DATABASE_URL = "postgresql://localhost/daymark_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


@contextmanager
def connect_to_cluster(database_url: str) -> Iterator[psycopg.Connection]:
    """Connect to the maintenance database, or exit with instructions."""
    try:
        with psycopg.connect(
            database_url, dbname="postgres", autocommit=True, connect_timeout=5
        ) as connection:
            yield connection
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        raise SystemExit(
            f"Cannot use PostgreSQL at {make_url(database_url)}:\n"
            f"  {str(error).splitlines()[0]}\n"
            "- If it is not running, install and start it: `brew services start postgresql` "
            "or `sudo service postgresql start`.\n"
            "- Otherwise, set DATABASE_URL to a role that may create databases:\n"
            "  sudo -u postgres createuser --createdb --pwprompt daymark\n"
            "  export DATABASE_URL=postgresql://daymark:PASSWORD@localhost/daymark_dev"
        ) from None


def create_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    name = get_database_name(database_url)
    with connect_to_cluster(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))
    migrate_database(database_url)


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_cluster(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new migrated database on the DATABASE_URL server, then drop it."""
    url = make_url(get_database_url()).set(database=f"daymark_tmp_{secrets.token_hex(4)}")
    database_url = url.render_as_string(hide_password=False)
    try:
        create_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
