import os
from datetime import timedelta

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from daymark.accounts.dependencies import CurrentUser
from daymark.core.context import RequestContext
from daymark.core.i18n import translate
from daymark.core.rate_limits import RateLimit, count_attempt
from daymark.core.schemas import Page
from daymark.media.downloads import format_content_disposition
from daymark.privacy import deletion, member_exports, web_page
from daymark.privacy.archives.archive import ZIP_CONTENT_TYPE, stream_file, write_zip
from daymark.privacy.archives.personal_data import collect_personal_data
from daymark.privacy.schemas import DeletionResponse, MemberExportResponse
from daymark.workplaces.dependencies import Admin

DOWNLOAD_LIMIT = RateLimit("data_download", max_attempts=5, window=timedelta(hours=1))
ZIP_CONTENT = {ZIP_CONTENT_TYPE: {"schema": {"type": "string", "format": "binary"}}}

router = APIRouter(tags=["privacy"])
router.include_router(web_page.router)


@router.get(
    "/me/export", response_class=StreamingResponse, responses={200: {"content": ZIP_CONTENT}}
)
async def export_personal_data(context: RequestContext, user: CurrentUser) -> StreamingResponse:
    """Return a ZIP of the caller's account, records, contracts, documents and own messages."""
    await count_attempt(context, DOWNLOAD_LIMIT, user.id)
    zip_file = await write_zip(context, await collect_personal_data(context, user))
    file_name = translate(user.language, "privacy.archive.personal_file_name")
    headers = {
        "Content-Disposition": format_content_disposition(file_name),
        "Content-Length": str(os.fstat(zip_file.fileno()).st_size),
    }
    return StreamingResponse(stream_file(zip_file), media_type=ZIP_CONTENT_TYPE, headers=headers)


@router.get("/me/deletion")
async def get_deletion(context: RequestContext, user: CurrentUser) -> DeletionResponse:
    """Return the erasure date, what each workplace keeps, and what blocks a request."""
    return await deletion.get_deletion(context, user)


@router.post("/me/deletion")
async def request_deletion(context: RequestContext, user: CurrentUser) -> DeletionResponse:
    """Lock the account now; the daily job erases it after 14 days."""
    return await deletion.request_deletion(context, user)


@router.delete("/me/deletion")
async def cancel_deletion(context: RequestContext, user: CurrentUser) -> DeletionResponse:
    return await deletion.cancel_deletion(context, user)


@router.get("/member-exports")
async def list_member_exports(context: RequestContext, admin: Admin) -> Page[MemberExportResponse]:
    """List the erased members whose records are kept. GET /media/{key} returns an export."""
    exports = await member_exports.list_member_exports(context, admin.workplace)
    return Page(items=exports, next_cursor=None)
