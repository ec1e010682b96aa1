from enum import auto

from daymark.core.errors import ErrorCode


class ChatErrorCode(ErrorCode):
    MESSAGE_EMPTY = auto()
    MESSAGE_DELETED = auto()
    MESSAGE_NOT_DELETABLE = auto()
    PARENT_INVALID = auto()
    RECIPIENT_INVALID = auto()
    RECIPIENT_INACTIVE = auto()
