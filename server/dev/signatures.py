import math
from io import BytesIO

from PIL import Image, ImageDraw


def draw_signature_png() -> bytes:
    """Return a looping dark stroke on white, as the app's signature pad would."""
    image = Image.new("RGB", (900, 420), "white")
    points = [
        (150 + step * 2 + 45 * math.cos(step / 8), 220 + (130 - step / 2.6) * math.sin(step / 8))
        for step in range(300)
    ]
    ImageDraw.Draw(image).line(points, fill="#1C1917", width=7, joint="curve")
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()
