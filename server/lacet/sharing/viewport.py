"""The Web Mercator window that a map picture shows."""

import math
from dataclasses import dataclass
from typing import NamedTuple

from lacet.geo.distance import METERS_PER_DEGREE, LatLon, Position
from lacet.geo.schemas import Bbox
from lacet.tiles.source import MAX_ZOOM, TileIndex

MAX_MERCATOR_LAT = 85.05
# Pictures are shown at 2 to 3 pixels a point, so smaller tiles would have unreadable labels.
MIN_TILE_SIZE_PX = 400
TRACK_MARGIN_RATIO = 0.17

Pixel = tuple[float, float]


class PictureSize(NamedTuple):
    width: int
    height: int


@dataclass(frozen=True)
class Viewport:
    size: PictureSize
    zoom: int
    tile_size_px: int
    left_px: int
    top_px: int
    meters_per_pixel: float

    def project_position(self, position: LatLon) -> Pixel:
        x, y = _project_to_unit_square(position)
        world_size_px = self.tile_size_px << self.zoom
        return x * world_size_px - self.left_px, y * world_size_px - self.top_px

    def list_tiles(self) -> list[TileIndex]:
        return [
            TileIndex(self.zoom, x, y)
            for x in self._get_tile_range(self.left_px, self.size.width)
            for y in self._get_tile_range(self.top_px, self.size.height)
        ]

    def get_tile_origin(self, index: TileIndex) -> tuple[int, int]:
        return index.x * self.tile_size_px - self.left_px, index.y * self.tile_size_px - self.top_px

    def _get_tile_range(self, start_px: int, length_px: int) -> range:
        stop = math.ceil((start_px + length_px) / self.tile_size_px)
        return range(max(start_px // self.tile_size_px, 0), min(stop, 1 << self.zoom))


def fit_viewport(bbox: Bbox, size: PictureSize) -> Viewport:
    min_lat, min_lon, max_lat, max_lon = bbox
    left, top = _project_to_unit_square(Position(max_lat, min_lon))
    right, bottom = _project_to_unit_square(Position(min_lat, max_lon))
    fill_ratio = 1 - 2 * TRACK_MARGIN_RATIO
    world_size_px = 1 / max(
        (right - left) / (size.width * fill_ratio),
        (bottom - top) / (size.height * fill_ratio),
        1 / (2 * MIN_TILE_SIZE_PX << MAX_ZOOM),
    )
    zoom = min(int(math.log2(world_size_px / MIN_TILE_SIZE_PX)), MAX_ZOOM)
    # Tiles have a whole number of pixels, so that they join without seams.
    tile_size_px = int(world_size_px) >> zoom
    world_size_px = tile_size_px << zoom
    parallel_length_m = 360 * METERS_PER_DEGREE * math.cos(math.radians((min_lat + max_lat) / 2))
    return Viewport(
        size=size,
        zoom=zoom,
        tile_size_px=tile_size_px,
        left_px=round(((left + right) * world_size_px - size.width) / 2),
        top_px=round(((top + bottom) * world_size_px - size.height) / 2),
        meters_per_pixel=parallel_length_m / world_size_px,
    )


def _project_to_unit_square(position: LatLon) -> tuple[float, float]:
    lat = max(-MAX_MERCATOR_LAT, min(position.lat, MAX_MERCATOR_LAT))
    return position.lon / 360 + 0.5, 0.5 - math.asinh(math.tan(math.radians(lat))) / math.tau
