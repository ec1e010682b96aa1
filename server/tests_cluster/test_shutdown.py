"""SIGTERM arrives while work is in flight. A lock or a slow SMTP server holds that work."""

import asyncio
from contextlib import asynccontextmanager

from tests.helpers.attendance import send_tap
from tests.helpers.chat import build_send_payload
from tests.helpers.clients import get_body
from tests.helpers.contracts import (
    build_signing_body,
    create_sent_contract,
    download_pdf,
    post_action,
)
from tests_cluster.helpers.cluster import wait_until
from tests_cluster.helpers.reminders import create_due_reminder


@asynccontextmanager
async def shut_down_around(server):
    """Enter once `server` refuses new connections, and exit once it has ended."""

    async def is_refusing():
        return not await server.is_ready()

    stop_task = asyncio.create_task(server.stop())
    await wait_until(is_refusing)
    # Gives a process that waits for nothing the time to exit.
    await asyncio.wait([stop_task], timeout=1)
    yield
    await stop_task


async def run_during_shutdown(cluster, table_name, coroutine):
    """Shut the second process down while `coroutine` waits for a lock on `table_name`."""

    async def is_blocked():
        return await cluster.postgres.query(
            "SELECT pid FROM pg_locks WHERE relation = %s::regclass AND NOT granted", table_name
        )

    async with await cluster.postgres.connect() as connection:
        await connection.execute(f"LOCK TABLE {table_name} IN ACCESS EXCLUSIVE MODE")
        task = asyncio.create_task(coroutine)
        await wait_until(is_blocked)
        async with shut_down_around(cluster.second):
            await connection.rollback()
    return task


async def test_tap_in_flight_is_answered(cluster, worker_client):
    task = await run_during_shutdown(cluster, "attendance_events", send_tap(worker_client, "in"))

    assert (await task)["outcome"] == "recorded"


async def test_message_in_flight_is_delivered_through_the_other_process(
    cluster, admin_client, worker_client, channel, connect_socket
):
    sender, receiver = await connect_socket(worker_client), await connect_socket(admin_client)
    call = sender.call("message:send", build_send_payload(channel, "Closing up"))

    task = await run_during_shutdown(cluster, "messages", call)
    task.cancel()

    assert (await receiver.wait_for_event("message:new"))["text"] == "Closing up"
    assert not sender.is_connected


async def test_signing_in_flight_renders_its_pdf(cluster, admin_client, worker_client):
    contract = await create_sent_contract(admin_client, worker_client)
    body = await build_signing_body(worker_client, contract)

    # The request reads the signature's row before it renders the PDF.
    task = await run_during_shutdown(
        cluster, "media_files", post_action(worker_client, contract, "sign", body)
    )

    assert (await download_pdf(admin_client, get_body(await task))).startswith(b"%PDF")


async def test_reminder_email_in_flight_is_sent(cluster, admin_client, worker_client):
    async def is_sending():
        return worker_client.user["email"] in cluster.smtp.waiting_recipients

    await create_due_reminder(admin_client, worker_client)
    await cluster.second.stop()
    cluster.smtp.is_accepting.clear()
    await cluster.second.start()
    await wait_until(is_sending)

    async with shut_down_around(cluster.second):
        cluster.smtp.is_accepting.set()

    assert len(cluster.smtp.list_emails(worker_client)) == 1
