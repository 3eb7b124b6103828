"""Two edits of the same stored version stand for two devices that edited it offline."""

import pytest

from lacet.routes.schemas import MAX_NAME_LENGTH
from tests.devices import SimulatedDevice
from tests.geo.builders import build_northward_track
from tests.media.builders import upload_photo
from tests.responses import Json, read_json
from tests.routes.builders import build_route, build_timestamp, edit_content, edit_visibility


def save_conflicting_route(device: SimulatedDevice, route: Json) -> Json:
    body = read_json(device.put_route(route), 409)
    assert body["code"] == "route_conflict"
    current_route: Json = body["currentRoute"]
    return current_route


def get_conflict_copy(device: SimulatedDevice) -> Json:
    [copy] = [route for route in device.list_routes() if route["conflictRouteId"]]
    return copy


@pytest.mark.parametrize(
    ("incoming_hour", "winner", "loser"),
    [(11, "Incoming", "Stored"), (10, "Stored", "Incoming"), (9, "Stored", "Incoming")],
)
def test_later_edit_wins_and_the_stored_one_wins_a_tie(
    device: SimulatedDevice, incoming_hour: int, winner: str, loser: str
) -> None:
    route = device.create_route()
    device.save_route(edit_content(route, hour=10, name="Stored"))

    current = save_conflicting_route(device, edit_content(route, incoming_hour, name="Incoming"))

    assert current["name"] == winner
    assert get_conflict_copy(device)["name"] == f"{loser} (copie en conflit)"


def test_conflict_copy_is_private_and_links_to_the_winner(device: SimulatedDevice) -> None:
    route = device.create_route(visibility="public")
    device.save_route(edit_content(route, hour=9))

    save_conflicting_route(device, edit_content(route, hour=10))

    copy = get_conflict_copy(device)
    assert (copy["visibility"], copy["shareToken"]) == ("private", None)
    assert copy["conflictRouteId"] == route["id"]


def test_conflict_copy_keeps_the_losing_track_and_photos(device: SimulatedDevice) -> None:
    route = device.create_route()
    points = build_route(build_northward_track(length_m=100))["points"]
    photo_keys = [upload_photo(device)]
    device.save_route(edit_content(route, hour=9, points=points, photoKeys=photo_keys))

    save_conflicting_route(device, edit_content(route, hour=10))

    copy = get_conflict_copy(device)
    assert (copy["points"], copy["photoKeys"]) == (points, photo_keys)


def test_conflict_copy_is_named_in_the_language_of_the_request(device: SimulatedDevice) -> None:
    device.headers["Accept-Language"] = "en-GB"
    route = device.create_route(name="Ridge loop")
    device.save_route(edit_content(route))

    save_conflicting_route(device, edit_content(route))

    assert get_conflict_copy(device)["name"] == "Ridge loop (conflict copy)"


def test_conflict_copy_of_an_80_character_name_can_be_saved(device: SimulatedDevice) -> None:
    route = device.create_route(name="é" * MAX_NAME_LENGTH)
    device.save_route(edit_content(route))
    save_conflicting_route(device, edit_content(route))

    copy = device.save_route(edit_content(get_conflict_copy(device)))

    assert copy["name"] == "é" * 61 + " (copie en conflit)"


@pytest.mark.parametrize("retried_hour", [9, 11])
def test_retry_after_a_lost_conflict_response_makes_no_second_copy(
    device: SimulatedDevice, retried_hour: int
) -> None:
    route = device.create_route()
    device.save_route(edit_content(route, hour=10, name="A"))
    retried_edit = edit_content(route, retried_hour, name="B")
    winner = save_conflicting_route(device, retried_edit)

    assert device.save_route(retried_edit) == winner
    assert len(device.list_routes()) == 2


def test_second_edit_after_a_lost_response_makes_no_copy(device: SimulatedDevice) -> None:
    first_edit = edit_content(device.create_route(), hour=9, name="First")
    device.save_route(first_edit)

    device.save_route(edit_content(first_edit, hour=10, name="Second"))

    assert device.list_route_names() == ["Second"]


