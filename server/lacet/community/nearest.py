"""Ranks the public routes that start near a position. Reads only the geohash index."""

import operator
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, bindparam, func, or_, select, true
from sqlalchemy.dialects.postgresql import ARRAY

from lacet.community.models import CommunityListing
from lacet.community.schemas import CommunityQuery
from lacet.database import db
from lacet.geo.distance import build_distance_expression
from lacet.geo.geohash import decode_geohash, list_covering_prefixes

PAGE_SIZE = 50
SEARCH_RADIUS_M = 25_000
# A small circle that fills the page saves ranking every route of a busy area.
WIDENING_RADII_M = (1_000, 4_000, 10_000, SEARCH_RADIUS_M)
# Sorts after every geohash character, so `prefix + RANGE_END` bounds the prefix's range.
RANGE_END = "~"


def find_nearest_listings(query: CommunityQuery) -> dict[UUID, float]:
    """Return distances by route id, in order, for the page and the first route of the next one."""
    center = decode_geohash(query.geohash)
    parameters: dict[str, object] = {
        "center_lat": center.lat,
        "center_lon": center.lon,
        "sport": query.sport,
        "min_distance_m": None if query.min_km is None else query.min_km * 1000,
        "max_distance_m": None if query.max_km is None else query.max_km * 1000,
        "min_climb_m": query.min_climb,
        "max_climb_m": query.max_climb,
        "offset": (query.page - 1) * PAGE_SIZE,
    }
    for radius_m in WIDENING_RADII_M:
        parameters.update(prefixes=list_covering_prefixes(center, radius_m), radius_m=radius_m)
        rows = db.session.execute(_build_statement(), parameters).all()
        if len(rows) > PAGE_SIZE:
            break
    return {row.route_id: row.distance_m for row in rows}


@cache
def _build_statement() -> Select[UUID, float]:
    distance_m = build_distance_expression(CommunityListing.start_lat, CommunityListing.start_lon)
    prefixes = bindparam("prefixes", type_=ARRAY(Text))
    cells = func.unnest(prefixes).table_valued("prefix").render_derived()
    prefix = cells.c.prefix
    # OFFSET 0 stops PostgreSQL from flattening the subquery, so it scans one index range per cell.
    candidates = (
        select(CommunityListing.route_id, distance_m.label("distance_m"))
        .where(CommunityListing.start_geohash.between(prefix, prefix.concat(RANGE_END)))
        .where(*_build_filters())
        .offset(0)
        .lateral()
    )
    return (
        select(candidates.c.route_id, candidates.c.distance_m)
        .join_from(cells, candidates, true())
        .where(candidates.c.distance_m <= bindparam("radius_m"))
        .order_by(candidates.c.distance_m, candidates.c.route_id)
        .offset(bindparam("offset"))
        .limit(PAGE_SIZE + 1)
    )


def _build_filters() -> list[ColumnElement[bool]]:
    """A filter whose parameter is null matches every listing, and the planner removes it."""
    comparisons = [
        (CommunityListing.sport, operator.eq, "sport"),
        (CommunityListing.distance_m, operator.ge, "min_distance_m"),
        (CommunityListing.distance_m, operator.le, "max_distance_m"),
        (CommunityListing.climb_m, operator.ge, "min_climb_m"),
        (CommunityListing.climb_m, operator.le, "max_climb_m"),
    ]
    filters = []
    for column, compare, parameter_name in comparisons:
        parameter = bindparam(parameter_name, type_=column.type)
        filters.append(or_(compare(column, parameter), parameter.is_(None)))
    return filters
