import pytest

from daymark.documents import document_types
from tests.helpers.clients import get_body, get_error
from tests.helpers.documents import (
    create_document_type,
    list_requirements,
    list_statuses,
    post_document,
    put_exemption,
    submit_document,
)
from tests.helpers.media import upload_image


async def test_lead_time_defaults_to_14_days(permit_type):
    assert (permit_type["renewalDays"], permit_type["reminderLeadDays"]) == (None, 14)


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("name", "x" * 61), ("renewalDays", 0), ("reminderLeadDays", -1)],
)
async def test_invalid_field_is_named(admin_client, field, value):
    response = await admin_client.post("/document-types", json={"name": "Visa", field: value})
    assert list(response.json()["fieldErrors"]) == [field]


async def test_name_is_unique_ignoring_case(admin_client, permit_type):
    response = await admin_client.post("/document-types", json={"name": "WORK PERMIT"})
    assert response.json()["fieldErrors"] == {"name": "document_type_name_taken"}


async def test_type_count_is_limited(monkeypatch, admin_client, permit_type):
    monkeypatch.setattr(document_types, "MAX_TYPE_COUNT", 1)
    response = await admin_client.post("/document-types", json={"name": "Visa"})
    assert get_error(response) == (422, "too_many_document_types")


async def test_new_lead_time_applies_to_stored_documents(
    admin_client, worker_client, permit_type, permit
):
    body = {"name": "Work permit", "reminderLeadDays": 60}
    get_body(await admin_client.put(f"/document-types/{permit_type['id']}", json=body))
    assert await list_statuses(worker_client) == ["expiring"]


async def test_new_renewal_period_keeps_stored_expiry_dates(admin_client, worker_client):
    document_type = await create_document_type(admin_client, renewalDays=30)
    await submit_document(worker_client, document_type)
    body = {"name": "Work permit", "renewalDays": 365}
    get_body(await admin_client.put(f"/document-types/{document_type['id']}", json=body))
    assert (await list_requirements(worker_client))[0]["document"]["expiresAt"] == "2027-04-09"


async def test_archived_type_is_listed_only_with_an_upload(
    admin_client, worker_client, colleague_client, permit_type, permit
):
    await admin_client.post_json(f"/document-types/{permit_type['id']}/archive")
    assert await list_statuses(worker_client) == ["not_required"]
    assert await list_statuses(colleague_client) == []


async def test_archived_type_takes_no_upload(admin_client, worker_client, permit_type):
    await admin_client.post_json(f"/document-types/{permit_type['id']}/archive")
    response = await post_document(worker_client, permit_type, [await upload_image(worker_client)])
    assert get_error(response) == (409, "document_type_archived")


async def test_restored_type_is_required_again(admin_client, worker_client, permit_type):
    await admin_client.post_json(f"/document-types/{permit_type['id']}/archive")
    await admin_client.post_json(f"/document-types/{permit_type['id']}/restore")
    assert await list_statuses(worker_client) == ["missing"]


async def test_exemption_applies_to_one_member(
    admin_client, worker_client, colleague_client, permit_type
):
    get_body(await put_exemption(admin_client, permit_type, worker_client))
    assert await list_statuses(worker_client) == ["not_required"]
    assert await list_statuses(colleague_client) == ["missing"]


async def test_removed_exemption_requires_the_type_again(admin_client, worker_client, permit_type):
    response = await put_exemption(admin_client, permit_type, worker_client)
    get_body(await admin_client.delete(response.url))
    assert await list_statuses(worker_client) == ["missing"]
