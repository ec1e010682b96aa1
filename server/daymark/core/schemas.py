"""Base classes and field types of request and response bodies."""

import re
import unicodedata
from datetime import date, time
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field, WithJsonSchema
from pydantic.alias_generators import to_camel

MAX_MONEY_AMOUNT = 1_000_000_000
# JSON can express both, but PostgreSQL's text cannot.
UNSTORABLE_CHARACTER = re.compile(r"[\0\ud800-\udfff]")


class Schema(BaseModel):
    """snake_case in Python and camelCase on the wire. Response fields have no defaults."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class SocketPayload(Schema):
    """The payload of a socket event. The OpenAPI file includes every subclass."""


ItemT = TypeVar("ItemT")


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def normalize_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    if UNSTORABLE_CHARACTER.search(value):
        raise ValueError("text must not contain NUL or a lone surrogate")
    return unicodedata.normalize("NFC", value).strip()


def normalize_code(value: object) -> object:
    return re.sub(r"[\s-]", "", value).upper() if isinstance(value, str) else value


def validate_clock_time(value: time) -> time:
    if value.tzinfo or value.second or value.microsecond:
        raise ValueError("must be HH:MM, without seconds or an offset")
    return value


Text = Annotated[str, BeforeValidator(normalize_text)]
"""Trimmed NFC text. Each field adds its own `Field(max_length=...)`, counted in code points."""

TypedCode = Annotated[
    str, Field(max_length=32), BeforeValidator(normalize_code), BeforeValidator(normalize_text)
]
"""An invite code or one-time code, ignoring case, spaces and hyphens."""

Money = Annotated[int, Field(ge=1, le=MAX_MONEY_AMOUNT)]
"""An amount in minor currency units."""

CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2099, 12, 31))]

ClockTime = Annotated[
    time,
    AfterValidator(validate_clock_time),
    # JSON Schema's "time" format requires a UTC offset.
    WithJsonSchema({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9](:00)?$"}),
]
"""A wall-clock time of day, to the minute."""

Month = Annotated[str, Field(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$")]
