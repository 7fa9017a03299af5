"""Errors that services raise. error_handlers.py renders each as an ErrorResponse."""

from enum import StrEnum
from typing import ClassVar

from pydantic import Field

from hanaseba.schemas import ApiModel


class ErrorCode(StrEnum):
    INVALID_INPUT = "invalid_input"
    UNAUTHENTICATED = "unauthenticated"
    ACCOUNT_DELETED = "account_deleted"
    WRONG_CREDENTIALS = "wrong_credentials"
    WRONG_CODE = "wrong_code"
    CONFIRMATION_REQUIRED = "confirmation_required"
    EMAIL_TAKEN = "email_taken"
    SUBSCRIPTION_REQUIRED = "subscription_required"
    NOT_FOUND = "not_found"
    CONFLICT = "conflict"
    TOO_LARGE = "too_large"
    QUOTA_EXCEEDED = "quota_exceeded"
    RATE_LIMITED = "rate_limited"
    FEEDBACK_BUSY = "feedback_busy"
    MAIL_UNAVAILABLE = "mail_unavailable"
    STORAGE_UNAVAILABLE = "storage_unavailable"
    UNAVAILABLE = "unavailable"
    INTERNAL = "internal"


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str = Field(description="Written for the learner; the app can show it unchanged.")


class ApiError(Exception):
    status_code: ClassVar[int]
    default_code: ClassVar[ErrorCode]

    def __init__(self, message: str, *, code: ErrorCode | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.default_code
        self.headers: dict[str, str] = {}


class AuthenticationError(ApiError):
    status_code = 401
    default_code = ErrorCode.UNAUTHENTICATED


class PaymentRequiredError(ApiError):
    status_code = 402
    default_code = ErrorCode.SUBSCRIPTION_REQUIRED


class ConfirmationError(ApiError):
    """The session is valid, but the password or code that confirms an action is not."""

    status_code = 403
    default_code = ErrorCode.CONFIRMATION_REQUIRED


class NotFoundError(ApiError):
    status_code = 404
    default_code = ErrorCode.NOT_FOUND


class ConflictError(ApiError):
    status_code = 409
    default_code = ErrorCode.CONFLICT


class TooLargeError(ApiError):
    status_code = 413
    default_code = ErrorCode.TOO_LARGE


class InvalidInputError(ApiError):
    status_code = 422
    default_code = ErrorCode.INVALID_INPUT


class RateLimitError(ApiError):
    status_code = 429
    default_code = ErrorCode.RATE_LIMITED

    def __init__(
        self, message: str, *, retry_after_seconds: int, code: ErrorCode | None = None
    ) -> None:
        super().__init__(message, code=code)
        self.headers["Retry-After"] = str(retry_after_seconds)


class UnavailableError(ApiError):
    status_code = 503
    default_code = ErrorCode.UNAVAILABLE
