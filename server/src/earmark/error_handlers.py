"""Turns every way that a request can fail into an ErrorResponse."""

import structlog
from fastapi import FastAPI, Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from earmark.errors import ApiError, ErrorCode, ErrorResponse
from earmark.resources import INFRASTRUCTURE_ERRORS

MAX_REPORTED_FIELD_COUNT = 10
ERROR_CODES_BY_HTTP_STATUS = {
    status.HTTP_401_UNAUTHORIZED: ErrorCode.UNAUTHORIZED,
    status.HTTP_404_NOT_FOUND: ErrorCode.NOT_FOUND,
    status.HTTP_405_METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    status.HTTP_413_CONTENT_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}

logger = structlog.get_logger()


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message)
    return JSONResponse(body.model_dump(mode="json"), error.code.status_code, error.headers)


def build_size_error(scope: Scope) -> ApiError:
    is_upload = Headers(scope=scope).get("content-type", "").startswith("multipart/")
    code = ErrorCode.IMPORT_TOO_LARGE if is_upload else ErrorCode.BODY_TOO_LARGE
    return ApiError(code, "request body exceeds the size limit of this route")


def describe_validation_error(error: RequestValidationError) -> str:
    """Name each field and its fault. FastAPI's default also echoes the input, notes included."""
    return "; ".join(
        f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
        for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]
    )


def convert_to_api_error(error: Exception, scope: Scope) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        return ApiError(ErrorCode.INVALID_REQUEST, describe_validation_error(error))
    if isinstance(error, HTTPException):
        code = ERROR_CODES_BY_HTTP_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        if code is ErrorCode.BODY_TOO_LARGE:
            return build_size_error(scope)
        return ApiError(code, error.detail, dict(error.headers or {}))
    if isinstance(error, INFRASTRUCTURE_ERRORS):
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "a backing service is unavailable")
    return ApiError(ErrorCode.INTERNAL_ERROR, "unexpected server error")


async def handle_expected_error(request: Request, error: Exception) -> JSONResponse:
    return build_error_response(convert_to_api_error(error, request.scope))


class ErrorMiddleware:
    """Handles what exception handlers cannot: unexpected errors and the body limit's response."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        has_started = False
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal has_started, is_replaced
            has_started = True
            if is_plain_text_size_error(message):
                is_replaced = True
                await build_error_response(build_size_error(scope))(scope, receive, send)
            if not is_replaced:
                await send(message)

        try:
            await self.app(scope, receive, send_message)
        except Exception as error:
            if has_started:
                raise
            logger.exception("request_failed")
            await build_error_response(convert_to_api_error(error, scope))(scope, receive, send)


def is_plain_text_size_error(message: Message) -> bool:
    if message.get("status") != status.HTTP_413_CONTENT_TOO_LARGE:
        return False
    return Headers(raw=message["headers"])["content-type"].startswith("text/plain")


def install_error_handling(app: FastAPI) -> None:
    for error_type in (ApiError, RequestValidationError, HTTPException):
        app.add_exception_handler(error_type, handle_expected_error)
    app.add_middleware(ErrorMiddleware)
