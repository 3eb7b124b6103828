"""The grid that partitions the trail network, so that a leg loads only its surroundings."""

from collections import defaultdict
from collections.abc import Iterator
from itertools import product

import numpy as np

from lacet.geo.distance import METERS_PER_DEGREE, LatLon
from lacet.snapping.edges import UNITS_PER_DEGREE, Edges
from lacet.snapping.projection import LocalProjection

# About 1.6 × 2.2 km in France. Changing it requires a new import.
CELLS_PER_DEGREE = 50
COLUMN_COUNT = 360 * CELLS_PER_DEGREE
UNITS_PER_CELL = UNITS_PER_DEGREE // CELLS_PER_DEGREE
# The limit of Web Mercator maps. Nearer the poles, a corridor spans too many columns.
MAX_LATITUDE = 85


def group_edges_by_cell(edges: Edges) -> Iterator[tuple[int, Edges]]:
    """Yield (cell id, edges). An edge belongs to every cell that its bounds overlap."""
    south_west, north_east = edges.compute_bounds()
    cell_ranges = (np.hstack([south_west, north_east]) // UNITS_PER_CELL).tolist()

    edge_indexes_by_cell: defaultdict[int, list[int]] = defaultdict(list)
    for edge_index, (west, south, east, north) in enumerate(cell_ranges):
        for column, row in product(range(west, east + 1), range(south, north + 1)):
            edge_indexes_by_cell[_compute_cell_id(column, row)].append(edge_index)

    for cell_id, edge_indexes in edge_indexes_by_cell.items():
        yield cell_id, edges.select(np.array(edge_indexes))


def list_corridor_cell_ids(start: LatLon, end: LatLon, max_length_m: float) -> list[int]:
    """Return the cells that a line of `max_length_m` from `start` to `end` can reach."""
    if abs(start.lat) + max_length_m / METERS_PER_DEGREE > MAX_LATITUDE:
        return []

    projection = LocalProjection(start)
    foci_m = projection.project_points([(start.lon, start.lat), (end.lon, end.lat)])
    center_m = foci_m.mean(axis=0)
    bounds = projection.unproject_points([center_m - max_length_m / 2, center_m + max_length_m / 2])
    (west, south), (east, north) = np.floor(bounds * CELLS_PER_DEGREE).astype(int)
    cells = np.mgrid[west : east + 1, south : north + 1].reshape(2, -1).T

    south_west_m = projection.project_points(cells / CELLS_PER_DEGREE)
    north_east_m = projection.project_points((cells + 1) / CELLS_PER_DEGREE)
    start_distances_m, end_distances_m = (
        np.linalg.norm(np.clip(focus_m, south_west_m, north_east_m) - focus_m, axis=1)
        for focus_m in foci_m
    )
    reachable_cells = cells[start_distances_m + end_distances_m <= max_length_m]
    return [_compute_cell_id(column, row) for column, row in reachable_cells.tolist()]


def _compute_cell_id(column: int, row: int) -> int:
    return row * COLUMN_COUNT + column
