import pytest

from daymark.attendance.corrections import queries
from tests.helpers.corrections import (
    approve_correction,
    file_correction,
    file_missed_shift,
    reject_correction,
    withdraw_correction,
)
from tests.helpers.database import record_queries


@pytest.fixture
async def three_corrections(fake_clock, worker_client):
    corrections = []
    for _ in range(3):
        fake_clock.advance(minutes=1)
        corrections.append(await file_missed_shift(worker_client))
    return corrections


def get_ids(corrections):
    return [correction["id"] for correction in corrections]


async def list_two_pages(client, status):
    first_page = await client.get_json("/corrections", status=status)
    cursor = first_page["nextCursor"]
    second_page = await client.get_json("/corrections", status=status, cursor=cursor)
    return first_page["items"] + second_page["items"]


async def test_pending_requests_are_paged_oldest_first(
    monkeypatch, admin_client, three_corrections
):
    monkeypatch.setattr(queries, "PAGE_SIZE", 2)

    assert get_ids(await list_two_pages(admin_client, "pending")) == get_ids(three_corrections)


async def test_decided_requests_are_paged_latest_first(
    monkeypatch, fake_clock, admin_client, worker_client, three_corrections
):
    monkeypatch.setattr(queries, "PAGE_SIZE", 2)
    await approve_correction(admin_client, three_corrections[1])
    fake_clock.advance(minutes=1)
    await reject_correction(admin_client, three_corrections[0])
    fake_clock.advance(minutes=1)
    await withdraw_correction(worker_client, three_corrections[2])

    items = await list_two_pages(admin_client, "decided")

    assert [item["status"] for item in items] == ["withdrawn", "rejected", "approved"]


async def test_decidable_count_excludes_an_own_request(
    admin_client, second_admin_client, correction
):
    await file_missed_shift(admin_client)

    page = await admin_client.get_json("/corrections")

    assert (page["pendingCount"], page["decidableCount"]) == (2, 1)


async def test_month_list_follows_a_shift_that_moved(
    fake_clock, admin_client, worker_client, correction
):
    await reject_correction(admin_client, correction)
    fake_clock.advance(minutes=1)
    move = await file_correction(
        worker_client,
        shiftId=correction["shiftId"],
        proposedStart="2027-02-09T09:00",
        proposedEnd="2027-02-09T12:00",
    )
    await approve_correction(admin_client, move)

    page = await worker_client.get_json("/corrections/by-month", month="2027-02")

    assert get_ids(page["items"]) == get_ids([correction, move])


async def test_month_list_excludes_other_months(worker_client, correction):
    assert (await worker_client.get_json("/corrections/by-month", month="2027-02"))["items"] == []


@pytest.mark.parametrize("path", ["/corrections", "/corrections/by-month"])
async def test_query_count_does_not_grow_with_the_list(
    runtime, admin_client, worker_client, colleague_client, correction, path
):
    params = {"month": "2027-03", "membershipId": worker_client.membership_id}
    with record_queries(runtime) as short_list_queries:
        await admin_client.get_json(path, **params)
    await file_missed_shift(colleague_client)
    await file_missed_shift(admin_client, membershipId=worker_client.membership_id)

    with record_queries(runtime) as long_list_queries:
        await admin_client.get_json(path, **params)

    assert len(long_list_queries) == len(short_list_queries)
