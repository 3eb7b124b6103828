"""Enumerations that several domains share."""

from enum import StrEnum


class Language(StrEnum):
    FR = "fr"
    EN = "en"


class Units(StrEnum):
    METRIC = "metric"
    IMPERIAL = "imperial"
