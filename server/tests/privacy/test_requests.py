import asyncio

import pytest

from tests.helpers.attendance import send_tap
from tests.helpers.clients import get_error
from tests.helpers.privacy import ERASURE_DAY, PURGE_DAY, cancel_deletion, request_deletion
from tests.helpers.workplaces import promote_member


async def test_preview_states_the_dates_and_locks_nothing(worker_client):
    deletion = await worker_client.get_json("/me/deletion")

    assert (deletion["requestedAt"], deletion["erasureDate"]) == (None, ERASURE_DAY)
    assert deletion["workplaces"][0]["purgeDate"] == PURGE_DAY


async def test_request_is_recorded_on_the_user(worker_client):
    await request_deletion(worker_client)

    user = (await worker_client.get_json("/me"))["user"]
    assert user["deletionRequestedAt"] == "2027-03-10T09:00:00Z"


async def test_request_is_confirmed_by_email(worker_client, email_sender):
    await request_deletion(worker_client)

    assert email_sender.emails[-1].to == worker_client.user["email"]
    assert "March 24, 2027" in email_sender.emails[-1].body


async def test_repeated_request_keeps_the_erasure_date(worker_client, fake_clock):
    await request_deletion(worker_client)
    fake_clock.advance(days=3)

    assert (await request_deletion(worker_client))["erasureDate"] == ERASURE_DAY


async def test_open_shift_blocks_the_request(worker_client):
    await send_tap(worker_client, "in")

    assert get_error(await worker_client.post("/me/deletion")) == (409, "deletion_blocked")
    [workplace] = (await worker_client.get_json("/me/deletion"))["workplaces"]
    assert workplace["openShiftDate"] == "2027-03-10"


async def test_last_admin_with_active_members_is_blocked(admin_client, worker_client):
    assert get_error(await admin_client.post("/me/deletion")) == (409, "deletion_blocked")
    [workplace] = (await admin_client.get_json("/me/deletion"))["workplaces"]
    assert workplace["needsHandover"]


async def test_admin_can_request_after_a_handover(admin_client, worker_client):
    await promote_member(admin_client, worker_client)

    assert (await request_deletion(admin_client))["requestedAt"]


async def test_last_admin_can_request_when_every_colleague_has(admin_client, worker_client):
    await request_deletion(worker_client)

    assert (await request_deletion(admin_client))["requestedAt"]


@pytest.mark.real_commits
async def test_one_of_two_simultaneous_admin_requests_is_blocked(
    admin_client, worker_client, colleague_client
):
    await promote_member(admin_client, worker_client)

    responses = await asyncio.gather(
        admin_client.post("/me/deletion"), worker_client.post("/me/deletion")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_cancel_without_a_request_changes_nothing(worker_client):
    assert not (await cancel_deletion(worker_client))["requestedAt"]
