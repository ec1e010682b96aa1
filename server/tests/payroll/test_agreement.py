"""Every view of a month against a minute-by-minute reference, on seeded random schedules.

Each zone changes its clocks in the month under test; Lord Howe by 30 minutes, and Santiago and
Havana at midnight.
"""

from collections import Counter
from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from fractions import Fraction
from math import floor
from random import Random
from zoneinfo import ZoneInfo

import pytest

from tests.helpers.attendance import create_shift, get_month_records
from tests.helpers.payroll import (
    get_member_row,
    get_statement,
    list_sheet_rows,
    read_csv_rows,
    read_workbook,
)
from tests.helpers.workplaces import set_rate

CLOCK_CHANGES = [
    ("Europe/Berlin", "2026-03-29"),
    ("Europe/Berlin", "2026-10-25"),
    ("America/New_York", "2026-11-01"),
    ("Australia/Lord_Howe", "2026-10-04"),
    ("America/Santiago", "2026-04-05"),
    ("America/Havana", "2026-03-08"),
]
MINUTE = timedelta(minutes=1)


def generate_shifts(random, zone, change_day):
    """Return UTC intervals for 40 days on each side of a shift that spans the clock change."""
    midnight = datetime.combine(change_day, datetime.min.time(), zone).astimezone(UTC)
    start = midnight - random.randint(61, 300) * MINUTE
    end = midnight + random.randint(240, 500) * MINUTE
    shifts = [(start, end)]
    while end < midnight + timedelta(days=40):
        gap, length = random.randint(1, 1500) * MINUTE, random.randint(1, 900) * MINUTE
        shifts = [(start - gap - length, start - gap), *shifts, (end + gap, end + gap + length)]
        start, end = shifts[0][0], shifts[-1][1]
    return [(start, end + timedelta(seconds=random.randint(0, 25))) for start, end in shifts]


def calculate_reference(shifts, rates_by_date, zone, month):
    """Return the total, night and overtime minutes and the pay, counting one minute at a time."""
    totals = Counter()
    minutes_by_week = Counter()
    for start, end in shifts:
        day = start.astimezone(zone).date()
        week = day.isocalendar()[:2]
        rate_day = max((key for key in rates_by_date if key <= day), default=min(rates_by_date))
        for index in range((end - start) // MINUTE):
            minutes_by_week[week] += 1
            if day.isoformat().startswith(month):
                totals["minutes"] += 1
                totals["night"] += not 6 <= (start + index * MINUTE).astimezone(zone).hour < 22
                totals["overtime"] += minutes_by_week[week] > 2400
                totals["rate_minutes"] += rates_by_date[rate_day]
    pay = floor(Fraction(totals["rate_minutes"], 60) + Fraction(1, 2))
    return totals["minutes"], totals["night"], totals["overtime"], pay


def read_response_figures(row):
    return row["totalMinutes"], row["nightMinutes"], row["overtimeMinutes"], row["estimatedPay"]


def read_export_figures(row):
    minutes = (int(row[title]) for title in ("Minutes", "Night minutes", "Overtime minutes"))
    return (*minutes, Decimal(str(row["Estimated pay"])) * 100)


@pytest.mark.parametrize("seed", range(3))
@pytest.mark.parametrize(("time_zone", "change_date"), CLOCK_CHANGES)
async def test_records_payroll_exports_and_statement_agree(
    runtime, clients, time_zone, change_date, seed
):
    random = Random(f"{time_zone} {change_date} {seed}")
    zone, change_day, month = ZoneInfo(time_zone), date.fromisoformat(change_date), change_date[:7]
    admin_client = await clients.create_admin(time_zone=time_zone)
    worker_client = await clients.create_worker(admin_client)
    shifts = generate_shifts(random, zone, change_day)
    rates_by_date = {
        change_day.replace(day=day): random.randint(1, 9999)
        for day in random.sample(range(1, 29), 3)
    }
    for start, end in shifts:
        await create_shift(runtime, worker_client, start.isoformat(), end.isoformat())
    for effective_date, hourly_rate in rates_by_date.items():
        await set_rate(admin_client, worker_client, hourly_rate, effective_date.isoformat())

    records = await get_month_records(worker_client, month)
    statement = await get_statement(worker_client, month)
    workbook = await read_workbook(admin_client, month)

    expected = calculate_reference(shifts, rates_by_date, zone, month)
    expected_minutes, _, _, expected_pay = expected
    assert (records["totalMinutes"], records["estimatedPay"]) == (expected_minutes, expected_pay)
    assert (
        read_response_figures(await get_member_row(admin_client, worker_client, month)) == expected
    )
    assert read_response_figures(statement["member"]) == expected
    assert read_export_figures((await read_csv_rows(admin_client, month))[0]) == expected
    assert read_export_figures(list_sheet_rows(workbook["Summary"])[0]) == expected
    assert sum(row["Minutes"] for row in list_sheet_rows(workbook["Shifts"])) == expected_minutes
    assert sum(shift["minutes"] for shift in statement["shifts"]) == expected_minutes
