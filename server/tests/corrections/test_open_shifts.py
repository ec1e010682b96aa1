import pytest

from tests.helpers.attendance import create_shift, get_month_records, get_status, send_tap
from tests.helpers.clients import get_error
from tests.helpers.corrections import (
    approve_correction,
    file_correction,
    post_correction,
    reject_correction,
    withdraw_correction,
)
from tests.helpers.workplaces import deactivate_member


@pytest.fixture
async def forgotten_shift_id(runtime, worker_client):
    """Open for 24 hours."""
    return await create_shift(runtime, worker_client, "2027-03-09T09:00")


@pytest.fixture
async def closing_correction(worker_client, forgotten_shift_id):
    return await file_correction(
        worker_client, shiftId=forgotten_shift_id, proposedEnd="2027-03-09T17:00"
    )


@pytest.fixture
async def recent_shift_id(runtime, worker_client):
    """Open for 3 hours."""
    return await create_shift(runtime, worker_client, "2027-03-10T06:00")


async def get_only_shift(client):
    [shift] = (await get_month_records(client))["shifts"]
    return shift


async def test_filing_ends_a_flagged_shift_now_with_a_correction_event(
    worker_client, closing_correction
):
    shift = await get_only_shift(worker_client)

    assert (shift["end"], shift["needsCorrection"]) == ("2027-03-10T09:00:00Z", True)
    assert (shift["events"][-1]["type"], shift["events"][-1]["source"]) == ("out", "correction")
    assert closing_correction["wasShiftOpen"]


async def test_worker_can_start_work_right_after_filing(worker_client, closing_correction):
    assert (await send_tap(worker_client, "in"))["outcome"] == "recorded"


async def test_approval_sets_the_end_and_clears_the_flag(
    admin_client, worker_client, closing_correction
):
    await approve_correction(admin_client, closing_correction)

    shift = await get_only_shift(worker_client)
    assert (shift["minutes"], shift["needsCorrection"]) == (480, False)


async def test_rejection_leaves_the_shift_ended_and_flagged(
    admin_client, worker_client, closing_correction
):
    await reject_correction(admin_client, closing_correction)

    shift = await get_only_shift(worker_client)
    assert (shift["minutes"], shift["needsCorrection"]) == (1440, True)


async def test_withdrawal_leaves_a_short_shift_ended_and_flagged(
    admin_client, worker_client, recent_shift_id
):
    correction = await file_correction(admin_client, type="void", shiftId=recent_shift_id)

    await withdraw_correction(admin_client, correction)

    shift = await get_only_shift(worker_client)
    assert (shift["minutes"], shift["needsCorrection"]) == (180, True)


async def test_queued_tap_that_arrives_after_filing_is_a_stored_conflict(
    worker_client, closing_correction
):
    await send_tap(worker_client, "out", hours=15)

    [conflict] = (await get_status(worker_client))["conflicts"]
    assert conflict["effectiveTime"] == "2027-03-09T18:00:00Z"
    assert (await get_only_shift(worker_client))["end"] == closing_correction["originalEnd"]


async def test_open_shift_needs_a_proposed_end(worker_client, forgotten_shift_id):
    response = await post_correction(worker_client, shiftId=forgotten_shift_id)

    assert response.json()["fieldErrors"] == {"proposedEnd": "required"}
    assert (await get_only_shift(worker_client))["end"] is None


async def test_worker_cannot_correct_a_running_shift(worker_client, recent_shift_id):
    response = await post_correction(worker_client, type="void", shiftId=recent_shift_id)

    assert get_error(response) == (409, "shift_open")


async def test_former_member_can_correct_a_shift_they_cannot_end(
    admin_client, worker_client, recent_shift_id
):
    await deactivate_member(admin_client, worker_client)

    await file_correction(worker_client, shiftId=recent_shift_id, proposedEnd="2027-03-10T08:00")

    assert (await get_status(worker_client))["openShift"] is None


async def test_admin_can_void_a_shift_in_the_instant_that_it_started(admin_client, worker_client):
    shift = (await send_tap(worker_client, "in"))["shift"]

    correction = await file_correction(admin_client, type="void", shiftId=shift["id"])
    await approve_correction(admin_client, correction)

    assert (await get_only_shift(worker_client))["isVoided"]


async def test_long_shift_can_be_confirmed_unchanged(runtime, admin_client, worker_client):
    shift_id = await create_shift(runtime, worker_client, "2027-03-08T05:00", "2027-03-08T22:00")

    await approve_correction(admin_client, await file_correction(worker_client, shiftId=shift_id))

    shift = await get_only_shift(worker_client)
    assert (shift["minutes"], shift["needsCorrection"]) == (1020, False)
