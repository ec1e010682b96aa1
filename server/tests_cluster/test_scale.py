"""Two processes act as one server. The admin calls the first and the worker the second."""

import asyncio

from daymark.accounts.passwords import WRONG_PASSWORD_LIMIT
from tests.helpers.attendance import build_tap, post_tap, send_tap
from tests.helpers.chat import build_send_payload
from tests.helpers.clients import get_body, get_error
from tests.helpers.media import upload_image
from tests.helpers.notifications import list_notification_types
from tests.helpers.workplaces import deactivate_member
from tests_cluster.helpers.cluster import start_stopped, wait_until
from tests_cluster.helpers.reminders import create_due_reminder


async def test_message_reaches_a_socket_of_the_other_process(
    admin_client, worker_client, channel, connect_socket
):
    sender, receiver = await connect_socket(admin_client), await connect_socket(worker_client)

    ack = await sender.call("message:send", build_send_payload(channel))

    assert await receiver.wait_for_event("message:new") == ack["data"]


async def test_tap_refreshes_an_admin_on_the_other_process(
    admin_client, worker_client, connect_socket
):
    admin_socket = await connect_socket(admin_client)

    await send_tap(worker_client, "in")

    assert "attendance" in (await admin_socket.wait_for_event("data:changed"))["tags"]


async def test_sign_out_ends_the_session_on_the_other_process(
    cluster, clients, worker_client, connect_socket
):
    worker_socket = await connect_socket(worker_client)

    await clients.copy_session(worker_client, cluster.first).post_json("/auth/signout")

    await worker_socket.wait_for_event("disconnect")
    assert get_error(await worker_client.get("/me")) == (401, "unauthenticated")


async def test_deactivation_cuts_chat_on_the_other_process(
    admin_client, worker_client, channel, connect_socket
):
    worker_socket = await connect_socket(worker_client)

    await deactivate_member(admin_client, worker_client)

    await worker_socket.wait_for_event("disconnect")
    new_socket = await connect_socket(worker_client)
    ack = await new_socket.call("message:send", build_send_payload(channel))
    assert ack["error"]["code"] == "not_found"


async def test_simultaneous_taps_on_both_processes_record_one(cluster, clients, worker_client):
    tap_clients = [clients.copy_session(worker_client, server) for server in cluster.servers] * 4

    responses = await asyncio.gather(*(post_tap(client, build_tap("in")) for client in tap_clients))

    outcomes = sorted(get_body(response)["outcome"] for response in responses)
    assert outcomes == ["ignored"] * 7 + ["recorded"]


async def test_password_throttle_counts_the_attempts_of_both_processes(cluster, clients):
    body = {"email": "throttled@example.com", "password": "wrong-password"}
    pair = [clients.create_anonymous(server=server) for server in cluster.servers]
    max_attempts = WRONG_PASSWORD_LIMIT.max_attempts

    responses = await asyncio.gather(
        *(client.post("/auth/signin", json=body) for client in pair * max_attempts)
    )

    statuses = sorted(response.status_code for response in responses)
    assert statuses == [401] * max_attempts + [429] * max_attempts


async def test_code_cooldown_holds_on_the_other_process(cluster, clients):
    body = {"email": "cooldown@example.com"}
    await clients.create_anonymous().post_json("/auth/code/request", body)

    second_client = clients.create_anonymous(server=cluster.second)
    response = await second_client.post("/auth/code/request", json=body)

    assert get_error(response) == (429, "rate_limited")


async def test_upload_is_stored_in_s3_and_served_by_the_other_process(
    cluster, clients, admin_client
):
    key = await upload_image(admin_client)

    response = await clients.copy_session(admin_client, cluster.second).get(f"/media/{key}")

    objects = await cluster.s3.store.list().collect_async()
    assert response.status_code == 200
    assert len(response.content) in [item["size"] for item in objects if key in item["path"]]


async def test_two_schedulers_and_the_cli_send_a_reminder_once(
    cluster, admin_client, worker_client
):
    async def has_email():
        return cluster.smtp.list_emails(worker_client)

    await create_due_reminder(admin_client, worker_client)
    await asyncio.gather(*(server.stop() for server in cluster.servers))

    # Each process runs the job when it starts.
    await start_stopped(*cluster.servers)
    await wait_until(has_email)
    await cluster.run_cli("run-daily-job")

    assert await list_notification_types(worker_client) == ["document_expiring"]
    assert cluster.read_logs().count(f"push to user {worker_client.user['id']}") == 1
    assert len(cluster.smtp.list_emails(worker_client)) == 1


async def test_event_of_a_cli_command_reaches_a_socket(
    cluster, admin_client, worker_client, connect_socket
):
    await create_due_reminder(admin_client, worker_client)
    worker_socket = await connect_socket(worker_client)

    await cluster.run_cli("run-daily-job")

    assert await worker_socket.wait_for_event("notification:new")
