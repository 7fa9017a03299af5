"""Measures and deepens the rise in pitch at the end of a question."""

import numpy as np
from numpy.typing import NDArray

from hanaseba.speech.audio import SAMPLE_RATE, Samples
from hanaseba.speech.encoding import resample_audio
from hanaseba.speech.pitch.contour import load_pitch_detector

# About two morae, which hold the dip before a question's rise and the rise itself.
_ENDING_SECONDS = 0.3
# The median of this many frames ignores a single tracking error.
_SMOOTHING_FRAME_COUNT = 3
# The least that the male production voice rises by itself, in 20 questions. Half of the female
# voice's questions rise by 3 or less.
_TARGET_RISE_SEMITONES = 6.0
# About one mora.
_GLIDE_SECONDS = 0.14
# The glide peaks this far through, before the vowel is too quiet to carry it.
_PEAK_FRACTION = 0.8
# A gap of over two 16 ms frames is a voiceless consonant.
_MAX_FRAME_GAP_SECONDS = 0.04
# The vowel fades out for about this long after the last frame that the tracker calls voiced.
_FADE_SECONDS = 0.04
# How far a glottal pulse may be from where the tracked frequency predicts it, in periods.
_PULSE_TOLERANCE = 0.1

Track = NDArray[np.float64]


def measure_final_rise(samples: Samples) -> float:
    """Return the semitones by which the pitch ends above its lowest point in the last morae."""
    return _compute_rise(*_track_frequency(samples))


def deepen_final_rise(samples: Samples, sample_rate: int) -> Samples:
    """Glide the last vowel upwards until it rises clearly. Length and formants do not change.

    samples must start and end with at least 0.1 s of silence, as the voices' output does.
    """
    seconds, frequencies = _track_frequency(resample_audio(samples, sample_rate, SAMPLE_RATE))
    if len(seconds) == 0 or _compute_rise(seconds, frequencies) >= _TARGET_RISE_SEMITONES:
        return samples
    is_onset = np.diff(seconds, prepend=-np.inf) > _MAX_FRAME_GAP_SECONDS
    start_seconds = max(seconds[is_onset][-1], seconds[-1] - _GLIDE_SECONDS)
    sample_seconds = np.arange(len(samples)) / sample_rate
    hertz = np.interp(sample_seconds, seconds, frequencies)
    start, end = np.searchsorted(sample_seconds, [start_seconds, seconds[-1] + _FADE_SECONDS])
    peak_seconds = start_seconds + _PEAK_FRACTION * (seconds[-1] - start_seconds)
    glide = np.interp(sample_seconds, [start_seconds, peak_seconds], [0, _TARGET_RISE_SEMITONES])
    ratios = np.maximum(hertz[start] * 2 ** (glide / 12) / hertz, 1)
    return _respace_pulses(samples, _find_pulses(samples, sample_rate / hertz, start, end), ratios)


def _track_frequency(samples: Samples) -> tuple[Track, Track]:
    """Return the times and the hertz of the voiced frames."""
    track = load_pitch_detector().detect(samples, SAMPLE_RATE, fmin=60, fmax=600)
    is_voiced = track.confidence >= 0.5
    return track.timestamps[is_voiced], track.pitch_hz[is_voiced]


def _compute_rise(seconds: Track, frequencies: Track) -> float:
    ending = frequencies[seconds >= seconds.max(initial=0) - _ENDING_SECONDS]
    if len(ending) < _SMOOTHING_FRAME_COUNT:
        return 0.0
    windows = np.lib.stride_tricks.sliding_window_view(ending, _SMOOTHING_FRAME_COUNT)
    smoothed = np.median(windows, axis=1)
    return float(12 * np.log2(smoothed[-1] / smoothed.min()))


def _find_pulses(samples: Samples, periods: Track, start: int, end: int) -> list[int]:
    """Return the index of the peak of each pitch period from start to end."""
    pulses = [start + int(samples[start : start + round(periods[start])].argmax())]
    while pulses[-1] < end:
        period = periods[pulses[-1]]
        earliest = pulses[-1] + round(period * (1 - _PULSE_TOLERANCE))
        latest = pulses[-1] + round(period * (1 + _PULSE_TOLERANCE))
        pulses.append(earliest + int(samples[earliest:latest].argmax()))
    return pulses


def _respace_pulses(samples: Samples, pulses: list[int], ratios: Track) -> Samples:
    """Multiply the pitch by ratios with pitch-synchronous overlap-add (TD-PSOLA)."""
    if len(pulses) < 3:
        return samples
    spacings = np.diff(pulses)
    output = samples.copy()
    # The original fades out over the first period as the first grain fades in, and back at the end.
    output[pulses[0] : pulses[-1]] *= np.interp(
        np.arange(pulses[0], pulses[-1]), [*pulses[:2], *pulses[-2:]], [1, 0, 0, 1]
    )
    position = pulses[1]
    while position <= pulses[-2]:
        index = int(np.abs(np.subtract(pulses, position)).argmin())
        radius = int(spacings[index])
        grain = samples[pulses[index] - radius : pulses[index] + radius] * np.hanning(2 * radius)
        output[position - radius : position + radius] += grain
        position += round(radius / ratios[position])
    return output
