"""Turning a proposed timestamp into a UTC instant."""

from datetime import UTC, datetime

from daymark.attendance.corrections.errors import CorrectionErrorCode
from daymark.core.errors import RuleViolationError
from daymark.workplaces.models import Workplace


def resolve_timestamp(timestamp: datetime, workplace: Workplace, field: str) -> datetime:
    """Raise a 422 with both candidates if a clock change repeats or skips the local time."""
    if timestamp.tzinfo:
        return timestamp.astimezone(UTC)
    earlier, later = sorted(
        timestamp.replace(tzinfo=workplace.zone, fold=fold).astimezone(UTC) for fold in (0, 1)
    )
    if earlier == later:
        return earlier
    is_repeated = workplace.localize(earlier).replace(tzinfo=None) == timestamp
    raise RuleViolationError(
        CorrectionErrorCode.TIME_AMBIGUOUS if is_repeated else CorrectionErrorCode.TIME_NONEXISTENT,
        f"{field} ({timestamp.isoformat()}) {'occurs twice' if is_repeated else 'does not exist'}"
        f" in {workplace.time_zone}; send it with a UTC offset",
        field=field,
        details={
            "earlier": workplace.localize(earlier).isoformat(),
            "later": workplace.localize(later).isoformat(),
        },
    )


def is_minute_of(timestamp: datetime, instant: datetime, workplace: Workplace) -> bool:
    """Return whether `timestamp` is `instant` as a time picker shows it, without seconds."""
    minute = instant.replace(second=0, microsecond=0)
    if timestamp.tzinfo:
        return timestamp == minute
    return timestamp == workplace.localize(minute).replace(tzinfo=None)
