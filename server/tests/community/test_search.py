import math

import polyline
import pytest
from flask.testing import FlaskClient

from lacet.community.nearest import PAGE_SIZE
from lacet.geo.distance import Position
from lacet.geo.schemas import TrackPoint
from tests.builders import create_user
from tests.community.builders import search_community
from tests.devices import SimulatedDevice, create_device
from tests.geo.builders import ORIGIN, build_point
from tests.media.builders import upload_profile_photo
from tests.responses import Json, get_error
from tests.routes.builders import edit_content

CENTERS = {
    "inside a cell": ORIGIN,
    "Greenwich meridian": Position(42.8, -0.01),
    "corner of four top-level cells": Position(45, 0),
    "antimeridian": Position(-16.8, 179.99),
}


def publish_route(device: SimulatedDevice, start: TrackPoint, **overrides: object) -> Json:
    finish = build_point(north_m=100, origin=Position(start.lat, start.lon))
    return device.create_route([start, finish], visibility="public", **overrides)


def list_names(page: Json) -> list[str]:
    return [route["name"] for route in page["routes"]]


@pytest.mark.parametrize("center", CENTERS.values(), ids=CENTERS)
def test_search_keeps_exactly_the_starts_within_25_km(
    device: SimulatedDevice, center: Position
) -> None:
    bearings = [math.radians(degrees) for degrees in range(0, 360, 45)]
    for name, distance_m in (("Inside", 24_950), ("Outside", 25_050)):
        for bearing in bearings:
            east_m, north_m = distance_m * math.sin(bearing), distance_m * math.cos(bearing)
            publish_route(device, build_point(east_m, north_m, center), name=name)

    assert list_names(search_community(device, center)) == ["Inside"] * len(bearings)


def test_results_are_nearest_first_with_their_distance(device: SimulatedDevice) -> None:
    for north_m in (12_000, -300, 3_000):
        publish_route(device, build_point(north_m=north_m))

    distances_m = [route["distanceFromSearchM"] for route in search_community(device)["routes"]]

    assert distances_m == pytest.approx([300, 3_000, 12_000], abs=5)


def test_pages_hold_each_route_once_when_starts_coincide(device: SimulatedDevice) -> None:
    near_ids = [publish_route(device, build_point())["id"] for _ in range(PAGE_SIZE + 2)]
    far_id = publish_route(device, build_point(north_m=20_000))["id"]

    pages = [search_community(device, page=page) for page in (1, 2)]

    assert [(len(page["routes"]), page["hasMore"]) for page in pages] == [(50, True), (3, False)]
    route_ids = [route["id"] for page in pages for route in page["routes"]]
    assert route_ids == [*sorted(near_ids), far_id]


@pytest.mark.parametrize(
    ("filters", "expected_names"),
    [
        ({"sport": "bike"}, ["Long"]),
        ({"minKm": 10}, ["Medium", "Long"]),
        ({"maxKm": 10}, ["Short", "Medium"]),
        ({"minClimb": 900}, ["Medium"]),
        ({"maxClimb": 0}, ["Short"]),
        ({"sport": "hike", "minKm": 5.5}, ["Medium"]),
    ],
)
def test_filters_are_inclusive_and_combine(
    device: SimulatedDevice, filters: Json, expected_names: list[str]
) -> None:
    publish_route(device, build_point(100), name="Short", distanceM=5_000, climbM=0)
    publish_route(device, build_point(200), name="Medium", distanceM=10_000, climbM=900)
    publish_route(device, build_point(300), name="Long", distanceM=6e4, climbM=None, sport="bike")

    assert list_names(search_community(device, **filters)) == expected_names


def test_search_reflects_an_edit(device: SimulatedDevice) -> None:
    route = device.create_route(visibility="public")

    device.save_route(edit_content(route, name="Renamed", sport="trail"))

    assert list_names(search_community(device, sport="trail")) == ["Renamed"]


def test_author_has_a_name_and_a_photo_but_no_email(
    client: FlaskClient, device: SimulatedDevice
) -> None:
    author_device = create_device(client, create_user(display_name="Dominique"))
    photo_key = upload_profile_photo(author_device)
    author_device.create_route(visibility="public")

    [summary] = search_community(device)["routes"]

    assert summary["author"] == {"displayName": "Dominique", "photoPath": f"/media/{photo_key}"}


def test_own_routes_are_marked(device: SimulatedDevice, other_user_device: SimulatedDevice) -> None:
    device.create_route(visibility="public")

    assert search_community(device)["routes"][0]["isOwn"] is True
    assert search_community(other_user_device)["routes"][0]["isOwn"] is False


def test_preview_is_simplified(device: SimulatedDevice) -> None:
    device.create_route(visibility="public")

    [summary] = search_community(device)["routes"]

    assert polyline.decode(summary["previewPolyline"]) == [(45.2, 6.1), (45.21799, 6.1)]


def test_route_of_zero_length_is_listed(device: SimulatedDevice) -> None:
    device.create_route([build_point()] * 3, name="Stationary", visibility="public")

    assert list_names(search_community(device)) == ["Stationary"]


@pytest.mark.parametrize(
    "query",
    [{}, {"geohash": "ail"}, {"geohash": "u0", "page": 0}, {"geohash": "u0", "minKm": "nan"}],
)
def test_invalid_query_is_rejected(device: SimulatedDevice, query: Json) -> None:
    assert get_error(device.get("/community", **query)) == (422, "validation_failed")
