"""Turns a path through the graph into the points of a leg."""

from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.ops import substring

from lacet.snapping.edges import Edges
from lacet.snapping.graph import Section
from lacet.snapping.projection import LocalProjection

SIMPLIFICATION_TOLERANCE_M = 0.5
# A straight way still gets points this often, so that its profile follows the terrain.
MAX_POINT_SPACING_M = 40
# About 0.1 m.
COORDINATE_DECIMALS = 6
# A leg that starts on a junction can touch any edge of that junction without using it.
MIN_ALPINE_LENGTH_M = 1


class LegGeometry(NamedTuple):
    lon_lats: NDArray[np.float64]
    distances_m: NDArray[np.float64]
    """From the start of the leg to each point."""
    is_off_ground: NDArray[np.bool_]
    """True for each point inside a bridge or a tunnel."""
    has_alpine_section: bool


def build_leg_geometry(
    edges: Edges, sections: list[Section], projection: LocalProjection
) -> LegGeometry:
    path_edges = edges.select(np.array([section.edge_index for section in sections]))
    lines = _cut_lines(projection.project_edges(path_edges), sections)
    alpine_length_m = shapely.length(lines[path_edges.records["is_alpine"]]).sum()

    lines = shapely.simplify(lines, SIMPLIFICATION_TOLERANCE_M, preserve_topology=False)
    lines = shapely.segmentize(lines, MAX_POINT_SPACING_M)
    points_m, section_indexes = shapely.get_coordinates(lines, return_index=True)
    lon_lats = projection.unproject_points(points_m).round(COORDINATE_DECIMALS)

    kept_indexes = _list_distinct_point_indexes(lon_lats)
    steps_m = np.linalg.norm(np.diff(points_m[kept_indexes], axis=0), axis=1)
    is_off_ground = path_edges.records["is_bridge_or_tunnel"][section_indexes]
    return LegGeometry(
        lon_lats=lon_lats[kept_indexes],
        distances_m=np.cumulative_sum(steps_m, include_initial=True),
        is_off_ground=np.logical_and.reduceat(is_off_ground, kept_indexes),
        has_alpine_section=bool(alpine_length_m >= MIN_ALPINE_LENGTH_M),
    )


def level_bridges_and_tunnels(
    leg: LegGeometry, terrain_elevations_m: NDArray[np.float64]
) -> NDArray[np.float64]:
    """Replace the terrain under a bridge or over a tunnel with a constant slope."""
    is_on_ground = ~leg.is_off_ground
    if not is_on_ground.any():
        return terrain_elevations_m
    slope_elevations_m = np.interp(
        leg.distances_m, leg.distances_m[is_on_ground], terrain_elevations_m[is_on_ground]
    )
    return np.where(is_on_ground, terrain_elevations_m, slope_elevations_m)


def _cut_lines(edge_lines: NDArray[np.object_], sections: list[Section]) -> NDArray[np.object_]:
    """Orient each line. Only the first and the last section can cover part of an edge."""
    is_backward = [section.to_fraction < section.from_fraction for section in sections]
    lines = np.where(is_backward, shapely.reverse(edge_lines), edge_lines)
    for index in (0, -1):
        _, from_fraction, to_fraction = sections[index]
        lines[index] = substring(edge_lines[index], from_fraction, to_fraction, normalized=True)
    return lines


def _list_distinct_point_indexes(lon_lats: NDArray[np.float64]) -> NDArray[np.intp]:
    """Drop consecutive duplicates, but keep a start and an end on a leg of zero length."""
    is_distinct = np.diff(lon_lats, axis=0, prepend=np.nan).any(axis=1)
    indexes = np.flatnonzero(is_distinct)
    return indexes if len(indexes) > 1 else np.repeat(indexes, 2)
