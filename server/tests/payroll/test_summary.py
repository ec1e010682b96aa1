import pytest

from tests.helpers.attendance import create_conflict, create_shift, parse_instant
from tests.helpers.clients import get_error
from tests.helpers.corrections import approve_correction, file_correction
from tests.helpers.database import record_queries
from tests.helpers.payroll import get_member_row, get_payroll, get_statement
from tests.helpers.workplaces import deactivate_member, set_rate


async def list_unsettled(admin_client, month="2027-02"):
    items = (await get_payroll(admin_client, month))["unsettledItems"]
    return [(item["type"], item["date"], item["blocksClosing"]) for item in items]


async def test_total_is_the_sum_of_the_rounded_members(
    runtime, admin_client, worker_client, colleague_client
):
    for client in (worker_client, colleague_client):
        await set_rate(admin_client, client, 3225)
        await create_shift(runtime, client, "2027-02-10T09:00", "2027-02-10T09:30")

    payroll = await get_payroll(admin_client)

    assert [row["estimatedPay"] for row in payroll["members"]] == [1613, 1613]
    assert (payroll["totalMinutes"], payroll["estimatedPay"]) == (60, 3226)


async def test_rate_change_prices_each_shift_by_its_day(runtime, admin_client, worker_client):
    await set_rate(admin_client, worker_client, 10000, "2027-01-01")
    await set_rate(admin_client, worker_client, 12000, "2027-02-16")
    await create_shift(runtime, worker_client, "2027-02-10T09:00", "2027-02-10T17:00")
    await create_shift(runtime, worker_client, "2027-02-20T09:00", "2027-02-20T17:00")

    row = await get_member_row(admin_client, worker_client)

    assert (row["estimatedPay"], row["hourlyRates"]) == (176000, [10000, 12000])


async def test_daily_totals_cover_every_day(admin_client, shift_id):
    daily_totals = (await get_payroll(admin_client))["dailyTotals"]

    assert [day["minutes"] for day in daily_totals] == [0] * 9 + [480] + [0] * 18


async def test_voided_and_open_shifts_are_not_counted(runtime, admin_client, worker_client):
    voided_at = parse_instant("2027-02-11T09:00")
    await create_shift(
        runtime, worker_client, "2027-02-10T09:00", "2027-02-10T17:00", voided_at=voided_at
    )
    await create_shift(runtime, worker_client, "2027-02-28T23:00")

    payroll = await get_payroll(admin_client)

    assert (payroll["totalMinutes"], payroll["nightMinutes"]) == (0, 0)


async def test_former_member_stays_in_the_months_they_worked(admin_client, worker_client, shift_id):
    await deactivate_member(admin_client, worker_client)

    row = await get_member_row(admin_client, worker_client)

    assert (row["isActive"], row["estimatedPay"]) == (False, 12000)


@pytest.mark.parametrize(
    ("month", "expected_names"),
    [("2027-02", []), ("2027-03", ["Dana Ortiz", "Mina Kim"]), ("2027-04", ["Dana Ortiz"])],
)
async def test_member_without_shifts_is_listed_while_they_belonged(
    admin_client, worker_client, month, expected_names
):
    await deactivate_member(admin_client, worker_client)

    members = (await get_payroll(admin_client, month))["members"]

    assert [row["displayName"] for row in members] == expected_names


async def test_member_without_a_rate_has_no_pay(runtime, admin_client, worker_client):
    await create_shift(runtime, worker_client, "2027-02-10T09:00", "2027-02-10T17:00")

    assert (await get_member_row(admin_client, worker_client))["estimatedPay"] is None
    assert await list_unsettled(admin_client) == [("missing_rate", "2027-02-10", True)]


async def test_pending_correction_is_listed(admin_client, worker_client, shift_id):
    await file_correction(worker_client, type="void", shiftId=shift_id)

    assert await list_unsettled(admin_client) == [("pending_correction", "2027-02-10", True)]


@pytest.mark.parametrize(
    ("start", "expected_items"),
    [("2027-03-10T08:00", []), ("2027-03-09T08:00", [("open_shift", "2027-03-09", True)])],
)
async def test_open_shift_of_the_current_month_is_listed_once_overdue(
    runtime, admin_client, worker_client, start, expected_items
):
    await set_rate(admin_client, worker_client, 1500)
    await create_shift(runtime, worker_client, start)

    assert await list_unsettled(admin_client, "2027-03") == expected_items


@pytest.mark.parametrize(
    ("column", "expected_type"),
    [("is_recorded_offline", "offline_shift"), ("is_flagged", "flagged_shift")],
)
async def test_marked_shift_is_listed_for_review(
    runtime, admin_client, worker_client, shift_id, column, expected_type
):
    await create_shift(
        runtime, worker_client, "2027-02-11T09:00", "2027-02-11T17:00", **{column: True}
    )

    assert await list_unsettled(admin_client) == [(expected_type, "2027-02-11", False)]


async def test_corrected_offline_shift_needs_no_review(runtime, admin_client, worker_client):
    await set_rate(admin_client, worker_client, 1500)
    shift_id = await create_shift(
        runtime, worker_client, "2027-02-11T09:00", "2027-02-11T17:00", is_recorded_offline=True
    )
    correction = await file_correction(
        worker_client, shiftId=shift_id, proposedEnd="2027-02-11T16:00"
    )
    await approve_correction(admin_client, correction)

    assert await list_unsettled(admin_client) == []


async def test_tap_conflict_is_listed_for_review(admin_client, worker_client):
    await create_conflict(worker_client)

    assert await list_unsettled(admin_client, "2027-03") == [("tap_conflict", "2027-03-10", False)]


@pytest.mark.parametrize("path", ["/payroll?", "/payroll/export?format=xlsx&"])
async def test_query_count_is_constant(runtime, clients, admin_client, shift_id, path):
    with record_queries(runtime) as initial_queries:
        await admin_client.get(f"{path}month=2027-02")
    for _ in range(3):
        client = await clients.create_worker(admin_client)
        new_shift_id = await create_shift(runtime, client, "2027-02-10T09:00", "2027-02-10T17:00")
        await file_correction(client, type="void", shiftId=new_shift_id)

    with record_queries(runtime) as queries:
        response = await admin_client.get(f"{path}month=2027-02")

    assert (response.status_code, len(queries)) == (200, len(initial_queries))


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/payroll?month=2027-02"),
        ("GET", "/payroll/export?month=2027-02&format=csv"),
        ("POST", "/payroll/close"),
        ("POST", "/payroll/reopen"),
    ],
)
async def test_worker_is_refused(worker_client, method, path):
    response = await worker_client.request(method, path, json={"month": "2027-02"})

    assert get_error(response) == (403, "admin_required")


async def test_other_workplace_is_not_counted(other_admin_client, shift_id):
    assert (await get_payroll(other_admin_client))["totalMinutes"] == 0


async def test_admin_reads_the_statement_of_a_member(admin_client, worker_client, shift_id):
    statement = await get_statement(admin_client, membershipId=worker_client.membership_id)

    assert statement == await get_statement(worker_client)


async def test_colleague_cannot_read_a_statement(worker_client, colleague_client):
    params = {"month": "2027-02", "membershipId": worker_client.membership_id}

    response = await colleague_client.get("/payroll/statement", params=params)

    assert get_error(response) == (404, "not_found")


async def test_former_member_reads_their_statement(admin_client, worker_client, shift_id):
    await deactivate_member(admin_client, worker_client)

    assert (await get_statement(worker_client))["member"]["estimatedPay"] == 12000
