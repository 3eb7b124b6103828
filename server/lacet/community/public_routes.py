"""Builds what a viewer receives of a route, from the community or through a share link."""

from uuid import UUID

from flask import url_for
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from lacet.community.schemas import Author, PublicRoute
from lacet.database import db
from lacet.errors import ErrorCode, ServiceError
from lacet.routes.access import Viewer, build_visibility_condition
from lacet.routes.models import StoredRoute
from lacet.routes.public_track import build_public_track


class RouteNotAvailableError(ServiceError):
    """The same for an unknown, private or deleted route, so that it reveals nothing."""

    def __init__(self) -> None:
        super().__init__(ErrorCode.ROUTE_NOT_AVAILABLE, "the route is not available")


def get_public_route(viewer: Viewer, route_id: UUID | None = None) -> PublicRoute:
    """Return route `route_id`, or by default the route that `viewer.share_token` opens."""
    statement = (
        select(StoredRoute)
        .where(build_visibility_condition(viewer))
        .options(joinedload(StoredRoute.owner), joinedload(StoredRoute.track))
    )
    if viewer.share_token is None:
        statement = statement.where(StoredRoute.id == route_id)
    route = db.session.scalar(statement)
    if route is None or (track := build_public_track(route)) is None:
        raise RouteNotAvailableError
    return PublicRoute(
        id=route.id,
        name=route.name,
        sport=route.sport,
        kind=route.kind,
        description=route.description,
        points=track.points,
        waypoints=track.waypoints,
        distance_m=track.stats.distance_m,
        climb_m=track.stats.climb_m,
        descent_m=track.stats.descent_m,
        bbox=track.bbox,
        photo_paths=[_build_photo_path(key, viewer) for key in route.photo_keys],
        author=build_author(route.owner.display_name, route.owner.photo_key, viewer),
        is_own=route.owner_id == viewer.user_id,
    )


def build_author(display_name: str | None, photo_key: str | None, viewer: Viewer) -> Author:
    photo_path = _build_photo_path(photo_key, viewer) if photo_key else None
    return Author(display_name=display_name, photo_path=photo_path)


def _build_photo_path(key: str, viewer: Viewer) -> str:
    if viewer.share_token is None:
        return url_for("media.get_media", key=key)
    return url_for("sharing.get_share_photo", token=viewer.share_token, key=key)
