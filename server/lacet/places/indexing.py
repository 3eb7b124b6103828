"""Writes a region's places to the search index."""

import math
from collections.abc import Iterable
from dataclasses import dataclass

from sqlalchemy import delete, text

from lacet.database import db
from lacet.map_data.bulk_transfer import copy_rows
from lacet.places.enums import PlaceKind
from lacet.places.lexemes import MAJOR_PLACE_LEXEME, build_area_lexeme, build_full_name_lexeme
from lacet.places.models import IndexedPlace
from lacet.places.text import list_indexed_words, normalize_name

IMPORTANCE_BY_KIND = {
    PlaceKind.TOWN: 0.6,
    PlaceKind.VILLAGE: 0.35,
    PlaceKind.SUMMIT: 0.3,
    PlaceKind.REFUGE: 0.35,
    PlaceKind.LAKE: 0.3,
    PlaceKind.COL: 0.3,
    PlaceKind.HAMLET: 0.15,
    PlaceKind.LOCALITY: 0.0,
}
MINOR_KINDS = {PlaceKind.HAMLET, PlaceKind.LOCALITY}

# A population or a summit's height adds importance, up to this much at these values.
MAX_SIZE_IMPORTANCE = 0.4
MAX_RANKED_POPULATION = 1_000_000
MAX_RANKED_ELEVATION_M = 4_800


@dataclass(frozen=True)
class SourcePlace:
    id: str
    name: str
    kind: PlaceKind
    lat: float
    lon: float
    elevation_m: int | None = None
    population: int | None = None
    alternative_names: tuple[str, ...] = ()


def replace_places(region: str, places: Iterable[SourcePlace]) -> int:
    """Replace the places of `region` in the current transaction and return their count."""
    db.session.execute(delete(IndexedPlace).where(IndexedPlace.region == region))
    place_count = copy_rows(
        "COPY places (region, source_id, name, normalized_name, lexemes, kind, lat, lon,"
        " elevation_m, importance) FROM STDIN",
        (_build_row(region, place) for place in places),
    )
    db.session.execute(
        text(
            "INSERT INTO place_words"
            " SELECT DISTINCT word FROM places, unnest(tsvector_to_array(lexemes)) AS word"
            " WHERE region = :region AND NOT starts_with(word, '_')"
            " ON CONFLICT DO NOTHING"
        ),
        {"region": region},
    )
    db.session.execute(text("ANALYZE places, place_words"))
    return place_count


def _build_row(region: str, place: SourcePlace) -> tuple[object, ...]:
    return (
        region,
        place.id,
        place.name,
        normalize_name(place.name),
        " ".join(_list_lexemes(place)),
        place.kind.value,
        place.lat,
        place.lon,
        place.elevation_m,
        IMPORTANCE_BY_KIND[place.kind] + MAX_SIZE_IMPORTANCE * _compute_relative_size(place),
    )


def _list_lexemes(place: SourcePlace) -> set[str]:
    lexemes = {build_area_lexeme(place) if place.kind in MINOR_KINDS else MAJOR_PLACE_LEXEME}
    for name in (place.name, *place.alternative_names):
        lexemes |= {*list_indexed_words(name), build_full_name_lexeme(normalize_name(name))}
    return lexemes


def _compute_relative_size(place: SourcePlace) -> float:
    """Return a value from 0 to 1."""
    if place.kind is PlaceKind.SUMMIT:
        size = (place.elevation_m or 0) / MAX_RANKED_ELEVATION_M
    else:
        size = math.log(max(place.population or 0, 1), MAX_RANKED_POPULATION)
    return min(max(size, 0), 1) ** 2
