import pytest

from lacet.errors import ErrorCode, ServiceError
from lacet.routes.enums import Sport
from lacet.snapping.service import snap_leg
from tests.map_data.builders import build_way, import_entities
from tests.snapping.builders import build_snap_request, list_corners

pytestmark = pytest.mark.usefixtures("app")

WEST, EAST = (0, 0), (1000, 0)
DIRECT = [WEST, EAST]
DETOUR = [WEST, (500, 300), EAST]


def test_leg_starts_and_ends_at_the_nearest_points_between_junctions() -> None:
    import_entities(build_way((0, 0), (500, 0), (900, 0)), build_way((500, 0), (500, 800)))

    leg = snap_leg(build_snap_request((120, 50), (560, 430)))

    assert list_corners(leg) == [(120, 0), (500, 0), (500, 430)]


@pytest.mark.parametrize("step", [1, -1], ids=["forward", "backward"])
def test_leg_with_both_ends_on_one_edge_stays_between_them(step: int) -> None:
    import_entities(build_way((0, 0), (600, 0), (600, 600)))
    corners = [(200, 0), (600, 0), (600, 300)][::step]

    leg = snap_leg(build_snap_request(corners[0], corners[-1]))

    assert list_corners(leg) == corners


def test_leg_on_a_closed_way_takes_the_shorter_side() -> None:
    import_entities(build_way((0, 0), (900, 0), (900, 900), (0, 900), (0, 0)))

    leg = snap_leg(build_snap_request((300, 0), (0, 300)))

    assert list_corners(leg) == [(300, 0), (0, 0), (0, 300)]


def test_leg_of_zero_length_has_two_points() -> None:
    import_entities(build_way(*DIRECT))

    start, end = snap_leg(build_snap_request((300, 20), (300, 20))).points

    assert start == end


def test_leg_follows_an_edge_whose_nodes_are_in_distant_cells() -> None:
    import_entities(build_way((-9000, 0), (9000, 0)))

    leg = snap_leg(build_snap_request((-200, 30), (1800, 30)))

    assert list_corners(leg) == [(-200, 0), (1800, 0)]


def test_leg_takes_a_detour_beyond_the_first_corridor() -> None:
    import_entities(
        build_way(WEST, (0, 8000)),
        build_way((0, 8000), (1000, 7000)),
        build_way((1000, 7000), EAST),
    )

    leg = snap_leg(build_snap_request(WEST, EAST))

    assert list_corners(leg) == [WEST, (0, 8000), (1000, 7000), EAST]


def test_leg_ends_on_the_nearest_way_even_when_another_is_shorter() -> None:
    import_entities(build_way((0, 0), (2000, 0)), build_way((2000, 0), (2000, 50), (500, 50)))

    leg = snap_leg(build_snap_request((0, 0), (600, 26)))

    assert list_corners(leg) == [(0, 0), (2000, 0), (2000, 50), (600, 50)]


def test_leg_skips_a_nearer_way_that_is_connected_to_nothing() -> None:
    import_entities(build_way(*DIRECT), build_way((880, 60), (920, 60)))

    leg = snap_leg(build_snap_request(WEST, (900, 50)))

    assert list_corners(leg) == [WEST, (900, 0)]


def test_leg_crosses_from_one_region_to_another() -> None:
    shared_way = build_way((400, 0), (400, 500))
    import_entities(build_way((0, 0), (400, 0)), shared_way, region="south")
    import_entities(shared_way, build_way((400, 500), (900, 500)), region="north")

    leg = snap_leg(build_snap_request((0, 0), (900, 500)))

    assert list_corners(leg) == [(0, 0), (400, 0), (400, 500), (900, 500)]


@pytest.mark.parametrize("sport", [Sport.HIKE, Sport.TRAIL, Sport.OTHER])
def test_leg_on_foot_prefers_a_longer_path_to_a_road(sport: Sport) -> None:
    import_entities(
        build_way((-500, 0), WEST, EAST, (1500, 0), highway="tertiary"), build_way(*DETOUR)
    )

    leg = snap_leg(build_snap_request((-500, 0), (1500, 0), sport))

    assert list_corners(leg) == [(-500, 0), *DETOUR, (1500, 0)]


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "steps"},
        {"highway": "path", "sac_scale": "mountain_hiking", "bicycle": "yes"},
        {"highway": "residential", "oneway": "-1"},
    ],
    ids=["steps", "mountain path", "one-way street"],
)
def test_bike_leg_avoids_an_unsuitable_way(tags: dict[str, str]) -> None:
    import_entities(build_way(*DIRECT, **tags), build_way(*DETOUR, highway="tertiary"))

    leg = snap_leg(build_snap_request(WEST, EAST, Sport.BIKE))

    assert list_corners(leg) == DETOUR


def test_bike_leg_goes_around_when_both_ends_are_against_a_one_way_edge() -> None:
    import_entities(build_way(*DIRECT, oneway="yes"), build_way(*DETOUR))

    leg = snap_leg(build_snap_request((600, 0), (400, 0), Sport.BIKE))

    assert list_corners(leg) == [(600, 0), *reversed(DETOUR), (400, 0)]


def test_leg_on_foot_ignores_one_way_streets() -> None:
    import_entities(build_way(*DIRECT, highway="residential", oneway="-1"))

    assert list_corners(snap_leg(build_snap_request(WEST, EAST))) == DIRECT


def test_leg_avoids_an_alpine_path_when_it_can() -> None:
    import_entities(build_way(*DIRECT, sac_scale="alpine_hiking"), build_way(*DETOUR))

    leg = snap_leg(build_snap_request(WEST, EAST))

    assert list_corners(leg) == DETOUR
    assert not leg.has_alpine_section


def test_leg_reports_an_alpine_path_that_it_has_to_use() -> None:
    import_entities(build_way(*DIRECT), build_way(EAST, (1500, 0), sac_scale="alpine_hiking"))

    assert snap_leg(build_snap_request(WEST, (1400, 0))).has_alpine_section


def test_way_199_m_away_is_in_reach() -> None:
    import_entities(build_way(*DIRECT))

    assert list_corners(snap_leg(build_snap_request((0, 199), EAST))) == DIRECT


def test_way_201_m_away_is_out_of_reach() -> None:
    import_entities(build_way(*DIRECT))

    with pytest.raises(ServiceError) as raised:
        snap_leg(build_snap_request(WEST, (500, 201)))

    assert raised.value.code is ErrorCode.SNAP_NO_WAY_NEARBY


def test_ways_that_cross_without_a_shared_node_are_not_connected() -> None:
    import_entities(build_way(*DIRECT), build_way((500, -900), (500, 900), bridge="yes"))

    with pytest.raises(ServiceError) as raised:
        snap_leg(build_snap_request(WEST, (500, 800)))

    assert raised.value.code is ErrorCode.SNAP_NO_CONNECTION
