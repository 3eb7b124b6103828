"""The points of the network on which a leg can start or end."""

from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray

from lacet.geo.distance import LatLon
from lacet.snapping.edges import UNITS_PER_DEGREE, Edges
from lacet.snapping.limits import MAX_SNAP_DISTANCE_M
from lacet.snapping.projection import LocalProjection


class Candidate(NamedTuple):
    """The point of one edge that is nearest to a tapped position."""

    fraction: float
    """0 at the edge's first point, 1 at its last."""
    extra_distance_m: float
    """How much farther from the position it is than the nearest candidate."""


def find_candidates(
    edges: Edges, is_usable: NDArray[np.bool_], position: LatLon
) -> dict[int, Candidate]:
    """Return a candidate by edge index, for each usable edge within MAX_SNAP_DISTANCE_M."""
    projection = LocalProjection(position)
    first_points = edges.points.take(edges.first_point_indexes, axis=0)
    east_m, north_m = projection.project_points(first_points / UNITS_PER_DEGREE).T
    # No point of an edge is farther from its first point than its length.
    is_in_reach = east_m**2 + north_m**2 <= (edges.records["length_m"] + MAX_SNAP_DISTANCE_M) ** 2
    edge_indexes = np.flatnonzero(is_in_reach & is_usable)
    if len(edge_indexes) == 0:
        return {}

    lines = projection.project_edges(edges.select(edge_indexes))
    origin = shapely.Point(0, 0)
    distances_m = shapely.distance(lines, origin)
    fractions = shapely.line_locate_point(lines, origin, normalized=True)
    min_distance_m = distances_m.min()
    return {
        int(edge_index): Candidate(float(fraction), float(distance_m - min_distance_m))
        for edge_index, fraction, distance_m in zip(
            edge_indexes, fractions, distances_m, strict=True
        )
        if distance_m <= MAX_SNAP_DISTANCE_M
    }
