"""Routing profiles: what one metre of an OSM way costs on foot and by bike.

A cost factor is at least 1. A factor of 2 accepts a detour of twice the way's length to avoid it.
"""

import math
from collections.abc import Mapping
from typing import NamedTuple

Tags = Mapping[str, str]

FORBIDDEN = math.inf
AVOIDED_WAY_COST = 10.0
DISMOUNT_COST = 4.0


class HighwayCosts(NamedTuple):
    foot: float
    bike: float


# Values missing here, such as motorway, via_ferrata and construction, are never routed.
HIGHWAY_COSTS = {
    "path": HighwayCosts(foot=1.0, bike=2.5),
    "footway": HighwayCosts(foot=1.0, bike=DISMOUNT_COST),
    "pedestrian": HighwayCosts(foot=1.0, bike=2.0),
    "steps": HighwayCosts(foot=1.1, bike=2 * AVOIDED_WAY_COST),
    "bridleway": HighwayCosts(foot=1.1, bike=2.5),
    "track": HighwayCosts(foot=1.05, bike=1.3),
    "cycleway": HighwayCosts(foot=1.3, bike=1.0),
    "living_street": HighwayCosts(foot=1.2, bike=1.1),
    "residential": HighwayCosts(foot=1.4, bike=1.1),
    "service": HighwayCosts(foot=1.4, bike=1.2),
    "unclassified": HighwayCosts(foot=1.5, bike=1.05),
    "road": HighwayCosts(foot=1.5, bike=1.2),
    "tertiary": HighwayCosts(foot=1.9, bike=1.1),
    "secondary": HighwayCosts(foot=2.4, bike=1.3),
    "primary": HighwayCosts(foot=3.0, bike=1.8),
    "trunk": HighwayCosts(foot=AVOIDED_WAY_COST, bike=5.0),
}

ALLOWED_ACCESS = {"yes", "designated", "permissive"}
DENIED_ACCESS = {"no", "private", "military", "permit", "use_sidepath"}
ALPINE_SAC_SCALES = {"alpine_hiking", "demanding_alpine_hiking", "difficult_alpine_hiking"}
MOUNTAIN_SAC_SCALES = {"mountain_hiking", "demanding_mountain_hiking"}
CYCLEWAY_KEYS = ("cycleway", "cycleway:left", "cycleway:right")


class WayProfile(NamedTuple):
    """Forward is the order of the way's nodes."""

    foot_cost: float
    bike_forward_cost: float
    bike_backward_cost: float
    is_alpine: bool
    is_bridge_or_tunnel: bool


def build_way_profile(tags: Tags) -> WayProfile | None:
    """Return None for a way that neither profile may use."""
    highway_costs = HIGHWAY_COSTS.get(tags.get("highway", "").removesuffix("_link"))
    if highway_costs is None or tags.get("motorroad") == "yes" or "via_ferrata_scale" in tags:
        return None

    foot_cost = _compute_foot_cost(tags, highway_costs.foot)
    bike_cost = _compute_bike_cost(tags, highway_costs.bike)
    if foot_cost == bike_cost == FORBIDDEN:
        return None

    oneway = _get_bike_oneway(tags)
    return WayProfile(
        foot_cost=foot_cost,
        bike_forward_cost=FORBIDDEN if oneway == "-1" else bike_cost,
        bike_backward_cost=FORBIDDEN if oneway in {"yes", "true", "1"} else bike_cost,
        is_alpine=_is_alpine(tags),
        is_bridge_or_tunnel=any(tags.get(key, "no") != "no" for key in ("bridge", "tunnel")),
    )


def _compute_foot_cost(tags: Tags, highway_cost: float) -> float:
    if _get_most_specific_value(tags, "foot", "access") in DENIED_ACCESS:
        return FORBIDDEN
    return AVOIDED_WAY_COST if _is_alpine(tags) else highway_cost


def _compute_bike_cost(tags: Tags, highway_cost: float) -> float:
    if _get_most_specific_value(tags, "bicycle", "vehicle", "access") in DENIED_ACCESS:
        return FORBIDDEN
    if _is_alpine(tags):
        return AVOIDED_WAY_COST**2
    if tags.get("sac_scale") in MOUNTAIN_SAC_SCALES:
        return max(highway_cost, AVOIDED_WAY_COST)
    if tags.get("bicycle") == "dismount":
        return max(highway_cost, DISMOUNT_COST)
    if tags.get("bicycle") in ALLOWED_ACCESS and tags["highway"] in {"path", "footway"}:
        return HIGHWAY_COSTS["cycleway" if tags["bicycle"] == "designated" else "track"].bike
    return highway_cost


def _get_bike_oneway(tags: Tags) -> str:
    if any(tags.get(key, "").startswith("opposite") for key in CYCLEWAY_KEYS):
        return "no"
    implied_oneway = "yes" if tags.get("junction") in {"roundabout", "circular"} else "no"
    return _get_most_specific_value(tags, "oneway:bicycle", "oneway") or implied_oneway


def _is_alpine(tags: Tags) -> bool:
    return tags.get("sac_scale") in ALPINE_SAC_SCALES


def _get_most_specific_value(tags: Tags, *keys: str) -> str | None:
    return next((tags[key] for key in keys if key in tags), None)
