from collections.abc import Callable
from threading import Lock
from typing import TypeVar

from gevent import get_hub
from gevent.util import wrap_errors

Result = TypeVar("Result")

# One task at a time per process: a decoded photo can take 200 MB.
TASK_LOCK = Lock()


def run_in_native_thread(task: Callable[[], Result]) -> Result:
    """Run a CPU-bound `task` while the gevent worker serves its other requests.

    `task` has no Flask context, and must use no socket.
    """
    with TASK_LOCK:
        # gevent would print an exception raised in its thread pool, outside the structured log.
        outcome = get_hub().threadpool.apply(wrap_errors((Exception,), task))
    if isinstance(outcome, Exception):
        raise outcome
    return outcome
