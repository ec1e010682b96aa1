from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from daymark.contracts.models import ContractStatus, ProposalType
from daymark.core.schemas import CalendarDate, Money, Schema, Text

MAX_SPECIAL_TERM_COUNT = 20
HOURS_PER_WEEK = 168

PartyName = Annotated[Text, Field(min_length=1, max_length=100)]
SpecialTerm = Annotated[Text, Field(min_length=1, max_length=500)]


class ContractFields(Schema):
    start_date: CalendarDate
    end_date: CalendarDate | None = None
    hourly_rate: Money
    weekly_hours: Annotated[float, Field(ge=0, le=HOURS_PER_WEEK, multiple_of=0.01)]
    duties: Annotated[Text, Field(min_length=1, max_length=1000)]


class ContractUpdate(Schema):
    """The names default to those of the workplace and the member."""

    employer_name: PartyName | None = None
    worker_name: PartyName | None = None
    fields: ContractFields
    special_terms: list[SpecialTerm] = Field(default=[], max_length=MAX_SPECIAL_TERM_COUNT)


class ContractCreation(ContractUpdate):
    idempotency_key: UUID
    membership_id: UUID


class ContractSigning(Schema):
    signature_key: UUID
    terms_hash: Annotated[Text, Field(max_length=64)]
    has_consented: bool


class ProposalCreation(Schema):
    idempotency_key: UUID
    type: ProposalType
    text: SpecialTerm


class ContractFieldsResponse(Schema):
    start_date: date
    end_date: date | None
    hourly_rate: int
    weekly_hours: float
    duties: str


class ContractTerms(Schema):
    """Everything that `termsHash` covers."""

    id: UUID
    version: int
    employer_name: str
    worker_name: str
    currency: str
    currency_digits: int
    fields: ContractFieldsResponse
    special_terms: list[str]


class ProposalResponse(Schema):
    id: UUID
    type: ProposalType
    text: str
    created_at: datetime


class ContractResponse(ContractTerms):
    workplace_id: UUID
    membership_id: UUID
    status: ContractStatus
    is_last_signed: bool
    previous_signed: ContractTerms | None = Field(
        description="The newest signed version before this one."
    )
    proposals: list[ProposalResponse]
    terms_hash: str | None
    sent_by: UUID | None
    sent_by_name: str | None
    signature_key: UUID | None
    pdf_key: UUID | None
    pdf_hash: str | None
    created_at: datetime
    updated_at: datetime
    sent_at: datetime | None
    first_viewed_at: datetime | None
    signed_at: datetime | None
    superseded_at: datetime | None
    withdrawn_at: datetime | None


class ContractSummaryResponse(Schema):
    draft_count: int
    awaiting_count: int
    proposed_count: int = Field(description="Awaiting contracts that have a worker's proposal.")
    signed_count: int
