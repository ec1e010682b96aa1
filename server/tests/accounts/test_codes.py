import pytest
from sqlalchemy import select

from daymark.accounts.models import OneTimeCode
from tests.helpers.clients import get_error
from tests.helpers.database import fetch_scalars

EMAIL = "mina@example.com"


async def request_code(client, email=EMAIL):
    return await client.post("/auth/code/request", json={"email": email})


async def verify_code(client, code):
    return await client.post("/auth/code/verify", json={"email": EMAIL, "code": code})


async def request_codes(client, fake_clock, count):
    for _ in range(count):
        assert (await request_code(client)).is_success
        fake_clock.advance(seconds=30)


@pytest.fixture
async def code(anonymous_client, clients):
    await request_code(anonymous_client)
    return clients.get_last_code()


async def test_code_for_new_email_creates_an_account_without_a_name(anonymous_client, code):
    user = (await verify_code(anonymous_client, code)).json()["user"]

    assert (user["email"], user["displayName"], user["hasPassword"]) == (EMAIL, "", False)


async def test_email_is_case_insensitive(clients, fake_clock):
    first_client = await clients.sign_in("John.Doe@Example.com")
    fake_clock.advance(minutes=1)

    second_client = await clients.sign_in("john.doe@example.com")

    assert second_client.user["id"] == first_client.user["id"]


async def test_code_ignores_spaces_and_hyphens(anonymous_client, code):
    assert (await verify_code(anonymous_client, f" {code[:3]} - {code[3:]} ")).status_code == 200


async def test_wrong_code_is_401(anonymous_client, code):
    assert get_error(await verify_code(anonymous_client, "wrong")) == (401, "invalid_code")


async def test_code_is_single_use(anonymous_client, code):
    await verify_code(anonymous_client, code)

    assert (await verify_code(anonymous_client, code)).status_code == 401


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
async def test_code_lasts_10_minutes(
    anonymous_client, code, fake_clock, age_seconds, expected_status
):
    fake_clock.advance(seconds=age_seconds)

    assert (await verify_code(anonymous_client, code)).status_code == expected_status


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 401)])
async def test_code_is_invalid_after_5_wrong_attempts(
    anonymous_client, code, wrong_attempt_count, expected_status
):
    for _ in range(wrong_attempt_count):
        await verify_code(anonymous_client, "wrong")

    assert (await verify_code(anonymous_client, code)).status_code == expected_status


async def test_code_is_stored_as_a_hash(runtime, code):
    [code_hash] = await fetch_scalars(runtime, select(OneTimeCode.code_hash))

    assert len(code_hash) == 64
    assert code_hash != code


async def test_resend_within_30_seconds_is_429_with_retry_after(anonymous_client, code, fake_clock):
    fake_clock.advance(seconds=10)

    response = await request_code(anonymous_client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "20")


async def test_11th_code_of_a_day_from_one_ip_is_429(anonymous_client, fake_clock):
    await request_codes(anonymous_client, fake_clock, 10)

    assert (await request_code(anonymous_client)).status_code == 429


async def test_41st_code_of_a_day_for_one_email_is_429(clients, fake_clock):
    for ip in ["127.0.0.2", "127.0.0.3", "127.0.0.4", "127.0.0.5"]:
        await request_codes(clients.create_anonymous(ip), fake_clock, 10)

    assert (await request_code(clients.create_anonymous("127.0.0.6"))).status_code == 429


async def test_known_and_unknown_email_get_the_same_response(
    anonymous_client, worker_client, fake_clock
):
    fake_clock.advance(minutes=1)

    known = await request_code(anonymous_client, worker_client.user["email"])
    unknown = await request_code(anonymous_client, "nobody@example.com")

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_smtp_failure_is_503(anonymous_client, email_sender):
    email_sender.is_failing = True

    assert get_error(await request_code(anonymous_client)) == (503, "service_unavailable")


async def test_smtp_failure_starts_no_cooldown(anonymous_client, email_sender):
    email_sender.is_failing = True
    await request_code(anonymous_client)
    email_sender.is_failing = False

    assert (await request_code(anonymous_client)).status_code == 204
