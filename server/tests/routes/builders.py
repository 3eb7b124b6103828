"""Routes as JSON, and a device that sends them as the app does."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import uuid4

from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from lacet.accounts.models import User
from lacet.geo.schemas import TrackPoint
from lacet.geo.track import compute_bbox, compute_track_stats
from tests.builders import Headers, create_auth_headers, create_user
from tests.geo.builders import build_northward_track

Json = dict[str, Any]

DELETION_FIELDS = (
    "updatedAt",
    "visibility",
    "isPrivacyTrimEnabled",
    "contentEditIds",
    "visibilityEditIds",
)


def build_timestamp(hour: int, day: int = 10) -> str:
    return f"2026-07-{day:02}T{hour:02}:00:00.000Z"


def build_route(track: Sequence[TrackPoint] | None = None, **overrides: object) -> Json:
    points = track or build_northward_track()
    stats = compute_track_stats(points)
    return {
        "id": str(uuid4()),
        "name": "Boucle des lacs",
        "sport": "hike",
        "description": "",
        "kind": "planned",
        "visibility": "private",
        "isPrivacyTrimEnabled": False,
        "points": [point.model_dump(mode="json") for point in points],
        "waypoints": [],
        "distanceM": stats.distance_m,
        "climbM": stats.climb_m,
        "descentM": stats.descent_m,
        "durationS": None,
        "bbox": list(compute_bbox(points)),
        "sourceRouteId": None,
        "fileKey": None,
        "photoKeys": [],
        "createdAt": build_timestamp(hour=8),
        "updatedAt": build_timestamp(hour=8),
        "contentEditIds": [str(uuid4())],
        "visibilityEditIds": [str(uuid4())],
        **overrides,
    }


def edit_content(route: Json, hour: int = 9, **changes: object) -> Json:
    edit_ids = [*route["contentEditIds"], str(uuid4())]
    return {**route, "updatedAt": build_timestamp(hour), "contentEditIds": edit_ids, **changes}


def edit_visibility(route: Json, visibility: str, **changes: object) -> Json:
    edit_ids = [*route["visibilityEditIds"], str(uuid4())]
    return {**route, "visibility": visibility, "visibilityEditIds": edit_ids, **changes}


def read_json(response: TestResponse, expected_status: int = 200) -> Json:
    assert response.status_code == expected_status, response.text
    body: Json = response.get_json()
    return body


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
