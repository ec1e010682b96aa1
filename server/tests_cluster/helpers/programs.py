"""Finds the programs that the cluster tests start."""

import shutil
import subprocess
from pathlib import Path

import pytest

INSTALL_COMMANDS = {
    "pg_config": "`sudo apt-get install postgresql` or `brew install postgresql`",
    "poetry": "`pipx install poetry`",
    "postgres": "`sudo apt-get install postgresql` or `brew install postgresql`",
    "redis-server": "`sudo apt-get install redis-server` or `brew install redis`",
    "weed": "`brew install seaweedfs` or `micromamba create -p DIRECTORY -c conda-forge seaweedfs`",
}


def find_program(name, directory=None):
    """Return the path of `name`, or end the test run with installation instructions."""
    path = shutil.which(name, path=directory)
    if path is None:
        pytest.exit(
            f"The cluster tests need `{name}` in {directory or 'PATH'}. "
            f"Install it with {INSTALL_COMMANDS[name]}.",
            returncode=1,
        )
    return Path(path)


def find_postgres():
    """Debian keeps PostgreSQL's server programs out of PATH."""
    directory = subprocess.check_output([find_program("pg_config"), "--bindir"], text=True)
    return find_program("postgres", directory.strip())
