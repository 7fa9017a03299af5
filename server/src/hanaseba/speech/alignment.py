"""Forced alignment of a target's morae with a recording."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby, pairwise

import numpy as np
from numpy.typing import NDArray

from hanaseba.japanese.pronunciation import convert_to_phones
from hanaseba.japanese.utterance import Mora, Utterance
from hanaseba.speech.phones import PAUSE, TRANSITION_COLUMNS
from hanaseba.speech.search import (
    Lattice,
    Option,
    Phones,
    Slot,
    Trellis,
    build_lattice,
    trace_transitions,
)
from hanaseba.speech.word_matching import WordMatch

_DIPHTHONGS = {("e", "い"): "ei", ("o", "う"): "ou"}
_VARIANT_PENALTY = 0.5
_TRANSITION_FRAMES = 2


@dataclass(frozen=True)
class Segment:
    """One phone or pause. A long vowel is one segment of several morae."""

    phone: str
    start_frame: float
    end_frame: float
    positions: tuple[int, ...]

    @property
    def frame_count(self) -> float:
        return self.end_frame - self.start_frame

    @property
    def inner_frames(self) -> tuple[int, int]:
        """The start and end without the transitions into and out of the segment."""
        start = int(self.start_frame) + _TRANSITION_FRAMES
        return start, max(int(self.end_frame) - _TRANSITION_FRAMES, start)


@dataclass(frozen=True)
class AlignedMora:
    index: int  # Into Utterance.morae.
    mora: Mora
    phones: Phones
    start_frame: float
    end_frame: float


@dataclass(frozen=True)
class Alignment:
    """A position is an index into morae and lattice.slots, which both omit skipped words."""

    utterance: Utterance
    morae: list[AlignedMora]
    segments: list[Segment]  # The first and the last are pauses.
    lattice: Lattice
    # For each frame, the best log-probability less that of the aligned phone or transition.
    mismatch: NDArray[np.float64]

    def sum_mismatch(self, start_frame: float, end_frame: float) -> float:
        return float(self.mismatch[max(round(start_frame), 0) : round(end_frame)].sum())


def align_morae(trellis: Trellis, match: WordMatch) -> Alignment:
    """match must have at least one spoken mora."""
    morae = match.utterance.morae
    phones = convert_to_phones([mora.pronunciation for mora in morae])
    indices = [index for index in match.spoken_mora_indices if phones[index]]
    slots = [_build_slot(morae[i], phones[i], phones[i - 1] if i else ()) for i in indices]
    lattice = build_lattice(trellis, slots)
    chosen = [lattice.choose_option(position).phones for position in range(len(indices))]
    segments, mismatch = _trace_segments(lattice, chosen)
    spans = _list_mora_spans(segments)
    aligned = [
        AlignedMora(index, morae[index], chosen[position], *spans[position])
        for position, index in enumerate(indices)
    ]
    return Alignment(match.utterance, aligned, segments, lattice, mismatch)


def _build_slot(mora: Mora, phones: Phones, previous_phones: Phones) -> Slot:
    """Return phones and the other ways in which natives say the mora."""
    variants: set[Phones] = set()
    # せい and こう are heard both as long vowels and as they are spelled.
    if previous_phones and (vowels := _DIPHTHONGS.get((previous_phones[-1], mora.kana))):
        variants = {(vowel,) for vowel in vowels}
    elif mora.kana == "を":
        variants = {("w", "o")}
    elif phones[0] == "h" and previous_phones and previous_phones[-1] != phones[-1]:
        # After another sound h is voiced and barely audible, as in おはよう.
        variants = {phones[1:]}
    elif phones[0] == "v":
        variants = {("b", phones[-1])}
    return [Option(phones), *(Option(it, _VARIANT_PENALTY) for it in variants - {phones})]


def _trace_segments(
    lattice: Lattice, mora_phones: Sequence[Phones]
) -> tuple[list[Segment], NDArray[np.float64]]:
    steps: list[tuple[str, int | None]] = [(PAUSE, None)]
    for position, phones in enumerate(mora_phones):
        if position > 0 and lattice.has_pause_before(position):
            steps.append((PAUSE, None))
        steps += [(phone, position) for phone in phones]
    steps.append((PAUSE, None))
    runs = [
        (phone, tuple(position for _, position in run if position is not None))
        for phone, run in groupby(steps, key=lambda step: step[0])
    ]
    path = tuple(phone for phone, _ in runs)
    trellis = lattice.trellis
    transitions = trace_transitions(trellis, path)

    mismatch = trellis.best_gains.copy()
    for transition, frames in zip(pairwise(path), transitions, strict=True):
        scores = trellis.token_scores[TRANSITION_COLUMNS[transition]]
        mismatch[frames.start : frames.stop] -= np.diff(scores[frames.start : frames.stop + 1])
    boundaries = [0, *((frames.start + frames.stop) / 2 for frames in transitions), len(mismatch)]
    segments = [
        Segment(phone, start, end, positions)
        for (phone, positions), (start, end) in zip(runs, pairwise(boundaries), strict=True)
    ]
    return segments, mismatch


def _list_mora_spans(segments: Sequence[Segment]) -> dict[int, tuple[float, float]]:
    """Share a long vowel between its morae so that they are equally long with its consonant."""
    spans: dict[int, tuple[float, float]] = {}
    for segment in segments:
        if not segment.positions:
            continue
        start, _ = spans.get(segment.positions[0], (segment.start_frame, 0))
        length = (segment.end_frame - start) / len(segment.positions)
        for offset, position in enumerate(segment.positions):
            spans[position] = (start + offset * length, start + (offset + 1) * length)
    return spans
