"""The national map, from IGN's WMTS or any other server of 256 px Web Mercator tiles."""

import logging

import httpx

from lacet.settings import Settings, SettingsError, get_variable_name
from lacet.tiles.cache import CachedTileSource
from lacet.tiles.source import Tile, TileIndex, TileSource, TileSourceError, TileSourceMetadata

TIMEOUT_S = 8
TILE_MEDIA_TYPES = {"image/jpeg", "image/png", "image/webp"}
# IGN answers 404 with this OGC exception code at sea and abroad. Any other 404 is a failure.
NO_DATA_MARKER = b'exceptionCode="Not Found"'

# httpx logs each request's URL at INFO level, and this URL can hold a key.
logging.getLogger("httpx").setLevel(logging.WARNING)


class WmtsTileSource:
    def __init__(self, url_template: str, attribution: str) -> None:
        self.metadata = TileSourceMetadata(
            attribution=attribution,
            # Mainland France. A lower zoom would draw tile level 5, which SCAN 25 lacks.
            center_lat=46.6,
            center_lon=2.4,
            default_zoom=4.6,
            average_tile_bytes=40_000,
        )
        self._url_template = url_template
        self._client = httpx.Client(timeout=TIMEOUT_S, headers={"User-Agent": "Lacet"})

    def fetch_tile(self, index: TileIndex) -> Tile | None:
        try:
            response = self._client.get(self._build_url(index))
        except httpx.HTTPError as error:
            # Neither chained nor quoted: httpx's errors carry the URL.
            raise TileSourceError(f"tile request failed with {type(error).__name__}") from None

        status = response.status_code
        if status == 204 or (status == 404 and NO_DATA_MARKER in response.content):
            return None
        if status != 200:
            raise TileSourceError(f"tile source answered with status {status}")
        media_type = response.headers.get("Content-Type", "").partition(";")[0]
        if media_type not in TILE_MEDIA_TYPES or not response.content:
            raise TileSourceError("tile source answered with no image")
        return Tile(response.content, media_type)

    def _build_url(self, index: TileIndex) -> str:
        return (
            self._url_template.replace("{z}", str(index.zoom))
            .replace("{x}", str(index.x))
            .replace("{y}", str(index.y))
        )


def create_wmts_source(settings: Settings) -> TileSource:
    if settings.tile_url_template is None:
        raise SettingsError(f"{get_variable_name('tile_url_template')} must be set")
    source = WmtsTileSource(
        settings.tile_url_template.get_secret_value(), settings.tile_attribution
    )
    return CachedTileSource(source, max_size_bytes=settings.tile_cache_size_mb * 1024 * 1024)
