from enum import auto

from daymark.core.errors import ErrorCode


class WorkplaceErrorCode(ErrorCode):
    WORKPLACE_REQUIRED = auto()
    ADMIN_REQUIRED = auto()
    OTHER_ADMIN_REQUIRED = auto()
    MEMBERSHIP_INACTIVE = auto()
    NAME_REQUIRED = auto()
    INVITE_CODE_UNKNOWN = auto()
    INVITE_CODE_EXPIRED = auto()
    MONTH_CLOSED = auto()
