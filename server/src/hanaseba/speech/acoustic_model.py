"""Runs Dwango's phoneme transition model, a CTC Transformer, on a recording."""

from itertools import pairwise
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from hanaseba.speech.audio import SAMPLE_RATE, Samples
from hanaseba.speech.inference import create_session
from hanaseba.speech.phones import (
    MODEL_TRANSITIONS,
    TRANSITION_COLUMNS,
    TRANSITIONS,
    merge_devoiced_vowels,
)

# Shape (frame_count, BLANK_COLUMN + 1); columns are phones.TRANSITIONS, then blank.
LogProbabilities = NDArray[np.float32]

FRAME_SECONDS = 0.01
FRAME_SAMPLES = int(FRAME_SECONDS * SAMPLE_RATE)
# Frames of silence added at each end, which the model needs to emit the first and last phones.
PADDING_FRAMES = 20

_PEAK_AMPLITUDE = 0.5
_DITHER_AMPLITUDE = 1e-4
# Mora error on a 55 s recording is 46% when decoded whole and 3.6% in chunks of 5 s.
_MAX_CHUNK_FRAMES = 500
_MIN_CHUNK_FRAMES = 200
_CONTEXT_FRAMES = 25
_ENERGY_WINDOW_FRAMES = 15

_VOICED_COLUMNS = [MODEL_TRANSITIONS.index(transition) for transition in TRANSITIONS]
_DEVOICED_COLUMNS = sorted(set(range(len(MODEL_TRANSITIONS))) - set(_VOICED_COLUMNS))
_DEVOICED_TARGETS = [
    TRANSITION_COLUMNS[merge_devoiced_vowels(MODEL_TRANSITIONS[column])]
    for column in _DEVOICED_COLUMNS
]


class AcousticModelError(ValueError):
    """The model file is missing or is not an ONNX model."""


class AcousticModel:
    def __init__(self, model_path: Path) -> None:
        try:
            self._session = create_session(model_path)
        # onnxruntime's exceptions have no base class of their own.
        except Exception as error:
            raise AcousticModelError(f"{model_path} is not the acoustic model: {error}") from error

    def compute_log_probabilities(self, samples: Samples) -> LogProbabilities:
        """Return one row a frame, with PADDING_FRAMES more at each end."""
        waveform = prepare_waveform(samples)
        chunks = []
        for start, end in pairwise(_find_chunk_boundaries(waveform)):
            first = max(start - _CONTEXT_FRAMES, 0)
            window = waveform[first * FRAME_SAMPLES : (end + _CONTEXT_FRAMES) * FRAME_SAMPLES]
            chunks.append(self._run_model(window)[start - first : end - first])
        return np.concatenate(chunks)

    def _run_model(self, waveform: Samples) -> LogProbabilities:
        transitions, blank = self._session.run(None, {"input_waveform": waveform[np.newaxis]})
        merged = transitions[0][:, _VOICED_COLUMNS]
        merged[:, _DEVOICED_TARGETS] = np.logaddexp(
            merged[:, _DEVOICED_TARGETS], transitions[0][:, _DEVOICED_COLUMNS]
        )
        return np.column_stack([merged, blank[0]])


def prepare_waveform(samples: Samples) -> Samples:
    peak = max(float(np.abs(samples).max()), _DITHER_AMPLITUDE)
    padded = np.pad(samples * (_PEAK_AMPLITUDE / peak), PADDING_FRAMES * FRAME_SAMPLES)
    dither = np.random.default_rng(0).standard_normal(len(padded), dtype=np.float32)
    return np.asarray(padded + _DITHER_AMPLITUDE * dither, dtype=np.float32)


def _find_chunk_boundaries(waveform: Samples) -> list[int]:
    """Return frame indices, from 0 to the frame count, that lie at energy minima."""
    frame_count = len(waveform) // FRAME_SAMPLES
    frames = waveform[: frame_count * FRAME_SAMPLES].reshape(frame_count, FRAME_SAMPLES)
    energy = np.convolve((frames**2).sum(axis=1), np.ones(_ENERGY_WINDOW_FRAMES), mode="same")
    boundaries = [0]
    while frame_count - boundaries[-1] > _MAX_CHUNK_FRAMES:
        earliest = boundaries[-1] + _MIN_CHUNK_FRAMES
        latest = min(boundaries[-1] + _MAX_CHUNK_FRAMES, frame_count - _MIN_CHUNK_FRAMES)
        boundaries.append(earliest + int(energy[earliest:latest].argmin()))
    return [*boundaries, frame_count]
