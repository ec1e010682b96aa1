import logging
import time
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from daymark.core.logs import request_id

logger = logging.getLogger(__name__)


def build_default_headers() -> dict[str, str]:
    return {
        "X-Request-ID": request_id.get() or "",
        "X-Content-Type-Options": "nosniff",
        "Cache-Control": "no-store",
    }


class RequestMiddleware:
    """Gives each HTTP request an id and a log line, and its response safe default headers."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_id.set(uuid4().hex)
        status = 500
        start = time.perf_counter()

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                headers = MutableHeaders(scope=message)
                for name, value in build_default_headers().items():
                    headers.setdefault(name, value)
            await send(message)

        try:
            await self._app(scope, receive, send_with_headers)
        finally:
            fields = {
                "method": scope["method"],
                "path": scope["path"],
                "status": status,
                "durationMs": round((time.perf_counter() - start) * 1000, 1),
            }
            logger.info("request", extra={"fields": fields})
