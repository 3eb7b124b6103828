from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select, update

from lacet.database import db
from lacet.enums import Language
from lacet.errors import ErrorCode, ServiceError
from lacet.media.models import Media
from lacet.media.purge import purge_unattached_media
from lacet.media.storage import delete_file
from lacet.routes.models import StoredRoute, StoredTrack
from lacet.routes.purge import purge_deleted_routes
from lacet.routes.schemas import RouteWrite
from lacet.routes.service import save_route
from tests.devices import SimulatedDevice
from tests.media.builders import (
    GPX_CONTENT,
    list_stored_keys,
    upload_file,
    upload_photo,
    upload_profile_photo,
)
from tests.routes.builders import build_route, edit_content


def run_purges_after(days: int) -> None:
    elapsed = timedelta(days=days)
    db.session.execute(update(StoredRoute).values(deleted_at=StoredRoute.deleted_at - elapsed))
    db.session.execute(update(Media).values(referenced_at=Media.referenced_at - elapsed))
    db.session.commit()
    purge_deleted_routes()
    purge_unattached_media()


def get_stored_points_json() -> str:
    return db.session.scalars(select(StoredTrack.points_json)).one()


def test_deleted_route_is_kept_for_30_days(device: SimulatedDevice) -> None:
    key = upload_photo(device)
    device.delete_route(device.create_route(photoKeys=[key]))

    run_purges_after(days=29)

    assert list_stored_keys() == {key}
    assert get_stored_points_json() != "[]"


def test_deleted_route_loses_its_content_and_files_after_30_days(device: SimulatedDevice) -> None:
    file_key = upload_file(device, GPX_CONTENT)
    device.delete_route(device.create_route(photoKeys=[upload_photo(device)], fileKey=file_key))

    run_purges_after(days=30)

    assert list_stored_keys() == set()
    assert get_stored_points_json() == "[]"
    [tombstone] = device.pull_changes()["routes"]
    assert (tombstone["name"], tombstone["startGeohash"], tombstone["bbox"]) == ("", "", [0] * 4)


def test_files_that_another_route_uses_are_kept(device: SimulatedDevice) -> None:
    photo_key, file_key = upload_photo(device), upload_file(device, GPX_CONTENT)
    device.create_route(photoKeys=[photo_key], fileKey=file_key)
    device.delete_route(device.create_route(photoKeys=[photo_key], fileKey=file_key))

    run_purges_after(days=40)

    assert list_stored_keys() == {photo_key, file_key}


def test_profile_photo_is_kept(device: SimulatedDevice) -> None:
    key = upload_profile_photo(device)

    run_purges_after(days=40)

    assert list_stored_keys() == {key}


@pytest.mark.parametrize(("days", "expected_count"), [(29, 1), (30, 0)])
def test_unattached_upload_is_purged_after_30_days(
    device: SimulatedDevice, days: int, expected_count: int
) -> None:
    upload_photo(device)

    run_purges_after(days)

    assert len(list_stored_keys()) == expected_count


def test_retention_restarts_when_a_photo_is_detached(device: SimulatedDevice) -> None:
    key = upload_photo(device)
    route = device.create_route(photoKeys=[key])
    run_purges_after(days=100)
    device.save_route(edit_content(route, photoKeys=[]))

    run_purges_after(days=29)

    assert list_stored_keys() == {key}


def test_purge_resumes_after_an_interruption_between_file_and_row(device: SimulatedDevice) -> None:
    key = upload_photo(device)
    delete_file(db.session.get_one(Media, key))

    run_purges_after(days=30)

    assert device.get(f"/media/{key}").status_code == 404


def test_device_back_after_40_days_receives_the_tombstone(device: SimulatedDevice) -> None:
    route = device.create_route()
    device.delete_route(route)
    run_purges_after(days=40)

    [change] = device.pull_changes(since=route["revision"])["routes"]

    assert (change["id"], change["deleted"]) == (route["id"], True)


def test_device_back_after_40_days_revives_nothing_by_retrying(device: SimulatedDevice) -> None:
    unacknowledged_write = build_route()
    device.delete_route(device.save_route(unacknowledged_write))
    run_purges_after(days=40)

    device.save_route(unacknowledged_write)

    assert device.list_routes() == []


def test_device_back_after_40_days_keeps_an_edit_that_names_purged_files(
    device: SimulatedDevice,
) -> None:
    file_key = upload_file(device, GPX_CONTENT)
    route = device.create_route(photoKeys=[upload_photo(device)], fileKey=file_key)
    device.delete_route(route, hour=10)
    run_purges_after(days=40)

    device.put_route(edit_content(route, hour=9, name="Edited"))

    [copy] = device.list_routes()
    assert copy["name"] == "Edited (copie en conflit)"
    assert (copy["photoKeys"], copy["fileKey"]) == ([], None)


def test_write_authenticated_before_the_account_deletion_is_refused(
    device: SimulatedDevice,
) -> None:
    write = RouteWrite.model_validate(build_route(visibility="public"))
    device.client.delete("/account", headers=device.headers)

    with pytest.raises(ServiceError) as raised:
        save_route(device.user.id, uuid4(), write, Language.FR)

    assert raised.value.code is ErrorCode.ACCOUNT_DELETED
