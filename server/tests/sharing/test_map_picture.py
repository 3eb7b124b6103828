from io import BytesIO

import pytest
from PIL import Image, ImageColor

from lacet.accounts.models import User
from lacet.geo.schemas import TrackPoint
from lacet.geo.track import compute_bbox
from lacet.sharing.map_picture import (
    BACKGROUND_COLOR,
    ROUTE_COLOR,
    project_track,
    render_map_picture,
)
from lacet.sharing.viewport import PictureSize, fit_viewport
from lacet.tiles.source import Tile, TileIndex
from tests.apps import AppFactory
from tests.devices import create_device
from tests.geo.builders import build_northward_track, build_point
from tests.tiles.fakes import FakeTileSource

SIZE = PictureSize(800, 800)
CENTER = (400, 400)
CORNER = (10, 790)
TILE_COLOR = "#CFE3B4"

EXTREME_TRACKS = {
    "zero length": [build_point(), build_point()],
    "single-point segments": [build_point(), build_point(500, is_segment_start=True)],
    "whole world": [TrackPoint(lat=-90, lon=-180), TrackPoint(lat=90, lon=180)],
    "pole": [TrackPoint(lat=90, lon=0), TrackPoint(lat=90, lon=1)],
}


def render_picture(
    tile_source: FakeTileSource, points: list[TrackPoint] | None = None
) -> Image.Image:
    content = render_map_picture(points or build_northward_track(), SIZE, tile_source)
    return Image.open(BytesIO(content))


def approximate_color(color: str, tolerance: int = 3) -> object:
    return pytest.approx(ImageColor.getrgb(color), abs=tolerance)


def test_track_is_centered_over_the_tiles(tile_source: FakeTileSource) -> None:
    picture = render_picture(tile_source)

    assert picture.getpixel(CENTER) == approximate_color(ROUTE_COLOR, tolerance=20)
    assert picture.getpixel(CORNER) == approximate_color(TILE_COLOR)


def test_tiles_are_those_of_the_track(tile_source: FakeTileSource) -> None:
    render_picture(tile_source)

    assert TileIndex(zoom=14, x=8469, y=5880) in tile_source.requested_indexes


def test_background_is_plain_when_the_source_fails(tile_source: FakeTileSource) -> None:
    tile_source.is_available = False

    picture = render_picture(tile_source)

    assert picture.getpixel(CENTER) == approximate_color(ROUTE_COLOR, tolerance=20)
    assert picture.getpixel(CORNER) == approximate_color(BACKGROUND_COLOR)


@pytest.mark.parametrize("tile", [None, Tile(b"not an image", "image/png")])
def test_background_is_plain_without_a_usable_tile(
    tile_source: FakeTileSource, tile: Tile | None
) -> None:
    tile_source.tile = tile

    assert render_picture(tile_source).getpixel(CORNER) == approximate_color(BACKGROUND_COLOR)


@pytest.mark.parametrize("points", EXTREME_TRACKS.values(), ids=EXTREME_TRACKS)
def test_extreme_track_renders(tile_source: FakeTileSource, points: list[TrackPoint]) -> None:
    assert render_picture(tile_source, points).size == SIZE


@pytest.mark.parametrize("segment_point_count", [2, 20, 10_000])
def test_drawn_vertex_count_is_bounded(segment_point_count: int) -> None:
    zigzag = [
        build_point(index, 20_000 * (index % 2), is_segment_start=index % segment_point_count == 0)
        for index in range(10_000)
    ]

    lines = project_track(fit_viewport(compute_bbox(zigzag), SIZE), zigzag)

    assert 1_000 <= sum(map(len, lines)) <= 3_000


def test_picture_is_rate_limited(create_test_app: AppFactory, user: User) -> None:
    client = create_test_app(share_picture_rate_limit="1/hour").test_client()
    token = create_device(client, user).create_route(visibility="link")["shareToken"]

    statuses = [client.get(f"/s/{token}/map.jpg").status_code for _ in range(2)]

    assert statuses == [200, 429]
