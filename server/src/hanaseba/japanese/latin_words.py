"""Approximate readings of words in Latin letters that no dictionary has, such as names."""

import re
import unicodedata

from hanaseba.japanese.kana import to_hiragana
from hanaseba.japanese.pronunciation import MORA_PHONES

_KATAKANA_BY_ROMAJI = {
    "".join(phones): mora for mora, phones in MORA_PHONES.items() if mora not in "ンッ"
} | {"si": "シ", "hu": "フ", "zi": "ジ", "wu": "ウ", "yi": "イ", "n": "ン"}
_SYLLABLE = re.compile("|".join(sorted(_KATAKANA_BY_ROMAJI, key=len, reverse=True)))
# The name of each Latin letter has at least this many kana: えー, びー.
_KANA_PER_LETTER = 2
# Applied in order, they rewrite English spelling as romaji.
_SPELLING_RULES = (
    ("^mc", "mak"),
    ("^x", "z"),
    ("^ng", "g"),
    ("ng$", "n"),
    ("zh", "j"),
    ("ph", "f"),
    ("(?<=[bdgkr])h", ""),
    ("aye?(?![aiou])", "ei"),
    ("(?<=[aeiou][aeiou][^aeiou])e$", ""),
    ("i([kmnt])e$", r"ai\1"),
    ("a([kmntv])e$", r"ei\1"),
    ("th|c(?=[eiy])", "s"),
    ("ck|ch(?=[lr])|c(?!h)|q", "k"),
    ("x", "ks"),
    ("(?<=[aeiou])r(?![aeiouyr])", "ー"),
    ("l", "r"),
    ("v", "b"),
    ("(?:ie|e?y)$", "iー"),
    ("y(?![aeiou])", "i"),
    ("(?<=[aeiou])h(?![aeiou])", ""),
    (r"([^aeioun])\1", r"\1"),
    ("nn(?![aeiou])", "n"),
    ("([sc]h)(?![aeiou])", r"\1u"),
    ("([td])(?![aeiou])", r"\1o"),
    ("([bfghjkmprwz]|s(?!h))(?![aeiou])", r"\1u"),
)


def is_spelled_out(word: str, reading: str) -> bool:
    return len(reading) >= _KANA_PER_LETTER * len(word)


def approximate_reading(word: str) -> str | None:
    """Return word in hiragana, or None if its letters form no syllables."""
    spelling = unicodedata.normalize("NFKD", word).encode("ascii", "ignore").decode().lower()
    if not re.search("[aeiouy]", spelling):
        return None
    for pattern, replacement in _SPELLING_RULES:
        spelling = re.sub(pattern, replacement, spelling)
    katakana = _SYLLABLE.sub(lambda match: _KATAKANA_BY_ROMAJI[match[0]], spelling)
    return None if re.search("[a-z]", katakana) else to_hiragana(katakana)
