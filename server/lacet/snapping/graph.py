"""The least-cost path between two positions that lie anywhere along edges."""

from collections.abc import Iterator
from itertools import pairwise
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from lacet.routes.enums import Sport
from lacet.snapping.candidates import Candidate
from lacet.snapping.edges import Edges

# So high that a farther candidate is used only when the nearer ones have no connection.
COST_PER_EXTRA_SNAP_METER = 100_000

# An arc travels along one edge, from one fraction of its length to another.
ARC_DTYPE = np.dtype(
    [
        ("source", np.int32),
        ("target", np.int32),
        ("cost", np.float32),
        ("edge_index", np.int32),
        ("from_fraction", np.float32),
        ("to_fraction", np.float32),
    ]
)


class Section(NamedTuple):
    """A part of an edge, travelled backwards when `to_fraction` is below `from_fraction`."""

    edge_index: int
    from_fraction: float
    to_fraction: float


class Graph:
    """The directed graph of `edges` for one sport, with two extra nodes for a leg's ends."""

    def __init__(self, edges: Edges, sport: Sport) -> None:
        records = edges.records
        is_bike = sport is Sport.BIKE
        self._lengths_m = records["length_m"]
        self._forward_factors = records["bike_forward_cost" if is_bike else "foot_cost"]
        self._backward_factors = records["bike_backward_cost" if is_bike else "foot_cost"]
        self.is_edge_usable: NDArray[np.bool_] = np.isfinite(
            np.minimum(self._forward_factors, self._backward_factors)
        )

        end_point_indexes = np.stack([edges.first_point_indexes, edges.last_point_indexes])
        node_keys, nodes = np.unique(edges.point_keys[end_point_indexes], return_inverse=True)
        self._first_nodes, self._last_nodes = nodes.astype(np.int32)
        self._start_node = len(node_keys)
        self._end_node = len(node_keys) + 1

    def find_path(
        self, starts: dict[int, Candidate], ends: dict[int, Candidate]
    ) -> list[Section] | None:
        """Return None when no start candidate is connected to an end candidate."""
        arcs = self._build_arcs(starts, ends)
        node_count = self._end_node + 1
        # Built from row offsets, because the (row, column) constructor sums parallel arcs.
        row_offsets = np.searchsorted(arcs["source"], np.arange(node_count + 1)).astype(np.int32)
        matrix = csr_array(
            (arcs["cost"].astype(np.float64), arcs["target"].copy(), row_offsets),
            shape=(node_count, node_count),
        )
        [costs], [predecessors] = dijkstra(
            matrix, indices=[self._start_node], return_predecessors=True
        )
        if np.isinf(costs[self._end_node]):
            return None

        nodes = [self._end_node]
        while nodes[-1] != self._start_node:
            nodes.append(int(predecessors[nodes[-1]]))
        return [
            _find_cheapest_section(arcs[row_offsets[source] : row_offsets[source + 1]], target)
            for source, target in pairwise(reversed(nodes))
        ]

    def _build_arcs(
        self, starts: dict[int, Candidate], ends: dict[int, Candidate]
    ) -> NDArray[np.void]:
        """Return the allowed arcs, sorted by source node."""
        arcs = np.concatenate(
            [
                self._build_whole_edge_arcs(),
                np.array(list(self._generate_candidate_arcs(starts, ends)), ARC_DTYPE),
            ]
        )
        order = np.argsort(arcs["source"])
        allowed_order: NDArray[np.intp] = order[np.isfinite(arcs["cost"])[order]]
        return arcs.take(allowed_order)

    def _build_whole_edge_arcs(self) -> NDArray[np.void]:
        arcs = np.empty((2, len(self._lengths_m)), ARC_DTYPE)
        arcs["source"] = [self._first_nodes, self._last_nodes]
        arcs["target"] = [self._last_nodes, self._first_nodes]
        arcs["cost"] = self._lengths_m * [self._forward_factors, self._backward_factors]
        arcs["edge_index"] = np.arange(len(self._lengths_m))
        arcs["from_fraction"] = [[0], [1]]
        arcs["to_fraction"] = [[1], [0]]
        return arcs.ravel()

    def _generate_candidate_arcs(
        self, starts: dict[int, Candidate], ends: dict[int, Candidate]
    ) -> Iterator[tuple[float, ...]]:
        for edge_index, start in starts.items():
            for node, fraction in self._list_edge_ends(edge_index):
                section = Section(edge_index, start.fraction, fraction)
                yield self._start_node, node, self._compute_cost(section, start), *section

        for edge_index, end in ends.items():
            for node, fraction in self._list_edge_ends(edge_index):
                section = Section(edge_index, fraction, end.fraction)
                yield node, self._end_node, self._compute_cost(section, end), *section

        for edge_index in starts.keys() & ends.keys():
            start, end = starts[edge_index], ends[edge_index]
            section = Section(edge_index, start.fraction, end.fraction)
            cost = self._compute_cost(section, start, end)
            yield self._start_node, self._end_node, cost, *section

    def _list_edge_ends(self, edge_index: int) -> list[tuple[int, float]]:
        """Return (node, fraction) for both ends of the edge."""
        return [(self._first_nodes[edge_index], 0), (self._last_nodes[edge_index], 1)]

    def _compute_cost(self, section: Section, *candidates: Candidate) -> float:
        fraction_delta = section.to_fraction - section.from_fraction
        cost = COST_PER_EXTRA_SNAP_METER * sum(item.extra_distance_m for item in candidates)
        if fraction_delta == 0:
            return cost
        factors = self._forward_factors if fraction_delta > 0 else self._backward_factors
        edge_cost = float(self._lengths_m[section.edge_index] * factors[section.edge_index])
        return cost + abs(fraction_delta) * edge_cost


def _find_cheapest_section(outgoing_arcs: NDArray[np.void], target: int) -> Section:
    costs = np.where(outgoing_arcs["target"] == target, outgoing_arcs["cost"], np.inf)
    arc = outgoing_arcs[costs.argmin()]
    return Section(int(arc["edge_index"]), float(arc["from_fraction"]), float(arc["to_fraction"]))
