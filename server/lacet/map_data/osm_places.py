"""Reads the named settlements, summits, cols, refuges and lakes of an OSM extract."""

import re
from collections.abc import Iterator

import osmium
import shapely
from osmium.osm import Area, Node, TagList

from lacet.geo.distance import Position
from lacet.places.enums import PlaceKind
from lacet.places.indexing import SourcePlace

# The first tag that an object has gives its kind.
KIND_BY_TAG = {
    ("place", "city"): PlaceKind.TOWN,
    ("place", "town"): PlaceKind.TOWN,
    ("place", "village"): PlaceKind.VILLAGE,
    ("natural", "peak"): PlaceKind.SUMMIT,
    ("natural", "volcano"): PlaceKind.SUMMIT,
    ("natural", "saddle"): PlaceKind.COL,
    ("mountain_pass", "yes"): PlaceKind.COL,
    ("tourism", "alpine_hut"): PlaceKind.REFUGE,
    ("tourism", "wilderness_hut"): PlaceKind.REFUGE,
    ("shelter_type", "basic_hut"): PlaceKind.REFUGE,
    ("natural", "water"): PlaceKind.LAKE,
    ("place", "hamlet"): PlaceKind.HAMLET,
    ("place", "suburb"): PlaceKind.LOCALITY,
    ("place", "isolated_dwelling"): PlaceKind.LOCALITY,
    ("place", "locality"): PlaceKind.LOCALITY,
}
LAKE_WATER_TYPES = {None, "lake", "reservoir", "pond", "lagoon"}
NAME_KEYS = ("name:fr", "name", "alt_name")

# Contributors write "2317", "2317m" and "2402,00 m.".
ELEVATION_PATTERN = re.compile(r"(-?\d{1,4}(?:[.,]\d+)?) ?(?:m\.?)?")
POPULATION_PATTERN = re.compile(r"(\d{1,9})")


def read_places(processor: osmium.FileProcessor) -> Iterator[SourcePlace]:
    filters = [osmium.filter.KeyFilter("name"), osmium.filter.TagFilter(*KIND_BY_TAG)]
    processor.with_areas(*filters)
    for tag_filter in filters:
        processor.with_filter(tag_filter)

    for entity in processor:
        if isinstance(entity, Node | Area) and (place := _build_place(entity)):
            yield place


def _build_place(entity: Node | Area) -> SourcePlace | None:
    tags = entity.tags
    kind = _get_kind(tags)
    position = _compute_position(entity)
    if kind is None or position is None:
        return None

    name, *alternative_names = (tags[key] for key in NAME_KEYS if key in tags)
    return SourcePlace(
        id=_format_osm_id(entity),
        name=name,
        alternative_names=tuple(alternative_names),
        kind=kind,
        lat=position.lat,
        lon=position.lon,
        elevation_m=_parse_number(tags.get("ele"), ELEVATION_PATTERN),
        population=_parse_number(tags.get("population"), POPULATION_PATTERN),
    )


def _get_kind(tags: TagList) -> PlaceKind | None:
    kind = next(kind for (key, value), kind in KIND_BY_TAG.items() if tags.get(key) == value)
    if kind is PlaceKind.LAKE and tags.get("water") not in LAKE_WATER_TYPES:
        return None
    return kind


def _compute_position(entity: Node | Area) -> Position | None:
    """Return None for an area whose outline is broken."""
    if isinstance(entity, Node):
        return Position(entity.lat, entity.lon)
    polygons = [
        shapely.Polygon([(node.lon, node.lat) for node in ring]) for ring in entity.outer_rings()
    ]
    if not polygons:
        return None
    point = max(polygons, key=lambda polygon: polygon.area).representative_point()
    return Position(point.y, point.x)


def _format_osm_id(entity: Node | Area) -> str:
    if isinstance(entity, Node):
        return f"node/{entity.id}"
    return f"{'way' if entity.from_way() else 'relation'}/{entity.orig_id()}"


def _parse_number(value: str | None, pattern: re.Pattern[str]) -> int | None:
    match = pattern.fullmatch(value or "")
    return round(float(match[1].replace(",", "."))) if match else None
