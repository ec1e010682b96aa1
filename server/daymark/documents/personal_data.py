"""A member's documents, for a data export and for erasure."""

from uuid import UUID

from sqlalchemy import delete

from daymark.core.context import Context
from daymark.documents.history import build_history_query
from daymark.documents.models import SubmittedDocument
from daymark.media.deletion import delete_files


async def list_member_documents(context: Context, membership_id: UUID) -> list[SubmittedDocument]:
    """Return every upload, newest first, with its `type` and `page_keys` loaded."""
    return list((await context.session.scalars(build_history_query(membership_id))).unique())


async def erase_member_documents(context: Context, membership_id: UUID) -> None:
    """Delete the uploads and their reminders. The page files are deleted after the commit."""
    documents = await list_member_documents(context, membership_id)
    await delete_files(context, [key for document in documents for key in document.page_keys])
    await context.session.execute(delete(SubmittedDocument).filter_by(membership_id=membership_id))
