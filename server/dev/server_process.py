"""A child process that listens on a loopback port, for benchmarks and fault tests."""

import asyncio
import os
import signal
import subprocess
from contextlib import suppress
from pathlib import Path
from typing import ClassVar

import psutil

from dev.ports import find_free_port

STARTUP_TIMEOUT_SECONDS = 90
SHUTDOWN_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.1


class ServerProcess:
    """A subclass sets `command`. The port stays the same across restarts."""

    stop_signal: ClassVar[signal.Signals] = signal.SIGTERM
    command: list[str]
    process: asyncio.subprocess.Process

    def __init__(self, log_path: Path = Path(os.devnull)) -> None:
        self.port = find_free_port()
        self.log_path = log_path
        self.environment = dict(os.environ)
        self.working_directory: Path | None = None
        self.user: str | None = None

    @property
    def is_running(self) -> bool:
        return hasattr(self, "process") and self.process.returncode is None

    async def is_ready(self) -> bool:
        try:
            _, writer = await asyncio.open_connection("127.0.0.1", self.port)
        except ConnectionError:
            return False
        writer.close()
        return True

    async def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self.process = await asyncio.create_subprocess_exec(
                *self.command,
                cwd=self.working_directory,
                env=self.environment,
                user=self.user,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
        async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
            while self.is_running:
                if await self.is_ready():
                    return
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
        raise RuntimeError(
            f"{type(self).__name__} exited with code {self.process.returncode} at start-up:\n"
            f"{self.log_path.read_text()[-2000:]}"
        )

    async def stop(self) -> None:
        """Shut down gracefully, or kill the process and raise TimeoutError."""
        if not self.is_running:
            return
        self.process.send_signal(self.stop_signal)
        try:
            await asyncio.wait_for(self.process.wait(), SHUTDOWN_TIMEOUT_SECONDS)
        except TimeoutError:
            await self.kill()
            raise

    async def kill(self) -> None:
        self.process.kill()
        await self.process.wait()

    def list_children(self) -> list[psutil.Process]:
        return psutil.Process(self.process.pid).children(recursive=True)

    def signal_process_tree(self, signal_number: signal.Signals) -> None:
        self.process.send_signal(signal_number)
        for child in self.list_children():
            with suppress(psutil.NoSuchProcess):
                child.send_signal(signal_number)
