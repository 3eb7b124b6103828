"""Fixtures on real PostgreSQL and Redis. Each pytest process has its own database and keys."""

import os
import secrets
import socket
from collections.abc import Iterator
from pathlib import Path

import pytest
import structlog
from apiflask import APIFlask
from celery.contrib.testing.worker import start_worker
from flask.testing import FlaskClient
from sqlalchemy import make_url
from structlog.processors import LogfmtRenderer, format_exc_info

from dev.databases import create_temporary_database, delete_redis_keys
from dev.settings import get_dev_variable
from lacet.accounts.email.codes import generate_random_code
from lacet.accounts.models import User
from lacet.accounts.social.providers import create_apple_token_client, create_token_verifiers
from lacet.adapters import Adapters
from lacet.app import create_app
from lacet.database import Base, db
from lacet.jobs import get_celery_app
from lacet.settings import ENVIRONMENT_PREFIX, Settings
from tests.accounts.fakes import (
    APPLE_CLIENT_ID,
    APPLE_CLIENT_KEY,
    GOOGLE_CLIENT_ID,
    FakeIdentityProvider,
    InMemoryMailer,
)
from tests.apps import AppFactory, IsolatedClient
from tests.builders import Headers, create_auth_headers, create_user
from tests.devices import SimulatedDevice, create_device
from tests.sockets import LOOPBACK_HOST, TcpProxy, run_proxy
from tests.tiles.fakes import FakeTileSource

DEFAULT_REDIS_PORT = 6379


def pytest_configure() -> None:
    for name in list(os.environ):
        if name.startswith(ENVIRONMENT_PREFIX):
            del os.environ[name]
    # The default renderer takes seconds to print the local variables of a traceback.
    structlog.configure(processors=[format_exc_info, LogfmtRenderer()])


@pytest.fixture(scope="session")
def database_url() -> Iterator[str]:
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def settings(database_url: str, tmp_path: Path) -> Settings:
    return Settings(
        database_url=database_url,
        redis_url=get_dev_variable("REDIS_URL"),
        redis_key_prefix=f"lacet-test-{secrets.token_hex(6)}",
        secret_key=secrets.token_hex(),
        data_directory=tmp_path / "data",
        # The default is too short for a worker thread on a loaded machine.
        map_task_timeout_s=60,
        smtp_host=LOOPBACK_HOST,
        email_sender="Lacet <bonjour@example.com>",
        google_client_ids=[GOOGLE_CLIENT_ID],
        apple_client_id=APPLE_CLIENT_ID,
        apple_team_id="TEAM123456",
        apple_key_id="KEY1234567",
        apple_private_key=APPLE_CLIENT_KEY.as_pem(private=True).decode(),
    )


@pytest.fixture
def mailer() -> InMemoryMailer:
    return InMemoryMailer()


@pytest.fixture
def identity_provider() -> FakeIdentityProvider:
    return FakeIdentityProvider()


@pytest.fixture
def tile_source() -> FakeTileSource:
    return FakeTileSource()


@pytest.fixture
def adapters(
    settings: Settings,
    mailer: InMemoryMailer,
    identity_provider: FakeIdentityProvider,
    tile_source: FakeTileSource,
) -> Adapters:
    return Adapters(
        mailer=mailer,
        generate_email_code=generate_random_code,
        social_token_verifiers=create_token_verifiers(settings, identity_provider.http_client),
        apple_token_client=create_apple_token_client(settings, identity_provider.http_client),
        tile_source=tile_source,
    )


@pytest.fixture
def create_test_app(settings: Settings, adapters: Adapters) -> Iterator[AppFactory]:
    """Create further apps, as several web processes would be, with some settings overridden."""
    apps: list[APIFlask] = []

    def create_tracked_app(**setting_overrides: object) -> APIFlask:
        app = create_app(Settings(**{**dict(settings), **setting_overrides}), adapters)
        app.testing = True
        app.test_client_class = IsolatedClient
        apps.append(app)
        return app

    yield create_tracked_app

    for app in apps:
        with app.app_context():
            db.engine.dispose()
    delete_redis_keys(settings.redis_url, settings.redis_key_prefix)


@pytest.fixture
def app(create_test_app: AppFactory) -> Iterator[APIFlask]:
    """The app, with its context pushed. Every table is emptied afterwards."""
    app = create_test_app()
    with app.app_context():
        yield app
        db.session.rollback()
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()


@pytest.fixture
def client(app: APIFlask) -> FlaskClient:
    return app.test_client()


@pytest.fixture
def user(app: APIFlask) -> User:
    return create_user()


@pytest.fixture
def auth_headers(user: User) -> Headers:
    return create_auth_headers(user)


@pytest.fixture
def device(client: FlaskClient, user: User) -> SimulatedDevice:
    return create_device(client, user)


@pytest.fixture
def other_user_device(client: FlaskClient) -> SimulatedDevice:
    return create_device(client)


@pytest.fixture
def celery_worker(app: APIFlask) -> Iterator[None]:
    """A worker thread that consumes every queue through Redis."""
    with start_worker(get_celery_app(app), perform_ping_check=False):
        yield


@pytest.fixture
def closed_port() -> Iterator[int]:
    """A loopback port that refuses connections: it is reserved, but nothing listens on it."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind((LOOPBACK_HOST, 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def redis_proxy(settings: Settings) -> Iterator[TcpProxy]:
    url = make_url(settings.redis_url)
    with run_proxy((url.host or LOOPBACK_HOST, url.port or DEFAULT_REDIS_PORT)) as proxy:
        yield proxy
