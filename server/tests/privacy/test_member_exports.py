from unittest.mock import AsyncMock

import pytest

from daymark.jobs import DailyJobError
from tests.helpers.corrections import approve_correction, file_missed_shift
from tests.helpers.database import record_queries
from tests.helpers.documents import run_job_on
from tests.helpers.media import list_stored_files
from tests.helpers.notifications import list_notification_types
from tests.helpers.payroll import update_settings
from tests.helpers.privacy import (
    PURGE_DAY,
    download_member_export,
    erase_account,
    list_member_exports,
    read_table,
    request_deletion,
)


async def test_export_holds_work_records_and_nothing_private(runtime, seeded_client, admin_client):
    await erase_account(runtime, seeded_client)

    names = (await download_member_export(admin_client)).namelist()

    assert {"shifts.csv", "corrections.csv", "contracts/version-1.pdf"} <= set(names)
    assert not [name for name in names if name.startswith(("account", "documents", "messages"))]


async def test_only_the_workplaces_admins_can_read_an_export(
    runtime, admin_client, worker_client, colleague_client, other_admin_client
):
    await erase_account(runtime, worker_client)
    [export] = await list_member_exports(admin_client)

    assert (await colleague_client.get("/member-exports")).status_code == 403
    assert (await colleague_client.get(f"/media/{export['mediaKey']}")).status_code == 404
    assert await list_member_exports(other_admin_client) == []


async def test_purge_time_is_fixed_at_erasure(runtime, admin_client, worker_client):
    await erase_account(runtime, worker_client)

    await update_settings(admin_client, retentionDays=730)

    [export] = await list_member_exports(admin_client)
    assert export["purgeAt"].startswith(PURGE_DAY)


async def test_later_job_leaves_the_export_as_it_is(runtime, admin_client, worker_client):
    await erase_account(runtime, worker_client)
    before = await list_member_exports(admin_client)

    await run_job_on(runtime, "2027-03-25")

    assert await list_member_exports(admin_client) == before


async def test_correction_approved_after_erasure_replaces_the_export(
    runtime, admin_client, worker_client, media_directory
):
    correction = await file_missed_shift(worker_client)
    await erase_account(runtime, worker_client)

    await approve_correction(admin_client, correction)
    await run_job_on(runtime, "2027-03-25")

    [shift] = read_table(await download_member_export(admin_client), "shifts.csv")
    assert shift["minutes"] == "240"
    assert len(list_stored_files(media_directory)) == 1


async def test_storage_failure_delays_the_export_but_not_the_erasure(
    runtime, monkeypatch, admin_client, worker_client
):
    with monkeypatch.context() as patch:
        patch.setattr(runtime.adapters.media_storage, "put", AsyncMock(side_effect=OSError))
        with pytest.raises(DailyJobError):
            await erase_account(runtime, worker_client)
    assert (await worker_client.get("/me")).status_code == 401

    await run_job_on(runtime, "2027-03-25")

    assert await list_notification_types(admin_client) == ["member_export_ready"]


async def test_list_runs_two_queries(runtime, admin_client, worker_client, colleague_client):
    await request_deletion(colleague_client)
    await erase_account(runtime, worker_client)
    assert len(await list_member_exports(admin_client)) == 2

    with record_queries(runtime) as statements:
        await list_member_exports(admin_client)

    assert len(statements) == 2
