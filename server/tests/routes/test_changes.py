import gzip
import json
from concurrent.futures import ThreadPoolExecutor

from apiflask import APIFlask
from sqlalchemy import event

from lacet.database import db
from tests.devices import SimulatedDevice, create_device
from tests.geo.builders import build_northward_track
from tests.routes.builders import edit_content


def test_changes_are_those_after_the_cursor_in_revision_order(device: SimulatedDevice) -> None:
    edited_route = device.create_route()
    device.create_route(name="Unchanged")
    cursor = device.pull_changes()["cursor"]
    device.create_route(name="Created")
    device.save_route(edit_content(edited_route, name="Edited"))

    changes = device.pull_changes(since=cursor)

    assert [route["name"] for route in changes["routes"]] == ["Created", "Edited"]


def test_cursor_is_unchanged_when_nothing_changed(device: SimulatedDevice) -> None:
    revision = device.create_route()["revision"]

    assert device.pull_changes(revision) == {"routes": [], "cursor": revision, "hasMore": False}


def test_changes_exclude_the_routes_of_other_users(
    device: SimulatedDevice, other_user_device: SimulatedDevice
) -> None:
    device.create_route(visibility="public")

    assert other_user_device.list_routes() == []


def test_pages_are_bounded_by_point_count(device: SimulatedDevice) -> None:
    track = build_northward_track(length_m=10_000, step_m=1)
    for _ in range(3):
        device.create_route(track)

    first_page = device.pull_changes()
    second_page = device.pull_changes(since=first_page["cursor"])

    assert (len(first_page["routes"]), first_page["hasMore"]) == (2, True)
    assert (len(second_page["routes"]), second_page["hasMore"]) == (1, False)


def test_changes_are_compressed(device: SimulatedDevice) -> None:
    route = device.create_route()
    device.headers["Accept-Encoding"] = "gzip"

    response = device.get("/routes")

    assert json.loads(gzip.decompress(response.data))["routes"] == [route]


def test_pull_causes_no_write(device: SimulatedDevice) -> None:
    device.create_route()
    commands = set()

    @event.listens_for(db.engine, "before_cursor_execute", named=True)
    def record_command(statement: str, **_: object) -> None:
        commands.add(statement.split()[0])

    device.pull_changes()

    assert commands == {"SELECT"}


def test_concurrent_writes_never_skip_a_revision_for_a_reader(
    app: APIFlask, device: SimulatedDevice
) -> None:
    writers = [create_device(app.test_client(), device.user) for _ in range(60)]
    revisions: list[int] = []
    cursor = 0

    with ThreadPoolExecutor(max_workers=6) as executor:
        writes = [executor.submit(writer.create_route) for writer in writers]
        are_writes_done = False
        while not are_writes_done:
            are_writes_done = all(write.done() for write in writes)
            changes = device.pull_changes(since=cursor)
            revisions += [route["revision"] for route in changes["routes"]]
            cursor = changes["cursor"]

    assert revisions == list(range(1, len(writers) + 1))
