import pytest
from PIL import Image

from daymark.chat.personal_data import erase_user_messages
from tests.helpers.chat import call_for_user, get_error_code, list_messages
from tests.helpers.media import create_jpeg, list_stored_files, upload_image

EXIF_ORIENTATION_TAG = 0x0112


@pytest.fixture
async def photo_key(worker_client):
    return await upload_image(worker_client)


async def get_photo_status(client, photo_key):
    return (await client.get(f"/media/{photo_key}")).status_code


async def test_channel_photo_is_readable_by_the_workplace_only(
    post, worker_client, colleague_client, other_admin_client, channel, photo_key
):
    await post(worker_client, channel, "", photoKey=photo_key)

    assert await get_photo_status(colleague_client, photo_key) == 200
    assert await get_photo_status(other_admin_client, photo_key) == 404


async def test_admin_cannot_read_the_photo_of_a_direct_thread_of_others(
    post, admin_client, worker_client, colleague_client, direct_thread, photo_key
):
    await post(worker_client, direct_thread, photoKey=photo_key)

    assert await get_photo_status(colleague_client, photo_key) == 200
    assert await get_photo_status(admin_client, photo_key) == 404


async def test_attaching_the_key_of_another_user_is_refused(
    post, colleague_client, channel, photo_key
):
    code = await get_error_code(post(colleague_client, channel, photoKey=photo_key))

    assert code == "not_found"
    assert await get_photo_status(colleague_client, photo_key) == 404


async def test_refused_message_leaves_no_gap(post, colleague_client, channel, photo_key):
    await get_error_code(post(colleague_client, channel, photoKey=photo_key))

    assert (await post(colleague_client, channel))["sequenceNumber"] == 1


async def test_retry_of_a_photo_message_returns_the_stored_one(
    post, worker_client, channel, photo_key
):
    message = await post(worker_client, channel, photoKey=photo_key)

    await post(worker_client, channel, photoKey=photo_key, idempotencyKey=message["idempotencyKey"])

    assert await list_messages(worker_client, channel) == [message]


async def test_rotated_photo_has_its_upright_aspect_ratio(post, worker_client, channel):
    exif = Image.Exif()
    exif[EXIF_ORIENTATION_TAG] = 6
    photo_key = await upload_image(worker_client, create_jpeg(400, 300, exif=exif))

    message = await post(worker_client, channel, photoKey=photo_key)

    assert message["photoAspectRatio"] == 300 / 400


async def test_deleting_a_message_deletes_its_photo(
    post, media_directory, worker_client, channel, photo_key
):
    message = await post(worker_client, channel, photoKey=photo_key)

    response = await worker_client.delete(f"/messages/{message['id']}")

    assert response.json()["photoKey"] is None
    assert list_stored_files(media_directory) == []


async def test_erasure_deletes_the_users_photos(
    runtime, post, media_directory, worker_client, direct_thread, photo_key
):
    await post(worker_client, direct_thread, photoKey=photo_key)

    await call_for_user(runtime, erase_user_messages, worker_client)

    assert list_stored_files(media_directory) == []
