"""Edits of a target whose phones last 6 frames each, against frames that say given units."""

from itertools import groupby

import numpy as np
import pytest

from hanaseba.japanese.pronunciation import convert_to_phones
from hanaseba.japanese.utterance import build_utterance
from hanaseba.speech.alignment import AlignedMora, Alignment, Segment
from hanaseba.speech.edits import Edit, EditKind
from hanaseba.speech.phone_network import STATE_COUNT, UNIT_STATES
from hanaseba.speech.rescoring import Rescorer


def align_evenly(text):
    utterance = build_utterance(text)
    phones = convert_to_phones([mora.pronunciation for mora in utterance.morae])
    steps = [(phone, position) for position, mora in enumerate(phones) for phone in mora]
    runs = [(phone, tuple(p for _, p in run)) for phone, run in groupby(steps, lambda it: it[0])]
    segments = [
        Segment(phone, 6 * index, 6 * index + 6, positions)
        for index, (phone, positions) in enumerate([("pau", ()), *runs, ("pau", ())])
    ]
    morae = [AlignedMora(i, mora, phones[i], 0, 0) for i, mora in enumerate(utterance.morae)]
    return Alignment(utterance, morae, segments, lattice=None, mismatch=None)


def create_state_scores(units):
    """Each frame's own state is 1 more likely than every other."""
    states = [
        state
        for unit in ["pau", *units.split(), "pau"]
        for state in np.repeat(UNIT_STATES[unit], 6 // len(UNIT_STATES[unit]))
    ]
    return np.eye(STATE_COUNT, dtype=np.float32)[states]


def score_edit(text, units, edit):
    return Rescorer(create_state_scores(units), align_evenly(text)).score_edit(edit)


@pytest.mark.parametrize(
    ("text", "units", "edit"),
    [
        ("柿", "k a g i", Edit(EditKind.CONSONANT, 1, 2, ("ギ",))),
        ("柿", "k a N k i", Edit(EditKind.ADDED_NASAL, 1, 1, ("ン",))),
        ("柿", "k a: k i", Edit(EditKind.LENGTHENED_VOWEL, 1, 1, ("ー",))),
        ("ビール", "b i r u", Edit(EditKind.SHORTENED_VOWEL, 1, 2, ())),
        ("ビール", "b e: r u", Edit(EditKind.VOWEL, 0, 1, ("ベ",))),
        ("待って", "m a t e", Edit(EditKind.DROPPED_GEMINATE, 1, 2, ())),
    ],
)
def test_spoken_edit_fits_every_frame(text, units, edit):
    assert score_edit(text, units, edit).edited == 0


def test_edit_that_was_not_spoken_loses_the_frames_of_its_phone():
    assert score_edit("柿", "k a k i", Edit(EditKind.CONSONANT, 1, 2, ("ギ",))).edited == -6


def test_edit_of_length_tells_a_long_vowel_from_a_short_one():
    edit = Edit(EditKind.LENGTHENED_VOWEL, 1, 1, ("ー",))

    assert score_edit("柿", "k a: k i", edit).target == -6


def test_edit_of_sound_ignores_vowel_length():
    assert score_edit("柿", "k a: k i", Edit(EditKind.CONSONANT, 1, 2, ("ギ",))).target == 0
