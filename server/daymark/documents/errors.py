from enum import auto

from daymark.core.errors import ErrorCode


class DocumentErrorCode(ErrorCode):
    DOCUMENT_TYPE_NAME_TAKEN = auto()
    TOO_MANY_DOCUMENT_TYPES = auto()
    DOCUMENT_TYPE_ARCHIVED = auto()
    DOCUMENT_REPLACED = auto()
