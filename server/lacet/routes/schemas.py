from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from lacet.errors import ErrorCode
from lacet.geo.schemas import Bbox, Coordinate, Timestamp, TrackPoint
from lacet.media.schemas import MediaKey
from lacet.routes.enums import RouteKind, Sport, Visibility
from lacet.schemas import Omittable, Schema

MIN_POINT_COUNT = 2
MAX_POINT_COUNT = 20_000
MAX_NAME_LENGTH = 80
MAX_DESCRIPTION_LENGTH = 2_000
MAX_PHOTO_COUNT = 10
MAX_EDIT_ID_COUNT = 5_000
MAX_LENGTH_M = 100_000_000
MAX_JAVASCRIPT_INTEGER = 2**53 - 1

Length = Annotated[float, Field(ge=0, le=MAX_LENGTH_M)]
EditIds = Annotated[
    list[UUID],
    Field(
        min_length=1,
        max_length=MAX_EDIT_ID_COUNT,
        fail_fast=True,
        description="The last synced edit id, if any, then one new id for each local change.",
    ),
]


class Waypoint(Coordinate):
    index: int = Field(ge=0, description="The waypoint's index in `points`.")
    snapped: bool = Field(description="Whether the leg that ends here follows trails.")
    has_alpine_section: Omittable[bool] = Field(
        default=None, description="Whether that leg uses a path graded T4 or above."
    )


class RouteVersion(Schema):
    updated_at: Timestamp
    visibility: Visibility
    is_privacy_trim_enabled: bool
    content_edit_ids: EditIds
    visibility_edit_ids: EditIds


class RouteDeletion(RouteVersion):
    """Deletion is a content change, so it can win or lose a conflict like any other."""


class RouteWrite(RouteVersion):
    name: str = Field(min_length=1, max_length=MAX_NAME_LENGTH)
    sport: Sport
    description: str = Field(max_length=MAX_DESCRIPTION_LENGTH)
    kind: RouteKind
    points: list[TrackPoint] = Field(
        min_length=MIN_POINT_COUNT, max_length=MAX_POINT_COUNT, fail_fast=True
    )
    waypoints: list[Waypoint] = Field(max_length=MAX_POINT_COUNT, fail_fast=True)
    distance_m: Length
    climb_m: Length | None
    descent_m: Length | None
    duration_s: Annotated[float, Field(ge=0)] | None
    bbox: Bbox
    source_route_id: UUID | None
    file_key: MediaKey | None
    photo_keys: list[MediaKey] = Field(max_length=MAX_PHOTO_COUNT)
    created_at: Timestamp

    @model_validator(mode="after")
    def _validate_waypoint_indexes(self) -> Self:
        indexes = [waypoint.index for waypoint in self.waypoints]
        if indexes != sorted(indexes) or any(index >= len(self.points) for index in indexes):
            raise ValueError(f"waypoint indexes must be ascending and below {len(self.points)}")
        return self

    @model_validator(mode="after")
    def _validate_bbox_order(self) -> Self:
        min_lat, min_lon, max_lat, max_lon = self.bbox
        if min_lat > max_lat or min_lon > max_lon:
            raise ValueError("bbox must be [minLat, minLon, maxLat, maxLon]")
        return self


RouteChange = RouteWrite | RouteDeletion


class Route(RouteWrite):
    """The owner's view. A tombstone (`deleted`) has no track or media, and may have no name."""

    name: str
    points: list[TrackPoint]
    id: UUID
    owner_id: UUID
    revision: int
    start_geohash: str
    conflict_route_id: UUID | None
    share_token: str | None
    deleted: bool


class RouteConflict(Schema):
    code: ErrorCode
    message: str
    current_route: Route


class RouteChangesQuery(Schema):
    since: int = Field(default=0, ge=0, le=MAX_JAVASCRIPT_INTEGER)


class RouteChanges(Schema):
    routes: list[Route]
    cursor: int
    has_more: bool
