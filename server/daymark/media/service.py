"""Stores, attaches and reads files."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from daymark.accounts.models import User
from daymark.core.context import Context
from daymark.core.errors import ConflictError, NotFoundError
from daymark.media.errors import MediaErrorCode
from daymark.media.images import reencode_image, run_image_task
from daymark.media.models import MediaFile, Variant
from daymark.media.scopes import AccessScope, apply_scope, is_in_audience
from daymark.workplaces.access import find_membership

UNATTACHED_LIFETIME = timedelta(days=7)


async def write_file(
    context: Context, media_file: MediaFile, content_by_variant: dict[Variant, bytes]
) -> None:
    """Commit an unattached row, then write its files. The row expires unless it is attached."""
    media_file.expires_at = context.now + UNATTACHED_LIFETIME
    context.session.add(media_file)
    await context.commit()
    for variant, content in content_by_variant.items():
        await context.adapters.media_storage.put(media_file.get_storage_path(variant), content)


async def store_upload(context: Context, uploader: User, content: bytes) -> MediaFile:
    """Store a JPEG or PNG that only `uploader` can read and attach. Commits the transaction."""
    # Releases the database connection while the image waits for a worker.
    await context.commit()
    image = await run_image_task(reencode_image, content)
    upload = MediaFile(
        content_type=image.content_type,
        width=image.width,
        height=image.height,
        uploader_id=uploader.id,
    )
    await write_file(
        context, upload, {Variant.ORIGINAL: image.content, Variant.THUMBNAIL: image.thumbnail}
    )
    return upload


async def store_file(
    context: Context, content: bytes, *, content_type: str, file_name: str, scope: AccessScope
) -> MediaFile:
    """Store a file that the server made.

    This commits the transaction, so call it before taking locks or writing. The file is attached
    in the next transaction; if that one rolls back, the file expires like an unattached upload.
    """
    media_file = MediaFile(content_type=content_type, file_name=file_name)
    await write_file(context, media_file, {Variant.ORIGINAL: content})
    apply_scope(media_file, scope)
    return media_file


async def get_upload(context: Context, uploader: User, key: UUID) -> MediaFile:
    """Return and lock an unattached upload of `uploader`."""
    upload = await context.session.scalar(
        select(MediaFile)
        .where(MediaFile.key == key, MediaFile.uploader_id == uploader.id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    if upload is None:
        raise NotFoundError("upload", key)
    if upload.audience is not None:
        raise ConflictError(
            MediaErrorCode.UPLOAD_ALREADY_ATTACHED, f"upload {key} is already attached"
        )
    return upload


async def attach_upload(
    context: Context, uploader: User, key: UUID, scope: AccessScope
) -> MediaFile:
    upload = await get_upload(context, uploader, key)
    apply_scope(upload, scope)
    return upload


async def is_readable(context: Context, media_file: MediaFile, user: User) -> bool:
    if media_file.workplace_id is None:
        return media_file.audience is None and media_file.uploader_id == user.id
    reader = await find_membership(context, user, media_file.workplace_id)
    return reader is not None and is_in_audience(media_file, reader)


async def get_readable_file(context: Context, user: User, key: UUID) -> MediaFile:
    media_file = await context.session.get(MediaFile, key)
    if media_file is None or not await is_readable(context, media_file, user):
        raise NotFoundError("media file", key)
    return media_file


async def read_file(
    context: Context, media_file: MediaFile, variant: Variant = Variant.ORIGINAL
) -> bytes:
    """Return the file's bytes. The caller has checked access."""
    if variant not in media_file.variants:
        raise NotFoundError(f"variant {variant} of media file", media_file.key)
    return await context.adapters.media_storage.get(media_file.get_storage_path(variant))
