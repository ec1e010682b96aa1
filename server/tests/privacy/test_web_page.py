import pytest

from tests.helpers.attendance import send_tap
from tests.helpers.privacy import find_tables_containing, request_deletion


@pytest.fixture
def submit_form(anonymous_client):
    async def submit(**fields):
        return await anonymous_client.post("/delete-account", data=fields)

    return submit


@pytest.fixture
def submit_with_code(submit_form, clients, fake_clock):
    async def submit(email, action="request"):
        # Passes the resend cooldown of the code that signed the user in.
        fake_clock.advance(minutes=1)
        await submit_form(email=email)
        return await submit_form(email=email, code=clients.get_last_code(), action=action)

    return submit


async def is_requested(client):
    return (await client.get_json("/me/deletion"))["requestedAt"] is not None


async def test_page_explains_deletion_and_allows_no_script(anonymous_client):
    response = await anonymous_client.get("/delete-account")

    assert "Kept by your workplaces" in response.text
    assert "default-src 'none'" in response.headers["Content-Security-Policy"]


async def test_code_requests_the_deletion(submit_with_code, worker_client):
    response = await submit_with_code(worker_client.user["email"].upper())

    assert "erased on March 24, 2027" in response.text
    assert await is_requested(worker_client)


async def test_code_cancels_a_request(submit_with_code, worker_client):
    await request_deletion(worker_client)

    await submit_with_code(worker_client.user["email"], "cancel")

    assert not await is_requested(worker_client)


async def test_wrong_code_requests_nothing(submit_form, worker_client):
    response = await submit_form(email=worker_client.user["email"], code="1", action="request")

    assert "That code is wrong" in response.text
    assert not await is_requested(worker_client)


async def test_unknown_email_creates_no_account(runtime, submit_with_code):
    response = await submit_with_code("nobody@example.com")

    assert "No Daymark account uses nobody@example.com" in response.text
    assert await find_tables_containing(runtime, "nobody@example.com") == set()


async def test_page_names_each_blocker(submit_with_code, admin_client, worker_client):
    await send_tap(admin_client, "in")

    response = await submit_with_code(admin_client.user["email"])

    assert "End your shift at Juniper Café" in response.text
    assert "Hand over Juniper Café" in response.text


async def test_workplace_name_is_escaped(submit_with_code, clients):
    client = await clients.create_admin(workplace_name="<b>Café</b>")

    response = await submit_with_code(client.user["email"])

    assert "&lt;b&gt;Café&lt;/b&gt;" in response.text


async def test_invalid_email_stays_in_the_form(submit_form):
    response = await submit_form(email="mina.example.com")

    assert response.status_code == 422
    assert 'value="mina.example.com"' in response.text


async def test_second_code_within_the_cooldown_is_refused(submit_form, email_sender):
    await submit_form(email="mina@example.com")

    response = await submit_form(email="mina@example.com")

    assert (response.status_code, len(email_sender.emails)) == (429, 1)


async def test_email_failure_is_explained(submit_form, email_sender):
    email_sender.is_failing = True

    assert "Try again in a moment" in (await submit_form(email="mina@example.com")).text
