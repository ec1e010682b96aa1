"""Deletion requests, a worker with data in every feature, and readers of the ZIP files."""

import csv
from io import BytesIO, StringIO
from uuid import uuid4
from zipfile import ZipFile

from sqlalchemy import text

from daymark.core.database import Model
from tests.helpers.attendance import create_conflict, create_shift, send_tap
from tests.helpers.chat import get_channel, open_direct_thread, post_message
from tests.helpers.clients import get_body
from tests.helpers.contracts import create_signed_contract
from tests.helpers.corrections import approve_correction, file_missed_shift
from tests.helpers.database import fetch_scalars
from tests.helpers.documents import create_document_type, run_job_on, submit_document
from tests.helpers.media import upload_image
from tests.helpers.notifications import set_category
from tests.helpers.workplaces import set_rate

# For a request at the fake clock's start time, and the default retention of 1825 days.
ERASURE_DAY = "2027-03-24"
PURGE_DAY = "2032-03-22"


async def request_deletion(client):
    return await client.post_json("/me/deletion")


async def cancel_deletion(client):
    return get_body(await client.delete("/me/deletion"))


async def erase_account(runtime, client):
    await request_deletion(client)
    await run_job_on(runtime, ERASURE_DAY)


async def list_member_exports(admin_client):
    return (await admin_client.get_json("/member-exports"))["items"]


async def download_zip(client, path="/me/export"):
    response = await client.get(path)
    assert response.is_success, response.text
    return ZipFile(BytesIO(response.content))


async def download_member_export(admin_client):
    [export] = await list_member_exports(admin_client)
    return await download_zip(admin_client, f"/media/{export['mediaKey']}")


def read_table(zip_file, path):
    return list(csv.DictReader(StringIO(zip_file.read(path).decode("utf-8-sig"))))


async def add_personal_data(runtime, admin_client, client):
    """Every text that `client` enters contains "Mina", so that a search finds all of them."""
    await set_rate(admin_client, client, 1850, "2027-02-01")
    await create_shift(runtime, client, "2027-02-08T09:00", "2027-02-08T17:00")
    await approve_correction(admin_client, await file_missed_shift(client, reason="Mina forgot"))
    await create_conflict(client)
    await send_tap(client, "in", hours=2)
    await send_tap(client, "out")
    await create_signed_contract(admin_client, client)
    await submit_document(client, await create_document_type(admin_client), "2027-03-20")
    for thread in [await get_channel(client), await open_direct_thread(client, admin_client)]:
        await post_message(
            runtime, client, thread, "Mina here", photoKey=await upload_image(client)
        )
    await upload_image(client)
    await client.post_json("/food-options", {"label": "Mina's soup"})
    await client.post_json("/devices", {"token": "Mina's phone", "platform": "ios"})
    await set_category(client, "messages", is_enabled=False)
    inquiry = {"idempotencyKey": str(uuid4()), "category": "bug", "body": "Mina needs help"}
    await client.post_json("/inquiries", inquiry)


async def dump_tables(runtime):
    """Return the rows of every table in the schema as one text per table."""
    return {
        name: "\n".join(await fetch_scalars(runtime, text(f'SELECT t::text FROM "{name}" t')))
        for name in Model.metadata.tables
    }


async def find_tables_containing(runtime, *values):
    tables = await dump_tables(runtime)
    return {name for name, rows in tables.items() if any(value in rows for value in values)}
