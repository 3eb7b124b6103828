"""Routes and their edits, as the JSON that the app sends."""

from collections.abc import Sequence
from uuid import uuid4

from lacet.geo.schemas import TrackPoint
from lacet.geo.track import compute_bbox, compute_track_stats
from tests.geo.builders import build_northward_track
from tests.responses import Json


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
