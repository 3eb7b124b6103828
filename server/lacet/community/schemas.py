from uuid import UUID

from pydantic import Field

from lacet.geo.geohash import GEOHASH_LENGTH
from lacet.geo.schemas import Bbox, Coordinate, TrackPoint
from lacet.routes.enums import RouteKind, Sport
from lacet.routes.schemas import Length, Waypoint
from lacet.schemas import Omittable, Schema

MAX_PAGE = 10_000


class CommunityQuery(Schema):
    geohash: str = Field(
        pattern=f"^[0-9b-hjkmnp-z]{{1,{GEOHASH_LENGTH}}}$", description="The center of the search."
    )
    sport: Omittable[Sport] = None
    min_km: Omittable[Length] = None
    max_km: Omittable[Length] = None
    min_climb: Omittable[Length] = None
    max_climb: Omittable[Length] = None
    page: int = Field(default=1, ge=1, le=MAX_PAGE)


class Author(Schema):
    display_name: str | None
    photo_path: str | None


class PublicRouteBase(Schema):
    id: UUID
    name: str
    sport: Sport
    kind: RouteKind
    distance_m: float
    climb_m: float | None
    descent_m: float | None
    bbox: Bbox
    author: Author
    is_own: bool


class CommunityRouteSummary(PublicRouteBase):
    start: Coordinate
    preview_polyline: str = Field(description="Google's encoded polyline format, precision 5.")
    distance_from_search_m: float


class CommunityPage(Schema):
    routes: list[CommunityRouteSummary]
    has_more: bool


class PublicRoute(PublicRouteBase):
    """A route as others see it: trimmed, with no timestamps, original file or share token."""

    description: str
    points: list[TrackPoint]
    waypoints: list[Waypoint]
    photo_paths: list[str]
