"""What `DELETE /account` does at once, before any job runs."""

from flask.testing import FlaskClient

from lacet.accounts.models import User
from tests.accounts.fakes import FakeIdentityProvider, InMemoryMailer
from tests.accounts.requests import (
    EMAIL,
    build_social_sign_in,
    delete_account,
    parse_session,
    sign_in_by_email,
    submit_social_sign_in,
)
from tests.builders import build_bearer_headers, create_user
from tests.devices import create_device
from tests.media.builders import upload_profile_photo
from tests.responses import get_error, read_json


def test_every_device_is_told_account_was_deleted(client: FlaskClient, user: User) -> None:
    phone, tablet = create_device(client, user), create_device(client, user)

    delete_account(client, phone.headers)

    assert get_error(phone.get("/routes")) == (401, "account_deleted")
    assert get_error(tablet.get("/routes")) == (401, "account_deleted")


def test_public_route_leaves_search(client: FlaskClient) -> None:
    owner, viewer = create_device(client), create_device(client)
    geohash = owner.create_route(visibility="public")["startGeohash"]
    assert len(read_json(viewer.get("/community", geohash=geohash))["routes"]) == 1

    delete_account(client, owner.headers)

    assert read_json(viewer.get("/community", geohash=geohash))["routes"] == []


def test_share_link_is_revoked(client: FlaskClient) -> None:
    owner = create_device(client)
    share_token = owner.create_route(visibility="link")["shareToken"]

    delete_account(client, owner.headers)

    assert get_error(client.get(f"/shared/{share_token}")) == (404, "route_not_available")


def test_profile_photo_is_no_longer_served(client: FlaskClient) -> None:
    owner, viewer = create_device(client), create_device(client)
    owner.create_route(visibility="public")
    photo_path = f"/media/{upload_profile_photo(owner)}"
    assert viewer.get(photo_path).status_code == 200

    delete_account(client, owner.headers)

    assert viewer.get(photo_path).status_code == 404


def test_address_signs_up_again_to_empty_account(
    client: FlaskClient, mailer: InMemoryMailer
) -> None:
    device = create_device(client, create_user(email=EMAIL, display_name="Lou"))
    device.create_route()
    delete_account(client, device.headers)

    session = sign_in_by_email(client, mailer)

    changes = read_json(client.get("/routes", headers=build_bearer_headers(session.token)))
    assert (session.user.display_name, changes["routes"]) == (None, [])


def test_social_identity_signs_up_again_to_new_account(
    client: FlaskClient, identity_provider: FakeIdentityProvider
) -> None:
    first_body, second_body = (build_social_sign_in(client, identity_provider) for _ in range(2))
    deleted_session = parse_session(submit_social_sign_in(client, first_body))
    delete_account(client, build_bearer_headers(deleted_session.token))

    session = parse_session(submit_social_sign_in(client, second_body))

    assert session.user.id != deleted_session.user.id
