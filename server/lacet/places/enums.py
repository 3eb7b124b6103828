from enum import StrEnum, auto


class PlaceKind(StrEnum):
    TOWN = auto()
    VILLAGE = auto()
    HAMLET = auto()
    LOCALITY = auto()
    SUMMIT = auto()
    COL = auto()
    REFUGE = auto()
    LAKE = auto()
