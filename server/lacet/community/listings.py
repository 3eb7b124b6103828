"""Keeps the search entry of a route consistent with the route."""

import polyline
from sqlalchemy import delete

from lacet.community.models import CommunityListing
from lacet.database import db
from lacet.geo.distance import Position, compute_distance_m
from lacet.geo.geohash import encode_geohash
from lacet.geo.track import simplify_line, subsample_items
from lacet.routes.enums import Visibility
from lacet.routes.models import StoredRoute
from lacet.routes.public_track import PublicTrack, build_public_track

# Relative to the diagonal of the bbox: about one point when the route fills a phone's screen.
PREVIEW_TOLERANCE_RATIO = 1 / 400
MAX_PREVIEW_STEP_COUNT = 300


def update_listing(route: StoredRoute) -> None:
    db.session.execute(delete(CommunityListing).where(CommunityListing.route_id == route.id))
    is_public = route.visibility is Visibility.PUBLIC and route.deleted_at is None
    if is_public and (track := build_public_track(route)):
        start = track.points[0]
        listing = CommunityListing(
            route_id=route.id,
            start_geohash=encode_geohash(start),
            start_lat=start.lat,
            start_lon=start.lon,
            sport=route.sport,
            distance_m=track.stats.distance_m,
            climb_m=track.stats.climb_m,
            descent_m=track.stats.descent_m,
            bbox=track.bbox,
            preview_polyline=_encode_preview(track),
        )
        db.session.add(listing)


def _encode_preview(track: PublicTrack) -> str:
    diagonal_m = compute_distance_m(Position(*track.bbox[:2]), Position(*track.bbox[2:]))
    positions = simplify_line(track.points, diagonal_m * PREVIEW_TOLERANCE_RATIO)
    return polyline.encode(subsample_items(positions, MAX_PREVIEW_STEP_COUNT))
