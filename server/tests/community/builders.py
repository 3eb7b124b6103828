from lacet.geo.distance import Position
from lacet.geo.geohash import encode_geohash
from tests.devices import SimulatedDevice
from tests.geo.builders import ORIGIN
from tests.responses import Json, read_json


def search_community(device: SimulatedDevice, center: Position = ORIGIN, **query: object) -> Json:
    return read_json(device.get("/community", geohash=encode_geohash(center), **query))
