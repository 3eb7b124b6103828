"""The one rule that decides who sees a route. Search, share links and media all apply it."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_

from lacet.routes.enums import Visibility
from lacet.routes.models import StoredRoute


@dataclass(frozen=True)
class Viewer:
    user_id: UUID | None = None
    share_token: str | None = None


def build_visibility_condition(viewer: Viewer) -> ColumnElement[bool]:
    """A share token opens its own route only. Otherwise users see their own and public routes."""
    if viewer.share_token is not None:
        is_granted = StoredRoute.share_token == viewer.share_token
    else:
        is_granted = or_(
            StoredRoute.owner_id == viewer.user_id, StoredRoute.visibility == Visibility.PUBLIC
        )
    return and_(StoredRoute.deleted_at.is_(None), is_granted)
