import asyncio

from daymark.core.database import POOL_SIZE
from tests.helpers.attendance import send_tap
from tests.helpers.clients import get_error
from tests.helpers.contracts import (
    build_signing_body,
    create_sent_contract,
    download_pdf,
    get_contract,
    post_action,
)
from tests.helpers.media import create_jpeg, post_media, upload_image
from tests_cluster.helpers.cluster import freeze_service

UNAVAILABLE = (503, "service_unavailable")


async def test_media_calls_are_503_until_storage_returns(cluster, admin_client, worker_client):
    contract = await create_sent_contract(admin_client, worker_client)
    signing_body = await build_signing_body(worker_client, contract)
    signature_path = f"/media/{signing_body['signatureKey']}"

    async def call_media_routes():
        return [
            await post_media(worker_client, create_jpeg()),
            await worker_client.get(signature_path),
            await post_action(worker_client, contract, "sign", signing_body),
        ]

    await cluster.s3.stop()
    outage_responses = await call_media_routes()
    outage_status = (await get_contract(worker_client, contract))["status"]
    await cluster.s3.start()
    responses = await call_media_routes()

    assert [get_error(response) for response in outage_responses] == [UNAVAILABLE] * 3
    assert outage_status == "awaiting_worker"
    assert [response.status_code for response in responses] == [201, 200, 200]
    assert (await download_pdf(admin_client, responses[-1].json())).startswith(b"%PDF")


async def test_downloads_from_frozen_storage_block_no_tap(cluster, worker_client):
    path = f"/media/{await upload_image(worker_client)}"

    with freeze_service(cluster.s3):
        downloads = asyncio.gather(*(worker_client.get(path) for _ in range(2 * POOL_SIZE)))
        await asyncio.wait([downloads], timeout=1)
        result = await send_tap(worker_client, "in")

    assert result["outcome"] == "recorded"
    assert {response.status_code for response in await downloads} == {200}
