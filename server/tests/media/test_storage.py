from unittest.mock import AsyncMock
from uuid import UUID

import pytest
from sqlalchemy import delete, select

from daymark.core.errors import NotFoundError, ServiceUnavailableError
from daymark.media import service
from daymark.media.deletion import delete_expired_files, delete_files
from daymark.media.downloads import format_content_disposition
from daymark.media.models import MediaFile
from daymark.workplaces.models import Membership
from tests.helpers.clients import get_error
from tests.helpers.database import execute_statement, fetch_scalars
from tests.helpers.media import create_jpeg, list_stored_files, post_media, upload_image

STORAGE_ERROR = ServiceUnavailableError("media storage")


async def store_pdf(context, scope):
    return await service.store_file(
        context, b"%PDF-1.7", content_type="application/pdf", file_name="a.pdf", scope=scope
    )


async def delete_key(runtime, key):
    async with runtime.open_context() as context:
        await delete_files(context, [UUID(key)])


async def run_cleanup(runtime):
    async with runtime.open_context() as context:
        await delete_expired_files(context)


async def test_server_made_file_downloads_under_its_name(runtime, member_scope, worker_client):
    async with runtime.open_context() as context:
        pdf = await store_pdf(context, member_scope)

    response = await worker_client.get(f"/media/{pdf.key}")

    assert (response.content, response.headers["Content-Type"]) == (b"%PDF-1.7", "application/pdf")
    assert 'filename="a.pdf"' in response.headers["Content-Disposition"]


async def test_server_made_file_has_no_thumbnail(runtime, member_scope, worker_client):
    async with runtime.open_context() as context:
        pdf = await store_pdf(context, member_scope)

    response = await worker_client.get(f"/media/{pdf.key}", params={"variant": "thumbnail"})

    assert response.status_code == 404


async def test_file_of_a_rolled_back_transaction_expires(
    runtime, fake_clock, media_directory, member_scope
):
    async with runtime.open_context() as context:
        await store_pdf(context, member_scope)
        await context.session.rollback()
    fake_clock.advance(days=7)

    await run_cleanup(runtime)

    assert list_stored_files(media_directory) == []


@pytest.mark.parametrize(("hours", "expected_file_count"), [(7 * 24 - 1, 2), (7 * 24, 0)])
async def test_unattached_upload_is_deleted_after_7_days(
    runtime, fake_clock, media_directory, worker_client, hours, expected_file_count
):
    await upload_image(worker_client)
    fake_clock.advance(hours=hours)

    await run_cleanup(runtime)

    assert len(list_stored_files(media_directory)) == expected_file_count


async def test_attached_file_does_not_expire(
    runtime, fake_clock, attach_photo, workplace_scope, worker_client
):
    key = await attach_photo(workplace_scope)
    fake_clock.advance(days=30)

    await run_cleanup(runtime)

    assert (await worker_client.get(f"/media/{key}")).status_code == 200


async def test_deletion_removes_the_row_and_its_files(
    runtime, media_directory, attach_photo, workplace_scope
):
    await delete_key(runtime, await attach_photo(workplace_scope))

    assert list_stored_files(media_directory) == []
    assert await fetch_scalars(runtime, select(MediaFile)) == []


async def test_file_is_revoked_even_if_storage_fails_to_delete_it(
    runtime, monkeypatch, attach_photo, attach_key, workplace_scope, worker_client
):
    key = await attach_photo(workplace_scope)
    monkeypatch.setattr(runtime.adapters.media_storage, "delete", AsyncMock(side_effect=OSError))

    await delete_key(runtime, key)

    assert (await worker_client.get(f"/media/{key}")).status_code == 404
    with pytest.raises(NotFoundError):
        await attach_key(worker_client, key, workplace_scope)


async def test_cleanup_retries_a_failed_deletion(
    runtime, monkeypatch, media_directory, attach_photo, workplace_scope
):
    key = await attach_photo(workplace_scope)
    with monkeypatch.context() as patch:
        patch.setattr(runtime.adapters.media_storage, "delete", AsyncMock(side_effect=OSError))
        await delete_key(runtime, key)

    await run_cleanup(runtime)

    assert list_stored_files(media_directory) == []


async def test_cleanup_reports_a_storage_failure(runtime, monkeypatch, fake_clock, worker_client):
    await upload_image(worker_client)
    fake_clock.advance(days=7)
    storage = runtime.adapters.media_storage
    monkeypatch.setattr(storage, "delete", AsyncMock(side_effect=STORAGE_ERROR))

    with pytest.raises(ServiceUnavailableError):
        await run_cleanup(runtime)


async def test_cleanup_deletes_the_files_of_a_purged_membership(
    runtime, media_directory, attach_photo, member_scope, pair_scope
):
    await attach_photo(member_scope)
    await attach_photo(pair_scope)
    await execute_statement(runtime, delete(Membership).filter_by(id=member_scope.membership_id))

    await run_cleanup(runtime)

    assert list_stored_files(media_directory) == []


async def test_storage_failure_makes_the_upload_503(runtime, monkeypatch, worker_client):
    monkeypatch.setattr(runtime.adapters.media_storage, "put", AsyncMock(side_effect=STORAGE_ERROR))

    response = await post_media(worker_client, create_jpeg())

    assert get_error(response) == (503, "service_unavailable")


@pytest.mark.real_commits
async def test_no_connection_is_held_while_an_image_is_processed(
    runtime, monkeypatch, worker_client
):
    connection_counts = []
    reencode_image = service.reencode_image

    def record_connection_count(content):
        connection_counts.append(runtime.engine.pool.checkedout())
        return reencode_image(content)

    monkeypatch.setattr(service, "reencode_image", record_connection_count)

    await upload_image(worker_client)

    assert connection_counts == [0]


@pytest.mark.parametrize(
    ("file_name", "expected_ascii_name", "expected_encoded_name"),
    [
        ("March 2027.csv", "March 2027.csv", "March%202027.csv"),
        ("행복.csv", "__.csv", "%ED%96%89%EB%B3%B5.csv"),
        ('a"b\r\n/c.pdf', "a_b___c.pdf", "a_b___c.pdf"),
    ],
)
def test_content_disposition(file_name, expected_ascii_name, expected_encoded_name):
    assert format_content_disposition(file_name) == (
        f"attachment; filename=\"{expected_ascii_name}\"; filename*=UTF-8''{expected_encoded_name}"
    )
