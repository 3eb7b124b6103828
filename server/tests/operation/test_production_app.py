"""The app as `lacet.wsgi` builds it."""

from collections.abc import Iterator
from unittest.mock import patch
from uuid import UUID

import jwt
import pytest
from apiflask import APIFlask
from pydantic import SecretStr

from dev.accounts import DEV_ACCOUNTS, FIXED_CODE
from lacet.accounts.email.mailer import SmtpMailer
from lacet.accounts.models import SocialProvider, User
from lacet.accounts.sessions import create_session_token
from lacet.database import db
from lacet.production import create_production_app
from lacet.settings import Settings
from tests.accounts.requests import (
    request_email_code,
    request_nonce,
    submit_email_code,
    submit_social_sign_in,
)
from tests.builders import Headers, build_bearer_headers
from tests.responses import get_error

PUBLIC_ENDPOINTS = {
    "accounts.create_email_session",
    "accounts.create_social_session",
    "accounts.issue_nonce",
    "accounts.request_email_code",
    "health.check_health",
    "tiles.get_map_style",
}
PUBLIC_PATH_PREFIXES = ("/.well-known/", "/s/", "/shared/", "/share-assets/")


@pytest.fixture
def production_app(app: APIFlask, settings: Settings, closed_port: int) -> Iterator[APIFlask]:
    overrides = {
        "tile_url_template": SecretStr(f"http://127.0.0.1:{closed_port}/{{z}}/{{x}}/{{y}}"),
        "smtp_port": closed_port,
        "apple_client_id": None,
        "google_client_ids": [],
    }
    production_app = create_production_app(settings.model_copy(update=overrides))
    yield production_app
    with production_app.app_context():
        db.engine.dispose()


def assert_private_endpoints_refuse(app: APIFlask, headers: Headers) -> None:
    errors = {}
    for rule in app.url_map.iter_rules():
        if rule.endpoint in PUBLIC_ENDPOINTS or rule.rule.startswith(PUBLIC_PATH_PREFIXES):
            continue
        arguments = {name: UUID(int=1) if name.endswith("_id") else 1 for name in rule.arguments}
        for method in (rule.methods or set()) - {"HEAD", "OPTIONS"}:
            path = app.url_map.bind("localhost").build(rule.endpoint, arguments, method)
            response = app.test_client().open(path, method=method, headers=headers)
            errors[f"{method} {rule.rule}"] = get_error(response)

    assert "GET /routes" in errors
    assert errors == dict.fromkeys(errors, (401, "unauthorized"))


def test_private_endpoints_refuse_missing_token(production_app: APIFlask) -> None:
    assert_private_endpoints_refuse(production_app, {})


@pytest.mark.parametrize("has_signature", [True, False], ids=["other-key", "unsigned"])
def test_private_endpoints_refuse_forged_token(
    production_app: APIFlask, user: User, has_signature: bool
) -> None:
    claims = jwt.decode(create_session_token(user), options={"verify_signature": False})
    other_key = jwt.Key.load("another-secret-key-of-32-characters", "HS256")
    token = jwt.encode(claims, other_key) if has_signature else jwt.encode(claims, "", "none")

    assert_private_endpoints_refuse(production_app, build_bearer_headers(token))


def test_private_endpoints_refuse_revoked_token(
    production_app: APIFlask, auth_headers: Headers
) -> None:
    response = production_app.test_client().delete("/auth/sessions/current", headers=auth_headers)

    assert response.status_code == 204
    assert_private_endpoints_refuse(production_app, auth_headers)


def test_no_view_comes_from_dev_package(production_app: APIFlask) -> None:
    views = production_app.view_functions.values()

    assert {view.__module__.partition(".")[0] for view in views} == {"flask", "lacet"}
    assert production_app.test_client().get("/dev/emails").status_code == 404


@pytest.mark.parametrize("email", [account.email for account in DEV_ACCOUNTS])
def test_fixed_code_of_test_login_is_refused(production_app: APIFlask, email: str) -> None:
    client = production_app.test_client()
    with patch.object(SmtpMailer, "send_message"), patch("secrets.randbelow", return_value=42):
        request_email_code(client, email)

    assert get_error(submit_email_code(client, FIXED_CODE, email)) == (400, "email_code_invalid")
    assert submit_email_code(client, "000042", email).status_code == 200


@pytest.mark.parametrize("provider", SocialProvider)
def test_unconfigured_provider_is_refused(production_app: APIFlask, provider: str) -> None:
    client = production_app.test_client()
    body = {"provider": provider, "idToken": "token", "nonce": request_nonce(client)}

    assert get_error(submit_social_sign_in(client, body)) == (400, "social_token_invalid")
