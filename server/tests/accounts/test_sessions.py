from datetime import timedelta

import pytest
from flask.testing import FlaskClient
from sqlalchemy import update

from lacet.accounts.models import DeviceSession, User
from lacet.database import db
from tests.apps import AppFactory
from tests.builders import Headers, create_auth_headers


def test_sign_out_revokes_only_that_device(client: FlaskClient, user: User) -> None:
    phone_headers, tablet_headers = create_auth_headers(user), create_auth_headers(user)

    response = client.delete("/auth/sessions/current", headers=phone_headers)

    assert response.status_code == 204
    assert client.get("/account", headers=phone_headers).status_code == 401
    assert client.get("/account", headers=tablet_headers).status_code == 200


@pytest.mark.parametrize(("age_days", "expected_status"), [(364, 200), (365, 401)])
def test_session_lasts_one_year(
    client: FlaskClient, auth_headers: Headers, age_days: int, expected_status: int
) -> None:
    expires_at = DeviceSession.expires_at - timedelta(days=age_days)
    db.session.execute(update(DeviceSession).values(expires_at=expires_at))
    db.session.commit()

    assert client.get("/account", headers=auth_headers).status_code == expected_status


def test_token_is_accepted_by_another_web_process(
    create_test_app: AppFactory, auth_headers: Headers
) -> None:
    other_client = create_test_app().test_client()

    assert other_client.get("/account", headers=auth_headers).status_code == 200


@pytest.mark.parametrize(
    "authorization", ["Bearer", "Bearer a=b", "Bearer é.é.é", "Bearer e30.e30.", "Basic YTpi"]
)
def test_malformed_authorization_is_refused(client: FlaskClient, authorization: str) -> None:
    assert client.get("/account", headers={"Authorization": authorization}).status_code == 401
