from datetime import timedelta
from threading import Lock

from cachetools import TTLCache

from lacet.tiles.source import Tile, TileIndex, TileSource

CACHE_TTL = timedelta(days=1)


class CachedTileSource:
    """Keeps the most recently used tiles of `source` in memory, up to `max_size_bytes`."""

    def __init__(self, source: TileSource, max_size_bytes: int) -> None:
        self.metadata = source.metadata
        self._source = source
        self._lock = Lock()
        self._tiles: TTLCache[TileIndex, Tile] = TTLCache(
            maxsize=max_size_bytes,
            ttl=CACHE_TTL.total_seconds(),
            getsizeof=lambda tile: len(tile.content),
        )

    def fetch_tile(self, index: TileIndex) -> Tile | None:
        with self._lock:
            cached_tile = self._tiles.get(index)
        if cached_tile is not None:
            return cached_tile

        tile = self._source.fetch_tile(index)
        if tile is not None and len(tile.content) <= self._tiles.maxsize:
            with self._lock:
                self._tiles[index] = tile
        return tile
