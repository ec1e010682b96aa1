from io import BytesIO

from PIL import Image

from tests.helpers.clients import get_body


def encode_image(image, image_format, **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_jpeg(width=400, height=300, **options):
    return encode_image(Image.new("RGB", (width, height), "orange"), "JPEG", **options)


async def post_media(client, content, content_type="image/jpeg"):
    """Return the response of an upload that may fail."""
    return await client.post("/media", files={"file": ("photo.jpg", content, content_type)})


async def upload_image(client, content=None):
    """Upload `content`, by default a 400x300 JPEG, and return its key."""
    return get_body(await post_media(client, content or create_jpeg()))["key"]


def list_stored_files(media_directory):
    return [path for path in media_directory.rglob("*") if path.is_file()]
