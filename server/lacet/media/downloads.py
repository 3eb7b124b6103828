"""Serves a file to the viewers who may see it."""

from io import BytesIO

from flask import Response, send_file
from sqlalchemy import exists, or_, select

from lacet.accounts.models import User
from lacet.database import db
from lacet.errors import ErrorCode, ServiceError
from lacet.media.models import Media, MediaKind
from lacet.media.storage import read_file
from lacet.routes.access import Viewer, build_visibility_condition
from lacet.routes.models import StoredRoute

JPEG_MEDIA_TYPE = "image/jpeg"
GPX_MEDIA_TYPE = "application/gpx+xml"


def send_media(key: str, viewer: Viewer) -> Response:
    media = _get_visible_media(key, viewer)
    # Returns the connection to the pool: the storage may be remote.
    db.session.commit()
    content = read_file(media)
    if media.kind is MediaKind.GPX:
        return send_gpx(content, download_name=media.key)
    return Response(content, mimetype=JPEG_MEDIA_TYPE)


def send_gpx(content: bytes, download_name: str) -> Response:
    return send_file(
        BytesIO(content), GPX_MEDIA_TYPE, as_attachment=True, download_name=download_name
    )


def _get_visible_media(key: str, viewer: Viewer) -> Media:
    """A visible route opens its photos and its author's photo, but never its original file."""
    is_shown_with_route = exists().where(
        StoredRoute.owner_id == Media.owner_id,
        build_visibility_condition(viewer),
        or_(StoredRoute.photo_keys.contains([key]), User.photo_key == key),
    )
    media = db.session.scalar(
        select(Media)
        .join(User)
        .where(Media.key == key, Media.purged_at.is_(None))
        .where(or_(Media.owner_id == viewer.user_id, is_shown_with_route))
    )
    if media is None:
        raise ServiceError(ErrorCode.NOT_FOUND, f"media {key} does not exist")
    return media
