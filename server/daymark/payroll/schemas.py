import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from daymark.core.schemas import ClockTime, Month, Schema


class ExportFormat(StrEnum):
    CSV = auto()
    XLSX = auto()


class UnsettledType(StrEnum):
    PENDING_CORRECTION = auto()
    OPEN_SHIFT = auto()
    MISSING_RATE = auto()
    FLAGGED_SHIFT = auto()
    TAP_CONFLICT = auto()
    OFFLINE_SHIFT = auto()


class MonthRequest(Schema):
    month: Month


class UnsettledItemResponse(Schema):
    type: UnsettledType
    blocks_closing: bool
    membership_id: UUID
    display_name: str
    date: dt.date = Field(description="For a missing rate, the day of the member's first shift.")


class PayrollSettingsResponse(Schema):
    night_start: ClockTime
    night_end: ClockTime
    overtime_threshold_minutes: int
    week_start_day: int = Field(description="Monday is 0 and Sunday is 6.")


class PayrollMemberResponse(Schema):
    membership_id: UUID
    display_name: str
    is_active: bool
    total_minutes: int
    night_minutes: int
    overtime_minutes: int
    estimated_pay: int | None = Field(description="Null when no rate is set.")
    hourly_rates: list[int] = Field(description="The distinct rates of the shifts, ascending.")
    includes_flagged_shifts: bool


class PayrollDayResponse(Schema):
    date: dt.date
    minutes: int


class PayrollResponse(Schema):
    """Totals count ended shifts that are not voided, and are the sums of the members' figures."""

    month: str
    has_ended: bool
    closed_at: dt.datetime | None
    total_minutes: int
    night_minutes: int
    overtime_minutes: int
    estimated_pay: int = Field(description="Excludes the members without a rate.")
    is_overtime_outdated: bool = Field(
        description="The previous month changed, so reopening this one would change its overtime."
    )
    daily_totals: list[PayrollDayResponse] = Field(description="Every day of the month.")
    members: list[PayrollMemberResponse] = Field(description="By name, former members included.")
    unsettled_items: list[UnsettledItemResponse]


class StatementShiftResponse(Schema):
    date: dt.date
    start: dt.datetime
    end: dt.datetime | None
    minutes: int | None
    night_minutes: int
    overtime_minutes: int
    hourly_rate: int | None
    is_corrected: bool
    is_recorded_offline: bool
    is_flagged: bool


class StatementResponse(Schema):
    month: str
    issued_at: dt.datetime
    closed_at: dt.datetime | None
    settings: PayrollSettingsResponse
    member: PayrollMemberResponse
    shifts: list[StatementShiftResponse]
