from unittest.mock import AsyncMock

import pytest

from daymark.core.database import Model
from daymark.jobs import DailyJobError
from tests.helpers.chat import get_channel, post_message
from tests.helpers.contracts import create_signed_contract
from tests.helpers.documents import run_job_on
from tests.helpers.media import list_stored_files, upload_image
from tests.helpers.payroll import close_month
from tests.helpers.privacy import (
    PURGE_DAY,
    dump_tables,
    erase_account,
    find_tables_containing,
    request_deletion,
)
from tests.helpers.workplaces import promote_member

# add_personal_data must fill every other table, so a new table fails the first test below.
TABLES_WITHOUT_SEED_DATA = {
    # Deleted with their parent rows, or expired within a day.
    "contract_proposals",
    "document_exemptions",
    "document_reminders",
    "one_time_codes",
    "overtime_carryovers",
    # Holds only a workplace's settings.
    "closed_months",
    # Filled by the erasure.
    "member_exports",
}


async def purge_account(runtime, client):
    await erase_account(runtime, client)
    await run_job_on(runtime, PURGE_DAY)


async def test_seed_data_covers_the_schema(runtime, seeded_client):
    empty_tables = {name for name, rows in (await dump_tables(runtime)).items() if not rows}

    assert empty_tables == TABLES_WITHOUT_SEED_DATA


def test_every_reference_to_a_person_has_a_deletion_rule():
    references_without_rule = [
        str(key.parent)
        for table in Model.metadata.tables.values()
        for key in table.foreign_keys
        if key.column.table.name in ("users", "memberships") and key.ondelete is None
    ]

    assert references_without_rule == []


async def test_no_table_and_no_file_holds_the_users_data(
    runtime, seeded_client, admin_client, media_directory
):
    await close_month(admin_client)

    await purge_account(runtime, seeded_client)

    user = seeded_client.user
    identifiers = [user["id"], user["email"], seeded_client.membership_id, "Mina"]
    assert await find_tables_containing(runtime, *identifiers) == set()
    assert list_stored_files(media_directory) == []


async def test_records_are_kept_on_the_day_before(runtime, seeded_client):
    await erase_account(runtime, seeded_client)

    await run_job_on(runtime, "2032-03-21")

    assert "shifts" in await find_tables_containing(runtime, seeded_client.membership_id)


async def test_colleagues_photo_is_kept(runtime, worker_client, colleague_client, media_directory):
    key = await upload_image(colleague_client)
    await post_message(runtime, colleague_client, await get_channel(colleague_client), photoKey=key)

    await purge_account(runtime, worker_client)

    assert {path.name for path in list_stored_files(media_directory)} == {key}


async def test_admins_purge_keeps_the_contract_that_they_sent(
    runtime, admin_client, worker_client, media_directory
):
    contract = await create_signed_contract(admin_client, worker_client)
    await promote_member(admin_client, worker_client)

    await purge_account(runtime, admin_client)

    assert await find_tables_containing(runtime, "Dana", admin_client.membership_id) == set()
    assert contract["pdfKey"] in {path.name for path in list_stored_files(media_directory)}


async def test_purge_of_the_last_member_empties_the_database(
    runtime, seeded_client, admin_client, media_directory
):
    await request_deletion(seeded_client)

    await purge_account(runtime, admin_client)

    assert {name for name, rows in (await dump_tables(runtime)).items() if rows} == set()
    assert list_stored_files(media_directory) == []


async def test_files_are_deleted_by_the_job_after_a_storage_failure(
    runtime, monkeypatch, seeded_client, media_directory
):
    with monkeypatch.context() as patch:
        patch.setattr(runtime.adapters.media_storage, "delete", AsyncMock(side_effect=OSError))
        with pytest.raises(DailyJobError):
            await erase_account(runtime, seeded_client)
        with pytest.raises(DailyJobError):
            await run_job_on(runtime, PURGE_DAY)

    await run_job_on(runtime, "2032-03-23")

    assert list_stored_files(media_directory) == []
