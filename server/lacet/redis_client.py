from redis import Redis
from redis.backoff import NoBackoff
from redis.exceptions import ConnectionError as RedisConnectionError
from redis.retry import Retry

from lacet.app_cache import cache_per_app
from lacet.settings import get_settings

REDIS_TIMEOUT_S = 2
# Each open event stream holds one connection.
MAX_CONNECTION_COUNT = 10_000


@cache_per_app
def get_redis() -> Redis:
    return Redis.from_url(
        get_settings().redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_S,
        socket_timeout=REDIS_TIMEOUT_S,
        max_connections=MAX_CONNECTION_COUNT,
        # One retry replaces a pooled connection that a Redis restart has closed.
        retry=Retry(NoBackoff(), retries=1, supported_errors=(RedisConnectionError,)),
    )


def build_redis_key(*parts: object) -> str:
    """Build a key or channel name under `redis_key_prefix`."""
    return ":".join([get_settings().redis_key_prefix, *map(str, parts)])
