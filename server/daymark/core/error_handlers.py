import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from daymark.core.errors import ApiError, CoreErrorCode, InvalidInputError, ServiceUnavailableError
from daymark.core.middleware import build_default_headers

logger = logging.getLogger(__name__)

CODE_BY_HTTP_STATUS = {404: CoreErrorCode.NOT_FOUND, 413: CoreErrorCode.PAYLOAD_TOO_LARGE}


def convert_to_api_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        # The first element of `loc` is "body", "query" or "path".
        return InvalidInputError({**item, "loc": item["loc"][1:]} for item in error.errors())
    if isinstance(error, OperationalError | PoolTimeoutError):
        logger.error("database operation failed: %s", error)
        return ServiceUnavailableError("the database")
    logger.error("unhandled exception", exc_info=error)
    return ApiError(CoreErrorCode.INTERNAL_ERROR, "the server failed to process the request")


async def handle_error(request: Request, error: Exception) -> JSONResponse:
    if isinstance(error, HTTPException):
        code = CODE_BY_HTTP_STATUS.get(error.status_code, CoreErrorCode.BAD_REQUEST)
        body = ApiError(code, error.detail).body
        return JSONResponse(body.model_dump(), error.status_code, error.headers)
    api_error = convert_to_api_error(error)
    # Starlette sends the response to an unhandled exception from outside RequestMiddleware.
    headers = build_default_headers() | api_error.headers
    return JSONResponse(api_error.body.model_dump(), api_error.status_code, headers)


def install_error_handlers(app: FastAPI) -> None:
    for error_class in (
        ApiError,
        HTTPException,
        RequestValidationError,
        OperationalError,
        PoolTimeoutError,
        Exception,
    ):
        app.add_exception_handler(error_class, handle_error)
