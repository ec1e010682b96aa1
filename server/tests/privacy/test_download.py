import json

from tests.helpers.chat import get_channel, post_message
from tests.helpers.clients import get_error
from tests.helpers.contracts import create_draft, create_signed_contract, download_pdf
from tests.helpers.privacy import download_zip, read_table

DIRECTORY = "1 Juniper Café"


async def test_zip_holds_the_contracts_documents_and_photos(seeded_client):
    names = set((await download_zip(seeded_client)).namelist())

    assert names >= {
        "README.txt",
        f"{DIRECTORY}/contracts/version-1.json",
        f"{DIRECTORY}/contracts/version-1-signature.png",
        f"{DIRECTORY}/documents/1 Work permit page-1.jpg",
        f"{DIRECTORY}/messages/2.jpg",
    }


async def test_month_table_has_minutes_and_pay_in_major_units(seeded_client):
    months = read_table(await download_zip(seeded_client), f"{DIRECTORY}/months.csv")

    expected = {"month": "2027-02", "minutes": "480", "estimatedPay": "148.00", "currency": "USD"}
    assert months[0] == expected


async def test_pdf_is_the_stored_snapshot(admin_client, worker_client):
    contract = await create_signed_contract(admin_client, worker_client)

    pdf = (await download_zip(worker_client)).read(f"{DIRECTORY}/contracts/version-1.pdf")

    assert pdf == await download_pdf(worker_client, contract)


async def test_zip_holds_only_own_messages(runtime, seeded_client, admin_client):
    await post_message(runtime, admin_client, await get_channel(admin_client), "Dana here")

    messages = read_table(await download_zip(seeded_client), f"{DIRECTORY}/messages.csv")

    assert {(message["to"], message["text"]) for message in messages} == {
        ("Juniper Café", "Mina here"),
        ("Dana Ortiz", "Mina here"),
    }


async def test_zip_omits_an_admins_draft(admin_client, worker_client):
    await create_draft(admin_client, worker_client)

    names = (await download_zip(worker_client)).namelist()

    assert not [name for name in names if "contracts/" in name]


async def test_formula_stays_text(runtime, worker_client):
    await post_message(runtime, worker_client, await get_channel(worker_client), "=1+1")

    [message] = read_table(await download_zip(worker_client), f"{DIRECTORY}/messages.csv")

    assert message["text"] == "'=1+1"


async def test_workplace_name_is_one_path_segment(clients):
    client = await clients.create_admin(workplace_name="../행복/카페")

    assert "1 ___행복_카페/shifts.csv" in (await download_zip(client)).namelist()


async def test_user_without_a_workplace_gets_the_account(clients):
    client = await clients.create_user()

    account = json.loads((await download_zip(client)).read("account.json"))

    assert account["email"] == client.user["email"]


async def test_sixth_download_in_an_hour_is_refused(worker_client):
    for _ in range(5):
        await download_zip(worker_client)

    assert get_error(await worker_client.get("/me/export")) == (429, "rate_limited")
