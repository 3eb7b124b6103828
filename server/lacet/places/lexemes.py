"""Lexemes that are not words of a name. They keep a query for a common word from ranking
every hamlet in the country. The leading underscore keeps them from matching a word's prefix.
"""

import math
from itertools import product

from lacet.geo.distance import LatLon, compute_bbox_around

MAJOR_PLACE_LEXEME = "_major"

AREA_SIZE_DEGREES = 0.5
NEARBY_RADIUS_M = 30_000


def build_full_name_lexeme(normalized_name: str) -> str:
    return "_name_" + normalized_name.replace(" ", "")


def build_area_lexeme(position: LatLon) -> str:
    return _format_area_lexeme(_get_area_index(position.lat), _get_area_index(position.lon))


def list_nearby_area_lexemes(center: LatLon) -> list[str]:
    south, west, north, east = map(_get_area_index, compute_bbox_around(center, NEARBY_RADIUS_M))
    areas = product(range(south, north + 1), range(west, east + 1))
    return [_format_area_lexeme(row, column) for row, column in areas]


def _get_area_index(degrees: float) -> int:
    return math.floor(degrees / AREA_SIZE_DEGREES)


def _format_area_lexeme(row: int, column: int) -> str:
    return f"_area_{row}_{column}"
