from dataclasses import dataclass, field
from datetime import timedelta

import httpx
import jwt

from lacet.accounts.social.key_cache import SigningKeyCache
from lacet.accounts.social.verifier import Claims, OidcTokenVerifier
from lacet.clock import get_current_time

APPLE_ORIGIN = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


def create_apple_verifier(http_client: httpx.Client, client_id: str) -> OidcTokenVerifier:
    return OidcTokenVerifier(
        signing_keys=SigningKeyCache(http_client, f"{APPLE_ORIGIN}/auth/keys"),
        issuers=[APPLE_ORIGIN],
        client_ids=[client_id],
        is_email_vouched=_is_email_vouched,
    )


def _is_email_vouched(claims: Claims) -> bool:
    return claims.get("email_verified") in (True, "true")


@dataclass(frozen=True)
class AppleTokenClient:
    """Apple's token endpoints. Both methods raise `httpx.HTTPError` on failure."""

    http_client: httpx.Client
    client_id: str
    team_id: str
    key_id: str
    private_key: str = field(repr=False)

    def fetch_refresh_token(self, authorization_code: str) -> str:
        form = {"grant_type": "authorization_code", "code": authorization_code}
        refresh_token: str = self._post_form("/auth/token", form).json()["refresh_token"]
        return refresh_token

    def revoke_refresh_token(self, refresh_token: str) -> None:
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        self._post_form("/auth/revoke", form)

    def _post_form(self, path: str, form: dict[str, str]) -> httpx.Response:
        credentials = {"client_id": self.client_id, "client_secret": self._sign_client_secret()}
        response = self.http_client.post(f"{APPLE_ORIGIN}{path}", data=credentials | form)
        return response.raise_for_status()

    def _sign_client_secret(self) -> str:
        issued_at = get_current_time()
        claims = {
            "iss": self.team_id,
            "sub": self.client_id,
            "aud": APPLE_ORIGIN,
            "iat": issued_at,
            "exp": issued_at + CLIENT_SECRET_LIFETIME,
        }
        signing_key = jwt.Key.load(self.private_key, "ES256")
        return jwt.encode(claims, signing_key, headers={"kid": self.key_id})
