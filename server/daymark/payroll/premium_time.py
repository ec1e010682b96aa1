"""Night and overtime minutes. They are reported beside the estimated pay and never change it."""

from collections import Counter
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from typing import Self
from zoneinfo import ZoneInfo

from daymark.core.dates import get_week_start
from daymark.workplaces.models import ClosedMonth, Workplace

ONE_DAY = timedelta(days=1)
ONE_MINUTE = timedelta(minutes=1)


@dataclass(frozen=True)
class PayrollSettings:
    night_start: time
    night_end: time
    overtime_threshold_minutes: int
    week_start_day: int

    @classmethod
    def copy_from(cls, source: Workplace | ClosedMonth) -> Self:
        return cls(
            source.night_start,
            source.night_end,
            source.overtime_threshold_minutes,
            source.week_start_day,
        )

    def get_week_start(self, day: date) -> date:
        return get_week_start(day, self.week_start_day)


@lru_cache(maxsize=1024)
def get_night_interval(
    day: date, night_start: time, night_end: time, zone: ZoneInfo
) -> tuple[datetime, datetime]:
    """Return the UTC bounds of the night that starts on `day`."""
    end_day = day if night_end > night_start else day + ONE_DAY
    return (
        datetime.combine(day, night_start, zone).astimezone(UTC),
        datetime.combine(end_day, night_end, zone).astimezone(UTC),
    )


def count_night_minutes(
    started_at: datetime, ended_at: datetime, settings: PayrollSettings, zone: ZoneInfo
) -> int:
    """Return the whole minutes that a shift spends inside the night hours, of any night."""
    night_duration = timedelta()
    counted_until = started_at
    day = started_at.astimezone(zone).date() - ONE_DAY
    while True:
        start, end = get_night_interval(day, settings.night_start, settings.night_end, zone)
        if start >= ended_at:
            return night_duration // ONE_MINUTE
        overlap_start, overlap_end = max(start, counted_until), min(end, ended_at)
        if overlap_end > overlap_start:
            night_duration += overlap_end - overlap_start
            counted_until = overlap_end
        day += ONE_DAY


class OvertimeCounter:
    """Follows one member's weeks through a month. Add the shifts in chronological order."""

    def __init__(self, settings: PayrollSettings, first_day: date, carryover_minutes: int) -> None:
        self._settings = settings
        self._minutes_by_week = Counter({settings.get_week_start(first_day): carryover_minutes})

    def add_shift(self, day: date, minutes: int) -> int:
        """Return how many of the shift's `minutes` come after its week reached the threshold."""
        week_start = self._settings.get_week_start(day)
        self._minutes_by_week[week_start] += minutes
        excess = self._minutes_by_week[week_start] - self._settings.overtime_threshold_minutes
        return min(minutes, max(0, excess))
