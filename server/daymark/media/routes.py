from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from daymark.accounts.dependencies import UNLOCKED_ACCOUNT, CurrentUser
from daymark.core.context import RequestContext
from daymark.core.errors import CoreErrorCode, PayloadTooLargeError
from daymark.core.rate_limits import RateLimit, count_attempt
from daymark.media import service
from daymark.media.downloads import format_content_disposition
from daymark.media.models import Variant
from daymark.media.schemas import UploadResponse

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024
UPLOAD_LIMIT = RateLimit("upload", max_attempts=300, window=timedelta(hours=1))

DOWNLOAD_HEADERS = {
    # The content of a key never changes. Only the caller's own session may reuse the response.
    "Cache-Control": "private, max-age=31536000, immutable",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(tags=["media"])


@router.post(
    "/media",
    status_code=201,
    dependencies=[UNLOCKED_ACCOUNT],
    max_body_size=MAX_UPLOAD_BYTES + MAX_MULTIPART_OVERHEAD_BYTES,
)
async def upload_media(
    file: UploadFile, context: RequestContext, user: CurrentUser
) -> UploadResponse:
    """Store a JPEG or PNG of up to 10 MB."""
    await count_attempt(context, UPLOAD_LIMIT, user.id)
    content = await file.read()
    if len(content) > MAX_UPLOAD_BYTES:
        raise PayloadTooLargeError(
            CoreErrorCode.PAYLOAD_TOO_LARGE,
            f"file has {len(content)} bytes; the maximum is {MAX_UPLOAD_BYTES}",
        )
    return UploadResponse.model_validate(await service.store_upload(context, user, content))


@router.get(
    "/media/{key}",
    response_class=Response,
    responses={200: {"content": {"*/*": {"schema": {"type": "string", "format": "binary"}}}}},
)
async def download_media(
    key: UUID, context: RequestContext, user: CurrentUser, variant: Variant = Variant.ORIGINAL
) -> Response:
    media_file = await service.get_readable_file(context, user, key)
    # Releases the database connection while storage responds.
    await context.commit()
    content = await service.read_file(context, media_file, variant)
    response = Response(content, media_type=media_file.content_type, headers=DOWNLOAD_HEADERS)
    if media_file.file_name:
        response.headers["Content-Disposition"] = format_content_disposition(media_file.file_name)
    return response