def test_late_request_does_not_undo_the_edit_that_followed_it(device: SimulatedDevice) -> None:
    first_edit = edit_content(device.create_route(), hour=9, name="First")
    current = device.save_route(edit_content(first_edit, hour=10, name="Second"))

    assert device.save_route(first_edit) == current


def test_sequential_edit_applies_although_its_clock_is_a_day_behind(
    device: SimulatedDevice,
) -> None:
    route = device.create_route()

    device.save_route(edit_content(route, name="Renamed", updatedAt=build_timestamp(8, day=9)))

    [changed] = device.pull_changes(since=route["revision"])["routes"]
    assert changed["name"] == "Renamed"


@pytest.mark.parametrize(
    ("edit_hour", "expected_name"), [(11, "Edited"), (9, "Edited (copie en conflit)")]
)
class TestDeletionAgainstEdit:
    def test_edit_survives_when_it_arrives_second(
        self, device: SimulatedDevice, edit_hour: int, expected_name: str
    ) -> None:
        route = device.create_route()
        device.delete_route(route, hour=10)

        save_conflicting_route(device, edit_content(route, edit_hour, name="Edited"))

        assert device.list_route_names() == [expected_name]

    def test_edit_survives_when_it_arrives_first(
        self, device: SimulatedDevice, edit_hour: int, expected_name: str
    ) -> None:
        route = device.create_route()
        device.save_route(edit_content(route, edit_hour, name="Edited"))

        response = device.delete_route(route, hour=10)

        assert response.status_code == 409
        assert device.list_route_names() == [expected_name]


def test_two_deletions_make_no_copy(device: SimulatedDevice) -> None:
    route = device.create_route()
    device.delete_route(route, hour=9)

    device.delete_route(route, hour=10)

    assert device.list_routes() == []


def test_offline_rename_does_not_republish_a_route_made_private(device: SimulatedDevice) -> None:
    route = device.create_route(visibility="public")
    device.save_route(edit_visibility(route, "private"))

    renamed = device.save_route(edit_content(route, name="Renamed"))

    assert (renamed["name"], renamed["visibility"]) == ("Renamed", "private")


def test_offline_rename_does_not_revoke_a_new_link(device: SimulatedDevice) -> None:
    route = device.create_route()
    shared = device.save_route(edit_visibility(route, "link"))

    renamed = device.save_route(edit_content(route, name="Renamed"))

    assert (renamed["visibility"], renamed["shareToken"]) == ("link", shared["shareToken"])


def test_offline_visibility_change_does_not_undo_a_rename(device: SimulatedDevice) -> None:
    route = device.create_route()
    device.save_route(edit_content(route, name="Renamed"))

    shared = device.save_route(edit_visibility(route, "link"))

    assert (shared["name"], shared["visibility"]) == ("Renamed", "link")


@pytest.mark.parametrize(
    ("stored", "incoming", "expected"),
    [("public", "link", "link"), ("link", "public", "link"), ("link", "private", "private")],
)
def test_more_private_visibility_wins_under_a_new_edit_id(
    device: SimulatedDevice, stored: str, incoming: str, expected: str
) -> None:
    route = device.create_route()
    stored_edit, incoming_edit = edit_visibility(route, stored), edit_visibility(route, incoming)
    device.save_route(stored_edit)

    current = save_conflicting_route(device, incoming_edit)

    assert current["visibility"] == expected
    [edit_id] = current["visibilityEditIds"]
    assert edit_id not in stored_edit["visibilityEditIds"] + incoming_edit["visibilityEditIds"]


@pytest.mark.parametrize("is_stored_trimmed", [True, False])
def test_privacy_trim_wins_a_visibility_conflict(
    device: SimulatedDevice, is_stored_trimmed: bool
) -> None:
    route = device.create_route()
    device.save_route(edit_visibility(route, "link", isPrivacyTrimEnabled=is_stored_trimmed))
    incoming_edit = edit_visibility(route, "link", isPrivacyTrimEnabled=not is_stored_trimmed)

    assert save_conflicting_route(device, incoming_edit)["isPrivacyTrimEnabled"] is True
