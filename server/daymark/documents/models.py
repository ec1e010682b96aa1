from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from daymark.core.database import Model, PrimaryKey
from daymark.workplaces.models import Membership


class DocumentIcon(StrEnum):
    GENERAL = auto()
    IDENTITY = auto()
    PERMIT = auto()
    HEALTH = auto()
    BANK = auto()
    CERTIFICATE = auto()


class DocumentType(Model):
    """A document that every member of the workplace must submit, unless exempted."""

    __tablename__ = "document_types"

    id: Mapped[PrimaryKey]
    workplace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workplaces.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    icon: Mapped[DocumentIcon]
    renewal_days: Mapped[int | None]
    reminder_lead_days: Mapped[int]
    is_archived: Mapped[bool] = mapped_column(default=False)


class DocumentExemption(Model):
    """A type that an admin marked "Not required" for one member."""

    __tablename__ = "document_exemptions"

    membership_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True
    )
    type_id: Mapped[UUID] = mapped_column(
        ForeignKey("document_types.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class DocumentPage(Model):
    __tablename__ = "document_pages"

    document_id: Mapped[UUID] = mapped_column(
        ForeignKey("submitted_documents.id", ondelete="CASCADE"), primary_key=True
    )
    page_index: Mapped[int] = mapped_column(primary_key=True)
    media_key: Mapped[UUID] = mapped_column(
        ForeignKey("media_files.key", ondelete="CASCADE"), index=True
    )


class SubmittedDocument(Model):
    """One upload. Its status is not stored: it is computed from the workplace's date."""

    __tablename__ = "submitted_documents"
    __table_args__ = (
        UniqueConstraint("membership_id", "idempotency_key"),
        Index(
            "uq_submitted_documents_current",
            "type_id",
            "membership_id",
            unique=True,
            postgresql_where=text("is_current"),
        ),
    )

    id: Mapped[PrimaryKey]
    # Orders the uploads, also those that share `uploaded_at`.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id", ondelete="CASCADE"))
    type_id: Mapped[UUID] = mapped_column(
        ForeignKey("document_types.id", ondelete="CASCADE"), index=True
    )
    idempotency_key: Mapped[UUID]
    # True for the member's newest upload of the type.
    is_current: Mapped[bool]
    uploaded_at: Mapped[datetime]
    # The last day on which the document is valid.
    expires_at: Mapped[date | None]
    is_expiry_derived: Mapped[bool]
    # Set while an admin asks for a new upload.
    resubmission_note: Mapped[str | None]

    membership: Mapped[Membership] = relationship(lazy="joined", innerjoin=True)
    type: Mapped[DocumentType] = relationship(lazy="joined", innerjoin=True)
    pages: Mapped[list[DocumentPage]] = relationship(
        lazy="joined", order_by=DocumentPage.page_index, passive_deletes=True
    )

    @property
    def page_keys(self) -> list[UUID]:
        return [page.media_key for page in self.pages]


class ReminderType(StrEnum):
    LEAD_DATE = auto()
    EXPIRY_DAY = auto()


class DocumentReminder(Model):
    """The claim on one reminder. The process that inserts the row sends the notification."""

    __tablename__ = "document_reminders"
    __table_args__ = (
        Index(
            "ix_document_reminders_unemailed",
            "created_at",
            postgresql_where=text("emailed_at IS NULL"),
        ),
    )

    document_id: Mapped[UUID] = mapped_column(
        ForeignKey("submitted_documents.id", ondelete="CASCADE"), primary_key=True
    )
    type: Mapped[ReminderType] = mapped_column(primary_key=True)
    expiry_date: Mapped[date] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
    emailed_at: Mapped[datetime | None]
    email_failure_count: Mapped[int] = mapped_column(server_default="0")
