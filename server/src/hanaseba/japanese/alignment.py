"""Alignment of a kana reading with the text that it reads."""

import heapq
import re
from collections.abc import Sequence
from dataclasses import dataclass
from difflib import SequenceMatcher
from functools import lru_cache
from itertools import groupby, pairwise

from hanaseba.japanese.kana import contains_kanji, extract_kana, normalise_text, to_hiragana
from hanaseba.japanese.tokenizer import list_dictionary_readings

# Bounds the search on long text. A sentence of the course needs fewer than 10 states.
_BEAM_WIDTH = 40
# 承 (うけたまわ) has 5 kana, and a digit of a large number up to 7 (ろっぴゃくまん).
_MAX_KANA_PER_CHARACTER = 7
_NON_INITIAL_KANA = frozenset("ぁぃぅぇぉゃゅょゎっんー")
# Separators and units belong to a number's run, because they change its reading: ¥1,200, 9:30.
NUMBER_PATTERN = re.compile(r"[¥￥$＄]?\d+(?:[,.:，．：]\d+)*[%％℃]?")
_SPOKEN_SYMBOLS = frozenset("ゝゞヽヾ&＆%％")


class ReadingError(ValueError):
    """A reading does not fit its text."""


@dataclass(frozen=True, slots=True)
class Run:
    """A stretch of text that either needs a reading or spells its own."""

    text: str
    needs_reading: bool
    expected_reading: str = ""
    """The literal hiragana of the run or, when it needs a reading, an optional prediction."""


def get_literal_reading(text: str) -> str:
    """Return the kana of text in hiragana."""
    return to_hiragana(extract_kana(normalise_text(text)))


def needs_reading(text: str) -> bool:
    """Return whether text has kanji, digits, letters or symbols that are read aloud."""
    return any(_character_needs_reading(character) for character in text)


@lru_cache(maxsize=4096)
def _character_needs_reading(character: str) -> bool:
    if contains_kanji(character) or character in _SPOKEN_SYMBOLS:
        return True
    is_kana_or_voicing_mark = character in "ﾞﾟ" or bool(get_literal_reading(character))
    return character.isalnum() and not is_kana_or_voicing_mark


def split_runs(text: str) -> list[Run]:
    flags = [_character_needs_reading(character) for character in text]
    for number in NUMBER_PATTERN.finditer(text):
        flags[number.start() : number.end()] = [True] * len(number.group())
    runs = []
    for flag, pairs in groupby(zip(text, flags, strict=True), key=lambda pair: pair[1]):
        run_text = "".join(character for character, _ in pairs)
        runs.append(Run(run_text, flag, "" if flag else get_literal_reading(run_text)))
    return runs


def align_reading(runs: Sequence[Run], reading: str) -> list[str]:
    """Split the hiragana reading into one part a run, as close to their predictions as possible.

    Raises ReadingError if the literal kana of the runs do not occur in reading in order.
    """
    # For each end index in reading: the lowest cost, and the boundaries that give it.
    states: dict[int, tuple[float, tuple[int, ...]]] = {0: (0.0, (0,))}
    for run in runs:
        successors: dict[int, tuple[float, tuple[int, ...]]] = {}
        for start, (cost, boundaries) in heapq.nsmallest(
            _BEAM_WIDTH, states.items(), key=lambda item: item[1][0]
        ):
            for end, run_cost in _list_matches(run, reading, start):
                if end not in successors or cost + run_cost < successors[end][0]:
                    successors[end] = (cost + run_cost, (*boundaries, end))
        if not successors:
            raise ReadingError(f"it has no match for 「{run.text}」")
        states = successors
    if len(reading) not in states:
        raise ReadingError(f"it has the extra kana 「{reading[max(states) :]}」")
    return [reading[start:end] for start, end in pairwise(states[len(reading)][1])]


def _list_matches(run: Run, reading: str, start: int) -> list[tuple[int, float]]:
    """Return (end index, cost) for each part of reading from start that run can stand for."""
    expected = run.expected_reading
    if not run.needs_reading:
        return [(start + len(expected), 0.0)] if reading.startswith(expected, start) else []
    if reading[start : start + 1] in _NON_INITIAL_KANA:
        return []
    last_end = min(len(reading), start + _MAX_KANA_PER_CHARACTER * len(run.text))
    parts = [reading[start:end] for end in range(start + 1, last_end + 1)]
    if expected:
        return [(start + len(part), _compute_distance(expected, part)) for part in parts]
    known_readings = list_dictionary_readings(run.text)
    return [(start + len(part), _compute_prior(run.text, part, known_readings)) for part in parts]


def _compute_distance(expected: str, part: str) -> float:
    if part == expected:
        return 0.0
    blocks = SequenceMatcher(None, expected, part).get_matching_blocks()
    return 1.0 + max(len(part), len(expected)) - sum(block.size for block in blocks)


def _compute_prior(text: str, part: str, known_readings: Sequence[str]) -> float:
    """Prefer a dictionary reading or its stem, and otherwise about two kana a character."""
    if any(known_reading.startswith(part) for known_reading in known_readings):
        return 0.0
    return 1.0 + 0.1 * (len(part) - 2 * len(text)) ** 2


def align_furigana(text: str, reading: str) -> list[tuple[Run, str]]:
    """Pair each run of a word with its reading; one run spans the word if reading does not fit."""
    runs = split_runs(text) if needs_reading(text) else []
    if len(runs) > 1:
        try:
            return list(zip(runs, align_reading(runs, reading), strict=True))
        except ReadingError:
            pass
    return [(Run(text, needs_reading(text)), reading)]
