from uuid import uuid4


async def send_inquiry(client, body="The app closes on start.", idempotency_key=None):
    inquiry = {"idempotencyKey": idempotency_key or str(uuid4()), "category": "bug", "body": body}
    return await client.post("/inquiries", json=inquiry)
