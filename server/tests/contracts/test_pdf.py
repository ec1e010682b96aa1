import pypdfium2
import pytest
from babel.numbers import format_currency

from daymark.contracts.pdf import typefaces
from daymark.contracts.pdf.canvas import BODY, Canvas
from daymark.contracts.pdf.wording import escape_unsupported_characters
from daymark.core.i18n import Language
from daymark.workplaces.regions import get_currency_codes
from tests.helpers.clients import get_body, get_error
from tests.helpers.contracts import (
    create_draft,
    create_sent_contract,
    create_signed_contract,
    download_pdf,
    extract_page_texts,
    get_contract,
    post_action,
    post_signature,
)

MIXED_SCRIPTS = "Đà Nẵng Иван 김민준 山田太郎 さくら 员工 สำหรับ مرحبا नमस्ते"


async def sign_and_extract_text(admin_client, worker_client, **overrides):
    contract = await create_signed_contract(admin_client, worker_client, **overrides)
    return " ".join(extract_page_texts(await download_pdf(worker_client, contract)))


async def test_pdf_has_the_parties_and_terms(admin_client, worker_client):
    text = await sign_and_extract_text(
        admin_client, worker_client, fields={"endDate": "2027-12-31", "weeklyHours": 22.5}
    )

    assert "Employer Juniper Café Employee Mina Kim" in text
    assert "End date 31 December 2027 Wage $19.50 per hour (USD) Working hours 22.5" in text
    assert "3.1 No shifts on Thursday evenings. 3.2 One staff meal for every shift." in text


@pytest.mark.parametrize(
    "special_term",
    ["山田太郎", "Đà Nẵng", "<see annex>", "Иван", "さくら", "员工", "{nb} {0} **a** [b](c) \\d"],
)
async def test_pdf_text_has_the_signer_and_the_clause(admin_client, worker_client, special_term):
    text = await sign_and_extract_text(
        admin_client, worker_client, workerName="김민준", specialTerms=[special_term]
    )

    assert "Employee 김민준" in text
    assert f"3.1 {special_term} 4." in text


async def test_every_character_of_a_mixed_line_is_in_the_text(admin_client, worker_client):
    text = await sign_and_extract_text(admin_client, worker_client, specialTerms=[MIXED_SCRIPTS])

    assert set(MIXED_SCRIPTS) - set(text) == set()


@pytest.mark.parametrize("word", MIXED_SCRIPTS.split())
async def test_each_script_leaves_ink_on_the_page(admin_client, worker_client, word):
    contract = await create_signed_contract(admin_client, worker_client, specialTerms=[word])
    page = pypdfium2.PdfDocument(await download_pdf(worker_client, contract))[0]
    text_page = page.get_textpage()
    number_index, _ = text_page.search("3.1").get_next()
    _, bottom, right, top = text_page.get_charbox(number_index + 2)

    margins = (right + 2, bottom, 0, page.get_height() - top)
    darkest_pixel, _ = page.render(scale=3, crop=margins).to_pil().convert("L").getextrema()

    assert darkest_pixel < 64


async def test_20_full_length_terms_are_complete(admin_client, worker_client):
    special_terms = [f"{'word ' * 98}ending-{index:03}" for index in range(20)]

    text = await sign_and_extract_text(admin_client, worker_client, specialTerms=special_terms)

    assert text.count("word") == 98 * 20
    assert all(f"ending-{index:03}" in text for index in range(20))


async def test_line_breaks_and_tabs_are_kept_as_whitespace(admin_client, worker_client):
    text = await sign_and_extract_text(
        admin_client, worker_client, specialTerms=["First\r\n\nsecond\tthird"]
    )

    assert "3.1 First second third" in text


async def test_start_date_is_not_shifted_by_the_time_zone(clients):
    admin_client = await clients.create_admin(time_zone="America/Los_Angeles", currency="KRW")
    worker_client = await clients.create_worker(admin_client)

    text = await sign_and_extract_text(
        admin_client, worker_client, fields={"startDate": "2027-05-01", "hourlyRate": 120000}
    )

    assert "Start date 1 May 2027" in text
    assert "₩120,000 per hour" in text


