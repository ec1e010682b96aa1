import asyncio
from contextlib import ExitStack, contextmanager
from unittest.mock import Mock

import pytest

from daymark.core import priority
from tests.helpers.attendance import build_tap, get_status, send_tap
from tests.helpers.clients import get_error


@contextmanager
def simulate_taps(runtime, tap_count):
    with ExitStack() as stack:
        for _ in range(tap_count):
            stack.enter_context(runtime.priority_gate.track_priority_request())
        yield


async def test_read_waits_for_the_end_of_a_rush(runtime, worker_client):
    with simulate_taps(runtime, priority.RUSH_REQUEST_COUNT):
        read = asyncio.create_task(get_status(worker_client))
        await send_tap(worker_client, "in")
        assert not read.done()

    assert (await read)["openShift"] is not None


async def test_read_is_refused_during_a_long_rush(runtime, worker_client, monkeypatch):
    monkeypatch.setattr(priority, "MAX_READ_DELAY_SECONDS", 0)

    with simulate_taps(runtime, priority.RUSH_REQUEST_COUNT):
        response = await worker_client.get("/attendance/status")

    assert get_error(response) == (503, "service_unavailable")


async def test_read_does_not_wait_for_a_few_taps(runtime, worker_client, monkeypatch):
    monkeypatch.setattr(priority, "MAX_READ_DELAY_SECONDS", 3600)

    with simulate_taps(runtime, priority.RUSH_REQUEST_COUNT - 1):
        response = await asyncio.wait_for(worker_client.get("/attendance/status"), timeout=30)

    assert response.status_code == 200


async def test_health_check_does_not_wait_for_a_rush(runtime, anonymous_client):
    with simulate_taps(runtime, priority.RUSH_REQUEST_COUNT):
        response = await anonymous_client.get("/health")

    assert response.status_code == 200


@pytest.fixture
def track_spy(runtime, monkeypatch):
    spy = Mock(wraps=runtime.priority_gate.track_priority_request)
    monkeypatch.setattr(runtime.priority_gate, "track_priority_request", spy)
    return spy


async def test_signed_in_tap_counts_toward_a_rush(worker_client, track_spy):
    await send_tap(worker_client, "in")

    track_spy.assert_called_once()


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
async def test_anonymous_tap_does_not_count_toward_a_rush(anonymous_client, track_spy, headers):
    response = await anonymous_client.post("/attendance/tap", json=build_tap("in"), headers=headers)

    assert response.status_code == 401
    track_spy.assert_not_called()
