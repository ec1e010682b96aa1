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
    LAST_ADMIN = auto()
    CREATOR_PROTECTED = auto()
    MEMBER_INACTIVE = auto()
    MEMBER_ERASED = auto()
    RATE_IN_EFFECT = auto()
    WORKPLACE_HAS_SHIFTS = auto()
    NIGHT_HOURS_EMPTY = auto()
