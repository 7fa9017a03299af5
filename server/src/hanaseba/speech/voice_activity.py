"""Tells speech from silence and steady noise by its energy and voicing."""

import numpy as np
from numpy.typing import NDArray

from hanaseba.speech.acoustic_model import FRAME_SAMPLES, FRAME_SECONDS
from hanaseba.speech.audio import Samples
from hanaseba.speech.pitch.contour import track_pitch

_SMOOTHING_FRAMES = 5
_SILENCE_DECIBELS = -100.0
_MIN_SPEECH_DECIBELS = -65.0
_MIN_DYNAMIC_RANGE_DECIBELS = 8.0
_NOISE_PERCENTILE = 10
# The activity threshold stays within this range below the peak, whatever the noise.
_THRESHOLD_DEPTH_DECIBELS = (40.0, 20.0)
# Retained on each side of a sound: enough for a devoiced す, and for both halves of a slow っ.
_MARGIN_FRAMES = 25
_VOICE_SEARCH_SECONDS = 3.0
# 80 ms, the shortest vowel of a word on its own. Noise gives up to 3 voiced frames by chance.
_MIN_VOICED_FRAMES = 5


def compute_levels(samples: Samples) -> NDArray[np.float64]:
    """Return each frame's level in dBFS, without any DC offset."""
    frames = samples[: len(samples) // FRAME_SAMPLES * FRAME_SAMPLES].reshape(-1, FRAME_SAMPLES)
    window = np.full(_SMOOTHING_FRAMES, 1 / _SMOOTHING_FRAMES)
    power = np.convolve(frames.var(axis=1), window, mode="same")
    return np.asarray(10 * np.log10(power + 10 ** (_SILENCE_DECIBELS / 10)))


def has_speech_dynamics(samples: Samples) -> bool:
    if len(samples) < 2 * _SMOOTHING_FRAMES * FRAME_SAMPLES:
        return False
    levels = compute_levels(samples)
    dynamic_range = levels.max() - np.percentile(levels, _NOISE_PERCENTILE)
    return bool(levels.max() > _MIN_SPEECH_DECIBELS and dynamic_range > _MIN_DYNAMIC_RANGE_DECIBELS)


def has_voice(samples: Samples) -> bool:
    """Return whether the loudest part has a pitch. The model hears たた in bursts of noise."""
    loudest_seconds = int(compute_levels(samples).argmax()) * FRAME_SECONDS
    voiced_seconds, _ = track_pitch(
        samples, loudest_seconds - _VOICE_SEARCH_SECONDS, loudest_seconds + _VOICE_SEARCH_SECONDS
    )
    return len(voiced_seconds) >= _MIN_VOICED_FRAMES


def find_active_frames(samples: Samples) -> NDArray[np.intp]:
    """Return the indices of the frames that are near any sound above the background noise."""
    levels = compute_levels(samples)
    above_noise = np.percentile(levels, _NOISE_PERCENTILE) + _MIN_DYNAMIC_RANGE_DECIBELS
    weakest, strongest = (levels.max() - depth for depth in _THRESHOLD_DEPTH_DECIBELS)
    is_loud = levels > np.clip(above_noise, weakest, strongest)
    nearby_count = np.convolve(is_loud, np.ones(2 * _MARGIN_FRAMES + 1))
    return np.flatnonzero(nearby_count[_MARGIN_FRAMES:-_MARGIN_FRAMES])
