"""The three ways in which a pending request ends: approval, rejection and withdrawal."""

from uuid import uuid4

from sqlalchemy import update

from daymark.attendance.corrections.changes import notify_of_correction, record_change, record_event
from daymark.attendance.corrections.errors import CorrectionErrorCode
from daymark.attendance.corrections.models import CorrectionRequest, CorrectionStatus
from daymark.attendance.corrections.rules import Interval, validate_interval
from daymark.attendance.corrections.schemas import CorrectionDecision
from daymark.attendance.models import EventType, RejectedTap, Shift
from daymark.core.context import Context
from daymark.core.errors import ConflictError, CoreErrorCode, ForbiddenError, RuleViolationError
from daymark.notifications.contents import CorrectionApproved, CorrectionRejected
from daymark.workplaces.access import MemberAccess, require_deciding_admin
from daymark.workplaces.closed_months import require_open_month
from daymark.workplaces.locks import lock_membership
from daymark.workplaces.models import Membership


async def lock_pending_correction(context: Context, correction: CorrectionRequest) -> None:
    """Reload `correction` and its shift under the membership's lock, and require it pending."""
    await lock_membership(context, correction.member)
    await context.session.get_one(CorrectionRequest, correction.id, populate_existing=True)
    if correction.status is not CorrectionStatus.PENDING:
        actor = correction.reviewer or correction.requester
        raise ConflictError(
            CorrectionErrorCode.CORRECTION_DECIDED,
            f"correction {correction.id} is already {correction.status}",
            details={"status": correction.status, "name": actor.display_name if actor else ""},
        )


async def decide_correction(
    context: Context,
    access: MemberAccess,
    correction: CorrectionRequest,
    decision: CorrectionDecision,
) -> None:
    await require_deciding_admin(context, access)
    status = CorrectionStatus(decision.status)
    is_approved = status is CorrectionStatus.APPROVED
    if not is_approved and not decision.review_note:
        raise RuleViolationError(
            CoreErrorCode.REQUIRED,
            "reviewNote is required when status is rejected",
            field="reviewNote",
        )
    await lock_pending_correction(context, correction)
    if is_approved:
        await apply_correction(context, correction, access.caller)
    correction.status = status
    correction.reviewer = access.caller
    correction.review_note = decision.review_note or None
    correction.decided_at = context.now
    await context.session.flush()
    record_change(context, correction, access.caller)
    if access.caller.id != access.subject.id:
        content_class = CorrectionApproved if is_approved else CorrectionRejected
        await notify_of_correction(context, correction, content_class, [access.subject])


def require_original_times(correction: CorrectionRequest, shift: Shift) -> None:
    original_times = (correction.original_start, correction.original_end)
    if shift.voided_at or (shift.started_at, shift.ended_at) != original_times:
        raise ConflictError(
            CorrectionErrorCode.SHIFT_CHANGED,
            f"shift {shift.id} no longer matches the original of correction {correction.id}",
        )


async def apply_correction(
    context: Context, correction: CorrectionRequest, reviewer: Membership
) -> None:
    if correction.shift:
        require_original_times(correction, correction.shift)
    for day in correction.affected_dates:
        await require_open_month(context, correction.workplace_id, day)
    shift = correction.shift or Shift(id=uuid4(), membership_id=correction.membership_id)
    if correction.proposed_start and correction.proposed_end:
        interval = Interval(correction.proposed_start, correction.proposed_end)
        await validate_interval(context, correction.member, interval, correction.shift)
        shift.started_at, shift.ended_at = interval.start, interval.end
        record_event(context, shift, EventType.IN, interval.start)
        record_event(context, shift, EventType.OUT, interval.end)
    else:
        shift.voided_at = context.now
    shift.is_flagged = False
    shift.corrected_by = reviewer.id
    correction.shift = shift


async def withdraw_correction(
    context: Context, access: MemberAccess, correction: CorrectionRequest
) -> None:
    if correction.requested_by != access.caller.id:
        raise ForbiddenError(
            CorrectionErrorCode.REQUESTER_REQUIRED,
            f"only the member who filed correction {correction.id} can withdraw it",
        )
    await lock_pending_correction(context, correction)
    correction.status = CorrectionStatus.WITHDRAWN
    correction.decided_at = context.now
    await context.session.execute(
        update(RejectedTap)
        .where(RejectedTap.id.in_(correction.conflict_ids))
        .values(resolved_at=None, resolved_by=None)
    )
    record_change(context, correction, access.caller)
