import asyncio
from uuid import uuid4

import pytest

from daymark.core.errors import ConflictError, NotFoundError
from tests.helpers.clients import get_body
from tests.helpers.media import upload_image
from tests.helpers.workplaces import deactivate_member, patch_member, promote_member


async def list_statuses(key, *clients):
    return [(await client.get(f"/media/{key}")).status_code for client in clients]


async def test_unattached_upload_is_readable_by_its_uploader_only(worker_client, admin_client):
    key = await upload_image(worker_client)

    assert await list_statuses(key, worker_client, admin_client) == [200, 404]


async def test_download_needs_a_session(worker_client, anonymous_client):
    key = await upload_image(worker_client)

    assert await list_statuses(key, anonymous_client) == [401]


async def test_unknown_key_is_404(worker_client):
    assert await list_statuses(uuid4(), worker_client) == [404]


async def test_download_is_cached_privately_per_session(worker_client):
    response = await worker_client.get(f"/media/{await upload_image(worker_client)}")

    assert response.headers["Cache-Control"].startswith("private")
    assert response.headers["Vary"] == "Authorization"


async def test_workplace_file_is_readable_by_its_members_only(
    attach_photo, workplace_scope, colleague_client, other_admin_client
):
    key = await attach_photo(workplace_scope)

    assert await list_statuses(key, colleague_client, other_admin_client) == [200, 404]


async def test_deactivated_uploader_loses_a_workplace_file(
    attach_photo, workplace_scope, admin_client, worker_client
):
    key = await attach_photo(workplace_scope)

    await deactivate_member(admin_client, worker_client)

    assert await list_statuses(key, worker_client) == [404]


async def test_pair_file_is_hidden_from_admins(
    attach_photo, pair_scope, worker_client, colleague_client, admin_client
):
    key = await attach_photo(pair_scope)

    statuses = await list_statuses(key, worker_client, colleague_client, admin_client)

    assert statuses == [200, 200, 404]


async def test_pair_file_stays_with_the_active_member(
    attach_photo, pair_scope, worker_client, colleague_client, admin_client
):
    key = await attach_photo(pair_scope)

    await deactivate_member(admin_client, worker_client)

    assert await list_statuses(key, worker_client, colleague_client) == [404, 200]


async def test_member_file_is_readable_by_the_member_and_their_admins(
    attach_photo, member_scope, worker_client, admin_client, colleague_client, other_admin_client
):
    key = await attach_photo(member_scope)

    assert await list_statuses(key, worker_client, admin_client) == [200, 200]
    assert await list_statuses(key, colleague_client, other_admin_client) == [404, 404]


async def test_former_member_keeps_their_own_file(
    attach_photo, member_scope, admin_client, worker_client
):
    key = await attach_photo(member_scope)

    await deactivate_member(admin_client, worker_client)

    assert await list_statuses(key, worker_client) == [200]


@pytest.mark.parametrize("change", [{"role": "worker"}, {"active": False}])
async def test_former_admin_loses_a_member_file(
    attach_photo, member_scope, admin_client, colleague_client, change
):
    key = await attach_photo(member_scope)
    await promote_member(admin_client, colleague_client)

    get_body(await patch_member(admin_client, colleague_client, **change))

    assert await list_statuses(key, colleague_client) == [404]


async def test_only_the_uploader_attaches(attach_key, workplace_scope, worker_client, admin_client):
    key = await upload_image(worker_client)

    with pytest.raises(NotFoundError):
        await attach_key(admin_client, key, workplace_scope)


async def test_attached_file_cannot_get_a_wider_scope(
    attach_photo, attach_key, member_scope, workplace_scope, worker_client
):
    key = await attach_photo(member_scope)

    with pytest.raises(ConflictError):
        await attach_key(worker_client, key, workplace_scope)


@pytest.mark.real_commits
async def test_one_of_two_simultaneous_attachments_wins(attach_key, workplace_scope, worker_client):
    key = await upload_image(worker_client)

    results = await asyncio.gather(
        attach_key(worker_client, key, workplace_scope),
        attach_key(worker_client, key, workplace_scope),
        return_exceptions=True,
    )

    assert [type(result) for result in results if result] == [ConflictError]
