from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from daymark.core.database import Model, build_driver_url
from daymark.core.settings import DatabaseSettings, load_settings

# The app imports every model, which registers its table in Model.metadata.
import_module("daymark.app")

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Model.metadata)
    with context.begin_transaction():
        context.run_migrations()
