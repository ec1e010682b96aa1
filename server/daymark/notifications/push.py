import asyncio
import logging
from uuid import UUID

from daymark.core.context import Context
from daymark.notifications.schemas import NotificationTarget

logger = logging.getLogger(__name__)

PUSH_TIMEOUT_SECONDS = 10


def schedule_push(
    context: Context, user_id: UUID, title: str, body: str, target: NotificationTarget
) -> None:
    """Send a push after the commit. A slow or failing sender affects no request or other push."""

    async def send_push() -> None:
        data = target.model_dump(mode="json", exclude_none=True)
        try:
            async with asyncio.timeout(PUSH_TIMEOUT_SECONDS):
                await context.adapters.push_sender.send(user_id, title, body, data)
        except Exception as error:
            # The sender's message may repeat the push text, so only the class is logged.
            logger.error("push of type %s to user %s failed: %r", target.type, user_id, type(error))

    context.run_in_background(send_push)
