"""S3 is simulated in process by moto."""

from collections.abc import Iterator
from pathlib import Path

import boto3
import pytest
from moto import mock_aws
from pydantic import ValidationError

from lacet.accounts.models import User
from lacet.media.file_stores import DirectoryFileStore, FileStore, S3FileStore
from lacet.media.settings import MediaSettings
from tests.apps import AppFactory
from tests.devices import create_device
from tests.media.builders import GPX_CONTENT, post_file, upload_file
from tests.responses import get_error

BUCKET_NAME = "lacet-test"
MISSING_FILE_PATTERN = "No such file|NoSuchKey"


@pytest.fixture(autouse=True)
def simulated_bucket() -> Iterator[None]:
    with mock_aws():
        boto3.client("s3", region_name="us-east-1").create_bucket(Bucket=BUCKET_NAME)
        yield


@pytest.fixture(params=["directory", "S3"])
def file_store(request: pytest.FixtureRequest, tmp_path: Path) -> FileStore:
    return S3FileStore(BUCKET_NAME, "") if request.param == "S3" else DirectoryFileStore(tmp_path)


def test_file_deletion_can_be_repeated(file_store: FileStore) -> None:
    file_store.write_file("owner/file", b"content")

    file_store.delete_file("owner/file")
    file_store.delete_file("owner/file")

    with pytest.raises(Exception, match=MISSING_FILE_PATTERN):
        file_store.read_file("owner/file")


def test_directory_deletion_can_be_repeated(file_store: FileStore) -> None:
    file_store.write_file("owner/file", b"content")

    file_store.delete_directory("owner")
    file_store.delete_directory("owner")

    with pytest.raises(Exception, match=MISSING_FILE_PATTERN):
        file_store.read_file("owner/file")


def test_directory_deletion_keeps_other_directories(file_store: FileStore) -> None:
    file_store.write_file("owner-2/file", b"content")

    file_store.delete_directory("owner")

    assert file_store.read_file("owner-2/file") == b"content"


def test_media_url_selects_the_bucket_and_prefix(create_test_app: AppFactory, user: User) -> None:
    client = create_test_app(media_url=f"s3://{BUCKET_NAME}/uploads/").test_client()

    key = upload_file(create_device(client, user), GPX_CONTENT)

    [stored_object] = boto3.resource("s3").Bucket(BUCKET_NAME).objects.all()
    assert stored_object.key == f"uploads/{user.id}/{key}"


@pytest.mark.parametrize("media_url", ["s3://missing-bucket", __file__], ids=["S3", "directory"])
def test_storage_failure_is_reported_as_an_outage(
    create_test_app: AppFactory, user: User, media_url: str
) -> None:
    device = create_device(create_test_app(media_url=media_url).test_client(), user)

    assert get_error(post_file(device, GPX_CONTENT)) == (503, "service_unavailable")


def test_media_url_with_another_scheme_is_refused() -> None:
    with pytest.raises(ValidationError, match="directory path or s3://"):
        MediaSettings(media_url="gs://bucket")
