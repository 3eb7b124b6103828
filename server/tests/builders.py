"""Builders that every domain's tests share. They need an app context."""

import secrets

from lacet.accounts.models import User
from lacet.accounts.sessions import create_session_token
from lacet.database import db

Headers = dict[str, str]


def create_user(**overrides: object) -> User:
    user = User(**{"email": f"user-{secrets.token_hex(6)}@example.com", **overrides})
    db.session.add(user)
    db.session.commit()
    return user


def build_bearer_headers(token: str) -> Headers:
    return {"Authorization": f"Bearer {token}"}


def create_auth_headers(user: User) -> Headers:
    """Sign `user` in on a new device."""
    return build_bearer_headers(create_session_token(user))
