"""Mina has a signed contract and a raise to sign; Jun proposed a term; Amara's is a draft."""

from datetime import date, timedelta
from uuid import uuid4

from daymark.contracts.access import ContractAccess
from daymark.contracts.drafts import create_draft
from daymark.contracts.models import ProposalType
from daymark.contracts.pdf.content import PdfContent
from daymark.contracts.pdf.layout import render_contract
from daymark.contracts.review import create_proposal, record_view
from daymark.contracts.schemas import (
    ContractCreation,
    ContractFields,
    ContractSigning,
    ProposalCreation,
)
from daymark.contracts.sending import send_contract
from daymark.contracts.signing import sign_contract
from daymark.core.context import Context
from daymark.core.dates import get_next_month_start
from daymark.media.service import store_upload
from daymark.workplaces.access import MemberAccess
from dev.demo.workplaces import Demo
from dev.signatures import draw_signature_png

MEAL_TERM = "One staff meal for every shift over five hours."
EVENING_TERM = "No shifts on Thursday evenings in term."


async def render_inline(content: PdfContent, signature_png: bytes) -> bytes:
    """Starting the server's process pool would take longer than this one PDF."""
    return render_contract(content, signature_png)


def build_fields(start_date: date, hourly_rate: int, hours: float, duties: str) -> ContractFields:
    return ContractFields(
        start_date=start_date, hourly_rate=hourly_rate, weekly_hours=hours, duties=duties
    )


async def add_draft(
    context: Context, demo: Demo, name: str, fields: ContractFields, special_terms: list[str]
) -> ContractAccess:
    admin, worker = demo.members["dana"], demo.members[name]
    creation = ContractCreation(
        idempotency_key=uuid4(), membership_id=worker.id, fields=fields, special_terms=special_terms
    )
    contract = await create_draft(context, MemberAccess(admin, worker), creation)
    return ContractAccess(admin, worker, contract)


async def add_sent_contract(
    context: Context, demo: Demo, name: str, fields: ContractFields, special_terms: list[str]
) -> ContractAccess:
    """Return the worker's access to the contract."""
    access = await add_draft(context, demo, name, fields, special_terms)
    await send_contract(context, access)
    return ContractAccess(access.subject, access.subject, access.contract)


async def load_signed_contract(context: Context, demo: Demo) -> None:
    context.now = demo.get_instant(119, "10:12")
    fields = build_fields(demo.today - timedelta(days=120), 1850, 24, "Barista, opening shift")
    access = await add_sent_contract(context, demo, "mina", fields, [MEAL_TERM])
    context.now = demo.get_instant(119, "14:31")
    await record_view(context, access)
    context.now = demo.get_instant(119, "14:38")
    signature = await store_upload(context, demo.users["mina"], draw_signature_png())
    signing = ContractSigning(
        signature_key=signature.key, terms_hash=str(access.contract.terms_hash), has_consented=True
    )
    await sign_contract(context, demo.users["mina"], access, signing, render_inline)


async def load_contracts(context: Context, demo: Demo) -> None:
    await load_signed_contract(context, demo)
    next_month = get_next_month_start(demo.today)

    context.now = demo.get_instant(4, "16:05")
    fields = build_fields(next_month, 1950, 32, "Shift lead: open and close, count the till")
    access = await add_sent_contract(context, demo, "jun", fields, [MEAL_TERM])
    context.now = demo.get_instant(3, "08:47")
    await record_view(context, access)
    proposal = ProposalCreation(
        idempotency_key=uuid4(),
        type=ProposalType.SPECIAL_TERM,
        text="The rota is published at least two weeks ahead.",
    )
    await create_proposal(context, access, proposal)

    context.now = demo.get_instant(2, "11:20")
    fields = build_fields(next_month, 1950, 24, "Barista, opening shift")
    await add_sent_contract(context, demo, "mina", fields, [EVENING_TERM, MEAL_TERM])

    context.now = demo.get_instant(1, "17:40")
    fields = build_fields(next_month, 1850, 20, "Baker: pastries and morning prep")
    await add_draft(context, demo, "amara", fields, [])
