import pytest

from tests.helpers.attendance import create_shift
from tests.helpers.workplaces import set_rate


@pytest.fixture
async def shift_id(runtime, admin_client, worker_client):
    """The worker's 480 minutes on 10 February, at a rate of 1500 since January."""
    await set_rate(admin_client, worker_client, 1500, "2027-01-01")
    return await create_shift(runtime, worker_client, "2027-02-10T09:00", "2027-02-10T17:00")
