from tests.helpers.attendance import create_conflict, create_shift
from tests.helpers.clients import get_error
from tests.helpers.database import record_queries
from tests.helpers.workplaces import deactivate_member


async def get_roster(client):
    return await client.get_json("/attendance/roster")


async def test_roster_shows_live_state_and_minutes(
    runtime, admin_client, worker_client, colleague_client
):
    await create_shift(runtime, worker_client, "2027-03-10T05:00", "2027-03-10T06:00")
    await create_shift(runtime, worker_client, "2027-03-10T08:30")
    await create_shift(runtime, colleague_client, "2027-03-09T09:00", "2027-03-09T17:00")

    members = (await get_roster(admin_client))["members"]

    assert [
        (row["displayName"], bool(row["openShift"]), row["todayMinutes"]) for row in members
    ] == [
        ("Dana Ortiz", False, 0),
        ("Jun Lee", False, 0),
        ("Mina Kim", True, 90),
    ]


async def test_former_member_appears_only_in_unsettled_lists(runtime, admin_client, worker_client):
    await create_conflict(worker_client)
    await create_shift(runtime, worker_client, "2027-03-08T09:00")
    await deactivate_member(admin_client, worker_client)

    roster = await get_roster(admin_client)

    assert [member["displayName"] for member in roster["members"]] == ["Dana Ortiz"]
    assert [shift["displayName"] for shift in roster["flaggedShifts"]] == ["Mina Kim"]
    assert [conflict["displayName"] for conflict in roster["conflicts"]] == ["Mina Kim"]


async def test_roster_omits_other_workplaces(runtime, admin_client, other_admin_client):
    await create_conflict(other_admin_client)
    await create_shift(runtime, other_admin_client, "2027-03-08T09:00")

    roster = await get_roster(admin_client)

    assert (len(roster["members"]), roster["flaggedShifts"], roster["conflicts"]) == (1, [], [])


async def test_worker_cannot_read_roster(worker_client):
    assert get_error(await worker_client.get("/attendance/roster")) == (403, "admin_required")


async def test_query_count_is_independent_of_member_count(runtime, clients, admin_client):
    with record_queries(runtime) as single_member_queries:
        await get_roster(admin_client)
    for _ in range(3):
        client = await clients.create_worker(admin_client)
        await create_conflict(client)
        await create_shift(runtime, client, "2027-03-08T09:00")

    with record_queries(runtime) as queries:
        await get_roster(admin_client)

    assert len(queries) == len(single_member_queries)
