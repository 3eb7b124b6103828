from pathlib import Path

import pytest
from flask.testing import FlaskClient

from lacet.errors import ErrorCode, ServiceError
from lacet.map_data import osm_ways
from lacet.map_data.elevation_import import import_elevation_raster
from lacet.map_data.osm_import import import_osm_extract
from lacet.places.enums import PlaceKind
from lacet.places.service import search_places
from lacet.snapping.service import snap_leg
from tests.builders import Headers
from tests.geo.builders import ORIGIN
from tests.map_data.builders import (
    OsmWay,
    build_node,
    build_way,
    import_entities,
    write_extract,
    write_raster,
)
from tests.snapping.builders import build_snap_request, list_corners

pytestmark = pytest.mark.usefixtures("app")

SQUARE_AROUND_ORIGIN = ((-50, -50), (50, -50), (50, 50), (-50, 50), (-50, -50))
MULTIPOLYGON_LAKE_OPL = """\
n1 x6.0 y45.0
n2 x6.1 y45.0
n3 x6.1 y45.1
w1 Nn1,n2,n3
w2 Nn3,n1
r7 Ttype=multipolygon,natural=water,name=Merlet Mw1@outer,w2@outer
"""


def test_junction_is_found_between_ways_of_different_batches(
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    monkeypatch.setattr(osm_ways, "WAYS_PER_BATCH", 1)

    import_entities(build_way((-500, 0), (0, 0), (500, 0)), build_way((0, -500), (0, 0), (0, 500)))

    leg = snap_leg(build_snap_request((-400, 0), (0, 400)))
    assert list_corners(leg) == [(-400, 0), (0, 0), (0, 400)]


def test_way_is_cut_where_the_extract_lacks_a_node(tmp_path: Path) -> None:
    way = build_way((0, 0), (100, 0), (500, 900), (900, 0), (1000, 0))
    path = write_extract(tmp_path / "clipped.osm.pbf", [way], missing_offsets=[(500, 900)])

    import_osm_extract("test", path)

    with pytest.raises(ServiceError) as raised:
        snap_leg(build_snap_request((0, 0), (1000, 0)))
    assert raised.value.code is ErrorCode.SNAP_NO_CONNECTION


def test_second_import_replaces_the_trails_of_the_region() -> None:
    detour = [(0, 0), (500, 300), (1000, 0)]
    import_entities(build_way((0, 0), (1000, 0)))

    import_entities(build_way(*detour))

    assert list_corners(snap_leg(build_snap_request((0, 0), (1000, 0)))) == detour


def test_server_answers_from_the_old_data_until_the_import_ends(
    client: FlaskClient, auth_headers: Headers, tmp_path: Path
) -> None:
    def fetch_names() -> tuple[str, ...]:
        places = client.get("/places?q=Merlet", headers=auth_headers).get_json()["places"]
        return tuple(place["name"] for place in places)

    import_entities(build_node(place="village", name="Merlet-Vieux"))
    path = write_extract(tmp_path / "new.osm", [build_node(place="village", name="Merlet-Neuf")])
    names_during_import = set()

    import_osm_extract("test", path, lambda _message: names_during_import.add(fetch_names()))

    assert names_during_import == {("Merlet-Vieux",)}
    assert fetch_names() == ("Merlet-Neuf",)


@pytest.mark.parametrize(
    ("tags", "expected_kinds"),
    [
        ({"place": "city"}, [PlaceKind.TOWN]),
        ({"place": "village"}, [PlaceKind.VILLAGE]),
        ({"place": "hamlet"}, [PlaceKind.HAMLET]),
        ({"place": "locality"}, [PlaceKind.LOCALITY]),
        ({"natural": "peak", "place": "locality"}, [PlaceKind.SUMMIT]),
        ({"mountain_pass": "yes"}, [PlaceKind.COL]),
        ({"tourism": "alpine_hut"}, [PlaceKind.REFUGE]),
        ({"natural": "water"}, [PlaceKind.LAKE]),
        ({"natural": "water", "water": "river"}, []),
        ({"tourism": "hotel"}, []),
    ],
    ids=str,
)
def test_place_kind_follows_tags(tags: dict[str, str], expected_kinds: list[PlaceKind]) -> None:
    import_entities(build_node(name="Merlet", **tags), build_way((10, 0), (90, 0)))

    assert [place.kind for place in search_places("Merlet", None)] == expected_kinds


def test_lake_drawn_as_an_outline_is_placed_inside_it() -> None:
    import_entities(OsmWay(SQUARE_AROUND_ORIGIN, {"natural": "water", "name": "Merlet"}))

    [lake] = search_places("Merlet", None)

    assert (lake.lat, lake.lon) == pytest.approx(ORIGIN)


def test_lake_drawn_as_a_multipolygon_is_imported(tmp_path: Path) -> None:
    path = tmp_path / "lake.opl"
    path.write_text(MULTIPOLYGON_LAKE_OPL)

    import_osm_extract("test", path)

    assert [place.id for place in search_places("Merlet", None)] == ["relation/7"]


def test_place_is_shown_under_its_french_name_and_found_under_its_local_one() -> None:
    import_entities(build_node(natural="peak", name="Monviso", **{"name:fr": "Mont Viso"}))

    assert [place.name for place in search_places("Monviso", None)] == ["Mont Viso"]


@pytest.mark.parametrize(
    ("ele", "expected_m"),
    [("2317", 2317), ("2317m", 2317), ("2885,70 m.", 2886), ("7000 ft", None), ("col", None)],
)
def test_place_elevation_is_parsed_from_its_tag(ele: str, expected_m: int | None) -> None:
    import_entities(build_node(natural="peak", name="Merlet", ele=ele))

    assert search_places("Merlet", None)[0].elevation_m == expected_m


def test_only_places_without_an_elevation_tag_get_the_terrain_elevation(tmp_path: Path) -> None:
    import_elevation_raster("test", write_raster(tmp_path / "dem.tif", [[900]]))

    import_entities(
        build_node(place="village", name="Merlet"),
        build_node(natural="peak", name="Pic Merlet", ele="925"),
    )

    assert [place.elevation_m for place in search_places("Merlet", None)] == [900, 925]


def test_raster_imported_after_the_extract_gives_places_their_elevation(tmp_path: Path) -> None:
    import_entities(build_node(place="village", name="Merlet"))

    import_elevation_raster("test", write_raster(tmp_path / "dem.tif", [[900]]))

    assert search_places("Merlet", None)[0].elevation_m == 900
