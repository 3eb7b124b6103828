"""Runs gunicorn and Celery as child processes."""

import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from typing import BinaryIO

from dev.settings import SERVER_DIRECTORY
from tests.sockets import LOOPBACK_HOST

Process = subprocess.Popen[bytes]


@contextmanager
def run_module(
    command: list[str],
    environment: Mapping[str, str] | None = None,
    log_file: BinaryIO | None = None,
    pass_fds: tuple[int, ...] = (),
) -> Iterator[Process]:
    with subprocess.Popen(
        [sys.executable, "-m", *command],
        cwd=SERVER_DIRECTORY,
        env=environment,
        stdout=subprocess.DEVNULL,
        stderr=log_file,
        pass_fds=pass_fds,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_gunicorn(
    entry_point: str, environment: Mapping[str, str] | None = None, log_file: BinaryIO | None = None
) -> Iterator[tuple[Process, str]]:
    """Yield the process and its base URL. Requests made while it starts wait in the backlog."""
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        # gunicorn sets this too late for a waiting connection, whose responses would lag by 40 ms.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        command = ["gunicorn", "--bind", f"fd://{listener.fileno()}", entry_point]
        with run_module(command, environment, log_file, (listener.fileno(),)) as process:
            yield process, f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}"
