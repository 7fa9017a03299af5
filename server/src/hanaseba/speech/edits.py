"""Lists the one-mora edits of an aligned target, each with the model's evidence for it."""

from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum
from itertools import chain

import numpy as np

from hanaseba.japanese.kana import split_morae
from hanaseba.japanese.pronunciation import LONG_VOWEL, MORA_PHONES, VOWELS, convert_to_phones
from hanaseba.japanese.words import Word
from hanaseba.speech.alignment import Alignment
from hanaseba.speech.phones import GEMINATE, MORAIC_NASAL, TRANSITION_COLUMNS

GEMINATE_MORA = "ッ"
NASAL_MORA = "ン"
GEMINATING_CONSONANTS = frozenset(["k", "ky", "s", "sh", "t", "ch", "ts", "p", "py"])
PARTICLES = ("ワ", "ガ", "オ", "ニ", "デ", "ト", "ノ", "モ", "エ", "カラ", "マデ")

_SENTENCE_PARTICLE_TYPES = frozenset({"格助詞", "係助詞"})
_GLIDE_MORAE = {"ャ": "ヤ", "ュ": "ユ", "ョ": "ヨ"}
_SYLLABLES = [mora for mora, phones in MORA_PHONES.items() if len(phones) == 2]
_SYLLABLE_COLUMNS = [
    TRANSITION_COLUMNS[MORA_PHONES[mora][0], MORA_PHONES[mora][1]] for mora in _SYLLABLES
]
_VOWEL_MORAE = ("ア", "イ", "ウ", "エ", "オ")
# A syllable is tried only where its token comes this close to a frame's best log-probability.
_SYLLABLE_BEAM = 7.0
# An edit is searched for within this many frames of the morae next to it.
_WINDOW_FRAMES = 10


class EditKind(StrEnum):
    CONSONANT = "consonant"
    VOWEL = "vowel"
    OTHER_MORA = "other_mora"
    DROPPED_MORA = "dropped_mora"
    ADDED_MORA = "added_mora"
    DROPPED_NASAL = "dropped_nasal"
    ADDED_NASAL = "added_nasal"
    DROPPED_GEMINATE = "dropped_geminate"
    ADDED_GEMINATE = "added_geminate"
    SHORTENED_VOWEL = "shortened_vowel"
    LENGTHENED_VOWEL = "lengthened_vowel"
    SPLIT_GLIDE = "split_glide"
    MERGED_GLIDE = "merged_glide"
    WRONG_PARTICLE = "wrong_particle"
    DROPPED_PARTICLE = "dropped_particle"


@dataclass(frozen=True)
class Edit:
    """The learner said replacement for the aligned morae from start up to end.

    An insertion has start equal to end, and belongs to the word of the mora before it.
    """

    kind: EditKind
    start: int
    end: int
    replacement: tuple[str, ...]

    @property
    def position(self) -> int:
        """The position of the mora that the edit is reported at."""
        return min(self.start, self.end - 1)

    def is_adjacent(self, other: "Edit") -> bool:
        """Adjacent edits share a transition, so one slip is evidence for both."""
        return self.start <= other.end and other.start <= self.end


def list_edits(alignment: Alignment, position: int) -> list[Edit]:
    return [
        *_list_replacements(alignment, position),
        *_list_insertions(alignment, position),
        *_list_glide_edits(alignment, position),
        *_list_particle_edits(alignment, position),
    ]


def compute_margin(alignment: Alignment, edit: Edit) -> float:
    """Return the best log-probability with edit alone, less the best with no edit."""
    phones = tuple(chain(*convert_to_phones(edit.replacement)))
    end = find_replaced_end(alignment, edit)
    frames = get_window(alignment, edit.start, end)
    lattice = alignment.lattice
    return lattice.score_replacement(edit.start, end, phones, frames) - lattice.best_score


def find_replaced_end(alignment: Alignment, edit: Edit) -> int:
    """Return edit.end, moved past any ー: a changed vowel carries its lengthening with it."""
    morae, end = alignment.morae, edit.end
    is_substitution = bool(edit.replacement) and edit.start < end
    while is_substitution and end < len(morae) and morae[end].mora.pronunciation == LONG_VOWEL:
        end += 1
    return end


def get_window(alignment: Alignment, start: int, end: int) -> slice:
    """Return the frames of positions start to end with one mora on each side."""
    morae = alignment.morae
    first = morae[start - 1].start_frame if start > 0 else morae[0].start_frame - 3 * _WINDOW_FRAMES
    last = morae[end].end_frame if end < len(morae) else morae[-1].end_frame + 3 * _WINDOW_FRAMES
    return slice(max(int(first) - _WINDOW_FRAMES, 0), int(last) + _WINDOW_FRAMES)


def is_sentence_particle(word: Word) -> bool:
    """Return whether word marks a role, as は and を do and the て of 待って does not."""
    return word.start_mora_index > 0 and word.part_of_speech_details[0] in _SENTENCE_PARTICLE_TYPES


def is_phrase_end(alignment: Alignment, position: int) -> bool:
    aligned = alignment.morae[position]
    return (
        aligned.index + 1 == alignment.utterance.phrases[aligned.mora.phrase_index].end_mora_index
    )


def is_paused_after(alignment: Alignment, position: int) -> bool:
    """The start and the end of the recording count as pauses."""
    morae = alignment.morae
    is_inside = 0 <= position < len(morae) - 1
    return not is_inside or morae[position].end_frame < morae[position + 1].start_frame - 0.5


