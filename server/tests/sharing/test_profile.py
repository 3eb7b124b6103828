from lacet.sharing.profile import build_elevation_profile
from tests.geo.builders import build_northward_track, build_point


def test_ticks_are_at_round_values() -> None:
    profile = build_elevation_profile(build_northward_track(length_m=9_000))

    assert profile is not None
    assert [tick.label for tick in profile.distance_ticks] == ["0", "2", "4", "6"]
    elevation_labels = [tick.label for tick in profile.elevation_ticks]
    assert elevation_labels == ["1\u00a0000", "1\u00a0500", "2\u00a0000"]


def test_nearly_flat_track_stays_in_the_bottom_of_the_chart() -> None:
    profile = build_elevation_profile([build_point(ele=10), build_point(5_000, ele=15)])

    assert profile is not None
    assert min(float(point.split(",")[1]) for point in profile.svg_points.split()) > 80


def test_track_of_zero_length_has_no_profile() -> None:
    assert build_elevation_profile([build_point(ele=10), build_point(ele=20)]) is None
