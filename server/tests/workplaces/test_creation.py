import asyncio
from uuid import uuid4

import pytest

from tests.helpers.clients import get_error

WORKPLACE = {"name": "행복카페", "timeZone": "Asia/Seoul", "currency": "KRW"}


async def test_creator_becomes_the_admin(clients):
    client = await clients.create_user()

    membership = await client.post_json("/workplaces", WORKPLACE)

    assert (membership["role"], membership["isCreator"]) == ("admin", True)
    assert (await client.get_json("/me"))["memberships"] == [membership]


async def test_workplace_reports_its_offset_and_currency_digits(clients):
    client = await clients.create_user()

    workplace = (await client.post_json("/workplaces", WORKPLACE))["workplace"]

    assert (workplace["utcOffsetMinutes"], workplace["currencyDigits"]) == (540, 0)


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("name", "   ", "too_short"),
        ("name", "x" * 61, "too_long"),
        ("name", "a\0b", "invalid"),
        ("timeZone", "Mars/Olympus", "invalid"),
        ("currency", "ZZZ", "invalid"),
    ],
)
async def test_invalid_field_is_422(clients, field, value, expected_code):
    client = await clients.create_user()

    response = await client.post("/workplaces", json={**WORKPLACE, field: value})

    assert (response.status_code, response.json()["fieldErrors"]) == (422, {field: expected_code})


async def test_user_without_a_name_cannot_create_a_workplace(clients):
    client = await clients.sign_in("new@example.com")

    assert get_error(await client.post("/workplaces", json=WORKPLACE)) == (422, "name_required")


@pytest.mark.real_commits
async def test_simultaneous_retries_create_one_workplace(clients):
    client = await clients.create_user()
    body = {**WORKPLACE, "idempotencyKey": str(uuid4())}

    first, second = await asyncio.gather(*(client.post_json("/workplaces", body) for _ in range(2)))

    assert first["id"] == second["id"]


async def test_options_list_current_zones_and_currencies(admin_client):
    options = await admin_client.get_json("/workplaces/options")

    offset_by_zone = {zone["name"]: zone["utcOffsetMinutes"] for zone in options["timeZones"]}
    assert offset_by_zone["Asia/Kolkata"] == 330
    assert "Asia/Calcutta" not in offset_by_zone
    assert {"code": "KRW", "name": "South Korean Won"} in options["currencies"]
