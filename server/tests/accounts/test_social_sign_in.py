from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import jwt
import pytest
from apiflask import APIFlask
from flask.testing import FlaskClient
from joserfc.jwk import RSAKey

from lacet.accounts.models import SocialProvider
from lacet.accounts.social import key_cache
from tests.accounts.fakes import PROVIDER_SIGNING_KEY, FakeIdentityProvider
from tests.accounts.requests import (
    EMAIL,
    build_social_sign_in,
    parse_session,
    submit_social_sign_in,
)
from tests.builders import create_user
from tests.responses import get_error

APPLE, GOOGLE = SocialProvider.APPLE, SocialProvider.GOOGLE
TOKEN_INVALID = (400, "social_token_invalid")


@pytest.mark.parametrize("provider", SocialProvider)
def test_same_subject_signs_in_to_same_account(
    app: APIFlask, identity_provider: FakeIdentityProvider, provider: SocialProvider
) -> None:
    clients = [app.test_client() for _ in range(3)]
    bodies = [build_social_sign_in(client, identity_provider, provider) for client in clients]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(submit_social_sign_in, clients, bodies)

    assert len({parse_session(response).user.id for response in responses}) == 1


def test_same_subject_of_another_provider_is_another_account(
    client: FlaskClient, identity_provider: FakeIdentityProvider
) -> None:
    bodies = [build_social_sign_in(client, identity_provider, name) for name in SocialProvider]

    first, second = (parse_session(submit_social_sign_in(client, body)) for body in bodies)

    assert first.user.id != second.user.id


def test_google_token_with_mobile_authorized_party_is_accepted(
    client: FlaskClient, identity_provider: FakeIdentityProvider
) -> None:
    body = build_social_sign_in(client, identity_provider, GOOGLE, azp="android-client-id")

    assert submit_social_sign_in(client, body).status_code == 200


@pytest.mark.parametrize("provider", SocialProvider)
@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://issuer.example"},
        {"aud": "another-app"},
        {"exp": 1_000_000_000},
        {"nonce": "another-nonce"},
        *({name: None} for name in ("iss", "aud", "exp", "nonce", "sub")),
    ],
    ids=str,
)
def test_token_with_wrong_or_missing_claim_is_refused(
    client: FlaskClient,
    identity_provider: FakeIdentityProvider,
    provider: SocialProvider,
    claims: dict[str, object],
) -> None:
    body = build_social_sign_in(client, identity_provider, provider, **claims)

    assert get_error(submit_social_sign_in(client, body)) == TOKEN_INVALID


def test_token_signed_with_another_key_is_refused(client: FlaskClient) -> None:
    other_issuer = FakeIdentityProvider()
    other_issuer.signing_key = RSAKey.generate_key(
        parameters={"kid": str(PROVIDER_SIGNING_KEY.kid)}
    )
    body = build_social_sign_in(client, other_issuer)

    assert get_error(submit_social_sign_in(client, body)) == TOKEN_INVALID


def test_unsigned_token_is_refused(
    client: FlaskClient, identity_provider: FakeIdentityProvider
) -> None:
    body = build_social_sign_in(client, identity_provider)
    claims = jwt.decode(body["idToken"], options={"verify_signature": False})
    body["idToken"] = jwt.encode(claims, "", "none", headers={"kid": PROVIDER_SIGNING_KEY.kid})

    assert get_error(submit_social_sign_in(client, body)) == TOKEN_INVALID


@pytest.mark.parametrize(
    "header",
    ["text", "1", '["alg"]', '{"alg":1}', '{"alg":"RS256","crit":1}', "[" * 4000],
    ids=["text", "number", "array", "numeric-alg", "numeric-crit", "deeply-nested"],
)
def test_token_with_malformed_header_is_refused(
    client: FlaskClient, identity_provider: FakeIdentityProvider, header: str
) -> None:
    body = build_social_sign_in(client, identity_provider)
    body["idToken"] = f"{jwt.utils.base64url_encode(header.encode()).decode()}.e30.e30"

    assert get_error(submit_social_sign_in(client, body)) == TOKEN_INVALID


