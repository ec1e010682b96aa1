"""One class per notification type, with its parameters.

The text of a type is the table of the same name in locales/<language>/notifications.toml.
`membership_id` is always the member whom the notification is about.
"""

from datetime import date
from typing import ClassVar
from uuid import UUID

from daymark.core.schemas import Month, Schema
from daymark.notifications.models import NotificationCategory, NotificationType


class NotificationContent(Schema):
    type: ClassVar[NotificationType]
    category: ClassVar[NotificationCategory]


class CorrectionContent(NotificationContent):
    category = NotificationCategory.CORRECTIONS
    correction_id: UUID
    membership_id: UUID
    shift_date: date


class CorrectionRequested(CorrectionContent):
    type = NotificationType.CORRECTION_REQUESTED


class CorrectionFiled(CorrectionContent):
    """To the worker for whom an admin filed the request."""

    type = NotificationType.CORRECTION_FILED


class CorrectionApproved(CorrectionContent):
    type = NotificationType.CORRECTION_APPROVED


class CorrectionRejected(CorrectionContent):
    type = NotificationType.CORRECTION_REJECTED


class TapConflictContent(NotificationContent):
    category = NotificationCategory.CORRECTIONS
    membership_id: UUID
    shift_date: date


class OwnTapConflict(TapConflictContent):
    type = NotificationType.TAP_CONFLICT


class MemberTapConflict(TapConflictContent):
    """To the admins."""

    type = NotificationType.MEMBER_TAP_CONFLICT


class ContractContent(NotificationContent):
    category = NotificationCategory.CONTRACTS
    contract_id: UUID
    membership_id: UUID


class ContractSent(ContractContent):
    type = NotificationType.CONTRACT_SENT


class ContractProposalReceived(ContractContent):
    type = NotificationType.CONTRACT_PROPOSAL


class ContractSigned(ContractContent):
    type = NotificationType.CONTRACT_SIGNED


class ContractWithdrawn(ContractContent):
    type = NotificationType.CONTRACT_WITHDRAWN


class DocumentContent(NotificationContent):
    category = NotificationCategory.DOCUMENTS
    document_type_id: UUID
    document_name: str


class DocumentExpiring(DocumentContent):
    type = NotificationType.DOCUMENT_EXPIRING
    expiry_date: date


class DocumentExpiresToday(DocumentContent):
    type = NotificationType.DOCUMENT_EXPIRES_TODAY
    expiry_date: date


class DocumentExpired(DocumentContent):
    """The reminder of the expiry day, when it is sent on a later day."""

    type = NotificationType.DOCUMENT_EXPIRED
    expiry_date: date


class DocumentResubmissionRequested(DocumentContent):
    type = NotificationType.DOCUMENT_RESUBMISSION_REQUESTED


class MonthContent(NotificationContent):
    category = NotificationCategory.PAYROLL
    month: Month


class MonthClosed(MonthContent):
    type = NotificationType.MONTH_CLOSED


class MonthReopened(MonthContent):
    type = NotificationType.MONTH_REOPENED


class InquiryAnswered(NotificationContent):
    type = NotificationType.INQUIRY_ANSWERED
    category = NotificationCategory.ACCOUNT
    inquiry_id: UUID


class MemberExportReady(NotificationContent):
    type = NotificationType.MEMBER_EXPORT_READY
    category = NotificationCategory.ACCOUNT
    membership_id: UUID


CONTENT_CLASSES: list[type[NotificationContent]] = [
    CorrectionRequested,
    CorrectionFiled,
    CorrectionApproved,
    CorrectionRejected,
    OwnTapConflict,
    MemberTapConflict,
    ContractSent,
    ContractProposalReceived,
    ContractSigned,
    ContractWithdrawn,
    DocumentExpiring,
    DocumentExpiresToday,
    DocumentExpired,
    DocumentResubmissionRequested,
    MonthClosed,
    MonthReopened,
    InquiryAnswered,
    MemberExportReady,
]
CONTENT_CLASS_BY_TYPE = {content_class.type: content_class for content_class in CONTENT_CLASSES}
