"""Server-sent events that tell a user's devices to pull."""

import json
from collections.abc import Callable, Iterator
from uuid import UUID

import structlog
from flask import Response, current_app
from flask_sse import Message, ServerSentEventsBlueprint
from redis import Redis, RedisError
from redis.client import PubSub
from sqlalchemy.exc import SQLAlchemyError

from lacet.accounts.sessions import is_session_active
from lacet.redis_client import REDIS_TIMEOUT_S, build_redis_key, get_redis
from lacet.settings import get_settings

logger = structlog.stdlib.get_logger(__name__)

ROUTES_CHANGED_EVENT = "routes-changed"
SESSIONS_REVOKED_EVENT = "sessions-revoked"
HEARTBEAT = ": heartbeat\n\n"


class PooledPublisher(ServerSentEventsBlueprint):
    """Flask-SSE on the shared client: its own connects at each call, and has no timeout."""

    @property
    def redis(self) -> Redis:
        return get_redis()


# Never register this blueprint: its view lets any caller subscribe to any channel.
publisher: ServerSentEventsBlueprint = PooledPublisher("sse", __name__)


def publish_routes_changed(user_id: UUID) -> None:
    _publish_event(user_id, ROUTES_CHANGED_EVENT)


def publish_sessions_revoked(user_id: UUID) -> None:
    """Make the user's streams check their session now rather than at their next heartbeat."""
    _publish_event(user_id, SESSIONS_REVOKED_EVENT)


def open_event_stream(user_id: UUID, session_id: UUID) -> Response:
    """Subscribe before the first byte, so that a pull made on connection misses nothing."""
    subscription = get_redis().pubsub()
    subscription.subscribe(_build_channel_name(user_id))
    subscription.get_message(timeout=REDIS_TIMEOUT_S)  # The confirmation from Redis.
    create_app_context = current_app.app_context

    def is_authorized() -> bool:
        # Leaving the context returns the database connection to the pool.
        with create_app_context():
            return is_session_active(session_id)

    response = Response(
        _generate_events(subscription, is_authorized, get_settings().stream_heartbeat_interval_s),
        mimetype="text/event-stream",
        headers={"Cache-Control": "no-store", "X-Accel-Buffering": "no"},
    )
    response.call_on_close(subscription.close)
    return response


def _generate_events(
    subscription: PubSub, is_authorized: Callable[[], bool], heartbeat_interval_s: float
) -> Iterator[str]:
    yield HEARTBEAT
    try:
        while True:
            received = subscription.get_message(timeout=heartbeat_interval_s)
            # After a reconnection to Redis events may be missing: the device must reconnect too.
            has_resubscribed = received is not None and received["type"] == "subscribe"
            if has_resubscribed or not is_authorized():
                return
            message = Message(**json.loads(received["data"])) if received else None
            yield str(message) if message and message.type == ROUTES_CHANGED_EVENT else HEARTBEAT
    except (RedisError, SQLAlchemyError) as error:
        logger.warning("event_stream_interrupted", error_type=type(error).__name__)


def _publish_event(user_id: UUID, event_type: str) -> None:
    """Log a Redis failure without raising: the change is committed, and devices also poll."""
    try:
        publisher.publish({}, type=event_type, channel=_build_channel_name(user_id))
    except RedisError as error:
        logger.warning("event_not_published", error_type=type(error).__name__)


def _build_channel_name(user_id: UUID) -> str:
    return build_redis_key("routes", user_id)
