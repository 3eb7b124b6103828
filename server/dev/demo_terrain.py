"""Terrarium-encoded elevation tiles of the demo region, for the preview's 3D view."""

from concurrent.futures import ThreadPoolExecutor
from functools import cache, lru_cache
from io import BytesIO
from typing import TYPE_CHECKING

import numpy as np
from flask import Blueprint, Response, abort
from numpy.typing import NDArray
from PIL import Image

from dev.settings import DEMO_RASTER_PATH
from lacet.tiles.source import TILE_SIZE_PX, TileIndex

if TYPE_CHECKING:
    from lacet.elevation.raster import Raster

# (lon, lat), just inside the part of the raster that has data.
REGION_SOUTH_WEST = (5.9983, 45.1284)
REGION_NORTH_EAST = (6.2017, 45.2715)

TERRARIUM_OFFSET_M = 32_768

blueprint = Blueprint("demo_terrain", __name__)

# Under gevent, pyproj frees its context when the greenlet that created it ends, and the next
# request then crashes the process. This executor's single worker outlives the requests.
_render_executor = ThreadPoolExecutor(max_workers=1)


@blueprint.get("/dev/terrain/<int:z>/<int:x>/<int:y>.png")
def get_terrain_tile(z: int, x: int, y: int) -> Response:
    index = TileIndex(z, x, y)
    if not index.is_valid:
        abort(404)
    content = _render_executor.submit(_render_tile, index).result()
    return Response(content, mimetype="image/png", headers={"Cache-Control": "max-age=86400"})


@lru_cache(maxsize=256)
def _render_tile(index: TileIndex) -> bytes:
    # Clamping extends the region's edges outwards, where the terrain would drop to sea level.
    lon_lats = np.clip(_compute_pixel_lon_lats(index), REGION_SOUTH_WEST, REGION_NORTH_EAST)
    elevations_m = _open_demo_raster().sample_elevations(lon_lats)

    values = ((elevations_m + TERRARIUM_OFFSET_M) * 256).astype(np.uint32)
    channels = np.column_stack([values >> 16, values >> 8, values]).astype(np.uint8)
    buffer = BytesIO()
    image = Image.fromarray(channels.reshape(TILE_SIZE_PX, TILE_SIZE_PX, 3))
    image.save(buffer, "png", compress_level=1)
    return buffer.getvalue()


def _compute_pixel_lon_lats(index: TileIndex) -> NDArray[np.float64]:
    """Return the centre of each pixel, row by row."""
    offsets = (np.arange(TILE_SIZE_PX) + 0.5) / TILE_SIZE_PX
    tile_count = 1 << index.zoom
    lons = (index.x + offsets) / tile_count * 360 - 180
    lats = np.degrees(np.arctan(np.sinh(np.pi * (1 - 2 * (index.y + offsets) / tile_count))))
    return np.stack(np.meshgrid(lons, lats), axis=-1).reshape(-1, 2)


@cache
def _open_demo_raster() -> "Raster":
    # Imported on first use, so that the development server starts without GDAL and SciPy.
    from lacet.elevation.raster import Raster

    return Raster(str(DEMO_RASTER_PATH))
