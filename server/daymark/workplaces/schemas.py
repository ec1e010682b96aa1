from datetime import date, datetime, time
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from daymark.accounts.schemas import UserResponse
from daymark.core.schemas import CalendarDate, Money, Schema, Text, TypedCode
from daymark.workplaces.models import RateSource, Role
from daymark.workplaces.regions import validate_currency, validate_time_zone

WorkplaceName = Annotated[Text, Field(min_length=1, max_length=60)]
TimeZoneName = Annotated[str, Field(max_length=64), AfterValidator(validate_time_zone)]
CurrencyCode = Annotated[str, Field(max_length=3), AfterValidator(validate_currency)]


class WorkplaceCreation(Schema):
    name: WorkplaceName
    time_zone: TimeZoneName
    currency: CurrencyCode
    idempotency_key: UUID | None = None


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
    night_start: time
    night_end: time
    overtime_threshold_minutes: int
    week_start_day: int = Field(description="Monday is 0 and Sunday is 6.")
    invite_code: str | None
    invite_expires_at: datetime | None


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
