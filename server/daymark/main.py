"""The production entry point: `uvicorn daymark.main:app`."""

import logging

from daymark.app import create_app
from daymark.core.settings import Settings, load_settings
from daymark.production import create_adapters

logging.basicConfig(level=logging.INFO)

settings = load_settings(Settings)
app = create_app(settings, create_adapters(settings))
