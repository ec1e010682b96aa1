import asyncio

import pytest

from tests.helpers.attendance import build_tap, get_month_records, post_tap
from tests.helpers.corrections import (
    file_missed_shift,
    post_correction,
    post_decision,
    post_withdrawal,
)

pytestmark = pytest.mark.real_commits


def get_sorted_statuses(responses):
    return sorted(response.status_code for response in responses)


async def test_one_of_approval_and_rejection_wins(
    admin_client, second_admin_client, worker_client, correction
):
    responses = await asyncio.gather(
        post_decision(admin_client, correction),
        post_decision(second_admin_client, correction, "rejected", "No."),
    )

    assert get_sorted_statuses(responses) == [200, 409]
    winner, loser = (r.json() for r in sorted(responses, key=lambda r: r.status_code))
    assert loser["details"] == {"status": winner["status"], "name": winner["reviewerName"]}
    expected_minutes = 210 if winner["status"] == "approved" else 200
    assert (await get_month_records(worker_client))["totalMinutes"] == expected_minutes


async def test_one_of_approval_and_withdrawal_wins(admin_client, worker_client, correction):
    responses = await asyncio.gather(
        post_decision(admin_client, correction), post_withdrawal(worker_client, correction)
    )

    assert get_sorted_statuses(responses) == [200, 409]


async def test_one_of_an_approval_and_an_overlapping_tap_wins(admin_client, worker_client):
    correction = await file_missed_shift(worker_client, "2027-03-10T06:00", "2027-03-10T08:30")

    decision, tap = await asyncio.gather(
        post_decision(admin_client, correction), post_tap(worker_client, build_tap("in", hours=1))
    )

    assert (decision.status_code, tap.json()["outcome"]) in [(200, "conflict"), (422, "recorded")]
    assert len((await get_month_records(worker_client))["shifts"]) == 1


async def test_one_of_two_overlapping_approvals_wins(admin_client, worker_client):
    corrections = [await file_missed_shift(worker_client) for _ in range(2)]

    responses = await asyncio.gather(*(post_decision(admin_client, c) for c in corrections))

    assert get_sorted_statuses(responses) == [200, 422]


async def test_one_of_two_requests_for_a_shift_wins(admin_client, worker_client, shift_id):
    responses = await asyncio.gather(
        post_correction(worker_client, type="void", shiftId=shift_id),
        post_correction(admin_client, type="void", shiftId=shift_id),
    )

    assert get_sorted_statuses(responses) == [201, 422]
