"""Runs the production entry point in a child process, for benchmarks and fault tests."""

import os
import sys
from pathlib import Path

from daymark.core.settings import Settings
from dev.server_process import ServerProcess
from dev.settings import SERVER_DIRECTORY


def build_environment(settings: Settings) -> dict[str, str]:
    values = settings.model_dump(exclude_none=True)
    values["jwt_secret"] = settings.jwt_secret.get_secret_value()
    return {**os.environ, **{name.upper(): str(value) for name, value in values.items()}}


class ProductionServer(ServerProcess):
    def __init__(self, settings: Settings, log_path: Path = Path(os.devnull)) -> None:
        super().__init__(log_path)
        self.settings = settings
        self.url = f"http://127.0.0.1:{self.port}"
        self.environment = build_environment(settings)
        self.working_directory = SERVER_DIRECTORY
        self.command = [sys.executable, "-m", "uvicorn", "daymark.main:app"]
        self.command += ["--host", "127.0.0.1", "--port", str(self.port)]
        self.command += ["--ws-max-size", "65536", "--ws-per-message-deflate", "false"]
