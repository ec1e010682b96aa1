from uuid import uuid4

import pytest

from daymark.contracts.review import MAX_PROPOSAL_COUNT
from tests.helpers.clients import get_body, get_error
from tests.helpers.contracts import create_sent_contract, get_contract, post_action, post_proposal
from tests.helpers.notifications import list_notification_types


@pytest.fixture
async def contract(admin_client, worker_client):
    return await create_sent_contract(admin_client, worker_client)


async def test_only_the_first_view_is_recorded(worker_client, contract, fake_clock):
    for _ in range(2):
        fake_clock.advance(hours=1)
        get_body(await post_action(worker_client, contract, "view"))

    assert (await get_contract(worker_client, contract))["firstViewedAt"] == "2027-03-10T10:00:00Z"


@pytest.mark.parametrize("action", ["view", "proposals"])
async def test_admin_cannot_answer_for_the_worker(admin_client, contract, action):
    body = {"idempotencyKey": str(uuid4()), "type": "change", "text": "30 hours"}

    response = await post_action(admin_client, contract, action, body)

    assert get_error(response) == (403, "contract_worker_required")


async def test_proposal_reaches_the_admin_and_leaves_the_terms(
    admin_client, worker_client, contract
):
    get_body(await post_proposal(worker_client, contract, type="change", text="30 hours, please"))

    proposed_contract = await get_contract(admin_client, contract)
    [proposal] = proposed_contract["proposals"]
    assert (proposal["type"], proposal["text"]) == ("change", "30 hours, please")
    assert proposed_contract["termsHash"] == contract["termsHash"]


async def test_repeated_proposal_is_stored_and_notified_once(admin_client, worker_client, contract):
    idempotency_key = str(uuid4())

    for _ in range(2):
        response = await post_proposal(worker_client, contract, idempotencyKey=idempotency_key)

    assert len(get_body(response)["proposals"]) == 1
    assert await list_notification_types(admin_client) == ["contract_proposal"]


async def test_proposals_per_contract_are_limited(worker_client, contract):
    for _ in range(MAX_PROPOSAL_COUNT):
        get_body(await post_proposal(worker_client, contract))

    assert get_error(await post_proposal(worker_client, contract)) == (422, "too_many_proposals")
