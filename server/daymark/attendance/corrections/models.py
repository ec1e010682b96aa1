from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, UniqueConstraint, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from daymark.attendance.models import Shift
from daymark.core.database import Model, PrimaryKey
from daymark.workplaces.models import Membership


class CorrectionType(StrEnum):
    EDIT = auto()
    ADD = auto()
    VOID = auto()


class CorrectionStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    WITHDRAWN = auto()


class CorrectionRequest(Model):
    """Write it under the membership's lock. An `add` has no original and a `void` no proposal."""

    __tablename__ = "correction_requests"
    __table_args__ = (
        UniqueConstraint("membership_id", "idempotency_key"),
        CheckConstraint("proposed_end > proposed_start", name="ends_after_start"),
        Index(
            "uq_correction_requests_pending_shift",
            "shift_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
        Index(None, "workplace_id", "decided_at", "id"),
    )

    id: Mapped[PrimaryKey]
    workplace_id: Mapped[UUID] = mapped_column(ForeignKey("workplaces.id", ondelete="CASCADE"))
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id", ondelete="CASCADE"))
    # An `add` gets its shift at approval.
    shift_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("shifts.id", ondelete="CASCADE"), index=True
    )
    idempotency_key: Mapped[UUID]
    type: Mapped[CorrectionType]
    status: Mapped[CorrectionStatus]
    original_start: Mapped[datetime | None]
    original_end: Mapped[datetime | None]
    # The shift was open, so `original_end` is the time of filing and not a tap.
    was_shift_open: Mapped[bool]
    proposed_start: Mapped[datetime | None]
    proposed_end: Mapped[datetime | None]
    reason: Mapped[str]
    # The tap conflicts that filing resolved. Withdrawing reopens them.
    conflict_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    requested_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="SET NULL")
    )
    reviewer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="SET NULL")
    )
    review_note: Mapped[str | None]
    created_at: Mapped[datetime]
    # The time of the approval, rejection or withdrawal.
    decided_at: Mapped[datetime | None]

    member: Mapped[Membership] = relationship(
        foreign_keys=[membership_id], lazy="joined", innerjoin=True
    )
    requester: Mapped[Membership | None] = relationship(foreign_keys=[requested_by], lazy="joined")
    reviewer: Mapped[Membership | None] = relationship(foreign_keys=[reviewer_id], lazy="joined")
    shift: Mapped[Shift | None] = relationship(lazy="joined")

    @property
    def affected_dates(self) -> list[date]:
        """The workplace dates whose totals an approval changes: the original's, the proposal's."""
        starts = (self.original_start, self.proposed_start)
        return [self.member.workplace.get_local_date(start) for start in starts if start]

    @property
    def shift_date(self) -> date:
        """The date that shows the shift, which only an approval can move."""
        return self.affected_dates[-1 if self.status is CorrectionStatus.APPROVED else 0]
