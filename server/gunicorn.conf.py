"""Read by gunicorn at start. Set the address with `--bind` and the processes with `--workers`."""

import ctypes
import platform

from gunicorn.http.message import Request

# Just above the largest body that any endpoint accepts.
MAX_DRAINED_BODY_BYTES = 11 * 1024 * 1024
# A parameter of mallopt(3).
M_ARENA_MAX = -8

# An event stream stays open, and would occupy a whole synchronous worker.
worker_class = "gevent"
worker_connections = 2000
# Longer than a reverse proxy's usual idle timeout of 60 s, so that the proxy closes first.
keepalive = 75
# Event streams never end by themselves, so a restart always waits this long. Clients reconnect.
graceful_timeout = 10
# Its default path is shared by every instance that the same user runs.
control_socket_disable = True


def on_starting(_server: object) -> None:
    """glibc would give each worker's image thread a heap of its own, which retains 50 MB."""
    libc_name, _version = platform.libc_ver()
    if libc_name == "glibc":
        ctypes.CDLL(None).mallopt(M_ARENA_MAX, 1)


def pre_request(_worker: object, request: Request) -> None:
    """To reuse a connection gunicorn drains a refused body, which blocks the worker for seconds."""
    headers = dict(request.headers)
    is_chunked = "TRANSFER-ENCODING" in headers
    if is_chunked or int(headers.get("CONTENT-LENGTH", 0)) > MAX_DRAINED_BODY_BYTES:
        request.force_close()
