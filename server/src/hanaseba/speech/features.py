"""The evidence for a candidate edit, as the named inputs of its classifier."""

import math
from collections import defaultdict
from collections.abc import Sequence
from itertools import chain

import numpy as np

from hanaseba.japanese.grouping import is_phrase_start
from hanaseba.japanese.pronunciation import MORA_PHONES, convert_to_phones
from hanaseba.speech.alignment import Alignment
from hanaseba.speech.candidates import Candidate
from hanaseba.speech.durations import Timing, measure_timing
from hanaseba.speech.edits import Edit, EditKind, is_paused_after, is_phrase_end
from hanaseba.speech.front_end import Frames
from hanaseba.speech.phone_network import StateScores
from hanaseba.speech.phones import BLANK_COLUMN, PAUSE, get_phone_class
from hanaseba.speech.rescoring import PathScores, Rescorer

# A feature that is left out has the value 0.
Features = dict[str, float]

_MAX_MARGIN = 40.0
_MAX_RESCORED_MARGIN = 100.0
# A short target says little about the recording, so estimates start from this many typical morae.
_PRIOR_MORA_COUNT = 1
_TYPICAL_MORA_MISMATCH = 1.5
_TYPICAL_PHONE_FRAMES = 7
_CONTEXT_OFFSETS = (-2, -1, 0, 1, 2)


def extract_features(
    frames: Frames, state_scores: StateScores, alignment: Alignment, candidates: Sequence[Candidate]
) -> list[Features]:
    rescorer = Rescorer(state_scores, alignment)
    timing = measure_timing(alignment)
    recording = _describe_recording(frames, alignment)
    features = []
    for candidate in candidates:
        edit = candidate.edit
        index = timing.find_segment(edit.position)
        features.append(
            recording
            | _describe_margin(candidate, candidates)
            | _describe_rescoring(candidate, rescorer.score_edit(edit))
            | _describe_mismatch(alignment, candidate)
            | _describe_phones(alignment, edit)
            | _describe_context(alignment, edit, timing, index)
            | _describe_durations(timing, index)
            | _describe_levels(frames, timing, index)
            | _describe_onset(frames, alignment, edit, timing, index)
        )
    return features


def _describe_recording(frames: Frames, alignment: Alignment) -> Features:
    best = frames.log_probabilities.max(axis=1)
    token_count = (best > frames.log_probabilities[:, BLANK_COLUMN]).sum()
    return {
        "recording mora_count": math.log(min(len(alignment.morae), 30)),
        "recording uncertainty": math.log(0.05 - best.sum() / (token_count + 1)),
        "recording speed_up": math.log(frames.speed_up_factor),
    }


def _describe_margin(candidate: Candidate, candidates: Sequence[Candidate]) -> Features:
    margin = float(np.clip(candidate.margin, -_MAX_MARGIN, _MAX_MARGIN))
    rivals = [
        it.margin
        for it in candidates
        if it is not candidate and it.edit.is_adjacent(candidate.edit)
    ]
    rival = min(max([0, *rivals]), _MAX_MARGIN)
    return {
        "margin linear": margin,
        "margin log": math.asinh(margin / 2),
        "margin rival": math.log1p(rival),
        "margin behind_rival": math.log1p(max(rival - margin, 0)),
    }


def _describe_rescoring(candidate: Candidate, scores: PathScores) -> Features:
    """The product of the two margins is large only where both models favour the edit."""
    margin = min(max(scores.edited - scores.target, -_MAX_RESCORED_MARGIN), _MAX_RESCORED_MARGIN)
    first_margin = min(max(candidate.margin, -_MAX_MARGIN), _MAX_MARGIN)
    return {
        "rescored linear": margin,
        "rescored log": math.asinh(margin / 10),
        "rescored agreement": math.asinh(margin / 10) * math.asinh(first_margin / 2),
        "rescored mismatch": math.log1p(max(-max(scores.target, scores.edited), 0)),
    }


def _describe_mismatch(alignment: Alignment, candidate: Candidate) -> Features:
    """A real slip is explained by its edit, in a recording that otherwise fits the target."""
    morae, edit = alignment.morae, candidate.edit

    def sum_around(radius: int) -> float:
        first = morae[max(edit.position - radius, 0)]
        last = morae[min(edit.end - 1 + radius, len(morae) - 1)]
        return alignment.sum_mismatch(first.start_frame - 3, last.end_frame + 3)

    near, wide, total = sum_around(1), sum_around(3), sum_around(len(morae))
    explained = float(np.clip(candidate.margin, 0, near))
    prior = _PRIOR_MORA_COUNT * _TYPICAL_MORA_MISMATCH
    elsewhere = (total - near + prior) / (max(len(morae) - 3, 0) + _PRIOR_MORA_COUNT)
    return {
        "mismatch near": math.log1p(near),
        "mismatch unexplained": math.log1p(near - explained),
        "mismatch wide": math.log1p(wide - near),
        "mismatch elsewhere": math.log(0.1 + elsewhere),
    }


def _describe_phones(alignment: Alignment, edit: Edit) -> Features:
    """The model confuses some sounds much more often than others."""
    expected = alignment.morae[edit.position].phones
    spoken = list(chain(*convert_to_phones(edit.replacement)))
    names = [
        f"kind {edit.kind}",
        f"expected onset {expected[0]}",
        f"expected class {get_phone_class(expected[0])}",
        f"expected nucleus {expected[-1]}",
    ]
    if spoken:
        names += [
            f"spoken onset {spoken[0]}",
            f"spoken class {get_phone_class(spoken[0])}",
            f"spoken nucleus {spoken[-1]}",
        ]
    if edit.kind == EditKind.CONSONANT:
        names.append(f"pair {get_phone_class(expected[0])} {get_phone_class(spoken[0])}")
    if edit.kind == EditKind.VOWEL:
        names.append(f"pair {expected[-1]} {spoken[-1]}")
    return dict.fromkeys(names, 1.0)


