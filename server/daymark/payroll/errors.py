from enum import auto

from daymark.core.errors import ErrorCode


class PayrollErrorCode(ErrorCode):
    MONTH_NOT_ENDED = auto()
    MONTH_UNSETTLED = auto()
