from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageOps, PngImagePlugin

from daymark.core.rate_limits import RateLimit
from daymark.media import routes
from daymark.media.routes import MAX_UPLOAD_BYTES
from tests.helpers.clients import get_body, get_error
from tests.helpers.media import (
    create_jpeg,
    encode_image,
    list_stored_files,
    post_media,
    upload_image,
)

HEIC_HEADER = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"


async def download_image(client, key, **params):
    return Image.open(BytesIO((await client.get(f"/media/{key}", params=params)).content))


def create_rotated_jpeg():
    """Return a 400x300 JPEG whose red left half is the top half when displayed."""
    image = Image.new("RGB", (400, 300), "blue")
    image.paste("red", (0, 0, 200, 300))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    return encode_image(image, "JPEG", exif=exif)


async def test_response_has_the_upright_size(worker_client):
    upload = get_body(await post_media(worker_client, create_rotated_jpeg()))

    assert (upload["width"], upload["height"]) == (300, 400)


@pytest.mark.parametrize("variant", ["original", "thumbnail"])
async def test_exif_rotation_is_applied(worker_client, variant):
    key = await upload_image(worker_client, create_rotated_jpeg())

    image = await download_image(worker_client, key, variant=variant)

    red, _, blue = image.getpixel((290, 10))
    assert image.size == (300, 400)
    assert red > blue


@pytest.mark.parametrize("orientation", range(1, 9))
async def test_every_orientation_is_stored_as_it_displays(worker_client, orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    content = encode_image(Image.effect_noise((4, 3), 64).convert("RGB"), "PNG", exif=exif)

    image = await download_image(worker_client, await upload_image(worker_client, content))

    assert image.tobytes() == ImageOps.exif_transpose(Image.open(BytesIO(content))).tobytes()


async def test_thumbnail_is_at_most_720_pixels(worker_client):
    key = await upload_image(worker_client, create_jpeg(2400, 1800))

    assert (await download_image(worker_client, key, variant="thumbnail")).size == (720, 540)


@pytest.mark.parametrize("variant", ["original", "thumbnail"])
async def test_jpeg_metadata_is_removed(worker_client, variant):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "secret datum"
    content = create_jpeg(exif=exif, comment="secret comment", xmp=b"<secret/>")
    key = await upload_image(worker_client, content)

    response = await worker_client.get(f"/media/{key}", params={"variant": variant})

    assert content.count(b"secret") == 3
    assert b"secret" not in response.content


async def test_png_metadata_is_removed(worker_client):
    png_info = PngImagePlugin.PngInfo()
    png_info.add_text("Location", "secret")
    content = encode_image(Image.new("RGB", (10, 10)), "PNG", pnginfo=png_info)

    key = await upload_image(worker_client, content)

    assert b"secret" not in (await worker_client.get(f"/media/{key}")).content


@pytest.mark.parametrize(
    ("image", "image_format", "expected_pixel"),
    [
        (Image.new("RGBA", (8, 8), (1, 2, 3, 0)), "PNG", (1, 2, 3, 0)),
        (Image.new("I;16", (8, 8), 0x8000), "PNG", (128, 128, 128)),
        (Image.new("CMYK", (8, 8), (0, 0, 0, 255)), "JPEG", (0, 0, 0)),
    ],
    ids=["transparent", "16-bit", "CMYK"],
)
async def test_pixel_values_are_kept(worker_client, image, image_format, expected_pixel):
    key = await upload_image(worker_client, encode_image(image, image_format))

    assert (await download_image(worker_client, key)).getpixel((0, 0)) == expected_pixel


async def test_type_is_read_from_the_bytes(worker_client):
    content = encode_image(Image.new("RGB", (10, 10)), "PNG")
    upload = get_body(await post_media(worker_client, content, "image/jpeg"))

    response = await worker_client.get(f"/media/{upload['key']}")

    assert response.headers["Content-Type"] == "image/png"


@pytest.mark.parametrize(
    "content",
    [HEIC_HEADER, b"%PDF-1.7", encode_image(Image.new("P", (1, 1)), "GIF"), b""],
    ids=["HEIC", "PDF", "GIF", "empty"],
)
async def test_other_type_sent_as_jpeg_is_415(worker_client, content):
    assert get_error(await post_media(worker_client, content)) == (415, "unsupported_image_type")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
async def test_truncated_image_is_refused(worker_client, media_directory, image_format):
    content = encode_image(Image.effect_noise((200, 200), 64), image_format)

    response = await post_media(worker_client, content[: len(content) // 2])

    assert get_error(response) == (415, "corrupt_image")
    assert list_stored_files(media_directory) == []


@pytest.mark.parametrize("size", [(8001, 8000), (20_000, 10_000)])
async def test_image_over_64_megapixels_is_413(worker_client, size):
    content = encode_image(Image.new("1", size), "PNG")

    assert get_error(await post_media(worker_client, content)) == (413, "too_many_pixels")


async def test_file_of_exactly_10_mb_is_accepted(worker_client):
    response = await post_media(worker_client, create_jpeg().ljust(10 * 1024 * 1024, b"\0"))

    assert response.status_code == 201


@pytest.mark.parametrize("excess_bytes", [1, 1024 * 1024])
async def test_file_over_10_mb_is_413(worker_client, excess_bytes):
    content = create_jpeg().ljust(MAX_UPLOAD_BYTES + excess_bytes, b"\0")

    assert (await post_media(worker_client, content)).status_code == 413


async def test_upload_needs_a_session(anonymous_client):
    assert (await post_media(anonymous_client, create_jpeg())).status_code == 401


async def test_uploads_are_rate_limited_per_user(monkeypatch, worker_client, colleague_client):
    monkeypatch.setattr(routes, "UPLOAD_LIMIT", RateLimit("upload", 1, routes.UPLOAD_LIMIT.window))
    await upload_image(worker_client)

    assert (await post_media(worker_client, create_jpeg())).status_code == 429
    assert (await post_media(colleague_client, create_jpeg())).status_code == 201
