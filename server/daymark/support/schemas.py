from datetime import datetime
from uuid import UUID

from pydantic import Field

from daymark.core.schemas import Schema, Text
from daymark.support.models import InquiryCategory, InquiryStatus

MAX_INQUIRY_LENGTH = 4000


class InquiryCreation(Schema):
    idempotency_key: UUID
    category: InquiryCategory
    body: Text = Field(min_length=1, max_length=MAX_INQUIRY_LENGTH)


class InquiryAnswer(Schema):
    text: Text = Field(min_length=1, max_length=MAX_INQUIRY_LENGTH)


class InquiryResponse(Schema):
    id: UUID
    category: InquiryCategory
    body: str
    status: InquiryStatus
    created_at: datetime
    answer: str | None
    answered_at: datetime | None
