from uuid import UUID

import pytest

from daymark.accounts.models import User
from daymark.media.scopes import AccessScope
from daymark.media.service import attach_upload
from daymark.workplaces.models import Membership
from tests.helpers.media import upload_image


@pytest.fixture
def attach_key(runtime):
    """Return a function that attaches a key as a client's user."""

    async def attach(client, key, scope):
        async with runtime.open_context() as context:
            user = await context.session.get_one(User, UUID(client.user["id"]))
            await attach_upload(context, user, UUID(key), scope)

    return attach


@pytest.fixture
def attach_photo(attach_key, worker_client):
    """Return a function that attaches a new upload of the worker and returns its key."""

    async def attach(scope):
        key = await upload_image(worker_client)
        await attach_key(worker_client, key, scope)
        return key

    return attach


@pytest.fixture
def workplace_scope(worker_client):
    return AccessScope.for_workplace(UUID(worker_client.workplace_id))


@pytest.fixture
def pair_scope(worker_client, colleague_client):
    return AccessScope.for_member_pair(
        UUID(worker_client.workplace_id),
        UUID(worker_client.membership_id),
        UUID(colleague_client.membership_id),
    )


@pytest.fixture
async def member_scope(runtime, worker_client):
    async with runtime.open_context() as context:
        membership = await context.session.get_one(Membership, UUID(worker_client.membership_id))
    return AccessScope.for_member_and_admins(membership)
