import pytest
from sqlalchemy import update

from daymark.accounts.models import User
from tests.helpers.attendance import create_conflict
from tests.helpers.clients import get_error
from tests.helpers.corrections import (
    approve_correction,
    file_missed_shift,
    get_correction,
    post_correction,
    post_decision,
    post_missed_shift,
    post_withdrawal,
)
from tests.helpers.database import execute_statement
from tests.helpers.privacy import request_deletion
from tests.helpers.workplaces import promote_member

TIMES = ("2027-03-08T09:00", "2027-03-08T13:00")


@pytest.fixture(params=["colleague", "other_admin"])
def outsider_client(request, colleague_client, other_admin_client):
    return colleague_client if request.param == "colleague" else other_admin_client


async def test_outsider_cannot_read_decide_or_withdraw(outsider_client, correction):
    responses = [
        await outsider_client.get(f"/corrections/{correction['id']}"),
        await post_decision(outsider_client, correction),
        await post_withdrawal(outsider_client, correction),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]


async def test_outsider_cannot_file_for_the_worker(outsider_client, worker_client, shift_id):
    responses = [
        await post_correction(outsider_client, type="void", shiftId=shift_id),
        await post_missed_shift(outsider_client, *TIMES, membershipId=worker_client.membership_id),
    ]

    assert [response.status_code for response in responses] == [404, 404]


async def test_outsider_lists_none_of_the_requests(outsider_client, correction):
    page = await outsider_client.get_json("/corrections")

    assert (page["items"], page["pendingCount"]) == ([], 0)


async def test_conflict_of_another_member_is_not_found(worker_client, colleague_client):
    conflict = await create_conflict(colleague_client)

    response = await post_missed_shift(worker_client, *TIMES, conflictIds=[conflict["id"]])

    assert response.status_code == 404


async def test_worker_cannot_decide(worker_client, correction):
    assert get_error(await post_decision(worker_client, correction)) == (403, "admin_required")


async def test_sole_admin_decides_their_own_request_on_record(admin_client):
    approved = await approve_correction(admin_client, await file_missed_shift(admin_client))

    assert approved["isSelfDecided"]


async def test_admin_with_a_peer_cannot_decide_their_own_request(admin_client, second_admin_client):
    correction = await file_missed_shift(admin_client)

    assert not correction["canDecide"]
    assert get_error(await post_decision(admin_client, correction)) == (403, "other_admin_required")


async def test_worker_sees_who_filed_for_them_and_why(admin_client, worker_client):
    correction = await file_missed_shift(
        admin_client, membershipId=worker_client.membership_id, reason="Covered for Jun."
    )

    seen = await get_correction(worker_client, correction)
    assert (seen["requestedBy"], seen["reason"]) == (admin_client.membership_id, "Covered for Jun.")


async def test_admin_can_decide_what_they_filed_for_a_worker(
    admin_client, second_admin_client, worker_client
):
    correction = await file_missed_shift(admin_client, membershipId=worker_client.membership_id)

    assert (await approve_correction(admin_client, correction))["status"] == "approved"


async def test_worker_cannot_withdraw_what_an_admin_filed(admin_client, worker_client):
    correction = await file_missed_shift(admin_client, membershipId=worker_client.membership_id)

    response = await post_withdrawal(worker_client, correction)

    assert get_error(response) == (403, "requester_required")


async def test_locked_account_cannot_file(runtime, fake_clock, worker_client):
    await execute_statement(runtime, update(User).values(deletion_requested_at=fake_clock.now()))

    assert get_error(await post_missed_shift(worker_client, *TIMES)) == (403, "account_locked")


async def test_admin_decides_their_own_while_the_other_admin_is_locked(admin_client, worker_client):
    await promote_member(admin_client, worker_client)
    await request_deletion(worker_client)
    correction = await file_missed_shift(admin_client)

    assert correction["canDecide"]
    assert (await approve_correction(admin_client, correction))["isSelfDecided"]
