from dataclasses import replace

from daymark.chat import sending
from tests.helpers.chat import get_channel, get_error_code, list_messages
from tests.helpers.database import record_queries
from tests.helpers.privacy import request_deletion


def list_pushed_user_ids(push_sender):
    return {str(push.user_id) for push in push_sender.pushes}


async def test_blank_message_is_refused(post, worker_client, channel):
    assert await get_error_code(post(worker_client, channel, " \n ")) == "message_empty"


async def test_sent_at_has_the_workplaces_offset(post, clients):
    client = await clients.create_admin(time_zone="Asia/Seoul")

    message = await post(client, await get_channel(client))

    assert message["sentAt"] == "2027-03-10T18:00:00+09:00"


async def test_two_senders_may_use_the_same_idempotency_key(
    post, worker_client, colleague_client, channel
):
    first = await post(worker_client, channel, "Mine")

    second = await post(colleague_client, channel, "Yours", idempotencyKey=first["idempotencyKey"])

    assert (second["sequenceNumber"], second["text"]) == (2, "Yours")


async def test_comment_on_a_comment_is_refused(post, worker_client, channel):
    parent = await post(worker_client, channel)
    comment = await post(worker_client, channel, parentId=parent["id"])

    code = await get_error_code(post(worker_client, channel, parentId=comment["id"]))

    assert code == "parent_invalid"


async def test_parent_from_another_thread_is_refused(post, worker_client, channel, direct_thread):
    parent = await post(worker_client, direct_thread)

    code = await get_error_code(post(worker_client, channel, parentId=parent["id"]))

    assert code == "parent_invalid"


async def test_direct_message_to_a_former_member_is_refused(
    post, deactivate, worker_client, colleague_client, direct_thread
):
    await deactivate(colleague_client)

    assert await get_error_code(post(worker_client, direct_thread)) == "recipient_inactive"


async def test_locked_account_cannot_send(post, worker_client, channel):
    await request_deletion(worker_client)

    assert await get_error_code(post(worker_client, channel)) == "account_locked"


async def test_retry_returns_the_stored_message_after_the_account_is_locked(
    post, worker_client, channel
):
    message = await post(worker_client, channel)
    await request_deletion(worker_client)

    assert await post(worker_client, channel, idempotencyKey=message["idempotencyKey"]) == message


async def test_rate_limit_refuses_until_its_window_ends(
    monkeypatch, post, fake_clock, worker_client, channel
):
    monkeypatch.setattr(sending, "SEND_LIMIT", replace(sending.SEND_LIMIT, max_attempts=1))
    await post(worker_client, channel)

    assert await get_error_code(post(worker_client, channel)) == "rate_limited"
    fake_clock.advance(minutes=1)
    assert (await post(worker_client, channel))["sequenceNumber"] == 2


async def test_push_goes_to_every_member_but_the_sender(
    post, push_sender, admin_client, worker_client, colleague_client, channel
):
    await post(worker_client, channel, "Out of oat milk")

    push = push_sender.pushes[0]
    assert list_pushed_user_ids(push_sender) == {
        admin_client.user["id"],
        colleague_client.user["id"],
    }
    assert (push.title, push.body) == ("Juniper Café", "Mina Kim: Out of oat milk")


async def test_push_of_a_comment_names_its_parent(post, push_sender, worker_client, direct_thread):
    parent = await post(worker_client, direct_thread)

    await post(worker_client, direct_thread, "Agreed", parentId=parent["id"])

    push = push_sender.pushes[-1]
    assert (push.title, push.body) == ("Mina Kim", "Agreed")
    assert (push.data["threadId"], push.data["parentId"]) == (direct_thread["id"], parent["id"])


async def test_mute_silences_the_push_but_not_the_unread_count(
    post, push_sender, admin_client, worker_client, colleague_client, channel
):
    await colleague_client.patch(f"/threads/{channel['id']}", json={"isMuted": True})

    await post(worker_client, channel)

    assert list_pushed_user_ids(push_sender) == {admin_client.user["id"]}
    assert (await get_channel(colleague_client))["unreadCount"] == 1


async def test_failing_push_sender_does_not_fail_the_message(
    post, push_sender, worker_client, colleague_client, channel
):
    push_sender.is_failing = True

    message = await post(worker_client, channel)

    assert await list_messages(colleague_client, channel) == [message]


async def test_query_count_does_not_grow_with_members(
    runtime, post, clients, admin_client, worker_client, channel
):
    with record_queries(runtime) as few_member_queries:
        await post(worker_client, channel)
    for _ in range(3):
        await clients.create_worker(admin_client)

    with record_queries(runtime) as many_member_queries:
        await post(worker_client, channel)

    assert len(many_member_queries) == len(few_member_queries)
