"""Signed-in HTTP clients, created through the API as a user would create them."""

import itertools
import re

from httpx import ASGITransport, AsyncClient


class Client(AsyncClient):
    """`user` is set after sign-in, and `membership` after creating or joining a workplace."""

    token = None
    user = None
    membership = None

    @property
    def membership_id(self):
        return self.membership["id"]

    @property
    def workplace_id(self):
        return self.membership["workplaceId"]

    def use_session(self, sign_in_body):
        self.token = sign_in_body["token"]
        self.user = sign_in_body["user"]
        self.headers["Authorization"] = f"Bearer {self.token}"

    async def get_json(self, path, **params):
        """Return the body of a GET that must succeed."""
        return get_body(await self.get(path, params=params))

    async def post_json(self, path, body=None, **params):
        """Return the body of a POST that must succeed."""
        return get_body(await self.post(path, json=body, params=params))


def get_body(response):
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json() if response.content else None


def get_error(response):
    """Return the status and the error code, for comparison with one tuple."""
    return response.status_code, response.json().get("code")


class ClientFactory:
    def __init__(self, app, email_sender):
        self._app = app
        self._email_sender = email_sender
        self._user_numbers = itertools.count(1)

    def create_anonymous(self, ip="127.0.0.1"):
        transport = ASGITransport(self._app, client=(ip, 50000))
        return Client(transport=transport, base_url="http://localhost")

    def get_last_code(self):
        return re.search(r"\d{6}", self._email_sender.emails[-1].subject).group()

    async def sign_in(self, email):
        """Sign in by one-time code. The code's email is removed from the fake outbox."""
        client = self.create_anonymous()
        await client.post_json("/auth/code/request", {"email": email})
        code = self.get_last_code()
        self._email_sender.emails.pop()
        client.use_session(
            await client.post_json("/auth/code/verify", {"email": email, "code": code})
        )
        return client

    async def create_user(self, name="Sam Reed"):
        client = await self.sign_in(f"user{next(self._user_numbers)}@example.com")
        client.user = get_body(await client.patch("/me", json={"displayName": name}))["user"]
        return client

    async def create_admin(
        self, name="Dana Ortiz", workplace_name="Juniper Café", time_zone="UTC", currency="USD"
    ):
        """Create a user with a new workplace."""
        client = await self.create_user(name)
        client.membership = await client.post_json(
            "/workplaces", {"name": workplace_name, "timeZone": time_zone, "currency": currency}
        )
        return client

    async def create_worker(self, admin_client, name="Mina Kim"):
        """Create a user who joins the workplace of `admin_client`."""
        client = await self.create_user(name)
        invite_code = admin_client.membership["workplace"]["inviteCode"]
        client.membership = await client.post_json("/workplaces/join", {"inviteCode": invite_code})
        return client
