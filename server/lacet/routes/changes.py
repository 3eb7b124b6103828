"""Pages of the routes that changed after a revision."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import case, exists, func, select
from sqlalchemy.orm import joinedload

from lacet.database import db
from lacet.routes.models import StoredRoute

MAX_PAGE_ROUTE_COUNT = 200
# Above MAX_POINT_COUNT, so that any route fits in a page.
MAX_PAGE_POINT_COUNT = 25_000


@dataclass(frozen=True)
class ChangePage:
    routes: Sequence[StoredRoute]
    cursor: int
    has_more: bool


def list_changes(owner_id: UUID, since: int) -> ChangePage:
    is_owned = StoredRoute.owner_id == owner_id
    sent_point_count = case((StoredRoute.deleted_at.is_(None), StoredRoute.point_count), else_=0)
    running_point_count = func.sum(sent_point_count).over(order_by=StoredRoute.revision)
    candidates = (
        select(StoredRoute.id, running_point_count.label("running_point_count"))
        .where(is_owned, StoredRoute.revision > since)
        .order_by(StoredRoute.revision)
        .limit(MAX_PAGE_ROUTE_COUNT)
        .subquery()
    )
    # One statement reads one snapshot, so a concurrent write cannot move the cursor past a route.
    routes = db.session.scalars(
        select(StoredRoute)
        .join(candidates, candidates.c.id == StoredRoute.id)
        .where(candidates.c.running_point_count <= MAX_PAGE_POINT_COUNT)
        .order_by(StoredRoute.revision)
        .options(joinedload(StoredRoute.track, innerjoin=True))
    ).all()
    if not routes:
        return ChangePage(routes, cursor=since, has_more=False)
    cursor = routes[-1].revision
    has_more = db.session.scalars(select(exists().where(is_owned, StoredRoute.revision > cursor)))
    return ChangePage(routes, cursor, has_more.one())
