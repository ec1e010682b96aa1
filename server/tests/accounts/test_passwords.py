import pytest

from daymark.accounts import passwords
from tests.helpers.clients import get_error

PASSWORD = "correct horse"


@pytest.fixture(autouse=True)
def use_minimum_bcrypt_cost(monkeypatch):
    hasher = passwords.PASSWORD_HASHER.copy(bcrypt_sha256__rounds=4)
    monkeypatch.setattr(passwords, "PASSWORD_HASHER", hasher)


@pytest.fixture
async def user_client(clients):
    client = await clients.sign_in("mina@example.com")
    await set_password(client, PASSWORD)
    return client


async def set_password(client, password, current_password=None):
    body = {"password": password, "currentPassword": current_password}
    return await client.put("/me/password", json=body)


async def sign_in(client, password, email="mina@example.com"):
    return await client.post("/auth/signin", json={"email": email, "password": password})


async def exhaust_attempts(client):
    for _ in range(10):
        await sign_in(client, "wrong password")


async def test_password_signs_in(user_client, anonymous_client):
    response = await sign_in(anonymous_client, PASSWORD)

    assert response.json()["user"]["id"] == user_client.user["id"]


async def test_wrong_password_is_401(user_client, anonymous_client):
    assert get_error(await sign_in(anonymous_client, "wrong")) == (401, "invalid_credentials")


async def test_unknown_email_gets_the_response_of_a_wrong_password(user_client, anonymous_client):
    wrong_password = await sign_in(anonymous_client, "wrong")
    unknown_email = await sign_in(anonymous_client, "wrong", email="nobody@example.com")

    assert unknown_email.json() == wrong_password.json()


async def test_account_without_password_refuses_password_sign_in(clients, anonymous_client):
    await clients.sign_in("mina@example.com")

    assert (await sign_in(anonymous_client, PASSWORD)).status_code == 401


async def test_every_byte_of_a_75_byte_password_counts(user_client, anonymous_client):
    await set_password(user_client, "가" * 25)

    assert (await sign_in(anonymous_client, "가" * 25)).status_code == 200
    assert (await sign_in(anonymous_client, "가" * 24 + "나")).status_code == 401


async def test_password_under_8_characters_is_422(user_client):
    response = await set_password(user_client, "1234567")

    assert response.json()["fieldErrors"] == {"password": "too_short"}


async def test_11th_attempt_from_one_ip_is_429(user_client, anonymous_client):
    await exhaust_attempts(anonymous_client)

    response = await sign_in(anonymous_client, PASSWORD)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


async def test_attempts_from_another_ip_do_not_lock_the_user_out(user_client, clients):
    await exhaust_attempts(clients.create_anonymous("127.0.0.2"))

    assert (await sign_in(clients.create_anonymous(), PASSWORD)).status_code == 200


async def test_attempts_for_another_email_do_not_throttle_the_ip(user_client, anonymous_client):
    await exhaust_attempts(anonymous_client)

    assert (await sign_in(anonymous_client, "wrong", email="jun@example.com")).status_code == 401


async def test_successful_sign_ins_are_not_throttled(user_client, anonymous_client):
    responses = [await sign_in(anonymous_client, PASSWORD) for _ in range(11)]

    assert {response.status_code for response in responses} == {200}


async def test_change_10_minutes_after_the_code_needs_reauthentication(user_client, fake_clock):
    fake_clock.advance(minutes=10, seconds=1)

    response = await set_password(user_client, "new password")

    assert get_error(response) == (403, "reauthentication_required")


async def test_current_password_authorizes_a_change(user_client, anonymous_client, fake_clock):
    fake_clock.advance(hours=1)

    await set_password(user_client, "new password", current_password=PASSWORD)

    assert (await sign_in(anonymous_client, "new password")).status_code == 200


async def test_wrong_current_password_is_a_field_error(user_client, fake_clock):
    fake_clock.advance(hours=1)

    response = await set_password(user_client, "new password", current_password="wrong")

    assert response.json()["fieldErrors"] == {"currentPassword": "wrong_password"}


async def test_change_revokes_only_the_other_sessions(user_client, anonymous_client):
    anonymous_client.use_session((await sign_in(anonymous_client, PASSWORD)).json())

    await set_password(user_client, "new password")

    assert (await anonymous_client.get("/me")).status_code == 401
    assert (await user_client.get("/me")).status_code == 200


@pytest.mark.real_commits
async def test_change_during_a_sign_in_refuses_the_old_password(
    monkeypatch, user_client, anonymous_client
):
    verify_password = passwords.verify_password

    async def verify_then_change_password(*args):
        is_correct = await verify_password(*args)
        await set_password(user_client, "a new password")
        return is_correct

    monkeypatch.setattr(passwords, "verify_password", verify_then_change_password)

    assert get_error(await sign_in(anonymous_client, PASSWORD)) == (401, "invalid_credentials")
