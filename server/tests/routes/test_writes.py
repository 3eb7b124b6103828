import pytest

from lacet.routes.schemas import MAX_POINT_COUNT
from tests.devices import SimulatedDevice
from tests.geo.builders import build_northward_track, build_point
from tests.responses import Json, get_error
from tests.routes.builders import build_route, edit_content, edit_visibility

POINT = {"lat": 45, "lon": 6}
WAYPOINT = {**POINT, "snapped": False}

INVALID_FIELDS: dict[str, Json] = {
    "empty name": {"name": ""},
    "long name": {"name": "a" * 81},
    "long description": {"description": "a" * 2_001},
    "unknown sport": {"sport": "ski"},
    "one point": {"points": [POINT]},
    "latitude out of range": {"points": [POINT, {**POINT, "lat": 91}]},
    "waypoint past the end": {"points": [POINT, POINT], "waypoints": [{**WAYPOINT, "index": 2}]},
    "unordered waypoints": {"waypoints": [{**WAYPOINT, "index": 1}, {**WAYPOINT, "index": 0}]},
    "negative distance": {"distanceM": -1},
    "inverted bbox": {"bbox": [46, 6, 45, 7]},
    "too many photos": {"photoKeys": ["key"] * 11},
    "timestamp without offset": {"updatedAt": "2026-07-10T08:00:00"},
    "timestamp past year 9999": {"updatedAt": "9999-12-31T23:00:00-10:00"},
    "no edit id": {"contentEditIds": []},
}


def test_route_is_read_back_exactly_as_written(device: SimulatedDevice) -> None:
    track = [
        build_point(ele=1_200.5, t="2026-07-10T06:00:00.250Z"),
        build_point(north_m=50, is_segment_start=True),
    ]
    written = build_route(track, name="Crêt & lac <été>", waypoints=[{**WAYPOINT, "index": 1}])

    device.save_route(written)

    [stored] = device.list_routes()
    assert {name: stored[name] for name in written} == written
    assert stored["points"][0]["t"] == "2026-07-10T06:00:00.250Z"
    assert set(stored["points"][1]) == {"lat", "lon", "isSegmentStart"}


def test_server_assigns_the_output_only_fields(device: SimulatedDevice) -> None:
    route = device.create_route(ownerId="other", revision=99, shareToken="x", startGeohash="x")

    assert route["ownerId"] == str(device.user.id)
    assert (route["revision"], route["shareToken"]) == (1, None)
    assert route["startGeohash"].startswith("u0h3")


def test_route_with_the_maximum_point_count_syncs(device: SimulatedDevice) -> None:
    device.create_route(build_northward_track(length_m=MAX_POINT_COUNT - 1, step_m=1))

    assert len(device.list_routes()[0]["points"]) == MAX_POINT_COUNT


@pytest.mark.parametrize("fields", INVALID_FIELDS.values(), ids=INVALID_FIELDS)
def test_invalid_route_is_rejected(device: SimulatedDevice, fields: Json) -> None:
    response = device.put_route(build_route(**fields))

    assert get_error(response) == (422, "validation_failed")
    assert device.list_routes() == []


def test_deletion_leaves_a_tombstone_without_a_track(device: SimulatedDevice) -> None:
    device.delete_route(device.create_route(waypoints=[{**WAYPOINT, "index": 0}]))

    [tombstone] = device.pull_changes()["routes"]
    assert (tombstone["deleted"], tombstone["points"], tombstone["waypoints"]) == (True, [], [])


def test_creation_that_arrives_after_its_deletion_is_ignored(device: SimulatedDevice) -> None:
    route = build_route()
    device.delete_route(route)

    assert device.save_route(route)["deleted"] is True


def test_other_user_can_neither_overwrite_nor_delete_a_route(
    device: SimulatedDevice, other_user_device: SimulatedDevice
) -> None:
    route = device.create_route(visibility="public")

    responses = [
        other_user_device.put_route(edit_content(route, name="Autre")),
        other_user_device.delete_route(route),
    ]

    assert [get_error(response) for response in responses] == [(404, "not_found")] * 2
    assert device.list_routes() == [route]


def test_share_token_survives_a_change_from_link_to_public(device: SimulatedDevice) -> None:
    route = device.create_route(visibility="link")

    published = device.save_route(edit_visibility(route, "public"))

    assert route["shareToken"] is not None
    assert published["shareToken"] == route["shareToken"]


def test_sharing_again_creates_a_new_token(device: SimulatedDevice) -> None:
    shared = device.create_route(visibility="link")
    private = device.save_route(edit_visibility(shared, "private"))

    shared_again = device.save_route(edit_visibility(private, "link"))

    assert private["shareToken"] is None
    assert shared_again["shareToken"] not in (None, shared["shareToken"])
