"""Single-use nonces, which keep an intercepted ID token from being replayed."""

import secrets
from datetime import timedelta

from lacet.errors import ErrorCode, ServiceError
from lacet.redis_client import build_redis_key, get_redis

NONCE_LIFETIME = timedelta(minutes=10)


def create_nonce() -> str:
    nonce = secrets.token_hex()
    get_redis().set(build_redis_key("nonce", nonce), "", ex=NONCE_LIFETIME)
    return nonce


def consume_nonce(nonce: str) -> None:
    if not get_redis().delete(build_redis_key("nonce", nonce)):
        raise ServiceError(ErrorCode.SOCIAL_TOKEN_INVALID, "nonce is unknown, expired or used")
