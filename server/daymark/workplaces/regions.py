"""The time zones and currencies that a workplace can have."""

from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo, available_timezones

from babel.core import get_global
from babel.dates import get_timezone_name
from babel.numbers import get_currency_name, get_territory_currencies

from daymark.core.i18n import Language


@cache
def get_time_zone_names() -> frozenset[str]:
    return frozenset(available_timezones() - {"Factory", "localtime"})


@cache
def get_currency_codes() -> frozenset[str]:
    """Return the ISO 4217 codes that are legal tender in some territory."""
    territories = get_global("territory_currencies")
    return frozenset(code for name in territories for code in get_territory_currencies(name))


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("must be an IANA time zone name")
    return name


def validate_currency(code: str) -> str:
    if code not in get_currency_codes():
        raise ValueError("must be an ISO 4217 currency code in current use")
    return code


@cache
def list_selectable_time_zones() -> list[ZoneInfo]:
    """Return each populated zone once, without the legacy aliases."""
    table = (files("tzdata") / "zoneinfo" / "zone.tab").read_text(encoding="utf-8")
    rows = [line.split("\t") for line in table.splitlines() if not line.startswith("#")]
    return [ZoneInfo(name) for name in (*sorted(row[2] for row in rows), "UTC")]


@cache
def get_time_zone_label(zone: ZoneInfo, language: Language) -> str:
    return get_timezone_name(zone, locale=language)


@cache
def get_currency_label(code: str, language: Language) -> str:
    return get_currency_name(code, locale=language)
