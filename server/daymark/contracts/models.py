from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from daymark.core.database import Model, PrimaryKey


class ContractStatus(StrEnum):
    DRAFT = auto()
    AWAITING_WORKER = auto()
    SIGNED = auto()
    SUPERSEDED = auto()
    WITHDRAWN = auto()


class ProposalType(StrEnum):
    SPECIAL_TERM = auto()
    CHANGE = auto()


class ContractProposal(Model):
    """A worker's answer to a contract that awaits them."""

    __tablename__ = "contract_proposals"
    __table_args__ = (UniqueConstraint("contract_id", "idempotency_key"),)

    id: Mapped[PrimaryKey]
    contract_id: Mapped[UUID] = mapped_column(ForeignKey("contracts.id", ondelete="CASCADE"))
    idempotency_key: Mapped[UUID]
    type: Mapped[ProposalType]
    text: Mapped[str]
    created_at: Mapped[datetime]


class Contract(Model):
    __tablename__ = "contracts"
    __table_args__ = (
        UniqueConstraint("membership_id", "idempotency_key"),
        Index(None, "workplace_id", "updated_at"),
        Index(
            "uq_contracts_sent_version",
            "membership_id",
            "version",
            unique=True,
            postgresql_where=text("sent_at IS NOT NULL"),
        ),
        Index(
            "uq_contracts_current_version",
            "membership_id",
            unique=True,
            postgresql_where=text("status IN ('awaiting_worker', 'signed')"),
        ),
        CheckConstraint("end_date >= start_date", name="date_order"),
        CheckConstraint(
            "num_nulls(signed_at, signature_key, pdf_key, pdf_hash) IN (0, 4)",
            name="complete_signature",
        ),
    )

    id: Mapped[PrimaryKey]
    workplace_id: Mapped[UUID] = mapped_column(ForeignKey("workplaces.id", ondelete="CASCADE"))
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id", ondelete="CASCADE"))
    idempotency_key: Mapped[UUID]
    # A draft has the number that it would get if it were sent now.
    version: Mapped[int]
    status: Mapped[ContractStatus]

    employer_name: Mapped[str]
    worker_name: Mapped[str]
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    currency: Mapped[str]
    # Stored, because it fixes the meaning of `hourly_rate` and a currency's minor unit can change.
    currency_digits: Mapped[int]
    hourly_rate: Mapped[int]
    weekly_hours: Mapped[float]
    duties: Mapped[str]
    special_terms: Mapped[list[str]] = mapped_column(ARRAY(Text))

    terms_hash: Mapped[str | None]
    sent_by: Mapped[UUID | None] = mapped_column(ForeignKey("memberships.id", ondelete="SET NULL"))
    sent_by_name: Mapped[str | None]
    signature_key: Mapped[UUID | None] = mapped_column(ForeignKey("media_files.key"), index=True)
    pdf_key: Mapped[UUID | None] = mapped_column(ForeignKey("media_files.key"), index=True)
    pdf_hash: Mapped[str | None]

    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
    first_viewed_at: Mapped[datetime | None]
    signed_at: Mapped[datetime | None]
    superseded_at: Mapped[datetime | None]
    withdrawn_at: Mapped[datetime | None]

    proposals: Mapped[list[ContractProposal]] = relationship(
        lazy="selectin", order_by=ContractProposal.created_at, passive_deletes=True
    )