def test_nonce_is_single_use(client: FlaskClient, identity_provider: FakeIdentityProvider) -> None:
    body = build_social_sign_in(client, identity_provider)
    submit_social_sign_in(client, body)

    assert get_error(submit_social_sign_in(client, body)) == TOKEN_INVALID


def test_nonce_must_come_from_server(
    client: FlaskClient, identity_provider: FakeIdentityProvider
) -> None:
    body = build_social_sign_in(client, identity_provider, nonce="chosen") | {"nonce": "chosen"}

    assert get_error(submit_social_sign_in(client, body)) == TOKEN_INVALID


@pytest.mark.parametrize(
    ("provider", "claims", "is_join_expected"),
    [
        (APPLE, {"email": EMAIL, "email_verified": True}, True),
        (APPLE, {"email": EMAIL.upper(), "email_verified": "true"}, True),
        (APPLE, {"email": EMAIL, "email_verified": "false"}, False),
        (GOOGLE, {"email": "lou@gmail.com", "email_verified": True}, True),
        (GOOGLE, {"email": EMAIL, "email_verified": True, "hd": "example.com"}, True),
        (GOOGLE, {"email": EMAIL, "email_verified": False, "hd": "example.com"}, False),
        (GOOGLE, {"email": EMAIL, "email_verified": True}, False),
    ],
    ids=str,
)
def test_identity_joins_existing_account_only_on_vouched_address(
    client: FlaskClient,
    identity_provider: FakeIdentityProvider,
    provider: SocialProvider,
    claims: dict[str, object],
    is_join_expected: bool,
) -> None:
    existing_user = create_user(email=str(claims["email"]).lower())
    body = build_social_sign_in(client, identity_provider, provider, **claims)

    session = parse_session(submit_social_sign_in(client, body))

    assert (session.user.id == existing_user.id) is is_join_expected


@pytest.mark.parametrize(
    ("stored_name", "provider_name", "expected_name"),
    [(None, " Lou ", "Lou"), (None, "", None), (None, "L" * 99, "L" * 40), ("Lulu", "Lou", "Lulu")],
    ids=["adopted", "empty", "truncated", "kept"],
)
def test_provider_name_fills_missing_display_name(
    client: FlaskClient,
    identity_provider: FakeIdentityProvider,
    stored_name: str | None,
    provider_name: str,
    expected_name: str | None,
) -> None:
    create_user(email=EMAIL, display_name=stored_name)
    body = build_social_sign_in(client, identity_provider, email=EMAIL, email_verified=True)

    session = parse_session(submit_social_sign_in(client, body | {"displayName": provider_name}))

    assert session.user.display_name == expected_name


def test_signing_keys_are_cached(
    client: FlaskClient, identity_provider: FakeIdentityProvider
) -> None:
    submit_social_sign_in(client, build_social_sign_in(client, identity_provider))
    identity_provider.is_available = False

    response = submit_social_sign_in(client, build_social_sign_in(client, identity_provider))

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("refresh_interval", "expected_status"), [(timedelta(0), 200), (timedelta(hours=1), 400)]
)
def test_rotated_key_is_fetched_only_after_refresh_interval(
    client: FlaskClient,
    identity_provider: FakeIdentityProvider,
    monkeypatch: pytest.MonkeyPatch,
    refresh_interval: timedelta,
    expected_status: int,
) -> None:
    monkeypatch.setattr(key_cache, "MIN_REFRESH_INTERVAL", refresh_interval)
    submit_social_sign_in(client, build_social_sign_in(client, identity_provider))
    identity_provider.signing_key = RSAKey.generate_key(auto_kid=True)

    response = submit_social_sign_in(client, build_social_sign_in(client, identity_provider))

    assert response.status_code == expected_status


def test_sign_in_can_be_retried_after_provider_outage(
    client: FlaskClient, identity_provider: FakeIdentityProvider
) -> None:
    body = build_social_sign_in(client, identity_provider)
    identity_provider.is_available = False
    assert get_error(submit_social_sign_in(client, body)) == (503, "social_provider_unavailable")

    identity_provider.is_available = True

    assert submit_social_sign_in(client, body).status_code == 200
