"""Great-circle distances, in Python and in SQL."""

import math
from typing import NamedTuple, Protocol

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, bindparam, func

EARTH_RADIUS_M = 6_371_008.8
METERS_PER_DEGREE = math.radians(EARTH_RADIUS_M)


class LatLon(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lon(self) -> float: ...


class Position(NamedTuple):
    lat: float
    lon: float


def compute_distance_m(start: LatLon, end: LatLon) -> float:
    haversine = (
        math.sin(math.radians(end.lat - start.lat) / 2) ** 2
        + math.cos(math.radians(start.lat))
        * math.cos(math.radians(end.lat))
        * math.sin(math.radians(end.lon - start.lon) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * math.asin(math.sqrt(min(haversine, 1)))


def build_distance_expression(
    lat: SQLColumnExpression[float], lon: SQLColumnExpression[float]
) -> ColumnElement[float]:
    """Return `compute_distance_m` in SQL, from the parameters `center_lat` and `center_lon`."""
    center_lat = bindparam("center_lat", type_=Double[float]())
    center_lon = bindparam("center_lon", type_=Double[float]())
    lat_term = func.power(func.sind((lat - center_lat) * 0.5), 2)
    lon_term = func.power(func.sind((lon - center_lon) * 0.5), 2)
    haversine = lat_term + func.cosd(lat) * func.cosd(center_lat) * lon_term
    half_angle: ColumnElement[float] = func.asin(func.sqrt(func.least(haversine, 1)), type_=Double)
    return half_angle * (2 * EARTH_RADIUS_M)


def compute_bbox_around(center: LatLon, radius_m: float) -> tuple[float, float, float, float]:
    """Return the (min_lat, min_lon, max_lat, max_lon) that contains the circle.

    Longitudes are not wrapped: they exceed ±180 when the circle crosses the antimeridian.
    """
    lat_delta = radius_m / METERS_PER_DEGREE
    min_lat, max_lat = center.lat - lat_delta, center.lat + lat_delta
    if min_lat <= -90 or max_lat >= 90:
        return max(min_lat, -90), -180, min(max_lat, 90), 180
    lon_delta = math.degrees(
        math.asin(math.sin(math.radians(lat_delta)) / math.cos(math.radians(center.lat)))
    )
    return min_lat, center.lon - lon_delta, max_lat, center.lon + lon_delta
