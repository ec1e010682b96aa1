import asyncio

import pytest
from sqlalchemy import select

from daymark.accounts.models import AuthSession
from tests.helpers.attendance import build_tap, post_tap, send_tap
from tests.helpers.clients import get_error
from tests.helpers.database import record_queries


async def test_tap_runs_two_reads_and_two_writes(runtime, worker_client):
    with record_queries(runtime) as queries:
        await send_tap(worker_client, "in")

    assert [query.split()[0] for query in queries] == ["SELECT", "SELECT", "INSERT", "INSERT"]


async def test_tap_after_sign_out_is_unauthenticated(worker_client):
    await send_tap(worker_client, "in", hours=1)
    await worker_client.post_json("/auth/signout")

    assert get_error(await post_tap(worker_client, build_tap("out"))) == (401, "unauthenticated")


async def test_tap_with_expired_session_is_unauthenticated(worker_client, fake_clock):
    fake_clock.advance(days=90)

    assert get_error(await post_tap(worker_client, build_tap("in"))) == (401, "unauthenticated")


async def test_tap_extends_the_session(worker_client, fake_clock):
    fake_clock.advance(days=60)
    await send_tap(worker_client, "in")
    fake_clock.advance(days=60)

    assert (await worker_client.get("/me")).status_code == 200


@pytest.mark.real_commits
async def test_tap_does_not_wait_for_a_locked_session(runtime, worker_client, fake_clock):
    fake_clock.advance(days=2)

    async with runtime.open_context() as context, asyncio.timeout(30):
        await context.session.execute(select(AuthSession.id).with_for_update())
        response = await send_tap(worker_client, "in")

    assert response["outcome"] == "recorded"
