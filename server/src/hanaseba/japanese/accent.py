"""Accent phrases, and the notation in which editors override them."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from hanaseba.japanese.alignment import get_literal_reading, needs_reading
from hanaseba.japanese.kana import normalise_text, split_morae

_NUCLEUS_PATTERN = re.compile("['’]")
_PHRASE_BOUNDARY_PATTERN = re.compile("[/、。,!?]")


class AccentError(ValueError):
    """An accent override does not fit its text."""


@dataclass(frozen=True, slots=True)
class AccentPhrase:
    start_mora_index: int
    end_mora_index: int
    accent_position: int
    """The last high mora, counted from 1 within the phrase; 0 if unaccented."""
    is_followed_by_pause: bool
    is_question: bool


@dataclass(frozen=True, slots=True)
class AccentPattern:
    """The mora indices at which phrases start, and those after which the pitch falls."""

    start_indices: frozenset[int]
    nucleus_indices: frozenset[int]


def compute_pitch_levels(mora_count: int, accent_position: int) -> list[bool]:
    """Return whether each mora of an accent phrase is high in Tokyo Japanese."""
    if accent_position == 1:
        return [index == 0 for index in range(mora_count)]
    return [0 < index < (accent_position or mora_count) for index in range(mora_count)]


def format_accent_notation(reading: str, accent_position: int) -> str:
    """Return the notation of reading as one accent phrase."""
    morae = split_morae(get_literal_reading(reading))
    if not 0 <= accent_position <= len(morae):
        raise AccentError(
            f"accent_position {accent_position} is outside 0 to {len(morae)}, "
            f"the mora count of 「{reading}」"
        )
    if accent_position:
        morae.insert(accent_position, "'")
    return "".join(morae)


def parse_accent_notation(notation: str) -> tuple[list[str], AccentPattern]:
    """Return the hiragana morae and the pattern of notation such as ちょ'っと/ま'って."""
    if needs_reading(notation):
        raise AccentError(f"accent 「{notation}」 has kanji, digits or letters")
    morae: list[str] = []
    start_indices, nucleus_indices = set(), set()
    for phrase in _PHRASE_BOUNDARY_PATTERN.split(normalise_text(notation)):
        parts = [split_morae(get_literal_reading(part)) for part in _NUCLEUS_PATTERN.split(phrase)]
        if len(parts) > 2 or (len(parts) == 2 and not parts[0]):
            raise AccentError(f"accent phrase 「{phrase}」 can have one ', after a mora")
        start_indices.add(len(morae))
        if len(parts) == 2:
            nucleus_indices.add(len(morae) + len(parts[0]) - 1)
        morae += [mora for part in parts for mora in part]
    return morae, AccentPattern(frozenset(start_indices), frozenset(nucleus_indices))


def build_phrases(pattern: AccentPattern, pause_marks: Sequence[str]) -> list[AccentPhrase]:
    """Return the phrases of pattern; pause_marks has the punctuation, if any, after each mora."""
    phrases = []
    start_index = 0
    for end_index, marks in enumerate(pause_marks, start=1):
        if not marks and end_index not in pattern.start_indices and end_index < len(pause_marks):
            continue
        nucleus_indices = pattern.nucleus_indices.intersection(range(start_index, end_index))
        phrases.append(
            AccentPhrase(
                start_mora_index=start_index,
                end_mora_index=end_index,
                accent_position=min(nucleus_indices) - start_index + 1 if nucleus_indices else 0,
                is_followed_by_pause=bool(marks),
                is_question="?" in marks,
            )
        )
        start_index = end_index
    return phrases
