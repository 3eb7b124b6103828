from uuid import UUID

from sqlalchemy import delete

from lacet.accounts.email.codes import delete_code
from lacet.accounts.models import DeviceSession, SocialIdentity, User
from lacet.accounts.schemas import AccountUpdate
from lacet.accounts.sessions import revoke_session
from lacet.accounts.users import lock_user
from lacet.clock import get_current_time
from lacet.database import db
from lacet.media.models import MediaKind
from lacet.media.service import claim_media
from lacet.routes.events import publish_sessions_revoked
from lacet.routes.purge import hide_user_routes


def update_profile(user: User, update: AccountUpdate) -> None:
    lock_user(user.id)
    if "photo_key" in update.model_fields_set:
        user.photo_key = _claim_photo(user, update.photo_key)
    user.display_name = update.display_name or user.display_name
    user.units = update.units or user.units
    db.session.commit()


def sign_out_device(user: User, session_id: UUID) -> None:
    revoke_session(session_id)
    publish_sessions_revoked(user.id)


def request_account_deletion(user: User) -> None:
    """End all access in one transaction, and free the address and identities for a new account."""
    if user.email is not None:
        delete_code(user.email)
    user.deletion_requested_at = get_current_time()
    user.email = None
    db.session.flush()
    delete_credentials(user.id)
    hide_user_routes(user.id)
    db.session.commit()
    publish_sessions_revoked(user.id)


def delete_credentials(user_id: UUID) -> None:
    db.session.execute(delete(DeviceSession).where(DeviceSession.user_id == user_id))
    db.session.execute(delete(SocialIdentity).where(SocialIdentity.user_id == user_id))


def _claim_photo(user: User, photo_key: str | None) -> str | None:
    if photo_key is None:
        return None
    existing_keys = claim_media(user.id, [photo_key], MediaKind.PHOTO)
    return photo_key if existing_keys else None
