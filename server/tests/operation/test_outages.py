"""The app reaches PostgreSQL and Redis through proxies, which each test stops and restarts."""

from collections.abc import Iterator

import pytest
from apiflask import APIFlask
from flask.testing import FlaskClient

from lacet.database import db
from lacet.settings import Settings
from tests.accounts.requests import request_email_code
from tests.apps import AppFactory
from tests.devices import create_device
from tests.responses import get_error
from tests.routes.builders import build_route
from tests.sockets import (
    TcpProxy,
    open_silent_server,
    replace_port,
    run_proxy,
)

UNAVAILABLE = (503, "service_unavailable")


@pytest.fixture
def database_proxy(app: APIFlask) -> Iterator[TcpProxy]:
    server = db.session.connection().connection.cursor().connection.info
    is_unix_socket = server.host.startswith("/")
    socket_path = f"{server.host}/.s.PGSQL.{server.port}"
    with run_proxy(socket_path if is_unix_socket else (server.host, server.port)) as proxy:
        yield proxy


@pytest.fixture
def client(
    create_test_app: AppFactory, settings: Settings, database_proxy: TcpProxy, redis_proxy: TcpProxy
) -> FlaskClient:
    """A client whose app already holds pooled connections through both proxies."""
    client = create_test_app(
        database_url=replace_port(settings.database_url, database_proxy.port),
        redis_url=replace_port(settings.redis_url, redis_proxy.port),
    ).test_client()
    assert client.get("/health").get_json() == {"status": "ok"}
    return client


@pytest.fixture(params=["database_proxy", "redis_proxy"])
def proxy(request: pytest.FixtureRequest) -> TcpProxy:
    proxy: TcpProxy = request.getfixturevalue(request.param)
    return proxy


def test_health_reports_outage(client: FlaskClient, proxy: TcpProxy) -> None:
    proxy.stop()

    assert get_error(client.get("/health")) == UNAVAILABLE


def test_restart_between_requests_causes_no_error(client: FlaskClient, proxy: TcpProxy) -> None:
    proxy.stop()
    proxy.start()

    assert client.get("/health").status_code == 200


def test_sign_in_recovers_after_outage(client: FlaskClient, proxy: TcpProxy) -> None:
    proxy.stop()
    assert get_error(request_email_code(client)) == UNAVAILABLE

    proxy.start()

    assert request_email_code(client).status_code == 202


def test_route_write_can_be_retried_after_database_outage(
    client: FlaskClient, database_proxy: TcpProxy
) -> None:
    device, route = create_device(client), build_route()
    database_proxy.stop()
    assert get_error(device.put_route(route)) == UNAVAILABLE

    database_proxy.start()

    assert device.put_route(route).status_code == 200


def test_routes_sync_during_redis_outage(client: FlaskClient, redis_proxy: TcpProxy) -> None:
    device = create_device(client)
    redis_proxy.stop()

    route = device.create_route()

    assert device.list_routes() == [route]


def test_stream_is_refused_during_redis_outage(client: FlaskClient, redis_proxy: TcpProxy) -> None:
    redis_proxy.stop()

    assert get_error(create_device(client).get("/routes/stream")) == UNAVAILABLE


@pytest.mark.usefixtures("celery_worker")
def test_tasks_recover_after_redis_outage(client: FlaskClient, redis_proxy: TcpProxy) -> None:
    headers, body = create_device(client).headers, {"points": [{"lat": 45, "lon": 6}]}
    assert client.post("/elevations", json=body, headers=headers).status_code == 200
    redis_proxy.stop()
    assert get_error(client.post("/elevations", json=body, headers=headers)) == UNAVAILABLE

    redis_proxy.start()

    assert client.post("/elevations", json=body, headers=headers).status_code == 200


@pytest.mark.parametrize("setting_name", ["database_url", "redis_url"])
def test_unresponsive_service_times_out(
    create_test_app: AppFactory, settings: Settings, setting_name: str
) -> None:
    with open_silent_server() as port:
        app = create_test_app(**{setting_name: replace_port(getattr(settings, setting_name), port)})

        assert get_error(app.test_client().get("/health")) == UNAVAILABLE
