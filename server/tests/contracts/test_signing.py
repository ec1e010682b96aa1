import asyncio
import hashlib
import os
from concurrent.futures import BrokenExecutor

import pytest
from PIL import Image, ImageDraw

from daymark.contracts.pdf import pool
from daymark.core.errors import ServiceUnavailableError
from tests.helpers.clients import get_body, get_error
from tests.helpers.contracts import (
    build_signing_body,
    create_draft,
    create_sent_contract,
    download_pdf,
    get_contract,
    list_contracts,
    post_action,
    post_signature,
)
from tests.helpers.media import encode_image
from tests.helpers.notifications import list_notification_types
from tests.helpers.workplaces import deactivate_member


@pytest.fixture
async def contract(admin_client, worker_client):
    return await create_sent_contract(admin_client, worker_client)


def draw_png(background, ellipse=None, line=None, ink="black"):
    image = Image.new("RGBA", (600, 300), background)
    if ellipse:
        ImageDraw.Draw(image).ellipse(ellipse, fill=ink)
    if line:
        ImageDraw.Draw(image).line(line, fill=ink, width=4)
    return encode_image(image, "PNG")


async def test_signing_stores_a_pdf_and_lists_version_1(admin_client, worker_client, contract):
    signed_contract = get_body(await post_signature(worker_client, contract))

    pdf = await download_pdf(worker_client, signed_contract)
    assert signed_contract["pdfHash"] == hashlib.sha256(pdf).hexdigest()
    [listed_contract] = await list_contracts(worker_client)
    assert (listed_contract["status"], listed_contract["version"]) == ("signed", 1)
    assert await list_notification_types(admin_client) == ["contract_signed"]


async def test_only_that_worker_signs(admin_client, colleague_client, contract):
    admin_response = await post_signature(admin_client, contract)
    colleague_response = await post_signature(colleague_client, contract)

    assert get_error(admin_response) == (403, "contract_worker_required")
    assert get_error(colleague_response) == (404, "not_found")


async def test_former_member_cannot_sign(admin_client, worker_client, contract):
    body = await build_signing_body(worker_client, contract)
    await deactivate_member(admin_client, worker_client)

    response = await post_action(worker_client, contract, "sign", body)

    assert get_error(response) == (403, "membership_inactive")


async def test_upload_of_another_user_is_refused(admin_client, worker_client, contract):
    body = await build_signing_body(admin_client, contract)

    assert (await post_action(worker_client, contract, "sign", body)).status_code == 404


async def test_signature_of_an_earlier_version_is_refused(admin_client, worker_client, contract):
    signature_key = get_body(await post_signature(worker_client, contract))["signatureKey"]
    new_version = await create_sent_contract(admin_client, worker_client)

    response = await post_signature(worker_client, new_version, signatureKey=signature_key)

    assert get_error(response) == (409, "upload_already_attached")


async def test_stale_terms_hash_is_refused(admin_client, worker_client, contract):
    new_version = await create_sent_contract(admin_client, worker_client)

    response = await post_signature(worker_client, new_version, termsHash=contract["termsHash"])

    assert get_error(response) == (409, "terms_hash_mismatch")


async def test_signing_without_consent_is_refused(worker_client, contract):
    response = await post_signature(worker_client, contract, hasConsented=False)

    assert get_error(response) == (422, "consent_required")


@pytest.mark.parametrize(
    "signature",
    [
        pytest.param(draw_png("white"), id="white"),
        pytest.param(draw_png((0, 0, 0, 0)), id="transparent"),
        pytest.param(draw_png("black"), id="black"),
        pytest.param(draw_png("white", ellipse=(300, 150, 306, 156)), id="dot"),
        pytest.param(draw_png("white", ellipse=(300, 150, 360, 210)), id="large dot"),
        pytest.param(draw_png((0, 0, 0, 0), line=(9, 9, 500, 200), ink="white"), id="white ink"),
    ],
)
async def test_blank_signature_leaves_the_contract_unsigned(worker_client, contract, signature):
    response = await post_signature(worker_client, contract, signature=signature)

    assert get_error(response) == (422, "signature_blank")
    assert await get_contract(worker_client, contract) == contract


async def test_one_short_stroke_on_transparency_is_accepted(worker_client, contract):
    signature = draw_png((0, 0, 0, 0), line=(100, 150, 160, 150))

    response = await post_signature(worker_client, contract, signature=signature)

    assert get_body(response)["status"] == "signed"


async def test_repeated_request_returns_the_first_result(worker_client, contract, fake_clock):
    body = await build_signing_body(worker_client, contract)
    first_result = get_body(await post_action(worker_client, contract, "sign", body))
    fake_clock.advance(minutes=1)

    assert get_body(await post_action(worker_client, contract, "sign", body)) == first_result


@pytest.mark.real_commits
async def test_simultaneous_submits_sign_once(admin_client, worker_client, contract):
    body = await build_signing_body(worker_client, contract)

    responses = await asyncio.gather(
        *(post_action(worker_client, contract, "sign", body) for _ in range(2))
    )

    assert get_body(responses[0]) == get_body(responses[1])
    assert await list_notification_types(admin_client) == ["contract_signed"]


@pytest.mark.real_commits
@pytest.mark.parametrize(
    ("action", "expected_code"),
    [("send", "contract_superseded"), ("withdraw", "contract_withdrawn")],
)
async def test_admin_action_during_rendering_wins(
    admin_client, worker_client, contract, monkeypatch, action, expected_code
):
    target = await create_draft(admin_client, worker_client) if action == "send" else contract
    render_in_pool = pool.render_in_pool

    async def render_after_action(*arguments):
        get_body(await post_action(admin_client, target, action))
        return await render_in_pool(*arguments)

    monkeypatch.setattr(pool, "render_in_pool", render_after_action)

    response = await post_signature(worker_client, contract)

    assert get_error(response) == (409, expected_code)
    assert (await get_contract(worker_client, contract))["pdfKey"] is None


async def test_storage_failure_leaves_the_contract_unsigned_until_a_retry(
    runtime, worker_client, contract, monkeypatch
):
    body = await build_signing_body(worker_client, contract)

    async def fail_to_put(path, content):
        raise ServiceUnavailableError("media storage")

    with monkeypatch.context() as patch:
        patch.setattr(runtime.adapters.media_storage, "put", fail_to_put)
        failed_response = await post_action(worker_client, contract, "sign", body)

    assert get_error(failed_response) == (503, "service_unavailable")
    assert await get_contract(worker_client, contract) == contract
    assert get_body(await post_action(worker_client, contract, "sign", body))["status"] == "signed"


async def test_crashed_renderer_is_replaced_for_the_retry(worker_client, contract):
    with pytest.raises(BrokenExecutor):
        await asyncio.wrap_future(pool.get_pool().submit(os._exit, 1))

    failed_response = await post_signature(worker_client, contract)

    assert get_error(failed_response) == (503, "service_unavailable")
    assert get_body(await post_signature(worker_client, contract))["status"] == "signed"
