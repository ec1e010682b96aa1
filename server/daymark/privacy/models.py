from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from daymark.core.database import Model
from daymark.workplaces.models import Membership


class MemberExport(Model):
    """What a workplace keeps of an erased account. Erasure inserts the row; the ZIP follows."""

    __tablename__ = "member_exports"

    membership_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True
    )
    erased_at: Mapped[datetime]
    purge_at: Mapped[datetime] = mapped_column(index=True)
    # Both are null until the ZIP is stored.
    media_key: Mapped[UUID | None] = mapped_column(ForeignKey("media_files.key"), index=True)
    # The member's newest audit entry in the ZIP. A newer entry makes the ZIP stale.
    last_audit_entry_id: Mapped[int | None] = mapped_column(BigInteger)

    member: Mapped[Membership] = relationship(lazy="joined", innerjoin=True)
