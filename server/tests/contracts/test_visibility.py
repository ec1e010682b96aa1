from uuid import UUID

import pytest

from daymark.contracts import queries
from tests.helpers.clients import get_body, get_error
from tests.helpers.contracts import (
    create_draft,
    create_sent_contract,
    create_signed_contract,
    download_pdf,
    list_contracts,
    post_action,
    post_proposal,
)
from tests.helpers.database import record_queries
from tests.helpers.notifications import list_notification_types
from tests.helpers.workplaces import deactivate_member


async def test_worker_never_sees_a_draft(admin_client, worker_client):
    draft = await create_draft(admin_client, worker_client)

    assert (await worker_client.get(f"/contracts/{draft['id']}")).status_code == 404
    assert await list_contracts(worker_client) == []
    assert await list_contracts(worker_client, status="draft") == []
    assert await list_notification_types(worker_client) == []


async def test_only_the_worker_and_their_admins_see_a_contract_and_its_files(
    admin_client, worker_client, colleague_client, other_admin_client
):
    contract = await create_signed_contract(admin_client, worker_client)
    paths = [
        f"/contracts/{contract['id']}",
        f"/contracts?membershipId={worker_client.membership_id}",
        f"/media/{contract['pdfKey']}",
        f"/media/{contract['signatureKey']}",
    ]
    clients = (worker_client, admin_client, colleague_client, other_admin_client)

    for path in paths:
        assert [(await client.get(path)).status_code for client in clients] == [200, 200, 404, 404]


async def test_worker_list_omits_a_colleague(admin_client, worker_client, colleague_client):
    await create_sent_contract(admin_client, colleague_client)

    assert await list_contracts(worker_client) == []


async def test_former_member_keeps_their_contract_and_pdf(admin_client, worker_client):
    contract = await create_signed_contract(admin_client, worker_client)

    await deactivate_member(admin_client, worker_client)

    assert await list_contracts(worker_client) == [contract]
    assert (await download_pdf(worker_client, contract)).startswith(b"%PDF")


async def test_worker_cannot_withdraw(admin_client, worker_client):
    contract = await create_sent_contract(admin_client, worker_client)

    response = await post_action(worker_client, contract, "withdraw")

    assert get_error(response) == (403, "admin_required")


async def test_admin_list_filters_by_status_and_member(
    admin_client, worker_client, colleague_client
):
    draft = await create_draft(admin_client, worker_client)
    contract = await create_sent_contract(admin_client, colleague_client)

    assert await list_contracts(admin_client, status=["draft", "signed"]) == [draft]
    assert await list_contracts(admin_client, membershipId=contract["membershipId"]) == [contract]


async def test_pages_hold_each_contract_once(admin_client, worker_client, monkeypatch):
    monkeypatch.setattr(queries, "PAGE_SIZE", 2)
    for _ in range(3):
        await create_sent_contract(admin_client, worker_client)

    first_page = await worker_client.get_json("/contracts")
    last_page = await worker_client.get_json("/contracts", cursor=first_page["nextCursor"])

    contracts = first_page["items"] + last_page["items"]
    assert [contract["version"] for contract in contracts] == [3, 2, 1]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["abc", f"20271399T000000.000000Z_1_{UUID(int=0)}"])
async def test_malformed_cursor_is_refused(worker_client, cursor):
    response = await worker_client.get("/contracts", params={"cursor": cursor})

    assert (response.status_code, response.json()["fieldErrors"]) == (422, {"cursor": "invalid"})


async def test_list_query_count_is_constant(runtime, admin_client, worker_client, colleague_client):
    await create_sent_contract(admin_client, worker_client)
    with record_queries(runtime) as short_list_queries:
        await list_contracts(admin_client)
    await create_signed_contract(admin_client, colleague_client)
    await post_proposal(worker_client, await create_sent_contract(admin_client, worker_client))

    with record_queries(runtime) as long_list_queries:
        await list_contracts(admin_client)

    assert len(long_list_queries) == len(short_list_queries)


async def test_summary_counts_contracts_by_status(admin_client, worker_client, colleague_client):
    await create_signed_contract(admin_client, colleague_client)
    await create_draft(admin_client, colleague_client)
    contract = await create_sent_contract(admin_client, worker_client)
    get_body(await post_proposal(worker_client, contract))

    summary = await admin_client.get_json("/contracts/summary")

    assert summary == {"draftCount": 1, "awaitingCount": 1, "proposedCount": 1, "signedCount": 1}
    assert (await worker_client.get("/contracts/summary")).status_code == 403


async def test_list_sent_contracts_has_pdf_keys_and_no_drafts(runtime, admin_client, worker_client):
    signed_contract = await create_signed_contract(admin_client, worker_client)
    await create_sent_contract(admin_client, worker_client)
    await create_draft(admin_client, worker_client)

    async with runtime.open_context() as context:
        contracts = await queries.list_sent_contracts(context, UUID(worker_client.membership_id))

    assert [contract.pdf_key for contract in contracts] == [UUID(signed_contract["pdfKey"]), None]
