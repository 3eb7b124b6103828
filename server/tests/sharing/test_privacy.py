"""What others receive of a recorded activity."""

import gpxpy
import polyline
import pytest

from lacet.accounts.models import User
from lacet.database import db
from lacet.geo.distance import Position
from tests.community.builders import search_community
from tests.devices import SimulatedDevice
from tests.geo.builders import build_northward_track, build_point
from tests.media.builders import GPX_CONTENT, upload_file
from tests.responses import Json, get_error, read_json
from tests.routes.builders import build_route, build_timestamp, edit_visibility

# A radius of 310 m hides 16 points, 20 m apart, at each end.
TRIM_RADIUS_M = 310
FULL_TRACK = build_northward_track(length_m=2_000, step_m=20)
TRIMMED_TRACK = FULL_TRACK[16:-16]
JSON_PATHS = ["/community/{id}", "/shared/{shareToken}"]


@pytest.fixture
def user(user: User) -> User:
    user.privacy_trim_radius_m = TRIM_RADIUS_M
    db.session.commit()
    return user


@pytest.fixture
def activity(device: SimulatedDevice) -> Json:
    route = build_route(FULL_TRACK, kind="recorded", visibility="public", isPrivacyTrimEnabled=True)
    route["points"] = [{**point, "t": build_timestamp(hour=7)} for point in route["points"]]
    route["waypoints"] = [{**route["points"][0], "index": 0, "snapped": False}]
    route["fileKey"] = upload_file(device, GPX_CONTENT)
    return device.save_route(route)


@pytest.mark.parametrize("path", JSON_PATHS)
def test_route_is_built_from_the_trimmed_track(
    other_user_device: SimulatedDevice, activity: Json, path: str
) -> None:
    expected = build_route(TRIMMED_TRACK)

    route = read_json(other_user_device.get(path.format(**activity)))

    for name in ("points", "bbox", "distanceM", "climbM", "descentM"):
        assert route[name] == expected[name]
    assert route["waypoints"][0]["lat"] == TRIMMED_TRACK[0].lat


@pytest.mark.parametrize(
    "path", [*JSON_PATHS, "/community?geohash={startGeohash}", "/s/{shareToken}/route.gpx"]
)
def test_response_holds_no_timestamp_file_token_or_email(
    other_user_device: SimulatedDevice, user: User, activity: Json, path: str
) -> None:
    response = other_user_device.client.get(
        path.format(**activity), headers=other_user_device.headers
    )

    assert activity["name"] in response.text
    for private_value in ("2026-07-", activity["fileKey"], activity["shareToken"], user.email):
        assert str(private_value) not in response.text


def test_search_result_is_built_from_the_trimmed_track(
    other_user_device: SimulatedDevice, activity: Json
) -> None:
    start, finish = TRIMMED_TRACK[0], TRIMMED_TRACK[-1]

    [summary] = search_community(other_user_device)["routes"]

    assert summary["start"] == {"lat": start.lat, "lon": start.lon}
    assert summary["bbox"] == [start.lat, start.lon, finish.lat, finish.lon]
    assert summary["distanceM"] == pytest.approx(1_360)
    assert summary["distanceFromSearchM"] == pytest.approx(320, abs=5)
    preview = polyline.encode([(start.lat, start.lon), (finish.lat, finish.lon)])
    assert summary["previewPolyline"] == preview


def test_search_radius_is_measured_to_the_trimmed_start(
    other_user_device: SimulatedDevice, activity: Json
) -> None:
    center = build_point(north_m=-24_900)

    assert search_community(other_user_device, Position(center.lat, center.lon))["routes"] == []


def test_gpx_is_built_from_the_trimmed_track(device: SimulatedDevice, activity: Json) -> None:
    gpx = gpxpy.parse(device.get(f"/s/{activity['shareToken']}/route.gpx").text)

    lats = [point.latitude for point in gpx.tracks[0].segments[0].points]
    assert lats == [point.lat for point in TRIMMED_TRACK]


@pytest.mark.parametrize("file_name", ["map.jpg", "preview.jpg"])
def test_picture_is_built_from_the_trimmed_track(
    device: SimulatedDevice, activity: Json, file_name: str
) -> None:
    equivalent_route = device.create_route(TRIMMED_TRACK, visibility="link")

    picture = device.get(f"/s/{activity['shareToken']}/{file_name}")

    assert picture.mimetype == "image/jpeg"
    assert picture.data == device.get(f"/s/{equivalent_route['shareToken']}/{file_name}").data


def test_disabling_the_trim_reveals_the_start(device: SimulatedDevice, activity: Json) -> None:
    device.save_route(edit_visibility(activity, "public", isPrivacyTrimEnabled=False))

    assert search_community(device)["routes"][0]["start"]["lat"] == FULL_TRACK[0].lat


@pytest.mark.parametrize("path", JSON_PATHS)
def test_track_too_short_to_trim_is_not_available(
    device: SimulatedDevice, other_user_device: SimulatedDevice, path: str
) -> None:
    track = build_northward_track(length_m=400)
    route = device.create_route(track, visibility="public", isPrivacyTrimEnabled=True)

    response = other_user_device.get(path.format(**route))

    assert get_error(response) == (404, "route_not_available")
    assert search_community(other_user_device)["routes"] == []
