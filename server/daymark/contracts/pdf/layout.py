"""The pages of a signed contract: parties, terms, signatures and a certificate."""

from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

from daymark.contracts.pdf.canvas import BODY, CAPTION, INK, LABEL, TITLE, Canvas
from daymark.contracts.pdf.content import Party, PdfContent, Row

# Lengths are in millimetres.
CLAUSE_NUMBER_WIDTH = 12
SIGNATURE_WIDTH = 76
SIGNATURE_HEIGHT = 20
SIGNATURE_SECTION_HEIGHT = 76

# The number of full-width characters that fit under a signature.
MIN_NAME_LINE_LENGTH = 20


def write_title(canvas: Canvas, title: str, subtitle: str, introduction: str) -> None:
    canvas.add_page()
    canvas.write_text(title, TITLE)
    canvas.write_text(subtitle, LABEL)
    canvas.ln(5)
    canvas.write_text(introduction, BODY)


def write_special_terms(canvas: Canvas, content: PdfContent) -> None:
    canvas.write_heading(content.labels["special_terms_heading"])
    if not content.special_terms:
        canvas.write_text(content.labels["no_special_terms"], BODY)
    for number, special_term in enumerate(content.special_terms, start=1):
        label = content.labels["special_term_number"].format(number=number)
        canvas.write_labeled_text(Row(label, special_term), CLAUSE_NUMBER_WIDTH)
        canvas.ln(2.2)


def write_signatory(canvas: Canvas, party: Party, indent: float, top: float) -> None:
    canvas.set_y(top)
    canvas.draw_rule(INK, indent=indent, width=SIGNATURE_WIDTH)
    canvas.ln(1.5)
    for text, style in ((party.name, BODY), (party.role, CAPTION), (party.note, CAPTION)):
        canvas.write_text(text, style, indent=indent, width=SIGNATURE_WIDTH)


def draw_signature(canvas: Canvas, signature_png: bytes, left: float) -> None:
    canvas.image(
        BytesIO(signature_png),
        x=left,
        y=canvas.y,
        w=SIGNATURE_WIDTH,
        h=SIGNATURE_HEIGHT,
        keep_aspect_ratio=True,
    )


def write_signatures(canvas: Canvas, content: PdfContent, signature_png: bytes) -> None:
    # The two columns are written one after the other, so no page break may fall inside them.
    name_length = max(len(content.employer.name), len(content.worker.name))
    wrapped_height = name_length // MIN_NAME_LINE_LENGTH * BODY.line_height
    canvas.write_heading(
        content.labels["signatures_heading"], SIGNATURE_SECTION_HEIGHT + wrapped_height
    )
    canvas.write_text(content.labels["agreement"], BODY)
    canvas.ln(3)
    worker_indent = canvas.epw - SIGNATURE_WIDTH
    line_top = canvas.y + SIGNATURE_HEIGHT + 1
    draw_signature(canvas, signature_png, canvas.l_margin + worker_indent)
    canvas.set_y(line_top - LABEL.line_height - 1.5)
    canvas.write_text(content.labels["employer_mark"], LABEL, width=SIGNATURE_WIDTH)
    write_signatory(canvas, content.employer, 0, line_top)
    write_signatory(canvas, content.worker, worker_indent, line_top)


def write_certificate(canvas: Canvas, content: PdfContent) -> None:
    labels = content.labels
    write_title(
        canvas, labels["certificate_title"], labels["subtitle"], labels["certificate_introduction"]
    )
    canvas.ln(6)
    canvas.write_table(content.certificate)
    canvas.write_heading(labels["hash_heading"])
    canvas.write_text(labels["terms_hash"], BODY)
    canvas.ln(2)
    canvas.write_text(labels["hash_note"], CAPTION)


def render_contract(content: PdfContent, signature_png: bytes) -> bytes:
    labels = content.labels
    canvas = Canvas(labels["footer"], labels["page_number"])
    canvas.set_title(labels["footer"])
    canvas.set_creator("Daymark")
    canvas.set_lang(content.language)
    canvas.set_creation_date(content.signed_at)
    with TemporaryDirectory() as font_directory:
        canvas.load_fonts(content.join_text(), Path(font_directory))
        write_title(canvas, labels["title"], labels["subtitle"], labels["introduction"])
        canvas.write_heading(labels["parties_heading"])
        canvas.write_table(content.parties)
        canvas.write_heading(labels["terms_heading"])
        canvas.write_table(content.terms)
        write_special_terms(canvas, content)
        write_signatures(canvas, content, signature_png)
        write_certificate(canvas, content)
        return bytes(canvas.output())
