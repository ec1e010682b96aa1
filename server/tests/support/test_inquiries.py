from uuid import uuid4

import pytest

from daymark.core.errors import ServiceUnavailableError
from daymark.support.emails import send_inquiry_emails
from tests.helpers.cli import run_cli
from tests.helpers.clients import get_error
from tests.helpers.support import send_inquiry


async def list_inquiries(client):
    return (await client.get_json("/inquiries"))["items"]


async def test_new_inquiry_is_open(worker_client):
    await send_inquiry(worker_client)

    [inquiry] = await list_inquiries(worker_client)
    assert (inquiry["status"], inquiry["answer"]) == ("open", None)


async def test_inquiry_is_emailed_to_the_operator(worker_client, email_sender):
    await send_inquiry(worker_client, "My hours are missing.")

    [email] = email_sender.emails
    assert email.to == "support@example.com"
    assert "My hours are missing." in email.body


async def test_repeated_idempotency_key_creates_one_inquiry_and_email(worker_client, email_sender):
    idempotency_key = str(uuid4())

    await send_inquiry(worker_client, idempotency_key=idempotency_key)
    await send_inquiry(worker_client, idempotency_key=idempotency_key)

    assert (len(await list_inquiries(worker_client)), len(email_sender.emails)) == (1, 1)


async def test_email_that_failed_is_sent_later(worker_client, email_sender, runtime):
    email_sender.is_failing = True
    response = await send_inquiry(worker_client)
    email_sender.is_failing = False

    await send_inquiry_emails(runtime)

    assert (response.status_code, len(email_sender.emails)) == (201, 1)


@pytest.fixture
def reject_spam(monkeypatch, email_sender):
    """The SMTP server refuses each email that contains "spam", every time."""
    send_email = email_sender.send

    async def send_unless_spam(to, subject, body):
        if "spam" in body:
            raise ServiceUnavailableError("the SMTP server")
        await send_email(to, subject, body)

    monkeypatch.setattr(email_sender, "send", send_unless_spam)


async def test_rejected_email_does_not_block_a_new_one(reject_spam, worker_client, email_sender):
    await send_inquiry(worker_client, "spam")

    await send_inquiry(worker_client, "My hours are missing.")

    assert len(email_sender.emails) == 1


async def test_rejected_email_does_not_block_the_retry_of_another(
    reject_spam, worker_client, email_sender, runtime, fake_clock
):
    email_sender.is_failing = True
    await send_inquiry(worker_client, "spam")
    fake_clock.advance(minutes=1)
    await send_inquiry(worker_client, "My hours are missing.")
    email_sender.is_failing = False

    with pytest.raises(ServiceUnavailableError):
        await send_inquiry_emails(runtime)

    assert len(email_sender.emails) == 1


async def test_blank_body_is_a_field_error(worker_client):
    assert (await send_inquiry(worker_client, "  ")).json()["fieldErrors"] == {"body": "too_short"}


async def test_admin_does_not_see_a_workers_inquiry(worker_client, admin_client):
    await send_inquiry(worker_client)

    assert await list_inquiries(admin_client) == []


async def test_21st_inquiry_of_a_day_is_429(worker_client):
    for _ in range(20):
        await send_inquiry(worker_client)

    assert get_error(await send_inquiry(worker_client)) == (429, "rate_limited")


async def test_inquiries_are_paged_newest_first(worker_client, fake_clock):
    for index in range(21):
        await send_inquiry(worker_client, str(index))
        fake_clock.advance(days=1)

    first_page = await worker_client.get_json("/inquiries")
    last_page = await worker_client.get_json("/inquiries", cursor=first_page["nextCursor"])

    bodies = [inquiry["body"] for inquiry in first_page["items"] + last_page["items"]]
    assert bodies == [str(index) for index in reversed(range(21))]
    assert last_page["nextCursor"] is None


@pytest.mark.real_commits
async def test_cli_lists_an_open_inquiry(worker_client, settings):
    inquiry = (await send_inquiry(worker_client)).json()

    assert inquiry["id"] in (await run_cli(settings, "list-inquiries")).stdout


@pytest.mark.real_commits
async def test_cli_answer_reaches_the_user(worker_client, settings):
    inquiry_id = (await send_inquiry(worker_client)).json()["id"]

    await run_cli(settings, "answer-inquiry", inquiry_id, "Please update the app.")

    [inquiry] = await list_inquiries(worker_client)
    [notification] = (await worker_client.get_json("/notifications"))["items"]
    assert (inquiry["status"], inquiry["answer"]) == ("answered", "Please update the app.")
    assert notification["target"]["type"] == "inquiry_answered"


async def test_cli_names_an_unknown_inquiry(settings):
    inquiry_id = str(uuid4())

    result = await run_cli(settings, "answer-inquiry", inquiry_id, "Hello")

    assert (result.returncode, result.stderr) == (1, f"inquiry {inquiry_id} was not found\n")
