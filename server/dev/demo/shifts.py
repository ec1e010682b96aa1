from datetime import datetime, timedelta
from uuid import UUID, uuid4

from daymark.attendance.models import AttendanceEvent, EventSource, EventType, Shift


def build_tapped_shift(
    membership_id: UUID,
    started_at: datetime,
    ended_at: datetime | None,
    end_sync_delay: timedelta = timedelta(),
) -> Shift:
    """Return a shift with the events that its taps would have written."""
    shift = Shift(id=uuid4(), membership_id=membership_id, started_at=started_at, is_flagged=False)
    shift.events = [build_tap_event(membership_id, EventType.IN, started_at, timedelta())]
    if ended_at:
        shift.close(ended_at)
        shift.events.append(build_tap_event(membership_id, EventType.OUT, ended_at, end_sync_delay))
    shift.is_recorded_offline = shift.events[-1].is_recorded_offline
    return shift


def build_tap_event(
    membership_id: UUID, event_type: EventType, tapped_at: datetime, sync_delay: timedelta
) -> AttendanceEvent:
    return AttendanceEvent(
        membership_id=membership_id,
        type=event_type,
        source=EventSource.TAP,
        server_time=tapped_at + sync_delay,
        effective_time=tapped_at,
        device_time=tapped_at,
        idempotency_key=uuid4(),
    )
