import pytest
from flask.testing import FlaskClient

from lacet.places.enums import PlaceKind
from tests.builders import Headers
from tests.places.builders import build_place, index_places


def test_places_returns_kind_position_and_elevation(
    client: FlaskClient, auth_headers: Headers
) -> None:
    index_places(build_place("Col Agnel", id="node/1", kind=PlaceKind.COL, elevation_m=2744))

    response = client.get("/places?q=agnel&lat=44.7&lon=7", headers=auth_headers)

    [place] = response.get_json()["places"]
    assert place == {
        "id": "node/1",
        "name": "Col Agnel",
        "kind": "col",
        "lat": 45,
        "lon": 6,
        "elevationM": 2744,
    }


@pytest.mark.parametrize(
    "query_string",
    ["", "q=" + "a" * 101, "q=gap&lat=91&lon=0"],
    ids=["no query", "query too long", "latitude out of range"],
)
def test_places_rejects_invalid_parameters(
    client: FlaskClient, auth_headers: Headers, query_string: str
) -> None:
    assert client.get(f"/places?{query_string}", headers=auth_headers).status_code == 422
