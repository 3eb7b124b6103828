from enum import StrEnum


class Sport(StrEnum):
    HIKE = "hike"
    TRAIL = "trail"
    BIKE = "bike"
    OTHER = "other"


class RouteKind(StrEnum):
    PLANNED = "planned"
    RECORDED = "recorded"


class Visibility(StrEnum):
    PRIVATE = "private"
    LINK = "link"
    PUBLIC = "public"
