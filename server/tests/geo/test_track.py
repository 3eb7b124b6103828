import pytest

from lacet.geo.distance import Position, compute_distance_m
from lacet.geo.track import compute_bbox, compute_track_stats, simplify_line, subsample_items
from tests.geo.builders import build_northward_track, build_point


def test_distance_from_paris_to_lyon() -> None:
    distance_m = compute_distance_m(Position(48.8567, 2.3508), Position(45.7597, 4.8422))

    assert distance_m == pytest.approx(392_217, abs=1)


def test_climb_accumulates_steps_below_the_hysteresis() -> None:
    points = build_northward_track(length_m=10_000, step_m=5)

    assert compute_track_stats(points).climb_m == pytest.approx(1_000, abs=3)


def test_climb_ignores_noise_within_the_hysteresis() -> None:
    points = [build_point(north_m=index, ele=1_000 + 3 * (index % 2)) for index in range(100)]

    stats = compute_track_stats(points)

    assert (stats.climb_m, stats.descent_m) == (0, 0)


def test_climb_is_none_when_an_elevation_is_missing() -> None:
    stats = compute_track_stats([build_point(ele=1_000), build_point(north_m=100)])

    assert (stats.climb_m, stats.descent_m) == (None, None)


def test_step_onto_a_segment_start_counts_for_nothing() -> None:
    points = [
        build_point(north_m=0, ele=1_000),
        build_point(north_m=100, ele=1_010),
        build_point(north_m=900, ele=1_500, is_segment_start=True),
        build_point(north_m=1_000, ele=1_480),
    ]

    stats = compute_track_stats(points)

    assert (stats.distance_m, stats.climb_m, stats.descent_m) == pytest.approx((200, 10, 20))


def test_bbox_lists_latitude_first() -> None:
    assert compute_bbox([Position(45, 7), Position(46, 6)]) == (45, 6, 46, 7)


def test_simplification_keeps_only_deviations_above_the_tolerance() -> None:
    corner = build_point(0, 200)
    points = [build_point(0, 0), build_point(4, 100), corner, build_point(200, 200)]

    _, kept_position, _ = simplify_line(points, tolerance_m=5)

    assert kept_position == pytest.approx((corner.lat, corner.lon))


@pytest.mark.parametrize(
    ("item_count", "expected_items"), [(0, []), (1, [0]), (4, [0, 1, 2, 3]), (9, [0, 3, 6, 8])]
)
def test_subsampling_keeps_both_ends(item_count: int, expected_items: list[int]) -> None:
    assert subsample_items(range(item_count), max_step_count=3) == expected_items
