import pytest

from tests.helpers.attendance import create_shift
from tests.helpers.corrections import file_correction
from tests.helpers.workplaces import promote_member


@pytest.fixture
async def shift_id(runtime, worker_client):
    """Yesterday from 09:10:04 to 12:30:41."""
    return await create_shift(runtime, worker_client, "2027-03-09T09:10:04", "2027-03-09T12:30:41")


@pytest.fixture
async def correction(worker_client, shift_id):
    """A pending request to start that shift at 09:00."""
    return await file_correction(worker_client, shiftId=shift_id, proposedStart="2027-03-09T09:00")


@pytest.fixture
async def second_admin_client(admin_client, colleague_client):
    await promote_member(admin_client, colleague_client)
    return colleague_client
