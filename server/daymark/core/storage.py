import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta

from obstore.exceptions import BaseError
from obstore.store import from_url

from daymark.core.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)


@contextmanager
def convert_storage_errors() -> Iterator[None]:
    try:
        yield
    except (BaseError, OSError) as error:
        logger.error("media storage failed: %s", error)
        raise ServiceUnavailableError("media storage") from error


class ObjectMediaStorage:
    """Stores objects in a directory (`file://`) or an S3 bucket (`s3://`)."""

    def __init__(self, url: str) -> None:
        if url.startswith("file://"):
            self._store = from_url(url, mkdir=True)
        else:
            # The default retries last three minutes, far past the app's timeout.
            # Passing `client_options` would make obstore ignore AWS_ALLOW_HTTP.
            self._store = from_url(
                url, retry_config={"max_retries": 2, "retry_timeout": timedelta(seconds=4)}
            )

    async def put(self, path: str, content: bytes) -> None:
        with convert_storage_errors():
            await self._store.put_async(path, content)

    async def get(self, path: str) -> bytes:
        with convert_storage_errors():
            result = await self._store.get_async(path)
            return bytes(await result.bytes_async())

    async def delete(self, path: str) -> None:
        with convert_storage_errors(), suppress(FileNotFoundError):
            await self._store.delete_async(path)
