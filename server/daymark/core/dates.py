from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def parse_month(month: str) -> date:
    """Return the first day of a `YYYY-MM` month."""
    return date.fromisoformat(f"{month}-01")


def format_month(day: date) -> str:
    return f"{day:%Y-%m}"


def get_next_month_start(day: date) -> date:
    return (day.replace(day=1) + timedelta(days=31)).replace(day=1)


def get_week_start(day: date, week_start_day: int) -> date:
    """`week_start_day` is 0 for Monday and 6 for Sunday."""
    return day - timedelta(days=(day.weekday() - week_start_day) % 7)


def get_day_start(day: date, zone: ZoneInfo) -> datetime:
    """Return the UTC instant at which `day` starts in `zone`."""
    return datetime.combine(day, time.min, zone).astimezone(UTC)


def get_utc_offset_minutes(instant: datetime, zone: ZoneInfo) -> int:
    offset = instant.astimezone(zone).utcoffset() or timedelta()
    return offset // timedelta(minutes=1)
