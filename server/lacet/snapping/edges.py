"""The trail network as NumPy arrays, and its binary form in the database."""

from collections.abc import Iterable
from functools import cached_property
from typing import Self

import numpy as np
from numpy.typing import NDArray

# A point is (lon, lat) in OSM's own fixed-point unit.
UNITS_PER_DEGREE = 10_000_000
POINT_DTYPE = np.dtype(("<i4", 2))

# The last five fields are those of WayProfile. Changing this layout requires a new import.
EDGE_DTYPE = np.dtype(
    [
        ("point_count", "<i4"),
        ("length_m", "<f4"),
        ("foot_cost", "<f4"),
        ("bike_forward_cost", "<f4"),
        ("bike_backward_cost", "<f4"),
        ("is_alpine", "?"),
        ("is_bridge_or_tunnel", "?"),
    ]
)


class Edges:
    """One record per edge, and the points of all the edges end to end in the same order."""

    def __init__(self, records: NDArray[np.void], points: NDArray[np.int32]) -> None:
        self.records = records
        self.points = points

    @classmethod
    def from_bytes(cls, record_chunks: Iterable[bytes], point_chunks: Iterable[bytes]) -> Self:
        return cls(
            np.frombuffer(b"".join(record_chunks), EDGE_DTYPE),
            np.frombuffer(b"".join(point_chunks), POINT_DTYPE),
        )

    def __len__(self) -> int:
        return len(self.records)

    @cached_property
    def last_point_indexes(self) -> NDArray[np.int64]:
        return np.cumsum(self.records["point_count"], dtype=np.int64) - 1

    @cached_property
    def first_point_indexes(self) -> NDArray[np.int64]:
        return self.last_point_indexes - self.records["point_count"].astype(np.int64) + 1

    @property
    def point_keys(self) -> NDArray[np.int64]:
        """One integer per point, equal where coordinates are equal, across regions too."""
        return self.points.view(np.int64).ravel()

    def compute_bounds(self) -> tuple[NDArray[np.int32], NDArray[np.int32]]:
        """Return the south-west and the north-east corner of each edge."""
        return (
            np.minimum.reduceat(self.points, self.first_point_indexes),
            np.maximum.reduceat(self.points, self.first_point_indexes),
        )

    def select(self, edge_indexes: NDArray[np.integer]) -> "Edges":
        records = self.records[edge_indexes]
        point_counts = records["point_count"]
        new_first_indexes = np.cumsum(point_counts) - point_counts
        shifts = np.repeat(self.first_point_indexes[edge_indexes] - new_first_indexes, point_counts)
        return Edges(records, self.points[np.arange(len(shifts)) + shifts])
