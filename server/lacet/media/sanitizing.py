"""Identifies an upload by its content, never by its name or declared type."""

import struct
from io import BytesIO
from typing import NamedTuple

from defusedxml.ElementTree import ParseError, iterparse
from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError

from lacet.errors import ErrorCode, ServiceError
from lacet.media.models import MediaKind

MAX_UPLOAD_SIZE_BYTES = 10 * 1024**2
MAX_GPX_SIZE_BYTES = 5 * 1024**2
# Up to the root element's start tag. Expat takes quadratic time on a longer unfinished token.
MAX_GPX_PROLOG_BYTES = 256 * 1024
MAX_PHOTO_PIXEL_COUNT = 50_000_000
MAX_PHOTO_SIDE_PX = 2048
PHOTO_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85
# Pillow has no common exception type for damaged files.
PHOTO_DECODING_ERRORS = (
    Image.DecompressionBombError,
    LookupError,
    OSError,
    SyntaxError,
    ValueError,
    struct.error,
)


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
    except PHOTO_DECODING_ERRORS as error:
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
        pixels = image.convert("RGBA")
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    # A new image has no comment for `save` to copy, nor damaged EXIF tag to fail on.
    photo = Image.new("RGB", pixels.size, "white")
    photo.paste(pixels, mask=pixels)
    photo.getexif()[ExifTags.Base.Orientation] = orientation
    buffer = BytesIO()
    ImageOps.exif_transpose(photo).save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def _validate_gpx(content: bytes) -> None:
    """Read only the root element: the file is stored for its owner, and never interpreted."""
    message = "file must be a JPEG, PNG or WebP photo, or a GPX document"
    try:
        _, root = next(
            iterparse(BytesIO(content[:MAX_GPX_PROLOG_BYTES].lstrip()), events=["start"])
        )
    except (ParseError, ValueError, LookupError) as error:
        raise ServiceError(ErrorCode.MEDIA_INVALID, message) from error
    if root.tag.rpartition("}")[2] != "gpx":
        raise ServiceError(ErrorCode.MEDIA_INVALID, message)
    _validate_size(content, MAX_GPX_SIZE_BYTES)
