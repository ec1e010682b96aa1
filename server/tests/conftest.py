"""One app on one migrated temporary database serves all tests.

Each test is rolled back. A test that is marked `real_commits` or opens a socket commits instead,
and the tables are emptied after it.
"""

import asyncio
import socket
from datetime import UTC, datetime

import pytest
import uvicorn

from daymark.app import create_app
from daymark.core.adapters import Adapters
from daymark.core.database import Model
from daymark.core.storage import ObjectMediaStorage
from dev.database import create_temporary_database
from dev.fakes import FakeClock, FakeEmailSender, FakePushSender
from dev.settings import create_dev_settings

pytest.register_assert_rewrite("tests.helpers")

from tests.helpers.clients import ClientFactory  # noqa: E402  # after register_assert_rewrite
from tests.helpers.sockets import SocketClient  # noqa: E402

# A Wednesday.
START_TIME = datetime(2027, 3, 10, 9, tzinfo=UTC)


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        yield create_dev_settings(database_url, tmp_path_factory.mktemp("media"))


def create_fake_adapters(media_storage_url):
    return Adapters(
        clock=FakeClock(START_TIME),
        email_sender=FakeEmailSender(),
        push_sender=FakePushSender(),
        media_storage=ObjectMediaStorage(media_storage_url),
    )


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings, create_fake_adapters(settings.media_storage_url))
    yield app
    await app.state.runtime.engine.dispose()


@pytest.fixture
def media_directory(tmp_path):
    return tmp_path / "media"


@pytest.fixture
async def runtime(request, app, media_directory):
    runtime = app.state.runtime
    runtime.adapters = create_fake_adapters(media_directory.as_uri())
    if request.node.get_closest_marker("real_commits") or "server_url" in request.fixturenames:
        runtime.session_factory.configure(bind=runtime.engine)
        yield runtime
        async with runtime.engine.begin() as connection:
            for table in reversed(Model.metadata.sorted_tables):
                await connection.execute(table.delete())
    else:
        async with runtime.engine.connect() as connection:
            await connection.begin()
            runtime.session_factory.configure(
                bind=connection, join_transaction_mode="create_savepoint"
            )
            yield runtime


@pytest.fixture
def fake_clock(runtime):
    return runtime.adapters.clock


@pytest.fixture
def email_sender(runtime):
    return runtime.adapters.email_sender


@pytest.fixture
def push_sender(runtime):
    return runtime.adapters.push_sender


@pytest.fixture
def clients(app, email_sender):
    return ClientFactory(app, email_sender)


@pytest.fixture
def anonymous_client(clients):
    return clients.create_anonymous()


@pytest.fixture
async def admin_client(clients):
    return await clients.create_admin()


@pytest.fixture
async def worker_client(clients, admin_client):
    return await clients.create_worker(admin_client)


@pytest.fixture
async def colleague_client(clients, admin_client):
    return await clients.create_worker(admin_client, name="Jun Lee")


@pytest.fixture
async def other_admin_client(clients):
    """The admin of another workplace."""
    return await clients.create_admin(name="Omar Hale", workplace_name="Harbor Bikes")


@pytest.fixture(scope="session")
async def server_url(app):
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_level="warning"))
    serve_task = asyncio.create_task(server.serve(sockets=[listener]))
    yield f"http://127.0.0.1:{listener.getsockname()[1]}"
    server.should_exit = True
    await serve_task


@pytest.fixture
async def connect_socket(runtime, server_url):
    """Return a function that opens a socket with the session of a client."""
    socket_clients = []

    async def connect(client):
        socket_client = SocketClient()
        socket_clients.append(socket_client)
        await socket_client.connect(server_url, client.token)
        return socket_client

    yield connect
    for socket_client in socket_clients:
        await socket_client.close()
