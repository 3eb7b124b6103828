import gpxpy
import pytest

from lacet.geo.schemas import TrackPoint
from lacet.sharing.gpx import write_gpx
from tests.geo.builders import build_northward_track, build_point


def test_name_survives_a_round_trip() -> None:
    gpx = gpxpy.parse(write_gpx("Crêt & lac <été>", "", build_northward_track()))

    assert (gpx.version, gpx.tracks[0].name) == ("1.1", "Crêt & lac <été>")


def test_control_characters_are_removed() -> None:
    gpx = gpxpy.parse(write_gpx("Lac", "Eau\x0b au\nrefuge", build_northward_track()))

    assert gpx.tracks[0].description == "Eau au\nrefuge"


def test_segments_and_elevations_are_kept() -> None:
    points = [build_point(ele=0), build_point(10), build_point(20, ele=12.5, is_segment_start=True)]

    [track] = gpxpy.parse(write_gpx("Lac", "", points)).tracks

    elevations_m = [[point.elevation for point in segment.points] for segment in track.segments]
    assert elevations_m == [[0, None], [12.5]]


@pytest.mark.parametrize(("lon", "expected_text"), [(180, "-180"), (-1e-5, "-0.00001")])
def test_longitude_is_a_decimal_below_180(lon: float, expected_text: str) -> None:
    document = write_gpx("Lac", "", [TrackPoint(lat=42.8, lon=lon)]).decode()

    assert f'lon="{expected_text}"' in document
