import math

import numpy as np
import shapely
from numpy.typing import ArrayLike, NDArray

from lacet.geo.distance import METERS_PER_DEGREE, LatLon
from lacet.snapping.edges import UNITS_PER_DEGREE, Edges


class LocalProjection:
    """An equirectangular plane in metres around `origin`: within 1% over the length of a leg."""

    def __init__(self, origin: LatLon) -> None:
        self._origin = np.array([origin.lon, origin.lat])
        self._scale = METERS_PER_DEGREE * np.array([math.cos(math.radians(origin.lat)), 1])

    def project_points(self, lon_lats: ArrayLike) -> NDArray[np.float64]:
        return np.asarray((np.asarray(lon_lats) - self._origin) * self._scale)

    def unproject_points(self, points_m: ArrayLike) -> NDArray[np.float64]:
        return np.asarray(np.asarray(points_m) / self._scale + self._origin)

    def project_edges(self, edges: Edges) -> NDArray[np.object_]:
        """Return one LineString per edge."""
        return np.asarray(
            shapely.linestrings(
                self.project_points(edges.points / UNITS_PER_DEGREE),
                indices=np.repeat(np.arange(len(edges)), edges.records["point_count"]),
            )
        )
