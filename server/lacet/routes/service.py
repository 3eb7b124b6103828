"""Writes a route and resolves its conflicts, in one transaction."""

import secrets
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from lacet.accounts.models import User
from lacet.accounts.users import lock_user
from lacet.community.listings import update_listing
from lacet.database import db
from lacet.enums import Language
from lacet.errors import ErrorCode, ServiceError
from lacet.routes.conflicts import (
    EditStatus,
    build_conflict_copy_name,
    classify_edits,
    select_more_private,
)
from lacet.routes.content import apply_content, clear_content, load_track
from lacet.routes.enums import Visibility
from lacet.routes.events import publish_routes_changed
from lacet.routes.models import RecordedEdit, StoredRoute, StoredTrack
from lacet.routes.schemas import RouteChange, RouteWrite
from lacet.routes.serialization import build_route_without_track

SHARE_TOKEN_SIZE_BYTES = 16


@dataclass(frozen=True)
class SaveResult:
    route: StoredRoute
    has_conflict: bool


def save_route(
    owner_id: UUID, route_id: UUID, change: RouteChange, language: Language
) -> SaveResult:
    """Commit a write or a deletion, then notify the owner's devices.

    The owner's row stays locked until the commit, so revision order is commit order.
    `language` names a conflict copy.
    """
    owner = lock_user(owner_id)
    route = db.session.get(StoredRoute, route_id, with_for_update=True, populate_existing=True)
    if route is None:
        result = SaveResult(_create_route(owner, route_id, change), has_conflict=False)
    elif route.owner_id == owner_id:
        result = _merge_change(route, change, language)
    else:
        raise ServiceError(ErrorCode.NOT_FOUND, f"route {route_id} does not exist")
    db.session.commit()
    publish_routes_changed(owner_id)
    return result


def _create_route(owner: User, route_id: UUID, change: RouteChange) -> StoredRoute:
    route = StoredRoute(
        id=route_id,
        owner_id=owner.id,
        owner=owner,
        updated_at=change.updated_at,
        track=StoredTrack(),
    )
    clear_content(route)
    apply_content(route, change)
    _apply_visibility(route, change)
    _store_revision(route)
    _record_edit_ids(route, change)
    return route


def _merge_change(route: StoredRoute, change: RouteChange, language: Language) -> SaveResult:
    last_edit_ids = change.content_edit_ids[-1], change.visibility_edit_ids[-1]
    recorded_ids = db.session.scalars(
        select(RecordedEdit.edit_id).where(
            RecordedEdit.route_id == route.id, RecordedEdit.edit_id.in_(last_edit_ids)
        )
    ).all()
    previous_edit_ids = route.content_edit_id, route.visibility_edit_id

    content_status = classify_edits(change.content_edit_ids, route.content_edit_id, recorded_ids)
    if content_status is EditStatus.FAST_FORWARD:
        apply_content(route, change)
    elif content_status is EditStatus.CONFLICT:
        _resolve_content_conflict(route, change, language)

    visibility_status = classify_edits(
        change.visibility_edit_ids, route.visibility_edit_id, recorded_ids
    )
    if visibility_status is EditStatus.FAST_FORWARD:
        _apply_visibility(route, change)
    elif visibility_status is EditStatus.CONFLICT:
        _resolve_visibility_conflict(route, change)

    if (route.content_edit_id, route.visibility_edit_id) != previous_edit_ids:
        _store_revision(route)
    _record_edit_ids(route, change)
    return SaveResult(route, EditStatus.CONFLICT in (content_status, visibility_status))


def _resolve_content_conflict(route: StoredRoute, change: RouteChange, language: Language) -> None:
    """The later `updated_at` wins, and the stored route wins a tie."""
    loser: RouteWrite | None = None
    if change.updated_at > route.updated_at:
        if route.deleted_at is None:
            loser = build_route_without_track(route)
            loser.points, loser.waypoints = load_track(route)
        apply_content(route, change)
    elif isinstance(change, RouteWrite):
        loser = change.model_copy()
    if loser is None:
        return

    loser.name = build_conflict_copy_name(loser.name, language)
    loser.visibility = Visibility.PRIVATE
    loser.is_privacy_trim_enabled = route.is_privacy_trim_enabled or change.is_privacy_trim_enabled
    loser.content_edit_ids, loser.visibility_edit_ids = [uuid4()], [uuid4()]
    conflict_copy = _create_route(route.owner, uuid4(), loser)
    conflict_copy.conflict_route_id = route.id


def _apply_visibility(route: StoredRoute, change: RouteChange) -> None:
    route.visibility_edit_id = change.visibility_edit_ids[-1]
    route.visibility = change.visibility
    route.is_privacy_trim_enabled = change.is_privacy_trim_enabled


def _resolve_visibility_conflict(route: StoredRoute, change: RouteChange) -> None:
    route.visibility_edit_id = uuid4()
    route.visibility = select_more_private(route.visibility, change.visibility)
    route.is_privacy_trim_enabled |= change.is_privacy_trim_enabled


def _store_revision(route: StoredRoute) -> None:
    """Give `route` the owner's next revision, and update its share token and its listing."""
    route.owner.last_route_revision += 1
    route.revision = route.owner.last_route_revision
    if route.visibility is Visibility.PRIVATE or route.deleted_at is not None:
        route.share_token = None
    elif route.share_token is None:
        route.share_token = secrets.token_hex(SHARE_TOKEN_SIZE_BYTES)
    db.session.add(route)
    db.session.flush()
    update_listing(route)


def _record_edit_ids(route: StoredRoute, change: RouteChange) -> None:
    edit_ids = {*change.content_edit_ids, *change.visibility_edit_ids, route.visibility_edit_id}
    db.session.execute(
        insert(RecordedEdit).on_conflict_do_nothing(),
        [{"route_id": route.id, "edit_id": edit_id} for edit_id in edit_ids],
    )
