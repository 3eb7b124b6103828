"""Removes the parts of a track that would reveal where it starts and finishes."""

from bisect import bisect_left
from collections.abc import Callable, Iterator, Sequence
from typing import NamedTuple

from lacet.geo.distance import compute_distance_m
from lacet.geo.schemas import TrackPoint
from lacet.routes.schemas import MIN_POINT_COUNT, Waypoint

CUT_RESOLUTION_M = 25


class Track(NamedTuple):
    points: list[TrackPoint]
    waypoints: list[Waypoint]


def trim_track(track: Track, radius_m: float) -> Track | None:
    """Drop all that lies within `radius_m` of the start or the finish, also in mid-track.

    Return None when fewer than MIN_POINT_COUNT points remain.
    """
    endpoints = track.points[0], track.points[-1]

    def is_visible(point: TrackPoint) -> bool:
        return all(compute_distance_m(endpoint, point) > radius_m for endpoint in endpoints)

    visible_points = list(_iterate_visible_points(track.points, is_visible))
    if len(visible_points) < MIN_POINT_COUNT:
        return None
    source_indexes = [source_index for source_index, _ in visible_points]
    points = [point for _, point in visible_points]
    points[0] = points[0].model_copy(update={"is_segment_start": None})
    return Track(points, _remap_waypoints(track.waypoints, points, source_indexes))


def _iterate_visible_points(
    points: Sequence[TrackPoint], is_visible: Callable[[TrackPoint], bool]
) -> Iterator[tuple[float, TrackPoint]]:
    """Yield (index in `points`, point). A point inserted on a step has a fractional index."""
    visibilities = [is_visible(point) for point in points]
    for index in range(1, len(points)):
        start, end = points[index - 1], points[index]
        starts_segment = not visibilities[index - 1]
        is_drawn = not end.is_segment_start
        if is_drawn and starts_segment and (cut := _find_cut_point(start, end, is_visible)):
            yield index - 0.5, _start_segment(cut)
            starts_segment = False
        if visibilities[index]:
            yield index, _start_segment(end) if starts_segment else end
        elif is_drawn and not starts_segment and (cut := _find_cut_point(end, start, is_visible)):
            yield index - 0.5, cut


def _start_segment(point: TrackPoint) -> TrackPoint:
    return point.model_copy(update={"is_segment_start": True})


def _find_cut_point(
    hidden: TrackPoint, other: TrackPoint, is_visible: Callable[[TrackPoint], bool]
) -> TrackPoint | None:
    """Find where the step becomes visible, so that a long step is cut and not dropped."""
    step_distance_m = compute_distance_m(hidden, other)

    def build_candidate(offset_m: int) -> TrackPoint:
        return _interpolate_point(hidden, other, offset_m / step_distance_m)

    offsets_m = range(CUT_RESOLUTION_M, int(step_distance_m), CUT_RESOLUTION_M)
    # Even if visibility is not monotonic, bisection stops only on an offset that it found visible.
    index = bisect_left(offsets_m, True, key=lambda offset_m: is_visible(build_candidate(offset_m)))
    return build_candidate(offsets_m[index]) if index < len(offsets_m) else None


def _interpolate_point(start: TrackPoint, end: TrackPoint, fraction: float) -> TrackPoint:
    point = TrackPoint(
        lat=start.lat + (end.lat - start.lat) * fraction,
        lon=start.lon + (end.lon - start.lon) * fraction,
    )
    if start.ele is not None and end.ele is not None:
        point.ele = start.ele + (end.ele - start.ele) * fraction
    return point


def _remap_waypoints(
    waypoints: Sequence[Waypoint], points: Sequence[TrackPoint], source_indexes: Sequence[float]
) -> list[Waypoint]:
    """Move each waypoint to the next remaining point, so that the legs still span the track."""
    waypoints_by_index: dict[int, Waypoint] = {}
    for waypoint in waypoints:
        index = min(bisect_left(source_indexes, waypoint.index), len(points) - 1)
        position = {"index": index, "lat": points[index].lat, "lon": points[index].lon}
        waypoints_by_index.setdefault(index, waypoint.model_copy(update=position))
    return list(waypoints_by_index.values())
