import html
import re
from urllib.parse import urljoin

import pytest
from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from lacet.accounts.models import User
from tests.apps import AppFactory
from tests.devices import SimulatedDevice, create_device
from tests.geo.builders import build_northward_track, build_point
from tests.media.builders import upload_photo, upload_profile_photo
from tests.responses import Json, read_json
from tests.routes.builders import edit_visibility


def open_link(client: FlaskClient, route: Json, suffix: str = "") -> TestResponse:
    return client.get(f"/s/{route['shareToken']}{suffix}")


def get_visible_text(response: TestResponse) -> str:
    return " ".join(html.unescape(re.sub(r"<[^>]+>", " ", response.text)).split())


def test_page_shows_french_statistics(client: FlaskClient, device: SimulatedDevice) -> None:
    route = device.create_route(build_northward_track(length_m=11_800), visibility="link")

    text = get_visible_text(open_link(client, route))

    assert "Randonnée · Itinéraire Boucle des lacs" in text
    assert "Distance 11,8 km Montée 1 180 m Descente 0 m Point haut 2 180 m" in text


def test_page_without_elevations_has_no_profile(
    client: FlaskClient, device: SimulatedDevice
) -> None:
    route = device.create_route([build_point(), build_point(800)], visibility="link")

    response = open_link(client, route)

    assert "Distance 800 m Montée — Descente —" in get_visible_text(response)
    assert "Profil altimétrique" not in response.text


@pytest.mark.parametrize("has_alpine_section", [True, False])
def test_page_warns_only_of_an_alpine_section(
    client: FlaskClient, device: SimulatedDevice, has_alpine_section: bool
) -> None:
    start, end = build_point(), build_point(800)
    waypoint = {"index": 1, "lat": end.lat, "lon": end.lon, "snapped": True}
    waypoints = [{**waypoint, "hasAlpineSection": has_alpine_section}]
    route = device.create_route([start, end], waypoints=waypoints, visibility="link")

    text = get_visible_text(open_link(client, route))

    assert ("Passage alpin" in text) == has_alpine_section


def test_page_escapes_the_text_of_users(client: FlaskClient, device: SimulatedDevice) -> None:
    route = device.create_route(name='Crêt & "lac" <été>', description="<b>", visibility="link")

    response = open_link(client, route)

    assert 'Crêt & "lac" <été>' in get_visible_text(response)
    assert not re.search('<été>|<b>|"lac"', response.text)


def test_page_links_to_the_app(client: FlaskClient, device: SimulatedDevice) -> None:
    route = device.create_route(visibility="link")

    assert f'href="lacet://s/{route["shareToken"]}"' in open_link(client, route).text


def test_every_resource_of_the_page_is_served_locally(
    client: FlaskClient, device: SimulatedDevice
) -> None:
    upload_profile_photo(device)
    route = device.create_route(photoKeys=[upload_photo(device)], visibility="link")
    stylesheet_path = "/share-assets/base.css"

    paths = set(re.findall(r'(?:src|href)="(?!lacet:)([^"]+)"', open_link(client, route).text))
    font_urls = re.findall(r"url\('(.+?)'\)", client.get(stylesheet_path).text)
    paths.update(urljoin(stylesheet_path, url) for url in font_urls)

    assert all(path.startswith(("/s/", "/share-assets/")) for path in paths)
    assert [client.get(path).status_code for path in paths] == [200] * 10


def test_preview_picture_is_on_the_public_url(create_test_app: AppFactory, user: User) -> None:
    client = create_test_app(public_url="https://lacet.example").test_client()
    route = create_device(client, user).create_route(visibility="link")

    page = open_link(client, route).text

    assert f'"og:image" content="https://lacet.example/s/{route["shareToken"]}/preview.jpg"' in page


@pytest.mark.parametrize("suffix", ["", "/map.jpg", "/route.gpx"])
def test_link_is_neither_cached_nor_indexed_nor_sent_as_referrer(
    client: FlaskClient, device: SimulatedDevice, suffix: str
) -> None:
    headers = open_link(client, device.create_route(visibility="link"), suffix).headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["X-Robots-Tag"] == "noindex"
    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["Content-Security-Policy"].startswith("default-src 'none';")


def test_revoked_link_shows_the_unavailable_page(
    client: FlaskClient, device: SimulatedDevice
) -> None:
    route = device.create_route(visibility="link")
    device.save_route(edit_visibility(route, "private"))

    response = open_link(client, route)

    assert (response.status_code, response.mimetype) == (404, "text/html")
    assert "Parcours indisponible" in get_visible_text(response)


def test_shared_route_is_marked_as_own_only_for_its_owner(
    client: FlaskClient, device: SimulatedDevice
) -> None:
    path = f"/shared/{device.create_route(visibility='link')['shareToken']}"

    assert read_json(device.get(path))["isOwn"] is True
    assert read_json(client.get(path))["isOwn"] is False


@pytest.mark.parametrize(
    ("name", "expected_file_name"), [("Crêt/été", "Cret_ete.gpx"), ("山", "parcours.gpx")]
)
def test_gpx_downloads_under_a_safe_file_name(
    client: FlaskClient, device: SimulatedDevice, name: str, expected_file_name: str
) -> None:
    response = open_link(client, device.create_route(name=name, visibility="link"), "/route.gpx")

    assert response.headers["Content-Disposition"] == f"attachment; filename={expected_file_name}"


@pytest.mark.parametrize("path", ["/shared/{token}", "/s/{token}", "/s/{token}/route.gpx"])
def test_link_is_rate_limited(create_test_app: AppFactory, user: User, path: str) -> None:
    client = create_test_app(share_link_rate_limit="1/hour").test_client()
    token = create_device(client, user).create_route(visibility="link")["shareToken"]

    statuses = [client.get(path.format(token=token)).status_code for _ in range(2)]

    assert statuses == [200, 429]
