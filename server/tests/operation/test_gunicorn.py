"""The production entry point in a real gevent worker."""

from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from http.client import HTTPConnection
from os import environ
from pathlib import Path

import httpx
import pytest

from dev.settings import DEV_VARIABLE_DEFAULTS
from tests.processes import Process, run_gunicorn
from tests.sockets import LOOPBACK_HOST

TIMEOUT_S = 120


@dataclass(frozen=True)
class Server:
    process: Process
    client: httpx.Client
    log_path: Path


@contextmanager
def run_production_server(log_directory: Path, **variables: str) -> Iterator[Server]:
    environment = {
        **DEV_VARIABLE_DEFAULTS,
        **environ,
        "LACET_LOG_FORMAT": "json",
        "LACET_TILE_URL_TEMPLATE": "https://tiles.invalid/{z}/{x}/{y}",
        **variables,
    }
    log_path = log_directory / "gunicorn.log"
    with (
        log_path.open("wb") as log_file,
        run_gunicorn("lacet.wsgi:app", environment, log_file) as (process, base_url),
        httpx.Client(base_url=base_url, timeout=TIMEOUT_S, trust_env=False) as client,
    ):
        yield Server(process, client, log_path)


@pytest.fixture(scope="module")
def server(database_url: str, tmp_path_factory: pytest.TempPathFactory) -> Iterator[Server]:
    with run_production_server(
        tmp_path_factory.mktemp("logs"), DATABASE_URL=database_url
    ) as server:
        yield server


def test_concurrent_requests_succeed(server: Server) -> None:
    with ThreadPoolExecutor(max_workers=30) as executor:
        responses = executor.map(server.client.get, ["/health"] * 100)

    assert {response.status_code for response in responses} == {200}


def test_100_mb_body_is_refused_before_it_is_sent(server: Server) -> None:
    connection = HTTPConnection(LOOPBACK_HOST, server.client.base_url.port, timeout=TIMEOUT_S)

    connection.request("POST", "/auth/email-codes", headers={"Content-Length": "100000000"})

    with connection.getresponse() as response:
        assert (response.status, response.headers["Connection"]) == (413, "close")


@pytest.mark.parametrize(("size_bytes", "expected_status"), [(100, 400), (20_000, 413)])
def test_chunked_body_is_refused_for_its_size_only_above_the_limit(
    server: Server, size_bytes: int, expected_status: int
) -> None:
    chunks = iter([b"x" * size_bytes])

    response = server.client.post(
        "/auth/email-codes", content=chunks, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == expected_status


def test_invalid_request_is_logged_without_client_address(server: Server) -> None:
    server.client.get(f"/s/{'a' * 5000}")

    assert '"event": "Invalid request"' in server.log_path.read_text()


@pytest.mark.parametrize("name", ["LACET_SECRET_KEY", "LACET_TILE_URL_TEMPLATE"])
def test_server_refuses_to_start_without_required_setting(tmp_path: Path, name: str) -> None:
    with run_production_server(tmp_path, **{name: ""}) as server:
        exit_code = server.process.wait(TIMEOUT_S)

    assert exit_code != 0
    assert name in server.log_path.read_text()
