"""The interface between the tile endpoint and the provider of the base map."""

from dataclasses import dataclass
from typing import NamedTuple, Protocol

MAX_ZOOM = 16
TILE_SIZE_PX = 256


class TileIndex(NamedTuple):
    """A Web Mercator tile in XYZ order: `y` grows southwards."""

    zoom: int
    x: int
    y: int

    @property
    def is_valid(self) -> bool:
        return 0 <= self.zoom <= MAX_ZOOM and all(
            0 <= coordinate < 1 << self.zoom for coordinate in (self.x, self.y)
        )


@dataclass(frozen=True)
class Tile:
    content: bytes
    media_type: str


@dataclass(frozen=True)
class TileSourceMetadata:
    attribution: str
    center_lat: float
    center_lon: float
    default_zoom: float
    average_tile_bytes: int


class TileSourceError(Exception):
    """The source failed. The message is safe to log: it never holds the source's URL."""


class TileSource(Protocol):
    metadata: TileSourceMetadata

    def fetch_tile(self, index: TileIndex) -> Tile | None:
        """Return None outside the map's coverage; raise TileSourceError on failure."""
