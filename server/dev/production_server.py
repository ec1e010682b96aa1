"""Runs the production entry point in a child process, for benchmarks and fault tests."""

import asyncio
import os
import subprocess
import sys

import httpx

from daymark.core.settings import Settings
from dev.ports import find_free_port
from dev.settings import SERVER_DIRECTORY

STARTUP_TIMEOUT_SECONDS = 60


def build_environment(settings: Settings) -> dict[str, str]:
    values = settings.model_dump(exclude_none=True)
    values["jwt_secret"] = settings.jwt_secret.get_secret_value()
    return {**os.environ, **{name.upper(): str(value) for name, value in values.items()}}


class ProductionServer:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"

    async def start(self) -> None:
        command = [sys.executable, "-m", "uvicorn", "daymark.main:app", "--port", str(self.port)]
        self.process = await asyncio.create_subprocess_exec(
            *command,
            cwd=SERVER_DIRECTORY,
            env=build_environment(self.settings),
            stdout=subprocess.DEVNULL,
            stderr=subprocess.DEVNULL,
        )
        async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS), httpx.AsyncClient() as client:
            while self.process.returncode is None:
                try:
                    await client.get(f"{self.url}/health")
                    return
                except httpx.TransportError:
                    await asyncio.sleep(0.1)
        raise RuntimeError(f"the server exited with code {self.process.returncode} at start-up")

    async def stop(self) -> None:
        self.process.terminate()
        await self.process.wait()
