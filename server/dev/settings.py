from pathlib import Path

from pydantic import SecretStr

from daymark.core.settings import Settings
from dev.database import get_database_name

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


def get_media_directory(database_url: str) -> Path:
    return SERVER_DIRECTORY / ".media" / get_database_name(database_url)


def create_dev_settings(database_url: str, media_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        jwt_secret=SecretStr("development-only-secret-0123456789abcdef"),
        smtp_host="localhost",
        email_from="Daymark <no-reply@example.com>",
        support_email="support@example.com",
        media_storage_url=media_directory.as_uri(),
        redis_url=None,
    )
