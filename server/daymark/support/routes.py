from functools import partial
from uuid import UUID

from fastapi import APIRouter

from daymark.accounts.dependencies import CurrentUser
from daymark.core.context import RequestContext
from daymark.core.schemas import Page
from daymark.support import service
from daymark.support.emails import send_inquiry_email
from daymark.support.schemas import InquiryCreation, InquiryResponse

router = APIRouter(prefix="/inquiries", tags=["support"])


@router.get("")
async def list_inquiries(
    context: RequestContext, user: CurrentUser, cursor: UUID | None = None
) -> Page[InquiryResponse]:
    """List the caller's inquiries, newest first."""
    inquiries, next_cursor = await service.list_inquiry_page(context, user, cursor)
    items = [InquiryResponse.model_validate(inquiry) for inquiry in inquiries]
    return Page(items=items, next_cursor=next_cursor)


@router.post("", status_code=201)
async def create_inquiry(
    body: InquiryCreation, context: RequestContext, user: CurrentUser
) -> InquiryResponse:
    inquiry = await service.create_inquiry(context, user, body)
    context.run_after_commit(partial(send_inquiry_email, context.runtime, inquiry.id))
    return InquiryResponse.model_validate(inquiry)
