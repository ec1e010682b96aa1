from unittest.mock import AsyncMock

import pytest

from daymark.core.errors import ServiceUnavailableError
from daymark.documents import reminder_emails
from daymark.jobs import DailyJobError
from tests.helpers.documents import run_job_on, submit_document


async def run_job_with_smtp_failure(runtime, day):
    runtime.adapters.email_sender.is_failing = True
    with pytest.raises(DailyJobError, match="reminder emails"):
        await run_job_on(runtime, day)
    runtime.adapters.email_sender.is_failing = False


async def test_only_the_body_names_the_document(runtime, email_sender, worker_client, permit):
    await run_job_on(runtime, "2027-04-25")
    (email,) = email_sender.emails
    assert email.to == worker_client.user["email"]
    assert email.subject == "A document for Juniper Café expires soon"
    assert '"Work permit" at Juniper Café expires on May 9, 2027.' in email.body


async def test_failed_email_is_retried_once(runtime, email_sender, push_sender, permit):
    await run_job_with_smtp_failure(runtime, "2027-04-25")
    await run_job_on(runtime, "2027-04-26", "2027-04-27")
    assert len(email_sender.emails) == len(push_sender.pushes) == 1


async def test_failed_email_is_dropped_after_a_renewal(
    runtime, email_sender, worker_client, permit_type, permit
):
    await run_job_with_smtp_failure(runtime, "2027-04-25")
    await submit_document(worker_client, permit_type, "2028-05-09")
    await run_job_on(runtime, "2027-04-26")
    assert email_sender.emails == []


async def test_failed_email_is_replaced_by_the_later_reminder(runtime, email_sender, permit):
    await run_job_with_smtp_failure(runtime, "2027-05-08")
    await run_job_on(runtime, "2027-05-09")
    (email,) = email_sender.emails
    assert email.subject.endswith("expires today")


async def test_failed_email_is_dropped_after_seven_days(runtime, email_sender, permit):
    await run_job_with_smtp_failure(runtime, "2027-04-25")
    await run_job_on(runtime, "2027-05-02")
    assert email_sender.emails == []


async def test_rejected_address_does_not_block_later_emails(
    monkeypatch, runtime, email_sender, colleague_client, permit_type, permit
):
    monkeypatch.setattr(reminder_emails, "MAX_CONSECUTIVE_FAILURES", 1)
    await submit_document(colleague_client, permit_type, "2027-05-10")
    await run_job_with_smtp_failure(runtime, "2027-04-25")
    email_sender.send = AsyncMock(side_effect=ServiceUnavailableError("the SMTP server"))
    with pytest.raises(DailyJobError):
        await run_job_on(runtime, "2027-04-26")
    assert [call.args[0] for call in email_sender.send.await_args_list] == [
        colleague_client.user["email"]
    ]
