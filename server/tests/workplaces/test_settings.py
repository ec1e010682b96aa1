import pytest

from tests.helpers.attendance import send_tap
from tests.helpers.clients import get_body, get_error
from tests.helpers.workplaces import list_audit_entries

REGION_CHANGES = [{"timeZone": "Asia/Seoul"}, {"currency": "KRW"}]


async def patch_settings(client, **changes):
    return await client.patch("/workplaces/settings", json=changes)


@pytest.fixture
async def open_shift(worker_client):
    await send_tap(worker_client, "in")


async def test_new_workplace_has_the_default_settings(admin_client):
    expected = {
        "retentionDays": 1825,
        "nightStart": "22:00:00",
        "nightEnd": "06:00:00",
        "overtimeThresholdMinutes": 2400,
        "weekStartDay": 0,
        "hasShifts": False,
    }

    assert (await admin_client.get_json("/workplaces/settings")).items() >= expected.items()


async def test_members_see_the_changed_settings(admin_client, worker_client):
    changes = {
        "name": "Juniper Bakery",
        "retentionDays": 730,
        "nightStart": "23:00:00",
        "nightEnd": "05:30:00",
        "overtimeThresholdMinutes": 2250,
        "weekStartDay": 6,
    }

    get_body(await patch_settings(admin_client, **changes))

    workplace = (await worker_client.get_json("/me"))["memberships"][0]["workplace"]
    assert workplace.items() >= changes.items()


async def test_only_changed_settings_are_logged(admin_client):
    await patch_settings(admin_client, name="Juniper Café", weekStartDay=6)

    entry = (await list_audit_entries(admin_client))[0]
    assert (entry["before"]["weekStartDay"], entry["after"]["weekStartDay"]) == (0, 6)
    assert entry["after"]["name"] is None


async def test_unchanged_settings_are_not_logged(admin_client):
    await patch_settings(admin_client, name="Juniper Café", currency=None)

    assert len(await list_audit_entries(admin_client)) == 1


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("name", " ", "too_short"),
        ("retentionDays", 729, "out_of_range"),
        ("overtimeThresholdMinutes", 0, "out_of_range"),
        ("weekStartDay", 7, "out_of_range"),
        ("nightStart", "22:00:30", "invalid"),
        ("nightStart", "22:00+09:00", "invalid"),
        ("nightEnd", "22:00", "night_hours_empty"),
    ],
)
async def test_invalid_setting_is_422(admin_client, field, value, expected_code):
    response = await patch_settings(admin_client, **{field: value})

    assert (response.status_code, response.json()["fieldErrors"]) == (422, {field: expected_code})


@pytest.mark.parametrize("changes", REGION_CHANGES)
async def test_shift_elsewhere_does_not_fix_the_region(other_admin_client, open_shift, changes):
    settings = get_body(await patch_settings(other_admin_client, **changes))

    assert settings.items() >= changes.items()


@pytest.mark.parametrize("changes", REGION_CHANGES)
async def test_first_shift_fixes_the_region(admin_client, open_shift, changes):
    response = await patch_settings(admin_client, **changes)

    assert get_error(response) == (409, "workplace_has_shifts")


async def test_fixed_region_can_be_sent_unchanged(admin_client, open_shift):
    settings = get_body(await patch_settings(admin_client, name="Juniper", timeZone="UTC"))

    assert (settings["name"], settings["hasShifts"]) == ("Juniper", True)


async def test_worker_cannot_change_settings(worker_client):
    assert get_error(await patch_settings(worker_client, name="Mine")) == (403, "admin_required")
