"""Scheduled removal of personal data. Every function is safe to interrupt and to repeat."""

from datetime import timedelta
from uuid import UUID

import httpx
import structlog
from sqlalchemy import delete, select

from lacet.accounts.models import DeviceSession, EmailCode, User
from lacet.accounts.service import delete_credentials
from lacet.adapters import get_adapters
from lacet.clock import get_current_time
from lacet.database import db
from lacet.enums import Units
from lacet.media.purge import purge_user_media
from lacet.routes.purge import purge_user_routes

logger = structlog.stdlib.get_logger(__name__)

APPLE_REVOCATION_RETRY_PERIOD = timedelta(days=7)


def purge_deleted_accounts() -> None:
    user_ids = db.session.scalars(
        select(User.id).where(User.deletion_requested_at.is_not(None), User.purged_at.is_(None))
    ).all()
    for user_id in user_ids:
        try:
            _purge_account(user_id)
        except Exception:
            # The next run retries this account, which must not delay the others.
            logger.exception("account_purge_failed", user_id=str(user_id))
            db.session.rollback()


def purge_expired_credentials() -> None:
    current_time = get_current_time()
    db.session.execute(delete(EmailCode).where(EmailCode.expires_at <= current_time))
    db.session.execute(delete(DeviceSession).where(DeviceSession.expires_at <= current_time))
    db.session.commit()


def _purge_account(user_id: UUID) -> None:
    user = db.session.get_one(User, user_id, with_for_update=True)
    purge_user_routes(user_id)
    purge_user_media(user_id)
    # A sign-in that raced with the deletion request may have added some.
    delete_credentials(user_id)
    user.display_name = user.photo_key = None
    user.units = Units.METRIC
    db.session.commit()

    if _try_revoke_apple_token(user) or _is_revocation_overdue(user):
        user.apple_refresh_token = None
        user.purged_at = get_current_time()
        db.session.commit()


def _try_revoke_apple_token(user: User) -> bool:
    """Return False if a token remains to be revoked."""
    client = get_adapters().apple_token_client
    if user.apple_refresh_token is None or client is None:
        return True
    try:
        client.revoke_refresh_token(user.apple_refresh_token)
    except httpx.HTTPError as error:
        logger.warning("apple_token_not_revoked", user_id=str(user.id), exc_info=error)
        return False
    return True


def _is_revocation_overdue(user: User) -> bool:
    oldest_retried_time = get_current_time() - APPLE_REVOCATION_RETRY_PERIOD
    requested_at = user.deletion_requested_at
    return requested_at is not None and requested_at < oldest_retried_time
