"""Mina has one document in each status; most colleagues are complete, and a few are not."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from daymark.core.context import Context
from daymark.documents.access import DocumentAccess, TypeAccess
from daymark.documents.document_types import create_type, set_exemption
from daymark.documents.models import DocumentIcon, DocumentType, SubmittedDocument
from daymark.documents.reminders import send_reminders
from daymark.documents.schemas import DocumentCreation, DocumentTypeInput
from daymark.documents.submissions import create_document, set_resubmission_note
from daymark.media.service import store_upload
from dev.demo.document_pages import draw_card_page
from dev.demo.workplaces import Demo

IDENTITY = DocumentIcon.IDENTITY
PERMIT = DocumentIcon.PERMIT
HEALTH = DocumentIcon.HEALTH
BANK = DocumentIcon.BANK

RULES = [
    DocumentTypeInput(name="Photo ID", icon=IDENTITY),
    DocumentTypeInput(name="Work permit", icon=PERMIT),
    DocumentTypeInput(name="Food handler card", icon=HEALTH, renewal_days=365),
    DocumentTypeInput(name="Bank details", icon=BANK),
]
COLOR_BY_ICON = {IDENTITY: "#2F5D9B", PERMIT: "#7A3E8E", HEALTH: "#1F7A5A", BANK: "#37474F"}


@dataclass(frozen=True)
class Upload:
    first_name: str
    icon: DocumentIcon
    expires_in_days: int | None = None
    page_count: int = 1
    days_ago: int = 118


UPLOADS = [
    Upload("mina", IDENTITY, page_count=2),
    Upload("mina", PERMIT, expires_in_days=-76),
    Upload("mina", PERMIT, expires_in_days=14, page_count=2, days_ago=80),
    Upload("mina", HEALTH, expires_in_days=-8),
    Upload("jun", HEALTH, expires_in_days=6),
    Upload("priya", PERMIT, expires_in_days=290),
    *(Upload(name, IDENTITY) for name in ("jun", "amara", "tom", "rosa", "priya", "leo")),
    *(Upload(name, HEALTH) for name in ("dana", "amara", "rosa", "priya")),
    *(Upload(name, BANK) for name in ("jun", "amara", "rosa", "priya")),
]
EXEMPTIONS = [
    *((name, PERMIT) for name in ("dana", "jun", "amara", "tom", "rosa")),
    ("dana", IDENTITY),
    ("dana", BANK),
]


async def add_document(
    context: Context, demo: Demo, document_type: DocumentType, upload: Upload
) -> SubmittedDocument:
    context.now = demo.get_instant(upload.days_ago, "10:30")
    user, member = demo.users[upload.first_name], demo.members[upload.first_name]
    page_keys = []
    for index in range(upload.page_count):
        color = COLOR_BY_ICON[upload.icon]
        content = draw_card_page(document_type.name, member.display_name, color, index)
        page_keys.append((await store_upload(context, user, content)).key)
    creation = DocumentCreation(
        idempotency_key=uuid4(), type_id=document_type.id, page_keys=page_keys
    )
    if upload.expires_in_days is not None:
        creation.expires_at = demo.today + timedelta(days=upload.expires_in_days)
    return await create_document(context, user, TypeAccess(member, document_type), creation)


async def load_documents(context: Context, demo: Demo) -> None:
    admin, former_member = demo.members["dana"], demo.members["leo"]
    type_by_icon = {rule.icon: await create_type(context, admin, rule) for rule in RULES}
    for first_name, icon in EXEMPTIONS:
        access = TypeAccess(admin, type_by_icon[icon])
        await set_exemption(context, access, demo.members[first_name], is_exempt=True)

    # Leo was still a member on the day of his upload.
    deactivated_at, former_member.deactivated_at = former_member.deactivated_at, None
    for upload in UPLOADS:
        await add_document(context, demo, type_by_icon[upload.icon], upload)
    former_member.deactivated_at = deactivated_at

    blurry_document = await add_document(
        context, demo, type_by_icon[BANK], Upload("tom", BANK, days_ago=3)
    )
    context.now = demo.get_instant(2, "15:10")
    await set_resubmission_note(
        context,
        DocumentAccess(admin, demo.members["tom"], blurry_document),
        "I can't read the account number. Could you take it again in daylight?",
    )
    context.now = demo.now
    await send_reminders(context, demo.cafe)
