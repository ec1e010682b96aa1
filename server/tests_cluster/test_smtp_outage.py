from uuid import uuid4

from tests.helpers.clients import get_error


async def test_code_request_is_503_and_starts_no_cooldown(cluster, clients):
    client, address = clients.create_anonymous(), "smtp-outage@example.com"
    await cluster.smtp.stop()

    response = await client.post("/auth/code/request", json={"email": address})
    await cluster.smtp.start()

    assert get_error(response) == (503, "service_unavailable")
    assert (await clients.sign_in(address)).user["email"] == address


async def test_inquiry_is_accepted_and_emailed_once_after_the_outage(cluster, worker_client):
    await cluster.smtp.stop()
    body = {"idempotencyKey": str(uuid4()), "category": "bug", "body": "The button is stuck."}
    inquiry = await worker_client.post_json("/inquiries", body)

    await cluster.smtp.start()
    await cluster.run_cli("run-daily-job")

    assert [inquiry["id"] in email.body for email in cluster.smtp.outbox.emails].count(True) == 1
