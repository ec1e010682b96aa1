"""Logs as JSON lines, each with the id of the request that it belongs to."""

import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime

request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            "requestId": request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and (error := record.exc_info[1]):
            # An exception's message can quote a row or a request body, so it is left out.
            entry["exception"] = type(error).__qualname__
            entry["traceback"] = traceback.format_tb(error.__traceback__)
        return json.dumps(entry)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.captureWarnings(True)
    logging.getLogger("daymark").setLevel(logging.INFO)
    # uvicorn's own handlers print plain text, and RequestMiddleware replaces its access log.
    logging.getLogger("uvicorn").handlers = [handler]
    logging.getLogger("uvicorn.access").disabled = True
