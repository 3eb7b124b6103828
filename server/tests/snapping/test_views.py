from pathlib import Path

import pytest
from flask.testing import FlaskClient

from lacet.map_data.elevation_import import import_elevation_raster
from tests.apps import AppFactory
from tests.builders import Headers
from tests.geo.builders import ORIGIN
from tests.map_data.builders import build_way, import_entities, write_raster
from tests.responses import get_error
from tests.snapping.builders import build_snap_request

SHORT_LEG_BODY = build_snap_request((0, 0), (500, 0)).model_dump()
OVERLONG_LEG_BODY = build_snap_request((0, 0), (0, 50_100)).model_dump()


@pytest.mark.usefixtures("celery_worker")
def test_snap_returns_the_leg_with_elevations(
    client: FlaskClient, auth_headers: Headers, tmp_path: Path
) -> None:
    import_entities(build_way((0, 0), (900, 0)))
    import_elevation_raster("test", write_raster(tmp_path / "dem.tif", [[1234]]))

    leg = client.post("/snap", json=SHORT_LEG_BODY, headers=auth_headers).get_json()

    assert leg["points"][0] == {"lat": ORIGIN.lat, "lon": ORIGIN.lon, "ele": 1234}
    assert leg["hasAlpineSection"] is False


@pytest.mark.usefixtures("celery_worker")
@pytest.mark.parametrize("position", [{"lat": 45, "lon": 6}, {"lat": 90, "lon": 180}], ids=str)
def test_snap_reports_no_way_nearby_outside_every_region(
    client: FlaskClient, auth_headers: Headers, position: dict[str, float]
) -> None:
    body = {"start": position, "end": position, "sport": "hike"}

    response = client.post("/snap", json=body, headers=auth_headers)

    assert get_error(response) == (422, "snap_no_way_nearby")


def test_snap_rejects_a_leg_over_50_km(client: FlaskClient, auth_headers: Headers) -> None:
    response = client.post("/snap", json=OVERLONG_LEG_BODY, headers=auth_headers)

    assert get_error(response) == (422, "snap_leg_too_long")


def test_snap_is_rate_limited(create_test_app: AppFactory, auth_headers: Headers) -> None:
    client = create_test_app(snap_rate_limit="1/day").test_client()
    client.post("/snap", json=OVERLONG_LEG_BODY, headers=auth_headers)

    response = client.post("/snap", json=OVERLONG_LEG_BODY, headers=auth_headers)

    assert response.status_code == 429
