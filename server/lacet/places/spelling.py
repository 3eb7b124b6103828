"""Finds the words of the place index that are within one typo of a query's word."""

from sqlalchemy import text

from lacet.database import db
from lacet.places.text import expand_abbreviation, generate_typo_variants

# A shorter prefix with a typo would match a large part of the index.
MIN_CORRECTED_PREFIX_LENGTH = 4

# One index probe per variant, for the first word at or after it. The variants are bound as one
# string, which the driver sends many times faster than an array of this size.
MATCH_VARIANTS = text(
    """
    SELECT variant, next_word.word = variant AS is_whole_word
    FROM string_to_table(:variants, ' ') AS variant,
        LATERAL (SELECT word FROM place_words WHERE word >= variant ORDER BY word LIMIT 1) next_word
    WHERE starts_with(next_word.word, variant)
    """
)


def list_corrections(word: str, *, is_prefix: bool) -> list[str]:
    """Return tsquery operands. With `is_prefix`, the user may not have finished typing `word`."""
    variants = " ".join(map(expand_abbreviation, generate_typo_variants(word)))
    operands = []
    for variant, is_whole_word in db.session.execute(MATCH_VARIANTS, {"variants": variants}):
        if is_prefix and len(variant) >= MIN_CORRECTED_PREFIX_LENGTH:
            operands.append(f"{variant}:*")
        elif is_whole_word:
            operands.append(variant)
    return operands
