"""The only form of a track that may reach anyone but its owner."""

from dataclasses import dataclass

from lacet.geo.schemas import Bbox, TrackPoint
from lacet.geo.track import TrackStats, compute_bbox, compute_track_stats
from lacet.routes.content import load_track
from lacet.routes.models import StoredRoute
from lacet.routes.privacy_trim import trim_track
from lacet.routes.schemas import Waypoint


@dataclass(frozen=True)
class PublicTrack:
    points: list[TrackPoint]
    waypoints: list[Waypoint]
    stats: TrackStats
    bbox: Bbox


def build_public_track(route: StoredRoute) -> PublicTrack | None:
    """Remove timestamps and apply the privacy trim. Return None when the trim leaves nothing."""
    track = load_track(route)
    for point in track.points:
        point.t = None
    stats = TrackStats(route.distance_m, route.climb_m, route.descent_m)
    if route.is_privacy_trim_enabled:
        trimmed_track = trim_track(track, route.owner.privacy_trim_radius_m)
        if trimmed_track is None:
            return None
        track, stats = trimmed_track, compute_track_stats(trimmed_track.points)
    return PublicTrack(track.points, track.waypoints, stats, compute_bbox(track.points))
