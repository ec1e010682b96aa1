"""Decodes an upload and encodes it again: upright, without metadata, and with a thumbnail."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from typing import TypeVar

from PIL import ExifTags, Image

from daymark.core.errors import PayloadTooLargeError, UnsupportedMediaTypeError
from daymark.media.errors import MediaErrorCode

MAX_PIXEL_COUNT = 64_000_000
# JPEG's own maximum. Row pointers and resampling kernels grow with a side, not with the area.
MAX_SIDE_PIXELS = 65_500
THUMBNAIL_SIZE = (720, 720)
JPEG_QUALITY = 85
FORMAT_BY_SIGNATURE = {b"\xff\xd8\xff": "JPEG", b"\x89PNG\r\n\x1a\n": "PNG"}

# ImageOps.exif_transpose also rewrites the other tags, and raises when one has an unusual type.
TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

# One decoded image takes up to 256 MB, so the worker count bounds memory as well as CPU.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")

ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class ProcessedImage:
    content: bytes
    thumbnail: bytes
    content_type: str
    width: int
    height: int


def detect_format(content: bytes) -> str:
    for signature, image_format in FORMAT_BY_SIGNATURE.items():
        if content.startswith(signature):
            return image_format
    raise UnsupportedMediaTypeError(
        MediaErrorCode.UNSUPPORTED_IMAGE_TYPE, "file must contain a JPEG or PNG image"
    )


def decode_image(content: bytes, image_format: str) -> Image.Image:
    try:
        # This reads the header only, so the size is checked before any pixel is allocated.
        image = Image.open(BytesIO(content), formats=[image_format])
        if image.width * image.height > MAX_PIXEL_COUNT or max(image.size) > MAX_SIDE_PIXELS:
            raise Image.DecompressionBombError
        image.load()
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except Image.DecompressionBombError:
        raise PayloadTooLargeError(
            MediaErrorCode.TOO_MANY_PIXELS,
            f"file must have at most {MAX_PIXEL_COUNT} pixels, and {MAX_SIDE_PIXELS} on a side",
        ) from None
    except Exception as error:
        # Pillow's parsers raise many built-in classes, from OSError to IndexError.
        raise UnsupportedMediaTypeError(
            MediaErrorCode.CORRUPT_IMAGE, f"file is a truncated or corrupt {image_format} image"
        ) from error
    transposition = TRANSPOSITION_BY_ORIENTATION.get(orientation)
    return image if transposition is None else image.transpose(transposition)


def convert_to_rgb(image: Image.Image) -> Image.Image:
    """Return the pixels in RGB or RGBA, without the metadata that an encoder would copy."""
    if image.mode == "I;16":
        # A direct conversion clips 16-bit samples to white instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    mode = "RGBA" if image.has_transparency_data else "RGB"
    if image.mode == mode:
        # The colour profile is needed to display wide-gamut photos correctly.
        image.info = {"icc_profile": image.info.get("icc_profile")}
        return image
    converted_image = image.convert(mode)
    converted_image.info = {}
    return converted_image


def encode_image(image: Image.Image, image_format: str) -> bytes:
    buffer = BytesIO()
    options = {"quality": JPEG_QUALITY} if image_format == "JPEG" else {}
    image.save(buffer, image_format, icc_profile=image.info.get("icc_profile"), **options)
    return buffer.getvalue()


def reencode_image(content: bytes) -> ProcessedImage:
    image_format = detect_format(content)
    image = convert_to_rgb(decode_image(content, image_format))
    width, height = image.size
    original = encode_image(image, image_format)
    image.thumbnail(THUMBNAIL_SIZE)
    return ProcessedImage(
        content=original,
        thumbnail=encode_image(image, image_format),
        content_type=Image.MIME[image_format],
        width=width,
        height=height,
    )


async def run_image_task(task: Callable[[bytes], ResultT], content: bytes) -> ResultT:
    """Run a function that decodes `content`, within the memory bound of IMAGE_EXECUTOR."""
    return await asyncio.get_running_loop().run_in_executor(IMAGE_EXECUTOR, task, content)
