from pydantic import Field

from lacet.geo.schemas import Coordinate, TrackPoint
from lacet.routes.enums import Sport
from lacet.schemas import NumericSchema


class SnapRequest(NumericSchema):
    start: Coordinate
    end: Coordinate
    sport: Sport


class SnappedLeg(NumericSchema):
    points: list[TrackPoint] = Field(
        description="At least 2, from the point of a way nearest `start` to that nearest `end`."
    )
    has_alpine_section: bool = Field(description="The leg uses a path rated T4 or above.")
