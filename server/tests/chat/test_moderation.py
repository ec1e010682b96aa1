from uuid import UUID

import pytest
from sqlalchemy import delete

from daymark.chat.personal_data import erase_user_messages, list_user_messages
from daymark.workplaces.models import Membership
from tests.helpers.chat import call_for_user, list_messages
from tests.helpers.clients import get_body, get_error
from tests.helpers.database import execute_statement


@pytest.fixture
async def message(post, worker_client, channel):
    return await post(worker_client, channel, "Wrong chat")


async def test_deleted_message_stays_as_a_tombstone(worker_client, channel, message):
    await worker_client.delete(f"/messages/{message['id']}")

    assert await list_messages(worker_client, channel) == [
        {**message, "text": "", "deletedBy": "sender"}
    ]


async def test_admin_removes_a_channel_message(admin_client, message):
    tombstone = get_body(await admin_client.delete(f"/messages/{message['id']}"))

    assert (tombstone["text"], tombstone["deletedBy"]) == ("", "admin")


async def test_second_deletion_changes_nothing(admin_client, worker_client, message):
    first_response = await worker_client.delete(f"/messages/{message['id']}")

    second_response = await admin_client.delete(f"/messages/{message['id']}")

    assert get_body(second_response) == get_body(first_response)


async def test_worker_cannot_delete_a_colleagues_message(colleague_client, message):
    response = await colleague_client.delete(f"/messages/{message['id']}")

    assert get_error(response) == (403, "message_not_deletable")


async def test_admin_cannot_remove_a_direct_message_to_them(post, admin_client, worker_client):
    thread = await admin_client.post_json("/threads", {"membershipId": worker_client.membership_id})
    message = await post(worker_client, thread)

    response = await admin_client.delete(f"/messages/{message['id']}")

    assert get_error(response) == (403, "message_not_deletable")


async def test_late_retry_does_not_restore_a_deleted_message(post, worker_client, channel, message):
    await worker_client.delete(f"/messages/{message['id']}")

    retried = await post(worker_client, channel, idempotencyKey=message["idempotencyKey"])

    assert (retried["id"], retried["text"]) == (message["id"], "")


async def test_report_is_emailed_to_the_operator(settings, email_sender, colleague_client, message):
    await colleague_client.post_json(f"/messages/{message['id']}/report", {"note": "Rude {0}"})

    [email] = email_sender.emails
    assert email.to == settings.support_email
    assert all(part in email.body for part in (message["id"], "Wrong chat", "Rude {0}", "Jun Lee"))


async def test_report_fails_when_its_email_fails(email_sender, colleague_client, message):
    email_sender.is_failing = True

    response = await colleague_client.post(f"/messages/{message['id']}/report", json={})

    assert get_error(response) == (503, "service_unavailable")


async def test_deleted_message_cannot_be_reported(worker_client, colleague_client, message):
    await worker_client.delete(f"/messages/{message['id']}")

    response = await colleague_client.post(f"/messages/{message['id']}/report", json={})

    assert get_error(response) == (409, "message_deleted")


@pytest.mark.usefixtures("message")
async def test_erasure_leaves_tombstones_and_other_members_messages(
    runtime, post, worker_client, colleague_client, channel
):
    await post(colleague_client, channel, "Kept")

    await call_for_user(runtime, erase_user_messages, worker_client)

    messages = await list_messages(colleague_client, channel)
    assert [(item["text"], item["deletedBy"]) for item in messages] == [
        ("", "sender"),
        ("Kept", None),
    ]


async def test_user_messages_are_their_own_undeleted_ones(
    runtime, post, worker_client, colleague_client, channel, message
):
    await post(colleague_client, channel)
    deleted = await post(worker_client, channel)
    await worker_client.delete(f"/messages/{deleted['id']}")

    messages = await call_for_user(runtime, list_user_messages, worker_client)

    assert [item.model_dump(mode="json") for item in messages] == [message]


@pytest.mark.usefixtures("message")
async def test_purging_a_membership_leaves_no_gap(runtime, worker_client, admin_client, channel):
    await execute_statement(
        runtime, delete(Membership).where(Membership.id == UUID(worker_client.membership_id))
    )

    [remaining] = await list_messages(admin_client, channel)

    assert (remaining["sequenceNumber"], remaining["senderName"]) == (1, None)
