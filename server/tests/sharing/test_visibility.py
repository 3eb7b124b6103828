"""Each viewer, against each state of a route, on each endpoint."""

from collections.abc import Callable

import pytest

from tests.builders import Headers
from tests.community.builders import search_community
from tests.devices import SimulatedDevice
from tests.media.builders import GPX_CONTENT, upload_file, upload_photo, upload_profile_photo
from tests.responses import Json
from tests.routes.builders import edit_visibility

LINK_PATHS = {
    "/shared/{shareToken}",
    "/s/{shareToken}",
    "/s/{shareToken}/map.jpg",
    "/s/{shareToken}/route.gpx",
    "/s/{shareToken}/photos/{photoKeys[0]}",
    "/s/{shareToken}/photos/{profile_photo_key}",
}
COMMUNITY_PATHS = {"/community/{id}", "/media/{photoKeys[0]}", "/media/{profile_photo_key}"}
UPLOAD_PATHS = {
    "/media/{photoKeys[0]}",
    "/media/{profile_photo_key}",
    "/media/{private_photo_key}",
    "/media/{fileKey}",
}
ALWAYS_REFUSED_PATHS = {
    "/shared/{id}",
    "/s/{shareToken}/photos/{fileKey}",
    "/s/{shareToken}/photos/{private_photo_key}",
}
ALL_PATHS = LINK_PATHS | COMMUNITY_PATHS | UPLOAD_PATHS | ALWAYS_REFUSED_PATHS

TRANSITIONS_FROM_PUBLIC: dict[str, Callable[[SimulatedDevice, Json], object]] = {
    "public": lambda device, route: None,
    "link": lambda device, route: device.save_route(edit_visibility(route, "link")),
    "private": lambda device, route: device.save_route(edit_visibility(route, "private")),
    "deleted": lambda device, route: device.delete_route(route),
    "account deleted": lambda device, _: device.client.delete("/account", headers=device.headers),
}


@pytest.mark.parametrize(
    ("state", "viewer", "expected_paths"),
    [
        ("public", "owner", LINK_PATHS | COMMUNITY_PATHS | UPLOAD_PATHS),
        ("public", "other user", LINK_PATHS | COMMUNITY_PATHS),
        ("public", "anonymous", LINK_PATHS),
        ("link", "owner", LINK_PATHS | COMMUNITY_PATHS | UPLOAD_PATHS),
        ("link", "other user", LINK_PATHS),
        ("link", "anonymous", LINK_PATHS),
        ("private", "owner", COMMUNITY_PATHS | UPLOAD_PATHS),
        ("private", "other user", set()),
        ("private", "anonymous", set()),
        ("deleted", "owner", UPLOAD_PATHS),
        ("deleted", "other user", set()),
        ("deleted", "anonymous", set()),
        ("account deleted", "owner", set()),
        ("account deleted", "other user", set()),
        ("account deleted", "anonymous", set()),
    ],
)
def test_viewer_reaches_only_the_expected_paths(
    device: SimulatedDevice,
    other_user_device: SimulatedDevice,
    state: str,
    viewer: str,
    expected_paths: set[str],
) -> None:
    headers_by_viewer: dict[str, Headers] = {
        "owner": device.headers,
        "other user": other_user_device.headers,
        "anonymous": {},
    }
    route = device.create_route(
        visibility="public",
        photoKeys=[upload_photo(device)],
        fileKey=upload_file(device, GPX_CONTENT),
    )
    keys = {
        "profile_photo_key": upload_profile_photo(device),
        "private_photo_key": upload_photo(device),
    }
    device.create_route(photoKeys=[keys["private_photo_key"]])
    other_user_device.create_route(visibility="public")
    TRANSITIONS_FROM_PUBLIC[state](device, route)

    responses = {
        path: device.client.get(path.format(**route, **keys), headers=headers_by_viewer[viewer])
        for path in ALL_PATHS
    }

    assert {path for path in ALL_PATHS if responses[path].status_code == 200} == expected_paths
    assert {response.status_code for response in responses.values()} <= {200, 401, 404}


@pytest.mark.parametrize("state", TRANSITIONS_FROM_PUBLIC)
def test_search_lists_only_public_routes(
    device: SimulatedDevice, other_user_device: SimulatedDevice, state: str
) -> None:
    TRANSITIONS_FROM_PUBLIC[state](device, device.create_route(visibility="public"))

    is_listed = bool(search_community(other_user_device)["routes"])

    assert is_listed == (state == "public")
