import asyncio
import socket

import pytest

from daymark import jobs, scheduler
from daymark.jobs import DailyJobError, run_daily_job
from daymark.scheduler import run_scheduled_job, run_scheduler
from tests.helpers.cli import run_cli
from tests.helpers.documents import create_document_type, run_job_on, submit_document
from tests.helpers.media import list_stored_files, upload_image
from tests.helpers.notifications import list_notification_types


async def submit_expiring_document(admin_client, expires_at="2027-03-24"):
    return await submit_document(admin_client, await create_document_type(admin_client), expires_at)


@pytest.mark.parametrize(("local_time", "expected_count"), [("08:59", 0), ("09:00", 1)])
async def test_scheduled_reminders_start_at_9_in_the_workplace_zone(
    runtime, clients, fake_clock, local_time, expected_count
):
    admin_client = await clients.create_admin(time_zone="Asia/Seoul")
    await submit_expiring_document(admin_client)
    fake_clock.set(f"2027-03-11T{local_time}+09:00")
    await run_scheduled_job(runtime)
    assert len(await list_notification_types(admin_client)) == expected_count


async def test_manual_run_ignores_the_time_of_day(runtime, fake_clock, admin_client):
    await submit_expiring_document(admin_client)
    fake_clock.set("2027-03-11T00:00Z")
    await run_daily_job(runtime)
    assert await list_notification_types(admin_client) == ["document_expiring"]


async def test_scheduler_runs_the_job_at_start_up(monkeypatch, runtime):
    has_run = asyncio.Event()

    async def record_run(runtime):
        has_run.set()

    monkeypatch.setattr(scheduler, "run_scheduled_job", record_run)
    with run_scheduler(runtime):
        assert await asyncio.wait_for(has_run.wait(), timeout=10)


async def test_failed_workplace_is_rolled_back_and_stops_no_other(
    monkeypatch, runtime, admin_client, other_admin_client
):
    await submit_expiring_document(admin_client)
    await submit_expiring_document(other_admin_client)
    send_reminders = jobs.send_reminders

    async def fail_first_workplace(context, workplace):
        await send_reminders(context, workplace)
        if str(workplace.id) == admin_client.workplace_id:
            raise RuntimeError("injected failure")

    monkeypatch.setattr(jobs, "send_reminders", fail_first_workplace)
    with pytest.raises(DailyJobError, match=admin_client.workplace_id):
        await run_daily_job(runtime)
    assert await list_notification_types(admin_client) == []
    assert await list_notification_types(other_admin_client) == ["document_expiring"]


async def test_stale_uploads_are_deleted_and_pages_are_kept(runtime, media_directory, admin_client):
    document = await submit_expiring_document(admin_client)
    await upload_image(admin_client)
    await run_job_on(runtime, "2027-03-17")
    assert {path.name for path in list_stored_files(media_directory)} == set(document["pageKeys"])


@pytest.mark.real_commits
async def test_cli_exits_with_zero_when_no_step_fails(runtime, settings):
    assert (await run_cli(settings, "run-daily-job")).returncode == 0


@pytest.mark.real_commits
async def test_cli_exits_with_an_error_after_a_failed_step(settings, admin_client):
    await submit_expiring_document(admin_client, "2020-01-01")
    # A bound socket that does not listen refuses the SMTP connection.
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        smtp_settings = {"smtp_host": "127.0.0.1", "smtp_port": refusing_socket.getsockname()[1]}
        result = await run_cli(settings.model_copy(update=smtp_settings), "run-daily-job")
    assert result.returncode == 1
    assert "daily job steps failed: reminder emails" in result.stderr
