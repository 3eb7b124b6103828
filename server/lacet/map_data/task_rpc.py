"""Runs a Celery task from a request and waits for its reply, on a Redis list.

Celery's result backend is not used: it is local to each greenlet, so under gevent every request
would open its own connection pool and start a polling greenlet that never stops.
"""

import math
from collections.abc import Callable
from uuid import uuid4

from flask import Response, current_app, jsonify
from pydantic import BaseModel
from pydantic_core import to_json

from lacet.errors import ApiError, ErrorCode, ServiceError
from lacet.jobs import MAP_DATA_QUEUE, get_celery_app
from lacet.redis_client import REDIS_TIMEOUT_S, build_redis_key, get_redis
from lacet.settings import get_settings

SNAP_LEG_TASK = "lacet.snapping.snap_leg"
SAMPLE_ELEVATIONS_TASK = "lacet.elevation.sample_elevations"

REPLY_LIFETIME_S = 60
# One BLPOP must return before the Redis socket times out.
MAX_BLOCKING_S = REDIS_TIMEOUT_S / 2


def call_task(task_name: str, request: BaseModel) -> Response:
    """Send the task by name, so that web workers import neither SciPy nor GDAL."""
    timeout_s = get_settings().map_task_timeout_s
    reply_key = build_redis_key("task-reply", uuid4())
    task = get_celery_app(current_app).signature(task_name, (reply_key, request.model_dump_json()))
    task.apply_async(
        queue=MAP_DATA_QUEUE, expires=timeout_s, soft_time_limit=timeout_s, ignore_result=True
    )

    reply = current_app.json.loads(_wait_for_reply(reply_key, timeout_s))
    if "error" in reply:
        error = ApiError.model_validate(reply["error"])
        raise ServiceError(error.code, error.message)
    return jsonify(reply["result"])


def reply_to_caller(reply_key: str, compute_result: Callable[[], BaseModel]) -> None:
    """In a task, send the result of `compute_result`, or its error, to `call_task`."""
    try:
        _push_reply(reply_key, {"result": compute_result()})
    except ServiceError as error:
        _push_error(reply_key, error.code, error.message)
    except Exception:
        _push_error(reply_key, ErrorCode.SERVICE_UNAVAILABLE, "the map data task failed")
        raise


def _wait_for_reply(reply_key: str, timeout_s: float) -> bytes | str:
    attempt_count = math.ceil(timeout_s / MAX_BLOCKING_S)
    for _ in range(attempt_count):
        popped = get_redis().blpop([reply_key], timeout=timeout_s / attempt_count)
        if popped is not None:
            return popped[1]
    raise ServiceError(ErrorCode.SERVICE_UNAVAILABLE, f"no worker replied within {timeout_s} s")


def _push_error(reply_key: str, code: ErrorCode, message: str) -> None:
    _push_reply(reply_key, {"error": ApiError(code=code, message=message)})


def _push_reply(reply_key: str, reply: dict[str, BaseModel]) -> None:
    with get_redis().pipeline() as pipeline:
        pipeline.rpush(reply_key, to_json(reply))
        pipeline.expire(reply_key, REPLY_LIFETIME_S)
        pipeline.execute()
