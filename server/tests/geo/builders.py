import math

from lacet.geo.distance import METERS_PER_DEGREE, Position
from lacet.geo.schemas import TrackPoint

ORIGIN = Position(45.2, 6.1)


def build_point(
    east_m: float = 0, north_m: float = 0, origin: Position = ORIGIN, **fields: object
) -> TrackPoint:
    lat = origin.lat + north_m / METERS_PER_DEGREE
    lon = origin.lon + east_m / (METERS_PER_DEGREE * math.cos(math.radians(origin.lat)))
    return TrackPoint.model_validate({"lat": lat, "lon": math.remainder(lon, 360), **fields})


def build_northward_track(
    length_m: int = 2_000, step_m: int = 20, origin: Position = ORIGIN
) -> list[TrackPoint]:
    """A straight track that climbs 10 % from 1,000 m."""
    return [
        build_point(0, north_m, origin, ele=1_000 + north_m / 10)
        for north_m in range(0, length_m + 1, step_m)
    ]
