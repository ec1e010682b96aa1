import pytest

from tests.helpers.attendance import create_shift, get_month_records, parse_instant
from tests.helpers.clients import get_error
from tests.helpers.corrections import approve_correction, file_correction
from tests.helpers.notifications import list_notification_types
from tests.helpers.payroll import close_month, get_payroll, post_close, reopen_month
from tests.helpers.workplaces import list_audit_entries, set_rate


async def test_worker_sees_the_month_as_closed(admin_client, worker_client, shift_id):
    await close_month(admin_client)

    assert (await get_month_records(worker_client, "2027-02"))["isClosed"]
    assert (await get_payroll(admin_client))["closedAt"] == "2027-03-10T09:00:00Z"


async def test_only_the_months_members_are_notified(
    admin_client, worker_client, colleague_client, shift_id
):
    await close_month(admin_client)
    await reopen_month(admin_client)

    assert await list_notification_types(worker_client) == ["month_reopened", "month_closed"]
    assert await list_notification_types(colleague_client) == []


async def test_closing_and_reopening_are_logged_with_the_month(admin_client):
    await close_month(admin_client)
    await reopen_month(admin_client)

    entries = (await list_audit_entries(admin_client))[:2]

    assert [(entry["action"], entry["after"]["month"]) for entry in entries] == [
        ("month_reopened", "2027-02"),
        ("month_closed", "2027-02"),
    ]


async def test_repeated_requests_change_nothing(admin_client, worker_client, shift_id):
    for change_month in (close_month, close_month, reopen_month, reopen_month):
        await change_month(admin_client)

    assert await list_notification_types(worker_client) == ["month_reopened", "month_closed"]


@pytest.mark.parametrize(
    ("now", "expected_status"), [("2027-02-28T23:59:59-05", 409), ("2027-03-01T00:00-05", 204)]
)
async def test_month_ends_in_the_workplaces_zone(clients, fake_clock, now, expected_status):
    admin_client = await clients.create_admin(time_zone="America/New_York")
    fake_clock.set(parse_instant(now))

    assert (await post_close(admin_client)).status_code == expected_status


async def test_current_month_cannot_be_closed(admin_client):
    assert get_error(await post_close(admin_client, "2027-03")) == (409, "month_not_ended")


async def test_open_shift_blocks_closing(runtime, admin_client, worker_client, shift_id):
    await create_shift(runtime, worker_client, "2027-02-28T22:00")

    assert get_error(await post_close(admin_client)) == (409, "month_unsettled")


async def test_pending_correction_blocks_closing(admin_client, worker_client, shift_id):
    await file_correction(worker_client, type="void", shiftId=shift_id)

    assert get_error(await post_close(admin_client)) == (409, "month_unsettled")


async def test_missing_rate_blocks_closing(runtime, admin_client, worker_client):
    await create_shift(runtime, worker_client, "2027-02-10T09:00", "2027-02-10T17:00")

    assert get_error(await post_close(admin_client)) == (409, "month_unsettled")


async def test_offline_shift_and_a_later_open_shift_do_not_block_closing(
    runtime, admin_client, worker_client, shift_id
):
    await create_shift(
        runtime, worker_client, "2027-02-11T09:00", "2027-02-11T17:00", is_recorded_offline=True
    )
    await create_shift(runtime, worker_client, "2027-03-01T09:00")

    assert (await post_close(admin_client)).status_code == 204


async def test_reopening_allows_an_approval(admin_client, worker_client, shift_id):
    await close_month(admin_client)
    correction = await file_correction(worker_client, type="void", shiftId=shift_id)

    await reopen_month(admin_client)
    await approve_correction(admin_client, correction)

    assert (await get_payroll(admin_client))["totalMinutes"] == 0


async def test_reopening_allows_a_backdated_rate(admin_client, worker_client, shift_id):
    await close_month(admin_client)

    await reopen_month(admin_client)
    await set_rate(admin_client, worker_client, 2000, "2027-02-01")

    assert (await get_payroll(admin_client))["estimatedPay"] == 16000
