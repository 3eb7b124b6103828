import pytest
from flask.testing import FlaskClient

from lacet.tiles.source import TileIndex
from tests.apps import AppFactory
from tests.builders import Headers
from tests.responses import get_error
from tests.tiles.fakes import FakeTileSource, build_tile

TILE_PATH = "/tiles/14/8469/5880"


def test_style_describes_the_source_on_the_origin_of_the_request(client: FlaskClient) -> None:
    style = client.get("/tiles/style.json", base_url="http://lan.test:8000").get_json()

    assert style == {
        "version": 8,
        "center": [6, 45],
        "zoom": 12,
        "sources": {
            "topo": {
                "type": "raster",
                "tiles": ["http://lan.test:8000/tiles/{z}/{x}/{y}"],
                "tileSize": 256,
                "maxzoom": 16,
                "attribution": "© Test",
            }
        },
        "layers": [{"id": "topo", "type": "raster", "source": "topo"}],
        "metadata": {"lacet:averageTileBytes": 20_000},
    }


def test_style_uses_the_public_url_when_it_is_set(create_test_app: AppFactory) -> None:
    client = create_test_app(public_url="https://api.example.com").test_client()

    style = client.get("/tiles/style.json").get_json()

    assert style["sources"]["topo"]["tiles"] == ["https://api.example.com/tiles/{z}/{x}/{y}"]


def test_tile_is_the_image_of_the_source(
    client: FlaskClient, auth_headers: Headers, tile_source: FakeTileSource
) -> None:
    response = client.get(TILE_PATH, headers=auth_headers)

    assert (response.data, response.mimetype) == (build_tile().content, "image/png")
    assert tile_source.requested_indexes == [TileIndex(zoom=14, x=8469, y=5880)]


@pytest.mark.parametrize(
    ("path", "expected_header"),
    [("/tiles/style.json", "private, max-age=3600"), (TILE_PATH, "private, max-age=2592000")],
)
def test_response_is_cacheable_without_mandatory_revalidation(
    client: FlaskClient, auth_headers: Headers, path: str, expected_header: str
) -> None:
    assert client.get(path, headers=auth_headers).headers["Cache-Control"] == expected_header


def test_unchanged_tile_answers_304(client: FlaskClient, auth_headers: Headers) -> None:
    etag = client.get(TILE_PATH, headers=auth_headers).headers["ETag"]

    response = client.get(TILE_PATH, headers={**auth_headers, "If-None-Match": etag})

    assert response.status_code == 304


def test_tile_outside_the_coverage_answers_204(
    client: FlaskClient, auth_headers: Headers, tile_source: FakeTileSource
) -> None:
    tile_source.tile = None

    assert client.get(TILE_PATH, headers=auth_headers).status_code == 204


def test_source_failure_answers_an_uncacheable_502(
    client: FlaskClient, auth_headers: Headers, tile_source: FakeTileSource
) -> None:
    tile_source.is_available = False

    response = client.get(TILE_PATH, headers=auth_headers)

    assert get_error(response) == (502, "tile_source_unavailable")
    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("index", ["17/0/0", "3/8/0", "3/0/8", "99999999999/0/0"])
def test_index_outside_the_grid_never_reaches_the_source(
    client: FlaskClient, auth_headers: Headers, tile_source: FakeTileSource, index: str
) -> None:
    response = client.get(f"/tiles/{index}", headers=auth_headers)

    assert response.status_code == 422
    assert tile_source.requested_indexes == []
