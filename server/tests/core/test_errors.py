import pytest

from tests.helpers.clients import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_health_is_200(anonymous_client):
    assert (await anonymous_client.get("/health")).status_code == 200


async def test_unknown_path_has_the_error_body(anonymous_client):
    assert get_error(await anonymous_client.get("/unknown")) == (404, "not_found")


async def test_validation_error_does_not_echo_the_password(anonymous_client):
    response = await anonymous_client.post("/auth/signin", json={"password": "secret-value"})

    assert response.json()["fieldErrors"] == {"email": "required"}
    assert "secret-value" not in response.text


@pytest.mark.parametrize(
    "content",
    [
        b"{",
        b"[]",
        b'{"email": NaN, "password": "x"}',
        b'{"email": "a@example.com", "password": "\\ud800"}',
    ],
)
async def test_malformed_body_is_422(anonymous_client, content):
    response = await anonymous_client.post("/auth/signin", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


async def test_oversized_body_is_413(anonymous_client):
    response = await anonymous_client.post("/auth/signin", json={"email": "x" * 300_000})

    assert response.status_code == 413
