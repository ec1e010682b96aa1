import asyncio

from tests.helpers.chat import build_send_payload, list_messages


async def test_message_is_acked_and_delivered_to_the_other_member(
    connect_socket, worker_client, colleague_client, channel
):
    sender, receiver = await connect_socket(worker_client), await connect_socket(colleague_client)

    ack = await sender.call("message:send", build_send_payload(channel, "On my way"))

    assert ack["data"]["text"] == "On my way"
    assert ack["data"]["senderName"] == "Mina Kim"
    assert await receiver.wait_for_event("message:new") == ack["data"]


async def test_message_reaches_the_senders_other_phone(connect_socket, worker_client, channel):
    phone, tablet = await connect_socket(worker_client), await connect_socket(worker_client)

    ack = await phone.call("message:send", build_send_payload(channel))

    assert await tablet.wait_for_event("message:new") == ack["data"]


async def test_retry_after_a_lost_ack_stores_one_message_and_sends_one_push(
    connect_socket, worker_client, direct_thread, push_sender
):
    payload = build_send_payload(direct_thread)
    first_ack = await (await connect_socket(worker_client)).call("message:send", payload)

    second_ack = await (await connect_socket(worker_client)).call("message:send", payload)

    assert second_ack == first_ack
    assert await list_messages(worker_client, direct_thread) == [first_ack["data"]]
    assert len(push_sender.pushes) == 1


async def test_simultaneous_retries_store_one_message(connect_socket, worker_client, channel):
    socket = await connect_socket(worker_client)
    payload = build_send_payload(channel)

    acks = await asyncio.gather(*(socket.call("message:send", payload) for _ in range(5)))

    assert [ack["data"]["sequenceNumber"] for ack in acks] == [1] * 5


async def test_two_simultaneous_senders_get_gapless_sequence_numbers(
    connect_socket, worker_client, colleague_client, channel
):
    sockets = [await connect_socket(worker_client), await connect_socket(colleague_client)]

    acks = await asyncio.gather(
        *(socket.call("message:send", build_send_payload(channel)) for socket in sockets * 10)
    )

    assert sorted(ack["data"]["sequenceNumber"] for ack in acks) == list(range(1, 21))


async def test_non_member_gets_an_error_ack_for_every_event(
    connect_socket, other_admin_client, channel
):
    socket = await connect_socket(other_admin_client)

    acks = [
        await socket.call("join", {"threadId": channel["id"]}),
        await socket.call("message:send", build_send_payload(channel)),
        await socket.call("message:read", {"threadId": channel["id"], "upTo": 1}),
    ]

    assert [ack["error"]["code"] for ack in acks] == ["not_found"] * 3


async def test_direct_message_is_not_delivered_to_an_admin(
    connect_socket, post, admin_client, worker_client, channel, direct_thread
):
    admin_socket = await connect_socket(admin_client)

    await post(worker_client, direct_thread, "Private")
    await post(worker_client, channel, "Public")

    assert (await admin_socket.wait_for_event("message:new"))["text"] == "Public"


async def test_deactivated_member_receives_nothing_on_an_open_socket(
    connect_socket, post, deactivate, worker_client, colleague_client, channel
):
    socket = await connect_socket(colleague_client)
    await deactivate(colleague_client)

    await post(worker_client, channel)
    ack = await socket.call("join", {"threadId": channel["id"]})

    assert ack["error"]["code"] == "not_found"
    assert socket.count_queued_events("message:new") == 0


async def test_sign_out_closes_the_socket_before_the_next_message(
    connect_socket, post, worker_client, colleague_client, channel
):
    socket = await connect_socket(colleague_client)

    await colleague_client.post_json("/auth/signout")
    await post(worker_client, channel)

    await socket.wait_for_event("disconnect")
    assert socket.count_queued_events("message:new") == 0


async def test_text_over_4000_characters_gets_a_field_error(connect_socket, worker_client, channel):
    socket = await connect_socket(worker_client)

    longest_ack = await socket.call("message:send", build_send_payload(channel, "😀" * 4000))
    too_long_ack = await socket.call("message:send", build_send_payload(channel, "a" * 4001))

    assert len(longest_ack["data"]["text"]) == 4000
    assert too_long_ack["error"]["fieldErrors"] == {"text": "too_long"}


async def test_join_acks_the_members_and_their_read_markers(
    connect_socket, post, worker_client, channel
):
    await post(worker_client, channel)
    socket = await connect_socket(worker_client)

    state = (await socket.call("join", {"threadId": channel["id"]}))["data"]

    markers = [(member["displayName"], member["readSequenceNumber"]) for member in state["members"]]
    assert state["lastSequenceNumber"] == 1
    assert markers == [("Dana Ortiz", 0), ("Jun Lee", 0), ("Mina Kim", 1)]


async def test_join_acks_the_tombstones_of_the_cached_range(
    connect_socket, post, worker_client, colleague_client, channel
):
    messages = [await post(worker_client, channel) for _ in range(3)]
    for message in messages[:2]:
        await worker_client.delete(f"/messages/{message['id']}")
    socket = await connect_socket(colleague_client)

    ack = await socket.call(
        "join", {"threadId": channel["id"], "cachedRange": {"first": 2, "last": 3}}
    )

    assert [tombstone["id"] for tombstone in ack["data"]["tombstones"]] == [messages[1]["id"]]


async def test_read_marker_reaches_the_sender(
    connect_socket, post, worker_client, colleague_client, channel
):
    await post(worker_client, channel)
    sender, reader = await connect_socket(worker_client), await connect_socket(colleague_client)

    await reader.call("message:read", {"threadId": channel["id"], "upTo": 1})

    assert await sender.wait_for_event("message:read") == {
        "threadId": channel["id"],
        "membershipId": colleague_client.membership_id,
        "upTo": 1,
    }


async def test_deletion_reaches_the_other_member(
    connect_socket, post, worker_client, colleague_client, channel
):
    message = await post(worker_client, channel)
    socket = await connect_socket(colleague_client)

    await worker_client.delete(f"/messages/{message['id']}")

    tombstone = await socket.wait_for_event("message:deleted")
    assert (tombstone["id"], tombstone["text"]) == (message["id"], "")
