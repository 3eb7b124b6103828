from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from lacet.accounts.models import User
from lacet.database import db
from lacet.errors import ErrorCode, ServiceError


def find_or_create_user(verified_email: str | None) -> User:
    """Return the account of `verified_email`. With None, the account is always a new one."""
    # The no-op update makes RETURNING give the existing row, even under concurrent sign-ins.
    return db.session.scalars(
        insert(User)
        .values(email=verified_email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": verified_email})
        .returning(User)
    ).one()


def lock_user(user_id: UUID) -> User:
    """Serialise this transaction with the user's other writes and with the account's deletion."""
    user = db.session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    reject_deleted_user(user)
    return user


def reject_deleted_user(user: User) -> None:
    if user.deletion_requested_at is not None:
        raise ServiceError(ErrorCode.ACCOUNT_DELETED, "the account was deleted")
