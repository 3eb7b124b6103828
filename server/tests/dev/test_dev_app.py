from collections.abc import Iterator
from pathlib import Path

import pytest
from apiflask import APIFlask
from flask.testing import FlaskClient
from sqlalchemy import select

from dev.accounts import FIXED_CODE
from dev.app import create_dev_app
from dev.seed import DEMO_REGION_NAME, import_demo_region, seed_accounts
from dev.settings import DEMO_RASTER_PATH, DEMO_REGION_DIRECTORY
from lacet.database import db
from lacet.elevation.models import ElevationRaster
from lacet.map_data.elevation_import import import_elevation_raster
from lacet.routes.enums import RouteKind, Sport, Visibility
from lacet.routes.models import StoredRoute
from lacet.settings import Settings
from tests.accounts.requests import EMAIL, parse_session, request_email_code, submit_email_code
from tests.builders import build_bearer_headers
from tests.map_data.builders import write_raster
from tests.responses import read_json

LIBRARY_EMAIL = "camille@example.com"


@pytest.fixture
def client(app: APIFlask, settings: Settings) -> Iterator[FlaskClient]:
    dev_app = create_dev_app(settings)
    yield dev_app.test_client()
    with dev_app.app_context():
        db.engine.dispose()


def test_fixed_code_opens_library_with_every_sport_and_kind(client: FlaskClient) -> None:
    seed_accounts()
    request_email_code(client, LIBRARY_EMAIL)

    session = parse_session(submit_email_code(client, FIXED_CODE, LIBRARY_EMAIL))

    routes = read_json(client.get("/routes", headers=build_bearer_headers(session.token)))["routes"]
    assert {route["sport"] for route in routes} == set(Sport)
    assert {route["kind"] for route in routes} == set(RouteKind)


@pytest.mark.usefixtures("app")
def test_repeated_seed_publishes_each_demo_route_once() -> None:
    seed_accounts()
    seed_accounts()

    is_public = StoredRoute.visibility == Visibility.PUBLIC
    names = db.session.scalars(select(StoredRoute.name).where(is_public)).all()
    assert len(names) == len(set(names)) == len(list(DEMO_REGION_DIRECTORY.glob("routes/*.gpx")))


@pytest.mark.usefixtures("app")
def test_raster_is_not_imported_twice() -> None:
    raster_id = import_elevation_raster(DEMO_REGION_NAME, DEMO_RASTER_PATH).id

    import_demo_region()

    assert db.session.scalars(select(ElevationRaster.id)).one() == raster_id


@pytest.mark.usefixtures("app")
def test_raster_is_imported_again_after_the_clone_moves(tmp_path: Path) -> None:
    import_elevation_raster(DEMO_REGION_NAME, write_raster(tmp_path / "elevation.tif", [[900]]))

    import_demo_region()

    assert db.session.scalars(select(ElevationRaster.path)).one() == str(DEMO_RASTER_PATH)


def test_mailbox_lists_newest_email_of_recipient_first(client: FlaskClient) -> None:
    for recipient in (EMAIL, EMAIL, "other@example.com"):
        request_email_code(client, recipient)

    newest, _oldest = read_json(client.get("/dev/emails", query_string={"to": EMAIL}))["emails"]

    assert submit_email_code(client, newest["code"]).status_code == 200


def test_mailbox_is_not_served_to_other_hosts(client: FlaskClient) -> None:
    response = client.get("/dev/emails", environ_overrides={"REMOTE_ADDR": "192.0.2.1"})

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:8082", True), ("http://localhost.example", False)]
)
def test_cors_allows_only_local_preview(client: FlaskClient, origin: str, is_allowed: bool) -> None:
    response = client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed
