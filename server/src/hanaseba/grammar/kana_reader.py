"""Restores the standard spelling of text typed in kana, as an input method does.

Sudachi is trained on text with kanji, and splits わたしわがくせいです as わたし, わが, くせ, い.
A Viterbi search over the lexicon's readings gives it 私は学生です instead. The search also knows
wrong conjugations, so that さむいくない becomes 寒いくない and not 寒 + 行く + ない.
"""

import re
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, replace
from functools import cache

from hanaseba.grammar.aligned_text import (
    Character,
    count_shared_ends,
    join_standard,
    respell_characters,
)
from hanaseba.grammar.lexicon import BOUNDARY_INDEX, Lemma, load_lexicon
from hanaseba.grammar.misconjugations import load_misconjugations
from hanaseba.grammar.word_lists import get_word_table
from hanaseba.japanese.conjugation import Form, build_paradigm
from hanaseba.japanese.kana import contains_kanji, to_hiragana, to_katakana

# Costs are negative log probabilities, set on the benchmark's tuning split.
_MISCONJUGATION_COST = 4.5
_AMBIGUOUS_MISCONJUGATION_COST = 6.5
_PHONETIC_PARTICLE_COST = 0.5
_PHONETIC_PARTICLE_COST_WITH_KANJI = 4.0
_UNKNOWN_CHARACTER_COST = 7.0
_UNKNOWN_WORD_COST = 3.0
_BEAM_WIDTH = 5
_MAX_WORD_LENGTH = 12
_MAX_HOMOPHONE_COUNT = 8

_PHONETIC_PARTICLES = {"わ": "は", "お": "を", "え": "へ"}
_PUNCTUATION_PATTERN = re.compile(r"[\W_]")
_UNKNOWN_WORD_PATTERN = re.compile("[ァ-ヴ][ァ-ヴー]+|[A-Za-z]+|[一-鿿々]+")
_NUMBER_PATTERN = re.compile("[0-9]+")
_FINAL_MORPHEMES = ("ます", "ません", "ない", "たい", "です", "なり", "なっ", "て", "た")


@dataclass(frozen=True, slots=True)
class _Arc:
    """A way to read some characters. It follows, and is followed, as two lexicon entries are."""

    spelling: str
    entry_index: int
    exit_index: int
    cost: float = 0.0


@dataclass(frozen=True, slots=True)
class _Path:
    cost: float
    exit_index: int
    end: int
    spelling: str = ""
    previous: "_Path | None" = None


def restore_spelling(characters: list[Character]) -> list[Character]:
    """Return characters with the most probable standard spelling, from either kana script."""
    text = join_standard(characters)
    if to_katakana(text) == text:
        characters = [replace(each, standard=to_hiragana(each.standard)) for each in characters]
    path = _find_best_path(join_standard(characters))
    restored: list[Character] = []
    while path.previous:
        restored[:0] = respell_characters(characters[path.previous.end : path.end], path.spelling)
        path = path.previous
    return restored


def _find_best_path(text: str) -> _Path:
    get_cost = load_lexicon().get_transition_cost
    paths: list[list[_Path]] = [[] for _ in range(len(text) + 1)]
    paths[0].append(_Path(0.0, BOUNDARY_INDEX, 0))
    for start in range(len(text)):
        beam = sorted(paths[start], key=lambda path: path.cost)[:_BEAM_WIDTH]
        for end, arc in _list_arcs(text, start):
            costs = [path.cost + get_cost(path.exit_index, arc.entry_index) for path in beam]
            cost = min(costs)
            previous = beam[costs.index(cost)]
            paths[end].append(_Path(cost + arc.cost, arc.exit_index, end, arc.spelling, previous))
    return min(paths[-1], key=lambda path: path.cost + get_cost(path.exit_index, BOUNDARY_INDEX))


