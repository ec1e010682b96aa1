from dataclasses import replace
from uuid import UUID, uuid4

import pytest
from sqlalchemy import insert

from daymark.accounts.models import User
from daymark.core.i18n import Language
from daymark.notifications.chat_push import ChatPush, push_chat_message, render_chat_text
from tests.helpers.database import execute_statement, record_queries
from tests.helpers.notifications import list_notifications, set_category

PUSH = ChatPush(
    workplace_id=uuid4(),
    thread_id=uuid4(),
    parent_id=None,
    channel_name=None,
    sender_name="Jun Lee",
    text="Running late",
)


async def send_chat_push(runtime, user_ids):
    async with runtime.open_context() as context:
        await push_chat_message(context, user_ids, PUSH)


@pytest.mark.parametrize(
    ("changes", "expected_text"),
    [
        ({}, ("Jun Lee", "Running late")),
        ({"channel_name": "Juniper Café"}, ("Juniper Café", "Jun Lee: Running late")),
        ({"text": ""}, ("Jun Lee", "Sent a photo")),
        ({"text": "가" * 4000}, ("Jun Lee", "가" * 200 + "…")),
    ],
    ids=["direct", "channel", "photo", "long"],
)
def test_push_text(changes, expected_text):
    assert render_chat_text(replace(PUSH, **changes), Language.EN) == expected_text


async def test_push_names_the_thread_and_skips_the_inbox(runtime, push_sender, worker_client):
    await send_chat_push(runtime, [UUID(worker_client.user["id"])])

    assert push_sender.pushes[0].data == {
        "type": "chat_message",
        "workplaceId": str(PUSH.workplace_id),
        "threadId": str(PUSH.thread_id),
    }
    assert await list_notifications(worker_client) == []


async def test_user_with_messages_disabled_gets_no_push(runtime, push_sender, worker_client):
    await set_category(worker_client, "messages", is_enabled=False)

    await send_chat_push(runtime, [UUID(worker_client.user["id"])])

    assert push_sender.pushes == []


async def test_200_recipients_take_one_query(runtime, fake_clock, push_sender):
    user_ids = [uuid4() for _ in range(200)]
    columns = {"language": Language.EN, "created_at": fake_clock.now()}
    rows = [{"id": user_id, "email": f"{user_id}@example.com", **columns} for user_id in user_ids]
    await execute_statement(runtime, insert(User).values(rows))

    with record_queries(runtime) as statements:
        await send_chat_push(runtime, user_ids)

    assert (len(statements), len(push_sender.pushes)) == (1, 200)
