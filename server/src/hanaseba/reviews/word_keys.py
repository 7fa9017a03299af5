"""Normalised forms of a card's text, for finding duplicates and for searching."""

import re
from collections.abc import Sequence

from hanaseba.japanese.kana import normalise_text, to_hiragana
from hanaseba.media.clips import compute_digest
from hanaseba.media.schemas import Line

# The ways in which learners type a long vowel: gakko, gakkou and gakkoo for gakkō.
_MACRON_SPELLINGS = (
    str.maketrans("āīūēō", "aiueo"),
    str.maketrans({"ā": "aa", "ī": "ii", "ū": "uu", "ē": "ee", "ō": "ou"}),
    str.maketrans({"ā": "aa", "ī": "ii", "ū": "uu", "ē": "ee", "ō": "oo"}),
)


def fold_text(text: str) -> str:
    """Ignore width, case, kana script, spaces and apostrophes."""
    return re.sub("[ '’]", "", to_hiragana(normalise_text(text)).casefold())


def compute_word_digest(word: str, reading: str) -> str:
    return compute_digest(normalise_text(word), fold_text(reading))


def build_search_text(word: str, line: Line, meanings: Sequence[str]) -> str:
    """Return one folded term a line. A folded query has no newline, so it cannot span two."""
    spellings = [line.romaji.translate(table) for table in _MACRON_SPELLINGS]
    terms = [word, line.reading, line.romaji, *spellings, *meanings]
    return "\n".join(dict.fromkeys(map(fold_text, terms)))
