"""Drops the database at DATABASE_URL and its media files."""

import shutil

from dev.database import drop_database, get_database_url
from dev.settings import get_media_directory


def delete_stored_data(database_url: str) -> None:
    drop_database(database_url)
    shutil.rmtree(get_media_directory(database_url), ignore_errors=True)


if __name__ == "__main__":
    delete_stored_data(get_database_url())
