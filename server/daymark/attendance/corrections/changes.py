"""What follows every change of a request: its audit entry, notifications and live updates."""

from datetime import datetime

from daymark.attendance.changes import publish_attendance_change
from daymark.attendance.corrections.models import CorrectionRequest, CorrectionStatus
from daymark.attendance.models import AttendanceEvent, EventSource, EventType, Shift
from daymark.attendance.responses import localize_optional
from daymark.core.context import Context
from daymark.notifications.contents import CorrectionContent
from daymark.notifications.service import notify
from daymark.workplaces.audit import record_audit_entry
from daymark.workplaces.models import AuditAction, Membership
from daymark.workplaces.rooms import list_member_rooms

AUDIT_ACTION_BY_STATUS = {
    CorrectionStatus.PENDING: AuditAction.CORRECTION_REQUESTED,
    CorrectionStatus.APPROVED: AuditAction.CORRECTION_APPROVED,
    CorrectionStatus.REJECTED: AuditAction.CORRECTION_REJECTED,
    CorrectionStatus.WITHDRAWN: AuditAction.CORRECTION_WITHDRAWN,
}


def record_change(context: Context, correction: CorrectionRequest, actor: Membership) -> None:
    member, workplace = correction.member, correction.member.workplace
    is_pending = correction.status is CorrectionStatus.PENDING
    record_audit_entry(
        context,
        AUDIT_ACTION_BY_STATUS[correction.status],
        actor=actor,
        subject=member,
        before={
            "start": localize_optional(workplace, correction.original_start),
            "end": localize_optional(workplace, correction.original_end),
        },
        after={
            "correctionId": correction.id,
            "type": correction.type,
            "start": localize_optional(workplace, correction.proposed_start),
            "end": localize_optional(workplace, correction.proposed_end),
            "note": correction.reason if is_pending else correction.review_note,
        },
    )
    context.publish_change(list_member_rooms(member), "corrections")
    publish_attendance_change(context, member)


def record_event(context: Context, shift: Shift, event_type: EventType, instant: datetime) -> None:
    context.session.add(
        AttendanceEvent(
            membership_id=shift.membership_id,
            shift_id=shift.id,
            type=event_type,
            source=EventSource.CORRECTION,
            server_time=context.now,
            effective_time=instant,
        )
    )


async def notify_of_correction(
    context: Context,
    correction: CorrectionRequest,
    content_class: type[CorrectionContent],
    recipients: list[Membership],
) -> None:
    content = content_class(
        correction_id=correction.id,
        membership_id=correction.membership_id,
        shift_date=correction.shift_date,
    )
    await notify(context, recipients, content)
