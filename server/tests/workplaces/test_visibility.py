import pytest

from tests.helpers.clients import get_error
from tests.helpers.database import record_queries
from tests.helpers.workplaces import deactivate_member, promote_member, set_rate

PRIVATE_PATHS = ["/memberships/{}", "/memberships/{}/rates", "/audit-entries?membershipId={}"]


async def get_rate_by_name(client):
    members = (await client.get_json("/memberships"))["items"]
    return {member["displayName"]: member["hourlyRate"] for member in members}


async def test_members_are_sorted_by_name(clients, admin_client):
    await clients.create_worker(admin_client, name="Zoe Park")
    await clients.create_worker(admin_client, name="amara Sy")

    assert list(await get_rate_by_name(admin_client)) == ["amara Sy", "Dana Ortiz", "Zoe Park"]


async def test_only_admins_see_the_rates_of_others(admin_client, worker_client, colleague_client):
    await set_rate(admin_client, worker_client, 1850)
    await set_rate(admin_client, colleague_client, 1900)

    assert (await get_rate_by_name(admin_client))["Jun Lee"] == 1900
    assert await get_rate_by_name(worker_client) == {
        "Dana Ortiz": None,
        "Jun Lee": None,
        "Mina Kim": 1850,
    }


async def test_only_admins_see_former_members(admin_client, worker_client, colleague_client):
    await deactivate_member(admin_client, colleague_client)

    assert "Jun Lee" in await get_rate_by_name(admin_client)
    assert "Jun Lee" not in await get_rate_by_name(worker_client)


async def test_worker_does_not_see_the_invite_code(worker_client):
    workplace = worker_client.membership["workplace"]

    assert (workplace["inviteCode"], workplace["inviteExpiresAt"]) == (None, None)


async def test_admin_sees_the_email_of_a_member(admin_client, worker_client):
    member = await admin_client.get_json(f"/memberships/{worker_client.membership_id}")

    assert member["email"] == worker_client.user["email"]


@pytest.mark.parametrize("path", PRIVATE_PATHS)
async def test_private_data_is_404_for_a_colleague(worker_client, colleague_client, path):
    response = await colleague_client.get(path.format(worker_client.membership_id))

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("path", PRIVATE_PATHS)
async def test_private_data_is_404_for_another_workplace(worker_client, other_admin_client, path):
    response = await other_admin_client.get(path.format(worker_client.membership_id))

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("path", PRIVATE_PATHS)
async def test_private_data_is_404_for_a_former_admin(admin_client, worker_client, path):
    await promote_member(admin_client, worker_client)
    await deactivate_member(admin_client, worker_client)

    response = await worker_client.get(path.format(admin_client.membership_id))

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("path", PRIVATE_PATHS)
async def test_former_member_reads_their_own_data(admin_client, worker_client, path):
    await deactivate_member(admin_client, worker_client)

    assert (await worker_client.get(path.format(worker_client.membership_id))).status_code == 200


async def test_former_member_cannot_list_members(admin_client, worker_client):
    await deactivate_member(admin_client, worker_client)

    assert get_error(await worker_client.get("/memberships")) == (403, "membership_inactive")


async def test_members_of_another_workplace_are_404(admin_client, other_admin_client):
    params = {"workplaceId": admin_client.workplace_id}

    assert (await other_admin_client.get("/memberships", params=params)).status_code == 404


async def test_user_with_two_memberships_must_name_the_workplace(admin_client, other_admin_client):
    invite_code = other_admin_client.membership["workplace"]["inviteCode"]
    await admin_client.post_json("/workplaces/join", {"inviteCode": invite_code})

    assert get_error(await admin_client.get("/memberships")) == (422, "workplace_required")


async def test_renaming_the_user_renames_the_member(admin_client, worker_client):
    await worker_client.patch("/me", json={"displayName": "김민아"})

    assert "김민아" in await get_rate_by_name(admin_client)


@pytest.mark.parametrize("path", ["/memberships", "/audit-entries"])
async def test_query_count_is_independent_of_member_count(clients, admin_client, runtime, path):
    with record_queries(runtime) as queries_with_one_member:
        await admin_client.get_json(path)
    for _ in range(4):
        await set_rate(admin_client, await clients.create_worker(admin_client), 1850)

    with record_queries(runtime) as queries_with_five_members:
        await admin_client.get_json(path)

    assert len(queries_with_five_members) == len(queries_with_one_member)
