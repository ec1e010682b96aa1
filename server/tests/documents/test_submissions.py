import asyncio
from uuid import UUID, uuid4

import pytest
from sqlalchemy import update

from daymark.accounts.models import User
from daymark.documents import history
from daymark.documents.personal_data import erase_member_documents, list_member_documents
from tests.helpers.clients import get_body, get_error
from tests.helpers.database import execute_statement
from tests.helpers.documents import (
    create_document_type,
    list_statuses,
    patch_expiry,
    post_document,
    put_resubmission,
    submit_document,
)
from tests.helpers.media import list_stored_files, upload_image
from tests.helpers.notifications import list_notification_types
from tests.helpers.workplaces import deactivate_member


async def list_documents(client, **params):
    return (await client.get_json("/documents", **params))["items"]


async def test_five_pages_keep_their_order(worker_client, permit_type):
    page_keys = [await upload_image(worker_client) for _ in range(5)][::-1]
    get_body(await post_document(worker_client, permit_type, page_keys))
    assert (await list_documents(worker_client))[0]["pageKeys"] == page_keys


@pytest.mark.parametrize(("page_count", "expected_code"), [(0, "too_short"), (6, "too_long")])
async def test_page_count_is_limited(worker_client, permit_type, page_count, expected_code):
    page_keys = [await upload_image(worker_client) for _ in range(page_count)]
    response = await post_document(worker_client, permit_type, page_keys)
    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"pageKeys": expected_code}


async def test_repeated_page_is_refused(worker_client, permit_type):
    page_key = await upload_image(worker_client)
    response = await post_document(worker_client, permit_type, [page_key, page_key])
    assert response.json()["fieldErrors"] == {"pageKeys": "invalid"}


async def test_refused_submission_leaves_its_pages_attachable(worker_client, permit_type):
    page_key = await upload_image(worker_client)
    response = await post_document(worker_client, permit_type, [page_key, str(uuid4())])
    assert response.status_code == 404
    assert (await post_document(worker_client, permit_type, [page_key])).status_code == 201


async def test_repeated_idempotency_key_returns_the_first_document(worker_client, permit_type):
    page_keys = [await upload_image(worker_client), await upload_image(worker_client)]
    key = str(uuid4())
    first = await post_document(worker_client, permit_type, page_keys, idempotencyKey=key)
    second = await post_document(worker_client, permit_type, page_keys, idempotencyKey=key)
    assert second.json() == first.json()
    assert len(await list_documents(worker_client)) == 1


@pytest.mark.real_commits
async def test_simultaneous_uploads_leave_one_current(worker_client, permit_type):
    await asyncio.gather(*(submit_document(worker_client, permit_type) for _ in range(3)))
    documents = await list_documents(worker_client)
    assert [document["isCurrent"] for document in documents] == [True, False, False]


async def test_history_is_paged_per_type(
    monkeypatch, admin_client, worker_client, permit_type, permit
):
    monkeypatch.setattr(history, "PAGE_SIZE", 1)
    renewal = await submit_document(worker_client, permit_type)
    await submit_document(worker_client, await create_document_type(admin_client, "Photo ID"))
    page = await worker_client.get_json("/documents", typeId=permit_type["id"])
    rest = await list_documents(worker_client, typeId=permit_type["id"], cursor=page["nextCursor"])
    assert [item["id"] for item in page["items"] + rest] == [renewal["id"], permit["id"]]


async def test_former_member_cannot_submit(admin_client, worker_client, permit_type):
    page_key = await upload_image(worker_client)
    await deactivate_member(admin_client, worker_client)
    response = await post_document(worker_client, permit_type, [page_key])
    assert get_error(response) == (403, "membership_inactive")


async def test_locked_account_cannot_submit(runtime, fake_clock, worker_client, permit_type):
    page_key = await upload_image(worker_client)
    await execute_statement(runtime, update(User).values(deletion_requested_at=fake_clock.now()))
    response = await post_document(worker_client, permit_type, [page_key])
    assert get_error(response) == (403, "account_locked")


async def test_admin_corrects_the_expiry(admin_client, worker_client, permit):
    get_body(await patch_expiry(admin_client, permit, "2027-03-12"))
    assert await list_statuses(worker_client) == ["expiring"]


async def test_replaced_document_cannot_be_changed(worker_client, permit_type, permit):
    await submit_document(worker_client, permit_type)
    response = await patch_expiry(worker_client, permit, "2028-01-01")
    assert get_error(response) == (409, "document_replaced")


async def test_repeated_resubmission_request_notifies_once(admin_client, worker_client, permit):
    await put_resubmission(admin_client, permit)
    await put_resubmission(admin_client, permit)
    assert await list_statuses(worker_client) == ["resubmission_requested"]
    assert await list_notification_types(worker_client) == ["document_resubmission_requested"]


async def test_resubmission_request_needs_a_note(admin_client, permit):
    response = await put_resubmission(admin_client, permit, note="  ")
    assert response.json()["fieldErrors"] == {"note": "too_short"}


async def test_new_upload_ends_the_request(admin_client, worker_client, permit_type, permit):
    await put_resubmission(admin_client, permit)
    await submit_document(worker_client, permit_type)
    assert await list_statuses(worker_client) == ["submitted"]


async def test_admin_cancels_the_request(admin_client, worker_client, permit):
    await put_resubmission(admin_client, permit)
    get_body(await admin_client.delete(f"/documents/{permit['id']}/resubmission"))
    assert await list_statuses(worker_client) == ["submitted"]


async def test_erasure_deletes_only_that_members_documents_and_files(
    runtime, media_directory, worker_client, colleague_client, permit_type, permit
):
    kept_document = await submit_document(colleague_client, permit_type)
    await submit_document(worker_client, permit_type, page_count=2)
    async with runtime.open_context() as context:
        await erase_member_documents(context, UUID(worker_client.membership_id))
    async with runtime.open_context() as context:
        assert await list_member_documents(context, UUID(worker_client.membership_id)) == []
    stored_keys = {path.name for path in list_stored_files(media_directory)}
    assert stored_keys == set(kept_document["pageKeys"])
