"""The adapters of a production deployment, shared by the server and the CLI."""

import logging
from datetime import UTC, datetime
from uuid import UUID

from daymark.core.adapters import Adapters
from daymark.core.settings import Settings
from daymark.core.smtp import SmtpEmailSender
from daymark.core.storage import ObjectMediaStorage

logger = logging.getLogger(__name__)


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)


class LoggingPushSender:
    """Delivers nothing. Replace it in create_adapters to send through APNs and FCM."""

    async def send(self, user_id: UUID, title: str, body: str, data: dict[str, str]) -> None:
        logger.info("push to user %s of type %s", user_id, data["type"])


def create_adapters(settings: Settings) -> Adapters:
    return Adapters(
        clock=SystemClock(),
        email_sender=SmtpEmailSender(settings),
        push_sender=LoggingPushSender(),
        media_storage=ObjectMediaStorage(settings.media_storage_url),
    )
