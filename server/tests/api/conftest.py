import pytest
import schemathesis

from daymark.core.openapi import build_openapi_document
from tests.api.scenario import create_scenario
from tests.conftest import create_fake_adapters
from tests.helpers.clients import ClientFactory


@pytest.fixture(scope="session")
def openapi_document(app):
    return build_openapi_document(app)


@pytest.fixture(scope="session")
def api_schema(openapi_document):
    # Otherwise many invalid requests differ only in their token, and end in a 401.
    config = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
    return schemathesis.openapi.from_dict(openapi_document, config=config)


@pytest.fixture(scope="module")
async def scenario(app, tmp_path_factory):
    """One transaction serves the whole module, whose tests must not use `runtime`."""
    runtime = app.state.runtime
    runtime.adapters = create_fake_adapters(tmp_path_factory.mktemp("media").as_uri())
    async with runtime.engine.connect() as connection:
        await connection.begin()
        runtime.session_factory.configure(bind=connection, join_transaction_mode="create_savepoint")
        factory = ClientFactory(app, runtime.adapters.email_sender)
        yield await create_scenario(runtime, connection, factory)
