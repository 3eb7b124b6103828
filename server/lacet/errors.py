from collections.abc import Mapping
from enum import StrEnum, auto

from pydantic import BaseModel


class ErrorCode(StrEnum):
    VALIDATION_FAILED = auto()
    BAD_REQUEST = auto()
    UNAUTHORIZED = auto()
    ACCOUNT_DELETED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()
    EMAIL_CODE_INVALID = auto()
    EMAIL_CODE_EXPIRED = auto()
    EMAIL_CODE_ATTEMPTS_EXCEEDED = auto()
    SOCIAL_TOKEN_INVALID = auto()
    EMAIL_DELIVERY_FAILED = auto()
    SOCIAL_PROVIDER_UNAVAILABLE = auto()
    ROUTE_CONFLICT = auto()
    ROUTE_NOT_AVAILABLE = auto()
    MEDIA_NOT_OWNED = auto()
    MEDIA_INVALID = auto()
    MEDIA_QUOTA_EXCEEDED = auto()
    SNAP_NO_WAY_NEARBY = auto()
    SNAP_NO_CONNECTION = auto()
    SNAP_LEG_TOO_LONG = auto()
    TILE_SOURCE_UNAVAILABLE = auto()


STATUS_BY_ERROR_CODE = {
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.BAD_REQUEST: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.ACCOUNT_DELETED: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.EMAIL_CODE_INVALID: 400,
    ErrorCode.EMAIL_CODE_EXPIRED: 400,
    ErrorCode.EMAIL_CODE_ATTEMPTS_EXCEEDED: 400,
    ErrorCode.SOCIAL_TOKEN_INVALID: 400,
    ErrorCode.EMAIL_DELIVERY_FAILED: 503,
    ErrorCode.SOCIAL_PROVIDER_UNAVAILABLE: 503,
    ErrorCode.ROUTE_CONFLICT: 409,
    ErrorCode.ROUTE_NOT_AVAILABLE: 404,
    ErrorCode.MEDIA_NOT_OWNED: 422,
    ErrorCode.MEDIA_INVALID: 422,
    ErrorCode.MEDIA_QUOTA_EXCEEDED: 422,
    ErrorCode.SNAP_NO_WAY_NEARBY: 422,
    ErrorCode.SNAP_NO_CONNECTION: 422,
    ErrorCode.SNAP_LEG_TOO_LONG: 422,
    ErrorCode.TILE_SOURCE_UNAVAILABLE: 502,
}


class ApiError(BaseModel):
    """The body of every error response. The app translates `code`; `message` is for developers."""

    code: ErrorCode
    message: str


class ServiceError(Exception):
    """Ends the request with an `ApiError` body and the HTTP status of `code`."""

    def __init__(
        self, code: ErrorCode, message: str, *, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(f"{code}: {message}")
        self.code = code
        self.message = message
        self.headers = headers or {}
