from pathlib import Path

import pytest

from lacet.map_data.elevation_import import import_elevation_raster
from lacet.snapping.service import snap_leg
from tests.map_data.builders import build_way, import_entities, write_raster
from tests.snapping.builders import build_snap_request

pytestmark = pytest.mark.usefixtures("app")

WEST, EAST = (-800, 0), (800, 0)
RIDGE_ELEVATIONS_M = [[1000, 1000, 1400, 1000, 1000]]


def test_straight_way_follows_the_terrain_between_its_nodes(tmp_path: Path) -> None:
    import_elevation_raster("test", write_raster(tmp_path / "dem.tif", RIDGE_ELEVATIONS_M))
    import_entities(build_way(WEST, EAST))

    leg = snap_leg(build_snap_request(WEST, EAST))

    assert max(point.ele or 0 for point in leg.points) == pytest.approx(1400, abs=20)


def test_tunnel_does_not_climb_the_terrain_above_it(tmp_path: Path) -> None:
    import_elevation_raster("test", write_raster(tmp_path / "dem.tif", RIDGE_ELEVATIONS_M))
    import_entities(
        build_way(WEST, (-500, 0)),
        build_way((-500, 0), (500, 0), tunnel="yes"),
        build_way((500, 0), EAST),
    )

    leg = snap_leg(build_snap_request(WEST, EAST))

    assert {point.ele for point in leg.points} == {1000}


def test_leg_has_no_elevations_without_a_raster() -> None:
    import_entities(build_way(WEST, EAST))

    leg = snap_leg(build_snap_request(WEST, EAST))

    assert {point.ele for point in leg.points} == {None}
