import pytest
from werkzeug.test import TestResponse

from tests.devices import SimulatedDevice, create_device
from tests.media.builders import upload_photo, upload_profile_photo
from tests.responses import get_error, read_json


def patch_account(device: SimulatedDevice, **changes: object) -> TestResponse:
    return device.client.patch("/account", json=changes, headers=device.headers)


def test_units_reach_other_devices(device: SimulatedDevice) -> None:
    tablet = create_device(device.client, device.user)

    patch_account(device, units="imperial")

    assert read_json(tablet.get("/account"))["units"] == "imperial"


def test_display_name_is_trimmed(device: SimulatedDevice) -> None:
    response = patch_account(device, displayName="  Maëlle ")

    assert read_json(response)["displayName"] == "Maëlle"


@pytest.mark.parametrize("display_name", ["", "   ", "a" * 41])
def test_blank_or_long_display_name_is_refused(device: SimulatedDevice, display_name: str) -> None:
    response = patch_account(device, displayName=display_name)

    assert get_error(response) == (422, "validation_failed")


def test_omitted_fields_are_unchanged(device: SimulatedDevice) -> None:
    patch_account(device, displayName="Lou", units="imperial")
    photo_key = upload_profile_photo(device)

    account = read_json(patch_account(device))

    expected_fields = {"displayName": "Lou", "units": "imperial", "photoKey": photo_key}
    assert expected_fields.items() <= account.items()


def test_null_photo_key_removes_photo(device: SimulatedDevice) -> None:
    upload_profile_photo(device)

    assert read_json(patch_account(device, photoKey=None))["photoKey"] is None


def test_photo_of_another_user_is_refused(
    device: SimulatedDevice, other_user_device: SimulatedDevice
) -> None:
    photo_key = upload_photo(other_user_device)

    response = patch_account(device, photoKey=photo_key)

    assert get_error(response) == (422, "media_not_owned")
