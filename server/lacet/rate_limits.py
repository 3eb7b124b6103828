import math
import time

import limits
import structlog
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError

from lacet.app_cache import cache_per_app
from lacet.digests import compute_digest
from lacet.errors import ErrorCode, ServiceError
from lacet.redis_client import build_redis_key, get_redis
from lacet.settings import get_settings

logger = structlog.stdlib.get_logger(__name__)


def enforce_rate_limit(name: str, subject: object, rate_limit: str, *, fail_open: bool) -> None:
    """Count one request by `subject` (a user id or an address) and raise 429 above `rate_limit`.

    While Redis is unavailable, `fail_open` allows the request; otherwise it is answered with 503.
    """
    try:
        _count_request(name, compute_digest("rate-limit", str(subject)), rate_limit)
    except RedisError:
        if not fail_open:
            raise
        logger.warning("rate_limit_skipped", rate_limit_name=name)


def _count_request(name: str, subject_digest: str, rate_limit: str) -> None:
    limiter = _get_limiter()
    for limit in limits.parse_many(rate_limit):
        if not limiter.hit(limit, name, subject_digest):
            reset_time = limiter.get_window_stats(limit, name, subject_digest).reset_time
            retry_after_s = max(1, math.ceil(reset_time - time.time()))
            raise ServiceError(
                ErrorCode.RATE_LIMITED,
                f"rate limit {name} exceeded: {limit}",
                headers={"Retry-After": str(retry_after_s)},
            )


@cache_per_app
def _get_limiter() -> FixedWindowRateLimiter:
    storage = RedisStorage(
        get_settings().redis_url,
        connection_pool=get_redis().connection_pool,
        key_prefix=build_redis_key("rate-limit"),
    )
    return FixedWindowRateLimiter(storage)
