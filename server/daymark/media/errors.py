from enum import auto

from daymark.core.errors import ErrorCode


class MediaErrorCode(ErrorCode):
    UNSUPPORTED_IMAGE_TYPE = auto()
    CORRUPT_IMAGE = auto()
    TOO_MANY_PIXELS = auto()
    UPLOAD_ALREADY_ATTACHED = auto()
