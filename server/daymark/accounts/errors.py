from enum import auto

from daymark.core.errors import ErrorCode


class AccountErrorCode(ErrorCode):
    INVALID_CREDENTIALS = auto()
    INVALID_CODE = auto()
    WRONG_PASSWORD = auto()
    REAUTHENTICATION_REQUIRED = auto()
    ACCOUNT_LOCKED = auto()
