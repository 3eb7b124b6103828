import pytest

from lacet.snapping.profiles import FORBIDDEN, Tags, WayProfile, build_way_profile


def build_allowed_profile(tags: Tags) -> WayProfile:
    profile = build_way_profile(tags)
    assert profile is not None
    return profile


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "motorway"},
        {"highway": "motorway_link"},
        {"highway": "trunk", "motorroad": "yes"},
        {"highway": "via_ferrata"},
        {"highway": "path", "via_ferrata_scale": "2"},
        {"highway": "construction"},
        {"highway": "track", "access": "private"},
        {"highway": "track", "access": "no"},
    ],
    ids=str,
)
def test_way_is_closed_to_both_profiles(tags: Tags) -> None:
    assert build_way_profile(tags) is None


def test_foot_permission_opens_a_private_way_on_foot_only() -> None:
    profile = build_allowed_profile({"highway": "track", "access": "private", "foot": "yes"})

    assert profile.foot_cost < FORBIDDEN
    assert profile.bike_forward_cost == FORBIDDEN


@pytest.mark.parametrize(
    ("tags", "expected_directions"),
    [
        ({}, (True, True)),
        ({"oneway": "yes"}, (True, False)),
        ({"oneway": "-1"}, (False, True)),
        ({"junction": "roundabout"}, (True, False)),
        ({"oneway": "yes", "oneway:bicycle": "no"}, (True, True)),
        ({"oneway": "yes", "cycleway:left": "opposite_lane"}, (True, True)),
        ({"bicycle": "no"}, (False, False)),
        ({"vehicle": "no", "bicycle": "yes"}, (True, True)),
    ],
    ids=str,
)
def test_bike_directions_follow_tags(tags: Tags, expected_directions: tuple[bool, bool]) -> None:
    profile = build_allowed_profile({"highway": "residential", **tags})

    directions = (profile.bike_forward_cost < FORBIDDEN, profile.bike_backward_cost < FORBIDDEN)

    assert directions == expected_directions


def test_designated_cycle_path_costs_as_much_as_a_cycleway() -> None:
    greenway = build_allowed_profile({"highway": "path", "bicycle": "designated"})
    cycleway = build_allowed_profile({"highway": "cycleway"})

    assert greenway.bike_forward_cost == cycleway.bike_forward_cost


@pytest.mark.parametrize(
    ("sac_scale", "is_alpine"),
    [
        ("demanding_mountain_hiking", False),
        ("alpine_hiking", True),
        ("demanding_alpine_hiking", True),
        ("difficult_alpine_hiking", True),
    ],
)
def test_path_is_alpine_from_t4(sac_scale: str, is_alpine: bool) -> None:
    assert build_allowed_profile({"highway": "path", "sac_scale": sac_scale}).is_alpine is is_alpine
