"""One cluster serves all tests. Each test has its own workplace, and may stop any service."""

from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

pytest.register_assert_rewrite("tests.helpers", "tests_cluster.helpers")

from tests.helpers.chat import get_channel  # noqa: E402  # after register_assert_rewrite
from tests.helpers.sockets import SocketClient  # noqa: E402
from tests_cluster.helpers.cluster import Cluster, ClusterClientFactory, wait_until  # noqa: E402
from tests_cluster.helpers.reminders import find_daytime_zone  # noqa: E402
from tests_cluster.helpers.streams import WriteStream  # noqa: E402


@pytest.fixture(scope="session")
def cluster_directory():
    """PostgreSQL's unprivileged user cannot enter pytest's own temporary directory."""
    with TemporaryDirectory(prefix="daymark-cluster-") as name:
        Path(name).chmod(0o711)
        yield Path(name)


@pytest.fixture(scope="session")
async def session_cluster(cluster_directory):
    cluster = Cluster(cluster_directory)
    try:
        await cluster.start()
        yield cluster
    finally:
        await cluster.stop()


@pytest.fixture(scope="session")
async def session_clients(session_cluster):
    clients = ClusterClientFactory(session_cluster)
    yield clients
    await clients.close()


@pytest.fixture
async def cluster(session_cluster, session_clients):
    await session_cluster.restore()
    health_clients = [
        session_clients.create_anonymous(server=server) for server in session_cluster.servers
    ]

    async def is_healthy():
        return all([(await client.get("/health")).is_success for client in health_clients])

    await wait_until(is_healthy)
    session_cluster.clear_logs()
    yield session_cluster
    # pytest shows this output when the test fails.
    for line in session_cluster.read_logs().splitlines():
        if '"level": "INFO"' not in line:
            print(line)


@pytest.fixture
def clients(cluster, session_clients):
    return session_clients


@pytest.fixture
async def admin_client(clients):
    """Calls the first process."""
    return await clients.create_admin(time_zone=find_daytime_zone())


@pytest.fixture
async def worker_client(cluster, clients, admin_client):
    """Calls the second process."""
    return clients.copy_session(await clients.create_worker(admin_client), cluster.second)


@pytest.fixture
async def channel(admin_client):
    return await get_channel(admin_client)


@pytest.fixture
def streams(admin_client, worker_client, channel):
    """One stream for each process."""
    return [WriteStream(admin_client, channel), WriteStream(worker_client, channel)]


@pytest.fixture
async def connect_socket(cluster):
    """Return a function that opens a socket to the process that a client calls."""
    socket_clients = []

    async def connect(client):
        socket_clients.append(SocketClient())
        await socket_clients[-1].connect(str(client.base_url), client.token)
        return socket_clients[-1]

    yield connect
    for socket_client in socket_clients:
        await socket_client.close()
