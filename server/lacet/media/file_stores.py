"""Where media files live. Paths are relative, and deleting a missing path is not an error."""

import shutil
from pathlib import Path, PurePosixPath
from typing import Protocol

import boto3
from botocore.config import Config

# Ends within the app's request timeout of 15 s. The app retries by itself.
S3_CONFIG = Config(connect_timeout=3, read_timeout=10, retries={"total_max_attempts": 1})


class FileStore(Protocol):
    def read_file(self, path: str) -> bytes: ...

    def write_file(self, path: str, content: bytes) -> None: ...

    def delete_file(self, path: str) -> None: ...

    def delete_directory(self, path: str) -> None: ...


class DirectoryFileStore:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def read_file(self, path: str) -> bytes:
        return (self._root_directory / path).read_bytes()

    def write_file(self, path: str, content: bytes) -> None:
        file_path = self._root_directory / path
        file_path.parent.mkdir(parents=True, exist_ok=True)
        file_path.write_bytes(content)

    def delete_file(self, path: str) -> None:
        (self._root_directory / path).unlink(missing_ok=True)

    def delete_directory(self, path: str) -> None:
        directory = self._root_directory / path
        if directory.exists():
            shutil.rmtree(directory)


class S3FileStore:
    """Uses boto3 because it is synchronous: clients built on asyncio hang in a gevent worker."""

    def __init__(self, bucket_name: str, key_prefix: str) -> None:
        self._bucket = boto3.Session().resource("s3", config=S3_CONFIG).Bucket(bucket_name)
        self._key_prefix = PurePosixPath(key_prefix)

    def read_file(self, path: str) -> bytes:
        return self._bucket.Object(self._build_key(path)).get()["Body"].read()

    def write_file(self, path: str, content: bytes) -> None:
        self._bucket.Object(self._build_key(path)).put(Body=content)

    def delete_file(self, path: str) -> None:
        self._bucket.Object(self._build_key(path)).delete()

    def delete_directory(self, path: str) -> None:
        # One at a time: a batch deletion reports its failures in a successful response.
        for stored_object in self._bucket.objects.filter(Prefix=f"{self._build_key(path)}/"):
            stored_object.delete()

    def _build_key(self, path: str) -> str:
        return str(self._key_prefix / path)
