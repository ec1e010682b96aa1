import pytest

from tests.helpers.database import record_queries
from tests.helpers.documents import (
    create_document_type,
    list_requirements,
    list_statuses,
    patch_expiry,
    put_exemption,
    put_resubmission,
    submit_document,
)
from tests.helpers.workplaces import deactivate_member


@pytest.mark.parametrize(
    ("time_zone", "offset"), [("Asia/Seoul", "+09:00"), ("America/Los_Angeles", "-07:00")]
)
@pytest.mark.parametrize(
    ("local_time", "expected_status"),
    [
        ("2027-04-24T23:59:59", "submitted"),
        ("2027-04-25T00:00:00", "expiring"),
        ("2027-05-09T23:59:59", "expiring"),
        ("2027-05-10T00:00:00", "expired"),
    ],
)
async def test_status_changes_at_midnight_in_the_workplace_zone(
    clients, fake_clock, time_zone, offset, local_time, expected_status
):
    admin_client = await clients.create_admin(time_zone=time_zone)
    await submit_document(admin_client, await create_document_type(admin_client), "2027-05-09")
    fake_clock.set(local_time + offset)
    assert await list_statuses(admin_client) == [expected_status]


async def test_type_without_an_upload_is_missing(worker_client, permit_type):
    assert await list_requirements(worker_client) == [
        {"type": permit_type, "status": "missing", "document": None}
    ]


async def test_document_without_expiry_stays_submitted(worker_client, permit_type):
    document = await submit_document(worker_client, permit_type)
    assert (document["expiresAt"], document["status"]) == (None, "submitted")


async def test_expiry_is_derived_from_the_upload_date_in_the_workplace_zone(clients, fake_clock):
    admin_client = await clients.create_admin(time_zone="Asia/Seoul")
    document_type = await create_document_type(admin_client, renewalDays=30)
    fake_clock.set("2027-03-10T15:00Z")
    document = await submit_document(admin_client, document_type)
    assert (document["expiresAt"], document["isExpiryDerived"]) == ("2027-04-10", True)


async def test_entered_expiry_overrides_the_renewal_period(admin_client, worker_client):
    document_type = await create_document_type(admin_client, renewalDays=30)
    document = await submit_document(worker_client, document_type, "2028-01-31")
    assert (document["expiresAt"], document["isExpiryDerived"]) == ("2028-01-31", False)


async def test_cleared_expiry_is_derived_from_the_upload_date(
    admin_client, worker_client, fake_clock
):
    document_type = await create_document_type(admin_client, renewalDays=30)
    document = await submit_document(worker_client, document_type, "2028-01-31")
    fake_clock.advance(days=5)
    assert (await patch_expiry(worker_client, document, None)).json()["expiresAt"] == "2027-04-09"


async def test_only_the_newest_upload_drives_the_status(worker_client, permit_type, permit):
    await submit_document(worker_client, permit_type, "2027-03-01")
    assert await list_statuses(worker_client) == ["expired"]


async def test_requirements_are_ordered_by_urgency(admin_client, worker_client):
    types = {name: await create_document_type(admin_client, name) for name in "ABCDEFG"}
    await put_exemption(admin_client, types["A"], worker_client)
    await submit_document(worker_client, types["B"])
    await submit_document(worker_client, types["D"], "2027-03-20")
    await submit_document(worker_client, types["E"], "2027-03-12")
    await put_resubmission(admin_client, await submit_document(worker_client, types["F"]))
    await submit_document(worker_client, types["G"], "2027-03-09")
    requirements = await list_requirements(worker_client)
    assert [requirement["type"]["name"] for requirement in requirements] == list("GFEDCBA")


async def test_former_member_sees_only_their_uploads(admin_client, worker_client, permit):
    await create_document_type(admin_client, "Photo ID")
    await deactivate_member(admin_client, worker_client)
    assert [item["document"] for item in await list_requirements(worker_client)] == [permit]


async def test_overview_has_the_status_of_each_active_member(
    admin_client, colleague_client, permit
):
    await deactivate_member(admin_client, colleague_client)
    overview = await admin_client.get_json("/document-overview")
    assert [
        (member["displayName"], [item["status"] for item in member["requirements"]])
        for member in overview["members"]
    ] == [("Dana Ortiz", ["missing"]), ("Mina Kim", ["submitted"])]


@pytest.mark.parametrize("path", ["/document-overview", "/document-requirements", "/documents"])
async def test_query_count_is_constant(runtime, admin_client, worker_client, permit_type, path):
    await submit_document(admin_client, permit_type)
    with record_queries(runtime) as first_statements:
        await admin_client.get_json(path)
    for name in "ABC":
        document_type = await create_document_type(admin_client, name)
        await submit_document(admin_client, document_type, page_count=2)
        await submit_document(worker_client, document_type)
    with record_queries(runtime) as second_statements:
        await admin_client.get_json(path)
    assert len(second_statements) == len(first_statements)
