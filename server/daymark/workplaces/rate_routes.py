from typing import Annotated

from fastapi import APIRouter, Path

from daymark.accounts.dependencies import UNLOCKED_ACCOUNT
from daymark.core.context import RequestContext
from daymark.core.schemas import CalendarDate, Page
from daymark.workplaces import access, rates
from daymark.workplaces.dependencies import PathMember
from daymark.workplaces.models import RateSource
from daymark.workplaces.schemas import RateCreation, RateResponse

router = APIRouter(prefix="/memberships/{membershipId}/rates", tags=["memberships"])


@router.get("")
async def list_rates(context: RequestContext, member: PathMember) -> Page[RateResponse]:
    """List the member's rates, newest first."""
    history = await rates.list_rates(context, member.subject)
    items = [RateResponse.model_validate(rate) for rate in reversed(history)]
    return Page(items=items, next_cursor=None)


@router.post("", status_code=204, dependencies=[UNLOCKED_ACCOUNT])
async def set_rate(body: RateCreation, context: RequestContext, member: PathMember) -> None:
    await access.require_deciding_admin(context, member)
    today = member.subject.workplace.get_local_date(context.now)
    await rates.set_rate(
        context,
        actor=member.caller,
        subject=member.subject,
        hourly_rate=body.hourly_rate,
        effective_date=body.effective_date or today,
        source=RateSource.ADMIN,
    )


@router.delete("/{effectiveDate}", status_code=204, dependencies=[UNLOCKED_ACCOUNT])
async def remove_rate(
    effective_date: Annotated[CalendarDate, Path(alias="effectiveDate")],
    context: RequestContext,
    member: PathMember,
) -> None:
    """Remove a rate that has not taken effect yet."""
    await access.require_deciding_admin(context, member)
    await rates.remove_future_rate(
        context, actor=member.caller, subject=member.subject, effective_date=effective_date
    )
