import math
from functools import lru_cache

import numpy as np
from numpy.typing import ArrayLike, NDArray
from sqlalchemy import bindparam, select

from lacet.database import db
from lacet.elevation.models import ElevationRaster
from lacet.elevation.raster import Raster

MAX_OPEN_RASTER_COUNT = 128

SELECT_OVERLAPPING_RASTERS = (
    select(ElevationRaster.id, ElevationRaster.path)
    .where(
        ElevationRaster.west <= bindparam("east"),
        ElevationRaster.east >= bindparam("west"),
        ElevationRaster.south <= bindparam("north"),
        ElevationRaster.north >= bindparam("south"),
    )
    .order_by(ElevationRaster.resolution_m)
)


def sample_elevations(lon_lats: ArrayLike) -> NDArray[np.float64]:
    """Read each (lon, lat) from the finest raster that has data there; NaN if none has."""
    points = np.asarray(lon_lats, np.float64).reshape(-1, 2)
    elevations_m = np.full(len(points), np.nan)
    if len(points) == 0:
        return elevations_m

    for raster in _list_overlapping_rasters(points):
        is_missing = np.isnan(elevations_m)
        if not is_missing.any():
            break
        elevations_m[is_missing] = raster.sample_elevations(points[is_missing])
    return elevations_m


def round_elevations(elevations_m: NDArray[np.float64]) -> list[float | None]:
    """Round to decimetres, with None for NaN."""
    return [None if math.isnan(value) else value for value in elevations_m.round(1).tolist()]


def _list_overlapping_rasters(lon_lats: NDArray[np.float64]) -> list[Raster]:
    west, south = lon_lats.min(axis=0).tolist()
    east, north = lon_lats.max(axis=0).tolist()
    bounds = {"west": west, "south": south, "east": east, "north": north}
    rows = db.session.execute(SELECT_OVERLAPPING_RASTERS, bounds)
    return [_open_raster(raster_id, path) for raster_id, path in rows]


@lru_cache(maxsize=MAX_OPEN_RASTER_COUNT)
def _open_raster(_raster_id: int, path: str) -> Raster:
    """The id is part of the cache key, so that a file imported again is opened again."""
    return Raster(path)
