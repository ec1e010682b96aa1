from uuid import uuid4

from daymark.jobs import run_daily_job
from tests.helpers.clients import get_body
from tests.helpers.media import upload_image


async def create_document_type(admin_client, name="Work permit", **fields):
    return await admin_client.post_json("/document-types", {"name": name, **fields})


async def post_document(client, document_type, page_keys, **fields):
    """Return the response of a submission that may fail."""
    body = {"idempotencyKey": str(uuid4()), "typeId": document_type["id"], "pageKeys": page_keys}
    return await client.post("/documents", json=body | fields)


async def submit_document(client, document_type, expires_at=None, page_count=1):
    page_keys = [await upload_image(client) for _ in range(page_count)]
    return get_body(await post_document(client, document_type, page_keys, expiresAt=expires_at))


async def list_requirements(client, **params):
    return (await client.get_json("/document-requirements", **params))["items"]


async def list_statuses(client, **params):
    return [requirement["status"] for requirement in await list_requirements(client, **params)]


async def put_exemption(actor_client, document_type, subject_client):
    path = f"/document-types/{document_type['id']}/exemptions/{subject_client.membership_id}"
    return await actor_client.put(path)


async def patch_expiry(client, document, expires_at):
    return await client.patch(f"/documents/{document['id']}", json={"expiresAt": expires_at})


async def put_resubmission(client, document, note="The photo is blurry."):
    return await client.put(f"/documents/{document['id']}/resubmission", json={"note": note})


async def run_job_on(runtime, *days):
    """Run the daily job at 09:00 UTC on each day."""
    for day in days:
        runtime.adapters.clock.set(f"{day}T09:00Z")
        await run_daily_job(runtime)
