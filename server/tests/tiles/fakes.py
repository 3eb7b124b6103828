from io import BytesIO

from PIL import Image

from lacet.tiles.source import TILE_SIZE_PX, Tile, TileIndex, TileSourceError, TileSourceMetadata


def build_tile() -> Tile:
    buffer = BytesIO()
    Image.new("RGB", (TILE_SIZE_PX, TILE_SIZE_PX), "#CFE3B4").save(buffer, "PNG")
    return Tile(buffer.getvalue(), "image/png")


class FakeTileSource:
    metadata = TileSourceMetadata(
        attribution="© Test",
        center_lat=45.0,
        center_lon=6.0,
        default_zoom=12,
        average_tile_bytes=20_000,
    )

    def __init__(self) -> None:
        self.tile: Tile | None = build_tile()
        self.is_available = True
        self.requested_indexes: list[TileIndex] = []

    def fetch_tile(self, index: TileIndex) -> Tile | None:
        self.requested_indexes.append(index)
        if not self.is_available:
            raise TileSourceError("is_available is False")
        return self.tile
