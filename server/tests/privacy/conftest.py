import pytest

from tests.helpers.privacy import add_personal_data


@pytest.fixture
async def seeded_client(runtime, admin_client, worker_client):
    """The worker Mina Kim, with data in every feature."""
    await add_personal_data(runtime, admin_client, worker_client)
    return worker_client
