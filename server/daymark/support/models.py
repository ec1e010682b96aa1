from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from daymark.accounts.models import User
from daymark.core.database import Model, PrimaryKey


class InquiryCategory(StrEnum):
    BUG = auto()
    ACCOUNT = auto()
    OTHER = auto()


class InquiryStatus(StrEnum):
    OPEN = auto()
    ANSWERED = auto()


class Inquiry(Model):
    __tablename__ = "inquiries"
    __table_args__ = (UniqueConstraint("user_id", "idempotency_key"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    idempotency_key: Mapped[UUID]
    category: Mapped[InquiryCategory]
    body: Mapped[str]
    created_at: Mapped[datetime]
    # Null until the operator's email is sent.
    emailed_at: Mapped[datetime | None]
    answer: Mapped[str | None]
    answered_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def status(self) -> InquiryStatus:
        return InquiryStatus.OPEN if self.answer is None else InquiryStatus.ANSWERED
