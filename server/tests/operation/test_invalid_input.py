import json
import math
from io import BytesIO
from uuid import UUID

import pytest
from flask.testing import FlaskClient

from tests.builders import Headers
from tests.responses import get_error
from tests.routes.builders import build_route

ROUTE_PATH = f"/routes/{UUID(int=1)}"
POINT = {"lat": 45.0, "lon": 6.0}
VALIDATION_FAILURE = (422, "validation_failed")
BAD_REQUEST = (400, "bad_request")
OVERSIZED_BODY_BYTES = 100 * 1024 * 1024

JSON_ENDPOINTS = [
    ("POST", "/auth/email-codes"),
    ("POST", "/auth/sessions/email"),
    ("POST", "/auth/sessions/social"),
    ("PATCH", "/account"),
    ("PUT", ROUTE_PATH),
    ("DELETE", ROUTE_PATH),
    ("POST", "/snap"),
    ("POST", "/elevations"),
]


@pytest.mark.parametrize(
    ("lat", "expected_error"),
    [(math.nan, BAD_REQUEST), (math.inf, BAD_REQUEST), ("NaN", VALIDATION_FAILURE)],
)
def test_non_finite_coordinate_is_refused(
    client: FlaskClient, auth_headers: Headers, lat: object, expected_error: tuple[int, str]
) -> None:
    point = {**POINT, "lat": lat}
    route = build_route(points=[POINT, point])
    leg = {"start": POINT, "end": point, "sport": "hike"}

    responses = [
        client.put(ROUTE_PATH, data=json.dumps(route), headers=auth_headers),
        client.post("/snap", data=json.dumps(leg), headers=auth_headers),
        client.post("/elevations", data=json.dumps({"points": [point]}), headers=auth_headers),
    ]

    assert set(map(get_error, responses)) == {expected_error}


@pytest.mark.parametrize(
    "path",
    [
        "/places?q=lac&lat=nan&lon=6",
        "/places?q=lac%00",
        "/community?geohash=u0h&minKm=nan",
        "/community?geohash=u0%00",
    ],
)
def test_nan_or_nul_in_query_is_refused(
    client: FlaskClient, auth_headers: Headers, path: str
) -> None:
    assert get_error(client.get(path, headers=auth_headers)) == VALIDATION_FAILURE


@pytest.mark.parametrize("path", ["/shared/a%00", "/s/a%00", "/media/a%00.jpg"])
def test_nul_in_path_is_not_found(client: FlaskClient, auth_headers: Headers, path: str) -> None:
    assert client.get(path, headers=auth_headers).status_code == 404


@pytest.mark.parametrize(
    ("text", "expected_error"),
    [("a\x00", VALIDATION_FAILURE), ("a\ud800", BAD_REQUEST)],
    ids=["nul", "unpaired-surrogate"],
)
def test_unstorable_text_is_refused(
    client: FlaskClient, auth_headers: Headers, text: str, expected_error: tuple[int, str]
) -> None:
    responses = [
        client.put(ROUTE_PATH, data=json.dumps(build_route(name=text)), headers=auth_headers),
        client.patch("/account", data=json.dumps({"displayName": text}), headers=auth_headers),
    ]

    assert set(map(get_error, responses)) == {expected_error}


def test_more_than_20000_points_are_refused(client: FlaskClient, auth_headers: Headers) -> None:
    points = [POINT] * 20_001

    responses = [
        client.put(ROUTE_PATH, json=build_route(points=points), headers=auth_headers),
        client.post("/elevations", json={"points": points}, headers=auth_headers),
    ]

    assert set(map(get_error, responses)) == {VALIDATION_FAILURE}


@pytest.mark.parametrize(("method", "path"), [*JSON_ENDPOINTS, ("POST", "/media")])
def test_100_mb_body_is_refused_unread(
    client: FlaskClient, auth_headers: Headers, method: str, path: str
) -> None:
    body = BytesIO(bytes(OVERSIZED_BODY_BYTES))
    content_type = "multipart/form-data; boundary=b" if path == "/media" else "application/json"

    response = client.open(
        path, method=method, input_stream=body, content_type=content_type, headers=auth_headers
    )

    assert get_error(response) == (413, "payload_too_large")
    assert body.tell() == 0


@pytest.mark.parametrize(
    "body", [b"", b"{", b"\xff", b"[" * 8000], ids=["empty", "truncated", "binary", "nested"]
)
def test_malformed_json_is_refused(client: FlaskClient, auth_headers: Headers, body: bytes) -> None:
    responses = [
        client.open(path, method=method, data=body, headers=auth_headers)
        for method, path in JSON_ENDPOINTS
    ]

    assert set(map(get_error, responses)) == {BAD_REQUEST}


def test_validation_message_names_field(client: FlaskClient, auth_headers: Headers) -> None:
    route = build_route(points=[POINT, {**POINT, "lat": 91}])

    response = client.put(ROUTE_PATH, json=route, headers=auth_headers)

    assert response.get_json()["message"].startswith("points.1.lat: ")


def test_unknown_path_has_an_error_code(client: FlaskClient) -> None:
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_unknown_method_has_an_error_code(client: FlaskClient) -> None:
    assert get_error(client.put("/health")) == (405, "method_not_allowed")
