"""Statistics and simplification of a track. The step onto a segment start counts for nothing."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate, pairwise
from typing import TypeVar

from shapely import LineString

from lacet.geo.distance import METERS_PER_DEGREE, LatLon, Position, compute_distance_m
from lacet.geo.schemas import Bbox, TrackPoint

T = TypeVar("T")

ELEVATION_HYSTERESIS_M = 3


@dataclass(frozen=True)
class TrackStats:
    """`climb_m` and `descent_m` are None when elevations are missing."""

    distance_m: float
    climb_m: float | None
    descent_m: float | None


def split_segments(points: Sequence[TrackPoint]) -> list[list[TrackPoint]]:
    segments: list[list[TrackPoint]] = []
    for point in points:
        if point.is_segment_start or not segments:
            segments.append([])
        segments[-1].append(point)
    return segments


def compute_cumulative_distances_m(points: Sequence[TrackPoint]) -> list[float]:
    step_distances_m = (
        0.0 if end.is_segment_start else compute_distance_m(start, end)
        for start, end in pairwise(points)
    )
    return list(accumulate(step_distances_m, initial=0.0))


def compute_track_stats(points: Sequence[TrackPoint]) -> TrackStats:
    distance_m = compute_cumulative_distances_m(points)[-1]
    if any(point.ele is None for point in points):
        return TrackStats(distance_m, climb_m=None, descent_m=None)
    steps_m = [
        step_m for segment in split_segments(points) for step_m in _list_elevation_steps_m(segment)
    ]
    return TrackStats(
        distance_m,
        climb_m=sum(step_m for step_m in steps_m if step_m > 0),
        descent_m=sum(-step_m for step_m in steps_m if step_m < 0),
    )


def _list_elevation_steps_m(segment: Sequence[TrackPoint]) -> list[float]:
    """Measure hysteresis from the last accepted elevation, so that small steps accumulate."""
    accepted_m, *elevations_m = (point.ele for point in segment if point.ele is not None)
    steps_m = []
    for elevation_m in elevations_m:
        if abs(elevation_m - accepted_m) > ELEVATION_HYSTERESIS_M:
            steps_m.append(elevation_m - accepted_m)
            accepted_m = elevation_m
    return steps_m


def compute_bbox(points: Sequence[LatLon]) -> Bbox:
    lats = [point.lat for point in points]
    lons = [point.lon for point in points]
    return min(lats), min(lons), max(lats), max(lons)


def simplify_line(points: Sequence[LatLon], tolerance_m: float) -> list[Position]:
    """Apply Douglas-Peucker to at least 2 points, in a local equirectangular projection."""
    lon_scale = math.cos(math.radians(points[0].lat))
    line = LineString([(point.lon * lon_scale, point.lat) for point in points])
    simplified = line.simplify(tolerance_m / METERS_PER_DEGREE, preserve_topology=False)
    return [Position(lat=y, lon=x / lon_scale) for x, y in simplified.coords]


def subsample_items(items: Sequence[T], max_step_count: int) -> list[T]:
    """Keep at most `max_step_count` + 1 evenly spaced items, the first and last among them."""
    stride = max(1, math.ceil((len(items) - 1) / max_step_count))
    return [*items[:-1:stride], *items[-1:]]
