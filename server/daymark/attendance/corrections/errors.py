from enum import auto

from daymark.core.errors import ErrorCode


class CorrectionErrorCode(ErrorCode):
    TIME_AMBIGUOUS = auto()
    TIME_NONEXISTENT = auto()
    TIME_IN_FUTURE = auto()
    END_NOT_AFTER_START = auto()
    SHIFT_TOO_LONG = auto()
    SHIFT_OVERLAP = auto()
    SHIFT_UNCHANGED = auto()
    SHIFT_OPEN = auto()
    SHIFT_VOIDED = auto()
    SHIFT_CHANGED = auto()
    CORRECTION_PENDING = auto()
    CORRECTION_DECIDED = auto()
    REQUESTER_REQUIRED = auto()
