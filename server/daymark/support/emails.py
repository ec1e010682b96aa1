from sqlalchemy import select

from daymark.core.context import Runtime
from daymark.support.models import Inquiry


def format_inquiry(inquiry: Inquiry) -> str:
    return (
        f"Inquiry: {inquiry.id}\n"
        f"From: {inquiry.user.display_name} <{inquiry.user.email}>\n"
        f"Category: {inquiry.category}\n"
        f"Created: {inquiry.created_at:%Y-%m-%d %H:%M} UTC\n\n"
        f"{inquiry.body}\n"
    )


async def send_inquiry_emails(runtime: Runtime) -> None:
    """Email each unsent inquiry to the operator. One that fails stays unsent for the next call."""
    while True:
        async with runtime.open_context() as context:
            inquiry = await context.session.scalar(
                select(Inquiry)
                .where(Inquiry.emailed_at.is_(None))
                .limit(1)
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
