from lacet.elevation.service import round_elevations, sample_elevations
from lacet.errors import ErrorCode, ServiceError
from lacet.geo.distance import compute_distance_m
from lacet.geo.schemas import TrackPoint
from lacet.snapping.candidates import find_candidates
from lacet.snapping.cells import list_corridor_cell_ids
from lacet.snapping.geometry import LegGeometry, build_leg_geometry, level_bridges_and_tunnels
from lacet.snapping.graph import Graph
from lacet.snapping.limits import MAX_SNAP_DISTANCE_M
from lacet.snapping.projection import LocalProjection
from lacet.snapping.schemas import SnappedLeg, SnapRequest
from lacet.snapping.storage import load_edges

# The corridors that are searched in turn: the detour, beyond the straight line, that each holds.
CORRIDOR_DETOURS_M = (4_000, 20_000)
# A leg that leaves a corridor is about this much longer than straight lines that would.
TYPICAL_SINUOSITY = 1.5
# Candidates this close to the nearest one, such as the edges of one junction, are as good.
NEAREST_TOLERANCE_M = 0.5


def snap_leg(request: SnapRequest) -> SnappedLeg:
    leg = _find_leg(request)
    elevations_m = level_bridges_and_tunnels(leg, sample_elevations(leg.lon_lats))
    points = zip(leg.lon_lats.tolist(), round_elevations(elevations_m), strict=True)
    return SnappedLeg(
        points=[TrackPoint(lat=lat, lon=lon, ele=ele) for (lon, lat), ele in points],
        has_alpine_section=leg.has_alpine_section,
    )


def _find_leg(request: SnapRequest) -> LegGeometry:
    """Widen the corridor as long as a better leg is likely to lie outside it."""
    leg = None
    for detour_m in CORRIDOR_DETOURS_M:
        max_length_m = compute_distance_m(request.start, request.end) + detour_m
        leg, joins_nearest_ways = _search_corridor(request, max_length_m)
        is_short = leg is not None and leg.distances_m[-1] <= TYPICAL_SINUOSITY * max_length_m
        if is_short and joins_nearest_ways:
            break
    if leg is None:
        raise ServiceError(ErrorCode.SNAP_NO_CONNECTION, "no way connects start to end")
    return leg


def _search_corridor(request: SnapRequest, max_length_m: float) -> tuple[LegGeometry | None, bool]:
    """Return the best leg, if any, and whether both its ends are on the nearest way."""
    edges = load_edges(list_corridor_cell_ids(request.start, request.end, max_length_m))
    graph = Graph(edges, request.sport)
    starts = find_candidates(edges, graph.is_edge_usable, request.start)
    ends = find_candidates(edges, graph.is_edge_usable, request.end)
    if not starts or not ends:
        raise ServiceError(
            ErrorCode.SNAP_NO_WAY_NEARBY,
            f"no way within {MAX_SNAP_DISTANCE_M} m of {'end' if starts else 'start'}",
        )

    sections = graph.find_path(starts, ends)
    if sections is None:
        return None, False
    start, end = starts[sections[0].edge_index], ends[sections[-1].edge_index]
    return (
        build_leg_geometry(edges, sections, LocalProjection(request.start)),
        max(start.extra_distance_m, end.extra_distance_m) <= NEAREST_TOLERANCE_M,
    )
