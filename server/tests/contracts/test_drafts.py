import pytest

from tests.helpers.clients import get_body, get_error
from tests.helpers.contracts import (
    DEFAULT_FIELDS,
    build_contract_body,
    create_draft,
    create_sent_contract,
    get_contract,
    list_contracts,
    post_action,
)
from tests.helpers.workplaces import deactivate_member, promote_member


async def test_draft_takes_the_names_of_the_workplace_and_the_member(admin_client, worker_client):
    draft = await create_draft(admin_client, worker_client)

    assert (draft["status"], draft["version"]) == ("draft", 1)
    assert (draft["employerName"], draft["workerName"]) == ("Juniper Café", "Mina Kim")
    assert draft["fields"] == DEFAULT_FIELDS


async def test_repeated_idempotency_key_creates_one_draft(admin_client, worker_client):
    body = build_contract_body(worker_client)

    first_draft = await admin_client.post_json("/contracts", body)
    second_draft = await admin_client.post_json("/contracts", body)

    assert await list_contracts(admin_client) == [first_draft] == [second_draft]


async def test_update_replaces_the_names_and_terms(admin_client, worker_client):
    draft = await create_draft(admin_client, worker_client)
    body = build_contract_body(
        worker_client, {"weeklyHours": 37.35}, workerName="Kim Mina", specialTerms=[" B ", "A"]
    )

    get_body(await admin_client.put(f"/contracts/{draft['id']}", json=body))

    contract = await get_contract(admin_client, draft)
    assert (contract["workerName"], contract["specialTerms"]) == ("Kim Mina", ["B", "A"])
    assert contract["fields"]["weeklyHours"] == 37.35


async def test_deleted_draft_leaves_no_gap_in_the_versions(admin_client, worker_client):
    draft = await create_draft(admin_client, worker_client)

    get_body(await admin_client.delete(f"/contracts/{draft['id']}"))

    contract = await create_sent_contract(admin_client, worker_client)
    assert await list_contracts(admin_client) == [contract]
    assert contract["version"] == 1


async def test_versions_follow_the_order_of_sending(admin_client, worker_client):
    older_draft = await create_draft(admin_client, worker_client)
    await create_sent_contract(admin_client, worker_client)

    contract = get_body(await post_action(admin_client, older_draft, "send"))

    assert contract["version"] == 2


async def test_20_special_terms_of_500_code_points_are_accepted(admin_client, worker_client):
    draft = await create_draft(admin_client, worker_client, specialTerms=["𠮷" * 500] * 20)

    assert draft["specialTerms"] == ["𠮷" * 500] * 20


@pytest.mark.parametrize(
    ("overrides", "field_errors"),
    [
        ({"specialTerms": ["a"] * 21}, {"specialTerms": "too_long"}),
        ({"specialTerms": ["a", "b" * 501]}, {"specialTerms.1": "too_long"}),
        ({"specialTerms": ["  "]}, {"specialTerms.0": "too_short"}),
        ({"fields": {"duties": ""}}, {"fields.duties": "too_short"}),
        ({"fields": {"hourlyRate": 0}}, {"fields.hourlyRate": "out_of_range"}),
        ({"fields": {"weeklyHours": 169}}, {"fields.weeklyHours": "out_of_range"}),
        ({"fields": {"endDate": "2027-03-31"}}, {"fields.endDate": "end_date_before_start"}),
    ],
)
async def test_invalid_terms_are_refused(admin_client, worker_client, overrides, field_errors):
    body = build_contract_body(worker_client, **overrides)

    response = await admin_client.post("/contracts", json=body)

    assert (response.status_code, response.json()["fieldErrors"]) == (422, field_errors)


async def test_worker_cannot_create_a_draft(worker_client):
    response = await worker_client.post("/contracts", json=build_contract_body(worker_client))

    assert get_error(response) == (403, "admin_required")


async def test_admin_cannot_draft_for_another_workplace(other_admin_client, worker_client):
    response = await other_admin_client.post("/contracts", json=build_contract_body(worker_client))

    assert response.status_code == 404


async def test_admin_cannot_draft_their_own_contract_beside_another_admin(
    admin_client, worker_client
):
    await promote_member(admin_client, worker_client)

    response = await admin_client.post("/contracts", json=build_contract_body(admin_client))

    assert get_error(response) == (403, "other_admin_required")


async def test_former_member_cannot_be_sent_a_contract(admin_client, worker_client):
    draft = await create_draft(admin_client, worker_client)
    await deactivate_member(admin_client, worker_client)

    response = await post_action(admin_client, draft, "send")

    assert get_error(response) == (409, "contract_worker_inactive")
