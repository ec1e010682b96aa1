from functools import partial
from uuid import UUID

import pytest
from sqlalchemy import update

from daymark.workplaces.models import Membership
from tests.helpers.chat import get_channel, open_direct_thread, post_message
from tests.helpers.database import execute_statement


@pytest.fixture
async def channel(worker_client, colleague_client):
    return await get_channel(worker_client)


@pytest.fixture
async def direct_thread(worker_client, colleague_client):
    return await open_direct_thread(worker_client, colleague_client)


@pytest.fixture
def post(runtime):
    return partial(post_message, runtime)


@pytest.fixture
def deactivate(runtime, fake_clock):
    """Deactivate a member without closing their sockets, which is the worst case for chat."""

    async def deactivate_member(client):
        await execute_statement(
            runtime,
            update(Membership)
            .where(Membership.id == UUID(client.membership_id))
            .values(deactivated_at=fake_clock.now()),
        )

    return deactivate_member
