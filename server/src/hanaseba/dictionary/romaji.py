"""Reads a query as romaji: Hepburn, Kunrei or as typed on an IME."""

import re
import unicodedata
from itertools import product

from hanaseba.japanese.kana import to_hiragana
from hanaseba.japanese.pronunciation import LONG_VOWEL, MORA_PHONES

_OTHER_SPELLINGS = (
    "si=し ti=ち tu=つ hu=ふ zi=じ du=づ dzu=づ wo=を sya=しゃ syu=しゅ syo=しょ tya=ちゃ tyu=ちゅ "
    "tyo=ちょ zya=じゃ zyu=じゅ zyo=じょ jya=じゃ jyu=じゅ jyo=じょ n=ん n'=ん -=ー"
)
_KANA_BY_ROMAJI = {
    "".join(phones): to_hiragana(mora) for mora, phones in MORA_PHONES.items() if mora not in "ンッ"
} | dict(pair.split("=") for pair in _OTHER_SPELLINGS.split())
_SYLLABLE_PATTERN = re.compile("|".join(sorted(_KANA_BY_ROMAJI, key=len, reverse=True)))
_SPELLING_RULES = (
    (re.compile("o[\u0304\u0302]"), "ou"),
    (re.compile("([aiue])[\u0304\u0302]"), r"\1\1"),
    (re.compile("’"), "'"),
    (re.compile("[.,!?]"), " "),
    (re.compile("m(?=[bmp])|nn(?![aiueoy])"), "n'"),
    (re.compile(r"([b-df-hj-mp-tv-z])(?=\1)|t(?=ch)"), "っ"),
)
_PARTICLES = {"wa": "は", "e": "へ", "o": "を"}
_LATIN_PATTERN = re.compile("[a-z]")
# Learners leave out macrons, as in tokyo and arigato.
_SHORT_VOWEL_PATTERN = re.compile("(?<=[こごそぞとどのほぼぽもよろょゅゆくす])(?![うおー])")
_MAX_LENGTHENED_VOWEL_COUNT = 4


def convert_romaji_to_kana(text: str) -> str | None:
    """Return text with its romaji in hiragana, or None if some letters spell no kana."""
    spelling = unicodedata.normalize("NFKD", text).lower()
    for pattern, replacement in _SPELLING_RULES:
        spelling = pattern.sub(replacement, spelling)
    words = spelling.split()
    words[1:] = [_PARTICLES.get(word, word) for word in words[1:]]
    kana = _SYLLABLE_PATTERN.sub(lambda match: _KANA_BY_ROMAJI[match[0]], " ".join(words))
    return None if _LATIN_PATTERN.search(kana) else unicodedata.normalize("NFC", kana)


def has_long_vowel_mark(text: str) -> bool:
    """Whether text has a macron, which English lacks: tō is not to."""
    return "\u0304" in unicodedata.normalize("NFKD", text)


def list_respellings(kana: str) -> list[str]:
    """Return what else the romaji of kana can stand for: long vowels, or the particle は."""
    parts = _SHORT_VOWEL_PATTERN.split(kana, maxsplit=_MAX_LENGTHENED_VOWEL_COUNT)
    spellings = [
        parts[0] + "".join(mark + part for mark, part in zip(marks, parts[1:], strict=True))
        for marks in product(("", LONG_VOWEL), repeat=len(parts) - 1)
    ]
    if kana.endswith("わ"):
        spellings.append(kana[:-1] + "は")
    return spellings[1:]
