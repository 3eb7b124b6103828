"""French figures for the share page."""

from typing import NamedTuple

from babel.numbers import format_decimal

NO_BREAK_SPACE = "\u00a0"
NARROW_NO_BREAK_SPACE = "\u202f"


class Quantity(NamedTuple):
    value: str
    unit: str

    def __str__(self) -> str:
        return f"{self.value}{NO_BREAK_SPACE}{self.unit}"


def format_number(value: float, fraction_digits: int = 0) -> str:
    # Barlow has no glyph for the narrow space that French uses to group digits.
    text = format_decimal(round(value, fraction_digits), locale="fr")
    return text.replace(NARROW_NO_BREAK_SPACE, NO_BREAK_SPACE)


def format_distance(distance_m: float) -> Quantity:
    if round(distance_m) < 1000:
        return Quantity(format_number(distance_m), "m")
    return Quantity(format_number(distance_m / 1000, fraction_digits=1), "km")


def format_elevation(elevation_m: float | None) -> Quantity | None:
    return None if elevation_m is None else Quantity(format_number(elevation_m), "m")
