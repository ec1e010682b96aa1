from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, column, func, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from daymark.core.database import Model, PrimaryKey

ONE_MINUTE = timedelta(minutes=1)
MAX_SHIFT_DURATION = timedelta(hours=16)
MAX_ONLINE_DELAY = timedelta(minutes=2)


def count_minutes(start: datetime, end: datetime) -> int:
    """Return the whole minutes between two UTC instants."""
    return max(0, (end - start) // ONE_MINUTE)


class EventType(StrEnum):
    IN = auto()
    OUT = auto()


class EventSource(StrEnum):
    TAP = auto()
    CORRECTION = auto()


class TapOutcome(StrEnum):
    RECORDED = auto()
    IGNORED = auto()
    CONFLICT = auto()


class ConflictReason(StrEnum):
    MEMBERSHIP_INACTIVE = auto()
    ACCOUNT_LOCKED = auto()
    DELAY_EXCEEDED = auto()
    MONTH_CLOSED = auto()
    OUT_OF_ORDER = auto()
    TYPE_MISMATCH = auto()
    SHIFT_OVERLAP = auto()


class Shift(Model):
    """The half-open interval [started_at, ended_at). Write it under the membership's lock."""

    __tablename__ = "shifts"
    __table_args__ = (
        CheckConstraint("ended_at > started_at", name="ends_after_start"),
        # An open shift is unbounded, so this also allows one at most, and none after it.
        ExcludeConstraint(
            ("membership_id", "="),
            (func.tstzrange(column("started_at"), column("ended_at")), "&&"),
            where=text("voided_at IS NULL"),
            name="ex_shifts_no_overlap",
        ),
        Index(None, "membership_id", "started_at"),
        Index(
            "ix_shifts_unsettled",
            "membership_id",
            postgresql_where=text("ended_at IS NULL OR is_flagged"),
        ),
    )

    id: Mapped[PrimaryKey]
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id", ondelete="CASCADE"))
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    is_recorded_offline: Mapped[bool] = mapped_column(default=False)
    # Set when the shift ends after MAX_SHIFT_DURATION; an approved correction clears it.
    is_flagged: Mapped[bool] = mapped_column(default=False)
    corrected_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="SET NULL")
    )
    # A voided shift is out of all totals and stays in the history.
    voided_at: Mapped[datetime | None]

    events: Mapped[list["AttendanceEvent"]] = relationship(
        lazy="raise",
        passive_deletes=True,
        order_by=lambda: (AttendanceEvent.server_time, AttendanceEvent.effective_time),
    )

    @property
    def minutes(self) -> int | None:
        return count_minutes(self.started_at, self.ended_at) if self.ended_at else None

    def needs_correction(self, now: datetime) -> bool:
        is_overdue = self.ended_at is None and now - self.started_at > MAX_SHIFT_DURATION
        return self.voided_at is None and (self.is_flagged or is_overdue)

    def close(self, ended_at: datetime) -> None:
        self.is_flagged = self.needs_correction(ended_at)
        self.ended_at = ended_at


class AttendanceEvent(Model):
    """A recorded tap or a correction. Events are never updated."""

    __tablename__ = "attendance_events"
    __table_args__ = (
        UniqueConstraint("membership_id", "idempotency_key"),
        Index(None, "membership_id", "source", "effective_time"),
    )

    id: Mapped[PrimaryKey]
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id", ondelete="CASCADE"))
    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id", ondelete="CASCADE"), index=True)
    type: Mapped[EventType]
    source: Mapped[EventSource]
    server_time: Mapped[datetime]
    effective_time: Mapped[datetime]
    # Both are null for a correction.
    device_time: Mapped[datetime | None]
    idempotency_key: Mapped[UUID | None]

    @property
    def is_recorded_offline(self) -> bool:
        delay = self.server_time - self.effective_time
        return self.source is EventSource.TAP and delay > MAX_ONLINE_DELAY


class RejectedTap(Model):
    """A tap that changed no shift: a conflict or, without `conflict_reason`, an ignored tap."""

    __tablename__ = "rejected_taps"
    __table_args__ = (UniqueConstraint("membership_id", "idempotency_key"),)

    id: Mapped[PrimaryKey]
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id", ondelete="CASCADE"))
    idempotency_key: Mapped[UUID]
    type: Mapped[EventType]
    server_time: Mapped[datetime]
    device_time: Mapped[datetime]
    effective_time: Mapped[datetime]
    conflict_reason: Mapped[ConflictReason | None]
    # Set when a correction covers the conflict, or when the worker or an admin dismisses it.
    resolved_at: Mapped[datetime | None]
    resolved_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="SET NULL")
    )
