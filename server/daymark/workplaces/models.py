from datetime import date, datetime, time
from enum import StrEnum, auto
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from daymark.core.database import Model, PrimaryKey


class Workplace(Model):
    __tablename__ = "workplaces"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    time_zone: Mapped[str]
    currency: Mapped[str]
    invite_code: Mapped[str] = mapped_column(unique=True)
    invite_expires_at: Mapped[datetime]
    retention_days: Mapped[int] = mapped_column(default=1825)
    night_start: Mapped[time] = mapped_column(default=time(22))
    night_end: Mapped[time] = mapped_column(default=time(6))
    overtime_threshold_minutes: Mapped[int] = mapped_column(default=40 * 60)
    # Monday is 0 and Sunday is 6.
    week_start_day: Mapped[int] = mapped_column(default=0)
    idempotency_key: Mapped[UUID | None]
    created_at: Mapped[datetime]

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    def localize(self, instant: datetime) -> datetime:
        """Return `instant` with this workplace's offset. Subtract and compare in UTC instead."""
        return instant.astimezone(self.zone)

    def get_local_date(self, instant: datetime) -> date:
        return self.localize(instant).date()


class Role(StrEnum):
    WORKER = auto()
    ADMIN = auto()


class Membership(Model):
    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("user_id", "workplace_id"),)

    id: Mapped[PrimaryKey]
    # Null once the account is erased; the workplace keeps the name and the work records.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    workplace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workplaces.id", ondelete="CASCADE"), index=True
    )
    display_name: Mapped[str]
    role: Mapped[Role]
    is_creator: Mapped[bool] = mapped_column(default=False)
    joined_at: Mapped[datetime]
    deactivated_at: Mapped[datetime | None]

    workplace: Mapped[Workplace] = relationship(lazy="joined", innerjoin=True)

    @property
    def is_active(self) -> bool:
        return self.deactivated_at is None

    @property
    def is_active_admin(self) -> bool:
        return self.is_active and self.role is Role.ADMIN


class RateSource(StrEnum):
    ADMIN = auto()
    CONTRACT = auto()


class HourlyRate(Model):
    __tablename__ = "hourly_rates"

    membership_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True
    )
    effective_date: Mapped[date] = mapped_column(primary_key=True)
    hourly_rate: Mapped[int]
    source: Mapped[RateSource]


class ClosedMonth(Model):
    """A month whose totals cannot change, with the payroll settings it was closed with."""

    __tablename__ = "closed_months"

    workplace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workplaces.id", ondelete="CASCADE"), primary_key=True
    )
    first_day: Mapped[date] = mapped_column(primary_key=True)
    closed_at: Mapped[datetime]
    night_start: Mapped[time]
    night_end: Mapped[time]
    overtime_threshold_minutes: Mapped[int]
    week_start_day: Mapped[int]


class AuditAction(StrEnum):
    MEMBER_JOINED = auto()
    MEMBER_LEFT = auto()
    MEMBER_DEACTIVATED = auto()
    MEMBER_REACTIVATED = auto()
    ROLE_CHANGED = auto()
    RATE_SET = auto()
    RATE_REMOVED = auto()
    CORRECTION_REQUESTED = auto()
    CORRECTION_WITHDRAWN = auto()
    CORRECTION_APPROVED = auto()
    CORRECTION_REJECTED = auto()
    CONTRACT_SENT = auto()
    CONTRACT_WITHDRAWN = auto()
    CONTRACT_SIGNED = auto()
    MONTH_CLOSED = auto()
    MONTH_REOPENED = auto()
    SETTINGS_CHANGED = auto()


class AuditEntry(Model):
    """Entries are never updated. They are deleted only with the membership they are about."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "workplace_id", "created_at", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    workplace_id: Mapped[UUID] = mapped_column(ForeignKey("workplaces.id", ondelete="CASCADE"))
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("memberships.id", ondelete="SET NULL"))
    # Null for an entry about the whole workplace.
    subject_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), index=True
    )
    action: Mapped[AuditAction]
    before: Mapped[dict[str, Any]]
    after: Mapped[dict[str, Any]]
    created_at: Mapped[datetime]
