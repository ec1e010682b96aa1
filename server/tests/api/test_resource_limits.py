"""Oversized input, sent to the production entry point in a process with a memory cap."""

import asyncio
import json
import struct
import zlib
from contextlib import suppress
from datetime import UTC, datetime

import aiohttp
import psutil
import pytest

from dev.production_server import ProductionServer

pytestmark = pytest.mark.real_commits

MEBIBYTE = 1024 * 1024
MAX_MEMORY_GROWTH_BYTES = 100 * MEBIBYTE
MEMORY_POLL_SECONDS = 0.005
OVERSIZED_BODY_BYTES = 1024 * MEBIBYTE
SOCKET_TIMEOUT_SECONDS = 30
FILE_PART_HEADER = b'--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


async def enforce_memory_cap(server):
    """Kill the server at the cap, as a container would. macOS enforces no memory rlimit."""
    process = psutil.Process(server.process.pid)
    max_bytes = process.memory_info().rss + MAX_MEMORY_GROWTH_BYTES
    while process.memory_info().rss <= max_bytes:  # noqa: ASYNC110  # memory has no event
        await asyncio.sleep(MEMORY_POLL_SECONDS)
    await server.kill()


@pytest.fixture(scope="module")
async def server(settings):
    server = ProductionServer(settings)
    await server.start()
    cap_task = asyncio.create_task(enforce_memory_cap(server))
    yield server
    cap_task.cancel()
    await server.stop()


@pytest.fixture
async def http(server, clients, fake_clock):
    """A signed-in session. The server must still answer after the test."""
    fake_clock.set(datetime.now(UTC))
    headers = {"Authorization": f"Bearer {(await clients.create_user()).token}"}
    async with aiohttp.ClientSession(server.url, headers=headers) as session:
        yield session
    async with aiohttp.ClientSession(server.url) as session, session.get("/health") as response:
        assert response.ok


async def generate_body(prefix):
    yield prefix
    for _ in range(OVERSIZED_BODY_BYTES // MEBIBYTE):
        yield b"x" * MEBIBYTE
        await asyncio.sleep(0)


def encode_chunk(chunk_type, data):
    checksum = zlib.crc32(chunk_type + data)
    return struct.pack(">I", len(data)) + chunk_type + data + struct.pack(">I", checksum)


def create_png(width, height, metadata=b""):
    """Return a black PNG of one bit per pixel, without allocating its decoded pixels."""
    row_byte_count = 1 + (width + 7) // 8
    return b"".join(
        [
            b"\x89PNG\r\n\x1a\n",
            encode_chunk(b"IHDR", struct.pack(">IIBBBBB", width, height, 1, 0, 0, 0, 0)),
            metadata,
            encode_chunk(b"IDAT", zlib.compress(bytes(row_byte_count * height))),
            encode_chunk(b"IEND", b""),
        ]
    )


async def upload_file(http, content):
    form = aiohttp.FormData()
    form.add_field("file", content, filename="photo.png")
    async with http.post("/media", data=form) as response:
        return response.status, (await response.json()).get("code")


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(
    ("path", "content_type", "prefix"),
    [
        ("/auth/signin", "application/json", b'{"email": "'),
        ("/delete-account", "application/x-www-form-urlencoded", b"email="),
        ("/media", "multipart/form-data; boundary=part", FILE_PART_HEADER),
    ],
    ids=["json", "form", "upload"],
)
async def test_body_of_1_gb_is_413(http, path, content_type, prefix, is_chunked):
    headers = {"Content-Type": content_type}
    if not is_chunked:
        headers["Content-Length"] = str(len(prefix) + OVERSIZED_BODY_BYTES)

    async with http.post(path, data=generate_body(prefix), headers=headers) as response:
        assert response.status == 413


async def test_deeply_nested_json_is_refused(http):
    headers = {"Content-Type": "application/json"}

    async with http.post("/inquiries", data=b"[" * 200_000, headers=headers) as response:
        assert response.status in (400, 422)


@pytest.mark.parametrize("size", [(20_000, 20_000), (60_000_000, 1), (1, 20_000_000)])
async def test_png_that_decodes_past_the_memory_cap_is_413(http, size):
    assert await upload_file(http, create_png(*size)) == (413, "too_many_pixels")


@pytest.mark.parametrize("chunk_type", [b"zTXt", b"iCCP"])
async def test_png_metadata_that_inflates_past_the_memory_cap_is_415(http, chunk_type):
    compressed = zlib.compress(bytes(2 * MAX_MEMORY_GROWTH_BYTES), level=1)
    content = create_png(8, 8, encode_chunk(chunk_type, b"name\0\0" + compressed))

    assert await upload_file(http, content) == (415, "corrupt_image")


@pytest.mark.parametrize("frame_bytes", [100_000, MAX_MEMORY_GROWTH_BYTES])
async def test_oversized_socket_frame_closes_the_socket(http, frame_bytes):
    """The client offers compression, under which either frame would be small."""
    async with http.ws_connect("/socket.io/?EIO=4&transport=websocket", compress=15) as socket:
        await socket.receive_str()

        # The server may close the connection before the frame is complete.
        with suppress(ConnectionError):
            await socket.send_str("40" + json.dumps({"token": "x" * frame_bytes}))

        await socket.receive(SOCKET_TIMEOUT_SECONDS)
        assert socket.closed
