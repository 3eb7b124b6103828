"""Media files, in one directory per owner, on any fsspec file system."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import fsspec
import structlog
from botocore.exceptions import BotoCoreError
from fsspec.implementations.dirfs import DirFileSystem

from lacet.errors import ErrorCode, ServiceError
from lacet.media.models import Media
from lacet.settings import get_settings

logger = structlog.stdlib.get_logger(__name__)


def read_file(media: Media) -> bytes:
    with _open_file_system() as file_system:
        content: bytes = file_system.cat_file(_build_path(media))
        return content


def write_file(media: Media, content: bytes) -> None:
    with _open_file_system() as file_system:
        file_system.makedirs(str(media.owner_id), exist_ok=True)
        file_system.pipe_file(_build_path(media), content)


def delete_file(media: Media) -> None:
    _delete_path(_build_path(media))


def delete_user_files(user_id: UUID) -> None:
    _delete_path(str(user_id))


def _delete_path(path: str) -> None:
    with _open_file_system() as file_system:
        if file_system.exists(path):
            file_system.rm(path, recursive=True)


def _build_path(media: Media) -> str:
    return f"{media.owner_id}/{media.key}"


@contextmanager
def _open_file_system() -> Iterator[DirFileSystem]:
    settings = get_settings()
    url = settings.media_url or str(settings.data_directory / "media")
    # Other processes write to the same storage, so a cached listing could be stale.
    file_system, root_path = fsspec.url_to_fs(url, use_listings_cache=False)
    try:
        yield DirFileSystem(root_path, file_system)
    except (OSError, BotoCoreError) as error:
        logger.error("media_storage_unavailable", error_type=type(error).__name__)
        raise ServiceError(ErrorCode.SERVICE_UNAVAILABLE, "media storage is unavailable") from error
