from io import BytesIO
from itertools import product

import pytest
from PIL import ExifTags, Image

from lacet.accounts.models import User
from lacet.errors import ServiceError
from lacet.media.sanitizing import (
    MAX_GPX_PROLOG_BYTES,
    MAX_GPX_SIZE_BYTES,
    MAX_UPLOAD_SIZE_BYTES,
    sanitize_upload,
)
from lacet.media.service import store_upload
from tests.accounts.requests import delete_account
from tests.apps import AppFactory
from tests.devices import SimulatedDevice, create_device
from tests.media.builders import (
    GPX_CONTENT,
    build_photo,
    list_stored_keys,
    post_file,
    upload_file,
    upload_photo,
)
from tests.responses import get_error
from tests.routes.builders import build_route

INVALID_CONTENTS = {
    "empty": b"",
    "text": b"not a photo",
    "SVG": b'<svg xmlns="http://www.w3.org/2000/svg"/>',
    "GIF": build_photo(image_format="GIF"),
    "truncated JPEG": build_photo((800, 600))[:1_000],
    "too many pixels": build_photo((8_000, 8_000), "PNG", mode="1"),
    "GPX with entities": b'<!DOCTYPE gpx [<!ENTITY name "Lac">]><gpx>&name;</gpx>',
    "oversized prolog": b"<!--" + b" " * MAX_GPX_PROLOG_BYTES + b"--><gpx/>",
    "unknown encoding": b'<?xml version="1.0" encoding="unknown"?><gpx/>',
}


def download_photo(device: SimulatedDevice, key: str) -> Image.Image:
    return Image.open(BytesIO(device.get(f"/media/{key}").data))


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "RGBA"), ("PNG", "P"), ("WEBP", "RGB")],
)
def test_photo_is_stored_as_jpeg(device: SimulatedDevice, image_format: str, mode: str) -> None:
    key = upload_file(device, build_photo((40, 30), image_format, mode))

    photo = download_photo(device, key)

    assert (photo.format, photo.size) == ("JPEG", (40, 30))


def test_large_photo_is_reduced(device: SimulatedDevice) -> None:
    key = upload_file(device, build_photo((4_000, 1_000)))

    assert download_photo(device, key).size == (2_048, 512)


def test_photo_orientation_is_applied(device: SimulatedDevice) -> None:
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    key = upload_file(device, build_photo((40, 30), exif=exif))

    assert download_photo(device, key).size == (30, 40)


def test_photo_metadata_is_removed(device: SimulatedDevice) -> None:
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "personal"}
    content = build_photo(exif=exif, comment=b"personal", xmp=b"personal")

    stored_content = device.get(f"/media/{upload_file(device, content)}").data

    assert (content.count(b"personal"), stored_content.count(b"personal")) == (3, 0)


@pytest.mark.filterwarnings("ignore::UserWarning")
def test_photo_with_damaged_exif_is_accepted_or_rejected_as_invalid() -> None:
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.XResolution: 72.0})
    exif_bytes = exif.tobytes()
    outcomes: set[str] = set()

    for index, byte in product(range(len(exif_bytes)), (b"\x00", b"\x02", b"\xff")):
        damaged_exif = exif_bytes[:index] + byte + exif_bytes[index + 1 :]
        try:
            outcomes.add(sanitize_upload(build_photo(exif=damaged_exif)).kind)
        except ServiceError as error:
            outcomes.add(error.code)

    assert outcomes <= {"photo", "media_invalid"}


def test_gpx_is_recognised_by_content_and_served_as_an_attachment(device: SimulatedDevice) -> None:
    response = device.get(f"/media/{upload_file(device, GPX_CONTENT)}")

    assert (response.data, response.mimetype) == (GPX_CONTENT, "application/gpx+xml")
    assert response.headers["Content-Disposition"].startswith("attachment")


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16", "iso-8859-1", "windows-1252"])
def test_gpx_is_accepted_in_its_declared_encoding(device: SimulatedDevice, encoding: str) -> None:
    document = f'<?xml version="1.0" encoding="{encoding}"?><gpx creator="Crêt"/>'

    assert post_file(device, document.encode(encoding)).status_code == 201


@pytest.mark.parametrize("content", INVALID_CONTENTS.values(), ids=INVALID_CONTENTS)
def test_invalid_content_is_rejected(device: SimulatedDevice, content: bytes) -> None:
    assert get_error(post_file(device, content)) == (422, "media_invalid")
    assert list_stored_keys() == set()


@pytest.mark.parametrize(
    ("content", "max_size_bytes"),
    [(GPX_CONTENT, MAX_GPX_SIZE_BYTES), (build_photo(), MAX_UPLOAD_SIZE_BYTES)],
    ids=["GPX", "photo"],
)
def test_size_limit_is_exact(device: SimulatedDevice, content: bytes, max_size_bytes: int) -> None:
    assert post_file(device, content.ljust(max_size_bytes)).status_code == 201
    assert post_file(device, content.ljust(max_size_bytes + 1)).status_code == 413


@pytest.mark.parametrize("form", [{}, {"file": "text"}])
def test_upload_without_a_file_is_rejected(device: SimulatedDevice, form: dict[str, str]) -> None:
    response = device.client.post("/media", data=form, headers=device.headers)

    assert get_error(response) == (422, "validation_failed")


def test_quota_applies_to_each_user(create_test_app: AppFactory, user: User) -> None:
    client = create_test_app(media_quota_bytes=len(GPX_CONTENT)).test_client()
    device = create_device(client, user)
    upload_file(device, GPX_CONTENT)

    assert get_error(post_file(device, GPX_CONTENT)) == (422, "media_quota_exceeded")
    assert post_file(create_device(client), GPX_CONTENT).status_code == 201


def test_upload_over_the_quota_leaves_no_file(create_test_app: AppFactory, user: User) -> None:
    device = create_device(create_test_app(media_quota_bytes=0).test_client(), user)

    post_file(device, GPX_CONTENT)

    assert list_stored_keys() == set()


def test_upload_authenticated_before_the_account_deletion_leaves_no_file(
    device: SimulatedDevice,
) -> None:
    delete_account(device.client, device.headers)

    with pytest.raises(ServiceError, match="account_deleted"):
        store_upload(device.user.id, GPX_CONTENT)

    assert list_stored_keys() == set()


def test_route_cannot_name_the_upload_of_another_user(
    device: SimulatedDevice, other_user_device: SimulatedDevice
) -> None:
    response = device.put_route(build_route(photoKeys=[upload_photo(other_user_device)]))

    assert get_error(response) == (422, "media_not_owned")


def test_route_cannot_name_a_gpx_file_as_a_photo(device: SimulatedDevice) -> None:
    response = device.put_route(build_route(photoKeys=[upload_file(device, GPX_CONTENT)]))

    assert get_error(response) == (422, "media_not_owned")
