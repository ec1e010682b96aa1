"""The text that the server writes for users, from locales/<language>/<catalog>.toml."""

import re
import tomllib
from enum import StrEnum, auto
from functools import cache
from importlib.resources import files

from babel import negotiate_locale


class Language(StrEnum):
    EN = auto()
    KO = auto()
    ES = auto()


@cache
def load_catalog(language: Language, catalog_name: str) -> dict[str, dict[str, str]]:
    path = files("daymark") / "locales" / language / f"{catalog_name}.toml"
    return tomllib.loads(path.read_text(encoding="utf-8"))


def translate(language: Language, key: str, /, **parameters: object) -> str:
    """Format the text at `key`, which has the form `catalog.table.entry`."""
    catalog_name, table_name, entry_name = key.split(".")
    return load_catalog(language, catalog_name)[table_name][entry_name].format(**parameters)


def parse_accept_language(header: str) -> Language:
    """Return the header's first supported language, or English if it lists none."""
    primary_subtags = re.findall(r"(?:^|,)\s*([a-z]+)", header.lower())
    return Language(negotiate_locale(primary_subtags, list(Language)) or Language.EN)