def _list_arcs(text: str, start: int) -> Iterator[tuple[int, _Arc]]:
    """Yield each arc that begins at start, with its end offset."""
    if _PUNCTUATION_PATTERN.match(text, start):
        yield start + 1, _Arc(text[start], BOUNDARY_INDEX, BOUNDARY_INDEX)
        return
    arcs = _load_arcs()
    for end in range(start + 1, min(start + _MAX_WORD_LENGTH, len(text)) + 1):
        for arc in arcs.get(text[start:end], ()):
            yield end, arc
    particle = _PHONETIC_PARTICLES.get(text[start])
    # Someone who typed を elsewhere, or chose kanji, probably does not mean を by お.
    if particle and not (particle == "を" and particle in text):
        cost = (
            _PHONETIC_PARTICLE_COST_WITH_KANJI if contains_kanji(text) else _PHONETIC_PARTICLE_COST
        )
        yield (
            start + 1,
            _Arc(particle, _get_entry_index(particle), _get_entry_index(particle), cost),
        )
    noun_index, number_index = _get_entry_index("ケン"), _get_entry_index("2")
    yield start + 1, _Arc(text[start], noun_index, noun_index, _UNKNOWN_CHARACTER_COST)
    if match := _UNKNOWN_WORD_PATTERN.match(text, start):
        yield match.end(), _Arc(match.group(), noun_index, noun_index, _UNKNOWN_WORD_COST)
    if match := _NUMBER_PATTERN.match(text, start):
        yield match.end(), _Arc(match.group(), number_index, number_index)


@cache
def _load_arcs() -> dict[str, list[_Arc]]:
    """Return the arcs for each way to type a word."""
    arcs: dict[str, list[_Arc]] = defaultdict(list)
    entries = load_lexicon().entries
    for index in sorted(range(1, len(entries)), key=lambda index: -entries[index].count):
        entry = entries[index]
        for key in {entry.surface, *entry.typed_forms}:
            if len(arcs[key]) < _MAX_HOMOPHONE_COUNT:
                arcs[key].append(_Arc(key if contains_kanji(key) else entry.surface, index, index))
    for key, spelling in get_word_table("extra_readings").items():
        index = _get_entry_index(spelling)
        arcs[key].append(_Arc(spelling, index, index))
    # These stay in kana, where a rule can see them.
    for key in get_word_table("number_readings"):
        arcs[key].append(_Arc(key, _get_entry_index("一人"), _get_entry_index("一人")))
    for key, arc in _list_misconjugation_arcs():
        arcs[key].append(arc)
    return dict(arcs)


def _list_misconjugation_arcs() -> Iterator[tuple[str, _Arc]]:
    valid_readings = {
        _spell_in_kana(form, lemma)
        for lemma in load_lexicon().lemmas
        for form in build_paradigm(lemma.text, lemma.word_class).values()
    }
    for wrong_form, misconjugation in load_misconjugations().items():
        entry_index = _get_lemma_index(misconjugation.lemma)
        if entry_index is None:
            continue
        ending = next(filter(misconjugation.correct_form.endswith, _FINAL_MORPHEMES), "て")
        for key in {wrong_form, _spell_in_kana(wrong_form, misconjugation.lemma)}:
            # あいて is far more likely to be 空いて than a mistake for 会って.
            is_ambiguous = key.removesuffix("ら") in valid_readings
            cost = _AMBIGUOUS_MISCONJUGATION_COST if is_ambiguous else _MISCONJUGATION_COST
            yield key, _Arc(wrong_form, entry_index, _get_entry_index(ending), cost)


@cache
def _index_entries_by_surface() -> dict[str, int]:
    entries = load_lexicon().entries
    indices = sorted(range(len(entries)), key=lambda index: entries[index].count)
    return {entries[index].surface: index for index in indices}


def _get_entry_index(surface: str) -> int:
    """Return the most frequent entry with surface, or that of a common noun if there is none."""
    indices = _index_entries_by_surface()
    return indices.get(surface) or indices["本"]


@cache
def _get_lemma_index(lemma: Lemma) -> int | None:
    """Return the entry of the most frequent form of lemma, or None for a rarer spelling."""
    forms = build_paradigm(lemma.text, lemma.word_class)
    indices = _index_entries_by_surface()
    surfaces = (lemma.text, forms[Form.STEM], forms[Form.PAST][:-1])
    candidates = [indices[surface] for surface in surfaces if surface in indices]
    entries = load_lexicon().entries
    return max(candidates, key=lambda index: entries[index].count, default=None)


def _spell_in_kana(form: str, lemma: Lemma) -> str:
    if not contains_kanji(lemma.text):
        return to_hiragana(form)
    _, shared_length = count_shared_ends(lemma.text, lemma.reading)
    kanji = lemma.text[: len(lemma.text) - shared_length]
    return form.replace(kanji, lemma.reading[: len(lemma.reading) - shared_length], 1)
