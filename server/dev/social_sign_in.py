from dataclasses import dataclass

from lacet.accounts.models import SocialProvider
from lacet.accounts.social.verifier import VerifiedIdentity


@dataclass(frozen=True)
class SimulatedTokenVerifier:
    """Accepts any ID token, as the one demo identity of `provider`."""

    provider: SocialProvider

    def verify_id_token(self, id_token: str, nonce: str) -> VerifiedIdentity:
        return VerifiedIdentity(subject="demo", email=f"{self.provider}@example.com")
