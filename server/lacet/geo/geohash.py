"""Geohashes of route starts, and the prefixes that cover a search circle."""

import math

import pygeohash

from lacet.geo.distance import LatLon, Position, compute_bbox_around

# A cell of 9 characters is about 5 m wide.
GEOHASH_LENGTH = 9
BITS_PER_CHARACTER = 5
MAX_COVER_CELL_COUNT = 256


def encode_geohash(position: LatLon) -> str:
    return pygeohash.encode(position.lat, position.lon, GEOHASH_LENGTH)


def decode_geohash(geohash: str) -> Position:
    """Return the center of the cell."""
    cell = pygeohash.decode_exactly(geohash)
    return Position(cell.latitude, cell.longitude)


def list_covering_prefixes(center: LatLon, radius_m: float) -> list[str]:
    """Return the smallest cells, at most MAX_COVER_CELL_COUNT, that together contain the circle."""
    min_lat, min_lon, max_lat, max_lon = compute_bbox_around(center, radius_m)
    for length in range(GEOHASH_LENGTH, 0, -1):
        height, width = _compute_cell_size_degrees(length)
        rows = range(math.floor(min_lat / height), math.ceil(max_lat / height))
        columns = range(math.floor(min_lon / width), math.ceil(max_lon / width))
        if len(rows) * len(columns) <= MAX_COVER_CELL_COUNT:
            break
    prefixes = {
        pygeohash.encode((row + 0.5) * height, math.remainder((column + 0.5) * width, 360), length)
        for row in rows
        for column in columns
    }
    return sorted(prefixes)


def _compute_cell_size_degrees(length: int) -> tuple[float, float]:
    """Return (height, width). Bits alternate between the axes, starting with longitude."""
    bit_count = length * BITS_PER_CHARACTER
    lat_bit_count = bit_count // 2
    return 180 / 2**lat_bit_count, 360 / 2 ** (bit_count - lat_bit_count)
