"""The one calculation of time and pay. Records, payroll and the exports all use it."""

from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from datetime import date, datetime
from typing import Protocol

from daymark.workplaces.models import HourlyRate, Workplace
from daymark.workplaces.rates import get_rate_on

MINUTES_PER_HOUR = 60


class ShiftTimes(Protocol):
    """A `Shift`, or a plain row where ORM objects would be too slow."""

    @property
    def started_at(self) -> datetime: ...
    @property
    def minutes(self) -> int | None: ...
    @property
    def voided_at(self) -> datetime | None: ...


def sum_minutes_by_day(shifts: Iterable[ShiftTimes], workplace: Workplace) -> Counter[date]:
    """Return the minutes of the ended, unvoided `shifts` by the day on which each started."""
    minutes_by_day: Counter[date] = Counter()
    for shift in shifts:
        minutes = shift.minutes
        if minutes is not None and shift.voided_at is None:
            minutes_by_day[workplace.get_local_date(shift.started_at)] += minutes
    return minutes_by_day


def calculate_estimated_pay(
    minutes_by_day: Mapping[date, int], rates: Sequence[HourlyRate]
) -> int | None:
    """Return one member's pay in minor units, rounded half up once, or None without `rates`."""
    if not rates:
        return None
    rate_minutes = sum(
        minutes * (get_rate_on(rates, day) or 0) for day, minutes in minutes_by_day.items()
    )
    return (rate_minutes + MINUTES_PER_HOUR // 2) // MINUTES_PER_HOUR
