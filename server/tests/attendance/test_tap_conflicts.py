import pytest

from tests.helpers.attendance import (
    build_tap,
    create_conflict,
    create_shift,
    get_month_records,
    get_status,
    post_tap,
    send_tap,
)
from tests.helpers.clients import get_body, get_error
from tests.helpers.notifications import list_notification_types
from tests.helpers.privacy import request_deletion
from tests.helpers.workplaces import deactivate_member, insert_closed_month


def get_outcome(result):
    return result["outcome"], result["conflictReason"]


async def dismiss_conflict(client, conflict):
    return await client.post(f"/attendance/conflicts/{conflict['id']}/dismiss")


async def test_tap_earlier_than_last_tap_is_conflict(worker_client):
    await send_tap(worker_client, "in")

    result = await send_tap(worker_client, "out", seconds=61)

    assert get_outcome(result) == ("conflict", "out_of_order")


async def test_unexpected_type_is_conflict_and_changes_no_shift(worker_client):
    shift = (await send_tap(worker_client, "in", hours=1))["shift"]

    result = await send_tap(worker_client, "in")

    assert get_outcome(result) == ("conflict", "type_mismatch")
    assert (await get_status(worker_client))["openShift"] == shift


@pytest.mark.parametrize(
    ("extra_seconds", "expected"), [(0, ("recorded", None)), (1, ("conflict", "delay_exceeded"))]
)
async def test_delay_over_7_days_is_conflict(worker_client, extra_seconds, expected):
    result = await send_tap(worker_client, "in", days=7, seconds=extra_seconds)

    assert get_outcome(result) == expected


async def test_tap_from_reset_phone_clock_is_stored_as_conflict(worker_client):
    await post_tap(worker_client, build_tap("in") | {"deviceTime": "1970-01-01T00:00:00Z"})

    [conflict] = (await get_status(worker_client))["conflicts"]
    assert conflict["reason"] == "delay_exceeded"


async def test_conflict_from_reset_phone_clock_is_in_a_month_that_can_be_opened(worker_client):
    await post_tap(worker_client, build_tap("in") | {"deviceTime": "1970-01-01T00:00:00Z"})

    [conflict] = (await get_status(worker_client))["conflicts"]
    records = await get_month_records(worker_client, conflict["date"][:7])
    assert records["conflicts"] == [conflict]


@pytest.mark.parametrize(
    ("delay_hours", "expected_reason"), [(4, "shift_overlap"), (2, "shift_overlap"), (1, None)]
)
async def test_start_before_end_of_shift_is_conflict(
    runtime, worker_client, delay_hours, expected_reason
):
    await create_shift(runtime, worker_client, "2027-03-10T06:00", "2027-03-10T08:00", events=[])

    result = await send_tap(worker_client, "in", hours=delay_hours)

    assert result["conflictReason"] == expected_reason


async def test_start_inside_voided_shift_is_recorded(runtime, worker_client, fake_clock):
    interval = ("2027-03-10T06:00", "2027-03-10T08:00")
    await create_shift(runtime, worker_client, *interval, events=[], voided_at=fake_clock.now())

    assert (await send_tap(worker_client, "in", hours=2))["outcome"] == "recorded"


async def test_late_tap_in_closed_month_is_conflict(runtime, worker_client, fake_clock):
    fake_clock.set("2027-03-02T09:00:00Z")
    await insert_closed_month(runtime, worker_client, "2027-02")

    result = await send_tap(worker_client, "in", days=2)

    assert get_outcome(result) == ("conflict", "month_closed")


async def test_tap_that_predates_deactivation_is_conflict(admin_client, worker_client):
    await deactivate_member(admin_client, worker_client)

    result = await send_tap(worker_client, "in", hours=1)

    assert get_outcome(result) == ("conflict", "membership_inactive")


async def test_tap_after_deactivation_is_refused(admin_client, worker_client):
    await deactivate_member(admin_client, worker_client)

    response = await post_tap(worker_client, build_tap("in"))

    assert get_error(response) == (403, "membership_inactive")


async def test_retry_after_deactivation_returns_first_result(admin_client, worker_client):
    tap = build_tap("in")
    await post_tap(worker_client, tap)
    await deactivate_member(admin_client, worker_client)

    assert get_body(await post_tap(worker_client, tap))["outcome"] == "recorded"


async def test_tap_that_predates_deletion_lock_is_conflict(worker_client):
    await request_deletion(worker_client)

    result = await send_tap(worker_client, "in", hours=1)

    assert get_outcome(result) == ("conflict", "account_locked")


async def test_tap_after_deletion_lock_is_refused(worker_client):
    await request_deletion(worker_client)

    assert get_error(await post_tap(worker_client, build_tap("in"))) == (403, "account_locked")


async def test_conflict_does_not_block_next_tap(worker_client):
    await create_conflict(worker_client)

    assert (await send_tap(worker_client, "in"))["outcome"] == "recorded"


async def test_retried_conflict_is_stored_and_notified_once(admin_client, worker_client):
    tap = build_tap("out")

    results = [get_body(await post_tap(worker_client, tap)) for _ in range(2)]

    assert results[0] == results[1]
    assert len((await get_status(worker_client))["conflicts"]) == 1
    assert await list_notification_types(worker_client) == ["tap_conflict"]
    assert await list_notification_types(admin_client) == ["member_tap_conflict"]


@pytest.mark.parametrize("actor", ["worker", "admin"])
async def test_dismissed_conflict_stays_only_in_history(admin_client, worker_client, actor):
    conflict = await create_conflict(worker_client)

    get_body(await dismiss_conflict(admin_client if actor == "admin" else worker_client, conflict))

    assert (await get_status(worker_client))["conflicts"] == []
    assert (await get_month_records(worker_client))["conflicts"] == [
        conflict | {"isResolved": True}
    ]


async def test_others_cannot_dismiss_conflict(worker_client, colleague_client, other_admin_client):
    conflict = await create_conflict(worker_client)

    for client in (colleague_client, other_admin_client):
        assert get_error(await dismiss_conflict(client, conflict)) == (404, "not_found")
