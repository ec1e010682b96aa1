import asyncio

import pytest

from tests.helpers.chat import get_channel, list_messages, open_direct_thread
from tests.helpers.clients import get_error
from tests.helpers.database import record_queries


async def list_threads(client):
    return (await client.get_json("/threads"))["items"]


async def test_new_workplace_has_an_empty_channel(admin_client):
    [channel] = await list_threads(admin_client)

    assert (channel["type"], channel["title"]) == ("channel", "Juniper Café")
    assert (channel["unreadCount"], channel["lastMessage"]) == (0, None)


@pytest.mark.real_commits
async def test_simultaneous_first_requests_create_one_channel(admin_client, worker_client):
    channels = await asyncio.gather(*map(get_channel, [admin_client, worker_client] * 3))

    assert len({channel["id"] for channel in channels}) == 1


@pytest.mark.real_commits
async def test_two_members_opening_at_once_get_one_direct_thread(worker_client, colleague_client):
    own_view, peer_view = await asyncio.gather(
        open_direct_thread(worker_client, colleague_client),
        open_direct_thread(colleague_client, worker_client),
    )

    assert own_view["id"] == peer_view["id"]
    assert (own_view["title"], peer_view["title"]) == ("Jun Lee", "Mina Kim")


async def test_direct_thread_with_oneself_is_refused(worker_client):
    response = await worker_client.post(
        "/threads", json={"membershipId": worker_client.membership_id}
    )

    assert get_error(response) == (422, "recipient_invalid")


async def test_direct_thread_across_workplaces_is_not_found(worker_client, other_admin_client):
    response = await worker_client.post(
        "/threads", json={"membershipId": other_admin_client.membership_id}
    )

    assert get_error(response) == (404, "not_found")


async def test_channel_comes_first_and_direct_threads_by_latest_message(
    post, fake_clock, admin_client, worker_client, direct_thread
):
    await post(worker_client, direct_thread)
    fake_clock.advance(minutes=1)
    await post(admin_client, await open_direct_thread(admin_client, worker_client), "Latest")

    threads = await list_threads(worker_client)

    assert [thread["title"] for thread in threads] == ["Juniper Café", "Dana Ortiz", "Jun Lee"]
    assert threads[1]["lastMessage"]["text"] == "Latest"


async def test_admin_cannot_read_a_direct_thread_of_others(
    post, admin_client, worker_client, direct_thread
):
    message = await post(worker_client, direct_thread)

    responses = [
        await admin_client.get(f"/threads/{direct_thread['id']}/messages"),
        await admin_client.get(f"/messages/{message['id']}/comments"),
        await admin_client.delete(f"/messages/{message['id']}"),
        await admin_client.post(f"/messages/{message['id']}/report", json={}),
        await admin_client.patch(f"/threads/{direct_thread['id']}", json={"isMuted": True}),
    ]

    assert [response.status_code for response in responses] == [404] * 5
    assert [thread["type"] for thread in await list_threads(admin_client)] == ["channel"]


async def test_former_member_loses_the_channel(deactivate, worker_client, channel):
    await deactivate(worker_client)

    list_response = await worker_client.get("/threads")
    history_response = await worker_client.get(f"/threads/{channel['id']}/messages")

    assert get_error(list_response) == (403, "membership_inactive")
    assert get_error(history_response) == (404, "not_found")


async def test_direct_thread_with_a_former_member_is_read_only(
    post, deactivate, worker_client, colleague_client, direct_thread
):
    message = await post(colleague_client, direct_thread)

    await deactivate(colleague_client)

    assert (await list_threads(worker_client))[1]["isReadOnly"] is True
    assert await list_messages(worker_client, direct_thread) == [message]


async def test_mute_applies_to_the_caller_only(worker_client, colleague_client, channel):
    await worker_client.patch(f"/threads/{channel['id']}", json={"isMuted": True})

    assert (await get_channel(worker_client))["isMuted"] is True
    assert (await get_channel(colleague_client))["isMuted"] is False


async def test_query_count_does_not_grow_with_threads(
    runtime, post, admin_client, worker_client, colleague_client, channel
):
    with record_queries(runtime) as one_thread_queries:
        await list_threads(worker_client)
    for peer_client in (admin_client, colleague_client):
        await post(peer_client, await open_direct_thread(peer_client, worker_client))

    with record_queries(runtime) as three_thread_queries:
        await list_threads(worker_client)

    assert len(three_thread_queries) == len(one_thread_queries)
