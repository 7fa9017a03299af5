"""Prepares a recording for the acoustic model, and runs it."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from hanaseba.speech.acoustic_model import (
    FRAME_SAMPLES,
    FRAME_SECONDS,
    PADDING_FRAMES,
    AcousticModel,
    LogProbabilities,
    prepare_waveform,
)
from hanaseba.speech.audio import Samples
from hanaseba.speech.spectrogram import Spectrogram, compute_spectrogram
from hanaseba.speech.tempo import estimate_slowness, speed_up
from hanaseba.speech.timeline import Timeline
from hanaseba.speech.voice_activity import compute_levels, find_active_frames

# The model makes 1.5 times as many errors at 0.7 speed, so slow speech is sped up and run again.
_MIN_SPEED_UP, _MAX_SPEED_UP = 1.2, 2.5


@dataclass(frozen=True)
class Frames:
    """A recording without its long silences and at a native tempo. Arrays have a row a frame."""

    log_probabilities: LogProbabilities
    spectrogram: Spectrogram
    levels: NDArray[np.float64]  # In decibels below the peak.
    timeline: Timeline
    speed_up_factor: float


def compute_frames(model: AcousticModel, samples: Samples) -> Frames:
    active = find_active_frames(samples)
    speech = samples[(active[:, np.newaxis] * FRAME_SAMPLES + np.arange(FRAME_SAMPLES)).ravel()]
    log_probabilities = model.compute_log_probabilities(speech)
    factor = min(estimate_slowness(log_probabilities), _MAX_SPEED_UP)
    if factor >= _MIN_SPEED_UP:
        speech = speed_up(speech, factor)
        log_probabilities = model.compute_log_probabilities(speech)
    else:
        factor = 1.0
    active_indices = (np.arange(len(log_probabilities)) - PADDING_FRAMES) * factor
    seconds = np.interp(active_indices, np.arange(len(active)), active * FRAME_SECONDS)
    levels = np.pad(compute_levels(speech), PADDING_FRAMES, mode="minimum")
    spectrogram = compute_spectrogram(prepare_waveform(speech), len(log_probabilities))
    return Frames(log_probabilities, spectrogram, levels - levels.max(), Timeline(seconds), factor)