async def test_last_page_is_the_certificate(clients, fake_clock):
    admin_client = await clients.create_admin(time_zone="Asia/Seoul")
    worker_client = await clients.create_worker(admin_client)
    contract = await create_sent_contract(admin_client, worker_client)
    fake_clock.advance(minutes=5)
    await post_action(worker_client, contract, "view")
    fake_clock.advance(minutes=2)
    contract = get_body(await post_signature(worker_client, contract))

    certificate = extract_page_texts(await download_pdf(admin_client, contract))[-1]

    assert "Sent by Dana Ortiz Sent 10 March 2027, 18:00:00 (GMT+09:00)" in certificate
    assert "First viewed 10 March 2027, 18:05:00" in certificate
    assert "Signed 10 March 2027, 18:07:00" in certificate
    assert "agree to sign electronically" in certificate
    assert contract["termsHash"] in certificate


async def test_certificate_says_when_a_sole_admin_sent_their_own_contract(admin_client):
    text = await sign_and_extract_text(admin_client, admin_client)

    assert "only manager" in text


async def test_pdf_has_the_signature_image(admin_client, worker_client):
    contract = await create_signed_contract(admin_client, worker_client)

    page = pypdfium2.PdfDocument(await download_pdf(worker_client, contract))[0]

    assert len(list(page.get_objects(filter=[pypdfium2.raw.FPDF_PAGEOBJ_IMAGE]))) == 1


async def test_sending_names_the_characters_that_no_font_has(admin_client, worker_client):
    draft = await create_draft(admin_client, worker_client, specialTerms=["Tea", "Pizza 🍕🍕"])

    response = await post_action(admin_client, draft, "send")

    assert get_error(response) == (422, "unsupported_characters")
    assert response.json()["details"] == {"field": "specialTerms.1", "characters": "🍕 (U+1F355)"}
    assert await get_contract(admin_client, draft) == draft


async def test_sending_checks_the_name_of_the_sender(admin_client, worker_client):
    await admin_client.patch("/me", json={"displayName": "Dana 🌸"})
    draft = await create_draft(admin_client, worker_client)

    response = await post_action(admin_client, draft, "send")

    assert response.json()["fieldErrors"] == {"sentByName": "unsupported_characters"}


@pytest.mark.parametrize("language", Language)
def test_fonts_cover_every_currency_symbol(language):
    amounts = "".join(format_currency(1, code, locale=language) for code in get_currency_codes())

    assert typefaces.list_unsupported_characters(amounts) == []


@pytest.mark.parametrize(
    ("text", "expected_fonts"),
    [
        ("Đà Nẵng, Иван, नमस्ते", []),
        ("김민준", ["NotoSansKR-Regular"]),
        ("直接", ["NotoSansSC-Regular"]),
        ("直接です", ["NotoSansJP-Regular"]),
    ],
)
def test_only_the_needed_fonts_are_selected(text, expected_fonts):
    assert typefaces.select_fallback_fonts(text) == expected_fonts


def test_unsupported_characters_of_an_email_are_spelled_out():
    assert escape_unsupported_characters("א@example.com") == "[U+05D0]@example.com"


@pytest.mark.parametrize("font_name", [typefaces.REGULAR_FONT, *typefaces.FALLBACK_FONTS])
def test_accepted_characters_are_drawn(font_name, tmp_path, caplog):
    code_points = sorted(typefaces.load_code_points(font_name))
    sample = "".join(map(chr, code_points[1 :: len(code_points) // 300]))
    canvas = Canvas("", "")
    canvas.load_fonts(sample, tmp_path)
    canvas.add_page()

    canvas.write_text(sample, BODY)
    canvas.output()

    # fpdf2 reports a missing glyph only by logging it.
    assert [record.message for record in caplog.records if record.levelname == "WARNING"] == []
