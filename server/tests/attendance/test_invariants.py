"""What holds for any sequence of taps, however they are delayed, repeated or interleaved."""

import asyncio
from collections import Counter
from datetime import datetime
from itertools import pairwise
from random import Random

import pytest
from sqlalchemy.exc import IntegrityError

from daymark.accounts.models import User
from daymark.accounts.sessions import create_session
from daymark.workplaces.memberships import add_member
from daymark.workplaces.models import Role, Workplace
from tests.helpers.attendance import build_tap, create_shift, get_month_records, post_tap, send_tap
from tests.helpers.clients import get_body

STEP_COUNT = 60
# Chosen around the limits of the rules: 60 seconds, 2 minutes, 16 hours and 7 days.
GAP_SECONDS = [0, 1, 59, 60, 61, 600, 4 * 3600, 8 * 3600, 16 * 3600 + 1]
DELAY_SECONDS = [0, 0, 0, 0, -30, 60, 61, 121, 3600, 20 * 3600, 8 * 24 * 3600]
MONTHS = ["2027-03", "2027-04"]


async def send_random_taps(client, fake_clock, random):
    """Return the outcome of each tap by idempotency key, checking that a retry repeats it."""
    taps, outcomes = [], {}
    for _ in range(STEP_COUNT):
        fake_clock.advance(seconds=random.choice(GAP_SECONDS))
        if taps and random.random() < 0.2:
            tap = random.choice(taps)
        else:
            tap = build_tap(random.choice(["in", "out"]), seconds=random.choice(DELAY_SECONDS))
            taps.append(tap)
        outcome = get_body(await post_tap(client, tap))["outcome"]
        assert outcomes.setdefault(tap["idempotencyKey"], outcome) == outcome
    return outcomes


async def insert_workers(runtime, clients, admin_client, worker_count):
    """Return signed-in workers. Creating this many through the API would dominate the test."""
    workers = [clients.create_anonymous() for _ in range(worker_count)]
    async with runtime.open_context() as context:
        workplace = await context.session.get(Workplace, admin_client.workplace_id)
        for index, worker in enumerate(workers):
            user = User(
                email=f"worker{index}@example.com",
                display_name=f"Worker {index}",
                language="en",
                created_at=context.now,
            )
            context.session.add(user)
            await context.session.flush()
            await add_member(context, user, workplace, Role.WORKER)
            token = await create_session(context, user, is_code_verified=False)
            worker.use_session({"token": token, "user": None})
            worker.membership = {"workplaceId": admin_client.workplace_id}
    return workers


@pytest.mark.parametrize("seed", range(12))
async def test_random_taps_leave_consistent_records(clients, fake_clock, seed):
    client = await clients.create_admin(time_zone="Europe/Berlin")
    # The taps cross a daylight-saving change and the end of the month.
    fake_clock.set("2027-03-27T12:00:00Z")

    outcomes = await send_random_taps(client, fake_clock, Random(seed))

    months = [await get_month_records(client, month) for month in MONTHS]
    shifts = [shift for records in months for shift in records["shifts"]]
    for earlier, later in pairwise(shifts):
        assert earlier["end"] is not None, "only the last shift can be open"
        assert datetime.fromisoformat(earlier["end"]) <= datetime.fromisoformat(later["start"])
    for records in months:
        assert records["totalMinutes"] == sum(day["minutes"] for day in records["dailyTotals"])
        assert records["totalMinutes"] == sum(shift["minutes"] or 0 for shift in records["shifts"])
    event_count = sum(len(shift["events"]) for shift in shifts)
    assert event_count == Counter(outcomes.values())["recorded"] > 0


@pytest.mark.real_commits
async def test_simultaneous_taps_of_one_worker_open_one_shift(worker_client):
    results = await asyncio.gather(*(send_tap(worker_client, "in") for _ in range(10)))

    assert Counter(result["outcome"] for result in results) == {"recorded": 1, "ignored": 9}
    [shift] = (await get_month_records(worker_client))["shifts"]
    assert len(shift["events"]) == 1


@pytest.mark.real_commits
async def test_simultaneous_retries_get_same_result(worker_client):
    tap = build_tap("in")

    responses = await asyncio.gather(*(post_tap(worker_client, tap) for _ in range(10)))

    assert {get_body(response)["outcome"] for response in responses} == {"recorded"}
    assert len({response.text for response in responses}) == 1


@pytest.mark.real_commits
async def test_200_simultaneous_workers_are_all_recorded(runtime, clients, admin_client):
    workers = await insert_workers(runtime, clients, admin_client, worker_count=200)

    results = await asyncio.gather(*(send_tap(worker, "in") for worker in workers))

    roster = await admin_client.get_json("/attendance/roster")
    assert {result["outcome"] for result in results} == {"recorded"}
    assert sum(member["openShift"] is not None for member in roster["members"]) == 200


@pytest.mark.parametrize(
    ("start", "end", "constraint"),
    [
        ("2027-03-02T16:59", "2027-03-02T18:00", "ex_shifts_no_overlap"),
        ("2027-03-01T09:00", None, "ex_shifts_no_overlap"),
        ("2027-03-03T09:00", "2027-03-03T09:00", "ck_shifts_ends_after_start"),
    ],
)
async def test_database_refuses_invalid_shift(runtime, worker_client, start, end, constraint):
    await create_shift(runtime, worker_client, "2027-03-02T09:00", "2027-03-02T17:00")

    with pytest.raises(IntegrityError, match=constraint):
        await create_shift(runtime, worker_client, start, end)
