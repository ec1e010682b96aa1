from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from daymark.accounts.schemas import UserResponse
from daymark.core.schemas import CalendarDate, ClockTime, Money, Schema, Text, TypedCode
from daymark.workplaces.models import AuditAction, RateSource, Role
from daymark.workplaces.regions import validate_currency, validate_time_zone

WorkplaceName = Annotated[Text, Field(min_length=1, max_length=60)]
TimeZoneName = Annotated[str, Field(max_length=64), AfterValidator(validate_time_zone)]
CurrencyCode = Annotated[str, Field(max_length=3), AfterValidator(validate_currency)]


class WorkplaceCreation(Schema):
    name: WorkplaceName
    time_zone: TimeZoneName
    currency: CurrencyCode
    idempotency_key: UUID | None = None


class WorkplaceSettings(Schema):
    """An omitted or null setting is unchanged."""

    name: WorkplaceName | None = None
    time_zone: TimeZoneName | None = None
    currency: CurrencyCode | None = None
    retention_days: Annotated[int, Field(ge=730, le=36500)] | None = None
    night_start: ClockTime | None = None
    night_end: ClockTime | None = None
    overtime_threshold_minutes: Annotated[int, Field(ge=60, le=7 * 24 * 60)] | None = None
    week_start_day: Annotated[int, Field(ge=0, le=6)] | None = None


class MemberUpdate(Schema):
    role: Role | None = None
    active: bool | None = None


class WorkplaceJoin(Schema):
    invite_code: TypedCode


class RateCreation(Schema):
    hourly_rate: Money
    effective_date: CalendarDate | None = None


class WorkplaceResponse(Schema):
    """The invite fields are null unless the caller is an active admin."""

    id: UUID
    name: str
    time_zone: str
    utc_offset_minutes: int
    currency: str
    currency_digits: int = Field(description="Decimal digits of the currency's minor unit.")
    retention_days: int
    night_start: ClockTime
    night_end: ClockTime
    overtime_threshold_minutes: int
    week_start_day: int = Field(description="Monday is 0 and Sunday is 6.")
    invite_code: str | None
    invite_expires_at: datetime | None


class WorkplaceSettingsResponse(WorkplaceResponse):
    has_shifts: bool = Field(description="If true, `timeZone` and `currency` cannot change.")


class MemberResponse(Schema):
    """`hourlyRate` is today's rate; it is null if unset or if the caller may not see it."""

    id: UUID
    workplace_id: UUID
    display_name: str
    role: Role
    active: bool
    is_creator: bool
    hourly_rate: int | None
    joined_at: datetime
    deactivated_at: datetime | None


class MemberDetailResponse(MemberResponse):
    email: str | None = Field(description="Null once the account is erased.")


class MembershipResponse(MemberResponse):
    """One of the caller's own memberships."""

    user_id: UUID
    workplace: WorkplaceResponse


class MeResponse(Schema):
    user: UserResponse
    memberships: list[MembershipResponse]


class RateResponse(Schema):
    hourly_rate: int
    effective_date: date
    source: RateSource


class AuditValues(Schema):
    """The state before or after a change. Only the fields of the entry's action are set."""

    role: Role | None = None
    hourly_rate: int | None = None
    effective_date: date | None = None
    source: RateSource | None = None
    type: str | None = None
    start: datetime | None = None
    end: datetime | None = None
    note: str | None = None
    version: int | None = None
    month: str | None = None
    name: str | None = None
    time_zone: str | None = None
    currency: str | None = None
    retention_days: int | None = None
    night_start: ClockTime | None = None
    night_end: ClockTime | None = None
    overtime_threshold_minutes: int | None = None
    week_start_day: int | None = None


class AuditEntryResponse(Schema):
    id: int
    action: AuditAction
    actor_name: str | None = Field(description="Null once the actor's records are purged.")
    subject_id: UUID | None
    subject_name: str | None
    is_self_decided: bool = Field(description="A sole admin decided about themselves.")
    before: AuditValues
    after: AuditValues
    created_at: datetime


class TimeZoneOption(Schema):
    name: str
    label: str = Field(description="The zone's common name, in the request's language.")
    utc_offset_minutes: int


class CurrencyOption(Schema):
    code: str
    name: str


class WorkplaceOptionsResponse(Schema):
    time_zones: list[TimeZoneOption]
    currencies: list[CurrencyOption]
