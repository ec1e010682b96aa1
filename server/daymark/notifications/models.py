from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from daymark.core.database import Model, PrimaryKey
from daymark.workplaces.models import Membership


class NotificationCategory(StrEnum):
    MESSAGES = auto()
    CORRECTIONS = auto()
    CONTRACTS = auto()
    DOCUMENTS = auto()
    PAYROLL = auto()
    ACCOUNT = auto()


class NotificationType(StrEnum):
    CHAT_MESSAGE = auto()
    CORRECTION_REQUESTED = auto()
    CORRECTION_FILED = auto()
    CORRECTION_APPROVED = auto()
    CORRECTION_REJECTED = auto()
    TAP_CONFLICT = auto()
    MEMBER_TAP_CONFLICT = auto()
    CONTRACT_SENT = auto()
    CONTRACT_PROPOSAL = auto()
    CONTRACT_SIGNED = auto()
    CONTRACT_WITHDRAWN = auto()
    DOCUMENT_EXPIRING = auto()
    DOCUMENT_EXPIRES_TODAY = auto()
    DOCUMENT_EXPIRED = auto()
    DOCUMENT_RESUBMISSION_REQUESTED = auto()
    MONTH_CLOSED = auto()
    MONTH_REOPENED = auto()
    INQUIRY_ANSWERED = auto()
    MEMBER_EXPORT_READY = auto()


class Notification(Model):
    """An inbox entry. Its text is rendered from `type` and `parameters` when it is read."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "sequence_number"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
    )

    id: Mapped[PrimaryKey]
    # Orders the entries that share `created_at`.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # Null for a notification about the account rather than a workplace.
    recipient_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), index=True
    )
    # The member whom the text names. The name is not copied, so a purge leaves none behind.
    subject_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), index=True
    )
    type: Mapped[NotificationType]
    parameters: Mapped[dict[str, Any]]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]

    recipient: Mapped[Membership | None] = relationship(foreign_keys=[recipient_id], lazy="joined")
    subject: Mapped[Membership | None] = relationship(foreign_keys=[subject_id], lazy="joined")


class DisabledCategory(Model):
    """A category whose pushes and banners the user turned off."""

    __tablename__ = "disabled_notification_categories"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)
