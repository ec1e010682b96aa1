"""Rows as API responses, with timestamps in workplace time."""

from datetime import datetime

from daymark.attendance.models import AttendanceEvent, RejectedTap, Shift
from daymark.attendance.schemas import AttendanceEventResponse, ShiftResponse, TapConflictResponse
from daymark.workplaces.models import Workplace


def localize_optional(workplace: Workplace, instant: datetime | None) -> datetime | None:
    return workplace.localize(instant) if instant else None


def build_shift_response(shift: Shift, workplace: Workplace, now: datetime) -> ShiftResponse:
    start = workplace.localize(shift.started_at)
    return ShiftResponse(
        id=shift.id,
        membership_id=shift.membership_id,
        date=start.date(),
        start=start,
        end=localize_optional(workplace, shift.ended_at),
        minutes=shift.minutes,
        needs_correction=shift.needs_correction(now),
        is_recorded_offline=shift.is_recorded_offline,
        is_voided=shift.voided_at is not None,
        corrected_by=shift.corrected_by,
    )


def build_event_response(event: AttendanceEvent, workplace: Workplace) -> AttendanceEventResponse:
    return AttendanceEventResponse(
        id=event.id,
        membership_id=event.membership_id,
        type=event.type,
        source=event.source,
        server_time=workplace.localize(event.server_time),
        device_time=localize_optional(workplace, event.device_time),
        effective_time=workplace.localize(event.effective_time),
        is_recorded_offline=event.is_recorded_offline,
    )


def build_conflict_response(conflict: RejectedTap, workplace: Workplace) -> TapConflictResponse:
    return TapConflictResponse(
        id=conflict.id,
        membership_id=conflict.membership_id,
        date=workplace.get_local_date(conflict.effective_time),
        type=conflict.type,
        reason=conflict.conflict_reason,
        server_time=workplace.localize(conflict.server_time),
        device_time=workplace.localize(conflict.device_time),
        effective_time=workplace.localize(conflict.effective_time),
        is_resolved=conflict.resolved_at is not None,
    )
