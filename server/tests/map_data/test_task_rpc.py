import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import pytest
from apiflask import APIFlask
from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from lacet.map_data.elevation_import import import_elevation_raster
from lacet.redis_client import build_redis_key, get_redis
from tests.apps import AppFactory
from tests.builders import Headers
from tests.geo.builders import ORIGIN
from tests.map_data.builders import write_raster
from tests.responses import get_error


def post_elevations(client: FlaskClient, headers: Headers, point_count: int = 1) -> TestResponse:
    body = {"points": [ORIGIN._asdict()] * point_count}
    return client.post("/elevations", json=body, headers=headers)


def assert_service_unavailable(response: TestResponse) -> None:
    assert get_error(response) == (503, "service_unavailable")


@pytest.mark.usefixtures("celery_worker")
def test_concurrent_requests_each_get_their_own_reply(app: APIFlask, auth_headers: Headers) -> None:
    def count_elevations(point_count: int) -> int:
        response = post_elevations(app.test_client(), auth_headers, point_count)
        return len(response.get_json()["elevations"])

    point_counts = list(range(20))
    with ThreadPoolExecutor(len(point_counts)) as executor:
        elevation_counts = list(executor.map(count_elevations, point_counts))

    assert elevation_counts == point_counts


def test_request_fails_when_no_worker_replies(
    create_test_app: AppFactory, auth_headers: Headers
) -> None:
    client = create_test_app(map_task_timeout_s=0.01).test_client()

    assert_service_unavailable(post_elevations(client, auth_headers))


def test_worker_discards_a_task_whose_request_timed_out(
    client: FlaskClient,
    create_test_app: AppFactory,
    auth_headers: Headers,
    request: pytest.FixtureRequest,
) -> None:
    post_elevations(create_test_app(map_task_timeout_s=0.01).test_client(), auth_headers)
    request.getfixturevalue("celery_worker")

    later_response = post_elevations(client, auth_headers)

    assert later_response.status_code == 200
    assert get_redis().keys(build_redis_key("task-reply", "*")) == []


def test_request_fails_when_redis_is_unreachable(
    create_test_app: AppFactory, auth_headers: Headers, closed_port: int
) -> None:
    client = create_test_app(redis_url=f"redis://127.0.0.1:{closed_port}").test_client()

    assert_service_unavailable(post_elevations(client, auth_headers))


@pytest.mark.usefixtures("celery_worker")
def test_task_that_raises_replies_with_an_error(
    client: FlaskClient, auth_headers: Headers, tmp_path: Path
) -> None:
    raster_path = write_raster(tmp_path / "dem.tif", [[1000]])
    import_elevation_raster("test", raster_path)
    raster_path.unlink()

    response = post_elevations(client, auth_headers)

    assert_service_unavailable(response)
    assert response.get_json()["message"] == "the map data task failed"


def test_web_app_imports_no_heavy_geospatial_library() -> None:
    script = "import sys, lacet.app; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", script], text=True).split()

    assert {"osmium", "pyproj", "rasterio", "scipy"}.isdisjoint(module_names)
