"""Deletion in two steps: a row is revoked in the transaction, and outlives its files."""

from collections.abc import Collection
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, or_, select, update

from daymark.core.context import Context
from daymark.media.models import Audience, MediaFile

PURGE_BATCH_SIZE = 200

IS_SCOPE_DELETED = or_(
    and_(MediaFile.audience == Audience.WORKPLACE, MediaFile.workplace_id.is_(None)),
    and_(MediaFile.audience == Audience.MEMBER_AND_ADMINS, MediaFile.membership_id.is_(None)),
    and_(
        MediaFile.audience == Audience.MEMBER_PAIR,
        or_(MediaFile.membership_id.is_(None), MediaFile.second_membership_id.is_(None)),
    ),
)


async def revoke_files(context: Context, condition: ColumnElement[bool]) -> list[UUID]:
    """Make the matching files unreadable, unattachable and due for deletion."""
    keys = await context.session.scalars(
        update(MediaFile)
        .where(condition)
        .values(
            expires_at=context.now,
            uploader_id=None,
            file_name=None,
            audience=None,
            workplace_id=None,
            membership_id=None,
            second_membership_id=None,
        )
        .returning(MediaFile.key)
    )
    return list(keys)


async def purge_files(context: Context, keys: list[UUID]) -> None:
    """Delete revoked files from storage, then their rows. Commits the transaction."""
    for start in range(0, len(keys), PURGE_BATCH_SIZE):
        is_in_batch = MediaFile.key.in_(keys[start : start + PURGE_BATCH_SIZE])
        media_files = (await context.session.scalars(select(MediaFile).where(is_in_batch))).all()
        await context.commit()
        for media_file in media_files:
            for variant in media_file.variants:
                await context.adapters.media_storage.delete(media_file.get_storage_path(variant))
        await context.session.execute(delete(MediaFile).where(is_in_batch))
        await context.commit()


async def delete_matching_files(context: Context, condition: ColumnElement[bool]) -> None:
    """Delete the files after the commit. If storage fails, delete_expired_files retries."""
    keys = await revoke_files(context, condition)
    context.run_after_commit(partial(purge_files, context, keys))


async def delete_files(context: Context, keys: Collection[UUID]) -> None:
    await delete_matching_files(context, MediaFile.key.in_(keys))


async def delete_expired_files(context: Context) -> None:
    """Delete stale uploads, earlier failed deletions, and files whose owner row is deleted.

    Commits the transaction, and raises if storage fails.
    """
    keys = await revoke_files(context, or_(MediaFile.expires_at <= context.now, IS_SCOPE_DELETED))
    await purge_files(context, keys)
