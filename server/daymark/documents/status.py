"""Status rules. `today` is always the date in the workplace's zone."""

from datetime import date, timedelta
from enum import StrEnum, auto

from daymark.documents.models import DocumentType, SubmittedDocument


class DocumentStatus(StrEnum):
    SUBMITTED = auto()
    EXPIRING = auto()
    EXPIRED = auto()


class RequirementStatus(StrEnum):
    """The state of one type for one member. The members are ordered by urgency."""

    EXPIRED = auto()
    RESUBMISSION_REQUESTED = auto()
    EXPIRING = auto()
    MISSING = auto()
    SUBMITTED = auto()
    NOT_REQUIRED = auto()


def get_document_status(document: SubmittedDocument, today: date) -> DocumentStatus:
    if document.expires_at is None:
        return DocumentStatus.SUBMITTED
    if today > document.expires_at:
        return DocumentStatus.EXPIRED
    if today >= document.expires_at - timedelta(days=document.type.reminder_lead_days):
        return DocumentStatus.EXPIRING
    return DocumentStatus.SUBMITTED


def get_requirement_status(
    document_type: DocumentType, document: SubmittedDocument | None, today: date, *, is_exempt: bool
) -> RequirementStatus:
    if is_exempt or document_type.is_archived:
        return RequirementStatus.NOT_REQUIRED
    if document is None:
        return RequirementStatus.MISSING
    status = get_document_status(document, today)
    if document.resubmission_note is not None and status is not DocumentStatus.EXPIRED:
        return RequirementStatus.RESUBMISSION_REQUESTED
    return RequirementStatus(status)
