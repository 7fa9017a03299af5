"""Matches a search to the Japanese, romaji or English of a catalogue phrase."""

import re
from dataclasses import dataclass
from enum import IntEnum

from hanaseba.dictionary.romaji import convert_romaji_to_kana
from hanaseba.dictionary.terms import get_japanese_term, split_english
from hanaseba.japanese.kana import contains_japanese, normalise_text
from hanaseba.media.schemas import Line

# Lets gakkō, gakkou and gakko match each other, and wo match o.
_ROMAJI_VARIATION_PATTERN = re.compile(r"(?<=o)[ou]+|(?<=([aiuen]))\1+|\bw(?=o\b)")
# Shorter romaji occurs inside too many unrelated words.
MIN_INNER_ROMAJI_LENGTH = 4


class MatchQuality(IntEnum):
    NONE = 0
    PARTIAL = 1
    WORDS = 2
    WHOLE = 3


@dataclass(frozen=True, slots=True)
class PhraseTerms:
    japanese: tuple[str, str]
    """The text and its reading."""
    romaji: str
    english: str
    meaning: str


def _get_romaji_term(text: str) -> str:
    return _ROMAJI_VARIATION_PATTERN.sub("", " ".join(split_english(text)))


def build_phrase_terms(line: Line) -> PhraseTerms:
    meaning = line.meaning or ""
    return PhraseTerms(
        japanese=(get_japanese_term(line.text), get_japanese_term(line.reading)),
        romaji=_get_romaji_term(line.romaji),
        english=f" {' '.join(split_english(meaning))} ",
        meaning=meaning,
    )


class PhraseMatcher:
    def __init__(self, search: str) -> None:
        self._search = normalise_text(search)
        is_japanese = contains_japanese(self._search)
        self._english_words = [] if is_japanese else split_english(search)
        kana = convert_romaji_to_kana(search) if self._english_words else None
        self._is_japanese = is_japanese
        self._japanese = get_japanese_term(search if is_japanese else kana or "")
        letters = _get_romaji_term(search).replace(" ", "")
        # Learners divide romaji into words in many ways.
        self._romaji_pattern = re.compile(r"\b" + " ?".join(map(re.escape, letters)))

    def rate_match(self, terms: PhraseTerms) -> MatchQuality:
        if self._japanese and self._japanese in terms.japanese:
            return MatchQuality.WHOLE
        if self._english_words:
            return self._rate_latin_match(terms)
        is_match = (
            self._contains_japanese(terms) if self._is_japanese else self._search in terms.meaning
        )
        return MatchQuality.PARTIAL if is_match else MatchQuality.NONE

    def _contains_japanese(self, terms: PhraseTerms) -> bool:
        return bool(self._japanese) and any(self._japanese in term for term in terms.japanese)

    def _rate_latin_match(self, terms: PhraseTerms) -> MatchQuality:
        if self._romaji_pattern.fullmatch(terms.romaji):
            return MatchQuality.WHOLE
        if all(f" {word}" in terms.english for word in self._english_words):
            words = f" {' '.join(self._english_words)} "
            if words == terms.english:
                return MatchQuality.WHOLE
            return MatchQuality.WORDS if words in terms.english else MatchQuality.PARTIAL
        is_long = len(self._search) >= MIN_INNER_ROMAJI_LENGTH
        if self._romaji_pattern.search(terms.romaji) or (
            is_long and self._contains_japanese(terms)
        ):
            return MatchQuality.PARTIAL
        return MatchQuality.NONE
