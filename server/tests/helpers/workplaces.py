from datetime import UTC, datetime, time

from sqlalchemy import insert

from daymark.core.dates import parse_month
from daymark.workplaces.models import ClosedMonth
from tests.helpers.clients import get_body
from tests.helpers.database import execute_statement


async def patch_member(actor_client, subject_client, **changes):
    return await actor_client.patch(f"/memberships/{subject_client.membership_id}", json=changes)


async def promote_member(admin_client, subject_client):
    get_body(await patch_member(admin_client, subject_client, role="admin"))


async def deactivate_member(admin_client, subject_client):
    get_body(await patch_member(admin_client, subject_client, active=False))


async def post_rate(actor_client, subject_client, hourly_rate, effective_date=None):
    return await actor_client.post(
        f"/memberships/{subject_client.membership_id}/rates",
        json={"hourlyRate": hourly_rate, "effectiveDate": effective_date},
    )


async def set_rate(admin_client, subject_client, hourly_rate, effective_date=None):
    get_body(await post_rate(admin_client, subject_client, hourly_rate, effective_date))


async def list_audit_entries(client, **params):
    return (await client.get_json("/audit-entries", **params))["items"]


async def insert_closed_month(runtime, client, month):
    await execute_statement(
        runtime,
        insert(ClosedMonth).values(
            workplace_id=client.workplace_id,
            first_day=parse_month(month),
            closed_at=datetime(2027, 3, 10, tzinfo=UTC),
            night_start=time(22),
            night_end=time(6),
            overtime_threshold_minutes=2400,
            week_start_day=0,
        ),
    )
