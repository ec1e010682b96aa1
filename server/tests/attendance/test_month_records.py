import pytest

from tests.helpers.attendance import create_shift, get_month_records, send_tap
from tests.helpers.clients import get_error
from tests.helpers.database import record_queries
from tests.helpers.workplaces import deactivate_member, insert_closed_month, set_rate


def get_minutes_by_date(records):
    return {total["date"]: total["minutes"] for total in records["dailyTotals"]}


async def test_month_totals_minutes_and_pay(runtime, admin_client, worker_client):
    await set_rate(admin_client, worker_client, 10000)
    await create_shift(runtime, worker_client, "2027-03-02T09:00", "2027-03-02T17:00")
    await create_shift(runtime, worker_client, "2027-03-03T09:00", "2027-03-03T13:00")

    records = await get_month_records(worker_client)

    assert (records["totalMinutes"], records["estimatedPay"]) == (720, 120000)
    assert records["dailyTotals"] == [
        {"date": "2027-03-02", "minutes": 480, "estimatedPay": 80000},
        {"date": "2027-03-03", "minutes": 240, "estimatedPay": 40000},
    ]


async def test_times_are_in_workplace_zone(clients, fake_clock):
    client = await clients.create_admin(time_zone="Asia/Dubai")
    fake_clock.set("2026-03-06T05:30:00Z")
    await send_tap(client, "in")

    [shift] = (await get_month_records(client, "2026-03"))["shifts"]

    assert (shift["date"], shift["start"]) == ("2026-03-06", "2026-03-06T09:30:00+04:00")


async def test_months_are_cut_in_workplace_zone(runtime, clients):
    client = await clients.create_admin(time_zone="America/Sao_Paulo")
    await create_shift(runtime, client, "2025-01-31T22:00-03:00", "2025-01-31T23:00-03:00")
    await create_shift(runtime, client, "2025-02-28T22:00-03:00", "2025-02-28T23:30-03:00")

    months = [await get_month_records(client, f"2025-0{number}") for number in (1, 2, 3)]

    assert [records["totalMinutes"] for records in months] == [60, 90, 0]


@pytest.mark.parametrize(
    ("time_zone", "start", "end", "expected_minutes"),
    [
        ("Europe/Berlin", "2020-03-29T01:49+01:00", "2020-03-29T03:15+02:00", 26),
        ("Europe/Helsinki", "2022-10-30T03:05+03:00", "2022-10-30T06:00+02:00", 235),
        ("Asia/Seoul", "2025-07-13T18:30+09:00", "2025-07-14T07:10+09:00", 760),
    ],
    ids=["dst_gap", "dst_fold", "overnight"],
)
async def test_shift_counts_elapsed_minutes_on_its_start_day(
    clients, fake_clock, time_zone, start, end, expected_minutes
):
    client = await clients.create_admin(time_zone=time_zone)
    for tap_type, tap_time in (("in", start), ("out", end)):
        fake_clock.set(tap_time)
        await send_tap(client, tap_type)

    records = await get_month_records(client, start[:7])

    assert get_minutes_by_date(records) == {start[:10]: expected_minutes}


async def test_pay_is_rounded_once_per_month(runtime, admin_client, worker_client):
    await set_rate(admin_client, worker_client, 2750)
    await create_shift(runtime, worker_client, "2027-03-02T09:00", "2027-03-02T09:15")
    await create_shift(runtime, worker_client, "2027-03-03T09:00", "2027-03-03T09:15")

    assert (await get_month_records(worker_client))["estimatedPay"] == 1375


async def test_pay_is_rounded_half_up(runtime, admin_client, worker_client):
    await set_rate(admin_client, worker_client, 3225)
    await create_shift(runtime, worker_client, "2027-03-02T09:00", "2027-03-02T09:30")

    records = await get_month_records(worker_client)

    assert records["estimatedPay"] == records["dailyTotals"][0]["estimatedPay"] == 1613


