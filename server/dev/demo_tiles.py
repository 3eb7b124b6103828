"""The demo region's map, so that development needs no map service."""

import sqlite3
from contextlib import closing
from dataclasses import replace
from io import BytesIO

from PIL import Image

from dev.settings import DEMO_REGION_DIRECTORY
from lacet.settings import Settings
from lacet.tiles.cache import CachedTileSource
from lacet.tiles.source import Tile, TileIndex, TileSource, TileSourceMetadata
from lacet.tiles.wmts import create_wmts_source

MBTILES_URI = f"{(DEMO_REGION_DIRECTORY / 'tiles.mbtiles').as_uri()}?immutable=1"

MAX_STORED_ZOOM = 15
IMAGE_SIZE_PX = 512
PLACEHOLDER_COLOR = "#FBF9F1"
CACHE_SIZE_BYTES = 32 * 1024 * 1024

DEMO_METADATA = TileSourceMetadata(
    attribution="Carte de démonstration",
    # Valcroze.
    center_lat=45.20898,
    center_lon=6.09975,
    default_zoom=13,
    average_tile_bytes=41_000,
)


class DemoTileSource:
    """Outside the demo region, serves `national_map` if there is one, or else a plain tile."""

    def __init__(self, national_map: TileSource | None) -> None:
        self._national_map = national_map
        self._placeholder = _encode_tile(
            Image.new("RGB", (IMAGE_SIZE_PX, IMAGE_SIZE_PX), PLACEHOLDER_COLOR), "png"
        )
        self.metadata = DEMO_METADATA
        if national_map is not None:
            attribution = f"{DEMO_METADATA.attribution} · {national_map.metadata.attribution}"
            self.metadata = replace(DEMO_METADATA, attribution=attribution)

    def fetch_tile(self, index: TileIndex) -> Tile | None:
        tile = _read_tile(index) if index.zoom <= MAX_STORED_ZOOM else _enlarge_parent_tile(index)
        if tile is not None:
            return tile
        if self._national_map is not None:
            return self._national_map.fetch_tile(index)
        return self._placeholder


def create_demo_tile_source(settings: Settings) -> TileSource:
    national_map = create_wmts_source(settings) if settings.tile_url_template else None
    return CachedTileSource(DemoTileSource(national_map), CACHE_SIZE_BYTES)


def _read_tile(index: TileIndex) -> Tile | None:
    tms_row = (1 << index.zoom) - 1 - index.y
    with closing(sqlite3.connect(MBTILES_URI, uri=True)) as connection:
        row = connection.execute(
            "SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?",
            (index.zoom, index.x, tms_row),
        ).fetchone()
    return Tile(row[0], "image/webp") if row else None


def _enlarge_parent_tile(index: TileIndex) -> Tile | None:
    parent = _read_tile(TileIndex(index.zoom - 1, index.x // 2, index.y // 2))
    if parent is None:
        return None
    quarter_size_px = IMAGE_SIZE_PX // 2
    left, top = index.x % 2 * quarter_size_px, index.y % 2 * quarter_size_px
    image = Image.open(BytesIO(parent.content)).resize(
        (IMAGE_SIZE_PX, IMAGE_SIZE_PX),
        Image.Resampling.BICUBIC,
        box=(left, top, left + quarter_size_px, top + quarter_size_px),
    )
    # JPEG encodes many times faster than WebP, and an offline pack asks for hundreds of tiles.
    return _encode_tile(image.convert("RGB"), "jpeg")


def _encode_tile(image: Image.Image, image_format: str) -> Tile:
    buffer = BytesIO()
    image.save(buffer, image_format, quality=80)
    return Tile(buffer.getvalue(), f"image/{image_format}")
