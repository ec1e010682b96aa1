"""Correction requests through the API. A timestamp without an offset is workplace time."""

from uuid import uuid4

from tests.helpers.clients import get_body


async def post_correction(client, **fields):
    body = {"idempotencyKey": str(uuid4()), "reason": "I forgot to tap.", **fields}
    return await client.post("/corrections", json=body, params={"workplaceId": client.workplace_id})


async def post_missed_shift(client, start, end, **fields):
    return await post_correction(client, type="add", proposedStart=start, proposedEnd=end, **fields)


async def file_correction(client, **fields):
    return get_body(await post_correction(client, **fields))


async def file_missed_shift(client, start="2027-03-08T09:00", end="2027-03-08T13:00", **fields):
    return get_body(await post_missed_shift(client, start, end, **fields))


async def post_decision(client, correction, status="approved", note=None):
    body = {"status": status, "reviewNote": note}
    return await client.post(f"/corrections/{correction['id']}/decide", json=body)


async def approve_correction(admin_client, correction):
    return get_body(await post_decision(admin_client, correction))


async def reject_correction(admin_client, correction, note="The shop was closed."):
    return get_body(await post_decision(admin_client, correction, "rejected", note))


async def post_withdrawal(client, correction):
    return await client.post(f"/corrections/{correction['id']}/withdraw")


async def withdraw_correction(client, correction):
    return get_body(await post_withdrawal(client, correction))


async def get_correction(client, correction):
    return await client.get_json(f"/corrections/{correction['id']}")
