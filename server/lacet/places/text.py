"""Place names and queries as lower-case ASCII words."""

import re
from itertools import pairwise
from string import ascii_lowercase

from anyascii import anyascii

# Transliteration can turn a short text into thousands of letters.
MAX_WORD_LENGTH = 30
MAX_WORD_COUNT = 12

ABBREVIATIONS = {"st": "saint", "ste": "sainte", "stes": "saintes", "mt": "mont"}
# Articles and prepositions, which a query may leave out or get wrong.
STOP_WORDS = {"a", "au", "aux", "d", "de", "des", "du", "en", "et", "l", "la", "le", "les", "sur"}


def split_words(text: str) -> list[str]:
    words = re.findall(r"[a-z0-9]+", anyascii(text).lower())
    return [word[:MAX_WORD_LENGTH] for word in words[:MAX_WORD_COUNT]]


def expand_abbreviation(word: str) -> str:
    return ABBREVIATIONS.get(word, word)


def list_significant_words(words: list[str]) -> list[str]:
    """Drop stop words, unless a single letter or nothing would remain, as in "le m"."""
    significant_words = [word for word in words if word not in STOP_WORDS]
    return significant_words if sum(map(len, significant_words)) > 1 else words


def normalize_name(text: str) -> str:
    """Return "saint aubin verence" for "St-Aubin-en-Vérence"."""
    return " ".join(map(expand_abbreviation, list_significant_words(split_words(text))))


def list_indexed_words(name: str) -> set[str]:
    """Return the words of `name`, and adjacent words joined, for a query such as "montblanc"."""
    words = [expand_abbreviation(word) for word in split_words(name)]
    return {*words, *(first + second for first, second in pairwise(words))}


def generate_typo_variants(word: str) -> set[str]:
    """Return every string within one deletion, transposition, substitution or insertion."""
    variants = set()
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        variants.add(head + tail[1:])
        variants.add(head + tail[1:2] + tail[:1] + tail[2:])
        for letter in ascii_lowercase:
            variants.add(head + letter + tail[1:])
            variants.add(head + letter + tail)
    return variants - {""}
