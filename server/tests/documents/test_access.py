import pytest

from tests.helpers.clients import get_error
from tests.helpers.documents import patch_expiry, post_document, put_exemption, put_resubmission
from tests.helpers.media import upload_image
from tests.helpers.workplaces import deactivate_member, patch_member, promote_member


async def get_page_status(client, document):
    return (await client.get(f"/media/{document['pageKeys'][0]}")).status_code


async def test_owner_and_admin_read_a_page(worker_client, admin_client, permit):
    assert await get_page_status(worker_client, permit) == 200
    assert await get_page_status(admin_client, permit) == 200


async def test_colleague_gets_404_for_a_page(colleague_client, permit):
    assert await get_page_status(colleague_client, permit) == 404


@pytest.mark.parametrize("change", [{"role": "worker"}, {"active": False}])
async def test_former_admin_gets_404_for_a_page(admin_client, colleague_client, permit, change):
    await promote_member(admin_client, colleague_client)
    assert await get_page_status(colleague_client, permit) == 200
    await patch_member(admin_client, colleague_client, **change)
    assert await get_page_status(colleague_client, permit) == 404


async def test_former_member_reads_but_cannot_change(admin_client, worker_client, permit):
    await deactivate_member(admin_client, worker_client)
    assert await get_page_status(worker_client, permit) == 200
    assert (await patch_expiry(worker_client, permit, None)).status_code == 403


@pytest.mark.parametrize("path", ["/documents", "/document-requirements"])
async def test_lists_are_hidden_from_others(colleague_client, other_admin_client, permit, path):
    for client in (colleague_client, other_admin_client):
        response = await client.get(path, params={"membershipId": permit["membershipId"]})
        assert response.status_code == 404


async def test_others_cannot_change_a_document(colleague_client, other_admin_client, permit):
    for client in (colleague_client, other_admin_client):
        assert (await patch_expiry(client, permit, None)).status_code == 404
        assert (await put_resubmission(client, permit)).status_code == 404


async def test_worker_cannot_use_admin_routes(worker_client, permit_type, permit):
    type_path = f"/document-types/{permit_type['id']}"
    responses = [
        await worker_client.get("/document-overview"),
        await worker_client.post("/document-types", json={"name": "Visa"}),
        await worker_client.put(type_path, json={"name": "Visa"}),
        await worker_client.post(f"{type_path}/archive"),
        await put_exemption(worker_client, permit_type, worker_client),
        await worker_client.delete(f"/documents/{permit['id']}/resubmission"),
    ]
    assert {get_error(response) for response in responses} == {(403, "admin_required")}


async def test_type_of_another_workplace_is_404(other_admin_client, permit_type):
    page_key = await upload_image(other_admin_client)
    assert (await post_document(other_admin_client, permit_type, [page_key])).status_code == 404


async def test_upload_of_a_colleague_cannot_be_a_page(worker_client, colleague_client, permit_type):
    page_key = await upload_image(colleague_client)
    assert (await post_document(worker_client, permit_type, [page_key])).status_code == 404


async def test_exemption_needs_a_member_of_the_types_workplace(admin_client, permit_type):
    other_membership = await admin_client.post_json(
        "/workplaces", {"name": "Harbor Bikes", "timeZone": "UTC", "currency": "USD"}
    )
    path = f"/document-types/{permit_type['id']}/exemptions/{other_membership['id']}"
    assert (await admin_client.put(path)).status_code == 404
