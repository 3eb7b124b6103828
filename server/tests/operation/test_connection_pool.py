"""A slow service must not exhaust the pool: no request holds a connection while it awaits one."""

from collections.abc import Iterator
from contextlib import contextmanager
from unittest.mock import patch

from lacet.media.file_stores import DirectoryFileStore
from lacet.redis_client import get_redis
from tests.apps import count_checked_out_connections
from tests.devices import SimulatedDevice
from tests.media.builders import upload_photo
from tests.tiles.fakes import FakeTileSource


@contextmanager
def record_connection_counts(
    target: object, method_name: str, result: object
) -> Iterator[list[int]]:
    """Replace the method with one that returns `result`, and yield the count at each call."""
    connection_counts: list[int] = []

    def record_count(*_args: object, **_kwargs: object) -> object:
        connection_counts.append(count_checked_out_connections())
        return result

    with patch.object(target, method_name, record_count):
        yield connection_counts


def test_upload_awaits_storage_without_a_connection(device: SimulatedDevice) -> None:
    with record_connection_counts(DirectoryFileStore, "write_file", None) as connection_counts:
        upload_photo(device)

    assert connection_counts == [0]


def test_download_awaits_storage_without_a_connection(device: SimulatedDevice) -> None:
    key = upload_photo(device)

    with record_connection_counts(DirectoryFileStore, "read_file", b"") as connection_counts:
        device.get(f"/media/{key}")

    assert connection_counts == [0]


def test_tile_request_awaits_the_source_without_a_connection(device: SimulatedDevice) -> None:
    with record_connection_counts(FakeTileSource, "fetch_tile", None) as connection_counts:
        device.get("/tiles/0/0/0")

    assert connection_counts == [0]


def test_task_request_awaits_the_worker_without_a_connection(device: SimulatedDevice) -> None:
    reply = ("key", b'{"result": {"elevations": []}}')

    with record_connection_counts(get_redis(), "blpop", reply) as connection_counts:
        device.client.post("/elevations", json={"points": []}, headers=device.headers)

    assert connection_counts == [0]