def _describe_context(alignment: Alignment, edit: Edit, timing: Timing, index: int) -> Features:
    aligned = alignment.morae[edit.position]
    previous = timing.segments[max(index - len(aligned.phones), 0)]
    neighbours = alignment.morae[max(edit.position - 1, 0) : edit.position + 2]
    word = alignment.utterance.words[aligned.mora.word_index]
    next_word = alignment.utterance.words[neighbours[-1].mora.word_index]
    return {
        f"context previous {get_phone_class(previous.phone)}": 1,
        f"context next {get_phone_class(timing.segments[index + 1].phone)}": 1,
        "context first": edit.position == 0,
        "context last": edit.end == len(alignment.morae),
        "context phrase_end": is_phrase_end(alignment, edit.position),
        "context before_content_word": word is not next_word and is_phrase_start(word, next_word),
        "context word_end": word is not next_word,
        "context devoiced": aligned.mora.is_devoiced,
        "context near_devoiced": any(it.mora.is_devoiced for it in neighbours),
    }


def _describe_durations(timing: Timing, index: int) -> Features:
    others = timing.list_other_residuals(index)
    rate = float(others.sum()) / (len(others) + 1)
    features = {
        "duration rate": rate,
        "duration spread": float(np.abs(others - rate).mean()) if len(others) else 0.0,
    }
    actual, predicted = {}, {}
    for offset in _CONTEXT_OFFSETS:
        at = index + offset
        if not 0 <= at < len(timing.segments) or timing.segments[at].phone == PAUSE:
            features[f"duration pause {offset}"] = 1
            continue
        actual[offset] = math.exp(timing.log_durations[at])
        predicted[offset] = math.exp(timing.log_durations[at] - timing.residuals[at] + rate)
        features[f"duration log {offset}"] = math.log(actual[offset] / _TYPICAL_PHONE_FRAMES)
        features[f"duration residual {offset}"] = math.log(actual[offset] / predicted[offset])
        features[f"duration morae {offset}"] = min(len(timing.segments[at].positions), 3) - 1
    # A phone that was squeezed to nothing shows that the alignment slipped.
    features["duration squeezed"] = sum(frame_count < 1.6 for frame_count in actual.values())
    # The model's boundaries are a few frames off, which cancels in the sum of adjacent phones.
    for first, last in ((-1, 0), (0, 1), (-1, 1), (0, 2)):
        offsets = [offset for offset in actual if first <= offset <= last]
        excess = sum(actual[offset] - predicted[offset] for offset in offsets)
        features[f"duration excess {first} {last}"] = math.asinh(
            excess / math.exp(rate) / _TYPICAL_PHONE_FRAMES
        )
    return features


def _describe_levels(frames: Frames, timing: Timing, index: int) -> Features:
    """Measure the vowel and the closure after it by energy, apart from the model's boundaries."""
    before, segment, after = timing.segments[index - 1 : index + 2]
    start, end = int(segment.start_frame), int(segment.end_frame) + 1
    peak = frames.levels[start:end].max()
    first = max(int(before.start_frame), start - 8)
    last = min(int(after.end_frame), end + 25) + 1
    around, following = frames.levels[first:last] - peak, frames.levels[start:last] - peak
    return {
        "level mean": max(frames.levels[start:end].mean() - peak, -30) / 10,
        "level end": max(frames.levels[end - 1] - peak, -30) / 10,
        "level steady": math.log1p((frames.levels[start:end] > peak - 8).sum()),
        "level peak": max(peak, -40) / 10,
        "level dip": max(following.min(), -40) / 10,
        **{f"level loud {depth}": math.log1p((around > -depth).sum()) for depth in (4, 10, 20)},
        **{f"level quiet {depth}": math.log1p((following < -depth).sum()) for depth in (10, 20)},
    }


def _describe_onset(
    frames: Frames, alignment: Alignment, edit: Edit, timing: Timing, index: int
) -> Features:
    """Measure a replaced consonant: a voiceless one is longer and quieter than a voiced one.

    Each value counts for the class of the spoken phone and against that of the expected phone.
    """
    expected = alignment.morae[edit.position].phones
    if edit.start == edit.end or len(expected) != 2 or len(edit.replacement) != 1:
        return {}
    onset, vowel = timing.segments[index - 1 : index + 1]
    levels = frames.levels[int(onset.start_frame) : int(onset.end_frame) + 1]
    peak = frames.levels[int(vowel.start_frame) : int(vowel.end_frame) + 1].max()
    prefix = "onset initial" if is_paused_after(alignment, edit.position - 1) else "onset medial"
    values = {
        "dip": max(levels.min() - peak, -35) / 10 + 1,
        "duration": 2 * (timing.log_durations[index - 1] - math.log(_TYPICAL_PHONE_FRAMES)),
    }
    features: Features = defaultdict(float)
    for phone, sign in ((MORA_PHONES[edit.replacement[0]][0], 1), (expected[0], -1)):
        for name, value in values.items():
            features[f"{prefix} {name} {get_phone_class(phone)}"] += sign * value
    return features
