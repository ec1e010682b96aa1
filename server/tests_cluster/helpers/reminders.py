from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from tests.helpers.documents import create_document_type, submit_document

TIME_ZONES = ["Europe/London", "Asia/Dhaka", "Pacific/Tarawa", "America/Chicago"]


def find_daytime_zone():
    """The scheduler sends reminders from 09:00 workplace time, and these tests use real time."""
    return next(name for name in TIME_ZONES if 10 <= datetime.now(ZoneInfo(name)).hour < 22)


async def create_due_reminder(admin_client, worker_client):
    expiry_date = datetime.now(UTC).date() + timedelta(days=7)
    document_type = await create_document_type(admin_client)
    await submit_document(worker_client, document_type, expiry_date.isoformat())
