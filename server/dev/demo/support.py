from uuid import uuid4

from daymark.core.context import Context
from daymark.support.models import InquiryCategory
from daymark.support.schemas import InquiryAnswer, InquiryCreation
from daymark.support.service import answer_inquiry, create_inquiry
from dev.demo.workplaces import Demo


async def load_support(context: Context, demo: Demo) -> None:
    context.now = demo.get_instant(9, "18:20")
    creation = InquiryCreation(
        idempotency_key=uuid4(),
        category=InquiryCategory.ACCOUNT,
        body="I'm getting a new phone next week. Will I lose my records?",
    )
    inquiry = await create_inquiry(context, demo.users["mina"], creation)
    inquiry.emailed_at = context.now

    context.now = demo.get_instant(8, "09:45")
    text = "Your records stay in your account. Sign in on the new phone with the same email."
    await answer_inquiry(context, inquiry.id, InquiryAnswer(text=text))
