"""Base classes and field types of request and response bodies."""

import re
import unicodedata
from datetime import date
from typing import Annotated, Generic, TypeVar

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_MONEY_AMOUNT = 1_000_000_000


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
    if "\0" in value:
        raise ValueError("text must not contain NUL")
    return unicodedata.normalize("NFC", value).strip()


def normalize_code(value: object) -> object:
    return re.sub(r"[\s-]", "", value).upper() if isinstance(value, str) else value


Text = Annotated[str, BeforeValidator(normalize_text)]
"""Trimmed NFC text. Each field adds its own `Field(max_length=...)`, counted in code points."""

TypedCode = Annotated[
    str, Field(max_length=32), BeforeValidator(normalize_code), BeforeValidator(normalize_text)
]
"""An invite code or one-time code, ignoring case, spaces and hyphens."""

Money = Annotated[int, Field(ge=1, le=MAX_MONEY_AMOUNT)]
"""An amount in minor currency units."""

CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2099, 12, 31))]

Month = Annotated[str, Field(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$")]
