from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import URL, DateTime, Enum, MetaData, Text, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

POOL_SIZE = 15
# The app gives up after 8 seconds, so a request that waits longer has no reader.
POOL_TIMEOUT_SECONDS = 10
SESSION_OPTIONS = [
    # Python subtracts two datetimes of one zone by wall clock, so they must arrive in UTC.
    "-c timezone=UTC",
    # Releases the row locks of a server process that is frozen or whose host is gone.
    "-c idle_in_transaction_session_timeout=5min",
    # Compiling a query takes longer than running any of ours.
    "-c jit=off",
]
CONNECTION_OPTIONS = {
    "options": " ".join(SESSION_OPTIONS),
    "connect_timeout": 5,
    # Detect a database host that is gone within seconds; the TCP defaults take up to two hours.
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "tcp_user_timeout": 20_000,
}

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        StrEnum: Enum(StrEnum, native_enum=False, length=40, values_callable=list_enum_values),
    }


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        # Parameters hold message text and password hashes, and exceptions are logged.
        hide_parameters=True,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        connect_args=CONNECTION_OPTIONS,
    )
