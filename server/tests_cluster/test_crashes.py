"""A process or the database fails during a stream of taps and messages."""

import asyncio

import psutil
import pytest

from daymark.core.database import POOL_SIZE
from tests.helpers.attendance import build_tap, post_tap
from tests.helpers.clients import get_body, get_error
from tests.helpers.contracts import create_signed_contract
from tests_cluster.helpers.cluster import freeze_service, wait_until
from tests_cluster.helpers.streams import assert_stored_once, get_failure_codes, run_streams


async def test_killed_process_loses_and_doubles_no_write(cluster, streams):
    async with run_streams(streams):
        await cluster.first.kill()
        await cluster.first.start()

    assert [set(stream.failure_counts) for stream in streams] == [{"network"}, set()]
    await assert_stored_once(cluster.postgres, streams)


async def test_killed_process_leaves_no_pdf_worker(cluster, admin_client, worker_client):
    await create_signed_contract(admin_client, worker_client)
    children = cluster.second.list_children()

    await cluster.second.kill()

    _, running_children = await asyncio.to_thread(psutil.wait_procs, children, 30)
    assert children
    assert running_children == []


@pytest.mark.parametrize("method_name", ["stop", "crash"])
async def test_database_restart_loses_and_doubles_no_write(cluster, streams, method_name):
    async def have_failed():
        return all(stream.failure_counts for stream in streams)

    async with run_streams(streams):
        await getattr(cluster.postgres, method_name)()
        await wait_until(have_failed)
        await cluster.postgres.start()

    assert get_failure_codes(streams) == {"service_unavailable"}
    await assert_stored_once(cluster.postgres, streams)


async def test_health_is_503_without_the_database(cluster, admin_client):
    await cluster.postgres.stop()

    assert get_error(await admin_client.get("/health")) == (503, "service_unavailable")


async def test_frozen_database_sheds_retries_and_records_the_tap_once(cluster, worker_client):
    body = build_tap("in")

    with freeze_service(cluster.postgres):
        retries = [asyncio.create_task(post_tap(worker_client, body)) for _ in range(POOL_SIZE + 1)]
        first_response = await next(asyncio.as_completed(retries))
    await asyncio.gather(*retries)

    assert get_error(first_response) == (503, "service_unavailable")
    assert get_body(await post_tap(worker_client, body))["outcome"] == "recorded"
    assert await cluster.postgres.query(
        "SELECT count(*) FROM attendance_events WHERE membership_id = %s",
        worker_client.membership_id,
    ) == [1]
