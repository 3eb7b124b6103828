from dataclasses import replace
from typing import Any
from uuid import uuid4

from lacet.map_data.regions import update_map_data
from lacet.places.enums import PlaceKind
from lacet.places.indexing import SourcePlace, replace_places


def build_place(name: str, **overrides: Any) -> SourcePlace:  # noqa: ANN401  # Any field's value.
    place = SourcePlace(id=uuid4().hex, name=name, kind=PlaceKind.VILLAGE, lat=45, lon=6)
    return replace(place, **overrides)


def index_places(*places: SourcePlace, region: str = "test") -> None:
    with update_map_data():
        replace_places(region, places)
