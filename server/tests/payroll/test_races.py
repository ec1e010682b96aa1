"""Closing against concurrent writes. A held membership lock makes the requests queue in order."""

import asyncio
from uuid import UUID

import pytest
from sqlalchemy import text

from daymark.workplaces.locks import lock_membership
from daymark.workplaces.models import Membership
from tests.helpers.attendance import build_tap, parse_instant, post_tap
from tests.helpers.clients import get_error
from tests.helpers.corrections import file_correction, post_decision
from tests.helpers.database import fetch_scalars
from tests.helpers.notifications import list_notification_types
from tests.helpers.payroll import get_payroll, post_close
from tests.helpers.workplaces import post_rate

pytestmark = pytest.mark.real_commits

TIMEOUT_SECONDS = 20
POLL_INTERVAL_SECONDS = 0.01
BLOCKED_SESSIONS = text(
    "SELECT pid FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_for_blocked_sessions(runtime, session_count):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if len(await fetch_scalars(runtime, BLOCKED_SESSIONS)) >= session_count:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


@pytest.fixture
def race(runtime, worker_client):
    """Return a function that starts requests which get the worker's lock in the given order."""

    async def run_requests(*requests):
        tasks = []
        async with runtime.open_context() as context:
            member = await context.session.get_one(Membership, UUID(worker_client.membership_id))
            await lock_membership(context, member)
            for request in requests:
                tasks.append(asyncio.create_task(request))
                await wait_for_blocked_sessions(runtime, len(tasks))
        return await asyncio.gather(*tasks)

    return run_requests


@pytest.fixture
def february_tap(fake_clock, shift_id):
    fake_clock.set(parse_instant("2027-03-01T01:00"))
    return build_tap("in", hours=2)


async def test_tap_before_closing_blocks_it(race, admin_client, worker_client, february_tap):
    tap, closing = await race(post_tap(worker_client, february_tap), post_close(admin_client))

    assert tap.json()["outcome"] == "recorded"
    assert get_error(closing) == (409, "month_unsettled")


async def test_tap_after_closing_is_a_conflict(race, admin_client, worker_client, february_tap):
    closing, tap = await race(post_close(admin_client), post_tap(worker_client, february_tap))

    assert (closing.status_code, tap.json()["conflictReason"]) == (204, "month_closed")


@pytest.fixture
async def correction(worker_client, shift_id):
    return await file_correction(worker_client, shiftId=shift_id, proposedEnd="2027-02-10T18:00")


async def test_approval_before_closing_is_included(race, admin_client, correction):
    approval, closing = await race(
        post_decision(admin_client, correction), post_close(admin_client)
    )

    assert (approval.status_code, closing.status_code) == (200, 204)
    assert (await get_payroll(admin_client))["totalMinutes"] == 540


async def test_closing_before_an_approval_is_refused(race, admin_client, correction):
    closing, approval = await race(
        post_close(admin_client), post_decision(admin_client, correction)
    )

    assert (get_error(closing), approval.status_code) == ((409, "month_unsettled"), 200)


async def test_rate_before_closing_is_included(race, admin_client, worker_client, shift_id):
    rate, closing = await race(
        post_rate(admin_client, worker_client, 2000, "2027-02-01"), post_close(admin_client)
    )

    assert (rate.is_success, closing.status_code) == (True, 204)
    assert (await get_payroll(admin_client))["estimatedPay"] == 16000


async def test_rate_after_closing_is_refused(race, admin_client, worker_client, shift_id):
    closing, rate = await race(
        post_close(admin_client), post_rate(admin_client, worker_client, 2000, "2027-02-01")
    )

    assert (closing.status_code, get_error(rate)) == (204, (409, "month_closed"))
    assert (await get_payroll(admin_client))["estimatedPay"] == 12000


async def test_two_closings_notify_once(race, admin_client, worker_client, shift_id):
    responses = await race(post_close(admin_client), post_close(admin_client))

    assert [response.status_code for response in responses] == [204, 204]
    assert await list_notification_types(worker_client) == ["month_closed"]
