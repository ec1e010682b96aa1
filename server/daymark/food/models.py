from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from daymark.core.database import Model, PrimaryKey


class FoodOption(Model):
    __tablename__ = "food_options"
    __table_args__ = (UniqueConstraint("user_id", "casefolded_label"),)

    id: Mapped[PrimaryKey]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    label: Mapped[str]
    casefolded_label: Mapped[str]
