from tests.helpers.contracts import create_sent_contract, create_signed_contract
from tests.helpers.workplaces import insert_closed_month, set_rate


async def get_rate_by_date(client):
    rates = await client.get_json(f"/memberships/{client.membership_id}/rates")
    return {rate["effectiveDate"]: rate["hourlyRate"] for rate in rates["items"]}


async def sign_rate(admin_client, worker_client, hourly_rate, start_date):
    fields = {"hourlyRate": hourly_rate, "startDate": start_date}
    await create_signed_contract(admin_client, worker_client, fields=fields)


async def test_sending_sets_no_rate(admin_client, worker_client):
    await create_sent_contract(admin_client, worker_client)

    assert await get_rate_by_date(worker_client) == {}


async def test_signing_sets_the_rate_from_the_start_date(admin_client, worker_client):
    await set_rate(admin_client, worker_client, 1850, "2027-01-01")

    await sign_rate(admin_client, worker_client, 1950, "2027-04-01")

    assert await get_rate_by_date(worker_client) == {"2027-01-01": 1850, "2027-04-01": 1950}


async def test_rate_starts_after_the_last_closed_month(runtime, admin_client, worker_client):
    await set_rate(admin_client, worker_client, 1850, "2027-01-01")
    await insert_closed_month(runtime, admin_client, "2027-02")

    await sign_rate(admin_client, worker_client, 1950, "2027-01-15")

    assert await get_rate_by_date(worker_client) == {"2027-01-01": 1850, "2027-03-01": 1950}


async def test_signing_removes_the_future_rate_of_an_earlier_version(admin_client, worker_client):
    await sign_rate(admin_client, worker_client, 1800, "2027-03-01")
    await sign_rate(admin_client, worker_client, 1900, "2027-04-01")

    await sign_rate(admin_client, worker_client, 2000, "2027-05-01")

    assert await get_rate_by_date(worker_client) == {"2027-03-01": 1800, "2027-05-01": 2000}


async def test_version_with_the_same_start_date_replaces_the_rate(admin_client, worker_client):
    await sign_rate(admin_client, worker_client, 1900, "2027-04-01")

    await sign_rate(admin_client, worker_client, 2000, "2027-04-01")

    assert await get_rate_by_date(worker_client) == {"2027-04-01": 2000}


async def test_backdated_version_replaces_the_rate_of_the_one_before(admin_client, worker_client):
    await sign_rate(admin_client, worker_client, 1900, "2027-03-05")

    await sign_rate(admin_client, worker_client, 2000, "2027-03-01")

    assert await get_rate_by_date(worker_client) == {"2027-03-01": 2000}


async def test_signing_keeps_a_future_rate_set_by_an_admin(admin_client, worker_client):
    await set_rate(admin_client, worker_client, 2200, "2027-09-01")

    await sign_rate(admin_client, worker_client, 1950, "2027-04-01")

    assert await get_rate_by_date(worker_client) == {"2027-04-01": 1950, "2027-09-01": 2200}
