from datetime import time
from zoneinfo import ZoneInfo

import pytest

from daymark.payroll.premium_time import PayrollSettings, count_night_minutes
from tests.helpers.attendance import create_shift, parse_instant
from tests.helpers.corrections import approve_correction, file_missed_shift
from tests.helpers.payroll import (
    close_month,
    create_day_shifts,
    get_member_row,
    get_payroll,
    get_statement,
    reopen_month,
    update_settings,
)
from tests.helpers.workplaces import set_rate


def count_in_berlin(start, end, night_start=time(22), night_end=time(6)):
    settings = PayrollSettings(night_start, night_end, 2400, 0)
    zone = ZoneInfo("Europe/Berlin")
    return count_night_minutes(parse_instant(start), parse_instant(end), settings, zone)


@pytest.mark.parametrize(
    ("start", "end", "expected_minutes"),
    [
        pytest.param("2027-02-10T06:00+01", "2027-02-10T22:00+01", 0, id="day"),
        pytest.param("2027-02-10T20:00+01", "2027-02-11T02:30+01", 270, id="across midnight"),
        pytest.param("2027-02-10T04:00+01", "2027-02-10T23:00+01", 180, id="two nights"),
        pytest.param("2027-02-10T09:00+01", "2027-02-13T09:00+01", 1440, id="three days"),
        pytest.param("2027-02-10T22:00:30+01", "2027-02-10T22:10:29+01", 9, id="seconds"),
        pytest.param("2027-03-27T21:00+01", "2027-03-28T07:00+02", 420, id="clocks forward"),
        pytest.param("2027-10-30T21:00+02", "2027-10-31T07:00+01", 540, id="clocks back"),
    ],
)
def test_night_minutes(start, end, expected_minutes):
    assert count_in_berlin(start, end) == expected_minutes


def test_night_hours_can_lie_within_one_day():
    assert count_in_berlin("2027-02-10T20:00+01", "2027-02-11T08:00+01", time(0), time(5)) == 300


async def test_night_across_the_month_end_belongs_to_the_start_day(
    runtime, admin_client, worker_client
):
    await create_shift(runtime, worker_client, "2027-02-28T21:00", "2027-03-01T05:00")

    assert (await get_payroll(admin_client, "2027-02"))["nightMinutes"] == 420
    assert (await get_payroll(admin_client, "2027-03"))["nightMinutes"] == 0


@pytest.fixture
async def spanning_week(runtime, admin_client, worker_client):
    """Ten hours a day from Monday 28 December to Friday 1 January, at a rate of 600."""
    await set_rate(admin_client, worker_client, 600, "2026-12-01")
    days = ["2026-12-28", "2026-12-29", "2026-12-30", "2026-12-31", "2027-01-01"]
    await create_day_shifts(runtime, worker_client, days)


async def list_overtime_minutes(admin_client):
    months = ["2026-12", "2027-01"]
    return [(await get_payroll(admin_client, month))["overtimeMinutes"] for month in months]


async def test_overtime_of_a_spanning_week_belongs_to_the_month_it_was_worked_in(
    admin_client, spanning_week
):
    assert await list_overtime_minutes(admin_client) == [0, 600]


async def test_overtime_of_a_spanning_week_can_fall_in_both_months(admin_client, spanning_week):
    await update_settings(admin_client, overtimeThresholdMinutes=35 * 60)

    assert await list_overtime_minutes(admin_client) == [300, 600]


async def test_week_start_day_cuts_the_week(admin_client, spanning_week):
    await update_settings(admin_client, weekStartDay=4)

    assert await list_overtime_minutes(admin_client) == [0, 0]


async def test_overtime_does_not_change_the_pay(admin_client, worker_client, spanning_week):
    row = await get_member_row(admin_client, worker_client, "2027-01")

    assert (row["totalMinutes"], row["estimatedPay"]) == (600, 6000)


async def test_shift_that_crosses_the_threshold_is_partly_overtime(runtime, worker_client):
    days = [f"2027-02-{day:02}" for day in (1, 2, 3, 4, 5, 8)]
    await create_day_shifts(runtime, worker_client, days, "08:00", "17:00")

    shifts = (await get_statement(worker_client))["shifts"]

    assert [shift["overtimeMinutes"] for shift in shifts] == [0, 0, 0, 0, 300, 0]


@pytest.fixture
async def december_changed_after_closing(admin_client, worker_client, spanning_week):
    """January closes with 5 hours over a 45-hour threshold; then December gains 2 hours."""
    await update_settings(admin_client, overtimeThresholdMinutes=45 * 60)
    await close_month(admin_client, "2027-01")
    correction = await file_missed_shift(worker_client, "2026-12-30T19:00", "2026-12-30T21:00")
    await approve_correction(admin_client, correction)


async def test_closed_overtime_ignores_a_change_in_the_open_month_before(
    admin_client, december_changed_after_closing
):
    payroll = await get_payroll(admin_client, "2027-01")

    assert (payroll["overtimeMinutes"], payroll["isOvertimeOutdated"]) == (300, True)


async def test_reopening_recalculates_the_overtime(admin_client, december_changed_after_closing):
    await reopen_month(admin_client, "2027-01")

    payroll = await get_payroll(admin_client, "2027-01")

    assert (payroll["overtimeMinutes"], payroll["isOvertimeOutdated"]) == (420, False)


async def test_closed_overtime_ignores_a_change_in_the_open_month_after(
    admin_client, worker_client, spanning_week
):
    await close_month(admin_client, "2026-12")
    correction = await file_missed_shift(worker_client, "2027-01-02T09:00", "2027-01-02T11:00")

    await approve_correction(admin_client, correction)

    assert await list_overtime_minutes(admin_client) == [0, 720]
