import asyncio
import subprocess
import sys
from pathlib import Path

from dev.production_server import build_environment


async def run_cli(settings, *arguments):
    """Run the installed `daymark` command on the test database. The test needs `real_commits`."""
    return await asyncio.to_thread(
        subprocess.run,
        [Path(sys.executable).with_name("daymark"), *arguments],
        env=build_environment(settings),
        capture_output=True,
        text=True,
    )
