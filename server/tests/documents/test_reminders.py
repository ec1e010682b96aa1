import asyncio

import pytest
from sqlalchemy import update

from daymark.accounts.models import User
from daymark.jobs import run_daily_job
from tests.helpers.database import execute_statement
from tests.helpers.documents import (
    create_document_type,
    list_statuses,
    patch_expiry,
    put_exemption,
    run_job_on,
    submit_document,
)
from tests.helpers.notifications import list_notification_types, list_pushes
from tests.helpers.workplaces import deactivate_member


async def test_document_14_days_from_expiry_is_expiring_with_one_push(
    runtime, push_sender, worker_client, permit_type
):
    await submit_document(worker_client, permit_type, "2027-03-24")
    await run_daily_job(runtime)
    assert await list_statuses(worker_client) == ["expiring"]
    assert len(list_pushes(push_sender, worker_client)) == 1


async def test_nothing_is_sent_before_the_lead_date(runtime, worker_client, permit):
    await run_job_on(runtime, "2027-04-24")
    assert await list_notification_types(worker_client) == []


async def test_daily_runs_send_one_reminder_per_date(runtime, email_sender, worker_client, permit):
    await run_job_on(runtime, "2027-04-25", "2027-04-26", "2027-05-08", "2027-05-09", "2027-05-10")
    expected_types = ["document_expires_today", "document_expiring"]
    assert await list_notification_types(worker_client) == expected_types
    assert len(email_sender.emails) == 2


@pytest.mark.real_commits
async def test_simultaneous_jobs_send_each_reminder_once(
    runtime, fake_clock, push_sender, email_sender, permit
):
    for expected_count, day in enumerate(["2027-04-25", "2027-05-09"], start=1):
        fake_clock.set(f"{day}T09:00Z")
        await asyncio.gather(run_daily_job(runtime), run_daily_job(runtime))
        assert len(push_sender.pushes) == len(email_sender.emails) == expected_count


async def test_missed_lead_date_is_sent_late(runtime, worker_client, permit):
    await run_job_on(runtime, "2027-04-24", "2027-04-27")
    assert await list_notification_types(worker_client) == ["document_expiring"]


async def test_only_the_later_of_two_overdue_reminders_is_sent(runtime, worker_client, permit):
    await run_job_on(runtime, "2027-05-11", "2027-05-12")
    assert await list_notification_types(worker_client) == ["document_expired"]


async def test_lead_time_of_zero_sends_one_reminder(runtime, admin_client, worker_client):
    document_type = await create_document_type(admin_client, reminderLeadDays=0)
    await submit_document(worker_client, document_type, "2027-03-11")
    await run_job_on(runtime, "2027-03-10", "2027-03-11", "2027-03-12")
    assert await list_notification_types(worker_client) == ["document_expires_today"]


async def test_renewal_stops_the_old_reminders(runtime, worker_client, permit_type, permit):
    await run_job_on(runtime, "2027-04-25")
    await submit_document(worker_client, permit_type, "2028-05-09")
    await run_job_on(runtime, "2027-05-09")
    assert await list_notification_types(worker_client) == ["document_expiring"]


async def test_corrected_expiry_gets_its_own_reminder(runtime, worker_client, permit):
    await run_job_on(runtime, "2027-04-25")
    await patch_expiry(worker_client, permit, "2027-05-30")
    await run_job_on(runtime, "2027-05-09", "2027-05-16")
    assert await list_notification_types(worker_client) == ["document_expiring"] * 2


async def test_inactive_member_gets_none(
    runtime, push_sender, email_sender, admin_client, worker_client, permit
):
    await deactivate_member(admin_client, worker_client)
    await run_job_on(runtime, "2027-04-25")
    assert push_sender.pushes == email_sender.emails == []


async def test_exempt_member_gets_none(runtime, admin_client, worker_client, permit_type, permit):
    await put_exemption(admin_client, permit_type, worker_client)
    await run_job_on(runtime, "2027-04-25")
    assert await list_notification_types(worker_client) == []


async def test_locked_account_gets_none(runtime, fake_clock, push_sender, permit_type, permit):
    fake_clock.set("2027-04-25T09:00Z")
    await execute_statement(runtime, update(User).values(deletion_requested_at=fake_clock.now()))
    await run_daily_job(runtime)
    assert push_sender.pushes == []


async def test_archived_type_sends_none(runtime, admin_client, worker_client, permit_type, permit):
    await create_document_type(admin_client, "Photo ID")
    await admin_client.post_json(f"/document-types/{permit_type['id']}/archive")
    await run_job_on(runtime, "2027-04-25")
    assert await list_notification_types(worker_client) == []


async def test_failed_push_leaves_the_inbox_entry(runtime, push_sender, worker_client, permit):
    push_sender.is_failing = True
    await run_job_on(runtime, "2027-04-25")
    assert await list_notification_types(worker_client) == ["document_expiring"]
