"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path
from tempfile import TemporaryDirectory

from daymark.app import create_app
from daymark.core.openapi import build_openapi_document
from daymark.production import create_adapters
from dev.database import DEFAULT_DATABASE_URL
from dev.settings import SERVER_DIRECTORY, create_dev_settings

with TemporaryDirectory() as media_directory:
    settings = create_dev_settings(DEFAULT_DATABASE_URL, Path(media_directory))
    document = build_openapi_document(create_app(settings, create_adapters(settings)))

(SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(document, indent=2) + "\n")
