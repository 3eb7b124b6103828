"""Removes deleted routes and the routes of deleted accounts. Every function is repeatable."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from lacet.clock import get_current_time
from lacet.community.models import CommunityListing
from lacet.database import db
from lacet.routes.content import clear_content
from lacet.routes.enums import Visibility
from lacet.routes.models import StoredRoute

DELETED_ROUTE_RETENTION = timedelta(days=30)


def purge_deleted_routes() -> None:
    """Erase the content of expired tombstones, which leaves their files to the media purge.

    The rows and their edit ids stay, so that a device that was offline for months revives nothing.
    """
    next_expired_route = (
        select(StoredRoute)
        .where(StoredRoute.deleted_at < get_current_time() - DELETED_ROUTE_RETENTION)
        .where(StoredRoute.point_count > 0)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while route := db.session.scalar(next_expired_route):
        clear_content(route)
        db.session.commit()


def hide_user_routes(user_id: UUID) -> None:
    """Make every route of the user private, without committing."""
    is_owned = StoredRoute.owner_id == user_id
    db.session.execute(
        update(StoredRoute).where(is_owned).values(visibility=Visibility.PRIVATE, share_token=None)
    )
    owned_route_ids = select(StoredRoute.id).where(is_owned)
    db.session.execute(
        delete(CommunityListing).where(CommunityListing.route_id.in_(owned_route_ids))
    )


def purge_user_routes(user_id: UUID) -> None:
    """Delete the user's routes with their tracks and edit ids, without committing."""
    db.session.execute(delete(StoredRoute).where(StoredRoute.owner_id == user_id))
