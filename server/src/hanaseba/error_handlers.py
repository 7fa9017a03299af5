"""Renders every failure as an ErrorResponse."""

import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from limits.errors import StorageError
from pydantic.alias_generators import to_snake
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from hanaseba.errors import ApiError, ErrorCode, ErrorResponse
from hanaseba.fields import LEARNER_MESSAGE_ERROR_TYPE

logger = logging.getLogger(__name__)

TOO_LARGE_MESSAGE = "That's too large to send. The limit is 10 MB for a recording, otherwise 1 MB."
INVALID_REQUEST_MESSAGE = "We couldn't read that request. Please try again."
VALIDATION_MESSAGES = {
    "missing": "The {field} is missing.",
    "string_too_short": "The {field} needs at least {min_length} characters.",
    "string_too_long": "The {field} can have at most {max_length} characters.",
    "too_long": "At most {max_length} {field} can be sent at once.",
    "less_than_equal": "The {field} can be at most {le}.",
}
FIELD_LABELS = {"jp": "Japanese", "email": "e-mail address", "typedText": "answer"}


def build_error_response(
    status_code: int, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message)
    return JSONResponse(body.model_dump(mode="json"), status_code, headers)


def describe_validation_error(detail: Mapping[str, Any]) -> str:
    """Name the field and the limit, but never echo the input."""
    if detail["type"] == LEARNER_MESSAGE_ERROR_TYPE:
        return str(detail["msg"])
    field_names = [part for part in detail["loc"][1:] if isinstance(part, str)]
    if not field_names:
        return INVALID_REQUEST_MESSAGE
    label = FIELD_LABELS.get(field_names[-1], to_snake(field_names[-1]).replace("_", " "))
    context = detail.get("ctx", {})
    error_type = "missing" if context.get("min_length") == 1 else detail["type"]
    template = VALIDATION_MESSAGES.get(error_type, "Please check the {field}.")
    return template.format(field=label, **context)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, error.message, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        message = describe_validation_error(error.errors()[0])
        return build_error_response(422, ErrorCode.INVALID_INPUT, message)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code, message = {
            404: (ErrorCode.NOT_FOUND, "We couldn't find that."),
            413: (ErrorCode.TOO_LARGE, TOO_LARGE_MESSAGE),
        }.get(error.status_code, (ErrorCode.INVALID_INPUT, INVALID_REQUEST_MESSAGE))
        return build_error_response(error.status_code, code, message, error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(RedisError)
    @app.exception_handler(StorageError)
    async def handle_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("MySQL or Redis request failed: %r", error)
        message = "Hanaseba is unavailable just now. Please try again shortly."
        return build_error_response(503, ErrorCode.UNAVAILABLE, message)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        # Starlette re-raises the exception after this response, so the server logs it.
        message = "Something went wrong on our side. Please try again."
        return build_error_response(500, ErrorCode.INTERNAL, message)
