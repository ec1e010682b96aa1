"""The interfaces to the outside world. An entry point passes implementations to create_app."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID


class Clock(Protocol):
    def now(self) -> datetime:
        """Return the current time in UTC."""


class EmailSender(Protocol):
    async def send(self, to: str, subject: str, body: str) -> None:
        """Send a plain-text email, or raise ServiceUnavailableError."""


class PushSender(Protocol):
    async def send(self, user_id: UUID, title: str, body: str, data: dict[str, str]) -> None:
        """Send a push notification to every device of the user."""


class MediaStorage(Protocol):
    """Each method raises ServiceUnavailableError when the store fails."""

    async def put(self, path: str, content: bytes) -> None: ...

    async def get(self, path: str) -> bytes: ...

    async def delete(self, path: str) -> None:
        """Delete the object; a missing object is not an error."""


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    email_sender: EmailSender
    push_sender: PushSender
    media_storage: MediaStorage
