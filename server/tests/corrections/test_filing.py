from uuid import uuid4

import pytest

from tests.helpers.attendance import create_conflict, create_shift, get_month_records, get_status
from tests.helpers.clients import get_error
from tests.helpers.corrections import (
    approve_correction,
    file_correction,
    file_missed_shift,
    post_correction,
    post_missed_shift,
    reject_correction,
    withdraw_correction,
)


def get_field_errors(response):
    assert response.status_code == 422, response.text
    return response.json()["fieldErrors"]


async def test_request_is_pending_and_stores_the_original_times(correction):
    assert correction["status"] == "pending"
    assert correction["originalStart"] == "2027-03-09T09:10:04Z"
    assert correction["originalEnd"] == "2027-03-09T12:30:41Z"
    assert correction["differenceMinutes"] == 10


async def test_pending_request_changes_no_total(worker_client, correction):
    assert (await get_month_records(worker_client))["totalMinutes"] == 200


@pytest.mark.parametrize("end", [None, "2027-03-09T12:30", "2027-03-09T21:30+09:00"])
async def test_unchanged_side_keeps_its_seconds(worker_client, shift_id, end):
    correction = await file_correction(
        worker_client, shiftId=shift_id, proposedStart="2027-03-09T09:00", proposedEnd=end
    )

    assert correction["proposedEnd"] == "2027-03-09T12:30:41Z"


@pytest.mark.parametrize(
    ("start", "end", "expected_errors"),
    [
        ("2027-03-08T09:00", "2027-03-08T09:00", {"proposedEnd": "end_not_after_start"}),
        ("2027-03-08T09:00", "2027-03-08T08:00", {"proposedEnd": "end_not_after_start"}),
        ("2027-03-07T09:00", "2027-03-08T09:01", {"proposedEnd": "shift_too_long"}),
        ("2027-03-10T08:00", "2027-03-10T09:01", {"proposedEnd": "time_in_future"}),
        ("2027-03-11T08:00", "2027-03-11T09:00", {"proposedStart": "time_in_future"}),
        ("2027-03-09T08:00", "2027-03-09T09:11", {"proposedEnd": "shift_overlap"}),
        ("2027-03-09T12:29", "2027-03-09T14:00", {"proposedStart": "shift_overlap"}),
        ("2027-03-09T08:00", "2027-03-09T14:00", {"proposedEnd": "shift_overlap"}),
        ("0001-01-01T00:00+14:00", "2027-03-08T09:00", {"proposedStart": "invalid"}),
        (None, "2027-03-08T09:00", {"proposedStart": "required"}),
    ],
)
async def test_invalid_times_are_refused(worker_client, shift_id, start, end, expected_errors):
    response = await post_missed_shift(worker_client, start, end)

    assert get_field_errors(response) == expected_errors


async def test_span_of_exactly_24_hours_is_accepted(worker_client):
    correction = await file_missed_shift(worker_client, "2027-03-07T09:00", "2027-03-08T09:00")

    assert correction["differenceMinutes"] == 1440


async def test_back_to_back_shifts_are_accepted(runtime, worker_client):
    await create_shift(runtime, worker_client, "2027-03-08T06:00", "2027-03-08T09:00")
    await create_shift(runtime, worker_client, "2027-03-08T13:00", "2027-03-08T15:00")

    correction = await file_missed_shift(worker_client, "2027-03-08T09:00", "2027-03-08T13:00")

    assert correction["differenceMinutes"] == 240


async def test_start_in_the_minute_of_the_previous_end_moves_to_that_end(worker_client, shift_id):
    correction = await file_missed_shift(worker_client, "2027-03-09T12:30", "2027-03-09T13:00")

    assert correction["proposedStart"] == "2027-03-09T12:30:41Z"


async def test_overlap_with_an_open_shift_is_refused(runtime, worker_client):
    await create_shift(runtime, worker_client, "2027-03-10T06:00")

    response = await post_missed_shift(worker_client, "2027-03-10T07:00", "2027-03-10T08:00")

    assert get_field_errors(response) == {"proposedStart": "shift_overlap"}


async def test_voided_shift_does_not_overlap(admin_client, worker_client, shift_id):
    void = await file_correction(worker_client, type="void", shiftId=shift_id)
    await approve_correction(admin_client, void)

    response = await post_missed_shift(worker_client, "2027-03-09T09:00", "2027-03-09T13:00")

    assert response.status_code == 201


async def test_voided_shift_cannot_be_corrected(admin_client, worker_client, shift_id):
    void = await file_correction(worker_client, type="void", shiftId=shift_id)
    await approve_correction(admin_client, void)

    response = await post_correction(worker_client, type="void", shiftId=shift_id)

    assert get_error(response) == (409, "shift_voided")


@pytest.mark.parametrize(
    ("reason", "expected_code"), [("  four  ", "too_short"), ("😀" * 301, "too_long")]
)
async def test_reason_outside_5_to_300_characters_is_refused(
    worker_client, shift_id, reason, expected_code
):
    response = await post_correction(worker_client, type="void", shiftId=shift_id, reason=reason)

    assert get_field_errors(response) == {"reason": expected_code}


async def test_reason_length_counts_code_points(worker_client):
    correction = await file_missed_shift(worker_client, reason="😀" * 300)

    assert correction["reason"] == "😀" * 300


async def test_edit_without_a_change_is_refused(worker_client, shift_id):
    response = await post_correction(worker_client, shiftId=shift_id)

    assert get_error(response) == (422, "shift_unchanged")


async def test_edit_requires_a_shift(worker_client):
    response = await post_correction(worker_client, proposedStart="2027-03-09T09:00")

    assert get_field_errors(response) == {"shiftId": "required"}


async def test_add_takes_no_shift(worker_client, shift_id):
    response = await post_correction(worker_client, type="add", shiftId=shift_id)

    assert get_field_errors(response) == {"shiftId": "invalid"}


async def test_second_pending_request_for_a_shift_is_refused(worker_client, shift_id, correction):
    response = await post_correction(worker_client, type="void", shiftId=shift_id)

    assert get_field_errors(response) == {"shiftId": "correction_pending"}


async def test_rejected_shift_can_be_requested_again(admin_client, worker_client, correction):
    await reject_correction(admin_client, correction)

    response = await post_correction(worker_client, type="void", shiftId=correction["shiftId"])

    assert response.status_code == 201


async def test_repeated_idempotency_key_returns_the_first_request(worker_client, shift_id):
    fields = {"idempotencyKey": str(uuid4()), "type": "void", "shiftId": shift_id}
    first = await file_correction(worker_client, **fields)

    assert await file_correction(worker_client, **fields) == first


async def test_filing_resolves_the_named_tap_conflict(worker_client):
    conflict = await create_conflict(worker_client)

    await file_missed_shift(worker_client, conflictIds=[conflict["id"]])

    assert (await get_status(worker_client))["conflicts"] == []


async def test_withdrawing_reopens_the_tap_conflict(worker_client):
    conflict = await create_conflict(worker_client)
    correction = await file_missed_shift(worker_client, conflictIds=[conflict["id"]])

    await withdraw_correction(worker_client, correction)

    assert (await get_status(worker_client))["conflicts"] == [conflict]
