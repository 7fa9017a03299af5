"""The F0 contour of a recording, in semitones from the speaker's median, sampled by mora."""

from collections.abc import Sequence
from functools import cache

import numpy as np
from numpy.typing import NDArray
from swift_f0 import SwiftF0

from hanaseba.speech.audio import SAMPLE_RATE, Samples

# The start and end of a mora in seconds; None if it was not spoken.
MoraSpan = tuple[float, float] | None
# Shape (mora_count, SAMPLES_PER_MORA); NaN where unvoiced.
Contour = NDArray[np.float64]

SAMPLES_PER_MORA = 4

_MIN_HZ, _MAX_HZ = 60, 600
# Below the detector's 0.5, which drops the quiet, low frames that follow an accent.
_VOICED_CONFIDENCE = 0.4
_MARGIN_SECONDS = 0.05
_PEAK_AMPLITUDE = 0.5
# Speech stays within this range of its median; a frame beyond it is creak or an octave error.
_MAX_SEMITONES = 11.0
# Half of the detector's 16 ms hop, and a little more.
_MAX_FRAME_DISTANCE_SECONDS = 0.012


@cache
def load_pitch_detector() -> SwiftF0:
    return SwiftF0(threads=1, spin=False)


def measure_contour(samples: Samples, mora_spans: Sequence[MoraSpan]) -> Contour:
    contour = np.full((len(mora_spans), SAMPLES_PER_MORA), np.nan)
    spans = np.array([span or (np.nan, np.nan) for span in mora_spans]).reshape(-1, 2)
    if np.isnan(spans).all():
        return contour
    frame_seconds, semitones = track_pitch(samples, np.nanmin(spans), np.nanmax(spans))
    if len(frame_seconds) == 0:
        return contour
    fractions = (np.arange(SAMPLES_PER_MORA) + 0.5) / SAMPLES_PER_MORA
    seconds = spans[:, :1] + (spans[:, 1:] - spans[:, :1]) * fractions
    distances = np.abs(seconds[..., np.newaxis] - frame_seconds).min(axis=-1)
    is_voiced = distances <= _MAX_FRAME_DISTANCE_SECONDS
    contour[is_voiced] = np.interp(seconds[is_voiced], frame_seconds, semitones)
    return contour


def track_pitch(
    samples: Samples, start_seconds: float, end_seconds: float
) -> tuple[NDArray[np.float64], NDArray[np.float64]]:
    """Return the times and semitones of the voiced frames between the two times."""
    start = max(0, int((start_seconds - _MARGIN_SECONDS) * SAMPLE_RATE))
    speech = samples[start : int((end_seconds + _MARGIN_SECONDS) * SAMPLE_RATE)]
    if not speech.any():
        return np.empty(0), np.empty(0)
    speech = speech * (_PEAK_AMPLITUDE / np.abs(speech).max())
    track = load_pitch_detector().detect(speech, SAMPLE_RATE, fmin=_MIN_HZ, fmax=_MAX_HZ)
    is_voiced = track.confidence >= _VOICED_CONFIDENCE
    if not is_voiced.any():
        return np.empty(0), np.empty(0)
    semitones = 12 * np.log2(track.pitch_hz[is_voiced])
    semitones -= np.median(semitones)
    is_plausible = np.abs(semitones) <= _MAX_SEMITONES
    return track.timestamps[is_voiced][is_plausible] + start / SAMPLE_RATE, semitones[is_plausible]
