from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select, tuple_

from daymark.accounts.models import User
from daymark.attendance.corrections.models import CorrectionRequest, CorrectionStatus
from daymark.attendance.models import Shift
from daymark.attendance.queries import build_month_filter
from daymark.core.context import Context
from daymark.core.errors import NotFoundError
from daymark.core.pagination import fetch_page
from daymark.workplaces.access import MemberAccess, find_member_access
from daymark.workplaces.models import Membership, Workplace

PAGE_SIZE = 30

IS_PENDING = CorrectionRequest.status == CorrectionStatus.PENDING


async def get_correction(
    context: Context, user: User, correction_id: UUID
) -> tuple[CorrectionRequest, MemberAccess]:
    """Return the request if `user` is its worker or an admin of its workplace."""
    correction = await context.session.get(CorrectionRequest, correction_id)
    if correction and (access := await find_member_access(context, user, correction.membership_id)):
        return correction, access
    raise NotFoundError("correction", correction_id)


async def list_matching_corrections(
    context: Context, *conditions: ColumnElement[bool]
) -> Sequence[CorrectionRequest]:
    corrections = await context.session.scalars(
        select(CorrectionRequest)
        .where(*conditions)
        .order_by(CorrectionRequest.created_at, CorrectionRequest.id)
    )
    return corrections.all()


def build_affected_month_filter(workplace: Workplace, first_day: date) -> ColumnElement[bool]:
    return or_(
        build_month_filter(CorrectionRequest.original_start, workplace, first_day),
        build_month_filter(CorrectionRequest.proposed_start, workplace, first_day),
    )


async def list_pending_corrections(
    context: Context, workplace: Workplace, first_day: date
) -> Sequence[CorrectionRequest]:
    """Return the pending requests whose approval would change the month, oldest first."""
    return await list_matching_corrections(
        context,
        CorrectionRequest.workplace_id == workplace.id,
        IS_PENDING,
        build_affected_month_filter(workplace, first_day),
    )


async def list_member_corrections(
    context: Context, member: Membership
) -> Sequence[CorrectionRequest]:
    return await list_matching_corrections(context, CorrectionRequest.membership_id == member.id)


async def list_month_corrections(
    context: Context, member: Membership, first_day: date
) -> Sequence[CorrectionRequest]:
    """Include the earlier requests about a shift that a later one moved into the month."""
    return await list_matching_corrections(
        context,
        CorrectionRequest.membership_id == member.id,
        or_(
            build_affected_month_filter(member.workplace, first_day),
            CorrectionRequest.shift.has(
                build_month_filter(Shift.started_at, member.workplace, first_day)
            ),
        ),
    )


def build_visibility_filter(caller: Membership) -> ColumnElement[bool]:
    if caller.is_active_admin:
        return CorrectionRequest.workplace_id == caller.workplace_id
    return CorrectionRequest.membership_id == caller.id


async def list_correction_page(
    context: Context, caller: Membership, *, is_pending: bool, last_correction_id: UUID | None
) -> tuple[Sequence[CorrectionRequest], str | None]:
    """Return one page and the next cursor: the oldest pending first, or the latest decided."""
    sort_time = CorrectionRequest.created_at if is_pending else CorrectionRequest.decided_at
    sort_key = (sort_time, CorrectionRequest.id)
    is_visible = build_visibility_filter(caller)
    query = (
        select(CorrectionRequest)
        .where(is_visible, IS_PENDING if is_pending else CorrectionRequest.decided_at.is_not(None))
        .order_by(*(column if is_pending else column.desc() for column in sort_key))
    )
    if last_correction_id:
        last_key = (
            select(*sort_key)
            .where(CorrectionRequest.id == last_correction_id, is_visible)
            .correlate(None)
            .scalar_subquery()
        )
        row_key = tuple_(*sort_key)
        query = query.where(row_key > last_key if is_pending else row_key < last_key)
    return await fetch_page(context, query, PAGE_SIZE, lambda correction: correction.id)


async def count_pending_corrections(context: Context, caller: Membership) -> dict[UUID, int]:
    """Return the counts that `caller` may see, by membership id."""
    result = await context.session.execute(
        select(CorrectionRequest.membership_id, func.count())
        .where(build_visibility_filter(caller), IS_PENDING)
        .group_by(CorrectionRequest.membership_id)
    )
    return dict(result.all())
