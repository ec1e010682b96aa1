from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from daymark.core.database import Model


class OvertimeCarryover(Model):
    """A member's minutes in the part of a closed month's first week that precedes the month.

    Those days belong to the previous month, which may be open. Reopening deletes the row.
    """

    __tablename__ = "overtime_carryovers"
    __table_args__ = (
        ForeignKeyConstraint(
            ["workplace_id", "first_day"],
            ["closed_months.workplace_id", "closed_months.first_day"],
            ondelete="CASCADE",
        ),
    )

    workplace_id: Mapped[UUID] = mapped_column(primary_key=True)
    first_day: Mapped[date] = mapped_column(primary_key=True)
    membership_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    minutes: Mapped[int]
