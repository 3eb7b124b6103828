from unittest.mock import patch

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from lacet.geo.distance import compute_distance_m
from lacet.geo.schemas import TrackPoint
from lacet.geo.track import compute_track_stats, split_segments
from lacet.routes.privacy_trim import Track, trim_track
from lacet.routes.schemas import Waypoint
from tests.geo.builders import build_northward_track, build_point

RADIUS_M = 310
OFFSETS_M = st.integers(-1_500, 1_500)


def get_trimmed_track(points: list[TrackPoint], waypoints: list[Waypoint] | None = None) -> Track:
    track = trim_track(Track(points, waypoints or []), RADIUS_M)
    assert track is not None
    return track


def build_waypoint(points: list[TrackPoint], index: int, *, snapped: bool = False) -> Waypoint:
    return Waypoint(index=index, lat=points[index].lat, lon=points[index].lon, snapped=snapped)


def test_trim_removes_both_ends() -> None:
    points = build_northward_track(length_m=2_000, step_m=20)

    assert get_trimmed_track(points).points == points[16:-16]


def test_trim_cuts_a_long_step_instead_of_dropping_it() -> None:
    track = get_trimmed_track(build_northward_track(length_m=2_000, step_m=2_000))

    stats = compute_track_stats(track.points)
    assert (stats.distance_m, stats.climb_m) == pytest.approx((1_350, 135))


def test_trim_leaves_a_gap_where_the_track_passes_its_start_again() -> None:
    norths_m = [*range(0, 1_000, 20), *range(1_000, -2_000, -20)]

    track = get_trimmed_track([build_point(north_m=north_m) for north_m in norths_m])

    before_gap, after_gap = split_segments(track.points)
    assert compute_distance_m(before_gap[-1], after_gap[0]) == pytest.approx(640)


def test_trim_inserts_no_point_in_a_pause() -> None:
    resumed_point = build_point(north_m=1_000, is_segment_start=True)

    track = get_trimmed_track([build_point(), resumed_point, build_point(north_m=3_000)])

    assert track.points[0] == build_point(north_m=1_000)


def test_trim_returns_none_when_nothing_remains() -> None:
    assert trim_track(Track(build_northward_track(length_m=600), []), RADIUS_M) is None


def test_trim_moves_hidden_waypoints_to_the_new_ends() -> None:
    points = build_northward_track(length_m=2_000, step_m=20)
    waypoints = [build_waypoint(points, index, snapped=index > 0) for index in (0, 5, 50, 100)]

    track = get_trimmed_track(points, waypoints)

    assert track.waypoints == [
        build_waypoint(track.points, index, snapped=index > 0) for index in (0, 34, 68)
    ]


def test_trim_keeps_the_alpine_flag_of_a_shortened_leg() -> None:
    points = build_northward_track(length_m=2_000, step_m=20)
    waypoints = [build_waypoint(points, index) for index in (0, 50, 100)]
    waypoints[-1].has_alpine_section = True

    track = get_trimmed_track(points, waypoints)

    assert [waypoint.has_alpine_section for waypoint in track.waypoints] == [None, None, True]


def test_trim_tries_few_points_on_a_long_hidden_step() -> None:
    track = Track(build_northward_track(length_m=600, step_m=600), [])

    with patch("lacet.routes.privacy_trim.TrackPoint", wraps=TrackPoint) as create_point:
        trim_track(track, RADIUS_M)

    assert create_point.call_count <= 5


@settings(derandomize=True, deadline=None)
@given(st.lists(st.builds(build_point, OFFSETS_M, OFFSETS_M), min_size=2, max_size=20))
def test_nothing_remains_within_the_radius_of_either_end(points: list[TrackPoint]) -> None:
    waypoints = [build_waypoint(points, index) for index in range(len(points))]

    track = trim_track(Track(points, waypoints), RADIUS_M) or Track([], [])

    assert all(
        compute_distance_m(endpoint, position) > RADIUS_M
        for endpoint in (points[0], points[-1])
        for position in [*track.points, *track.waypoints]
    )
