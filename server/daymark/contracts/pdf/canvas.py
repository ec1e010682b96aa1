"""An A4 document with the text styles and blocks that a contract is made of."""

import string
import unicodedata
from dataclasses import dataclass
from pathlib import Path

from fpdf import FPDF, Align, XPos, YPos

from daymark.contracts.pdf import typefaces
from daymark.contracts.pdf.content import Row

Color = tuple[int, int, int]

INK: Color = (28, 25, 23)
SECONDARY: Color = (103, 97, 93)
ACCENT: Color = (163, 66, 0)
RULE: Color = (214, 211, 209)

# Lengths are in millimetres.
MARGIN = 22
LABEL_WIDTH = 38
ROW_PADDING = 2.2
# A heading or a row starts a new page unless this much of the current page is left.
MIN_HEADING_SPACE = 32
MIN_ROW_SPACE = 12

# A private-use character, which no contract can contain. The default alias, "{nb}", could be typed.
PAGE_COUNT_ALIAS = "\ue000"
RIGHT_TO_LEFT_CLASSES = ("R", "AL")
COMPLEX_SCRIPTS = ("ARABIC", "DEVANAGARI", "THAI")


@dataclass(frozen=True)
class TextStyle:
    font_name: str
    size: float
    line_height: float
    color: Color


TITLE = TextStyle(typefaces.HEADING_FONT, 22, 11, INK)
HEADING = TextStyle(typefaces.HEADING_FONT, 11.5, 7, ACCENT)
BODY = TextStyle(typefaces.REGULAR_FONT, 10, 5.6, INK)
LABEL = TextStyle(typefaces.REGULAR_FONT, 10, 5.6, SECONDARY)
CAPTION = TextStyle(typefaces.REGULAR_FONT, 8, 4.4, SECONDARY)


def needs_shaping(text: str) -> bool:
    return any(
        unicodedata.category(character) in ("Mn", "Mc", "Me", "Cf")
        or unicodedata.name(character, "").startswith(COMPLEX_SCRIPTS)
        for character in set(text)
    )


def has_arabic_letter(text: str) -> bool:
    return any(unicodedata.bidirectional(character) == "AL" for character in set(text))


def is_right_to_left(text: str) -> bool:
    """The first strong character sets the direction (Unicode bidirectional algorithm, P2)."""
    classes = map(unicodedata.bidirectional, text)
    first_strong = next((name for name in classes if name in ("L", *RIGHT_TO_LEFT_CLASSES)), "L")
    return first_strong in RIGHT_TO_LEFT_CLASSES


class Canvas(FPDF):
    def __init__(self, footer_text: str, page_number_template: str) -> None:
        super().__init__(format="A4")
        self._footer_text = footer_text
        self._page_number_template = page_number_template
        self.set_margin(MARGIN)
        self.set_auto_page_break(True, margin=MARGIN + 2)
        self.c_margin = 0
        self.alias_nb_pages(PAGE_COUNT_ALIAS)

    def load_fonts(self, text: str, font_directory: Path) -> None:
        """Load the glyphs for `text`. `font_directory` must exist until the output is written."""
        text += string.printable
        fallback_fonts = typefaces.select_fallback_fonts(text)
        for font_name in (typefaces.REGULAR_FONT, typefaces.HEADING_FONT, *fallback_fonts):
            self.add_font(
                font_name, fname=typefaces.write_font_subset(font_name, text, font_directory)
            )
        self.set_fallback_fonts([typefaces.REGULAR_FONT, *fallback_fonts])

    def apply_style(self, style: TextStyle, text: str) -> None:
        # With a fallback font, each space starts a new run, which triples Arabic's layout time.
        font_name = typefaces.ARABIC_FONT if has_arabic_letter(text) else style.font_name
        self.set_font(font_name, size=style.size)
        self.set_text_color(style.color)
        # Shaping makes line breaking several times slower, so only text that needs it gets it.
        self.set_text_shaping(needs_shaping(text))

    def get_alignment(self, paragraph: str, line_width: float) -> Align:
        """Right-to-left text that wraps is right-aligned. One line stays beside its label."""
        if is_right_to_left(paragraph) and self.get_string_width(paragraph) > line_width:
            return Align.R
        return Align.L

    def write_text(
        self, text: str, style: TextStyle, *, indent: float = 0, width: float = 0
    ) -> None:
        """Write wrapped text and move below it. A `width` of 0 extends to the right margin."""
        for paragraph in text.replace("\t", " ").splitlines():
            self.apply_style(style, paragraph)
            self.set_x(self.l_margin + indent)
            line_width = width or self.epw - indent
            self.multi_cell(
                line_width,
                style.line_height,
                paragraph,
                align=self.get_alignment(paragraph, line_width),
                new_x=XPos.LMARGIN,
                new_y=YPos.NEXT,
            )

    def reserve_space(self, height: float) -> None:
        if self.will_page_break(height):
            self.add_page()

    def draw_rule(self, color: Color = RULE, *, indent: float = 0, width: float = 0) -> None:
        left = self.l_margin + indent
        self.set_draw_color(color)
        self.line(left, self.y, left + (width or self.epw - indent), self.y)

    def write_heading(self, text: str, min_space: float = MIN_HEADING_SPACE) -> None:
        self.ln(6)
        self.reserve_space(min_space)
        self.write_text(text, HEADING)
        self.ln(1)

    def write_labeled_text(self, row: Row, label_width: float) -> None:
        self.reserve_space(MIN_ROW_SPACE)
        top = self.y
        self.write_text(row.label, LABEL, width=label_width)
        self.set_y(top)
        self.write_text(row.value, BODY, indent=label_width)

    def write_table(self, rows: list[Row]) -> None:
        self.draw_rule()
        for row in rows:
            self.ln(ROW_PADDING)
            self.write_labeled_text(row, LABEL_WIDTH)
            self.ln(ROW_PADDING)
            self.draw_rule()

    def footer(self) -> None:
        page_number = self._page_number_template.format(
            page=self.page_no(), page_count=PAGE_COUNT_ALIAS
        )
        self.set_y(-16)
        self.apply_style(CAPTION, self._footer_text)
        self.cell(0, CAPTION.line_height, self._footer_text, new_x=XPos.LMARGIN)
        self.cell(0, CAPTION.line_height, page_number, align=Align.R)
