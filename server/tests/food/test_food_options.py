import asyncio

import pytest

from daymark.food import service
from tests.helpers.clients import get_error


async def add_option(client, label):
    return await client.post("/food-options", json={"label": label})


async def list_labels(client):
    return [option["label"] for option in (await client.get_json("/food-options"))["items"]]


async def test_options_are_listed_in_creation_order(worker_client):
    for label in ["Tacos", "Bibimbap", "Pho"]:
        await add_option(worker_client, label)

    assert await list_labels(worker_client) == ["Tacos", "Bibimbap", "Pho"]


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (1, 201), (30, 201), (31, 422)])
async def test_label_has_1_to_30_characters(worker_client, length, expected_status):
    assert (await add_option(worker_client, "🍜" * length)).status_code == expected_status


async def test_duplicate_in_another_case_is_a_field_error(worker_client):
    await add_option(worker_client, "Crème")

    response = await add_option(worker_client, " CRÈME ")

    assert response.json()["fieldErrors"] == {"label": "duplicate_food_option"}


async def test_51st_option_is_422(worker_client):
    for index in range(50):
        await add_option(worker_client, f"Dish {index}")

    assert get_error(await add_option(worker_client, "Pho")) == (422, "too_many_food_options")


async def test_deleted_option_is_not_listed(worker_client):
    option = (await add_option(worker_client, "Pho")).json()

    await worker_client.delete(f"/food-options/{option['id']}")

    assert await list_labels(worker_client) == []


async def test_colleague_does_not_see_the_options(worker_client, colleague_client):
    await add_option(worker_client, "Pho")

    assert await list_labels(colleague_client) == []


async def test_colleague_cannot_delete_an_option(worker_client, colleague_client):
    option = (await add_option(worker_client, "Pho")).json()

    assert (await colleague_client.delete(f"/food-options/{option['id']}")).status_code == 404


@pytest.mark.real_commits
async def test_simultaneous_additions_stay_within_the_maximum(monkeypatch, worker_client):
    monkeypatch.setattr(service, "MAX_FOOD_OPTIONS", 1)

    await asyncio.gather(
        *(worker_client.post("/food-options", json={"label": label}) for label in "ABCDEF")
    )

    assert len((await worker_client.get_json("/food-options"))["items"]) == 1
