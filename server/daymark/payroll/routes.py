from typing import Annotated

from fastapi import APIRouter, Query, Response

from daymark.accounts.dependencies import UNLOCKED_ACCOUNT, CurrentUser
from daymark.core.context import RequestContext
from daymark.core.dates import parse_month
from daymark.core.schemas import Month
from daymark.media.downloads import format_content_disposition
from daymark.payroll import closing, summary
from daymark.payroll.exports.service import CONTENT_TYPE_BY_FORMAT, export_month
from daymark.payroll.schemas import ExportFormat, MonthRequest, PayrollResponse, StatementResponse
from daymark.workplaces.dependencies import Admin, QueriedMember

MonthQuery = Annotated[Month, Query()]

EXPORT_CONTENT = {
    content_type: {"schema": {"type": "string", "format": "binary"}}
    for content_type in CONTENT_TYPE_BY_FORMAT.values()
}

router = APIRouter(tags=["payroll"])


@router.get("/payroll")
async def get_payroll(month: MonthQuery, context: RequestContext, admin: Admin) -> PayrollResponse:
    """Return the month's totals, one row per member, and what is unsettled."""
    return await summary.get_summary(context, admin.workplace, parse_month(month))


@router.get("/payroll/statement")
async def get_statement(
    month: MonthQuery, context: RequestContext, access: QueriedMember
) -> StatementResponse:
    """Return the content of one member's monthly statement."""
    return await summary.get_statement(context, access.subject, parse_month(month))


@router.get(
    "/payroll/export", response_class=Response, responses={200: {"content": EXPORT_CONTENT}}
)
async def export_payroll(
    month: MonthQuery,
    export_format: Annotated[ExportFormat, Query(alias="format")],
    context: RequestContext,
    user: CurrentUser,
    admin: Admin,
) -> Response:
    file = await export_month(
        context, admin.workplace, parse_month(month), export_format, user.language
    )
    headers = {
        "Content-Disposition": format_content_disposition(file.name),
        "Cache-Control": "no-store",
    }
    return Response(file.content, media_type=file.content_type, headers=headers)


@router.post("/payroll/close", status_code=204, dependencies=[UNLOCKED_ACCOUNT])
async def close_month(body: MonthRequest, context: RequestContext, admin: Admin) -> None:
    """Close an ended month that has no open shift, pending correction or missing rate."""
    await closing.close_month(context, admin, parse_month(body.month))


@router.post("/payroll/reopen", status_code=204, dependencies=[UNLOCKED_ACCOUNT])
async def reopen_month(body: MonthRequest, context: RequestContext, admin: Admin) -> None:
    await closing.reopen_month(context, admin, parse_month(body.month))
