import re
from collections.abc import Sequence

from gpxpy.gpx import GPX, GPXTrack, GPXTrackPoint, GPXTrackSegment

from lacet.geo.schemas import TrackPoint
from lacet.geo.track import split_segments

# XML 1.0 cannot represent these characters, even escaped.
XML_ILLEGAL_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def write_gpx(name: str, description: str, points: Sequence[TrackPoint]) -> bytes:
    """Return a GPX 1.1 document with one track, and no timestamps."""
    track = GPXTrack(name, description or None)
    track.segments = [
        GPXTrackSegment([_build_gpx_point(point) for point in segment])
        for segment in split_segments(points)
    ]
    gpx = GPX()
    gpx.creator = "Lacet"
    gpx.name = name
    gpx.tracks = [track]
    return XML_ILLEGAL_CHARACTERS.sub("", gpx.to_xml(version="1.1")).encode()


def _build_gpx_point(point: TrackPoint) -> GPXTrackPoint:
    """GPX allows a longitude of -180 but not of 180."""
    return GPXTrackPoint(point.lat, -180 if point.lon == 180 else point.lon, point.ele)
