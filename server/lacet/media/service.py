"""Stores uploads, and attaches them to routes and profiles."""

import secrets
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select, update

from lacet.accounts.users import lock_user
from lacet.clock import get_current_time
from lacet.database import db
from lacet.errors import ErrorCode, ServiceError
from lacet.media.models import Media, MediaKind
from lacet.media.sanitizing import sanitize_upload
from lacet.media.storage import delete_file, write_file
from lacet.settings import get_settings
from lacet.threads import run_in_native_thread

KEY_SIZE_BYTES = 16
FILE_EXTENSIONS = {MediaKind.PHOTO: "jpg", MediaKind.GPX: "gpx"}


def store_upload(owner_id: UUID, content: bytes) -> str:
    """Commit a photo or a GPX file, and return its key."""
    upload = run_in_native_thread(lambda: sanitize_upload(content))
    media = Media(
        key=f"{secrets.token_hex(KEY_SIZE_BYTES)}.{FILE_EXTENSIONS[upload.kind]}",
        owner_id=owner_id,
        kind=upload.kind,
        size_bytes=len(upload.content),
    )
    # Before the transaction, so that slow storage holds neither a connection nor the user's lock.
    write_file(media, upload.content)
    try:
        lock_user(owner_id)
        _enforce_quota(owner_id, media.size_bytes)
        db.session.add(media)
        db.session.commit()
    except Exception:
        db.session.rollback()
        delete_file(media)
        raise
    return media.key


def claim_media(owner_id: UUID, keys: Sequence[str], kind: MediaKind) -> list[str]:
    """Check that `keys` are the owner's uploads of `kind`, and return those not yet purged.

    A purged key is dropped rather than refused: it comes from a device that was offline for longer
    than the retention period, and the rest of that device's edit must not be lost.
    """
    if not keys:
        return []
    uploads = db.session.scalars(
        select(Media)
        .where(Media.key.in_(keys), Media.owner_id == owner_id, Media.kind == kind)
        .with_for_update()
    ).all()
    if unknown_keys := set(keys) - {media.key for media in uploads}:
        message = f"keys are not the caller's {kind} uploads: {sorted(unknown_keys)}"
        raise ServiceError(ErrorCode.MEDIA_NOT_OWNED, message)
    extend_media_retention(keys)
    purged_keys = {media.key for media in uploads if media.purged_at is not None}
    return [key for key in keys if key not in purged_keys]


def extend_media_retention(keys: Sequence[str]) -> None:
    if keys:
        db.session.execute(
            update(Media).where(Media.key.in_(keys)).values(referenced_at=get_current_time())
        )


def _enforce_quota(owner_id: UUID, added_bytes: int) -> None:
    used_bytes = db.session.scalars(
        select(func.coalesce(func.sum(Media.size_bytes), 0)).where(
            Media.owner_id == owner_id, Media.purged_at.is_(None)
        )
    ).one()
    quota_bytes = get_settings().media_quota_bytes
    if used_bytes + added_bytes > quota_bytes:
        message = f"{added_bytes} more bytes exceed the quota: {used_bytes} of {quota_bytes} used"
        raise ServiceError(ErrorCode.MEDIA_QUOTA_EXCEEDED, message)
