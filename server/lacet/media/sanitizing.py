"""Identifies an upload by its content, never by its name or declared type."""

from io import BytesIO
from typing import NamedTuple

from defusedxml.ElementTree import ParseError, iterparse
from PIL import Image, ImageOps, UnidentifiedImageError

from lacet.errors import ErrorCode, ServiceError
from lacet.media.models import MediaKind

MAX_UPLOAD_SIZE_BYTES = 10 * 1024**2
MAX_GPX_SIZE_BYTES = 5 * 1024**2
MAX_PHOTO_PIXEL_COUNT = 50_000_000
MAX_PHOTO_SIDE_PX = 2048
PHOTO_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85


class SanitizedUpload(NamedTuple):
    kind: MediaKind
    content: bytes


def sanitize_upload(content: bytes) -> SanitizedUpload:
    """Return a photo as an upright JPEG without metadata, or a GPX file unchanged."""
    _validate_size(content, MAX_UPLOAD_SIZE_BYTES)
    try:
        return SanitizedUpload(MediaKind.PHOTO, _reencode_photo(content))
    except UnidentifiedImageError:
        _validate_gpx(content)
        return SanitizedUpload(MediaKind.GPX, content)
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise ServiceError(ErrorCode.MEDIA_INVALID, f"photo cannot be decoded: {error}") from error


def _validate_size(content: bytes, max_size_bytes: int) -> None:
    if len(content) > max_size_bytes:
        message = f"file must be at most {max_size_bytes} bytes, got {len(content)}"
        raise ServiceError(ErrorCode.PAYLOAD_TOO_LARGE, message)


def _reencode_photo(content: bytes) -> bytes:
    with Image.open(BytesIO(content), formats=PHOTO_FORMATS) as image:
        pixel_count = image.width * image.height
        if pixel_count > MAX_PHOTO_PIXEL_COUNT:
            message = f"photo must have at most {MAX_PHOTO_PIXEL_COUNT} pixels, got {pixel_count}"
            raise ServiceError(ErrorCode.MEDIA_INVALID, message)
        image.thumbnail((MAX_PHOTO_SIDE_PX, MAX_PHOTO_SIDE_PX))
        upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    # Only pixels are pasted: `save` would copy some metadata, such as comments, from the original.
    photo = Image.new("RGB", upright_image.size, "white")
    photo.paste(upright_image, mask=upright_image)
    buffer = BytesIO()
    photo.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def _validate_gpx(content: bytes) -> None:
    """Read only the root element: the file is stored for its owner, and never interpreted."""
    message = "file must be a JPEG, PNG or WebP photo, or a GPX document"
    try:
        _, root = next(iterparse(BytesIO(content.lstrip()), events=["start"]))
    except (ParseError, ValueError, LookupError) as error:
        raise ServiceError(ErrorCode.MEDIA_INVALID, message) from error
    if root.tag.rpartition("}")[2] != "gpx":
        raise ServiceError(ErrorCode.MEDIA_INVALID, message)
    _validate_size(content, MAX_GPX_SIZE_BYTES)
