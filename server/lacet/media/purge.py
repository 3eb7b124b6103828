"""Removes unattached uploads and the files of deleted accounts.

A file is deleted before its row is changed, so an interrupted run is completed by the next one.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import any_, delete, exists, or_, select

from lacet.accounts.models import User
from lacet.clock import get_current_time
from lacet.database import db
from lacet.media.models import Media
from lacet.media.storage import delete_file, delete_user_files
from lacet.routes.models import StoredRoute

UNATTACHED_MEDIA_RETENTION = timedelta(days=30)


def purge_unattached_media() -> None:
    expiry_conditions = (
        Media.purged_at.is_(None),
        Media.referenced_at < get_current_time() - UNATTACHED_MEDIA_RETENTION,
        ~exists().where(User.photo_key == Media.key),
        ~exists().where(
            StoredRoute.owner_id == Media.owner_id,
            or_(Media.key == StoredRoute.file_key, Media.key == any_(StoredRoute.photo_keys)),
        ),
    )
    for key in db.session.scalars(select(Media.key).where(*expiry_conditions)).all():
        # Checked again under a lock, since a write may have attached the upload meanwhile.
        locked_media = select(Media).where(Media.key == key, *expiry_conditions).with_for_update()
        if media := db.session.scalar(locked_media):
            delete_file(media)
            media.purged_at = get_current_time()
        db.session.commit()


def purge_user_media(user_id: UUID) -> None:
    """Delete the user's files and their rows, without committing."""
    delete_user_files(user_id)
    db.session.execute(delete(Media).where(Media.owner_id == user_id))
