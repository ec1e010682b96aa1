import asyncio

import pytest

from daymark.jobs import DailyJobError, run_daily_job
from daymark.privacy import erasure
from tests.helpers.attendance import create_shift, get_month_records
from tests.helpers.chat import get_channel, list_messages, post_message
from tests.helpers.clients import get_error
from tests.helpers.contracts import create_draft, create_sent_contract, list_contracts
from tests.helpers.documents import run_job_on
from tests.helpers.media import list_stored_files
from tests.helpers.notifications import list_notification_types
from tests.helpers.payroll import get_payroll
from tests.helpers.privacy import (
    ERASURE_DAY,
    cancel_deletion,
    erase_account,
    find_tables_containing,
    list_member_exports,
    request_deletion,
)


async def is_signed_in(client):
    return (await client.get("/me")).is_success


async def test_account_outlives_the_last_second_of_14_days(runtime, worker_client, fake_clock):
    await request_deletion(worker_client)
    fake_clock.advance(days=14, seconds=-1)

    await run_daily_job(runtime)

    assert await is_signed_in(worker_client)


async def test_cancelled_request_erases_nothing(runtime, worker_client):
    await request_deletion(worker_client)
    await cancel_deletion(worker_client)

    await run_job_on(runtime, ERASURE_DAY)

    assert await is_signed_in(worker_client)


async def test_erasure_leaves_no_user_id_or_email(runtime, seeded_client):
    await erase_account(runtime, seeded_client)

    user = seeded_client.user
    assert await find_tables_containing(runtime, user["id"], user["email"]) == set()


async def test_erasure_keeps_the_users_text_only_in_work_records(runtime, seeded_client):
    await erase_account(runtime, seeded_client)

    assert await find_tables_containing(runtime, "Mina") == {
        "memberships",
        "correction_requests",
        "contracts",
        "audit_entries",
        "media_files",  # The export's file name.
    }


async def test_erasure_keeps_only_the_contract_files_and_the_export(
    runtime, seeded_client, admin_client, media_directory
):
    await erase_account(runtime, seeded_client)

    [contract] = await list_contracts(admin_client)
    [export] = await list_member_exports(admin_client)
    expected = {contract["pdfKey"], contract["signatureKey"], export["mediaKey"]}
    assert {path.name for path in list_stored_files(media_directory)} == expected


async def test_erasure_leaves_past_month_totals_unchanged(runtime, seeded_client, admin_client):
    before = await get_payroll(admin_client)

    await erase_account(runtime, seeded_client)

    after = await get_payroll(admin_client)
    totals = ("totalMinutes", "nightMinutes", "overtimeMinutes", "estimatedPay", "dailyTotals")
    assert before["estimatedPay"] == 14800
    assert [after[name] for name in totals] == [before[name] for name in totals]


async def test_erasure_leaves_a_colleagues_records_unchanged(
    runtime, seeded_client, colleague_client
):
    await create_shift(runtime, colleague_client, "2027-02-09T09:00", "2027-02-09T12:00")
    before = await get_month_records(colleague_client, "2027-02")

    await erase_account(runtime, seeded_client)

    assert await get_month_records(colleague_client, "2027-02") == before


async def test_colleagues_comment_outlives_its_parent(runtime, worker_client, colleague_client):
    channel = await get_channel(worker_client)
    parent = await post_message(runtime, worker_client, channel, "Who covers Friday?")
    await post_message(runtime, colleague_client, channel, "I do", parentId=parent["id"])

    await erase_account(runtime, worker_client)

    messages = await list_messages(colleague_client, channel)
    assert {message["text"] for message in messages} == {"", "I do"}


async def test_offer_is_withdrawn_and_draft_deleted(runtime, admin_client, worker_client):
    await create_sent_contract(admin_client, worker_client)
    await create_draft(admin_client, worker_client)

    await erase_account(runtime, worker_client)

    assert [contract["status"] for contract in await list_contracts(admin_client)] == ["withdrawn"]


async def test_email_starts_a_new_account_afterwards(runtime, clients, worker_client):
    await erase_account(runtime, worker_client)

    client = await clients.sign_in(worker_client.user["email"])

    assert (await client.get_json("/me"))["memberships"] == []


async def test_member_gained_by_a_last_admin_becomes_a_former_member(
    runtime, clients, admin_client
):
    await request_deletion(admin_client)
    worker_client = await clients.create_worker(admin_client)

    await run_job_on(runtime, ERASURE_DAY)

    [membership] = (await worker_client.get_json("/me"))["memberships"]
    assert (membership["active"], membership["role"]) == (False, "worker")


async def test_workplace_without_an_admin_cannot_be_joined(
    runtime, clients, admin_client, fake_clock
):
    await request_deletion(admin_client)
    fake_clock.advance(days=13)
    await admin_client.post_json("/workplaces/invite-code")
    [membership] = (await admin_client.get_json("/me"))["memberships"]
    await run_job_on(runtime, ERASURE_DAY)

    body = {"inviteCode": membership["workplace"]["inviteCode"]}
    response = await (await clients.create_user()).post("/workplaces/join", json=body)

    assert get_error(response) == (422, "invite_code_expired")


async def test_one_users_failure_does_not_hold_back_another(
    runtime, monkeypatch, worker_client, colleague_client
):
    async def fail_for_worker(context, user):
        if str(user.id) == worker_client.user["id"]:
            raise RuntimeError("simulated failure")

    monkeypatch.setattr(erasure, "erase_user_messages", fail_for_worker)
    await request_deletion(colleague_client)

    with pytest.raises(DailyJobError):
        await erase_account(runtime, worker_client)

    assert [await is_signed_in(worker_client), await is_signed_in(colleague_client)] == [
        True,
        False,
    ]


@pytest.mark.real_commits
async def test_simultaneous_jobs_leave_one_export_and_one_notification(
    runtime, fake_clock, admin_client, worker_client, media_directory
):
    await request_deletion(worker_client)
    fake_clock.advance(days=14)

    await asyncio.gather(*(run_daily_job(runtime) for _ in range(3)))

    assert len(list_stored_files(media_directory)) == 1
    assert await list_notification_types(admin_client) == ["member_export_ready"]
