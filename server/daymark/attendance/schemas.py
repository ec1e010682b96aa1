import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from daymark.attendance.models import ConflictReason, EventSource, EventType, TapOutcome
from daymark.core.schemas import Schema

# The range includes 1970, which a phone shows after its clock was reset.
DeviceTime = Annotated[
    AwareDatetime,
    Field(ge=dt.datetime(1969, 1, 1, tzinfo=dt.UTC), lt=dt.datetime(2100, 1, 1, tzinfo=dt.UTC)),
]


class TapRequest(Schema):
    idempotency_key: UUID
    expected_type: EventType
    device_time: DeviceTime = Field(description="The phone's clock at the tap.")
    device_sent_time: DeviceTime = Field(description="The phone's clock when this request left.")


class ShiftResponse(Schema):
    id: UUID
    membership_id: UUID
    date: dt.date = Field(description="The workplace's date at `start`; the shift belongs to it.")
    start: dt.datetime
    end: dt.datetime | None
    minutes: int | None
    needs_correction: bool
    is_recorded_offline: bool
    is_voided: bool
    corrected_by: UUID | None


class AttendanceEventResponse(Schema):
    id: UUID
    membership_id: UUID
    type: EventType
    source: EventSource
    server_time: dt.datetime
    device_time: dt.datetime | None
    effective_time: dt.datetime
    is_recorded_offline: bool


class ShiftDetailResponse(ShiftResponse):
    hourly_rate: int | None
    events: list[AttendanceEventResponse]


class TapConflictResponse(Schema):
    id: UUID
    membership_id: UUID
    date: dt.date
    type: EventType
    reason: ConflictReason
    server_time: dt.datetime
    device_time: dt.datetime
    effective_time: dt.datetime
    is_resolved: bool


class TapResponse(Schema):
    outcome: TapOutcome
    effective_time: dt.datetime
    shift: ShiftResponse | None = Field(description="The shift that a recorded tap belongs to.")
    conflict_reason: ConflictReason | None


class LastTapResponse(Schema):
    idempotency_key: UUID | None
    type: EventType
    effective_time: dt.datetime


class AttendanceStatusResponse(Schema):
    """`lastTap` and the shift fields are one snapshot, so the app can tell which taps it covers."""

    server_time: dt.datetime
    today: dt.date
    utc_offset_minutes: int
    next_day_starts_at: dt.datetime
    week_start: dt.date
    open_shift: ShiftResponse | None
    last_ended_at: dt.datetime | None = Field(description="Null while a shift is open.")
    last_tap: LastTapResponse | None
    completed_today_minutes: int = Field(description="Excludes the open shift.")
    completed_week_minutes: int = Field(description="Excludes the open shift.")
    flagged_shifts: list[ShiftResponse]
    conflicts: list[TapConflictResponse] = Field(description="Unresolved conflicts, oldest first.")


class DailyTotalResponse(Schema):
    date: dt.date
    minutes: int
    estimated_pay: int | None = Field(
        description="Rounded for this day alone; the days need not add up to the month."
    )


class MonthRecordsResponse(Schema):
    """Totals count ended shifts that are not voided. Pay is null when no rate is set."""

    month: str
    membership_id: UUID
    display_name: str
    is_member_active: bool
    shifts: list[ShiftDetailResponse]
    daily_totals: list[DailyTotalResponse]
    total_minutes: int
    estimated_pay: int | None
    hourly_rates: list[int] = Field(description="The distinct rates behind the pay, ascending.")
    is_closed: bool
    includes_flagged_shifts: bool
    conflicts: list[TapConflictResponse]


class RosterMemberResponse(Schema):
    membership_id: UUID
    display_name: str
    open_shift: ShiftResponse | None
    last_ended_at: dt.datetime | None = Field(description="The last end among today's shifts.")
    today_minutes: int = Field(description="Today's ended shifts plus the open shift so far.")


class RosterShiftResponse(ShiftResponse):
    display_name: str


class RosterConflictResponse(TapConflictResponse):
    display_name: str


class RosterResponse(Schema):
    """`members` are the active ones, by name. The other two lists include former members."""

    server_time: dt.datetime
    today: dt.date
    members: list[RosterMemberResponse]
    flagged_shifts: list[RosterShiftResponse]
    conflicts: list[RosterConflictResponse]
