"""Reads and replaces the content of a stored route: everything but its visibility."""

from pydantic import TypeAdapter

from lacet.clock import get_current_time
from lacet.geo.geohash import encode_geohash
from lacet.geo.schemas import TrackPoint
from lacet.media.models import MediaKind
from lacet.media.service import claim_media, extend_media_retention
from lacet.routes.enums import RouteKind, Sport
from lacet.routes.models import StoredRoute
from lacet.routes.privacy_trim import Track
from lacet.routes.schemas import RouteChange, RouteDeletion, RouteWrite, Waypoint

POINTS_ADAPTER = TypeAdapter(list[TrackPoint])
WAYPOINTS_ADAPTER = TypeAdapter(list[Waypoint])


def load_track(route: StoredRoute) -> Track:
    return Track(
        POINTS_ADAPTER.validate_json(route.track.points_json),
        WAYPOINTS_ADAPTER.validate_json(route.track.waypoints_json),
    )


def apply_content(route: StoredRoute, change: RouteChange) -> None:
    # Media that this change detaches must outlast the offline devices that still name them.
    extend_media_retention([key for key in (route.file_key, *route.photo_keys) if key])
    route.content_edit_id = change.content_edit_ids[-1]
    route.updated_at = change.updated_at
    if isinstance(change, RouteDeletion):
        route.deleted_at = route.deleted_at or get_current_time()
    else:
        route.deleted_at = None
        _apply_write(route, change)


def clear_content(route: StoredRoute) -> None:
    """Keep only what a tombstone needs to settle later conflicts."""
    route.name = route.description = route.start_geohash = ""
    route.sport = Sport.OTHER
    route.kind = RouteKind.PLANNED
    route.distance_m = 0
    route.climb_m = route.descent_m = route.duration_s = None
    route.bbox = (0, 0, 0, 0)
    route.source_route_id = route.file_key = None
    route.photo_keys = []
    route.created_at = route.updated_at
    route.point_count = 0
    route.track.points_json = route.track.waypoints_json = "[]"


def _apply_write(route: StoredRoute, write: RouteWrite) -> None:
    route.name = write.name
    route.sport = write.sport
    route.description = write.description
    route.kind = write.kind
    route.distance_m = write.distance_m
    route.climb_m = write.climb_m
    route.descent_m = write.descent_m
    route.duration_s = write.duration_s
    route.bbox = write.bbox
    route.source_route_id = write.source_route_id
    route.created_at = write.created_at

    route.start_geohash = encode_geohash(write.points[0])
    route.point_count = len(write.points)
    route.track.points_json = POINTS_ADAPTER.dump_json(write.points).decode()
    route.track.waypoints_json = WAYPOINTS_ADAPTER.dump_json(write.waypoints).decode()

    route.photo_keys = claim_media(route.owner_id, write.photo_keys, MediaKind.PHOTO)
    has_file = write.file_key and claim_media(route.owner_id, [write.file_key], MediaKind.GPX)
    route.file_key = write.file_key if has_file else None
