from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from daymark.core.database import Model, PrimaryKey
from daymark.core.i18n import Language


class User(Model):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    # Empty until a new user enters a name.
    display_name: Mapped[str] = mapped_column(default="")
    language: Mapped[Language]
    password_hash: Mapped[str | None]
    created_at: Mapped[datetime]
    deletion_requested_at: Mapped[datetime | None]

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class AuthSession(Model):
    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
    # Null for a session that was started with a password.
    code_verified_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class OneTimeCode(Model):
    __tablename__ = "one_time_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    wrong_attempt_count: Mapped[int]


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class Device(Model):
    """A push token. It belongs to its latest session, and is deleted with that session."""

    __tablename__ = "devices"

    token: Mapped[str] = mapped_column(primary_key=True)
    platform: Mapped[DevicePlatform]
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
