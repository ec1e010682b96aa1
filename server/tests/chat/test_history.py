import pytest

from tests.helpers.chat import list_messages
from tests.helpers.database import record_queries


def list_sequence_numbers(page):
    return [message["sequenceNumber"] for message in page["items"]]


@pytest.mark.parametrize(
    ("params", "expected_numbers", "expected_cursor"),
    [
        ({}, [4, 5], "4"),
        ({"before": 4}, [2, 3], "2"),
        ({"before": 3}, [1, 2], None),
        ({"before": 1}, [], None),
        ({"before": 99}, [4, 5], "4"),
        ({"after": 0}, [1, 2], "2"),
        ({"after": 3}, [4, 5], None),
        ({"after": 2**31 - 1}, [], None),
        ({"after": 1, "before": 3}, [2], None),
    ],
)
async def test_page_of_two_from_five_messages(
    post, worker_client, channel, params, expected_numbers, expected_cursor
):
    for _ in range(5):
        await post(worker_client, channel)

    page = await worker_client.get_json(f"/threads/{channel['id']}/messages", limit=2, **params)

    assert list_sequence_numbers(page) == expected_numbers
    assert page["nextCursor"] == expected_cursor


@pytest.mark.parametrize("params", [{"limit": 0}, {"limit": 201}, {"before": -1}, {"after": 2**31}])
async def test_out_of_range_parameter_is_refused(worker_client, channel, params):
    response = await worker_client.get(f"/threads/{channel['id']}/messages", params=params)

    assert response.json()["fieldErrors"] == dict.fromkeys(params, "out_of_range")


async def test_comments_are_paged_with_their_parent(post, worker_client, channel):
    parent = await post(worker_client, channel)
    await post(worker_client, channel, "Not a comment")
    for _ in range(3):
        await post(worker_client, channel, parentId=parent["id"])
    path = f"/messages/{parent['id']}/comments"

    first_page = await worker_client.get_json(path, limit=2)
    last_page = await worker_client.get_json(path, limit=2, after=first_page["nextCursor"])

    assert first_page["parent"] == parent
    assert list_sequence_numbers(first_page) + list_sequence_numbers(last_page) == [3, 4, 5]
    assert last_page["nextCursor"] is None


async def test_query_count_does_not_grow_with_senders(
    runtime, post, admin_client, worker_client, colleague_client, channel
):
    await post(worker_client, channel)
    with record_queries(runtime) as one_sender_queries:
        await list_messages(worker_client, channel)
    await post(admin_client, channel)
    await post(colleague_client, channel)

    with record_queries(runtime) as three_sender_queries:
        await list_messages(worker_client, channel)

    assert len(three_sender_queries) == len(one_sender_queries)
