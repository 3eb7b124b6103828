"""Verification of Apple and Google ID tokens."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from typing import Protocol

from authlib.common.errors import AuthlibBaseError
from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import JoseError

from lacet.accounts.social.key_cache import SigningKeyCache
from lacet.errors import ErrorCode, ServiceError

CLOCK_SKEW_S = 60

Claims = Mapping[str, object]


@dataclass(frozen=True)
class VerifiedIdentity:
    subject: str
    # Set only if the provider vouches that the user controls this address.
    email: str | None


class SocialTokenVerifier(Protocol):
    def verify_id_token(self, id_token: str, nonce: str) -> VerifiedIdentity:
        """Raise `social_token_invalid` or `social_provider_unavailable` on failure."""


@dataclass(frozen=True)
class OidcTokenVerifier:
    signing_keys: SigningKeyCache
    issuers: Sequence[str]
    client_ids: Sequence[str]
    is_email_vouched: Callable[[Claims], bool]

    def verify_id_token(self, id_token: str, nonce: str) -> VerifiedIdentity:
        try:
            claims = self._decode_claims(id_token, nonce)
        # joserfc raises TypeError or ValueError for some malformed headers.
        except (AuthlibBaseError, JoseError, TypeError, ValueError) as error:
            raise ServiceError(
                ErrorCode.SOCIAL_TOKEN_INVALID, f"idToken is invalid: {type(error).__name__}"
            ) from error
        has_email = "email" in claims and self.is_email_vouched(claims)
        email = str(claims["email"]).lower() if has_email else None
        return VerifiedIdentity(subject=str(claims["sub"]), email=email)

    def _decode_claims(self, id_token: str, nonce: str) -> Claims:
        token = jwt.decode(id_token, self.signing_keys.get_key_set, algorithms=["RS256"])
        options = {
            "iss": {"essential": True, "values": list(self.issuers)},
            "aud": {"essential": True, "values": list(self.client_ids)},
        }
        CodeIDToken(token.claims, token.header, options, {"nonce": nonce}).validate(
            leeway=CLOCK_SKEW_S
        )
        return token.claims
