"""The requests of sign-in and account deletion."""

from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from lacet.accounts.models import SocialProvider
from lacet.accounts.schemas import Session
from tests.accounts.fakes import FakeIdentityProvider, InMemoryMailer
from tests.builders import Headers

EMAIL = "lou@example.com"


def request_email_code(
    client: FlaskClient, email: str = EMAIL, language: str = "fr"
) -> TestResponse:
    return client.post("/auth/email-codes", json={"email": email, "language": language})


def submit_email_code(client: FlaskClient, code: str, email: str = EMAIL) -> TestResponse:
    return client.post("/auth/sessions/email", json={"email": email, "code": code})


def sign_in_by_email(client: FlaskClient, mailer: InMemoryMailer, email: str = EMAIL) -> Session:
    request_email_code(client, email)
    return parse_session(submit_email_code(client, mailer.get_last_email().code, email))


def request_nonce(client: FlaskClient) -> str:
    nonce: str = client.post("/auth/nonces").get_json()["nonce"]
    return nonce


def build_social_sign_in(
    client: FlaskClient,
    identity_provider: FakeIdentityProvider,
    provider: SocialProvider = SocialProvider.APPLE,
    /,
    **claims: object,
) -> dict[str, str]:
    nonce = request_nonce(client)
    id_token = identity_provider.sign_id_token(provider, {"nonce": nonce, **claims})
    return {"provider": provider, "idToken": id_token, "nonce": nonce}


def submit_social_sign_in(client: FlaskClient, body: dict[str, str]) -> TestResponse:
    return client.post("/auth/sessions/social", json=body)


def parse_session(response: TestResponse) -> Session:
    return Session.model_validate(response.get_json())


def delete_account(client: FlaskClient, headers: Headers) -> None:
    assert client.delete("/account", headers=headers).status_code == 204
