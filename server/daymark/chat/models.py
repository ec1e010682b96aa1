from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, select
from sqlalchemy import text as sql_text
from sqlalchemy.orm import Mapped, column_property, mapped_column

from daymark.core.database import Model, PrimaryKey
from daymark.workplaces.models import Membership


class ThreadType(StrEnum):
    CHANNEL = auto()
    DIRECT = auto()


class Thread(Model):
    """A workplace's channel, or a direct thread whose two members are stored in id order."""

    __tablename__ = "threads"
    __table_args__ = (
        UniqueConstraint("first_member_id", "second_member_id"),
        CheckConstraint("first_member_id < second_member_id", name="member_order"),
        Index(
            "uq_threads_channel",
            "workplace_id",
            unique=True,
            postgresql_where=sql_text("first_member_id IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    workplace_id: Mapped[UUID] = mapped_column(ForeignKey("workplaces.id", ondelete="CASCADE"))
    first_member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE")
    )
    second_member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), index=True
    )
    last_sequence_number: Mapped[int] = mapped_column(default=0)

    @property
    def direct_member_ids(self) -> list[UUID]:
        """The list is empty for a channel."""
        return [
            member_id for member_id in (self.first_member_id, self.second_member_id) if member_id
        ]

    @property
    def type(self) -> ThreadType:
        return ThreadType.DIRECT if self.direct_member_ids else ThreadType.CHANNEL


class Subscription(Model):
    """One member's read marker and mute setting in one thread."""

    __tablename__ = "thread_subscriptions"

    membership_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True
    )
    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    read_sequence_number: Mapped[int] = mapped_column(default=0)
    # The last message sent before the member joined. Earlier ones are neither read nor unread.
    joined_sequence_number: Mapped[int] = mapped_column(default=0)
    is_muted: Mapped[bool] = mapped_column(default=False)


class DeletedBy(StrEnum):
    SENDER = auto()
    ADMIN = auto()


class Message(Model):
    """A row is never deleted from its thread, so the sequence numbers have no gaps."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "sequence_number"),
        UniqueConstraint("sender_id", "idempotency_key"),
        Index("ix_messages_sender", "sender_id", "thread_id", "sequence_number"),
        Index(
            "ix_messages_comments",
            "parent_id",
            "sequence_number",
            postgresql_where=sql_text("parent_id IS NOT NULL"),
        ),
        Index(
            "ix_messages_tombstones",
            "thread_id",
            "sequence_number",
            postgresql_where=sql_text("deleted_by IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"))
    sequence_number: Mapped[int]
    sender_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="SET NULL")
    )
    idempotency_key: Mapped[UUID]
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id", ondelete="CASCADE"))
    text: Mapped[str]
    photo_key: Mapped[UUID | None]
    photo_aspect_ratio: Mapped[float | None]
    sent_at: Mapped[datetime]
    deleted_by: Mapped[DeletedBy | None]

    sender_name: Mapped[str | None] = column_property(
        select(Membership.display_name)
        .where(Membership.id == sender_id)
        .correlate_except(Membership)
        .scalar_subquery(),
        expire_on_flush=False,
    )
