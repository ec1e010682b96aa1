import hashlib
import json

import pytest

from daymark.contracts.schemas import ContractTerms
from tests.helpers.clients import get_body, get_error
from tests.helpers.contracts import (
    build_contract_body,
    create_draft,
    create_sent_contract,
    create_signed_contract,
    download_pdf,
    get_contract,
    post_action,
    post_proposal,
    post_signature,
)
from tests.helpers.notifications import list_notification_types
from tests.helpers.workplaces import list_audit_entries


@pytest.fixture
def create_contract(admin_client, worker_client):
    async def create(status):
        if status == "draft":
            return await create_draft(admin_client, worker_client)
        if status == "signed":
            return await create_signed_contract(admin_client, worker_client)
        contract = await create_sent_contract(admin_client, worker_client)
        if status == "superseded":
            await create_sent_contract(admin_client, worker_client)
        if status == "withdrawn":
            await post_action(admin_client, contract, "withdraw")
        return await get_contract(admin_client, contract)

    return create


@pytest.fixture
def perform_action(admin_client, worker_client):
    async def perform(action, contract):
        path = f"/contracts/{contract['id']}"
        match action:
            case "update":
                body = build_contract_body(worker_client, {"hourlyRate": 1})
                return await admin_client.put(path, json=body)
            case "delete":
                return await admin_client.delete(path)
            case "sign":
                return await post_signature(worker_client, contract)
            case "propose":
                return await post_proposal(worker_client, contract)
        return await post_action(admin_client, contract, action)

    return perform


@pytest.mark.parametrize(
    ("status", "action", "expected_status"),
    [
        ("draft", "update", "draft"),
        ("draft", "send", "awaiting_worker"),
        ("awaiting_worker", "send", "awaiting_worker"),
        ("awaiting_worker", "propose", "awaiting_worker"),
        ("awaiting_worker", "sign", "signed"),
        ("awaiting_worker", "withdraw", "withdrawn"),
        ("withdrawn", "withdraw", "withdrawn"),
    ],
)
async def test_allowed_transition(create_contract, perform_action, status, action, expected_status):
    contract = await create_contract(status)

    response = await perform_action(action, contract)

    assert get_body(response)["status"] == expected_status


CODE_BY_FINAL_STATUS = {
    "signed": "contract_already_signed",
    "superseded": "contract_superseded",
    "withdrawn": "contract_withdrawn",
}
REFUSED_TRANSITIONS = [
    ("draft", "withdraw", (409, "contract_not_sent")),
    ("draft", "sign", (404, "not_found")),
    ("draft", "propose", (404, "not_found")),
    ("awaiting_worker", "update", (409, "contract_not_draft")),
    ("awaiting_worker", "delete", (409, "contract_not_draft")),
    ("signed", "withdraw", (409, "contract_already_signed")),
    ("superseded", "withdraw", (409, "contract_superseded")),
    *(
        (status, action, (409, "contract_not_draft"))
        for status in CODE_BY_FINAL_STATUS
        for action in ("update", "delete", "send")
    ),
    *(
        (status, action, (409, code))
        for status, code in CODE_BY_FINAL_STATUS.items()
        for action in ("sign", "propose")
    ),
]


@pytest.mark.parametrize(("status", "action", "expected_error"), REFUSED_TRANSITIONS)
async def test_refused_transition_changes_nothing(
    admin_client, create_contract, perform_action, status, action, expected_error
):
    contract = await create_contract(status)

    response = await perform_action(action, contract)

    assert get_error(response) == expected_error
    assert await get_contract(admin_client, contract) == contract


async def test_terms_hash_is_the_digest_of_the_canonical_terms(admin_client, worker_client):
    contract = await create_sent_contract(admin_client, worker_client)

    terms = ContractTerms.model_validate(contract).model_dump(mode="json")
    canonical_json = json.dumps(terms, ensure_ascii=False, sort_keys=True, separators=(",", ":"))
    assert contract["termsHash"] == hashlib.sha256(canonical_json.encode()).hexdigest()


async def test_sent_contract_keeps_its_names_after_a_rename(admin_client, worker_client):
    contract = await create_sent_contract(admin_client, worker_client)

    await worker_client.patch("/me", json={"displayName": "Mina Park"})
    await admin_client.patch("/me", json={"displayName": "Dana Reyes"})

    assert await get_contract(worker_client, contract) == contract


async def test_new_version_supersedes_the_signed_one_which_keeps_its_pdf(
    admin_client, worker_client
):
    first_version = await create_signed_contract(admin_client, worker_client)

    await create_sent_contract(admin_client, worker_client)

    first_version = await get_contract(worker_client, first_version)
    assert (first_version["status"], first_version["isLastSigned"]) == ("superseded", True)
    assert (await download_pdf(worker_client, first_version)).startswith(b"%PDF")


async def test_previous_signed_skips_unsigned_versions(admin_client, worker_client):
    await create_signed_contract(admin_client, worker_client, fields={"hourlyRate": 1850})
    await create_sent_contract(admin_client, worker_client, fields={"hourlyRate": 1900})

    contract = await create_sent_contract(admin_client, worker_client)

    previous_signed = contract["previousSigned"]
    assert (previous_signed["version"], previous_signed["fields"]["hourlyRate"]) == (1, 1850)


async def test_only_the_newest_signed_version_is_last_signed(admin_client, worker_client):
    first_version = await create_signed_contract(admin_client, worker_client)

    second_version = await create_signed_contract(admin_client, worker_client)

    assert second_version["isLastSigned"]
    assert not (await get_contract(worker_client, first_version))["isLastSigned"]


async def test_repeated_send_and_withdraw_notify_once_each(admin_client, worker_client):
    draft = await create_draft(admin_client, worker_client)

    for action in ("send", "send", "withdraw", "withdraw"):
        get_body(await post_action(admin_client, draft, action))

    assert await list_notification_types(worker_client) == ["contract_withdrawn", "contract_sent"]


async def test_sending_and_signing_are_audited_with_the_version(admin_client, worker_client):
    await create_signed_contract(admin_client, worker_client)

    entries = await list_audit_entries(worker_client, membershipId=worker_client.membership_id)

    assert [
        (entry["action"], entry["after"]["version"])
        for entry in entries
        if entry["action"].startswith("contract")
    ] == [("contract_signed", 1), ("contract_sent", 1)]
