"""Bilinear sampling of one GDAL raster, in any projection."""

import math
from threading import Lock

import numpy as np
import rasterio
from numpy.typing import NDArray
from pyproj import Transformer
from pyproj.enums import TransformDirection
from rasterio.env import set_gdal_config
from rasterio.windows import Window
from scipy.ndimage import map_coordinates

from lacet.geo.distance import Position, compute_distance_m

# Points are read in groups that span at most this many pixels, whatever the raster's size.
MAX_WINDOW_SIZE_PX = 512
# GDAL's default is 5% of the machine's memory, per process.
GDAL_CACHE_SIZE_BYTES = 64 * 1024 * 1024
# Beside a void, the valid neighbours give the elevation if they carry this share of the weight.
MIN_VALID_WEIGHT = 0.5

set_gdal_config("GDAL_CACHEMAX", GDAL_CACHE_SIZE_BYTES)


class Raster:
    """The first band of the raster at `path`, in metres."""

    def __init__(self, path: str) -> None:
        self._dataset = rasterio.open(path)
        if self._dataset.crs is None:
            raise ValueError(f"{path} has no coordinate reference system")
        self._transformer = Transformer.from_crs("EPSG:4326", self._dataset.crs, always_xy=True)
        # A GDAL dataset is not thread-safe.
        self._lock = Lock()

    def compute_bounds(self) -> tuple[float, float, float, float]:
        """Return (west, south, east, north) in degrees."""
        left, bottom, right, top = self._dataset.bounds
        return self._transformer.transform_bounds(
            left, min(bottom, top), right, max(bottom, top), direction=TransformDirection.INVERSE
        )

    def estimate_resolution_m(self) -> float:
        west, south, east, north = self.compute_bounds()
        diagonal_m = compute_distance_m(Position(south, west), Position(north, east))
        return diagonal_m / math.hypot(*self._dataset.shape)

    def sample_elevations(self, lon_lats: NDArray[np.float64]) -> NDArray[np.float64]:
        """Return NaN for a point outside the raster or in a void."""
        xs, ys = self._transformer.transform(lon_lats[:, 0], lon_lats[:, 1])
        # PROJ returns infinity for a point that the projection cannot represent.
        with np.errstate(invalid="ignore"):
            columns, rows = ~self._dataset.transform @ (np.atleast_1d(xs), np.atleast_1d(ys))
        pixels = np.column_stack([rows, columns])
        indexes = np.flatnonzero(((pixels >= 0) & (pixels <= self._dataset.shape)).all(axis=1))

        # A pixel's value is the elevation at its centre.
        positions = np.clip(pixels[indexes] - 0.5, 0, np.array(self._dataset.shape) - 1)
        window_rows, window_columns = (positions // MAX_WINDOW_SIZE_PX).T
        window_ids = window_rows * self._dataset.width + window_columns

        elevations_m = np.full(len(lon_lats), np.nan)
        with self._lock:
            for window_id in np.unique(window_ids):
                is_in_window = window_ids == window_id
                elevations_m[indexes[is_in_window]] = self._sample_window(positions[is_in_window])
        return elevations_m

    def _sample_window(self, positions: NDArray[np.float64]) -> NDArray[np.float64]:
        """Interpolate at fractional (row, column) `positions`."""
        top, left = np.floor(positions.min(axis=0)).astype(int)
        bottom, right = np.ceil(positions.max(axis=0)).astype(int) + 1
        window = Window(left, top, right - left, bottom - top)
        values = self._dataset.read(1, window=window, masked=True, out_dtype=np.float32)
        is_valid = ~np.ma.getmaskarray(values) & np.isfinite(values.data)

        window_positions = (positions - (top, left)).T
        weighted_sums, weights = (
            map_coordinates(grid, window_positions, output=np.float64, order=1, mode="nearest")
            for grid in (np.where(is_valid, values.data, 0), is_valid)
        )
        weights[weights < MIN_VALID_WEIGHT] = np.nan
        scale, offset = float(self._dataset.scales[0]), float(self._dataset.offsets[0])
        return weighted_sums / weights * scale + offset
