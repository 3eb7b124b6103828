"""One-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from lacet.accounts.models import EmailCode
from lacet.clock import get_current_time
from lacet.database import db
from lacet.digests import compute_digest
from lacet.errors import ErrorCode, ServiceError

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def generate_random_code(_email: str) -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def store_code(email: str, code: str) -> None:
    """Replace the previous code of `email`, and commit."""
    values = {
        "code_digest": _compute_code_digest(email, code),
        "failed_attempt_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    db.session.execute(
        insert(EmailCode)
        .values(email_digest=_compute_email_digest(email), **values)
        .on_conflict_do_update(index_elements=[EmailCode.email_digest], set_=values)
    )
    db.session.commit()


def consume_code(email: str, code: str) -> None:
    """Delete the code in the caller's transaction, or commit the failed attempt and raise."""
    # The row lock keeps concurrent guesses within MAX_ATTEMPT_COUNT.
    stored_code = db.session.get(EmailCode, _compute_email_digest(email), with_for_update=True)
    if stored_code is None or stored_code.expires_at <= get_current_time():
        raise ServiceError(ErrorCode.EMAIL_CODE_EXPIRED, "this email has no unexpired code")

    if stored_code.failed_attempt_count < MAX_ATTEMPT_COUNT:
        if hmac.compare_digest(stored_code.code_digest, _compute_code_digest(email, code)):
            db.session.delete(stored_code)
            return
        stored_code.failed_attempt_count += 1
        db.session.commit()

    if stored_code.failed_attempt_count < MAX_ATTEMPT_COUNT:
        raise ServiceError(ErrorCode.EMAIL_CODE_INVALID, "code does not match")
    raise ServiceError(
        ErrorCode.EMAIL_CODE_ATTEMPTS_EXCEEDED, f"a code allows {MAX_ATTEMPT_COUNT} attempts"
    )


def delete_code(email: str) -> None:
    db.session.execute(
        delete(EmailCode).where(EmailCode.email_digest == _compute_email_digest(email))
    )


def _compute_email_digest(email: str) -> str:
    return compute_digest("email", email)


def _compute_code_digest(email: str, code: str) -> str:
    return compute_digest("email-code", f"{email}:{code}")
