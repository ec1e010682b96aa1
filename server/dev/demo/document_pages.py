"""Drawings of photographed cards, for the demo documents."""

from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

WIDTH, HEIGHT = 900, 680
CARD_BOX = (70, 100, 830, 580)
INK = "#2B2724"
FAINT_INK = "#CFC8BE"


def draw_front(draw: ImageDraw.ImageDraw, holder_name: str, color: str) -> None:
    draw.rounded_rectangle((110, 250, 300, 490), radius=16, fill="#E6E1D8")
    draw.ellipse((163, 290, 247, 382), fill="#A79C8E")
    draw.pieslice((130, 398, 280, 580), 180, 360, fill="#A79C8E")
    draw.text((336, 250), holder_name, INK, ImageFont.load_default(50))
    draw.text((338, 318), "SPECIMEN 0000 0000", color, ImageFont.load_default(26))
    for top, length in [(382, 430), (424, 330), (466, 380)]:
        draw.rounded_rectangle((338, top, 338 + length, top + 18), radius=9, fill=FAINT_INK)


def draw_back(draw: ImageDraw.ImageDraw) -> None:
    for top, length in [(250, 660), (292, 600), (334, 420)]:
        draw.rounded_rectangle((110, top, 110 + length, top + 18), radius=9, fill=FAINT_INK)
    for index in range(42):
        left = 110 + index * 16
        draw.rectangle((left, 410, left + 3 + index * index % 11, 530), fill=INK)


def draw_card_page(title: str, holder_name: str, color: str, page_index: int) -> bytes:
    """Return a JPEG of the card's front, or of its back for a `page_index` above 0."""
    image = Image.new("RGB", (WIDTH, HEIGHT), "#B98F68")
    draw = ImageDraw.Draw(image)
    for top in range(0, HEIGHT, 46):
        draw.line([(0, top), (WIDTH, top + 22)], "#AF845D", width=4)
    left, top, right, bottom = CARD_BOX
    draw.rounded_rectangle((left + 6, top + 10, right + 6, bottom + 10), radius=34, fill="#8F6A48")
    draw.rounded_rectangle(CARD_BOX, radius=34, fill="#FBF8F2")
    header_box = (left, top, right, top + 112)
    draw.rounded_rectangle(header_box, radius=34, fill=color, corners=(True, True, False, False))
    draw.text((WIDTH / 2, top + 58), title.upper(), "white", ImageFont.load_default(46), "mm")
    if page_index == 0:
        draw_front(draw, holder_name, color)
    else:
        draw_back(draw)
    buffer = BytesIO()
    image.rotate(1.2, Image.Resampling.BILINEAR, fillcolor="#B98F68").save(buffer, "JPEG")
    return buffer.getvalue()
