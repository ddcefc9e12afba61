"""The API's one error shape, and the exceptions that features raise to produce it."""

from http import HTTPStatus
from typing import Any

from pydantic import Field

from huelark.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: str = Field(description="A stable identifier that clients can branch on.")
    message: str = Field(description="An explanation for developers.")


class ApiError(Exception):
    """Base of the errors that reach a client. A subclass sets the three class attributes."""

    status_code: int = 500
    code: str = "internal_error"
    message: str = "The server could not complete the request."

    def __init__(
        self, message: str | None = None, *, headers: dict[str, str] | None = None
    ) -> None:
        self.message = message or self.message
        self.headers = headers
        super().__init__(self.message)


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = "No resource exists at this path."


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"
    message = "This path does not support the request method."


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"
    message = "The request body exceeds the size limit."


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"
    message = "A parameter or the request body is invalid."


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    message = "The rate limit is exceeded. Retry after the seconds in Retry-After."


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"
    message = "The database is unavailable."


def document_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses`, listing the codes that each status can carry."""
    responses: dict[int | str, dict[str, Any]] = {}
    for error_type in error_types:
        response = responses.setdefault(
            error_type.status_code,
            {"model": ErrorResponse, "description": HTTPStatus(error_type.status_code).name},
        )
        response["description"] += f"\n- `{error_type.code}`: {error_type.message}"
    if RateLimitedError in error_types:
        responses[RateLimitedError.status_code]["headers"] = {
            "Retry-After": {"description": "Seconds to wait.", "schema": {"type": "integer"}}
        }
    return responses
