"""A drawing of a pastry display, for the demo channel's photo."""

from io import BytesIO

from PIL import Image, ImageDraw, ImageFilter, ImageOps

WIDTH, HEIGHT = 1800, 1200
SHELF_TOPS = (470, 1000)
PASTRY_CENTERS = (330, 710, 1090, 1470)


def draw_croissant(draw: ImageDraw.ImageDraw, x: int, y: int) -> None:
    for offset, radius, color in [(118, 42, "#B8691F"), (68, 66, "#CF8330"), (0, 88, "#E39D45")]:
        for center in {x - offset, x + offset}:
            box = (center - radius * 0.72, y - radius * 1.9, center + radius * 0.72, y)
            draw.ellipse(box, fill=color, outline="#9A5417", width=5)


def draw_muffin(draw: ImageDraw.ImageDraw, x: int, y: int) -> None:
    draw.polygon([(x - 105, y - 130), (x + 105, y - 130), (x + 78, y), (x - 78, y)], "#FBF3E4")
    for offset in range(-60, 61, 30):
        draw.line([(x + offset * 1.3, y - 130), (x + offset, y)], "#E2D0B4", width=7)
    draw.chord((x - 128, y - 250, x + 128, y - 30), 172, 368, fill="#D79A55")
    for dx, dy in [(-70, 160), (-22, 208), (8, 156), (52, 200), (82, 154)]:
        draw.ellipse((x + dx - 14, y - dy - 14, x + dx + 14, y - dy + 14), fill="#4B3A70")


def draw_pastry_display() -> bytes:
    gradient = Image.linear_gradient("L").resize((WIDTH, HEIGHT))
    image = ImageOps.colorize(gradient, "#6E4A33", "#3B271B")
    draw = ImageDraw.Draw(image)
    for top in SHELF_TOPS:
        draw.ellipse((150, top - 380, WIDTH - 150, top + 60), fill="#B98958")
    image = image.filter(ImageFilter.GaussianBlur(90))
    draw = ImageDraw.Draw(image)
    for top, draw_pastry in zip(SHELF_TOPS, (draw_croissant, draw_muffin), strict=True):
        draw.rectangle((0, top, WIDTH, top + 70), fill="#DDB483")
        draw.rectangle((0, top + 70, WIDTH, top + 86), fill="#8C6238")
        for x in PASTRY_CENTERS:
            draw.rounded_rectangle((x - 170, top - 22, x + 170, top), radius=11, fill="#FFFFFF")
            draw_pastry(draw, x, top - 20)
            draw.rounded_rectangle((x - 56, top + 16, x + 56, top + 54), radius=8, fill="#2E2A27")
    buffer = BytesIO()
    image.reduce(2).save(buffer, "JPEG", quality=90)
    return buffer.getvalue()
