"""Requests as API responses, with timestamps in workplace time."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from daymark.attendance.corrections.models import CorrectionRequest, CorrectionStatus
from daymark.attendance.corrections.proposals import CheckedProposal
from daymark.attendance.corrections.schemas import CorrectionPreviewResponse, CorrectionResponse
from daymark.attendance.models import count_minutes
from daymark.attendance.responses import localize_optional
from daymark.core.context import Context
from daymark.core.dates import format_month
from daymark.workplaces.access import has_other_admin
from daymark.workplaces.models import Membership, Workplace


@dataclass(frozen=True)
class Viewer:
    member: Membership
    is_sole_admin: bool

    def can_decide_for(self, membership_id: UUID) -> bool:
        is_own = membership_id == self.member.id
        return self.member.is_active_admin and (not is_own or self.is_sole_admin)


async def load_viewer(context: Context, member: Membership) -> Viewer:
    if not member.is_active_admin:
        return Viewer(member, is_sole_admin=False)
    return Viewer(member, is_sole_admin=not await has_other_admin(context, member))


def count_optional_minutes(start: datetime | None, end: datetime | None) -> int:
    return count_minutes(start, end) if start and end else 0


def build_correction_response(correction: CorrectionRequest, viewer: Viewer) -> CorrectionResponse:
    workplace = correction.member.workplace
    is_pending = correction.status is CorrectionStatus.PENDING
    original_minutes = count_optional_minutes(correction.original_start, correction.original_end)
    proposed_minutes = count_optional_minutes(correction.proposed_start, correction.proposed_end)
    return CorrectionResponse(
        id=correction.id,
        membership_id=correction.membership_id,
        display_name=correction.member.display_name,
        shift_id=correction.shift_id,
        type=correction.type,
        status=correction.status,
        date=correction.shift_date,
        original_start=localize_optional(workplace, correction.original_start),
        original_end=localize_optional(workplace, correction.original_end),
        was_shift_open=correction.was_shift_open,
        proposed_start=localize_optional(workplace, correction.proposed_start),
        proposed_end=localize_optional(workplace, correction.proposed_end),
        difference_minutes=proposed_minutes - original_minutes,
        reason=correction.reason,
        requested_by=correction.requested_by,
        requester_name=correction.requester.display_name if correction.requester else None,
        reviewer_id=correction.reviewer_id,
        reviewer_name=correction.reviewer.display_name if correction.reviewer else None,
        review_note=correction.review_note,
        is_self_decided=correction.reviewer_id == correction.membership_id,
        created_at=workplace.localize(correction.created_at),
        decided_at=localize_optional(workplace, correction.decided_at),
        can_decide=is_pending and viewer.can_decide_for(correction.membership_id),
        can_withdraw=is_pending and correction.requested_by == viewer.member.id,
    )


def build_preview_response(
    proposal: CheckedProposal, workplace: Workplace, now: datetime
) -> CorrectionPreviewResponse:
    shift, interval, closed_month = proposal.shift, proposal.interval, proposal.closed_month
    original_minutes = count_minutes(shift.started_at, shift.ended_at or now) if shift else 0
    proposed_minutes = count_minutes(interval.start, interval.end) if interval else 0
    return CorrectionPreviewResponse(
        proposed_start=workplace.localize(interval.start) if interval else None,
        proposed_end=workplace.localize(interval.end) if interval else None,
        proposed_minutes=proposed_minutes,
        difference_minutes=proposed_minutes - original_minutes,
        closed_month=format_month(closed_month.first_day) if closed_month else None,
    )
