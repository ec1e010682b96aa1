import json
import re

import pytest

from tests.helpers.chat import build_send_payload
from tests.helpers.clients import get_body

PASSWORD = "correct-horse-battery"
MESSAGE_TEXT = "The safe's combination changed"


@pytest.fixture
async def private_values(cluster, clients, worker_client, channel, connect_socket):
    """Sign in and send messages, with successes and failures, and return what must stay private."""
    client, address = clients.create_anonymous(), f"log-{worker_client.user['email']}"
    await client.post_json("/auth/code/request", {"email": address})
    code = clients.get_last_code()
    client.use_session(
        await client.post_json("/auth/code/verify", {"email": address, "code": code})
    )
    get_body(await client.put("/me/password", json={"password": PASSWORD}))
    session = await client.post_json("/auth/signin", {"email": address, "password": PASSWORD})
    await client.post("/auth/signin", json={"password": PASSWORD})

    socket_client = await connect_socket(worker_client)
    await socket_client.call("message:send", build_send_payload(channel, MESSAGE_TEXT))
    await socket_client.call("message:send", {"text": MESSAGE_TEXT})
    # PostgreSQL's error for a violated constraint quotes the whole row.
    async with await cluster.postgres.connect() as connection:
        await connection.execute(
            "ALTER TABLE messages ADD CONSTRAINT fault CHECK (false) NOT VALID"
        )
        await connection.commit()
        ack = await socket_client.call("message:send", build_send_payload(channel, MESSAGE_TEXT))
        await connection.execute("ALTER TABLE messages DROP CONSTRAINT fault")
    assert ack["error"]["code"] == "internal_error"

    tokens = [client.token, session["token"], worker_client.token]
    return {"code": code, "texts": [*tokens, address, PASSWORD, MESSAGE_TEXT]}


async def test_logs_hold_no_token_code_password_or_message_text(cluster, private_values):
    logs = cluster.read_logs()

    assert "/auth/code/verify" in logs
    assert [text for text in private_values["texts"] if text in logs] == []
    # Six digits also occur by chance inside a hexadecimal id.
    assert not re.search(rf"\b{private_values['code']}\b", logs)


@pytest.mark.usefixtures("private_values")
async def test_every_log_line_is_json(cluster):
    entries = [json.loads(line) for line in cluster.read_logs().splitlines()]

    assert {"INFO", "ERROR"} <= {entry["level"] for entry in entries}
