"""JSON of the owner's routes. Stored tracks are embedded as they are, without being parsed."""

import orjson

from lacet.routes.models import StoredRoute
from lacet.routes.schemas import Route


def build_route_without_track(route: StoredRoute) -> Route:
    is_deleted = route.deleted_at is not None
    return Route(
        id=route.id,
        owner_id=route.owner_id,
        revision=route.revision,
        conflict_route_id=route.conflict_route_id,
        content_edit_ids=[route.content_edit_id],
        name=route.name,
        sport=route.sport,
        description=route.description,
        kind=route.kind,
        points=[],
        waypoints=[],
        distance_m=route.distance_m,
        climb_m=route.climb_m,
        descent_m=route.descent_m,
        duration_s=route.duration_s,
        bbox=route.bbox,
        start_geohash=route.start_geohash,
        source_route_id=route.source_route_id,
        file_key=None if is_deleted else route.file_key,
        photo_keys=[] if is_deleted else route.photo_keys,
        created_at=route.created_at,
        updated_at=route.updated_at,
        deleted=is_deleted,
        visibility_edit_ids=[route.visibility_edit_id],
        visibility=route.visibility,
        is_privacy_trim_enabled=route.is_privacy_trim_enabled,
        share_token=route.share_token,
    )


def serialize_route(route: StoredRoute) -> dict[str, object]:
    """Return a `Route` for `jsonify`, whose orjson provider copies each fragment verbatim."""
    body = build_route_without_track(route).model_dump(mode="json")
    if route.deleted_at is None:
        body["points"] = orjson.Fragment(route.track.points_json)
        body["waypoints"] = orjson.Fragment(route.track.waypoints_json)
    return body
