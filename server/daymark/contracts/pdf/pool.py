"""The processes that render PDFs. A thread would hold the GIL and slow every other request."""

import asyncio
import multiprocessing
import os
import signal
import threading
from concurrent.futures import BrokenExecutor, ProcessPoolExecutor
from contextlib import suppress
from functools import cache

from daymark.contracts.pdf.content import PdfContent
from daymark.contracts.pdf.layout import render_contract
from daymark.core.errors import ServiceUnavailableError

PROCESS_COUNT = 2


def exit_with_parent() -> None:
    """A pool's processes would outlive a server that is killed."""
    parent_process = multiprocessing.parent_process()
    assert parent_process
    parent_process.join()
    os._exit(0)


def initialize_process() -> None:
    # Ctrl+C reaches the whole process group; the server finishes its requests and stops the pool.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    threading.Thread(target=exit_with_parent, daemon=True).start()


@cache
def get_pool() -> ProcessPoolExecutor:
    return ProcessPoolExecutor(
        PROCESS_COUNT, multiprocessing.get_context("spawn"), initializer=initialize_process
    )


def warm_up_pool() -> None:
    """Start a process without waiting for it, so that the next signing does not pay for that."""
    # The next render replaces a broken pool.
    with suppress(BrokenExecutor):
        get_pool().submit(os.getpid)


def shut_down_pool() -> None:
    get_pool().shutdown(cancel_futures=True)
    get_pool.cache_clear()


async def render_in_pool(content: PdfContent, signature_png: bytes) -> bytes:
    try:
        return await asyncio.wrap_future(get_pool().submit(render_contract, content, signature_png))
    except BrokenExecutor as error:
        get_pool.cache_clear()
        raise ServiceUnavailableError("the PDF renderer") from error