async def test_rate_change_prices_only_later_shifts(runtime, admin_client, worker_client):
    await set_rate(admin_client, worker_client, 10000, "2027-03-01")
    await set_rate(admin_client, worker_client, 12000, "2027-03-16")
    for day in ("2027-02-10", "2027-03-10", "2027-03-20"):
        await create_shift(runtime, worker_client, f"{day}T09:00", f"{day}T17:00")

    march = await get_month_records(worker_client)

    assert (march["estimatedPay"], march["hourlyRates"]) == (176000, [10000, 12000])
    assert [shift["hourlyRate"] for shift in march["shifts"]] == [10000, 12000]
    assert (await get_month_records(worker_client, "2027-02"))["estimatedPay"] == 80000


async def test_pay_is_null_without_rate(runtime, worker_client):
    await create_shift(runtime, worker_client, "2027-03-02T09:00", "2027-03-02T17:00")

    records = await get_month_records(worker_client)

    assert (records["estimatedPay"], records["hourlyRates"]) == (None, [])


async def test_empty_month_has_zero_pay_and_current_rate(admin_client, worker_client):
    await set_rate(admin_client, worker_client, 1850)

    records = await get_month_records(worker_client)

    assert (records["estimatedPay"], records["hourlyRates"]) == (0, [1850])


async def test_open_and_voided_shifts_are_listed_but_not_counted(
    runtime, worker_client, fake_clock
):
    interval = ("2027-03-02T09:00", "2027-03-02T17:00")
    await create_shift(runtime, worker_client, *interval, voided_at=fake_clock.now())
    await create_shift(runtime, worker_client, "2027-03-08T07:00")

    records = await get_month_records(worker_client)

    assert [shift["isVoided"] for shift in records["shifts"]] == [True, False]
    assert (records["totalMinutes"], records["includesFlaggedShifts"]) == (0, False)


async def test_ended_flagged_shift_counts_and_totals_say_so(runtime, worker_client):
    await create_shift(runtime, worker_client, "2027-03-02T09:00", "2027-03-03T09:00")

    records = await get_month_records(worker_client)

    assert (records["totalMinutes"], records["includesFlaggedShifts"]) == (1440, True)


async def test_closed_month_is_marked(runtime, worker_client):
    await insert_closed_month(runtime, worker_client, "2027-02")

    assert (await get_month_records(worker_client, "2027-02"))["isClosed"] is True
    assert (await get_month_records(worker_client, "2027-03"))["isClosed"] is False


async def test_former_member_and_admin_read_same_records(runtime, admin_client, worker_client):
    await create_shift(runtime, worker_client, "2027-03-02T09:00", "2027-03-02T17:00")
    await deactivate_member(admin_client, worker_client)

    records = await get_month_records(worker_client)

    assert (records["totalMinutes"], records["isMemberActive"]) == (480, False)
    assert (
        await get_month_records(admin_client, membershipId=worker_client.membership_id) == records
    )


async def test_others_cannot_read_records(worker_client, colleague_client, other_admin_client):
    params = {"month": "2027-03", "membershipId": worker_client.membership_id}

    for client in (colleague_client, other_admin_client):
        assert get_error(await client.get("/shifts", params=params)) == (404, "not_found")


@pytest.mark.parametrize("month", ["2027-13", "2027-3", "0000-01", ""])
async def test_invalid_month_is_rejected(worker_client, month):
    response = await worker_client.get("/shifts", params={"month": month})

    assert get_error(response) == (422, "validation_failed")


async def test_query_count_is_independent_of_shift_count(runtime, worker_client):
    with record_queries(runtime) as empty_month_queries:
        await get_month_records(worker_client)
    for day in range(1, 10):
        await create_shift(runtime, worker_client, f"2027-03-0{day}T09:00", f"2027-03-0{day}T17:00")

    with record_queries(runtime) as queries:
        await get_month_records(worker_client)

    assert len(queries) == len(empty_month_queries)
