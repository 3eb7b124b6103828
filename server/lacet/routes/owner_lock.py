from uuid import UUID

from lacet.accounts.models import User
from lacet.database import db
from lacet.errors import ErrorCode, ServiceError


def lock_owner(owner_id: UUID) -> User:
    """Serialise this transaction with the user's other writes and with the account's deletion."""
    owner = db.session.get_one(
        User, owner_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if owner.deletion_requested_at is not None:
        raise ServiceError(ErrorCode.ACCOUNT_DELETED, "the account was deleted")
    return owner
