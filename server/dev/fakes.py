"""Stand-ins for the clock, email and push, used by the dev server and the tests."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from daymark.core.errors import ServiceUnavailableError
from daymark.core.schemas import Schema


class SentEmail(Schema):
    to: str
    subject: str
    body: str


class SentPush(Schema):
    user_id: UUID
    title: str
    body: str
    data: dict[str, str]


class FakeClock:
    """Stands still until it is set or advanced."""

    def __init__(self, now: datetime) -> None:
        self.set(now)

    def now(self) -> datetime:
        return self._now

    def set(self, now: datetime | str) -> None:
        self._now = (datetime.fromisoformat(now) if isinstance(now, str) else now).astimezone(UTC)

    def advance(self, **duration: float) -> None:
        self._now += timedelta(**duration)


class FakeRunningClock:
    """Runs at real speed, at an offset from the real time."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set(self, now: datetime | None) -> None:
        self._offset = now - datetime.now(UTC) if now else timedelta()


class FakeEmailSender:
    """Records each email and prints its subject, which holds the one-time code."""

    def __init__(self) -> None:
        self.emails: list[SentEmail] = []
        self.is_failing = False

    async def send(self, to: str, subject: str, body: str) -> None:
        if self.is_failing:
            raise ServiceUnavailableError("the SMTP server")
        self.emails.append(SentEmail(to=to, subject=subject, body=body))
        print(f"Email to {to}: {subject}", flush=True)


class FakePushSender:
    def __init__(self) -> None:
        self.pushes: list[SentPush] = []
        self.is_failing = False

    async def send(self, user_id: UUID, title: str, body: str, data: dict[str, str]) -> None:
        if self.is_failing:
            raise ConnectionError("FakePushSender.is_failing is set")
        self.pushes.append(SentPush(user_id=user_id, title=title, body=body, data=data))
