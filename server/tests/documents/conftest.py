import pytest

from tests.helpers.documents import create_document_type, submit_document


@pytest.fixture
async def permit_type(admin_client):
    """A type with the default lead time of 14 days and no renewal period."""
    return await create_document_type(admin_client)


@pytest.fixture
async def permit(worker_client, permit_type):
    """The worker's document. Its lead date is 2027-04-25."""
    return await submit_document(worker_client, permit_type, "2027-05-09")
