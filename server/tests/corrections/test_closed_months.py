from datetime import date
from uuid import UUID

import pytest

from daymark.attendance.corrections.queries import list_pending_corrections
from daymark.workplaces.models import Workplace
from tests.helpers.attendance import create_shift, get_month_records
from tests.helpers.clients import get_error
from tests.helpers.corrections import (
    approve_correction,
    file_correction,
    file_missed_shift,
    post_decision,
    post_missed_shift,
    reject_correction,
)
from tests.helpers.workplaces import deactivate_member, insert_closed_month

FEBRUARY_TIMES = ("2027-02-10T09:00", "2027-02-10T13:00")


@pytest.fixture
async def moving_correction(runtime, worker_client):
    """A request that moves a shift from February back into January."""
    shift_id = await create_shift(runtime, worker_client, "2027-02-01T00:10", "2027-02-01T06:00")
    return await file_correction(worker_client, shiftId=shift_id, proposedStart="2027-01-31T23:50")


@pytest.fixture
async def closed_february(runtime, admin_client):
    await insert_closed_month(runtime, admin_client, "2027-02")


async def test_approval_moves_the_minutes_to_the_new_month(
    admin_client, worker_client, moving_correction
):
    approved = await approve_correction(admin_client, moving_correction)

    assert approved["date"] == "2027-01-31"
    assert (await get_month_records(worker_client, "2027-01"))["totalMinutes"] == 370
    assert (await get_month_records(worker_client, "2027-02"))["totalMinutes"] == 0


@pytest.mark.parametrize("month", ["2027-01", "2027-02"])
async def test_move_is_refused_when_either_month_is_closed(
    runtime, admin_client, moving_correction, month
):
    await insert_closed_month(runtime, admin_client, month)

    response = await post_decision(admin_client, moving_correction)

    assert get_error(response) == (409, "month_closed")
    assert response.json()["details"] == {"month": month}


@pytest.mark.parametrize(("month", "expected_count"), [(1, 1), (2, 1), (3, 0)])
async def test_move_is_pending_in_both_months(
    runtime, admin_client, moving_correction, month, expected_count
):
    async with runtime.open_context() as context:
        workplace = await context.session.get_one(Workplace, UUID(admin_client.workplace_id))
        corrections = await list_pending_corrections(context, workplace, date(2027, month, 1))

    assert len(corrections) == expected_count


async def test_request_in_a_closed_month_can_be_filed_and_rejected(
    admin_client, worker_client, closed_february
):
    correction = await file_missed_shift(worker_client, *FEBRUARY_TIMES)

    assert (await reject_correction(admin_client, correction))["status"] == "rejected"


async def test_preview_names_the_closed_month(worker_client, closed_february):
    start, end = FEBRUARY_TIMES
    body = {"type": "add", "proposedStart": start, "proposedEnd": end}

    preview = await worker_client.post_json("/corrections/preview", body)

    assert preview["closedMonth"] == "2027-02"


async def test_former_member_can_file_in_an_open_month(
    admin_client, worker_client, closed_february
):
    await deactivate_member(admin_client, worker_client)

    assert (await file_missed_shift(worker_client))["status"] == "pending"


async def test_former_member_cannot_file_in_a_closed_month(
    admin_client, worker_client, closed_february
):
    await deactivate_member(admin_client, worker_client)

    response = await post_missed_shift(worker_client, *FEBRUARY_TIMES)

    assert get_error(response) == (409, "month_closed")
