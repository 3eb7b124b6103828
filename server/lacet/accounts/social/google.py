from collections.abc import Sequence

import httpx

from lacet.accounts.social.key_cache import SigningKeyCache
from lacet.accounts.social.verifier import Claims, OidcTokenVerifier

GOOGLE_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"
GOOGLE_ISSUERS = ("https://accounts.google.com", "accounts.google.com")


def create_google_verifier(
    http_client: httpx.Client, client_ids: Sequence[str]
) -> OidcTokenVerifier:
    return OidcTokenVerifier(
        signing_keys=SigningKeyCache(http_client, GOOGLE_KEYS_URL),
        issuers=GOOGLE_ISSUERS,
        client_ids=client_ids,
        is_email_vouched=_is_email_vouched,
    )


def _is_email_vouched(claims: Claims) -> bool:
    """Google hosts Gmail and Workspace (`hd`) addresses; any other may have changed hands."""
    is_gmail = str(claims["email"]).lower().endswith("@gmail.com")
    return claims.get("email_verified") is True and (is_gmail or bool(claims.get("hd")))