def _may_lengthen_vowel(alignment: Alignment, position: int) -> bool:
    """Speakers hold the end of a phrase at will, as in そうですねー, but not a lone noun's."""
    words = [word for word in alignment.utterance.words if word.reading]
    free_endings = ("感動詞",) if len(words) == 1 else ("感動詞", "助詞", "助動詞")
    is_lone_word = (
        len(alignment.utterance.phrases) == 1 and words[-1].part_of_speech not in free_endings
    )
    return is_phrase_end(alignment, position) and not is_lone_word


def _list_replacements(alignment: Alignment, position: int) -> Iterator[Edit]:
    aligned = alignment.morae[position]
    pronunciation = aligned.mora.pronunciation
    end = position + 1
    if pronunciation == LONG_VOWEL:
        if aligned.phones[0] in VOWELS:
            yield Edit(EditKind.SHORTENED_VOWEL, position, end, ())
        return
    word = alignment.utterance.words[aligned.mora.word_index]
    is_particle = is_sentence_particle(word) and word.reading == aligned.mora.kana
    previous_phone = alignment.morae[position - 1].phones[-1] if position > 0 else None
    if pronunciation == GEMINATE_MORA:
        # A pause here is a small っ that was held for a long time.
        if not is_paused_after(alignment, position - 1) and not is_paused_after(
            alignment, position
        ):
            yield Edit(EditKind.DROPPED_GEMINATE, position, end, ())
    elif pronunciation == NASAL_MORA:
        yield Edit(EditKind.DROPPED_NASAL, position, end, ())
    elif aligned.phones == (previous_phone,):
        # A repeated vowel, as in 地域 or ものを, sounds like a long one.
        if alignment.morae[position - 1].mora.word_index == aligned.mora.word_index:
            yield Edit(EditKind.SHORTENED_VOWEL, position, end, ())
    elif len(alignment.morae) > 1:
        kind = EditKind.DROPPED_PARTICLE if is_particle else EditKind.DROPPED_MORA
        yield Edit(kind, position, end, ())

    accepted = {option.phones for option in alignment.lattice.slots[position]}
    for mora in (*_list_audible_syllables(alignment, position), *_VOWEL_MORAE, NASAL_MORA):
        phones = MORA_PHONES[mora]
        if phones in accepted or phones == (previous_phone,) or (is_particle and mora in PARTICLES):
            continue
        if mora != NASAL_MORA or position > 0:
            yield Edit(_classify_substitution(aligned.phones, phones), position, end, (mora,))


def _classify_substitution(expected: tuple[str, ...], spoken: tuple[str, ...]) -> EditKind:
    if expected[-1] == spoken[-1]:
        return EditKind.CONSONANT
    if expected[:-1] == spoken[:-1] and expected[-1] in VOWELS and spoken[-1] in VOWELS:
        return EditKind.VOWEL
    return EditKind.OTHER_MORA


def _list_insertions(alignment: Alignment, position: int) -> Iterator[Edit]:
    """List the insertions after position."""
    morae = alignment.morae
    after = position + 1
    last_phone = morae[position].phones[-1]
    next_phone = morae[after].phones[0] if after < len(morae) else None
    if last_phone == GEMINATE or (next_phone and morae[after].mora.pronunciation == LONG_VOWEL):
        return
    if last_phone in VOWELS and next_phone not in (MORAIC_NASAL, GEMINATE):
        yield Edit(EditKind.ADDED_NASAL, after, after, (NASAL_MORA,))
        if next_phone in GEMINATING_CONSONANTS and not is_phrase_end(alignment, position):
            yield Edit(EditKind.ADDED_GEMINATE, after, after, (GEMINATE_MORA,))
    is_long = position > 0 and morae[position].phones == morae[position - 1].phones[-1:]
    if (
        last_phone in VOWELS
        and last_phone != next_phone
        and not is_long
        and not _may_lengthen_vowel(alignment, position)
    ):
        yield Edit(EditKind.LENGTHENED_VOWEL, after, after, (LONG_VOWEL,))
    for mora in (*_list_audible_syllables(alignment, position), *_VOWEL_MORAE):
        if MORA_PHONES[mora] not in ((last_phone,), (next_phone,)):
            yield Edit(EditKind.ADDED_MORA, after, after, (mora,))


def _list_glide_edits(alignment: Alignment, position: int) -> Iterator[Edit]:
    """List びょ said as びよ, and the reverse."""
    spelling = [aligned.mora.pronunciation for aligned in alignment.morae[position : position + 2]]
    for small, full_size in _GLIDE_MORAE.items():
        if spelling[0].endswith(small) and spelling[0][0] != "デ":
            yield Edit(EditKind.SPLIT_GLIDE, position, position + 1, (spelling[0][0], full_size))
        elif spelling[1:] == [full_size] and spelling[0] + small in MORA_PHONES:
            yield Edit(EditKind.MERGED_GLIDE, position, position + 2, (spelling[0] + small,))


def _list_particle_edits(alignment: Alignment, position: int) -> Iterator[Edit]:
    aligned = alignment.morae[position]
    word = alignment.utterance.words[aligned.mora.word_index]
    if not is_sentence_particle(word) or aligned.index != word.start_mora_index:
        return
    end = position + word.end_mora_index - word.start_mora_index
    expected = "".join(other.mora.pronunciation for other in alignment.morae[position:end])
    for particle in PARTICLES:
        if particle != expected:
            yield Edit(EditKind.WRONG_PARTICLE, position, end, tuple(split_morae(particle)))


def _list_audible_syllables(alignment: Alignment, position: int) -> list[str]:
    trellis = alignment.lattice.trellis
    frames = get_window(alignment, position, position + 1)
    gains = np.diff(trellis.token_scores[_SYLLABLE_COLUMNS, frames], axis=1)
    deficits = trellis.best_gains[frames][: gains.shape[1]] - gains
    return [_SYLLABLES[index] for index in np.flatnonzero(deficits.min(axis=1) < _SYLLABLE_BEAM)]
