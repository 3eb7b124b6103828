import math

from hypothesis import assume, example, given, settings
from hypothesis import strategies as st

from lacet.geo.distance import Position, compute_distance_m
from lacet.geo.geohash import (
    MAX_COVER_CELL_COUNT,
    decode_geohash,
    encode_geohash,
    list_covering_prefixes,
)
from tests.geo.builders import build_point


def test_encode_geohash_matches_the_reference_value() -> None:
    assert encode_geohash(Position(57.64911, 10.40744)) == "u4pruydqq"


def test_decode_geohash_returns_the_center_of_the_cell() -> None:
    assert decode_geohash("u") == (67.5, 22.5)


@settings(derandomize=True, deadline=None)
@given(
    center=st.builds(Position, st.floats(-85, 85), st.floats(-180, 180)),
    radius_m=st.floats(100, 25_000),
    bearing=st.floats(0, math.tau),
)
@example(center=Position(45, 0), radius_m=25_000, bearing=4)
@example(center=Position(-14, 179.99), radius_m=25_000, bearing=1.5)
def test_covering_prefixes_contain_the_edge_of_the_circle(
    center: Position, radius_m: float, bearing: float
) -> None:
    offset_m = radius_m * 0.99
    point = build_point(offset_m * math.sin(bearing), offset_m * math.cos(bearing), center)
    assume(compute_distance_m(center, point) <= radius_m)

    prefixes = list_covering_prefixes(center, radius_m)

    assert encode_geohash(point).startswith(tuple(prefixes))
    assert len(prefixes) <= MAX_COVER_CELL_COUNT


def test_covering_prefixes_reach_across_a_pole() -> None:
    prefixes = list_covering_prefixes(Position(89.95, 0), 25_000)

    assert encode_geohash(Position(89.95, 170)).startswith(tuple(prefixes))
