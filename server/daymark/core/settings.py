from typing import Literal, TypeVar

from pydantic import EmailStr, Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 8


class DatabaseSettings(BaseSettings):
    """The part of the settings that migrations need."""

    database_url: str = Field(pattern=r"^postgresql://")


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    jwt_secret: SecretStr
    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    email_from: str
    support_email: EmailStr
    media_storage_url: str = Field(pattern=r"^(file|s3)://")
    redis_url: str | None = None

    @field_validator("jwt_secret")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with the names (never the values) of invalid variables."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
