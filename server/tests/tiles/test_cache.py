import pytest

from lacet.tiles.cache import CachedTileSource
from lacet.tiles.source import TileIndex, TileSourceError
from tests.tiles.fakes import FakeTileSource, build_tile

TILE_SIZE_BYTES = len(build_tile().content)
FIRST, SECOND, THIRD = (TileIndex(10, x, 0) for x in range(3))


def test_least_recently_used_tile_is_evicted_at_the_size_limit(tile_source: FakeTileSource) -> None:
    cache = CachedTileSource(tile_source, max_size_bytes=2 * TILE_SIZE_BYTES)

    for index in (FIRST, SECOND, FIRST, THIRD, FIRST, SECOND):
        cache.fetch_tile(index)

    assert tile_source.requested_indexes == [FIRST, SECOND, THIRD, SECOND]


def test_size_limit_of_zero_disables_the_cache(tile_source: FakeTileSource) -> None:
    cache = CachedTileSource(tile_source, max_size_bytes=0)

    cache.fetch_tile(FIRST)
    cache.fetch_tile(FIRST)

    assert tile_source.requested_indexes == [FIRST, FIRST]


def test_failure_is_not_cached(tile_source: FakeTileSource) -> None:
    cache = CachedTileSource(tile_source, max_size_bytes=TILE_SIZE_BYTES)
    tile_source.is_available = False
    with pytest.raises(TileSourceError):
        cache.fetch_tile(FIRST)

    tile_source.is_available = True

    assert cache.fetch_tile(FIRST) == build_tile()
