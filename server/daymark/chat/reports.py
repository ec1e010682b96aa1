from datetime import timedelta

from daymark.accounts.models import User
from daymark.chat.access import ThreadAccess
from daymark.chat.errors import ChatErrorCode
from daymark.chat.models import Message
from daymark.core.context import Context
from daymark.core.errors import ConflictError
from daymark.core.i18n import Language, translate
from daymark.core.rate_limits import RateLimit, count_attempt

REPORT_LIMIT = RateLimit("message_report", max_attempts=20, window=timedelta(days=1))


async def report_message(
    context: Context, reporter: User, access: ThreadAccess, message: Message, note: str
) -> None:
    """The email is the only record, so a failure to send it fails the request."""
    if message.deleted_by:
        raise ConflictError(ChatErrorCode.MESSAGE_DELETED, f"message {message.id} is deleted")
    await count_attempt(context, REPORT_LIMIT, reporter.id)
    await context.commit()
    parameters = {
        "workplace_name": access.member.workplace.name,
        "reporter_name": reporter.display_name,
        "reporter_email": reporter.email,
        "thread_type": access.thread.type,
        "message": message,
        "note": note or "-",
        "photo_key": message.photo_key or "-",
    }
    await context.adapters.email_sender.send(
        context.settings.support_email,
        translate(Language.EN, "chat.report_email.subject", **parameters),
        translate(Language.EN, "chat.report_email.body", **parameters),
    )
