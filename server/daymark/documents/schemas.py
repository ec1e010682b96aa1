from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from daymark.core.schemas import CalendarDate, Schema, Text
from daymark.documents.models import DocumentIcon
from daymark.documents.status import DocumentStatus, RequirementStatus

MAX_PAGE_COUNT = 5


class DocumentTypeInput(Schema):
    name: Annotated[Text, Field(min_length=1, max_length=60)]
    icon: DocumentIcon = DocumentIcon.GENERAL
    renewal_days: Annotated[int, Field(ge=1, le=3650)] | None = None
    reminder_lead_days: Annotated[int, Field(ge=0, le=365)] = 14


class DocumentTypeResponse(Schema):
    id: UUID
    workplace_id: UUID
    name: str
    icon: DocumentIcon
    renewal_days: int | None
    reminder_lead_days: int
    is_archived: bool


class DocumentCreation(Schema):
    idempotency_key: UUID
    type_id: UUID
    page_keys: Annotated[list[UUID], Field(min_length=1, max_length=MAX_PAGE_COUNT)]
    expires_at: CalendarDate | None = None

    @field_validator("page_keys")
    @classmethod
    def reject_repeated_keys(cls, page_keys: list[UUID]) -> list[UUID]:
        if len(set(page_keys)) < len(page_keys):
            raise ValueError("pageKeys must not repeat a key")
        return page_keys


class ExpiryUpdate(Schema):
    expires_at: CalendarDate | None


class ResubmissionRequest(Schema):
    note: Annotated[Text, Field(min_length=1, max_length=300)]


class DocumentResponse(Schema):
    id: UUID
    membership_id: UUID
    type_id: UUID
    page_keys: list[UUID]
    uploaded_at: datetime
    expires_at: date | None
    is_expiry_derived: bool
    is_current: bool
    status: DocumentStatus
    resubmission_note: str | None


class RequirementResponse(Schema):
    type: DocumentTypeResponse
    status: RequirementStatus
    document: DocumentResponse | None


class MemberRequirementsResponse(Schema):
    membership_id: UUID
    display_name: str
    is_active: bool
    today: date
    items: list[RequirementResponse]


class RequirementSummary(Schema):
    type_id: UUID
    status: RequirementStatus
    expires_at: date | None


class MemberSummary(Schema):
    membership_id: UUID
    display_name: str
    requirements: list[RequirementSummary]


class DocumentOverviewResponse(Schema):
    today: date
    types: list[DocumentTypeResponse]
    members: list[MemberSummary]
