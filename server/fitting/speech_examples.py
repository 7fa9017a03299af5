"""Turns a clip into labelled candidate edits."""

import random
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import chain

from benchmarks.simulated_slips import CHANGE_LISTERS, simulate_slip
from fitting.speech_clips import Clip
from hanaseba.japanese.pronunciation import convert_to_phones
from hanaseba.japanese.utterance import Utterance, build_utterance
from hanaseba.speech.alignment import Alignment, align_morae
from hanaseba.speech.analysis import SpeechTarget
from hanaseba.speech.candidates import Family, get_family, list_candidates
from hanaseba.speech.edits import Edit
from hanaseba.speech.features import Features, extract_features
from hanaseba.speech.front_end import Frames
from hanaseba.speech.phone_network import StateScores
from hanaseba.speech.search import Trellis, build_trellis
from hanaseba.speech.word_matching import WordMatch, match_words

# Real recordings have few of these, and their reverse needs one in the recording.
_RARE_KINDS = ("dropped_geminate", "shortened_vowel", "dropped_nasal", "glide")
_COMMON_KINDS_PER_CLIP = 4


@dataclass(frozen=True)
class Example:
    family: Family
    features: Features
    is_slip: bool


@dataclass(frozen=True)
class Trial:
    """One analysis of a clip. With a slip_kind, it has only the candidates next to the slip."""

    clip: Clip
    slip_kind: str
    is_slip_spoken: bool
    examples: list[Example]


def align_clip(clip: Clip, trellis: Trellis) -> Alignment | None:
    """Returns None if the recording does not say all of its text."""
    match = match_words(trellis, clip.spoken)
    is_complete = len(match.spoken_mora_indices) == len(match.utterance.morae)
    return align_morae(trellis, match) if is_complete else None


def list_trials(clip: Clip, frames: Frames, state_scores: StateScores) -> list[Trial]:
    trellis = build_trellis(frames.log_probabilities)
    alignment = align_clip(clip, trellis)
    if alignment is None:
        return []
    spoken = alignment.utterance
    examples = _list_examples(frames, state_scores, alignment, range(len(alignment.morae)), spoken)
    trials = [Trial(clip, "", False, examples)]

    def list_slip_examples(target: SpeechTarget, index: int) -> list[Example]:
        utterance = build_utterance(target.text, target.reading, target.accent)
        wrong = align_morae(trellis, WordMatch(utterance, list(range(len(utterance.morae))), 0))
        positions = range(max(index - 1, 0), min(index + 3, len(wrong.morae)))
        return _list_examples(frames, state_scores, wrong, positions, spoken)

    if clip.intended:
        examples = list_slip_examples(clip.intended, clip.slip_index)
        return [*trials, Trial(clip, clip.slip_kind, True, examples)]
    rng = random.Random(clip.spoken.text + clip.condition)
    common_kinds = [kind for kind in CHANGE_LISTERS if kind not in _RARE_KINDS]
    for kind in (*_RARE_KINDS, *rng.sample(common_kinds, _COMMON_KINDS_PER_CLIP)):
        if slip := simulate_slip(spoken, kind, rng):
            trials.append(
                Trial(clip, kind, False, list_slip_examples(slip.target, slip.mora_index))
            )
    return trials


def _list_examples(
    frames: Frames,
    state_scores: StateScores,
    alignment: Alignment,
    positions: range,
    spoken: Utterance,
) -> list[Example]:
    candidates = list_candidates(alignment, positions)
    spoken_phones = _list_phones([mora.pronunciation for mora in spoken.morae])
    return [
        Example(get_family(it.edit), features, _apply_edit(alignment, it.edit) == spoken_phones)
        for it, features in zip(
            candidates, extract_features(frames, state_scores, alignment, candidates), strict=True
        )
    ]


def _apply_edit(alignment: Alignment, edit: Edit) -> list[str]:
    morae = [aligned.mora.pronunciation for aligned in alignment.morae]
    return _list_phones([*morae[: edit.start], *edit.replacement, *morae[edit.end :]])


def _list_phones(pronunciations: Sequence[str]) -> list[str]:
    return list(chain(*convert_to_phones(pronunciations)))
