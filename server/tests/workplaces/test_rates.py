import pytest

from tests.helpers.clients import get_body, get_error
from tests.helpers.workplaces import insert_closed_month, post_rate, promote_member, set_rate


async def get_current_rate(client):
    return (await client.get_json(f"/memberships/{client.membership_id}"))["hourlyRate"]


async def list_rates(client):
    rates = (await client.get_json(f"/memberships/{client.membership_id}/rates"))["items"]
    return [(rate["effectiveDate"], rate["hourlyRate"]) for rate in rates]


async def delete_rate(actor_client, subject_client, effective_date):
    path = f"/memberships/{subject_client.membership_id}/rates/{effective_date}"
    return await actor_client.delete(path)


async def test_new_member_has_no_rate(worker_client):
    assert await get_current_rate(worker_client) is None


async def test_effective_date_defaults_to_today_in_the_workplace(clients):
    admin_client = await clients.create_admin(time_zone="Pacific/Honolulu")

    await set_rate(admin_client, admin_client, 2600)

    assert await list_rates(admin_client) == [("2027-03-09", 2600)]


async def test_future_rate_applies_from_its_date(admin_client, worker_client, fake_clock):
    await set_rate(admin_client, worker_client, 1850)
    await set_rate(admin_client, worker_client, 2000, "2027-03-11")
    assert await get_current_rate(worker_client) == 1850

    fake_clock.advance(days=1)

    assert await get_current_rate(worker_client) == 2000


async def test_first_rate_covers_earlier_days(admin_client, worker_client):
    await set_rate(admin_client, worker_client, 1850, "2027-04-01")

    assert await get_current_rate(worker_client) == 1850


async def test_rate_replaces_the_one_of_the_same_date(admin_client, worker_client):
    await set_rate(admin_client, worker_client, 185)
    await set_rate(admin_client, worker_client, 1850)

    assert await list_rates(worker_client) == [("2027-03-10", 1850)]


async def test_backdated_rate_leaves_later_rates_in_effect(admin_client, worker_client):
    await set_rate(admin_client, worker_client, 2000)
    await set_rate(admin_client, worker_client, 1850, "2027-02-01")

    assert await list_rates(worker_client) == [("2027-03-10", 2000), ("2027-02-01", 1850)]
    assert await get_current_rate(worker_client) == 2000


@pytest.mark.parametrize("hourly_rate", [0, -1, 18.5, 1_000_000_001, "many"])
async def test_invalid_rate_is_422(admin_client, worker_client, hourly_rate):
    response = await post_rate(admin_client, worker_client, hourly_rate)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["hourlyRate"])


async def test_worker_cannot_set_their_own_rate(worker_client):
    assert get_error(await post_rate(worker_client, worker_client, 9900)) == (403, "admin_required")


async def test_rate_of_an_admin_is_set_by_another_admin(admin_client, worker_client):
    await promote_member(admin_client, worker_client)

    response = await post_rate(admin_client, admin_client, 2600)

    assert get_error(response) == (403, "other_admin_required")
    assert (await post_rate(worker_client, admin_client, 2600)).status_code == 204


@pytest.mark.parametrize("effective_date", ["2027-02-28", "2027-01-15"])
async def test_rate_cannot_start_in_or_before_a_closed_month(
    admin_client, worker_client, runtime, effective_date
):
    await insert_closed_month(runtime, admin_client, "2027-02")

    response = await post_rate(admin_client, worker_client, 1850, effective_date)

    assert get_error(response) == (409, "month_closed")
    assert response.json()["details"] == {"month": "2027-02"}


async def test_rate_can_start_right_after_a_closed_month(admin_client, worker_client, runtime):
    await insert_closed_month(runtime, admin_client, "2027-02")

    assert (await post_rate(admin_client, worker_client, 1850, "2027-03-01")).status_code == 204


async def test_future_rate_can_be_removed(admin_client, worker_client):
    await set_rate(admin_client, worker_client, 1850)
    await set_rate(admin_client, worker_client, 2000, "2027-03-11")

    get_body(await delete_rate(admin_client, worker_client, "2027-03-11"))

    assert await list_rates(worker_client) == [("2027-03-10", 1850)]


async def test_rate_in_effect_cannot_be_removed(admin_client, worker_client):
    await set_rate(admin_client, worker_client, 1850)

    response = await delete_rate(admin_client, worker_client, "2027-03-10")

    assert get_error(response) == (409, "rate_in_effect")


async def test_removing_a_missing_rate_is_404(admin_client, worker_client):
    assert (await delete_rate(admin_client, worker_client, "2027-04-01")).status_code == 404


async def test_worker_cannot_remove_a_rate(admin_client, worker_client):
    await set_rate(admin_client, worker_client, 1500, "2027-04-01")

    response = await delete_rate(worker_client, worker_client, "2027-04-01")

    assert get_error(response) == (403, "admin_required")
