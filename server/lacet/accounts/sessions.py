"""Session tokens: a JWT that is valid only while its `DeviceSession` row exists."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, exists, select

from lacet.accounts.models import DeviceSession, User
from lacet.accounts.users import reject_deleted_user
from lacet.app_cache import cache_per_app
from lacet.clock import get_current_time
from lacet.database import db
from lacet.digests import compute_digest
from lacet.errors import ErrorCode, ServiceError

SESSION_LIFETIME = timedelta(days=365)

# Built once, since every request runs them.
IS_SESSION_ACTIVE = exists().where(
    DeviceSession.id == bindparam("session_id"),
    DeviceSession.expires_at > bindparam("current_time", callable_=get_current_time),
)
SELECT_SESSION_USER = select(User, IS_SESSION_ACTIVE).where(User.id == bindparam("user_id"))


@dataclass(frozen=True)
class AuthenticatedSession:
    id: UUID
    user: User


def create_session_token(user: User) -> str:
    """Sign a new device in, and commit."""
    device_session = DeviceSession(
        user_id=user.id, expires_at=get_current_time() + SESSION_LIFETIME
    )
    db.session.add(device_session)
    db.session.commit()
    claims = {"sub": str(user.id), "jti": str(device_session.id), "exp": device_session.expires_at}
    return jwt.encode(claims, _get_signing_key())


def authenticate_token(token: str) -> AuthenticatedSession:
    user_id, session_id = _decode_token(token)
    parameters = {"user_id": user_id, "session_id": session_id}
    row = db.session.execute(SELECT_SESSION_USER, parameters).one_or_none()
    # Returns the connection to the pool: the view may go on to await a worker or a tile source.
    db.session.commit()
    if row is None:
        raise ServiceError(ErrorCode.UNAUTHORIZED, "the token's user does not exist")
    user, is_active = row
    reject_deleted_user(user)
    if not is_active:
        raise ServiceError(ErrorCode.UNAUTHORIZED, "the session has expired or was revoked")
    return AuthenticatedSession(id=session_id, user=user)


def is_session_active(session_id: UUID) -> bool:
    """Return False after sign-out, expiry or account deletion."""
    return db.session.scalars(select(IS_SESSION_ACTIVE), {"session_id": session_id}).one()


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(DeviceSession).where(DeviceSession.id == session_id))
    db.session.commit()


def _decode_token(token: str) -> tuple[UUID, UUID]:
    try:
        # The row decides expiry, so that an expired token still learns of an account deletion.
        claims = jwt.decode(token, _get_signing_key(), options={"verify_exp": False})
    except jwt.InvalidTokenError as error:
        raise ServiceError(ErrorCode.UNAUTHORIZED, "the bearer token is invalid") from error
    return UUID(claims["sub"]), UUID(claims["jti"])


@cache_per_app
def _get_signing_key() -> jwt.Key:
    return jwt.Key.load(compute_digest("signing-key", "session-token"), "HS256")
