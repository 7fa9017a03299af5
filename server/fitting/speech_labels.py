"""Labels each frame of an aligned clip with a state of the phone network."""

import random
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from hanaseba.japanese.pronunciation import VOWELS
from hanaseba.speech.alignment import Segment
from hanaseba.speech.edits import GEMINATING_CONSONANTS
from hanaseba.speech.phone_network import LONG_VOWELS, UNIT_STATES, get_unit
from hanaseba.speech.phones import GEMINATE, PAUSE
from hanaseba.speech.spectrogram import Spectrogram

_EDGE_PAUSE_FRAMES = 25
_SHORTENING_PROBABILITY = 0.3
_LENGTHENING_PROBABILITY = 0.15
# The duration of an added ー or っ, as a multiple of the clip's mean mora.
_ADDED_MORA_RANGE = (0.55, 1.15)
# A shorter segment is often misaligned, and has no steady part to stretch.
_MIN_CHANGED_FRAMES = 4


@dataclass(frozen=True)
class LabelledFrames:
    spectrogram: Spectrogram
    states: NDArray[np.int64]


@dataclass(frozen=True)
class _Span:
    """The frames from start_frame to end_frame, resampled to frame_count frames."""

    unit: str
    start_frame: float
    end_frame: float
    frame_count: float


def label_frames(spectrogram: Spectrogram, segments: Sequence[Segment]) -> LabelledFrames:
    return _render_spans(spectrogram, _list_spans(segments))


def label_frames_with_length_changes(
    spectrogram: Spectrogram, segments: Sequence[Segment], rng: random.Random
) -> LabelledFrames:
    """Stretches and shrinks single phones, which gives slips of length in real voices."""
    phones = [segment for segment in segments if segment.phone != PAUSE]
    mora_frames = sum(it.frame_count for it in phones) / (phones[-1].positions[-1] + 1)
    spans = _list_spans(segments)
    changed = [
        part
        for previous, span, following in zip(spans, spans[1:], spans[2:], strict=False)
        for part in _change_length(previous, span, following, mora_frames, rng)
    ]
    return _render_spans(spectrogram, [spans[0], *changed, spans[-1]])


def _list_spans(segments: Sequence[Segment]) -> list[_Span]:
    earliest = segments[0].end_frame - _EDGE_PAUSE_FRAMES
    latest = segments[-1].start_frame + _EDGE_PAUSE_FRAMES
    spans = []
    for segment in segments:
        start, end = max(segment.start_frame, earliest), min(segment.end_frame, latest)
        unit = get_unit(segment.phone, len(segment.positions))
        spans.append(_Span(unit, start, end, round(end) - round(start)))
    return spans


def _change_length(
    previous: _Span, span: _Span, following: _Span, mora_frames: float, rng: random.Random
) -> Iterator[_Span]:
    unit, start, end, frame_count = span.unit, span.start_frame, span.end_frame, span.frame_count
    added_frames = mora_frames * rng.uniform(*_ADDED_MORA_RANGE)
    is_shortened = frame_count > 2 * _MIN_CHANGED_FRAMES and rng.random() < _SHORTENING_PROBABILITY
    is_lengthened = frame_count >= _MIN_CHANGED_FRAMES and rng.random() < _LENGTHENING_PROBABILITY
    if is_shortened and unit in LONG_VOWELS.values():
        yield _Span(unit[0], start, end, frame_count / 2)
    elif is_lengthened and unit in VOWELS and following.unit != GEMINATE:
        yield _Span(LONG_VOWELS[unit], start, end, frame_count + added_frames)
    elif is_lengthened and unit in GEMINATING_CONSONANTS and previous.unit in VOWELS:
        # The first half of the consonant is its closure.
        yield _Span(GEMINATE, start, (start + end) / 2, added_frames)
        yield span
    else:
        yield span


def _render_spans(spectrogram: Spectrogram, spans: Sequence[_Span]) -> LabelledFrames:
    frames, states = [], []
    for span in spans:
        count = round(span.frame_count)
        fractions = (np.arange(count) + 0.5) / max(count, 1)
        frames.append(span.start_frame + fractions * (span.end_frame - span.start_frame))
        unit_states = UNIT_STATES[span.unit]
        states.append(unit_states.start + (fractions * len(unit_states)).astype(np.int64))
    return LabelledFrames(spectrogram[np.concatenate(frames).astype(int)], np.concatenate(states))
