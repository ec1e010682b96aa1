"""Taps through the API, and shifts written directly for tests that only need them to exist."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from dev.demo.shifts import build_tapped_shift
from tests.helpers.clients import get_body

# Unrelated to the fake clock: only the difference of the two device times affects a tap.
DEVICE_SENT_TIME = datetime(2027, 1, 1, tzinfo=UTC)


def build_tap(expected_type, **delay):
    """Return the body of a tap that was made `delay` (timedelta arguments) before it is sent."""
    return {
        "idempotencyKey": str(uuid4()),
        "expectedType": expected_type,
        "deviceTime": (DEVICE_SENT_TIME - timedelta(**delay)).isoformat(),
        "deviceSentTime": DEVICE_SENT_TIME.isoformat(),
    }


async def post_tap(client, body):
    params = {"workplaceId": client.workplace_id}
    return await client.post("/attendance/tap", json=body, params=params)


async def send_tap(client, expected_type, **delay):
    """Tap at the fake clock's time minus `delay`, and return the response body."""
    return get_body(await post_tap(client, build_tap(expected_type, **delay)))


async def create_conflict(client):
    """Return a stored conflict: an "out" tap by a `client` that has no open shift."""
    await send_tap(client, "out")
    return (await get_status(client))["conflicts"][-1]


async def get_status(client):
    return await client.get_json("/attendance/status", workplaceId=client.workplace_id)


async def get_month_records(client, month="2027-03", **params):
    return await client.get_json("/shifts", month=month, workplaceId=client.workplace_id, **params)


def parse_instant(timestamp):
    instant = datetime.fromisoformat(timestamp)
    return instant.astimezone(UTC) if instant.tzinfo else instant.replace(tzinfo=UTC)


async def create_shift(runtime, client, start, end=None, **columns):
    """Store a tapped shift and return its id. A timestamp without an offset is UTC."""
    shift = build_tapped_shift(
        UUID(client.membership_id), parse_instant(start), end and parse_instant(end)
    )
    for name, value in columns.items():
        setattr(shift, name, value)
    async with runtime.open_context() as context:
        context.session.add(shift)
    return str(shift.id)
