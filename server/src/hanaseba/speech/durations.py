"""Compares the duration of each aligned phone with what its context predicts."""

import json
import math
from dataclasses import dataclass, replace
from functools import cache
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from hanaseba.speech.alignment import Alignment, Segment
from hanaseba.speech.phones import GEMINATE, PAUSE, get_phone_class

# Written by fitting/speech_slips.py.
DURATION_WEIGHTS_PATH = Path(__file__).parent / "parameters" / "phone_durations.json"

# The speaking rate at a phone is taken from this many phones on each side.
_RATE_RADIUS = 12


@dataclass(frozen=True)
class Timing:
    """Parallel sequences. A small っ is joined to the consonant that it lengthens."""

    segments: list[Segment]
    log_durations: NDArray[np.float64]
    # The log of the duration over the predicted duration; NaN for a pause.
    residuals: NDArray[np.float64]

    def find_segment(self, position: int) -> int:
        """Return the index of the last segment of the mora at position."""
        return max(i for i, segment in enumerate(self.segments) if position in segment.positions)

    def list_other_residuals(self, index: int) -> NDArray[np.float64]:
        """Return the residuals around index, without the two that an edit at index distorts."""
        nearby = np.concatenate(
            [
                self.residuals[max(index - _RATE_RADIUS, 0) : index],
                self.residuals[index + 2 : index + 2 + _RATE_RADIUS],
            ]
        )
        return np.asarray(nearby[~np.isnan(nearby)])


def measure_timing(alignment: Alignment) -> Timing:
    weights = _load_weights()
    segments = join_geminates(alignment.segments)
    log_durations = np.log([max(segment.frame_count, 1) for segment in segments])
    predictions = [
        math.nan
        if segment.phone == PAUSE
        else sum(weights.get(name, 0) for name in describe_context(alignment, segments, index))
        for index, segment in enumerate(segments)
    ]
    return Timing(segments, log_durations, log_durations - predictions)


def join_geminates(segments: list[Segment]) -> list[Segment]:
    """The model places the boundary between っ and its consonant arbitrarily."""
    joined = segments[:1]
    for segment in segments[1:]:
        if joined[-1].phone == GEMINATE and segment.phone != PAUSE:
            geminate = joined.pop()
            positions = geminate.positions + segment.positions
            segment = replace(segment, start_frame=geminate.start_frame, positions=positions)
        joined.append(segment)
    return joined


def describe_context(alignment: Alignment, segments: list[Segment], index: int) -> list[str]:
    """Return the names of the weights whose sum is the predicted log duration in frames."""
    before, segment, after = segments[index - 1 : index + 2]
    own, previous, following = (get_phone_class(it.phone) for it in (segment, before, after))
    last = alignment.morae[segment.positions[-1]]
    phrase = alignment.utterance.phrases[last.mora.phrase_index]
    length = min(len(segment.positions), 3)
    return [
        "intercept",
        f"phone {segment.phone}",
        f"{segment.phone} after {previous}",
        f"{segment.phone} before {following}",
        f"{own} after {before.phone}",
        f"{own} before {after.phone}",
        f"{own} of {length} morae",
        f"{own} of {length} morae before pause: {following == PAUSE}",
        f"{own} before {following} of {len(after.positions)} morae",
        f"{own} after {previous} of {len(before.positions)} morae",
        f"{own} devoiced: {last.mora.is_devoiced}",
        f"{own} ends phrase: {last.index + 1 == phrase.end_mora_index}",
    ]


@cache
def _load_weights() -> dict[str, float]:
    weights: dict[str, float] = json.loads(DURATION_WEIGHTS_PATH.read_text(encoding="utf-8"))
    return weights
