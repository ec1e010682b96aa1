import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from daymark.attendance.corrections.models import CorrectionStatus, CorrectionType
from daymark.core.schemas import Page, Schema, Text


def require_supported_year(timestamp: dt.datetime) -> dt.datetime:
    if not 2000 <= timestamp.year <= 2099:
        raise ValueError("year must be from 2000 to 2099")
    return timestamp


ProposedTime = Annotated[
    dt.datetime,
    AfterValidator(require_supported_year),
    Field(description="With an offset, or without one as workplace time."),
]


class CorrectionProposal(Schema):
    """An `edit` keeps a side that is omitted. A `void` ignores both times."""

    type: CorrectionType = CorrectionType.EDIT
    membership_id: UUID | None = Field(None, description="By default the shift's, or the caller.")
    shift_id: UUID | None = None
    proposed_start: ProposedTime | None = None
    proposed_end: ProposedTime | None = None


class CorrectionCreation(CorrectionProposal):
    idempotency_key: UUID
    reason: Annotated[Text, Field(min_length=5, max_length=300)]
    conflict_ids: list[UUID] = Field(
        default_factory=list, max_length=10, description="The tap conflicts that this resolves."
    )


class CorrectionDecision(Schema):
    status: Literal["approved", "rejected"]
    review_note: Annotated[Text, Field(max_length=300)] | None = None


class CorrectionPreviewResponse(Schema):
    proposed_start: dt.datetime | None
    proposed_end: dt.datetime | None
    proposed_minutes: int
    difference_minutes: int
    closed_month: str | None = Field(description="A month to reopen before the approval.")


class CorrectionResponse(Schema):
    id: UUID
    membership_id: UUID
    display_name: str
    shift_id: UUID | None
    type: CorrectionType
    status: CorrectionStatus
    date: dt.date = Field(description="The original's date, or the proposal's once approved.")
    original_start: dt.datetime | None
    original_end: dt.datetime | None
    was_shift_open: bool = Field(description="Filing ended the shift at `originalEnd`.")
    proposed_start: dt.datetime | None
    proposed_end: dt.datetime | None
    difference_minutes: int = Field(description="The proposed minus the original minutes.")
    reason: str
    requested_by: UUID | None
    requester_name: str | None
    reviewer_id: UUID | None
    reviewer_name: str | None
    review_note: str | None
    is_self_decided: bool = Field(description="A sole admin decided their own request.")
    created_at: dt.datetime
    decided_at: dt.datetime | None
    can_decide: bool
    can_withdraw: bool


class CorrectionPage(Page[CorrectionResponse]):
    pending_count: int = Field(description="The pending requests on all pages.")
    decidable_count: int = Field(description="Those of them that the caller can decide.")
