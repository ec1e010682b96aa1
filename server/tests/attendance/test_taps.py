import pytest

from tests.helpers.attendance import (
    build_tap,
    get_month_records,
    get_status,
    post_tap,
    send_tap,
)
from tests.helpers.clients import get_body, get_error


async def list_events(client):
    shifts = (await get_month_records(client))["shifts"]
    return [event for shift in shifts for event in shift["events"]]


async def test_first_tap_writes_in_event_and_opens_shift(worker_client):
    result = await send_tap(worker_client, "in")

    assert result["outcome"] == "recorded"
    assert (result["shift"]["start"], result["shift"]["end"]) == ("2027-03-10T09:00:00Z", None)
    assert [(event["type"], event["source"]) for event in await list_events(worker_client)] == [
        ("in", "tap")
    ]


async def test_second_tap_ends_shift_with_whole_minutes(worker_client, fake_clock):
    await send_tap(worker_client, "in")
    fake_clock.advance(minutes=95, seconds=59)

    result = await send_tap(worker_client, "out")

    assert result["shift"]["minutes"] == 95
    assert (await get_status(worker_client))["openShift"] is None


@pytest.mark.parametrize("elapsed_seconds", [0, 10, 60])
async def test_tap_within_60_seconds_creates_no_event(worker_client, fake_clock, elapsed_seconds):
    await send_tap(worker_client, "in")
    fake_clock.advance(seconds=elapsed_seconds)

    result = await send_tap(worker_client, "out")

    assert result["outcome"] == "ignored"
    assert len(await list_events(worker_client)) == 1


async def test_tap_60_seconds_before_last_tap_is_ignored(worker_client):
    await send_tap(worker_client, "in")

    result = await send_tap(worker_client, "in", seconds=60)

    assert result["outcome"] == "ignored"
    assert (await get_status(worker_client))["conflicts"] == []


async def test_ignored_tap_does_not_extend_double_tap_window(worker_client, fake_clock):
    await send_tap(worker_client, "in")
    fake_clock.advance(seconds=50)
    await send_tap(worker_client, "out")
    fake_clock.advance(seconds=11)

    assert (await send_tap(worker_client, "out"))["outcome"] == "recorded"


async def test_repeated_idempotency_key_returns_first_result(worker_client, fake_clock):
    tap = build_tap("in")
    first_result = get_body(await post_tap(worker_client, tap))
    fake_clock.advance(hours=1)

    assert get_body(await post_tap(worker_client, tap)) == first_result
    assert len(await list_events(worker_client)) == 1


async def test_retry_of_ignored_tap_stays_ignored(worker_client, fake_clock):
    await send_tap(worker_client, "in")
    tap = build_tap("out")
    await post_tap(worker_client, tap)
    fake_clock.advance(hours=1)

    assert get_body(await post_tap(worker_client, tap))["outcome"] == "ignored"


async def test_idempotency_key_is_scoped_to_membership(worker_client, colleague_client):
    tap = build_tap("in")
    await post_tap(worker_client, tap)

    result = get_body(await post_tap(colleague_client, tap))

    assert result["shift"]["membershipId"] == colleague_client.membership_id


async def test_device_clock_skew_cancels_and_device_time_is_kept(worker_client, fake_clock):
    fake_clock.set("2027-03-10T09:30:00Z")
    device_time = "2027-03-10T09:00:00Z"
    tap = build_tap("in") | {"deviceTime": device_time, "deviceSentTime": device_time}

    result = get_body(await post_tap(worker_client, tap))

    assert result["shift"]["start"] == "2027-03-10T09:30:00Z"
    assert (await list_events(worker_client))[0]["deviceTime"] == device_time


async def test_negative_delay_counts_as_zero(worker_client):
    result = await send_tap(worker_client, "in", hours=-3)

    assert result["effectiveTime"] == "2027-03-10T09:00:00Z"


async def test_offline_day_synced_twice_is_one_shift_of_real_length(worker_client, fake_clock):
    fake_clock.set("2027-03-10T17:05:00Z")
    taps = [build_tap("in", hours=8, minutes=5), build_tap("out", minutes=5)]

    for tap in [*taps, *taps]:
        assert get_body(await post_tap(worker_client, tap))["outcome"] == "recorded"

    [shift] = (await get_month_records(worker_client))["shifts"]
    assert (shift["minutes"], shift["isRecordedOffline"]) == (480, True)
    assert [event["serverTime"] for event in shift["events"]] == ["2027-03-10T17:05:00Z"] * 2


@pytest.mark.parametrize(("delay_seconds", "expected"), [(120, False), (121, True)])
async def test_delay_over_2_minutes_marks_shift_offline(worker_client, delay_seconds, expected):
    result = await send_tap(worker_client, "in", seconds=delay_seconds)

    assert result["shift"]["isRecordedOffline"] is expected


async def test_online_end_keeps_offline_mark_of_start(worker_client):
    await send_tap(worker_client, "in", hours=4)

    assert (await send_tap(worker_client, "out"))["shift"]["isRecordedOffline"] is True


async def test_forgotten_clock_out_is_flagged_before_and_after_next_tap(worker_client, fake_clock):
    await send_tap(worker_client, "in")
    fake_clock.advance(hours=24)
    assert (await get_status(worker_client))["openShift"]["needsCorrection"] is True

    await send_tap(worker_client, "out")

    [flagged_shift] = (await get_status(worker_client))["flaggedShifts"]
    assert flagged_shift["minutes"] == 24 * 60


async def test_shift_of_exactly_16_hours_is_not_flagged(worker_client, fake_clock):
    await send_tap(worker_client, "in")
    fake_clock.advance(hours=16)

    assert (await send_tap(worker_client, "out"))["shift"]["needsCorrection"] is False


@pytest.mark.parametrize("device_time", ["2027-03-10T09:00:00", "0001-01-01T00:00:00Z", "now"])
async def test_invalid_device_time_is_rejected(worker_client, device_time):
    response = await post_tap(worker_client, build_tap("in") | {"deviceTime": device_time})

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json()["fieldErrors"]) == ["deviceTime"]


async def test_tap_in_foreign_workplace_is_not_found(worker_client, other_admin_client):
    params = {"workplaceId": other_admin_client.workplace_id}

    response = await worker_client.post("/attendance/tap", json=build_tap("in"), params=params)

    assert get_error(response) == (404, "not_found")


async def test_tap_publishes_change_to_admins(worker_client, admin_client, connect_socket):
    admin_socket = await connect_socket(admin_client)

    await send_tap(worker_client, "in")

    assert "attendance" in (await admin_socket.wait_for_event("data:changed"))["tags"]
