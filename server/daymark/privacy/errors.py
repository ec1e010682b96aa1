from enum import auto

from daymark.core.errors import ErrorCode


class PrivacyErrorCode(ErrorCode):
    DELETION_BLOCKED = auto()
