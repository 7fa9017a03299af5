"""Approximate readings of names in Latin letters, which the synthesiser would spell out."""

import re

from hanaseba.japanese.annotation import annotate_text
from hanaseba.japanese.pronunciation import MORA_PHONES

_KATAKANA_BY_ROMAJI = {
    "".join(phones): mora for mora, phones in MORA_PHONES.items() if mora not in "ンッ"
} | {"si": "シ", "hu": "フ", "zi": "ジ", "wu": "ウ", "yi": "イ", "n": "ン"}
_SYLLABLE = re.compile("|".join(sorted(_KATAKANA_BY_ROMAJI, key=len, reverse=True)))
_LATIN_WORD = re.compile("[A-Za-z]+")
# Applied in order, they rewrite English spelling as romaji.
_SPELLING_RULES = (
    ("ph", "f"),
    ("i([kmnt])e$", r"ai\1"),
    ("a([kmntv])e$", r"ei\1"),
    ("th|c(?=[eiy])", "s"),
    ("ck|ch(?=r)|c(?!h)|q", "k"),
    ("x", "ks"),
    ("(?<=[aeiou])r(?![aeiouyr])", "ー"),
    ("l", "r"),
    ("v", "b"),
    ("(?:ie|e?y)$", "iー"),
    ("y(?![aeiou])", "i"),
    ("(?<=[aeiou])h(?![aeiou])", ""),
    (r"([^aeioun])\1", r"\1"),
    ("nn(?![aeiou])", "n"),
    ("([td])(?![aeiou])", r"\1o"),
    ("([bfghjkmprwz]|s(?!h))(?![aeiou])", r"\1u"),
)


def approximate_reading(name: str) -> str:
    """Return name with katakana for each word that the dictionary has no reading of."""
    return _LATIN_WORD.sub(lambda match: _convert_word(match[0]), name)


def _convert_word(word: str) -> str:
    if not _is_spelled_out(word):
        return word
    spelling = word.lower()
    for pattern, replacement in _SPELLING_RULES:
        spelling = re.sub(pattern, replacement, spelling)
    katakana = _SYLLABLE.sub(lambda match: _KATAKANA_BY_ROMAJI[match[0]], spelling)
    return word if re.search("[a-z]", katakana) else katakana


def _is_spelled_out(word: str) -> bool:
    """The name of a letter has at least two kana, and a word has fewer for each letter."""
    reading = annotate_text(f"{word}さん").reading.removesuffix("さん")
    return len(reading) >= 2 * len(word)
