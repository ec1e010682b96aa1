from io import BytesIO

from PIL import Image, ImageOps

from daymark.contracts.errors import ContractErrorCode
from daymark.core.errors import RuleViolationError

MAX_IMAGE_SIZE = (1200, 1200)
# A pixel is ink if it is darker than this, where 0 is black and 255 is white.
INK_THRESHOLD = 160
# A stroke spans at least this many pixels, and this share of the image's longer side.
MIN_STROKE_PIXELS = 16
MIN_STROKE_SHARE = 0.05
# A dot or a filled image is ink in most of its bounding square; a line is not.
MAX_INK_SHARE = 0.5
CROP_PADDING_PIXELS = 4


def flatten_on_white(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content)) as image:
        image.thumbnail(MAX_IMAGE_SIZE)
        background = Image.new("RGBA", image.size, "white")
        return Image.alpha_composite(background, image.convert("RGBA")).convert("L")


def extract_signature(content: bytes) -> bytes:
    """Return the ink of an uploaded signature as a cropped PNG. Refuse one without a stroke."""
    image = flatten_on_white(content)
    ink_mask = image.point(lambda luminance: 255 if luminance < INK_THRESHOLD else 0)
    left, top, right, bottom = ink_mask.getbbox() or (0, 0, 0, 0)
    span = max(right - left, bottom - top)
    ink_pixel_count = ink_mask.histogram()[255]
    is_too_short = span < max(MIN_STROKE_PIXELS, max(image.size) * MIN_STROKE_SHARE)
    if is_too_short or ink_pixel_count > MAX_INK_SHARE * min(span**2, image.width * image.height):
        raise RuleViolationError(
            ContractErrorCode.SIGNATURE_BLANK,
            f"the signature has no stroke: {ink_pixel_count} ink pixels span {span} pixels",
            field="signatureKey",
        )
    output = BytesIO()
    cropped_image = image.crop((left, top, right, bottom))
    ImageOps.expand(cropped_image, CROP_PADDING_PIXELS, fill="white").save(output, "PNG")
    return output.getvalue()
