"""Scores an edit a second time, with the phone network."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import chain, groupby

import numpy as np
from numpy.typing import NDArray

from hanaseba.japanese.pronunciation import LONG_VOWEL, convert_to_phones
from hanaseba.speech.alignment import Alignment, Segment
from hanaseba.speech.edits import Edit, EditKind, find_replaced_end
from hanaseba.speech.phone_network import LONG_VOWELS, UNIT_STATES, StateScores, get_unit
from hanaseba.speech.phones import PAUSE

_CONTEXT_MORA_COUNT = 2
_MAX_PAUSE_FRAMES = 30
# The acoustic model's boundaries are about this far off.
_BOUNDARY_FRAMES = 2
# One frame cannot cost more than this, so a click does not decide a margin.
_MAX_FRAME_PENALTY = 8.0
# The score of a path with more states than frames.
_MIN_PATH_SCORE = -1000.0
_LENGTH_KINDS = (EditKind.SHORTENED_VOWEL, EditKind.LENGTHENED_VOWEL)


@dataclass(frozen=True)
class PathScores:
    """The best path around an edit, relative to the best state of each frame. At most 0."""

    target: float
    edited: float


class Rescorer:
    def __init__(self, state_scores: StateScores, alignment: Alignment) -> None:
        self._alignment = alignment
        self._cumulative_scores = _accumulate_scores(state_scores)
        # Only an edit of length is judged on length. To the others a vowel is long or short.
        merged = state_scores.copy()
        for vowel, long_vowel in LONG_VOWELS.items():
            short, long = UNIT_STATES[vowel], UNIT_STATES[long_vowel]
            merged[:, short] = np.maximum(merged[:, short], merged[:, long])
        self._merged_cumulative_scores = _accumulate_scores(merged)

    def score_edit(self, edit: Edit) -> PathScores:
        segments = _list_nearby_segments(self._alignment, edit)
        is_length_edit = edit.kind in _LENGTH_KINDS
        scores = self._cumulative_scores if is_length_edit else self._merged_cumulative_scores
        window = scores[:, _get_frames(segments)]
        target, edited = (
            _score_units(
                window,
                [
                    get_unit(phone, len(list(run))) if is_length_edit else phone
                    for phone, run in groupby(phones)
                ],
            )
            for phones in _list_phones(self._alignment, segments, edit)
        )
        return PathScores(target, edited)


def _accumulate_scores(state_scores: StateScores) -> NDArray[np.float64]:
    """Return shape (state_count, frame_count + 1)."""
    penalties = np.maximum(state_scores.T - state_scores.max(axis=1), -_MAX_FRAME_PENALTY)
    return np.pad(penalties, ((0, 0), (1, 0))).astype(np.float64, order="C").cumsum(axis=1)


def _list_nearby_segments(alignment: Alignment, edit: Edit) -> list[Segment]:
    """Return the segments of edit and of its context, with a pause that adjoins them."""
    segments = alignment.segments
    positions = range(edit.start - _CONTEXT_MORA_COUNT, edit.end + _CONTEXT_MORA_COUNT)
    indices = [i for i, it in enumerate(segments) if any(p in positions for p in it.positions)]
    first, last = indices[0], indices[-1]
    first -= segments[first - 1].phone == PAUSE
    last += segments[last + 1].phone == PAUSE
    return segments[first : last + 1]


def _get_frames(segments: Sequence[Segment]) -> slice:
    first, last = segments[0], segments[-1]
    start, end = first.start_frame, last.end_frame
    if first.phone == PAUSE:
        start = max(start, first.end_frame - _MAX_PAUSE_FRAMES)
    if last.phone == PAUSE:
        end = min(end, last.start_frame + _MAX_PAUSE_FRAMES)
    return slice(max(int(start) - _BOUNDARY_FRAMES, 0), int(end) + _BOUNDARY_FRAMES + 1)


def _list_phones(
    alignment: Alignment, segments: Sequence[Segment], edit: Edit
) -> tuple[list[str], list[str]]:
    """Return the phones of segments, a long vowel's repeated, without edit and with it."""
    # A pause lies halfway between two positions.
    steps: list[tuple[float, str]] = []
    for segment in segments:
        pause_position = steps[-1][0] + 0.5 if steps else -0.5
        steps += [(position, segment.phone) for position in segment.positions or [pause_position]]
    end = find_replaced_end(alignment, edit)
    before = [phone for position, phone in steps if position < edit.start and position <= end - 1]
    after = [phone for position, phone in steps if position > end - 1]
    if edit.replacement == (LONG_VOWEL,):
        spoken = before[-1:]
    else:
        spoken = list(chain(*convert_to_phones(edit.replacement)))
    return [phone for _, phone in steps], [*before, *spoken, *after]


def _score_units(cumulative_scores: NDArray[np.float64], units: Sequence[str]) -> float:
    """Return the best score of a path that spends at least one frame in each state of units."""
    scores = np.full(cumulative_scores.shape[1], -np.inf)
    scores[0] = 0
    for state in chain(*(UNIT_STATES[unit] for unit in units)):
        emitted = cumulative_scores[state]
        scores[1:] = np.maximum.accumulate(scores - emitted)[:-1] + emitted[1:]
        scores[0] = -np.inf
    return max(float(scores[-1]), _MIN_PATH_SCORE)
