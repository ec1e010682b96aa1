from uuid import uuid4

import pypdfium2

from dev.signatures import draw_signature_png
from tests.helpers.clients import get_body
from tests.helpers.media import upload_image

DEFAULT_FIELDS = {
    "startDate": "2027-04-01",
    "endDate": None,
    "hourlyRate": 1950,
    "weeklyHours": 24,
    "duties": "Barista, opening shift",
}
DEFAULT_SPECIAL_TERMS = ["No shifts on Thursday evenings.", "One staff meal for every shift."]


def build_contract_body(worker_client, fields=None, **overrides):
    return {
        "idempotencyKey": str(uuid4()),
        "membershipId": worker_client.membership_id,
        "fields": DEFAULT_FIELDS | (fields or {}),
        "specialTerms": DEFAULT_SPECIAL_TERMS,
    } | overrides


async def create_draft(admin_client, worker_client, **overrides):
    return await admin_client.post_json(
        "/contracts", build_contract_body(worker_client, **overrides)
    )


async def post_action(client, contract, action, body=None):
    """Return the response of `send`, `withdraw`, `view`, `proposals` or `sign`."""
    return await client.post(f"/contracts/{contract['id']}/{action}", json=body)


async def create_sent_contract(admin_client, worker_client, **overrides):
    draft = await create_draft(admin_client, worker_client, **overrides)
    return get_body(await post_action(admin_client, draft, "send"))


async def build_signing_body(client, contract, signature=None, **overrides):
    """Upload `signature`, by default a real stroke, and return the body that signs with it."""
    return {
        "signatureKey": await upload_image(client, signature or draw_signature_png()),
        "termsHash": contract["termsHash"] or "",
        "hasConsented": True,
    } | overrides


async def post_signature(client, contract, **overrides):
    body = await build_signing_body(client, contract, **overrides)
    return await post_action(client, contract, "sign", body)


async def create_signed_contract(admin_client, worker_client, **overrides):
    contract = await create_sent_contract(admin_client, worker_client, **overrides)
    return get_body(await post_signature(worker_client, contract))


async def post_proposal(client, contract, **overrides):
    body = {"idempotencyKey": str(uuid4()), "type": "special_term", "text": "No Sundays."}
    return await post_action(client, contract, "proposals", body | overrides)


async def get_contract(client, contract):
    return await client.get_json(f"/contracts/{contract['id']}")


async def list_contracts(client, **params):
    return (await client.get_json("/contracts", **params))["items"]


async def download_pdf(client, contract):
    response = await client.get(f"/media/{contract['pdfKey']}")
    assert response.status_code == 200
    return response.content


def extract_page_texts(pdf):
    """Return the text of each page, with every run of whitespace as one space."""
    pages = pypdfium2.PdfDocument(pdf)
    return [" ".join(page.get_textpage().get_text_bounded().split()) for page in pages]
