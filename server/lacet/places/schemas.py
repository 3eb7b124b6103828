from pydantic import Field

from lacet.geo.distance import Position
from lacet.geo.schemas import Latitude, Longitude
from lacet.places.enums import PlaceKind
from lacet.schemas import Omittable, Schema

MAX_QUERY_LENGTH = 100


class PlaceQuery(Schema):
    q: str = Field(max_length=MAX_QUERY_LENGTH)
    lat: Omittable[Latitude] = Field(default=None, description="The map's centre, with `lon`.")
    lon: Omittable[Longitude] = None

    @property
    def center(self) -> Position | None:
        return None if self.lat is None or self.lon is None else Position(self.lat, self.lon)


class Place(Schema):
    id: str
    name: str
    kind: PlaceKind
    lat: Latitude
    lon: Longitude
    elevation_m: int | None


class PlaceResults(Schema):
    places: list[Place]
