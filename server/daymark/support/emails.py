from uuid import UUID

from sqlalchemy import select

from daymark.core.context import Runtime
from daymark.core.errors import ServiceUnavailableError
from daymark.support.models import Inquiry

IS_UNSENT = Inquiry.emailed_at.is_(None)


def format_inquiry(inquiry: Inquiry) -> str:
    return (
        f"Inquiry: {inquiry.id}\n"
        f"From: {inquiry.user.display_name} <{inquiry.user.email}>\n"
        f"Category: {inquiry.category}\n"
        f"Created: {inquiry.created_at:%Y-%m-%d %H:%M} UTC\n\n"
        f"{inquiry.body}\n"
    )


async def send_inquiry_email(runtime: Runtime, inquiry_id: UUID) -> None:
    """Email the inquiry to the operator, unless it is sent or another process is sending it."""
    async with runtime.open_context() as context:
        inquiry = await context.session.scalar(
            select(Inquiry)
            .where(Inquiry.id == inquiry_id, IS_UNSENT)
            .with_for_update(of=Inquiry, skip_locked=True)
        )
        if inquiry is None:
            return
        await context.adapters.email_sender.send(
            context.settings.support_email,
            f"Daymark inquiry ({inquiry.category})",
            f"{format_inquiry(inquiry)}\nTo answer: daymark answer-inquiry {inquiry.id} TEXT\n",
        )
        inquiry.emailed_at = context.now


async def send_inquiry_emails(runtime: Runtime) -> None:
    """Try every unsent email, so that a rejected one blocks no other, then raise the last error."""
    async with runtime.open_context() as context:
        query = select(Inquiry.id).where(IS_UNSENT).order_by(Inquiry.created_at)
        inquiry_ids = list(await context.session.scalars(query))
    last_error = None
    for inquiry_id in inquiry_ids:
        try:
            await send_inquiry_email(runtime, inquiry_id)
        except ServiceUnavailableError as error:
            last_error = error
    if last_error:
        raise last_error
