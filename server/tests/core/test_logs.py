import io
import json
import logging
from unittest.mock import Mock

import pytest
from httpx import ASGITransport

from daymark.core.logs import JsonFormatter
from tests.helpers.clients import Client, get_error


@pytest.fixture
def log_stream(caplog):
    caplog.set_level(logging.INFO, logger="daymark")
    stream = io.StringIO()
    handler = logging.StreamHandler(stream)
    handler.setFormatter(JsonFormatter())
    logging.getLogger("daymark").addHandler(handler)
    yield stream
    logging.getLogger("daymark").removeHandler(handler)


async def test_request_is_logged_with_the_id_of_its_response(anonymous_client, log_stream):
    response = await anonymous_client.get("/me")

    entry = json.loads(log_stream.getvalue())
    assert (entry["method"], entry["path"], entry["status"]) == ("GET", "/me", 401)
    assert entry["requestId"] == response.headers["X-Request-ID"]


def test_exception_is_logged_without_its_message(log_stream):
    message_text = "private text"
    try:
        raise ValueError(message_text)
    except ValueError:
        logging.getLogger("daymark.test").exception("operation failed")

    assert json.loads(log_stream.getvalue())["exception"] == "ValueError"
    assert message_text not in log_stream.getvalue()


async def test_response_is_not_cacheable_by_default(worker_client):
    assert (await worker_client.get("/me")).headers["Cache-Control"] == "no-store"


async def test_unhandled_exception_responds_with_its_request_id(
    app, runtime, log_stream, monkeypatch
):
    monkeypatch.setattr(runtime, "session_factory", Mock(side_effect=RuntimeError))
    transport = ASGITransport(app, raise_app_exceptions=False)

    response = await Client(transport=transport, base_url="http://localhost").get("/health")

    entry = json.loads(log_stream.getvalue().splitlines()[-1])
    assert get_error(response) == (500, "internal_error")
    assert entry["requestId"] == response.headers["X-Request-ID"]
