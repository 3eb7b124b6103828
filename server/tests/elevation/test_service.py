from pathlib import Path

import numpy as np
import pytest
import rasterio.shutil

from lacet.elevation.raster import MAX_WINDOW_SIZE_PX
from lacet.elevation.service import round_elevations, sample_elevations
from lacet.map_data.elevation_import import import_elevation_raster
from tests.map_data.builders import NO_DATA, PROJECTION, Offset, write_raster

pytestmark = pytest.mark.usefixtures("app")


@pytest.fixture
def raster_path(tmp_path: Path) -> Path:
    return tmp_path / "dem.tif"


def sample_offsets(*offsets: Offset) -> list[float | None]:
    return round_elevations(sample_elevations(PROJECTION.unproject_points(offsets)))


def test_elevation_is_bilinear_between_pixel_centers(raster_path: Path) -> None:
    import_elevation_raster("test", write_raster(raster_path, [[100, 200], [300, 800]]))

    assert sample_offsets((-500, 500), (-250, 500), (0, 0)) == [100, 125, 350]


def test_elevation_extends_to_the_edge_of_the_raster_and_is_null_beyond(raster_path: Path) -> None:
    import_elevation_raster("test", write_raster(raster_path, [[100, 200]]))

    assert sample_offsets((999, 0), (1001, 0)) == [200, None]


@pytest.mark.parametrize("void_value", [NO_DATA, np.nan])
def test_void_is_null_and_does_not_lower_its_neighbor(raster_path: Path, void_value: float) -> None:
    import_elevation_raster("test", write_raster(raster_path, [[2000, void_value]]))

    assert sample_offsets((-100, 0), (100, 0)) == [2000, None]


def test_sea_level_is_zero_and_not_null(raster_path: Path) -> None:
    import_elevation_raster("test", write_raster(raster_path, [[0]]))

    assert sample_offsets((0, 0)) == [0]


def test_raster_in_lambert_93_is_sampled_in_its_own_projection(raster_path: Path) -> None:
    bounds_around_origin = (699_990, 6_599_990, 700_010, 6_600_010)
    write_raster(raster_path, [[100, 200]], bounds_around_origin, crs="EPSG:2154")
    import_elevation_raster("test", raster_path)
    projection_origin, south_pole = (3, 46.5), (3, -90)

    assert round_elevations(sample_elevations([projection_origin, south_pole])) == [150, None]


def test_vrt_is_sampled_like_its_source(raster_path: Path) -> None:
    vrt_path = raster_path.with_suffix(".vrt")
    rasterio.shutil.copy(write_raster(raster_path, [[750]]), vrt_path, driver="VRT")
    import_elevation_raster("test", vrt_path)

    assert sample_offsets((0, 0)) == [750]


def test_points_in_several_windows_keep_their_order(raster_path: Path) -> None:
    width_px = 3 * MAX_WINDOW_SIZE_PX
    pixel_center_offsets = (np.arange(width_px) + 0.5) / width_px * 2000 - 1000
    import_elevation_raster("test", write_raster(raster_path, [pixel_center_offsets]))

    assert sample_offsets((900, 0), (-900, 0), (10, 0), (800, 0)) == [900, -900, 10, 800]


def test_coarser_raster_only_fills_the_voids_of_a_finer_one(tmp_path: Path) -> None:
    import_elevation_raster("coarse", write_raster(tmp_path / "coarse.tif", [[500]]))
    import_elevation_raster("fine", write_raster(tmp_path / "fine.tif", [[510, NO_DATA]]))

    assert sample_offsets((-500, 0), (500, 0)) == [510, 500]


def test_raster_imported_again_is_read_again(raster_path: Path) -> None:
    import_elevation_raster("test", write_raster(raster_path, [[100]]))
    sample_offsets((0, 0))

    import_elevation_raster("test", write_raster(raster_path, [[200]]))

    assert sample_offsets((0, 0)) == [200]
