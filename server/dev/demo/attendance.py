"""Three months of shifts from a weekly schedule, with a few minutes of variation in each tap."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from random import Random

from daymark.attendance.models import Shift
from daymark.core.context import Context
from dev.demo.shifts import build_tapped_shift
from dev.demo.workplaces import Demo

HISTORY_DAYS = 92
OFFLINE_SHIFT_DAYS_AGO = 7
OFFLINE_SYNC_DELAY = timedelta(minutes=13)
FORGOTTEN_SHIFT_DURATION = timedelta(hours=20, minutes=30)

# Hours from Monday to Sunday. A comma separates the shifts around a break.
WEEKLY_SCHEDULE = {
    "dana": ["08:00-16:00", "10:00-18:10", "", "08:00-16:00", "10:00-18:00", "", ""],
    "mina": ["09:00-17:00", "09:00-17:00", "", "13:00-17:05", "09:00-17:10", "10:00-15:30", ""],
    "jun": ["07:00-15:00", "07:00-15:00", "07:00-15:00", "", "07:00-12:00,12:30-16:00", "", ""],
    "amara": ["", "11:30-19:30", "11:30-19:30", "11:30-19:30", "15:00-23:15", "15:00-23:30", ""],
    "tom": ["16:00-22:00", "16:00-22:00", "", "16:00-22:00", "", "17:00-23:30", "10:00-16:00"],
    "rosa": ["", "", "14:00-20:00", "", "14:00-20:00", "08:00-14:00", "08:00-14:00"],
    "priya": ["08:30-13:00", "", "08:30-14:30", "08:30-13:00", "", "", "09:00-12:30,13:00-17:00"],
    "leo": ["12:00-18:00", "", "12:00-18:00", "", "", "09:00-15:00", ""],
}

# Hours by (first name, days ago) that replace the schedule, whichever weekday today is.
FIXED_HOURS = {
    ("dana", 0): "",
    ("mina", 0): "",
    ("mina", 1): "09:00-17:04",
    ("mina", OFFLINE_SHIFT_DAYS_AGO): "09:10-12:30,13:00-15:52",
    ("jun", 0): "06:58-15:00",
    ("amara", 0): "11:30-19:30",
    ("priya", 0): "08:32-14:30",
    ("rosa", 0): "14:00-20:00",
    ("tom", 0): "",
    ("tom", 1): "",
    ("tom", 2): "",
}


def list_tap_times(
    demo: Demo, first_name: str, days_ago: int, random: Random
) -> Iterator[tuple[datetime, datetime]]:
    weekday = (demo.today - timedelta(days=days_ago)).weekday()
    hours = FIXED_HOURS.get((first_name, days_ago), WEEKLY_SCHEDULE[first_name][weekday])
    variation_seconds = (0, 59) if (first_name, days_ago) in FIXED_HOURS else (-300, 420)
    for interval in filter(None, hours.split(",")):
        started_at, ended_at = (
            demo.get_instant(days_ago, local_time)
            + timedelta(seconds=random.randint(*variation_seconds))
            for local_time in interval.split("-")
        )
        yield started_at, ended_at


def build_member_shifts(demo: Demo, first_name: str) -> Iterator[Shift]:
    member = demo.members[first_name]
    random = Random(first_name)
    for days_ago in range(HISTORY_DAYS, -1, -1):
        tap_times = list(list_tap_times(demo, first_name, days_ago, random))
        for started_at, ended_at in tap_times:
            if started_at > demo.now or (
                member.deactivated_at and ended_at > member.deactivated_at
            ):
                return
            is_offline_day = (first_name, days_ago) == ("mina", OFFLINE_SHIFT_DAYS_AGO)
            is_offline = is_offline_day and ended_at == tap_times[-1][1]
            yield build_tapped_shift(
                member.id,
                started_at,
                ended_at if ended_at <= demo.now else None,
                end_sync_delay=OFFLINE_SYNC_DELAY if is_offline else timedelta(),
            )


async def load_attendance(context: Context, demo: Demo) -> None:
    for first_name in WEEKLY_SCHEDULE:
        context.session.add_all(build_member_shifts(demo, first_name))
    forgotten_start = demo.now.replace(second=0, microsecond=0) - FORGOTTEN_SHIFT_DURATION
    context.session.add(build_tapped_shift(demo.members["tom"].id, forgotten_start, None))
    await context.session.flush()
