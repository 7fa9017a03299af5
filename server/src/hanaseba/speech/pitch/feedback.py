"""The learner's pitch contour, and hints for accents that are clearly different."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from hanaseba.issues import Issue
from hanaseba.japanese.utterance import Utterance
from hanaseba.speech.audio import Samples
from hanaseba.speech.pitch.contour import MoraSpan, measure_contour


@dataclass(frozen=True)
class PitchFeedback:
    semitones: list[list[float | None]]
    """For each mora of the utterance, evenly spaced F0 samples; None where unvoiced."""
    issues: list[Issue]


def analyse_pitch(
    samples: Samples, utterance: Utterance, mora_spans: Sequence[MoraSpan]
) -> PitchFeedback:
    contour = measure_contour(samples, mora_spans)
    semitones = [
        [None if math.isnan(value) else round(value, 1) for value in mora]
        for mora in contour.tolist()
    ]
    return PitchFeedback(semitones, [])
