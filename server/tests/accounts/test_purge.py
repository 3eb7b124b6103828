from datetime import timedelta
from pathlib import Path
from unittest.mock import patch

import jwt
import pytest
from flask.testing import FlaskClient
from sqlalchemy import func, select, update

from lacet.accounts.models import DeviceSession, EmailCode, User
from lacet.accounts.purge import purge_deleted_accounts, purge_expired_credentials
from lacet.clock import get_current_time
from lacet.database import Base, db
from tests.accounts.fakes import (
    APPLE_CLIENT_ID,
    APPLE_CLIENT_KEY,
    APPLE_REFRESH_TOKEN,
    FakeIdentityProvider,
)
from tests.accounts.requests import (
    EMAIL,
    build_social_sign_in,
    delete_account,
    parse_session,
    request_email_code,
    submit_social_sign_in,
)
from tests.devices import SimulatedDevice, create_device
from tests.media.builders import (
    GPX_CONTENT,
    list_stored_keys,
    upload_file,
    upload_photo,
    upload_profile_photo,
)
from tests.responses import get_error

ANONYMOUS_USER_COLUMNS = {
    "id",
    "units",
    "last_route_revision",
    "privacy_trim_radius_m",
    "created_at",
    "deletion_requested_at",
    "purged_at",
}


@pytest.fixture
def deleted_account(
    client: FlaskClient, identity_provider: FakeIdentityProvider
) -> SimulatedDevice:
    """An account that held every kind of personal data, and awaits its purge."""
    body = build_social_sign_in(client, identity_provider, email=EMAIL, email_verified=True)
    body |= {"authorizationCode": "authorization-code", "displayName": "Lou"}
    user_id = parse_session(submit_social_sign_in(client, body)).user.id
    device = create_device(client, db.session.get_one(User, user_id))
    request_email_code(client)
    upload_profile_photo(device)
    upload_photo(device)
    photo_key, file_key = upload_photo(device), upload_file(device, GPX_CONTENT)
    device.create_route(visibility="public", photoKeys=[photo_key], fileKey=file_key)
    device.delete_route(device.create_route())
    delete_account(client, device.headers)
    return device


def count_rows_of_non_empty_tables() -> dict[str, int]:
    return {
        name: row_count
        for name, table in Base.metadata.tables.items()
        if (row_count := db.session.scalar(select(func.count()).select_from(table)))
    }


@pytest.mark.usefixtures("deleted_account")
def test_purge_leaves_no_personal_data_in_any_table() -> None:
    purge_deleted_accounts()

    user_row = db.session.execute(select(User.__table__)).mappings().one()
    assert count_rows_of_non_empty_tables() == {"users": 1}
    assert {name for name, value in user_row.items() if value is not None} == ANONYMOUS_USER_COLUMNS


@pytest.mark.usefixtures("deleted_account")
def test_purge_leaves_no_file(tmp_path: Path) -> None:
    assert len(list_stored_keys()) == 4

    purge_deleted_accounts()

    assert [path for path in tmp_path.rglob("*") if path.is_file()] == []


def test_device_returning_after_purge_is_told_of_deletion(deleted_account: SimulatedDevice) -> None:
    purge_deleted_accounts()

    assert get_error(deleted_account.get("/routes")) == (401, "account_deleted")


def test_purge_keeps_copy_made_by_another_user(client: FlaskClient) -> None:
    author, other_device = create_device(client), create_device(client)
    original = author.create_route(visibility="public")
    photo_key = upload_photo(other_device)
    copy = other_device.create_route(sourceRouteId=original["id"], photoKeys=[photo_key])
    delete_account(client, author.headers)

    purge_deleted_accounts()

    assert other_device.list_routes() == [copy]
    assert list_stored_keys() == {photo_key}


@pytest.mark.usefixtures("deleted_account")
def test_interrupted_purge_is_completed_by_next_run() -> None:
    with patch("lacet.media.purge.delete_user_files", side_effect=OSError):
        purge_deleted_accounts()

    purge_deleted_accounts()

    assert (count_rows_of_non_empty_tables(), list_stored_keys()) == ({"users": 1}, set())


@pytest.mark.usefixtures("deleted_account")
def test_repeated_purge_revokes_apple_token_once(identity_provider: FakeIdentityProvider) -> None:
    purge_deleted_accounts()
    purge_deleted_accounts()

    [form] = identity_provider.get_posted_forms("/auth/revoke")
    assert (form["token"], form["token_type_hint"]) == (APPLE_REFRESH_TOKEN, "refresh_token")


@pytest.mark.usefixtures("deleted_account")
def test_revocation_is_signed_with_team_key(identity_provider: FakeIdentityProvider) -> None:
    purge_deleted_accounts()

    [form] = identity_provider.get_posted_forms("/auth/revoke")
    public_key = jwt.Key.load(APPLE_CLIENT_KEY.as_pem(private=False), "ES256")
    claims = jwt.decode(form["client_secret"], public_key, audience="https://appleid.apple.com")
    assert (claims["iss"], claims["sub"]) == ("TEAM123456", APPLE_CLIENT_ID)
    assert jwt.get_unverified_header(form["client_secret"])["kid"] == "KEY1234567"


@pytest.mark.usefixtures("deleted_account")
def test_apple_outage_delays_only_revocation(identity_provider: FakeIdentityProvider) -> None:
    identity_provider.is_available = False
    purge_deleted_accounts()
    assert count_rows_of_non_empty_tables() == {"users": 1}

    identity_provider.is_available = True
    purge_deleted_accounts()

    assert len(identity_provider.get_posted_forms("/auth/revoke")) == 1


def test_unrevoked_apple_token_is_erased_after_a_week(
    deleted_account: SimulatedDevice, identity_provider: FakeIdentityProvider
) -> None:
    identity_provider.is_available = False
    deleted_account.user.deletion_requested_at = get_current_time() - timedelta(days=8)
    db.session.commit()

    purge_deleted_accounts()

    assert deleted_account.user.apple_refresh_token is None


def test_only_expired_codes_and_sessions_are_purged(client: FlaskClient, user: User) -> None:
    request_email_code(client, "expired@example.com")
    create_device(client, user)
    for model in (EmailCode, DeviceSession):
        db.session.execute(update(model).values(expires_at=get_current_time()))
    db.session.commit()
    request_email_code(client, "current@example.com")
    current_device = create_device(client, user)

    purge_expired_credentials()

    assert count_rows_of_non_empty_tables() == {"users": 1, "email_codes": 1, "device_sessions": 1}
    assert current_device.get("/account").status_code == 200
