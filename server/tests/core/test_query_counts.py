"""The list routes whose feature has no query count test of its own."""

from uuid import uuid4

import pytest

from tests.helpers.attendance import create_conflict, create_shift
from tests.helpers.chat import get_channel, post_message
from tests.helpers.contracts import create_sent_contract
from tests.helpers.database import record_queries
from tests.helpers.documents import create_document_type
from tests.helpers.workplaces import set_rate


@pytest.fixture
def assert_constant_query_count(runtime, admin_client):
    """Return a function that compares the admin's GET of `path` with one item and with four."""

    async def assert_constant(path, add_item):
        query_counts = []
        for numbers in ([1], [2, 3, 4]):
            for number in numbers:
                await add_item(number)
            # The first request after joining a workplace subscribes to its channel.
            await admin_client.get(path)
            with record_queries(runtime) as queries:
                assert (await admin_client.get(path)).status_code == 200
            query_counts.append(len(queries))
        assert query_counts[0] == query_counts[1]

    return assert_constant


@pytest.mark.parametrize("path", ["/me", "/threads/unread-counts"])
async def test_workplaces_of_user(assert_constant_query_count, admin_client, path):
    async def add_workplace(number):
        body = {"name": f"Café {number}", "timeZone": "UTC", "currency": "USD"}
        await admin_client.post_json("/workplaces", body)

    await assert_constant_query_count(path, add_workplace)


async def test_conflicts_in_status(assert_constant_query_count, admin_client):
    await assert_constant_query_count("/attendance/status", lambda _: create_conflict(admin_client))


async def test_shifts_in_statement(assert_constant_query_count, runtime, admin_client):
    async def add_shift(day):
        await create_shift(runtime, admin_client, f"2027-03-0{day}T09:00", f"2027-03-0{day}T17:00")

    await assert_constant_query_count("/payroll/statement?month=2027-03", add_shift)


async def test_rates(assert_constant_query_count, admin_client, worker_client):
    await assert_constant_query_count(
        f"/memberships/{worker_client.membership_id}/rates",
        lambda day: set_rate(admin_client, worker_client, 1850, f"2027-03-0{day}"),
    )


async def test_comments(assert_constant_query_count, runtime, clients, admin_client):
    channel = await get_channel(admin_client)
    parent = await post_message(runtime, admin_client, channel)

    async def add_comment(_):
        sender = await clients.create_worker(admin_client)
        await post_message(runtime, sender, channel, parentId=parent["id"])

    await assert_constant_query_count(f"/messages/{parent['id']}/comments", add_comment)


async def test_contract_summary(assert_constant_query_count, clients, admin_client):
    async def add_contract(_):
        await create_sent_contract(admin_client, await clients.create_worker(admin_client))

    await assert_constant_query_count("/contracts/summary", add_contract)


async def test_document_types(assert_constant_query_count, admin_client):
    await assert_constant_query_count(
        "/document-types", lambda number: create_document_type(admin_client, f"Permit {number}")
    )


async def test_food_options(assert_constant_query_count, admin_client):
    await assert_constant_query_count(
        "/food-options",
        lambda number: admin_client.post_json("/food-options", {"label": f"Soup {number}"}),
    )


async def test_inquiries(assert_constant_query_count, admin_client):
    async def add_inquiry(_):
        body = {"idempotencyKey": str(uuid4()), "category": "other", "body": "A question."}
        await admin_client.post_json("/inquiries", body)

    await assert_constant_query_count("/inquiries", add_inquiry)
