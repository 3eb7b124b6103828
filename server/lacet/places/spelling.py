"""Finds the words of the place index that are within one typo of a query's word."""

from collections.abc import Iterable

from sqlalchemy import TextClause, text

from lacet.database import db
from lacet.places.text import expand_abbreviation, generate_typo_variants

# A shorter prefix with a typo would match a large part of the index.
MIN_CORRECTED_PREFIX_LENGTH = 5

# Each variant costs one index probe. They are bound as one string, which is faster to send than
# an array. The subquery around it keeps the planner from estimating each of them.
SELECT_WORDS = text(
    "SELECT word FROM place_words WHERE word = ANY(string_to_array((SELECT :variants), ' '))"
)
SELECT_PREFIXES = text(
    """
    SELECT variant FROM string_to_table(:variants, ' ') AS variant
    WHERE starts_with((SELECT min(word) FROM place_words WHERE word >= variant), variant)
    """
)


def list_corrections(word: str, *, is_prefix: bool) -> list[str]:
    """Return tsquery operands. With `is_prefix`, the user may not have finished typing `word`."""
    variants = {expand_abbreviation(variant) for variant in generate_typo_variants(word)}
    if is_prefix and len(word) >= MIN_CORRECTED_PREFIX_LENGTH:
        return [f"{prefix}:*" for prefix in _select_variants(SELECT_PREFIXES, variants)]
    return _select_variants(SELECT_WORDS, variants)


def _select_variants(statement: TextClause, variants: Iterable[str]) -> list[str]:
    return list(db.session.scalars(statement, {"variants": " ".join(sorted(variants))}))
