import asyncio
from datetime import date
from uuid import UUID, uuid4

import pytest

from daymark.notifications.contents import CorrectionRequested, InquiryAnswered, MonthClosed
from daymark.notifications.service import notify_user
from tests.helpers.database import record_queries
from tests.helpers.notifications import (
    list_notification_types,
    list_notifications,
    list_pushes,
    send_notification,
)
from tests.helpers.workplaces import deactivate_member

MONTH_CLOSED = MonthClosed(month="2027-02")


async def test_push_data_has_the_type_the_workplace_and_the_target_ids(
    runtime, push_sender, admin_client, worker_client
):
    correction_id = uuid4()
    content = CorrectionRequested(
        correction_id=correction_id,
        membership_id=worker_client.membership_id,
        shift_date=date(2027, 3, 9),
    )

    await send_notification(runtime, [admin_client], content)

    [notification] = await list_notifications(admin_client)
    [push] = list_pushes(push_sender, admin_client)
    assert push.data == {
        "type": "correction_requested",
        "workplaceId": admin_client.workplace_id,
        "notificationId": notification["id"],
        "membershipId": worker_client.membership_id,
        "correctionId": str(correction_id),
        "shiftDate": "2027-03-09",
    }


async def test_target_names_the_recipient_when_the_content_names_no_member(runtime, worker_client):
    await send_notification(runtime, [worker_client], MONTH_CLOSED)

    [notification] = await list_notifications(worker_client)
    assert notification["target"]["membershipId"] == worker_client.membership_id


async def test_socket_event_equals_the_inbox_entry(runtime, connect_socket, worker_client):
    socket = await connect_socket(worker_client)

    await send_notification(runtime, [worker_client], MONTH_CLOSED)

    assert [await socket.wait_for_event("notification:new")] == await list_notifications(
        worker_client
    )


async def test_deactivated_member_gets_no_push(runtime, push_sender, admin_client, worker_client):
    await deactivate_member(admin_client, worker_client)

    await send_notification(runtime, [worker_client], MONTH_CLOSED)

    assert push_sender.pushes == []


async def test_user_without_a_workplace_is_notified(runtime, push_sender, clients):
    client = await clients.create_user()

    async with runtime.open_context() as context:
        await notify_user(context, UUID(client.user["id"]), InquiryAnswered(inquiry_id=uuid4()))

    assert await list_notification_types(client) == ["inquiry_answered"]
    assert "workplaceId" not in list_pushes(push_sender, client)[0].data


async def test_rolled_back_transaction_sends_nothing(runtime, push_sender, worker_client):
    async def notify_and_fail():
        async with runtime.open_context() as context:
            content = InquiryAnswered(inquiry_id=uuid4())
            await notify_user(context, UUID(worker_client.user["id"]), content)
            raise RuntimeError

    with pytest.raises(RuntimeError):
        await notify_and_fail()

    assert await list_notifications(worker_client) == []
    assert push_sender.pushes == []


async def test_failing_sender_leaves_the_unread_count(runtime, push_sender, worker_client):
    push_sender.is_failing = True

    await send_notification(runtime, [worker_client], MONTH_CLOSED)

    assert (await worker_client.get_json("/notifications"))["unreadCount"] == 1


async def test_blocked_push_delays_neither_the_caller_nor_other_pushes(
    runtime, push_sender, monkeypatch, worker_client, colleague_client
):
    release_event = asyncio.Event()
    send = push_sender.send

    async def send_or_block(user_id, *args):
        if str(user_id) == worker_client.user["id"]:
            await release_event.wait()
        await send(user_id, *args)

    monkeypatch.setattr(push_sender, "send", send_or_block)

    await send_notification(runtime, [worker_client, colleague_client], MONTH_CLOSED)

    assert [str(push.user_id) for push in push_sender.pushes] == [colleague_client.user["id"]]
    release_event.set()


async def test_notifying_several_members_inserts_in_one_statement(
    runtime, admin_client, worker_client, colleague_client
):
    recipient_clients = [admin_client, worker_client, colleague_client]

    with record_queries(runtime) as statements:
        await send_notification(runtime, recipient_clients, MONTH_CLOSED)

    # The test helper loads each membership; notify adds one INSERT and one SELECT.
    assert len(statements) == len(recipient_clients) + 2
