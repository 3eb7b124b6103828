import pytest
from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from tests.media.builders import upload_photo, upload_profile_photo
from tests.responses import get_error
from tests.routes.builders import SimulatedDevice, create_device, read_json


def patch_account(device: SimulatedDevice, **changes: object) -> TestResponse:
    return device.client.patch("/account", json=changes, headers=device.headers)


def test_units_reach_other_devices(client: FlaskClient) -> None:
    phone = create_device(client)
    tablet = create_device(client, phone.user)

    patch_account(phone, units="imperial")

    assert read_json(tablet.get("/account"))["units"] == "imperial"


def test_display_name_is_trimmed(client: FlaskClient) -> None:
    response = patch_account(create_device(client), displayName="  Maëlle ")

    assert read_json(response)["displayName"] == "Maëlle"


@pytest.mark.parametrize("display_name", ["", "   ", "a" * 41])
def test_blank_or_long_display_name_is_refused(client: FlaskClient, display_name: str) -> None:
    response = patch_account(create_device(client), displayName=display_name)

    assert get_error(response) == (422, "validation_failed")


def test_omitted_fields_are_unchanged(client: FlaskClient) -> None:
    device = create_device(client)
    patch_account(device, displayName="Lou", units="imperial")
    photo_key = upload_profile_photo(device)

    account = read_json(patch_account(device))

    expected_fields = {"displayName": "Lou", "units": "imperial", "photoKey": photo_key}
    assert expected_fields.items() <= account.items()


def test_null_photo_key_removes_photo(client: FlaskClient) -> None:
    device = create_device(client)
    upload_profile_photo(device)

    assert read_json(patch_account(device, photoKey=None))["photoKey"] is None


def test_photo_of_another_user_is_refused(client: FlaskClient) -> None:
    photo_key = upload_photo(create_device(client))

    response = patch_account(create_device(client), photoKey=photo_key)

    assert get_error(response) == (422, "media_not_owned")
