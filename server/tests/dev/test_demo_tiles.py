from io import BytesIO

import numpy as np
import pytest
from flask import Flask
from numpy.typing import NDArray
from PIL import Image, ImageColor

from dev import demo_terrain
from dev.demo_tiles import PLACEHOLDER_COLOR, DemoTileSource
from lacet.tiles.source import TileIndex
from tests.tiles.fakes import FakeTileSource

VALCROZE = TileIndex(zoom=15, x=16939, y=11760)
PARIS = TileIndex(zoom=14, x=8299, y=5636)


def decode_pixels(content: bytes, size_px: int) -> NDArray[np.float64]:
    image = Image.open(BytesIO(content)).convert("RGB").resize((size_px, size_px))
    return np.asarray(image, np.float64)


def fetch_demo_pixels(index: TileIndex, size_px: int) -> NDArray[np.float64]:
    tile = DemoTileSource(national_map=None).fetch_tile(index)
    assert tile is not None
    return decode_pixels(tile.content, size_px)


def test_zoom_16_enlarges_the_matching_quarter_of_zoom_15() -> None:
    north_east_quarter = fetch_demo_pixels(VALCROZE, 512)[:256, 256:]

    enlarged = fetch_demo_pixels(TileIndex(16, 2 * VALCROZE.x + 1, 2 * VALCROZE.y), 256)

    assert np.corrcoef(enlarged.ravel(), north_east_quarter.ravel())[0, 1] > 0.95


def test_tile_outside_the_region_is_the_placeholder() -> None:
    assert (fetch_demo_pixels(PARIS, 512) == ImageColor.getrgb(PLACEHOLDER_COLOR)).all()


def test_national_map_is_used_only_outside_the_region(tile_source: FakeTileSource) -> None:
    source = DemoTileSource(national_map=tile_source)

    source.fetch_tile(VALCROZE)
    source.fetch_tile(PARIS)

    assert tile_source.requested_indexes == [PARIS]


@pytest.mark.parametrize("index", [VALCROZE, PARIS, TileIndex(zoom=8, x=132, y=91)], ids=str)
def test_terrain_tile_holds_mountain_elevations_inside_and_outside_the_region(
    index: TileIndex,
) -> None:
    app = Flask(__name__)
    app.register_blueprint(demo_terrain.blueprint)

    response = app.test_client().get(f"/dev/terrain/{index.zoom}/{index.x}/{index.y}.png")

    elevations_m = decode_pixels(response.data, 256) @ (256, 1, 1 / 256) - 32_768
    assert 200 < elevations_m.min() <= elevations_m.max() < 4000
