import time
from collections.abc import Mapping
from email.message import EmailMessage
from urllib.parse import parse_qsl

import httpx
from joserfc import jwt
from joserfc.jwk import ECKey, KeySet, RSAKey

from dev.mailbox import SentEmail
from lacet.accounts.models import SocialProvider

APPLE_CLIENT_ID = "fr.lacet.test"
GOOGLE_CLIENT_ID = "lacet-test.apps.googleusercontent.com"
APPLE_REFRESH_TOKEN = "apple-refresh-token"
APPLE_CLIENT_KEY = ECKey.generate_key("P-256")
PROVIDER_SIGNING_KEY = RSAKey.generate_key(auto_kid=True)

PROVIDER_CLAIMS = {
    SocialProvider.APPLE: {"iss": "https://appleid.apple.com", "aud": APPLE_CLIENT_ID},
    SocialProvider.GOOGLE: {"iss": "https://accounts.google.com", "aud": GOOGLE_CLIENT_ID},
}


class InMemoryMailer:
    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    def send_message(self, message: EmailMessage) -> None:
        self.messages.append(message)

    def get_last_email(self) -> SentEmail:
        return SentEmail.from_message(self.messages[-1])


class FakeIdentityProvider:
    """Apple's and Google's endpoints, behind an HTTP client that opens no connection."""

    def __init__(self) -> None:
        self.signing_key = PROVIDER_SIGNING_KEY
        self.is_available = True
        self.requests: list[httpx.Request] = []
        self.http_client = httpx.Client(transport=httpx.MockTransport(self._handle_request))

    def sign_id_token(self, provider: SocialProvider, overrides: Mapping[str, object]) -> str:
        """A claim that `overrides` sets to None is left out."""
        issued_at = int(time.time())
        defaults = {"sub": "subject-1", "iat": issued_at, "exp": issued_at + 600}
        claims = {**PROVIDER_CLAIMS[provider], **defaults, **overrides}
        return jwt.encode(
            {"alg": "RS256", "kid": self.signing_key.kid},
            {name: value for name, value in claims.items() if value is not None},
            self.signing_key,
        )

    def get_posted_forms(self, path: str) -> list[dict[str, str]]:
        return [
            dict(parse_qsl(request.content.decode()))
            for request in self.requests
            if request.url.path == path
        ]

    def _handle_request(self, request: httpx.Request) -> httpx.Response:
        if not self.is_available:
            raise httpx.ConnectError("is_available is False")
        self.requests.append(request)
        key_set = KeySet([self.signing_key]).as_dict(private=False)
        body_by_url = {
            "https://www.googleapis.com/oauth2/v3/certs": key_set,
            "https://appleid.apple.com/auth/keys": key_set,
            "https://appleid.apple.com/auth/token": {"refresh_token": APPLE_REFRESH_TOKEN},
            "https://appleid.apple.com/auth/revoke": None,
        }
        return httpx.Response(200, json=body_by_url[str(request.url)])
