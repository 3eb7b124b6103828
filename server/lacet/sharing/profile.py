"""Geometry of the share page's elevation profile, in percent of the chart's width and height."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from lacet.geo.schemas import TrackPoint
from lacet.geo.track import compute_cumulative_distances_m
from lacet.sharing.formatting import format_number
from lacet.sharing.scales import compute_round_step

SAMPLE_COUNT = 201
# Keeps a flat route from looking mountainous.
MIN_ELEVATION_SPAN_M = 100
VERTICAL_PADDING_RATIO = 0.12
MAX_ELEVATION_TICK_COUNT = 4
MAX_DISTANCE_TICK_COUNT = 6
# The label of the total distance occupies the rest of the axis.
DISTANCE_TICKS_WIDTH_RATIO = 0.8


@dataclass(frozen=True)
class Tick:
    position_percent: float
    label: str


@dataclass(frozen=True)
class ElevationProfile:
    svg_points: str
    max_elevation_m: float
    elevation_ticks: list[Tick]
    distance_ticks: list[Tick]


def build_elevation_profile(points: Sequence[TrackPoint]) -> ElevationProfile | None:
    """Return None when elevations are missing or the track has no length."""
    distances_m = compute_cumulative_distances_m(points)
    elevations_m = [point.ele for point in points if point.ele is not None]
    total_distance_m = distances_m[-1]
    if len(elevations_m) < len(points) or total_distance_m < 1:
        return None

    span_m = max(max(elevations_m) - min(elevations_m), MIN_ELEVATION_SPAN_M)
    bottom_m = min(elevations_m) - span_m * VERTICAL_PADDING_RATIO
    top_m = min(elevations_m) + span_m * (1 + VERTICAL_PADDING_RATIO)
    xs = np.linspace(0, 100, SAMPLE_COUNT)
    sampled_elevations_m = np.interp(xs / 100 * total_distance_m, distances_m, elevations_m)
    ys = np.interp(sampled_elevations_m, (bottom_m, top_m), (100, 0))
    return ElevationProfile(
        svg_points=" ".join(f"{x:.1f},{y:.1f}" for x, y in zip(xs, ys, strict=True)),
        max_elevation_m=max(elevations_m),
        elevation_ticks=_list_elevation_ticks(bottom_m, top_m),
        distance_ticks=_list_distance_ticks(total_distance_m),
    )


def _list_elevation_ticks(bottom_m: float, top_m: float) -> list[Tick]:
    step_m = compute_round_step((top_m - bottom_m) / MAX_ELEVATION_TICK_COUNT)
    return [
        Tick(100 * (top_m - elevation_m) / (top_m - bottom_m), format_number(elevation_m))
        for elevation_m in _list_multiples(step_m, bottom_m, top_m)
    ]


def _list_distance_ticks(total_distance_m: float) -> list[Tick]:
    step_m = compute_round_step(total_distance_m / MAX_DISTANCE_TICK_COUNT)
    return [
        Tick(100 * distance_m / total_distance_m, format_number(distance_m / 1000, 3))
        for distance_m in _list_multiples(step_m, 0, total_distance_m * DISTANCE_TICKS_WIDTH_RATIO)
    ]


def _list_multiples(step: float, minimum: float, maximum: float) -> list[float]:
    factors = range(math.ceil(minimum / step), math.floor(maximum / step) + 1)
    return [factor * step for factor in factors]
