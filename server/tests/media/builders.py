from io import BytesIO

from PIL import Image
from werkzeug.test import TestResponse

from lacet.settings import get_settings
from tests.devices import SimulatedDevice
from tests.responses import read_json

GPX_CONTENT = b'<?xml version="1.0"?><gpx xmlns="http://www.topografix.com/GPX/1/1"><trk/></gpx>'


def build_photo(
    size: tuple[int, int] = (40, 30),
    image_format: str = "JPEG",
    mode: str = "RGB",
    **save_options: object,
) -> bytes:
    buffer = BytesIO()
    Image.new(mode, size).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def post_file(device: SimulatedDevice, content: bytes) -> TestResponse:
    form = {"file": (BytesIO(content), "photo.jpg", "image/jpeg")}
    return device.client.post("/media", data=form, headers=device.headers)


def upload_file(device: SimulatedDevice, content: bytes) -> str:
    key: str = read_json(post_file(device, content), 201)["key"]
    return key


def upload_photo(device: SimulatedDevice) -> str:
    return upload_file(device, build_photo())


def upload_profile_photo(device: SimulatedDevice) -> str:
    key = upload_photo(device)
    read_json(device.client.patch("/account", json={"photoKey": key}, headers=device.headers))
    return key


def list_stored_keys() -> set[str]:
    return {path.name for path in get_settings().data_directory.glob("media/*/*")}
