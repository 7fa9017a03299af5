"""Measures the tempo of speech, and changes it without changing the pitch."""

from contextlib import suppress

import av
import av.filter
import numpy as np
from numpy.typing import NDArray

from hanaseba.speech.acoustic_model import LogProbabilities
from hanaseba.speech.audio import SAMPLE_RATE, Samples
from hanaseba.speech.encoding import build_audio_frame
from hanaseba.speech.phones import BLANK_COLUMN

# The median interval between transitions in native read speech.
_NATIVE_PHONE_FRAMES = 7.0
# Shorter intervals are competing tokens of one transition, and longer ones are pauses.
_MIN_PHONE_FRAMES, _MAX_PHONE_FRAMES = 3, 40

_HOP_SAMPLES = 200
_WINDOW_SAMPLES = 2 * _HOP_SAMPLES
# Covers one period of an 80 Hz voice.
_SEARCH_SAMPLES = 100


def estimate_slowness(log_probabilities: LogProbabilities) -> float:
    """Return the typical phone duration as a multiple of a native speaker's."""
    tokens = log_probabilities.argmax(axis=1)
    is_onset = (tokens != BLANK_COLUMN) & (tokens != np.roll(tokens, 1))
    intervals = np.diff(np.flatnonzero(is_onset))
    intervals = intervals[(intervals >= _MIN_PHONE_FRAMES) & (intervals <= _MAX_PHONE_FRAMES)]
    if len(intervals) == 0:
        return 1.0
    # The geometric mean is not confined to whole frames, as the median is.
    return float(np.exp(np.log(intervals).mean())) / _NATIVE_PHONE_FRAMES


def speed_up(samples: Samples, factor: float) -> Samples:
    """Its window is shorter than change_tempo's, which keeps the durations of single phones."""
    return warp_time(samples, np.arange(int(len(samples) / factor) + 1) * factor)


def warp_time(samples: Samples, source_indices: NDArray[np.number]) -> Samples:
    """Move sample source_indices[i] to index i, by waveform-similarity overlap-add (WSOLA)."""
    hop_count = (len(source_indices) - 1) // _HOP_SAMPLES
    padded = np.pad(samples, (_SEARCH_SAMPLES + _HOP_SAMPLES, 2 * _WINDOW_SAMPLES))
    window = np.hanning(_WINDOW_SAMPLES + 1)[:-1]
    output = np.zeros((hop_count + 2) * _HOP_SAMPLES, dtype=np.float32)
    continuation = _SEARCH_SAMPLES
    for hop in range(hop_count + 1):
        earliest = round(source_indices[hop * _HOP_SAMPLES])
        similarity = np.correlate(
            padded[earliest : earliest + 2 * _SEARCH_SAMPLES + _WINDOW_SAMPLES],
            padded[continuation : continuation + _WINDOW_SAMPLES],
        )
        start = earliest + int(similarity.argmax())
        offset = hop * _HOP_SAMPLES
        output[offset : offset + _WINDOW_SAMPLES] += (
            window * padded[start : start + _WINDOW_SAMPLES]
        )
        continuation = start + _HOP_SAMPLES
    return output[_HOP_SAMPLES:-_HOP_SAMPLES]


def change_tempo(samples: Samples, factor: float, sample_rate: int = SAMPLE_RATE) -> Samples:
    """Apply FFmpeg's atempo filter. factor is at least 0.5; above 1 is faster."""
    graph = av.filter.Graph()
    graph.link_nodes(
        graph.add_abuffer(sample_rate=sample_rate, format="flt", layout="mono"),
        graph.add("atempo", str(factor)),
        graph.add("abuffersink"),
    ).configure()
    graph.push(build_audio_frame(samples, sample_rate))
    graph.push(None)
    blocks = []
    with suppress(av.EOFError):
        while isinstance(frame := graph.pull(), av.AudioFrame):
            blocks.append(frame.to_ndarray()[0])
    return np.concatenate(blocks, dtype=np.float32)
