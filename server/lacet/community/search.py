"""Builds a page of the public routes that start near a position, nearest first."""

from sqlalchemy import RowMapping, Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from lacet.accounts.models import User
from lacet.community.models import CommunityListing
from lacet.community.nearest import PAGE_SIZE, find_nearest_listings
from lacet.community.public_routes import build_author
from lacet.community.schemas import CommunityPage, CommunityQuery, CommunityRouteSummary
from lacet.database import db
from lacet.geo.schemas import Coordinate
from lacet.routes.access import Viewer, build_visibility_condition
from lacet.routes.models import StoredRoute

# Plain rows: building 150 ORM objects takes longer than the search itself.
SELECT_SUMMARIES = (
    select(
        CommunityListing.__table__,
        StoredRoute.name,
        StoredRoute.kind,
        (StoredRoute.owner_id == bindparam("viewer_id")).label("is_own"),
        User.display_name,
        User.photo_key,
    )
    .join_from(CommunityListing, StoredRoute)
    .join(User)
    .where(CommunityListing.route_id == any_(bindparam("route_ids", type_=ARRAY(Uuid))))
)


def search_routes(query: CommunityQuery, viewer: Viewer) -> CommunityPage:
    distances_m = find_nearest_listings(query)
    rows = db.session.execute(
        SELECT_SUMMARIES.where(build_visibility_condition(viewer)),
        {"route_ids": list(distances_m)[:PAGE_SIZE], "viewer_id": viewer.user_id},
    ).mappings()
    routes = [_build_summary(row, distances_m[row["route_id"]], viewer) for row in rows.all()]
    routes.sort(key=lambda route: (route.distance_from_search_m, route.id))
    return CommunityPage(routes=routes, has_more=len(distances_m) > PAGE_SIZE)


def _build_summary(
    row: RowMapping, distance_from_search_m: float, viewer: Viewer
) -> CommunityRouteSummary:
    return CommunityRouteSummary(
        **row,
        id=row["route_id"],
        start=Coordinate(lat=row["start_lat"], lon=row["start_lon"]),
        distance_from_search_m=distance_from_search_m,
        author=build_author(row["display_name"], row["photo_key"], viewer),
    )
