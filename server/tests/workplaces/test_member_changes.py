import asyncio

import pytest
from sqlalchemy import delete, select, update

from daymark.accounts.models import User
from daymark.workplaces.models import Membership, Role
from tests.helpers.clients import get_body, get_error
from tests.helpers.database import execute_statement, fetch_scalars
from tests.helpers.workplaces import (
    deactivate_member,
    list_audit_entries,
    patch_member,
    promote_member,
)

REVOCATIONS = [{"role": "worker"}, {"active": False}]


@pytest.fixture
async def two_admins(admin_client, worker_client, colleague_client):
    """The only two active admins. Neither is the creator."""
    await promote_member(admin_client, worker_client)
    await promote_member(admin_client, colleague_client)
    await admin_client.post_json("/workplaces/leave")
    return worker_client, colleague_client


async def get_own_membership(client):
    return (await client.get_json("/me"))["memberships"][0]


async def count_active_admins(runtime):
    query = select(Membership.id).where(
        Membership.role == Role.ADMIN, Membership.deactivated_at.is_(None)
    )
    return len(await fetch_scalars(runtime, query))


async def test_promoted_member_sees_the_invite_code(admin_client, worker_client):
    await promote_member(admin_client, worker_client)

    assert (await get_own_membership(worker_client))["workplace"]["inviteCode"] is not None


async def test_demoted_admin_loses_admin_routes(admin_client, worker_client):
    await promote_member(admin_client, worker_client)

    get_body(await patch_member(admin_client, worker_client, role="worker"))

    assert get_error(await worker_client.get("/workplaces/settings")) == (403, "admin_required")


async def test_worker_cannot_promote_themselves(worker_client):
    response = await patch_member(worker_client, worker_client, role="admin")

    assert get_error(response) == (403, "admin_required")


async def test_admin_cannot_change_another_workplace(other_admin_client, worker_client):
    assert (await patch_member(other_admin_client, worker_client, active=False)).status_code == 404


async def test_deactivation_records_its_time(admin_client, worker_client):
    member = get_body(await patch_member(admin_client, worker_client, active=False))

    assert (member["active"], member["deactivatedAt"]) == (False, "2027-03-10T09:00:00Z")


async def test_repeated_change_is_logged_once(admin_client, worker_client):
    await deactivate_member(admin_client, worker_client)
    await deactivate_member(admin_client, worker_client)

    entries = await list_audit_entries(admin_client, membershipId=worker_client.membership_id)
    assert [entry["action"] for entry in entries] == ["member_deactivated", "member_joined"]


async def test_reactivation_restores_access(admin_client, worker_client):
    await deactivate_member(admin_client, worker_client)

    get_body(await patch_member(admin_client, worker_client, active=True))

    assert (await worker_client.get("/memberships")).status_code == 200


async def test_former_member_cannot_be_promoted(admin_client, worker_client):
    await deactivate_member(admin_client, worker_client)

    response = await patch_member(admin_client, worker_client, role="admin")

    assert get_error(response) == (409, "member_inactive")


async def test_former_admin_cannot_reactivate_themselves(admin_client, two_admins):
    response = await patch_member(admin_client, admin_client, active=True)

    assert get_error(response) == (403, "admin_required")


async def test_erased_member_cannot_be_reactivated(admin_client, worker_client, runtime):
    await deactivate_member(admin_client, worker_client)
    await execute_statement(runtime, delete(User).where(User.id == worker_client.user["id"]))

    response = await patch_member(admin_client, worker_client, active=True)

    assert get_error(response) == (409, "member_erased")


@pytest.mark.parametrize("changes", REVOCATIONS)
async def test_last_admin_keeps_access(admin_client, changes):
    response = await patch_member(admin_client, admin_client, **changes)

    assert get_error(response) == (409, "last_admin")


@pytest.mark.parametrize("changes", REVOCATIONS)
async def test_only_the_creator_revokes_the_creator(admin_client, worker_client, changes):
    await promote_member(admin_client, worker_client)

    response = await patch_member(worker_client, admin_client, **changes)

    assert get_error(response) == (403, "creator_protected")
    assert (await patch_member(admin_client, admin_client, **changes)).status_code == 200


async def test_worker_can_leave(worker_client):
    await worker_client.post_json("/workplaces/leave")

    assert (await get_own_membership(worker_client))["active"] is False


async def test_last_admin_cannot_leave(admin_client, worker_client):
    assert get_error(await admin_client.post("/workplaces/leave")) == (409, "last_admin")


async def test_admin_awaiting_deletion_is_no_successor(two_admins, runtime, fake_clock):
    first, second = two_admins
    await execute_statement(
        runtime,
        update(User)
        .where(User.id == second.user["id"])
        .values(deletion_requested_at=fake_clock.now()),
    )

    assert get_error(await first.post("/workplaces/leave")) == (409, "last_admin")


@pytest.mark.real_commits
@pytest.mark.parametrize("changes", REVOCATIONS)
async def test_one_of_two_admins_revoking_each_other_wins(two_admins, runtime, changes):
    first, second = two_admins

    responses = await asyncio.gather(
        patch_member(first, second, **changes), patch_member(second, first, **changes)
    )

    assert sorted(response.is_success for response in responses) == [False, True]
    assert await count_active_admins(runtime) == 1


@pytest.mark.real_commits
async def test_one_of_two_admins_leaving_at_once_remains(two_admins, runtime):
    responses = await asyncio.gather(*(client.post("/workplaces/leave") for client in two_admins))

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert await count_active_admins(runtime) == 1
