"""Media files, in one directory per owner."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import UUID

import structlog
from botocore.exceptions import BotoCoreError, ClientError

from lacet.app_cache import cache_per_app
from lacet.errors import ErrorCode, ServiceError
from lacet.media.file_stores import DirectoryFileStore, FileStore, S3FileStore
from lacet.media.models import Media
from lacet.media.settings import S3_URL_PREFIX
from lacet.settings import get_settings

logger = structlog.stdlib.get_logger(__name__)


def read_file(media: Media) -> bytes:
    with _report_outage():
        return _get_file_store().read_file(_build_path(media))


def write_file(media: Media, content: bytes) -> None:
    with _report_outage():
        _get_file_store().write_file(_build_path(media), content)


def delete_file(media: Media) -> None:
    with _report_outage():
        _get_file_store().delete_file(_build_path(media))


def delete_user_files(user_id: UUID) -> None:
    _get_file_store().delete_directory(str(user_id))


def _build_path(media: Media) -> str:
    return f"{media.owner_id}/{media.key}"


@cache_per_app
def _get_file_store() -> FileStore:
    settings = get_settings()
    url = settings.media_url or str(settings.data_directory / "media")
    if url.startswith(S3_URL_PREFIX):
        bucket_name, _, key_prefix = url.removeprefix(S3_URL_PREFIX).partition("/")
        return S3FileStore(bucket_name, key_prefix)
    return DirectoryFileStore(Path(url))


@contextmanager
def _report_outage() -> Iterator[None]:
    try:
        yield
    except (OSError, BotoCoreError, ClientError) as error:
        logger.error("media_storage_unavailable", error=str(error))
        raise ServiceError(ErrorCode.SERVICE_UNAVAILABLE, "media storage is unavailable") from error
