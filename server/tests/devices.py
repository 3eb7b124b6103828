"""A signed-in client that sends requests as the app does."""

from collections.abc import Sequence
from dataclasses import dataclass

from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from lacet.accounts.models import User
from lacet.geo.schemas import TrackPoint
from tests.builders import Headers, create_auth_headers, create_user
from tests.responses import Json, read_json
from tests.routes.builders import build_route, edit_content

DELETION_FIELDS = (
    "updatedAt",
    "visibility",
    "isPrivacyTrimEnabled",
    "contentEditIds",
    "visibilityEditIds",
)


@dataclass
class SimulatedDevice:
    client: FlaskClient
    user: User
    headers: Headers

    def get(self, path: str, **query: object) -> TestResponse:
        return self.client.get(path, query_string=query, headers=self.headers)

    def put_route(self, route: Json) -> TestResponse:
        return self.client.put(f"/routes/{route['id']}", json=route, headers=self.headers)

    def delete_route(self, route: Json, hour: int = 9) -> TestResponse:
        edited_route = edit_content(route, hour)
        deletion = {name: edited_route[name] for name in DELETION_FIELDS}
        return self.client.delete(f"/routes/{route['id']}", json=deletion, headers=self.headers)

    def save_route(self, route: Json) -> Json:
        return read_json(self.put_route(route))

    def create_route(self, track: Sequence[TrackPoint] | None = None, **overrides: object) -> Json:
        return self.save_route(build_route(track, **overrides))

    def pull_changes(self, since: int = 0) -> Json:
        return read_json(self.get("/routes", since=since))

    def list_routes(self) -> list[Json]:
        return [route for route in self.pull_changes()["routes"] if not route["deleted"]]

    def list_route_names(self) -> list[str]:
        return sorted(route["name"] for route in self.list_routes())


def create_device(client: FlaskClient, user: User | None = None) -> SimulatedDevice:
    """Sign `user`, or else a new user, in on a new device."""
    user = user or create_user()
    return SimulatedDevice(client, user, create_auth_headers(user))
