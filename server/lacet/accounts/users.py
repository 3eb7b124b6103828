from sqlalchemy.dialects.postgresql import insert

from lacet.accounts.models import User
from lacet.database import db


def find_or_create_user(verified_email: str | None) -> User:
    """Return the account of `verified_email`. With None, the account is always a new one."""
    # The no-op update makes RETURNING give the existing row, even under concurrent sign-ins.
    return db.session.scalars(
        insert(User)
        .values(email=verified_email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": verified_email})
        .returning(User)
    ).one()
