import pytest

from tests.helpers.chat import get_channel, list_messages, post_read_marker


async def get_unread_count(client):
    return (await get_channel(client))["unreadCount"]


@pytest.fixture
async def messages(post, colleague_client, channel):
    return [await post(colleague_client, channel) for _ in range(3)]


async def test_messages_after_the_marker_are_unread(runtime, worker_client, channel, messages):
    await post_read_marker(runtime, worker_client, channel, 1)

    assert await get_unread_count(worker_client) == len(messages) - 1


async def test_stale_read_marker_does_not_move_it_back(
    runtime, clients, fake_clock, worker_client, channel, messages
):
    fake_clock.advance(minutes=1)
    second_phone = await clients.sign_in(worker_client.user["email"])
    await post_read_marker(runtime, worker_client, channel, len(messages))

    await post_read_marker(runtime, second_phone, channel, 1)

    assert (await second_phone.get_json("/threads/unread-counts"))["total"] == 0


async def test_marker_cannot_pass_the_last_message(
    runtime, post, worker_client, colleague_client, channel
):
    await post_read_marker(runtime, worker_client, channel, 1000)

    await post(colleague_client, channel)

    assert await get_unread_count(worker_client) == 1


async def test_sending_leaves_earlier_messages_unread(post, worker_client, channel, messages):
    await post(worker_client, channel)

    assert await get_unread_count(worker_client) == len(messages)


async def test_deleted_messages_are_not_unread(
    post, worker_client, colleague_client, channel, messages
):
    own_message = await post(worker_client, channel)

    await worker_client.delete(f"/messages/{own_message['id']}")
    await colleague_client.delete(f"/messages/{messages[0]['id']}")

    assert await get_unread_count(worker_client) == len(messages) - 1


async def test_new_member_sees_history_but_only_later_messages_are_unread(
    post, clients, fake_clock, admin_client, channel, messages
):
    fake_clock.advance(days=1)
    new_client = await clients.create_worker(admin_client, name="Rosa Bell")

    await post(admin_client, channel, "Welcome")

    assert len(await list_messages(new_client, channel)) == len(messages) + 1
    assert await get_unread_count(new_client) == 1


async def test_totals_cover_every_workplace(
    post, worker_client, colleague_client, other_admin_client, direct_thread, messages
):
    invite_code = other_admin_client.membership["workplace"]["inviteCode"]
    await worker_client.post_json("/workplaces/join", {"inviteCode": invite_code})
    await post(other_admin_client, await get_channel(other_admin_client))
    await post(colleague_client, direct_thread)

    counts = await worker_client.get_json("/threads/unread-counts")

    assert counts == {
        "total": 5,
        "byWorkplaceId": {worker_client.workplace_id: 4, other_admin_client.workplace_id: 1},
    }


@pytest.mark.usefixtures("messages")
async def test_former_member_has_nothing_unread(deactivate, worker_client):
    await deactivate(worker_client)

    counts = await worker_client.get_json("/threads/unread-counts")

    assert counts == {"total": 0, "byWorkplaceId": {}}
