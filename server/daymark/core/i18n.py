"""The text of emails and push notifications, from locales/<language>/<catalog>.toml."""

import tomllib
from enum import StrEnum, auto
from functools import cache
from importlib.resources import files


class Language(StrEnum):
    EN = auto()


@cache
def load_catalog(language: Language, catalog_name: str) -> dict[str, dict[str, str]]:
    path = files("daymark") / "locales" / language / f"{catalog_name}.toml"
    return tomllib.loads(path.read_text(encoding="utf-8"))


def translate(language: Language, key: str, /, **parameters: object) -> str:
    """Format the text at `key`, which has the form `catalog.table.entry`."""
    catalog_name, table_name, entry_name = key.split(".")
    return load_catalog(language, catalog_name)[table_name][entry_name].format(**parameters)


def parse_accept_language(header: str) -> Language:
    """Return the language of the header's first tag, or English if it is not supported."""
    return next((language for language in Language if header.startswith(language)), Language.EN)
