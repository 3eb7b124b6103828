from datetime import timedelta

import structlog
from apiflask import APIBlueprint
from flask import Response, request

from lacet.accounts.authentication import bearer_auth
from lacet.adapters import get_adapters
from lacet.errors import ErrorCode, ServiceError
from lacet.openapi import JsonObject, describe_errors
from lacet.tiles.schemas import MapStyle
from lacet.tiles.source import MAX_ZOOM, Tile, TileIndex, TileSourceError
from lacet.tiles.style import build_style
from lacet.urls import get_public_origin

logger = structlog.stdlib.get_logger(__name__)

# Never add must-revalidate: MapLibre would stop drawing expired tiles offline.
STYLE_HEADERS = {"Cache-Control": f"private, max-age={timedelta(hours=1).total_seconds():.0f}"}
TILE_HEADERS = {"Cache-Control": f"private, max-age={timedelta(days=30).total_seconds():.0f}"}

TILE_RESPONSES: dict[int | str, JsonObject] = {
    200: {
        "description": "A PNG, JPEG or WebP image",
        "content": {"image/*": {"schema": {"type": "string", "format": "binary"}}},
    },
    204: {"description": "The map does not cover this tile"},
    304: {"description": "The tile matches If-None-Match"},
    **describe_errors(ErrorCode.VALIDATION_FAILED, ErrorCode.TILE_SOURCE_UNAVAILABLE),
}

blueprint = APIBlueprint("tiles", __name__)


@blueprint.get("/tiles/style.json")
@blueprint.output(MapStyle)
def get_map_style() -> tuple[MapStyle, dict[str, str]]:
    """Get the MapLibre style of the base map."""
    return build_style(get_adapters().tile_source.metadata, get_public_origin()), STYLE_HEADERS


@blueprint.get("/tiles/<int:z>/<int:x>/<int:y>")
@blueprint.auth_required(bearer_auth)
@blueprint.doc(responses=TILE_RESPONSES)
def get_tile(z: int, x: int, y: int) -> Response:
    """Get a tile of the base map."""
    index = TileIndex(z, x, y)
    if not index.is_valid:
        raise ServiceError(
            ErrorCode.VALIDATION_FAILED, f"z must be at most {MAX_ZOOM}, and x and y below 2^z"
        )
    tile = _fetch_tile(index)
    if tile is None:
        return Response(status=204, headers=TILE_HEADERS)
    response = Response(tile.content, mimetype=tile.media_type, headers=TILE_HEADERS)
    response.add_etag()
    response.make_conditional(request)
    return response


def _fetch_tile(index: TileIndex) -> Tile | None:
    try:
        return get_adapters().tile_source.fetch_tile(index)
    except TileSourceError as error:
        logger.warning("tile_source_failed", reason=str(error))
        # Never 404, which an offline pack would store as an empty tile.
        raise ServiceError(ErrorCode.TILE_SOURCE_UNAVAILABLE, str(error)) from error
