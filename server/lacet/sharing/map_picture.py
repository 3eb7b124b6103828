"""Draws a track over the base map, for the share page and for link previews."""

import math
from collections.abc import Mapping, Sequence
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

import structlog
from PIL import Image, ImageDraw, ImageFont
from shapely import LineString

from lacet.geo.schemas import TrackPoint
from lacet.geo.track import compute_bbox, simplify_line, split_segments, subsample_items
from lacet.sharing.fonts import FONT_PATHS
from lacet.sharing.formatting import format_distance
from lacet.sharing.scales import compute_round_step
from lacet.sharing.viewport import PictureSize, Pixel, Viewport, fit_viewport
from lacet.threads import run_in_native_thread
from lacet.tiles.source import TileIndex, TileSource, TileSourceError

logger = structlog.stdlib.get_logger(__name__)

BACKGROUND_COLOR = "#FBF9F1"
ROUTE_COLOR = "#E2500F"
START_COLOR = "#1F7349"
TEXT_COLOR = "#1B211E"
LEGEND_COLOR = "#FFFFFFE6"
JPEG_QUALITY = 84
# Drawing time is proportional to these. A real track stays below both once it is simplified.
MAX_DRAWN_GAP_COUNT = 500
MAX_DRAWN_STEP_COUNT = 2_000

# Pillow does not antialias shapes, so the overlay is drawn larger and then reduced.
# The sizes below are in pixels of that larger overlay.
SUPERSAMPLING = 2
ROUTE_WIDTH = 24
CASING_WIDTH = 38
CHEVRON_SPACING = 260
CHEVRON_SIZE = 7
MAX_CHEVRON_COUNT = 200
MARKER_RADIUS = 50
MARKER_OUTLINE_WIDTH = 9
MIN_SCALE_BAR_WIDTH = 180
LEGEND_PADDING = 36
FONT = ImageFont.truetype(FONT_PATHS["barlow-600"], 52)


def render_map_picture(
    points: Sequence[TrackPoint], size: PictureSize, tile_source: TileSource
) -> bytes:
    """Return a JPEG. Its background is plain where `tile_source` has no tile or fails."""
    viewport = fit_viewport(compute_bbox(points), size)
    try:
        tile_images = _fetch_tile_images(viewport.list_tiles(), tile_source)
    except (TileSourceError, OSError) as error:
        logger.warning("map_picture_tiles_failed", error=str(error))
        tile_images = {}
    attribution = tile_source.metadata.attribution
    return run_in_native_thread(lambda: _draw_picture(viewport, tile_images, points, attribution))


def project_track(viewport: Viewport, points: Sequence[TrackPoint]) -> list[list[Pixel]]:
    """Return one simplified line per segment, in pixels of the overlay."""
    segments = [segment for segment in split_segments(points) if len(segment) > 1]
    lines = [
        [
            _scale_to_overlay(viewport.project_position(position))
            for position in simplify_line(segment, tolerance_m=viewport.meters_per_pixel)
        ]
        for segment in subsample_items(segments, MAX_DRAWN_GAP_COUNT)
    ]
    vertex_count = sum(map(len, lines))
    return [
        subsample_items(line, math.ceil(MAX_DRAWN_STEP_COUNT * len(line) / vertex_count))
        for line in lines
    ]


def _fetch_tile_images(
    indexes: Sequence[TileIndex], tile_source: TileSource
) -> dict[TileIndex, Image.Image]:
    with ThreadPoolExecutor() as executor:
        tiles = list(executor.map(tile_source.fetch_tile, indexes))
    return {
        index: Image.open(BytesIO(tile.content)).convert("RGBA")
        for index, tile in zip(indexes, tiles, strict=True)
        if tile is not None
    }


