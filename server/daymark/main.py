"""The production entry point: `uvicorn daymark.main:app`."""

import gc

from daymark.app import create_app
from daymark.core.logs import configure_logging
from daymark.core.settings import Settings, load_settings
from daymark.production import create_adapters

configure_logging()

settings = load_settings(Settings)
app = create_app(settings, create_adapters(settings))

# Modules and routes live as long as the process. Scanning them would make each full collection
# pause every request for over 100 ms.
gc.freeze()
# At the default of 700, the rows of one long list survive into the oldest generation and trigger
# a full collection every few requests.
gc.set_threshold(30_000)
