"""Two production processes on one PostgreSQL, Redis, S3 and SMTP server."""

import asyncio
import signal
import sys
from contextlib import contextmanager
from pathlib import Path

from daymark.core.migration import migrate_database
from dev.production_server import ProductionServer
from dev.settings import create_dev_settings
from tests.helpers.clients import Client, ClientFactory
from tests_cluster.helpers.services import PostgresServer, RedisServer, S3Server, SmtpServer

WAIT_TIMEOUT_SECONDS = 60


async def wait_until(predicate):
    """Poll the coroutine function `predicate`, and return its first truthy result."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not (result := await predicate()):  # noqa: ASYNC110  # the state is in another process
            await asyncio.sleep(0.1)
    return result


@contextmanager
def freeze_service(service):
    """A frozen service keeps its connections open and answers nothing."""
    service.signal_process_tree(signal.SIGSTOP)
    try:
        yield
    finally:
        service.signal_process_tree(signal.SIGCONT)


async def start_stopped(*services):
    await asyncio.gather(*(service.start() for service in services if not service.is_running))


class Cluster:
    def __init__(self, directory):
        self.postgres = PostgresServer(directory)
        self.redis = RedisServer(directory)
        self.s3 = S3Server(directory)
        self.smtp = SmtpServer()
        self.services = [self.postgres, self.redis, self.s3, self.smtp]
        settings = create_dev_settings(self.postgres.url, directory).model_copy(
            update={
                "smtp_host": "127.0.0.1",
                "smtp_port": self.smtp.port,
                "smtp_security": "none",
                "media_storage_url": self.s3.url,
                "redis_url": self.redis.url,
            }
        )
        self.first = ProductionServer(settings, directory / "first.log")
        self.second = ProductionServer(settings, directory / "second.log")
        self.servers = [self.first, self.second]
        for server in self.servers:
            server.environment |= self.s3.client_environment

    async def start(self):
        await start_stopped(*self.services)
        migrate_database(self.postgres.url)
        await start_stopped(*self.servers)

    async def restore(self):
        """Start whatever a test has stopped."""
        self.smtp.is_accepting.set()
        await start_stopped(*self.services)
        await start_stopped(*self.servers)

    async def stop(self):
        try:
            await asyncio.gather(*(server.stop() for server in self.servers))
        finally:
            await asyncio.gather(*(service.stop() for service in self.services))

    async def run_cli(self, *arguments):
        program = Path(sys.executable).with_name("daymark")
        process = await asyncio.create_subprocess_exec(
            program, *arguments, env=self.first.environment
        )
        assert await process.wait() == 0

    def clear_logs(self):
        for server in self.servers:
            server.log_path.write_text("")

    def read_logs(self):
        return "".join(server.log_path.read_text() for server in self.servers)


class ClusterClientFactory(ClientFactory):
    """Its clients call the first process."""

    def __init__(self, cluster):
        super().__init__(None, cluster.smtp.outbox)
        self._default_server = cluster.first
        self._clients = []

    def create_anonymous(self, ip="127.0.0.1", server=None):
        client = Client(
            base_url=(server or self._default_server).url,
            # uvicorn trusts this header from 127.0.0.1, as it does behind a local proxy.
            headers={"X-Forwarded-For": ip, "Connection": "close"},
            timeout=WAIT_TIMEOUT_SECONDS,
            trust_env=False,
            # The URLs are plain HTTP, and loading the CA bundle for each client is slow.
            verify=False,
        )
        self._clients.append(client)
        return client

    def copy_session(self, client, server):
        """Return a client that calls `server` with the session of `client`."""
        copy = self.create_anonymous(server=server)
        copy.use_session({"token": client.token, "user": client.user})
        copy.membership = client.membership
        return copy

    async def close(self):
        for client in self._clients:
            await client.aclose()
