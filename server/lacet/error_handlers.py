"""Turns every exception into an `ApiError` response."""

from itertools import islice

import kombu.exceptions
import redis.exceptions
import sqlalchemy.exc
import structlog
from apiflask import APIFlask, HTTPError
from apiflask.types import ResponseHeaderType
from flask import Response, jsonify

from lacet.errors import STATUS_BY_ERROR_CODE, ApiError, ErrorCode, ServiceError

logger = structlog.stdlib.get_logger(__name__)

MAX_REPORTED_FIELD_COUNT = 5

ERROR_CODE_BY_STATUS = {
    401: ErrorCode.UNAUTHORIZED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    422: ErrorCode.VALIDATION_FAILED,
    500: ErrorCode.INTERNAL_ERROR,
}

OUTAGE_ERROR_TYPES = (
    kombu.exceptions.OperationalError,
    redis.exceptions.ConnectionError,
    redis.exceptions.TimeoutError,
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
)


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(_handle_http_error)
    app.register_error_handler(ServiceError, _handle_service_error)
    for error_type in OUTAGE_ERROR_TYPES:
        app.register_error_handler(error_type, _handle_outage)


def _build_response(code: ErrorCode, message: str, headers: ResponseHeaderType) -> Response:
    response = jsonify(ApiError(code=code, message=message).model_dump())
    response.status_code = STATUS_BY_ERROR_CODE[code]
    response.headers.update(headers)
    if response.status_code == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def _handle_service_error(error: ServiceError) -> Response:
    return _build_response(error.code, error.message, error.headers)


def _handle_outage(error: Exception) -> Response:
    logger.error("dependency_unavailable", exc_info=error)
    return _build_response(ErrorCode.SERVICE_UNAVAILABLE, "a backing service is unavailable", {})


def _handle_http_error(error: HTTPError) -> Response:
    code = ERROR_CODE_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
    field_problems = (
        f"{field_path}: {messages[0]}"
        for messages_by_field in error.detail.values()
        for field_path, messages in messages_by_field.items()
    )
    message = "; ".join(islice(field_problems, MAX_REPORTED_FIELD_COUNT)) or str(error.message)
    return _build_response(code, message, error.headers)
