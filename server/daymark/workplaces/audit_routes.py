from typing import Annotated

from fastapi import APIRouter, Query

from daymark.core.context import RequestContext
from daymark.core.schemas import Page
from daymark.workplaces import access, audit_history
from daymark.workplaces.dependencies import MembershipIdQuery, QueriedMember
from daymark.workplaces.schemas import AuditEntryResponse

router = APIRouter(tags=["memberships"])


@router.get("/audit-entries")
async def list_audit_entries(
    context: RequestContext,
    member: QueriedMember,
    membership_id: MembershipIdQuery = None,
    cursor: Annotated[str | None, Query(pattern=r"^[0-9]{1,18}$")] = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 30,
) -> Page[AuditEntryResponse]:
    """List the entries about `membershipId`, newest first. An admin can omit it to list all."""
    if membership_id is None:
        access.require_admin(member.caller)
    return await audit_history.list_audit_entries(
        context,
        member.subject.workplace,
        subject_id=membership_id,
        last_entry_id=int(cursor) if cursor else None,
        limit=limit,
    )
