"""Viterbi search over phone sequences, vectorised along time.

A phone is a state that emits blank, and the step between two phones emits their transition token
for one or more frames. Scores are log-probabilities relative to emitting blank throughout, so
remaining in a phone costs nothing and each step reduces to two running maxima.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray

from hanaseba.speech.acoustic_model import LogProbabilities
from hanaseba.speech.phones import BLANK_COLUMN, PAUSE, TRANSITION_COLUMNS

Phones = tuple[str, ...]
# Element t is the best score of any path over the first t frames.
Scores = NDArray[np.float64]
# The scores of partial paths, keyed by the phone in which they end.
Frontier = dict[str, Scores]

PAUSE_PENALTY = 1.0
# A pause absorbs any token at this cost a frame, which covers fillers, restarts and clicks.
EXTRA_SPEECH_PENALTY = 4.0
_SCORE_TOLERANCE = 1e-6


@dataclass(frozen=True)
class Option:
    """One way to say a mora or a word. No phones means that it is skipped."""

    phones: Phones
    penalty: float = 0.0


# The alternatives at one position of a sentence.
Slot = Sequence[Option]


@dataclass(frozen=True)
class Trellis:
    """Cumulative frame scores of a recording, in one direction of time."""

    token_scores: NDArray[np.float64]  # Shape (token_count, frame_count + 1).
    pause_scores: Scores
    # For each frame of the whole recording, the score of its most probable token or blank.
    best_gains: NDArray[np.float64]
    is_reversed: bool = False

    def reverse(self) -> "Trellis":
        return Trellis(
            -self.token_scores[:, ::-1], -self.pause_scores[::-1], self.best_gains, is_reversed=True
        )

    def crop(self, frames: slice) -> "Trellis":
        return Trellis(self.token_scores[:, frames], self.pause_scores[frames], self.best_gains)


@dataclass(frozen=True)
class Lattice:
    """forward[i] covers the slots before i, and backward[i] covers slot i and those after it."""

    trellis: Trellis
    slots: Sequence[Slot]
    forward: list[Frontier]
    backward: list[Frontier]
    best_score: float

    def choose_option(self, index: int) -> Option:
        """Return the option of slot index that lies on the best path."""
        *options, last = self.slots[index]
        for option in options:
            score = self.score_replacement(index, index + 1, option.phones) - option.penalty
            if score > self.best_score - _SCORE_TOLERANCE:
                return option
        return last

    def has_pause_before(self, index: int) -> bool:
        # Both frontiers have paid for the pause.
        score = (self.forward[index][PAUSE] + self.backward[index][PAUSE]).max() + PAUSE_PENALTY
        return bool(score > self.best_score - _SCORE_TOLERANCE)

    def score_replacement(
        self, start: int, end: int, phones: Phones, frames: slice = slice(None)
    ) -> float:
        """Return the best score with phones, said within frames, for slots start to end."""
        trellis = self.trellis.crop(frames)
        prefix = {phone: scores[frames] for phone, scores in self.forward[start].items()}
        prefix = extend_frontier(trellis, prefix, phones)
        return max(
            float((enter_phone(trellis, prefix, phone) + scores[frames]).max())
            for phone, scores in self.backward[end].items()
        )


def build_trellis(log_probabilities: LogProbabilities) -> Trellis:
    gains = log_probabilities[:, :BLANK_COLUMN] - log_probabilities[:, BLANK_COLUMN:]
    gains = np.pad(gains, ((1, 0), (0, 0))).T.astype(np.float64, order="C")
    best_gains = np.maximum(gains.max(axis=0), 0)
    pause_gains = np.maximum(best_gains - EXTRA_SPEECH_PENALTY, 0)
    return Trellis(gains.cumsum(axis=1), pause_gains.cumsum(), best_gains[1:])


def build_lattice(trellis: Trellis, slots: Sequence[Slot]) -> Lattice:
    forward = _search_slots(trellis, slots)
    backward = [
        {phone: scores[::-1] for phone, scores in frontier.items()}
        for frontier in reversed(_search_slots(trellis.reverse(), slots[::-1]))
    ]
    return Lattice(trellis, slots, forward, backward, float(forward[-1][PAUSE][-1]) + PAUSE_PENALTY)


def trace_transitions(trellis: Trellis, phones: Phones) -> list[range]:
    """Return the frames of each transition on the best path through phones.

    phones starts and ends with a pause and has no equal neighbours.
    """
    states = [trellis.pause_scores]
    for previous, phone in pairwise(phones):
        states.append(enter_phone(trellis, {previous: states[-1]}, phone))
    transitions = []
    frame = len(trellis.pause_scores) - 1
    for index in range(len(phones) - 1, 0, -1):
        scores = states[index] - trellis.pause_scores if phones[index] == PAUSE else states[index]
        end = int((scores > scores[frame] - _SCORE_TOLERANCE).argmax())
        token = trellis.token_scores[TRANSITION_COLUMNS[phones[index - 1], phones[index]]]
        frame = int((states[index - 1] - token)[:end].argmax())
        transitions.append(range(frame, end))
    return transitions[::-1]


def extend_frontier(trellis: Trellis, frontier: Frontier, phones: Phones) -> Frontier:
    for phone in reversed(phones) if trellis.is_reversed else phones:
        frontier = {phone: enter_phone(trellis, frontier, phone)}
    return frontier


def enter_phone(trellis: Trellis, frontier: Frontier, phone: str) -> Scores:
    """Return the scores of the paths that continue from frontier into phone."""
    entered = np.full(len(trellis.pause_scores), -np.inf)
    for previous, scores in frontier.items():
        transition = (phone, previous) if trellis.is_reversed else (previous, phone)
        if previous == phone:
            # The model emits no token inside a long vowel.
            np.maximum(entered, scores, out=entered)
        elif transition in TRANSITION_COLUMNS:
            token = trellis.token_scores[TRANSITION_COLUMNS[transition]]
            emitted = np.maximum.accumulate(scores - token)[:-1] + token[1:]
            np.maximum(entered[1:], emitted, out=entered[1:])
    if phone == PAUSE:
        return np.maximum.accumulate(entered - trellis.pause_scores) + trellis.pause_scores
    return np.maximum.accumulate(entered)


def _search_slots(trellis: Trellis, slots: Sequence[Slot]) -> list[Frontier]:
    frontiers = [{PAUSE: trellis.pause_scores - trellis.pause_scores[0]}]
    for slot in slots:
        frontier = _merge_frontiers(
            (extend_frontier(trellis, frontiers[-1], option.phones), option.penalty)
            for option in slot
        )
        paused = extend_frontier(trellis, frontier, (PAUSE,))
        frontiers.append(_merge_frontiers([(frontier, 0.0), (paused, PAUSE_PENALTY)]))
    return frontiers


def _merge_frontiers(penalised_frontiers: Iterable[tuple[Frontier, float]]) -> Frontier:
    merged: Frontier = {}
    for frontier, penalty in penalised_frontiers:
        for phone, scores in frontier.items():
            merged[phone] = np.maximum(scores - penalty, merged.get(phone, -np.inf))
    return merged
