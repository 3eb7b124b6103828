"""Bearer authentication, for `blueprint.auth_required(bearer_auth)`."""

from uuid import UUID

from apiflask import HTTPTokenAuth
from flask import request

from lacet.accounts.models import User
from lacet.accounts.sessions import AuthenticatedSession, authenticate_token
from lacet.errors import ServiceError

bearer_auth = HTTPTokenAuth()
bearer_auth.verify_token(authenticate_token)


def get_current_user() -> User:
    return _get_current_session().user


def get_current_session_id() -> UUID:
    return _get_current_session().id


def find_current_user() -> User | None:
    """Identify the caller of a public view, where a missing or invalid token means anonymous."""
    if request.authorization is None or not request.authorization.token:
        return None
    try:
        return authenticate_token(request.authorization.token).user
    except ServiceError:
        return None


def _get_current_session() -> AuthenticatedSession:
    session = bearer_auth.current_user
    if not isinstance(session, AuthenticatedSession):
        raise RuntimeError(f"view {request.endpoint} lacks auth_required(bearer_auth)")
    return session
