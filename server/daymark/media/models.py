from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from daymark.core.database import Model, PrimaryKey


class Audience(StrEnum):
    WORKPLACE = auto()
    MEMBER_PAIR = auto()
    MEMBER_AND_ADMINS = auto()


class Variant(StrEnum):
    ORIGINAL = auto()
    THUMBNAIL = auto()


class MediaFile(Model):
    """A stored file and who may read it.

    The row is committed before the file is written and deleted after the file is, so storage
    holds no file without a row. For the same reason no foreign key cascades to this table.
    """

    __tablename__ = "media_files"

    key: Mapped[PrimaryKey]
    content_type: Mapped[str]
    # Null unless the file is an image.
    width: Mapped[int | None]
    height: Mapped[int | None]
    # The name under which a file made by the server is downloaded.
    file_name: Mapped[str | None]
    uploader_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # When the file is due for deletion. Null while it is attached.
    expires_at: Mapped[datetime | None] = mapped_column(index=True)

    # The access scope. Null until the file is attached.
    audience: Mapped[Audience | None]
    workplace_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("workplaces.id", ondelete="SET NULL"), index=True
    )
    membership_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="SET NULL"), index=True
    )
    second_membership_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="SET NULL"), index=True
    )

    @property
    def variants(self) -> list[Variant]:
        return [Variant.ORIGINAL] if self.width is None else list(Variant)

    def get_storage_path(self, variant: Variant) -> str:
        return f"{variant}/{self.key}"
