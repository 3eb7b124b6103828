from pathlib import Path

import pytest
from flask.testing import FlaskClient

from lacet.map_data.elevation_import import import_elevation_raster
from tests.builders import Headers
from tests.geo.builders import ORIGIN
from tests.map_data.builders import write_raster
from tests.responses import get_error


@pytest.mark.usefixtures("celery_worker")
def test_elevations_returns_a_value_or_null_for_each_of_20000_points(
    client: FlaskClient, auth_headers: Headers, tmp_path: Path
) -> None:
    import_elevation_raster("test", write_raster(tmp_path / "dem.tif", [[1234.5]]))
    points = [ORIGIN._asdict(), {"lat": 0, "lon": 0}] * 10_000

    response = client.post("/elevations", json={"points": points}, headers=auth_headers)

    assert response.get_json() == {"elevations": [1234.5, None] * 10_000}


@pytest.mark.parametrize(
    "points",
    [[ORIGIN._asdict()] * 20_001, [{"lat": 91, "lon": 0}]],
    ids=["too many points", "latitude out of range"],
)
def test_elevations_rejects_invalid_points(
    client: FlaskClient, auth_headers: Headers, points: list[dict[str, float]]
) -> None:
    response = client.post("/elevations", json={"points": points}, headers=auth_headers)

    assert get_error(response) == (422, "validation_failed")
