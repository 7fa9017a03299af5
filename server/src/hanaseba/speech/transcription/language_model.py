"""A back-off n-gram model as an automaton, queried for many hypotheses at once."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

Indices = NDArray[np.int64]
Scores = NDArray[np.float32]

EMPTY_STATE = 0


@dataclass(frozen=True)
class NgramTable:
    """N-grams sorted by context, then word, starting with one unigram for each word.

    The n-gram in row i is state i + 1. Each n-gram's context and suffix are in the table.
    """

    context_states: Indices
    word_ids: Indices
    log_probabilities: Scores
    log_backoffs: Scores


class LanguageModel:
    def __init__(self, table: NgramTable) -> None:
        self._word_count = int(np.searchsorted(table.context_states, EMPTY_STATE, side="right"))
        self._keys = table.context_states * self._word_count + table.word_ids
        self._log_probabilities = table.log_probabilities
        self._log_backoffs = np.pad(table.log_backoffs, (1, 0))
        self._suffix_states, self._next_states = self._link_states(table)

    @property
    def unigram_log_probabilities(self) -> Scores:
        return self._log_probabilities[: self._word_count]

    def score_words(self, states: Indices, word_ids: Indices) -> tuple[Scores, Indices]:
        """Return the log-probability of each word in its state, and the state that follows."""
        scores = np.zeros(len(states), dtype=np.float32)
        rows = word_ids.copy()
        pending = np.flatnonzero(states)
        states = states[pending]
        while len(pending):
            keys = states * self._word_count + word_ids[pending]
            positions = np.minimum(self._keys.searchsorted(keys), len(self._keys) - 1)
            is_found = self._keys[positions] == keys
            rows[pending[is_found]] = positions[is_found]
            pending, states = pending[~is_found], states[~is_found]
            scores[pending] += self._log_backoffs[states]
            states = self._suffix_states[states]
            pending, states = pending[states != EMPTY_STATE], states[states != EMPTY_STATE]
        return scores + self._log_probabilities[rows], self._next_states[rows + 1]

    def _link_states(self, table: NgramTable) -> tuple[Indices, Indices]:
        """Return each state without its oldest word, and its longest suffix that is a context."""
        suffix_states = np.zeros(len(self._keys) + 1, dtype=np.int64)
        next_states = np.zeros_like(suffix_states)
        next_states[table.context_states] = table.context_states
        # Each pass covers the rows of one order.
        start = self._word_count
        while start < len(self._keys):
            end = int(np.searchsorted(table.context_states, start, side="right"))
            contexts = suffix_states[table.context_states[start:end]]
            suffixes = self._keys.searchsorted(
                contexts * self._word_count + table.word_ids[start:end]
            )
            states = slice(start + 1, end + 1)
            suffix_states[states] = suffixes + 1
            next_states[states] = np.maximum(next_states[states], next_states[suffixes + 1])
            start = end
        return suffix_states, next_states
