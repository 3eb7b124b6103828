import httpx
import structlog
from sqlalchemy import func, select

from lacet.accounts.models import SocialIdentity, SocialProvider, User
from lacet.accounts.schemas import SocialSignIn
from lacet.accounts.social.nonces import consume_nonce
from lacet.accounts.social.verifier import VerifiedIdentity
from lacet.accounts.users import find_or_create_user
from lacet.adapters import get_adapters
from lacet.database import db
from lacet.errors import ErrorCode, ServiceError

logger = structlog.stdlib.get_logger(__name__)


def authenticate_social_token(sign_in: SocialSignIn) -> User:
    verifier = get_adapters().social_token_verifiers.get(sign_in.provider)
    if verifier is None:
        raise ServiceError(
            ErrorCode.SOCIAL_TOKEN_INVALID, f"provider {sign_in.provider} is not configured"
        )
    identity = verifier.verify_id_token(sign_in.id_token, sign_in.nonce)
    consume_nonce(sign_in.nonce)
    apple_refresh_token = _fetch_apple_refresh_token(sign_in)

    user = _find_or_link_user(sign_in.provider, identity)
    user.display_name = user.display_name or sign_in.display_name
    user.apple_refresh_token = apple_refresh_token or user.apple_refresh_token
    return user


def _find_or_link_user(provider: SocialProvider, identity: VerifiedIdentity) -> User:
    # Two concurrent first sign-ins would otherwise both insert the identity.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(identity.subject))))
    user = db.session.scalar(
        select(User)
        .join(SocialIdentity)
        .where(SocialIdentity.provider == provider, SocialIdentity.subject == identity.subject)
    )
    if user is None:
        user = find_or_create_user(identity.email)
        db.session.add(SocialIdentity(provider=provider, subject=identity.subject, user_id=user.id))
    return user


def _fetch_apple_refresh_token(sign_in: SocialSignIn) -> str | None:
    client = get_adapters().apple_token_client
    if sign_in.provider != SocialProvider.APPLE or not sign_in.authorization_code or not client:
        return None
    try:
        return client.fetch_refresh_token(sign_in.authorization_code)
    except httpx.HTTPError as error:
        # The ID token has already proved the identity; the refresh token only serves revocation.
        logger.warning("apple_code_exchange_failed", exc_info=error)
        return None
