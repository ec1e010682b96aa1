import pytest


async def rename(client, display_name):
    return await client.patch("/me", json={"displayName": display_name})


async def test_name_is_trimmed_and_normalized_to_nfc(worker_client):
    response = await rename(worker_client, "  Jose\u0301 ")

    assert response.json()["user"]["displayName"] == "Jos\u00e9"


async def test_name_length_is_counted_in_code_points(worker_client):
    assert (await rename(worker_client, "😀" * 60)).status_code == 200


@pytest.mark.parametrize(
    ("display_name", "expected_code"),
    [("   ", "too_short"), ("x" * 61, "too_long"), ("a\0b", "invalid")],
)
async def test_invalid_name_is_a_field_error(worker_client, display_name, expected_code):
    response = await rename(worker_client, display_name)

    assert response.json()["fieldErrors"] == {"displayName": expected_code}


async def test_colleagues_see_a_new_name(worker_client, admin_client):
    await rename(worker_client, "Mina Park")

    members = (await admin_client.get_json("/memberships"))["items"]

    assert [member["displayName"] for member in members] == ["Dana Ortiz", "Mina Park"]
