import logging
import traceback
from collections.abc import Iterator
from dataclasses import dataclass, field
from threading import Thread

import pytest
from pydantic import SecretStr, ValidationError
from werkzeug import Request, Response
from werkzeug.serving import make_server

from lacet.settings import Settings, SettingsError
from lacet.tiles.settings import TileSettings
from lacet.tiles.source import TileIndex, TileSourceError
from lacet.tiles.wmts import WmtsTileSource, create_wmts_source
from tests.tiles.fakes import build_tile

API_KEY = "private-key-value"
INDEX = TileIndex(zoom=14, x=8469, y=5880)
SCAN_25_MIN_LEVEL = 6
NO_DATA_REPORT = '<ExceptionReport><Exception exceptionCode="Not Found"/></ExceptionReport>'


@dataclass
class FakeWmtsServer:
    response: Response
    port: int = 0
    queries: list[dict[str, str]] = field(default_factory=list)

    def handle_request(self, request: Request) -> Response:
        self.queries.append(request.args.to_dict())
        return self.response


@pytest.fixture
def wmts_server() -> Iterator[FakeWmtsServer]:
    fake = FakeWmtsServer(Response(build_tile().content, mimetype="image/png"))
    server = make_server("127.0.0.1", 0, Request.application(fake.handle_request))
    fake.port = server.port
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    yield fake
    server.shutdown()


def build_url_template(port: int) -> str:
    query = "TILEMATRIX={z}&TILEROW={y}&TILECOL={x}"
    return f"http://127.0.0.1:{port}/wmts?apikey={API_KEY}&{query}"


def build_source(port: int) -> WmtsTileSource:
    return WmtsTileSource(build_url_template(port), attribution="© IGN")


def test_tile_is_requested_by_matrix_row_and_column(wmts_server: FakeWmtsServer) -> None:
    tile = build_source(wmts_server.port).fetch_tile(INDEX)

    assert tile == build_tile()
    assert wmts_server.queries == [
        {"apikey": API_KEY, "TILEMATRIX": "14", "TILEROW": "5880", "TILECOL": "8469"}
    ]


def test_default_zoom_draws_a_level_that_scan_25_has(closed_port: int) -> None:
    default_zoom = build_source(closed_port).metadata.default_zoom

    # MapLibre draws 256 px tiles from one level above the map's zoom.
    assert round(default_zoom + 1) >= SCAN_25_MIN_LEVEL


def test_no_data_report_means_outside_the_coverage(wmts_server: FakeWmtsServer) -> None:
    wmts_server.response = Response(NO_DATA_REPORT, 404, mimetype="text/xml")

    assert build_source(wmts_server.port).fetch_tile(INDEX) is None


@pytest.mark.parametrize(
    "response",
    [
        pytest.param(Response("Not Found", 404), id="unknown path"),
        pytest.param(Response(f"Bad key {API_KEY}", 403), id="refused key"),
        pytest.param(Response(status=503), id="outage"),
        pytest.param(Response("<ExceptionReport/>", mimetype="text/xml"), id="error as 200"),
        pytest.param(Response(mimetype="image/png"), id="empty image"),
    ],
)
def test_failed_response_raises_without_the_key(
    wmts_server: FakeWmtsServer, response: Response
) -> None:
    wmts_server.response = response

    with pytest.raises(TileSourceError) as raised:
        build_source(wmts_server.port).fetch_tile(INDEX)

    assert API_KEY not in str(raised.value)


def test_connection_failure_raises_without_the_key(closed_port: int) -> None:
    with pytest.raises(TileSourceError, match="ConnectError") as raised:
        build_source(closed_port).fetch_tile(INDEX)

    assert API_KEY not in "".join(traceback.format_exception(raised.value))


def test_key_is_not_logged_at_debug_level(
    wmts_server: FakeWmtsServer, caplog: pytest.LogCaptureFixture
) -> None:
    caplog.set_level(logging.ERROR, logger="werkzeug")
    caplog.set_level(logging.DEBUG)

    build_source(wmts_server.port).fetch_tile(INDEX)

    assert API_KEY not in caplog.text


def test_source_created_from_settings_caches_tiles(
    wmts_server: FakeWmtsServer, settings: Settings
) -> None:
    settings.tile_url_template = SecretStr(build_url_template(wmts_server.port))
    source = create_wmts_source(settings)

    source.fetch_tile(INDEX)
    source.fetch_tile(INDEX)

    assert len(wmts_server.queries) == 1


def test_source_cannot_be_created_without_a_template(settings: Settings) -> None:
    with pytest.raises(SettingsError, match="LACET_TILE_URL_TEMPLATE must be set"):
        create_wmts_source(settings)


@pytest.mark.parametrize("template", ["https://example.com/{z}/{x}", "example.com/{z}/{x}/{y}"])
def test_incomplete_template_is_rejected(template: str) -> None:
    with pytest.raises(ValidationError, match="must be an HTTP or HTTPS URL"):
        TileSettings(tile_url_template=template)
