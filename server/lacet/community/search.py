"""Finds the public routes that start near a position, nearest first."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    RowMapping,
    Text,
    Uuid,
    any_,
    bindparam,
    func,
    literal,
    select,
    text,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY

from lacet.accounts.models import User
from lacet.community.models import CommunityListing
from lacet.community.public_routes import build_author
from lacet.community.schemas import CommunityPage, CommunityQuery, CommunityRouteSummary
from lacet.database import db
from lacet.geo.distance import build_distance_expression
from lacet.geo.geohash import decode_geohash, list_covering_prefixes
from lacet.geo.schemas import Coordinate
from lacet.routes.access import Viewer, build_visibility_condition
from lacet.routes.models import StoredRoute

PAGE_SIZE = 50
SEARCH_RADIUS_M = 25_000
# A small circle that fills the page saves ranking every route of a busy area.
WIDENING_RADII_M = (1_000, 4_000, 10_000, SEARCH_RADIUS_M)
# Sorts after every geohash character, so `prefix + RANGE_END` bounds the prefix's range.
RANGE_END = "~"


def search_routes(query: CommunityQuery, viewer: Viewer) -> CommunityPage:
    distances_m = _find_nearest_listings(query)
    route_ids = list(distances_m)[:PAGE_SIZE]
    # Plain rows: building 150 ORM objects takes longer than the search itself.
    rows = db.session.execute(
        select(
            CommunityListing.__table__,
            StoredRoute.id,
            StoredRoute.name,
            StoredRoute.kind,
            StoredRoute.owner_id,
            User.display_name,
            User.photo_key,
        )
        .join_from(CommunityListing, StoredRoute)
        .join(User)
        .where(
            CommunityListing.route_id == any_(literal(route_ids, ARRAY(Uuid))),
            build_visibility_condition(viewer),
        )
    ).mappings()
    routes = [_build_summary(row, distances_m[row["id"]], viewer) for row in rows]
    routes.sort(key=lambda route: (route.distance_from_search_m, route.id))
    return CommunityPage(routes=routes, has_more=len(distances_m) > PAGE_SIZE)


def _find_nearest_listings(query: CommunityQuery) -> dict[UUID, float]:
    """Return distances by route id, in order, for the page and the first route of the next one."""
    center = decode_geohash(query.geohash)
    distance_m = build_distance_expression(
        CommunityListing.start_lat, CommunityListing.start_lon, center
    )
    cells = (
        func.unnest(bindparam("prefixes", type_=ARRAY(Text)))
        .table_valued("prefix")
        .render_derived()
    )
    # OFFSET 0 stops PostgreSQL from flattening the subquery, so it scans one index range per cell.
    candidates = (
        select(CommunityListing.route_id, distance_m.label("distance_m"))
        .where(
            CommunityListing.start_geohash.between(
                cells.c.prefix, cells.c.prefix.concat(RANGE_END)
            ),
            *_build_filters(query),
        )
        .offset(0)
        .lateral()
    )
    statement = (
        select(candidates)
        .join_from(cells, candidates, true())
        .where(candidates.c.distance_m <= bindparam("radius_m"))
        .order_by(candidates.c.distance_m, candidates.c.route_id)
        .offset((query.page - 1) * PAGE_SIZE)
        .limit(PAGE_SIZE + 1)
    )
    # The planner overestimates the ranges, and JIT compilation would cost ten times the scan.
    db.session.execute(text("SET LOCAL jit = off"))
    for radius_m in WIDENING_RADII_M:
        parameters = {"prefixes": list_covering_prefixes(center, radius_m), "radius_m": radius_m}
        rows = db.session.execute(statement, parameters).all()
        if len(rows) > PAGE_SIZE:
            break
    return {row.route_id: row.distance_m for row in rows}


def _build_filters(query: CommunityQuery) -> list[ColumnElement[bool]]:
    filters = []
    if query.sport is not None:
        filters.append(CommunityListing.sport == query.sport)
    if query.min_km is not None:
        filters.append(CommunityListing.distance_m >= query.min_km * 1000)
    if query.max_km is not None:
        filters.append(CommunityListing.distance_m <= query.max_km * 1000)
    if query.min_climb is not None:
        filters.append(CommunityListing.climb_m >= query.min_climb)
    if query.max_climb is not None:
        filters.append(CommunityListing.climb_m <= query.max_climb)
    return filters


def _build_summary(
    row: RowMapping, distance_from_search_m: float, viewer: Viewer
) -> CommunityRouteSummary:
    return CommunityRouteSummary(
        **row,
        start=Coordinate(lat=row["start_lat"], lon=row["start_lon"]),
        distance_from_search_m=distance_from_search_m,
        author=build_author(row["display_name"], row["photo_key"], viewer),
        is_own=row["owner_id"] == viewer.user_id,
    )
