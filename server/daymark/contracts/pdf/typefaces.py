"""The bundled Noto fonts, and the subset of them that a text needs."""

import unicodedata
from collections.abc import Iterable
from functools import cache
from pathlib import Path

import uharfbuzz  # type: ignore[import-untyped]  # the package ships no types

FONT_DIRECTORY = Path(__file__).parent / "fonts"

# Noto Sans covers Latin with Vietnamese, Greek, Cyrillic and Devanagari.
REGULAR_FONT = "NotoSans-Regular"
HEADING_FONT = "NotoSans-SemiBold"
JAPANESE_FONT = "NotoSansJP-Regular"
ARABIC_FONT = "NotoSansArabic-Regular"
FALLBACK_FONTS = (
    ARABIC_FONT,
    "NotoSansThai-Regular",
    "NotoSansSC-Regular",
    JAPANESE_FONT,
    "NotoSansKR-Regular",
)

KANA_CODE_POINTS = range(0x3041, 0x3100)
LAYOUT_CHARACTERS = "\n\r\t"


@cache
def load_face(font_name: str) -> uharfbuzz.Face:
    return uharfbuzz.Face(uharfbuzz.Blob.from_file_path(FONT_DIRECTORY / f"{font_name}.ttf"))


@cache
def load_code_points(font_name: str) -> frozenset[int]:
    return frozenset(load_face(font_name).unicodes)


def list_unsupported_characters(text: str) -> list[str]:
    """Return the distinct characters of `text` that no bundled font has, in order."""
    font_names = (REGULAR_FONT, *FALLBACK_FONTS)
    return [
        character
        for character in dict.fromkeys(text)
        if character not in LAYOUT_CHARACTERS
        and not any(ord(character) in load_code_points(name) for name in font_names)
    ]


def select_fallback_fonts(text: str) -> list[str]:
    """Return the fonts that `text` needs besides REGULAR_FONT, in order of priority.

    Han characters take their Japanese forms if the text has kana.
    """
    missing_code_points = set(map(ord, text)) - load_code_points(REGULAR_FONT)
    has_kana = not missing_code_points.isdisjoint(KANA_CODE_POINTS)
    candidates: Iterable[str] = (JAPANESE_FONT, *FALLBACK_FONTS) if has_kana else FALLBACK_FONTS
    font_names = []
    for font_name in candidates:
        if not missing_code_points.isdisjoint(load_code_points(font_name)):
            font_names.append(font_name)
            missing_code_points -= load_code_points(font_name)
    return font_names


def write_font_subset(font_name: str, text: str, output_directory: Path) -> Path:
    """Write the font with only the glyphs for `text`, since fpdf2 parses every glyph."""
    subset_input = uharfbuzz.SubsetInput()
    # Shaping decomposes some characters, such as Thai SARA AM, and looks up their parts.
    subset_input.unicode_set.update(map(ord, text + unicodedata.normalize("NFKD", text)))
    path = output_directory / f"{font_name}.ttf"
    path.write_bytes(uharfbuzz.subset(load_face(font_name), subset_input).blob.data)
    return path
