from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, Field, PlainSerializer

from lacet.schemas import NumericSchema, Omittable

# Wide enough for the placeholder values of some GPS receivers, such as -32768.
MAX_ELEVATION_M = 100_000


def _convert_to_utc(timestamp: datetime) -> datetime:
    try:
        return timestamp.astimezone(UTC)
    except OverflowError as error:
        raise ValueError("year must be between 1 and 9999 in UTC") from error


def _format_timestamp(timestamp: datetime) -> str:
    """Match JavaScript's `toISOString`, so that a device reads back exactly what it wrote."""
    return timestamp.isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(_convert_to_utc),
    PlainSerializer(_format_timestamp, when_used="json"),
]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Elevation = Annotated[float, Field(ge=-MAX_ELEVATION_M, le=MAX_ELEVATION_M)]

Bbox = tuple[Latitude, Longitude, Latitude, Longitude]
"""(min_lat, min_lon, max_lat, max_lon)"""


class Coordinate(NumericSchema):
    lat: Latitude
    lon: Longitude


class TrackPoint(Coordinate):
    ele: Omittable[Elevation] = None
    t: Omittable[Timestamp] = None
    is_segment_start: Omittable[bool] = None
