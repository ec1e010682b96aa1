"""The errors that services raise. HTTP responses and socket acks share one body."""

from collections.abc import Iterable, Mapping
from enum import StrEnum, auto
from typing import Any, ClassVar

from daymark.core.schemas import Schema


class ErrorCode(StrEnum):
    """Each feature subclasses this. The OpenAPI file lists the members of all subclasses."""


class CoreErrorCode(ErrorCode):
    UNAUTHENTICATED = auto()
    NOT_FOUND = auto()
    BAD_REQUEST = auto()
    VALIDATION_FAILED = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()
    REQUIRED = auto()
    TOO_SHORT = auto()
    TOO_LONG = auto()
    OUT_OF_RANGE = auto()
    INVALID = auto()


FIELD_CODE_BY_PYDANTIC_TYPE = {
    "missing": CoreErrorCode.REQUIRED,
    "string_too_short": CoreErrorCode.TOO_SHORT,
    "too_short": CoreErrorCode.TOO_SHORT,
    "string_too_long": CoreErrorCode.TOO_LONG,
    "too_long": CoreErrorCode.TOO_LONG,
    "greater_than": CoreErrorCode.OUT_OF_RANGE,
    "greater_than_equal": CoreErrorCode.OUT_OF_RANGE,
    "less_than": CoreErrorCode.OUT_OF_RANGE,
    "less_than_equal": CoreErrorCode.OUT_OF_RANGE,
}


class ErrorResponse(Schema):
    code: str
    message: str
    field_errors: dict[str, str]
    details: dict[str, str]


class ApiError(Exception):
    """`field` is the camelCase input at fault; `details` are values for the app's own text."""

    status_code: ClassVar[int] = 500

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        field: str | None = None,
        details: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.headers: dict[str, str] = {}
        self.body = ErrorResponse(
            code=code,
            message=message,
            field_errors={field: code} if field else {},
            details=details or {},
        )


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """The object does not exist, or the caller may not see it."""

    status_code = 404

    def __init__(self, object_name: str, object_id: object) -> None:
        super().__init__(CoreErrorCode.NOT_FOUND, f"{object_name} {object_id} was not found")


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class UnsupportedMediaTypeError(ApiError):
    status_code = 415


class RuleViolationError(ApiError):
    status_code = 422


class InvalidInputError(RuleViolationError):
    """Built from pydantic's errors. It omits the input values, which may be secrets."""

    def __init__(self, errors: Iterable[Mapping[str, Any]]) -> None:
        errors_by_field = {".".join(map(str, error["loc"])) or "body": error for error in errors}
        message = "; ".join(f"{field}: {error['msg']}" for field, error in errors_by_field.items())
        super().__init__(CoreErrorCode.VALIDATION_FAILED, message)
        self.body.field_errors = {
            field: FIELD_CODE_BY_PYDANTIC_TYPE.get(error["type"], CoreErrorCode.INVALID)
            for field, error in errors_by_field.items()
        }


class RateLimitedError(ApiError):
    status_code = 429

    def __init__(self, limit_name: str, retry_after_seconds: int) -> None:
        super().__init__(
            CoreErrorCode.RATE_LIMITED,
            f"rate limit {limit_name} is exceeded; retry after {retry_after_seconds} seconds",
            details={"retryAfterSeconds": str(retry_after_seconds)},
        )
        self.headers = {"Retry-After": str(retry_after_seconds)}


class ServiceUnavailableError(ApiError):
    status_code = 503

    def __init__(self, service_name: str) -> None:
        super().__init__(
            CoreErrorCode.SERVICE_UNAVAILABLE, f"{service_name} is unavailable; retry the request"
        )