def _draw_picture(
    viewport: Viewport,
    tile_images: Mapping[TileIndex, Image.Image],
    points: Sequence[TrackPoint],
    attribution: str,
) -> bytes:
    size = viewport.size
    picture = Image.new("RGB", size, BACKGROUND_COLOR)
    for index, tile_image in tile_images.items():
        image = tile_image.resize((viewport.tile_size_px, viewport.tile_size_px))
        picture.paste(image, viewport.get_tile_origin(index), mask=image)

    overlay = Image.new("RGBA", (size.width * SUPERSAMPLING, size.height * SUPERSAMPLING))
    draw = ImageDraw.Draw(overlay)
    _draw_track(draw, viewport, points)
    _draw_legend(draw, viewport, attribution)
    overlay = overlay.reduce(SUPERSAMPLING)
    picture.paste(overlay, mask=overlay)

    buffer = BytesIO()
    picture.save(buffer, "JPEG", quality=JPEG_QUALITY, progressive=True)
    return buffer.getvalue()


def _draw_track(
    draw: ImageDraw.ImageDraw, viewport: Viewport, points: Sequence[TrackPoint]
) -> None:
    lines = project_track(viewport, points)
    for color, width in (("white", CASING_WIDTH), (ROUTE_COLOR, ROUTE_WIDTH)):
        for line in lines:
            draw.line(line, color, width)
            for vertex in line:
                draw.circle(vertex, (width - 1) / 2, color)
    for line in lines:
        _draw_chevrons(draw, LineString(line))

    start = _scale_to_overlay(viewport.project_position(points[0]))
    finish = _scale_to_overlay(viewport.project_position(points[-1]))
    if math.dist(start, finish) > MARKER_RADIUS:
        _draw_marker(draw, finish, "A", TEXT_COLOR)
    _draw_marker(draw, start, "D", START_COLOR)


def _scale_to_overlay(pixel: Pixel) -> Pixel:
    return pixel[0] * SUPERSAMPLING, pixel[1] * SUPERSAMPLING


def _draw_chevrons(draw: ImageDraw.ImageDraw, line: LineString) -> None:
    for offset in range(CHEVRON_SPACING, int(line.length), CHEVRON_SPACING)[:MAX_CHEVRON_COUNT]:
        tip, base = line.interpolate(offset), line.interpolate(offset - CHEVRON_SIZE)
        dx, dy = tip.x - base.x, tip.y - base.y
        vertices = [(base.x - dy, base.y + dx), (tip.x, tip.y), (base.x + dy, base.y - dx)]
        draw.line(vertices, "white", width=5, joint="curve")


def _draw_marker(draw: ImageDraw.ImageDraw, center: Pixel, letter: str, color: str) -> None:
    draw.circle(center, MARKER_RADIUS, color, outline="white", width=MARKER_OUTLINE_WIDTH)
    draw.text(center, letter, "white", FONT, anchor="mm")


def _draw_legend(draw: ImageDraw.ImageDraw, viewport: Viewport, attribution: str) -> None:
    """Draw the scale bar and the attribution in the top right corner."""
    meters_per_pixel = viewport.meters_per_pixel / SUPERSAMPLING
    bar_length_m = compute_round_step(MIN_SCALE_BAR_WIDTH * meters_per_pixel)
    text = f"{format_distance(bar_length_m)} · {attribution}"
    right = viewport.size.width * SUPERSAMPLING - LEGEND_PADDING
    top = LEGEND_PADDING
    bottom = top + FONT.size + LEGEND_PADDING
    middle = (top + bottom) / 2
    text_left = right - LEGEND_PADDING - FONT.getlength(text)
    bar_right = text_left - LEGEND_PADDING
    bar_left = bar_right - bar_length_m / meters_per_pixel
    bar_top, bar_bottom = middle - FONT.size / 5, middle + FONT.size / 5

    draw.rounded_rectangle(
        (bar_left - LEGEND_PADDING, top, right, bottom), radius=middle - top, fill=LEGEND_COLOR
    )
    draw.line(
        (bar_left, bar_top, bar_left, bar_bottom, bar_right, bar_bottom, bar_right, bar_top),
        TEXT_COLOR,
        width=6,
        joint="curve",
    )
    draw.text((text_left, middle), text, TEXT_COLOR, FONT, anchor="lm")
