from tests.helpers.attendance import build_tap, create_shift, get_status, post_tap
from tests.helpers.clients import get_body


async def test_new_member_is_off_with_no_time(worker_client):
    status = await get_status(worker_client)

    assert (status["openShift"], status["lastTap"], status["lastEndedAt"]) == (None, None, None)
    assert (status["completedTodayMinutes"], status["completedWeekMinutes"]) == (0, 0)


async def test_totals_count_ended_shifts_of_today_and_this_week(runtime, worker_client):
    await create_shift(runtime, worker_client, "2027-03-07T20:00", "2027-03-08T02:00")
    await create_shift(runtime, worker_client, "2027-03-08T09:00", "2027-03-08T17:00")
    await create_shift(runtime, worker_client, "2027-03-10T05:00", "2027-03-10T06:35")
    await create_shift(runtime, worker_client, "2027-03-10T07:00")

    status = await get_status(worker_client)

    assert (status["completedTodayMinutes"], status["completedWeekMinutes"]) == (95, 575)
    assert status["openShift"]["start"] == "2027-03-10T07:00:00Z"


async def test_week_starts_on_workplace_week_start_day(admin_client):
    get_body(await admin_client.patch("/workplaces/settings", json={"weekStartDay": 6}))

    assert (await get_status(admin_client))["weekStart"] == "2027-03-07"


async def test_old_flagged_shift_is_listed_but_not_counted_in_week(runtime, worker_client):
    shift_id = await create_shift(runtime, worker_client, "2027-01-04T09:00", "2027-01-05T09:00")

    status = await get_status(worker_client)

    assert [shift["id"] for shift in status["flaggedShifts"]] == [shift_id]
    assert (status["completedWeekMinutes"], status["lastEndedAt"]) == (0, "2027-01-05T09:00:00Z")


async def test_last_tap_identifies_latest_recorded_tap(worker_client):
    taps = [build_tap("in", hours=2), build_tap("out", hours=1), build_tap("out")]
    for tap in taps:
        await post_tap(worker_client, tap)

    assert (await get_status(worker_client))["lastTap"] == {
        "idempotencyKey": taps[1]["idempotencyKey"],
        "type": "out",
        "effectiveTime": "2027-03-10T08:00:00Z",
    }


async def test_next_day_start_follows_daylight_saving_change(clients, fake_clock):
    client = await clients.create_admin(time_zone="America/New_York")
    fake_clock.set("2027-03-14T01:00:00-05:00")

    status = await get_status(client)

    assert (status["today"], status["utcOffsetMinutes"]) == ("2027-03-14", -300)
    assert status["nextDayStartsAt"] == "2027-03-15T00:00:00-04:00"
