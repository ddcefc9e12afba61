"""Converts every failure, including the framework's own, to an `ErrorResponse`."""

import logging
import reprlib
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from huelark.errors import (
    ApiError,
    BodyTooLargeError,
    DatabaseUnavailableError,
    InvalidRequestError,
    MethodNotAllowedError,
    NotFoundError,
)

logger = logging.getLogger(__name__)

MAX_REPORTED_ERROR_COUNT = 5

ERROR_TYPES_BY_STATUS: dict[int, type[ApiError]] = {
    # The framework answers 400 to a body that it cannot parse.
    HTTPStatus.BAD_REQUEST: InvalidRequestError,
    HTTPStatus.NOT_FOUND: NotFoundError,
    HTTPStatus.METHOD_NOT_ALLOWED: MethodNotAllowedError,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: BodyTooLargeError,
}


def create_error_response(error: ApiError) -> JSONResponse:
    # A message can quote request data, and UTF-8 cannot encode a lone surrogate.
    message = error.message.encode(errors="backslashreplace").decode()
    return JSONResponse({"code": error.code, "message": message}, error.status_code, error.headers)


def describe_validation_error(error: Mapping[str, Any]) -> str:
    """Name the parameter and its value, as in `limit='0': Input should be greater than 0`."""
    source, *path = error["loc"]
    parameter = ".".join(part for part in path if isinstance(part, str)) or source
    reason = error["msg"].removeprefix("Value error, ")
    if error["type"] in {"missing", "json_invalid"}:
        return f"{parameter}: {reason}"
    return f"{parameter}={reprlib.repr(error['input'])}: {reason}"


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        descriptions = map(describe_validation_error, error.errors()[:MAX_REPORTED_ERROR_COUNT])
        return create_error_response(InvalidRequestError("; ".join(descriptions)))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        error_type = ERROR_TYPES_BY_STATUS.get(error.status_code, ApiError)
        message = f"{request.method} {request.scope['path']}: {error.detail}"
        return create_error_response(error_type(message, headers=dict(error.headers or {})))

    @app.exception_handler(sqlalchemy_errors.OperationalError)
    @app.exception_handler(sqlalchemy_errors.TimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.warning("The database is unavailable: %s", error.__cause__ or error)
        return create_error_response(DatabaseUnavailableError())

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        # This handler runs outside the CORS middleware. Without the header, a browser would
        # report a network failure.
        return create_error_response(ApiError(headers={"Access-Control-Allow-Origin": "*"}))


class BodyLimitErrorMiddleware:
    """Replaces Starlette's plain-text 413, which bypasses the exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == BodyTooLargeError.status_code:
                is_replaced = Headers(raw=message["headers"])["content-type"].startswith("text/")
                if is_replaced:
                    await create_error_response(BodyTooLargeError())(scope, receive, send)
            if not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
