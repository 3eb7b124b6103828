from pydantic import Field

from lacet.geo.schemas import Coordinate
from lacet.routes.schemas import MAX_POINT_COUNT
from lacet.schemas import NumericSchema


class ElevationRequest(NumericSchema):
    points: list[Coordinate] = Field(max_length=MAX_POINT_COUNT, fail_fast=True)


class Elevations(NumericSchema):
    elevations: list[float | None] = Field(
        description="In metres, in the order of `points`; null where there is no data."
    )
