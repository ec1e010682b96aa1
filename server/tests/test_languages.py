"""Text from the server arrives in its reader's language."""

import pytest

from tests.helpers.clients import get_body
from tests.helpers.contracts import (
    create_sent_contract,
    create_signed_contract,
    download_pdf,
    extract_page_texts,
)
from tests.helpers.documents import create_document_type, run_job_on, submit_document
from tests.helpers.notifications import list_notifications, list_pushes
from tests.helpers.payroll import read_workbook


async def set_language(client, language):
    get_body(await client.patch("/me", json={"language": language}))


async def test_push_is_in_the_language_of_its_recipient(push_sender, admin_client, worker_client):
    await set_language(admin_client, "es")
    await set_language(worker_client, "ko")

    await create_signed_contract(admin_client, worker_client)

    assert list_pushes(push_sender, worker_client)[-1].title == "서명할 근로계약서"
    assert list_pushes(push_sender, admin_client)[-1].body == "Mina Kim firmó su contrato."


async def test_inbox_follows_a_later_change_of_language(admin_client, worker_client):
    await create_sent_contract(admin_client, worker_client)

    await set_language(worker_client, "es")

    assert (await list_notifications(worker_client))[0]["title"] == "Contrato por firmar"


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("ko", "2027년 5월 9일에 만료돼요"), ("es", "vence el 9 de mayo de 2027")],
)
async def test_reminder_email_is_in_the_language_of_the_account(
    runtime, email_sender, admin_client, worker_client, language, expected_text
):
    await set_language(worker_client, language)
    await submit_document(worker_client, await create_document_type(admin_client), "2027-05-09")

    await run_job_on(runtime, "2027-04-25")

    assert expected_text in email_sender.emails[-1].body


async def test_code_email_follows_accept_language(email_sender, anonymous_client):
    await anonymous_client.post(
        "/auth/code/request", json={"email": "new@example.com"}, headers={"Accept-Language": "ko"}
    )

    assert email_sender.emails[-1].subject.startswith("Daymark 인증 코드")


@pytest.mark.parametrize(
    ("language", "expected_text"), [("ko", "Daymark 계정 삭제"), ("es", "Elimina tu cuenta")]
)
async def test_deletion_page_follows_accept_language(anonymous_client, language, expected_text):
    response = await anonymous_client.get("/delete-account", headers={"Accept-Language": language})

    assert expected_text in response.text


@pytest.mark.parametrize(
    ("language", "expected_title"), [("ko", "근로계약서"), ("es", "Contrato de trabajo")]
)
async def test_contract_pdf_is_in_the_language_of_the_signer(
    admin_client, worker_client, language, expected_title
):
    await set_language(worker_client, language)

    contract = await create_signed_contract(admin_client, worker_client)

    assert expected_title in extract_page_texts(await download_pdf(admin_client, contract))[0]


@pytest.mark.parametrize(("language", "expected_name"), [("ko", "요약"), ("es", "Resumen")])
async def test_workbook_is_in_the_language_of_the_admin(admin_client, language, expected_name):
    await set_language(admin_client, language)

    workbook = await read_workbook(admin_client)

    assert workbook.sheetnames[0] == expected_name
