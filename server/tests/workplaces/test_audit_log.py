from datetime import date

from sqlalchemy import delete

from daymark.workplaces import rates
from daymark.workplaces.models import Membership, RateSource
from tests.helpers.clients import get_error
from tests.helpers.database import execute_statement
from tests.helpers.workplaces import (
    deactivate_member,
    list_audit_entries,
    patch_member,
    promote_member,
    set_rate,
)


async def get_last_entry(client):
    return (await list_audit_entries(client, membershipId=client.membership_id))[0]


async def test_worker_reads_their_own_entries_newest_first(admin_client, worker_client):
    await promote_member(admin_client, worker_client)
    await deactivate_member(admin_client, worker_client)
    await patch_member(admin_client, worker_client, active=True)
    await worker_client.post_json("/workplaces/leave")

    entries = await list_audit_entries(worker_client, membershipId=worker_client.membership_id)

    assert [(entry["action"], entry["actorName"]) for entry in entries] == [
        ("member_left", "Mina Kim"),
        ("member_reactivated", "Dana Ortiz"),
        ("member_deactivated", "Dana Ortiz"),
        ("role_changed", "Dana Ortiz"),
        ("member_joined", "Mina Kim"),
    ]


async def test_backdated_rate_is_logged_with_both_values(admin_client, worker_client):
    await set_rate(admin_client, worker_client, 1850, "2027-01-01")
    await set_rate(admin_client, worker_client, 2000, "2027-02-01")

    entry = await get_last_entry(worker_client)

    assert (entry["before"]["hourlyRate"], entry["after"]["hourlyRate"]) == (1850, 2000)
    assert entry["after"]["effectiveDate"] == "2027-02-01"
    assert entry["isSelfDecided"] is False


async def test_entry_time_is_in_the_workplace_zone(clients):
    admin_client = await clients.create_admin(time_zone="Asia/Seoul")

    assert (await get_last_entry(admin_client))["createdAt"] == "2027-03-10T18:00:00+09:00"


async def test_own_rate_of_a_sole_admin_is_self_decided(admin_client):
    await set_rate(admin_client, admin_client, 2600)

    assert (await get_last_entry(admin_client))["isSelfDecided"] is True


async def test_own_rate_removal_of_a_sole_admin_is_self_decided(admin_client):
    await set_rate(admin_client, admin_client, 2600, "2027-04-01")
    await admin_client.delete(f"/memberships/{admin_client.membership_id}/rates/2027-04-01")

    entry = await get_last_entry(admin_client)

    assert (entry["action"], entry["isSelfDecided"]) == ("rate_removed", True)


async def test_rate_from_a_signed_contract_is_not_self_decided(worker_client, runtime):
    async with runtime.open_context() as context:
        worker = await context.session.get(Membership, worker_client.membership_id)
        await rates.set_rate(
            context,
            actor=worker,
            subject=worker,
            hourly_rate=1850,
            effective_date=date(2027, 4, 1),
            source=RateSource.CONTRACT,
        )

    assert (await get_last_entry(worker_client))["isSelfDecided"] is False


async def test_admin_reads_only_their_own_workplace(
    admin_client, worker_client, other_admin_client
):
    entries = await list_audit_entries(admin_client)

    assert [entry["subjectName"] for entry in entries] == ["Mina Kim", "Dana Ortiz"]


async def test_worker_cannot_read_the_whole_log(worker_client):
    assert get_error(await worker_client.get("/audit-entries")) == (403, "admin_required")


async def test_new_entry_does_not_shift_the_next_page(admin_client):
    for hourly_rate in (1, 2, 3):
        await set_rate(admin_client, admin_client, hourly_rate)
    first_page = await admin_client.get_json("/audit-entries", limit=2)
    await set_rate(admin_client, admin_client, 4)

    last_page = await admin_client.get_json(
        "/audit-entries", limit=2, cursor=first_page["nextCursor"]
    )

    entries = first_page["items"] + last_page["items"]
    assert [entry["after"]["hourlyRate"] for entry in entries] == [3, 2, 1, None]
    assert last_page["nextCursor"] is None


async def test_malformed_cursor_is_422(admin_client):
    assert (await admin_client.get("/audit-entries?cursor=abc")).status_code == 422


async def test_entry_outlives_its_actor(admin_client, worker_client, runtime):
    await set_rate(admin_client, worker_client, 1850)
    await execute_statement(
        runtime, delete(Membership).where(Membership.id == admin_client.membership_id)
    )

    entry = await get_last_entry(worker_client)

    assert (entry["action"], entry["actorName"]) == ("rate_set", None)
