import shapely

from lacet.routes.enums import Sport
from lacet.snapping.schemas import SnappedLeg, SnapRequest
from tests.geo.builders import build_point
from tests.map_data.builders import PROJECTION, Offset


def build_snap_request(start: Offset, end: Offset, sport: Sport = Sport.HIKE) -> SnapRequest:
    return SnapRequest(start=build_point(*start), end=build_point(*end), sport=sport)


def list_corners(leg: SnappedLeg) -> list[Offset]:
    """Return the leg's ends and turns, to the metre."""
    offsets = PROJECTION.project_points([(point.lon, point.lat) for point in leg.points])
    corners = shapely.LineString(offsets).simplify(1).coords
    return [(round(east), round(north)) for east, north in corners]
