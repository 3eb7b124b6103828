from collections.abc import Iterator
from contextlib import contextmanager

import pytest

from lacet.accounts.models import User
from lacet.redis_client import build_redis_key, get_redis
from lacet.routes.events import HEARTBEAT
from lacet.settings import Settings
from tests.apps import AppFactory, count_checked_out_connections
from tests.devices import SimulatedDevice, create_device
from tests.routes.builders import build_route
from tests.sockets import TcpProxy, replace_port


@pytest.fixture
def settings(settings: Settings) -> Settings:
    return settings.model_copy(update={"stream_heartbeat_interval_s": 0.3})


@contextmanager
def open_stream(device: SimulatedDevice, **query: object) -> Iterator[Iterator[str]]:
    """Yield the chunks that follow the initial heartbeat."""
    with device.get("/routes/stream", **query) as response:
        assert response.mimetype == "text/event-stream"
        chunks = (chunk.decode() for chunk in response.iter_encoded())
        assert next(chunks) == HEARTBEAT
        yield chunks


def test_write_is_announced_to_another_device(device: SimulatedDevice) -> None:
    with open_stream(create_device(device.client, device.user)) as chunks:
        device.create_route()

        assert next(chunks) == "event:routes-changed\ndata:{}\n\n"


def test_rejected_write_is_not_announced(device: SimulatedDevice) -> None:
    with open_stream(device) as chunks:
        device.put_route(build_route(photoKeys=["unknown.jpg"]))

        assert next(chunks) == HEARTBEAT


def test_write_is_not_announced_to_a_user_who_names_its_channel(
    device: SimulatedDevice, other_user_device: SimulatedDevice
) -> None:
    channel = build_redis_key("routes", device.user.id)
    with open_stream(other_user_device, channel=channel) as chunks:
        device.create_route()

        assert next(chunks) == HEARTBEAT


@pytest.mark.parametrize("revoking_path", ["/auth/sessions/current", "/account"])
def test_stream_ends_when_its_token_is_revoked(device: SimulatedDevice, revoking_path: str) -> None:
    with open_stream(device) as chunks:
        device.client.delete(revoking_path, headers=device.headers)

        assert next(chunks, None) is None


def test_stream_survives_the_sign_out_of_another_device(device: SimulatedDevice) -> None:
    with open_stream(create_device(device.client, device.user)) as chunks:
        device.client.delete("/auth/sessions/current", headers=device.headers)

        assert next(chunks) == HEARTBEAT


def test_stream_holds_no_database_connection(device: SimulatedDevice) -> None:
    with open_stream(device) as chunks:
        next(chunks)

        assert count_checked_out_connections() == 0


def test_closed_stream_releases_its_redis_connection(device: SimulatedDevice) -> None:
    get_redis().connection_pool.max_connections = 1
    device.get("/routes/stream").close()

    with device.get("/routes/stream") as response:
        assert response.status_code == 200


@pytest.mark.parametrize("is_redis_back", [True, False])
def test_stream_ends_after_losing_its_redis_connection(
    create_test_app: AppFactory,
    settings: Settings,
    user: User,
    redis_proxy: TcpProxy,
    is_redis_back: bool,
) -> None:
    app = create_test_app(redis_url=replace_port(settings.redis_url, redis_proxy.port))

    with open_stream(create_device(app.test_client(), user)) as chunks:
        redis_proxy.stop()
        if is_redis_back:
            redis_proxy.start()

        assert next(chunks, None) is None
