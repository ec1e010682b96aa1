from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from daymark.attendance.models import Shift
from tests.helpers.attendance import create_shift, get_month_records
from tests.helpers.clients import get_error
from tests.helpers.corrections import (
    approve_correction,
    file_correction,
    file_missed_shift,
    get_correction,
    post_decision,
    post_withdrawal,
    reject_correction,
    withdraw_correction,
)
from tests.helpers.database import execute_statement
from tests.helpers.notifications import list_notification_types
from tests.helpers.workplaces import list_audit_entries


async def test_approval_replaces_the_times_and_sets_corrected_by(
    admin_client, worker_client, correction
):
    await approve_correction(admin_client, correction)

    [shift] = (await get_month_records(worker_client))["shifts"]
    assert (shift["start"], shift["minutes"]) == ("2027-03-09T09:00:00Z", 210)
    assert shift["correctedBy"] == admin_client.membership_id


async def test_approval_keeps_the_original_in_the_request(admin_client, correction):
    approved = await approve_correction(admin_client, correction)

    assert (approved["status"], approved["reviewerName"]) == ("approved", "Dana Ortiz")
    assert approved["originalStart"] == "2027-03-09T09:10:04Z"


async def test_approval_adds_correction_events_after_the_taps(
    admin_client, worker_client, correction
):
    await approve_correction(admin_client, correction)

    [shift] = (await get_month_records(worker_client))["shifts"]
    assert [(event["source"], event["effectiveTime"][11:19]) for event in shift["events"]] == [
        ("tap", "09:10:04"),
        ("tap", "12:30:41"),
        ("correction", "09:00:00"),
        ("correction", "12:30:41"),
    ]


async def test_approved_add_creates_one_shift(admin_client, worker_client):
    correction = await file_missed_shift(worker_client, "2027-03-08T09:00", "2027-03-08T13:00")

    approved = await approve_correction(admin_client, correction)

    [shift] = (await get_month_records(worker_client))["shifts"]
    assert (shift["id"], shift["minutes"]) == (approved["shiftId"], 240)


async def test_approved_void_leaves_the_totals_and_stays_in_history(
    admin_client, worker_client, shift_id
):
    correction = await file_correction(worker_client, type="void", shiftId=shift_id)

    await approve_correction(admin_client, correction)

    records = await get_month_records(worker_client)
    assert records["totalMinutes"] == 0
    assert [shift["isVoided"] for shift in records["shifts"]] == [True]


async def test_second_of_two_overlapping_approvals_is_refused(runtime, admin_client, worker_client):
    morning_id = await create_shift(runtime, worker_client, "2027-03-08T09:00", "2027-03-08T12:00")
    evening_id = await create_shift(runtime, worker_client, "2027-03-08T15:00", "2027-03-08T18:00")
    first = await file_correction(worker_client, shiftId=morning_id, proposedEnd="2027-03-08T14:00")
    second = await file_correction(
        worker_client, shiftId=evening_id, proposedStart="2027-03-08T13:00"
    )
    await approve_correction(admin_client, first)

    response = await post_decision(admin_client, second)

    assert get_error(response) == (422, "shift_overlap")
    assert (await get_correction(worker_client, second))["status"] == "pending"


async def test_approval_is_refused_when_the_shift_has_changed(runtime, admin_client, correction):
    changed_end = datetime(2027, 3, 9, 14, tzinfo=UTC)
    await execute_statement(runtime, update(Shift).values(ended_at=changed_end))

    assert get_error(await post_decision(admin_client, correction)) == (409, "shift_changed")


@pytest.mark.parametrize("note", [None, "", "   "])
async def test_rejection_without_a_note_is_refused(admin_client, correction, note):
    response = await post_decision(admin_client, correction, "rejected", note)

    assert (response.status_code, response.json()["fieldErrors"]) == (
        422,
        {"reviewNote": "required"},
    )
    assert (await get_correction(admin_client, correction))["status"] == "pending"


async def test_rejection_stores_the_note_and_keeps_the_shift(
    admin_client, worker_client, correction
):
    await reject_correction(admin_client, correction, "We opened at 9:10.")

    assert (await get_correction(worker_client, correction))["reviewNote"] == "We opened at 9:10."
    assert (await get_month_records(worker_client))["totalMinutes"] == 200


async def test_second_decision_is_told_who_decided(admin_client, second_admin_client, correction):
    await approve_correction(admin_client, correction)

    response = await post_decision(second_admin_client, correction, "rejected", "No.")

    assert get_error(response) == (409, "correction_decided")
    assert response.json()["details"] == {"status": "approved", "name": "Dana Ortiz"}


async def test_withdrawn_request_cannot_be_approved(admin_client, worker_client, correction):
    await withdraw_correction(worker_client, correction)

    response = await post_decision(admin_client, correction)

    assert response.json()["details"] == {"status": "withdrawn", "name": "Mina Kim"}


async def test_decided_request_cannot_be_withdrawn(admin_client, worker_client, correction):
    await approve_correction(admin_client, correction)

    response = await post_withdrawal(worker_client, correction)

    assert get_error(response) == (409, "correction_decided")


async def test_admins_are_notified_of_a_request(admin_client, worker_client, correction):
    assert await list_notification_types(admin_client) == ["correction_requested"]
    assert await list_notification_types(worker_client) == []


@pytest.mark.parametrize("status", ["approved", "rejected"])
async def test_worker_is_notified_of_the_decision(admin_client, worker_client, correction, status):
    await post_decision(admin_client, correction, status, "A note.")

    assert await list_notification_types(worker_client) == [f"correction_{status}"]


async def test_worker_is_notified_of_a_request_that_an_admin_filed(admin_client, worker_client):
    await file_missed_shift(admin_client, membershipId=worker_client.membership_id)

    assert await list_notification_types(worker_client) == ["correction_filed"]
    assert await list_notification_types(admin_client) == []


async def test_request_and_approval_are_in_the_audit_log(admin_client, worker_client, correction):
    await post_decision(admin_client, correction, note="Thanks.")

    approval, request, *_ = await list_audit_entries(
        worker_client, membershipId=worker_client.membership_id
    )
    assert (request["action"], request["after"]["note"]) == (
        "correction_requested",
        "I forgot to tap.",
    )
    assert (approval["action"], approval["after"]["note"]) == ("correction_approved", "Thanks.")
    assert approval["before"]["start"] == "2027-03-09T09:10:04Z"
    assert approval["after"]["start"] == "2027-03-09T09:00:00Z"
