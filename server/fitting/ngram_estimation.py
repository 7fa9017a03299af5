"""A mixture of modified Kneser-Ney n-gram models, pruned to a given size."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from hanaseba.speech.transcription.language_model import Indices, NgramTable
from hanaseba.speech.transcription.model_file import BOUNDARY_WORD_ID

Probabilities = NDArray[np.float64]


@dataclass(frozen=True)
class _Order:
    """The n-grams of one order in any corpus. contexts and suffixes index the order below."""

    contexts: Indices
    suffixes: Indices
    word_ids: Indices
    corpus_counts: list[Indices]


def estimate_ngrams(
    corpora: Sequence[Indices],
    weights: Sequence[float],
    *,
    word_count: int,
    max_order: int,
    ngram_count: int,
) -> NgramTable:
    """Each corpus is a stream of word IDs that starts and ends with BOUNDARY_WORD_ID."""
    orders = _count_ngrams(corpora, word_count, max_order)
    probabilities = [np.zeros(len(order.word_ids)) for order in orders]
    frequencies = [np.zeros(len(order.word_ids)) for order in orders]
    for index, (corpus, weight) in enumerate(zip(corpora, weights, strict=True)):
        for level, smoothed in enumerate(_smooth_counts(orders, index)):
            probabilities[level] += weight * smoothed
            frequencies[level] += weight * orders[level].corpus_counts[index] / len(corpus)
    selection_masks = _select_ngrams(orders, probabilities, frequencies, ngram_count)
    return _build_table(orders, probabilities, selection_masks)


def _count_ngrams(corpora: Sequence[Indices], word_count: int, max_order: int) -> list[_Order]:
    stream = np.concatenate(corpora)
    sources = np.repeat(np.arange(len(corpora)), [len(corpus) for corpus in corpora])
    zeros = np.zeros(word_count, dtype=np.int64)
    unigram_counts = [np.bincount(corpus, minlength=word_count) for corpus in corpora]
    orders = [_Order(zeros, zeros, np.arange(word_count), unigram_counts)]
    # The index of the n-gram that ends at each position; -1 where it would span two sentences.
    ngram_ids = stream
    for order in range(2, max_order + 1):
        is_extensible = (ngram_ids[:-1] >= 0) & ((stream[:-1] != BOUNDARY_WORD_ID) | (order == 2))
        positions = np.flatnonzero(is_extensible) + 1
        keys, ids = np.unique(
            ngram_ids[positions - 1] * word_count + stream[positions], return_inverse=True
        )
        suffixes = np.zeros(len(keys), dtype=np.int64)
        suffixes[ids] = ngram_ids[positions]
        counts = [
            np.bincount(ids[sources[positions] == index], minlength=len(keys))
            for index in range(len(corpora))
        ]
        orders.append(_Order(keys // word_count, suffixes, keys % word_count, counts))
        ngram_ids = np.full(len(stream), -1)
        ngram_ids[positions] = ids
    return orders


def _smooth_counts(orders: Sequence[_Order], corpus_index: int) -> list[Probabilities]:
    """Return one corpus's interpolated Kneser-Ney probability of every n-gram."""
    levels = [np.array([1 / len(orders[0].word_ids)])]
    for level, order in enumerate(orders):
        counts = order.corpus_counts[corpus_index]
        if level + 1 < len(orders):
            higher = orders[level + 1]
            seen_suffixes = higher.suffixes[higher.corpus_counts[corpus_index] > 0]
            continuation_counts = np.bincount(seen_suffixes, minlength=len(counts))
            # An n-gram that starts a sentence continues nothing, so it keeps its count.
            counts = np.where(continuation_counts > 0, continuation_counts, counts)
        discounts = _estimate_discounts(counts)[np.minimum(counts, 3)]
        totals = np.bincount(order.contexts, counts)[order.contexts]
        reserved = np.bincount(order.contexts, discounts)[order.contexts]
        lower = levels[-1][order.suffixes]
        smoothed = (counts - discounts + reserved * lower) / np.maximum(totals, 1)
        levels.append(np.where(totals > 0, smoothed, lower))
    return levels[1:]


def _estimate_discounts(counts: Indices) -> Probabilities:
    """Return Chen and Goodman's discounts for the counts 0, 1, 2, and 3 or more."""
    frequencies = np.bincount(np.minimum(counts, 5), minlength=6)[1:5] + 1
    ratio = frequencies[0] / (frequencies[0] + 2 * frequencies[1])
    values = np.arange(1, 4)
    discounts = values - (values + 1) * ratio * frequencies[1:] / frequencies[:-1]
    return np.pad(np.clip(discounts, 0.1, values - 0.05), (1, 0))


def _compute_backoffs(
    order: _Order,
    probabilities: Probabilities,
    lower: Probabilities,
    is_selected: NDArray[np.bool_],
) -> Probabilities:
    """Return the weight that normalises each context of order over the selected n-grams."""
    mass = np.bincount(order.contexts, probabilities * is_selected, minlength=len(lower))
    lower_mass = np.bincount(
        order.contexts, lower[order.suffixes] * is_selected, minlength=len(lower)
    )
    return np.maximum(1 - mass, 1e-6) / np.maximum(1 - lower_mass, 1e-6)


def _select_ngrams(
    orders: Sequence[_Order],
    probabilities: Sequence[Probabilities],
    frequencies: Sequence[Probabilities],
    ngram_count: int,
) -> list[NDArray[np.bool_]]:
    """Keep the n-grams whose removal would raise the model's entropy most (after Stolcke)."""
    gains = [np.full(len(probabilities[0]), np.inf)]
    for level, order in enumerate(orders[1:], start=1):
        higher, lower = probabilities[level], probabilities[level - 1]
        joint = frequencies[level - 1][order.contexts] * higher
        backoffs = _compute_backoffs(order, higher, lower, np.ones(len(higher), dtype=bool))
        gains.append(joint * np.log(higher / (backoffs[order.contexts] * lower[order.suffixes])))
    # An n-gram needs its context and its suffix.
    for level in range(len(orders) - 1, 0, -1):
        np.maximum.at(gains[level - 1], orders[level].contexts, gains[level])
        np.maximum.at(gains[level - 1], orders[level].suffixes, gains[level])
    threshold = np.sort(np.concatenate(gains))[-ngram_count:][0]
    return [gain >= threshold for gain in gains]


def _build_table(
    orders: Sequence[_Order],
    probabilities: Sequence[Probabilities],
    selection_masks: Sequence[NDArray[np.bool_]],
) -> NgramTable:
    context_states, backoffs = [], []
    states = np.zeros(1, dtype=np.int64)
    for level, order in enumerate(orders):
        context_states.append(states[order.contexts])
        states = states.max() + selection_masks[level].cumsum()
        if level > 0:
            backoffs.append(
                _compute_backoffs(
                    order, probabilities[level], probabilities[level - 1], selection_masks[level]
                )
            )
    backoffs.append(np.ones(len(selection_masks[-1])))
    is_selected = np.concatenate(selection_masks)
    return NgramTable(
        context_states=np.concatenate(context_states)[is_selected],
        word_ids=np.concatenate([order.word_ids for order in orders])[is_selected],
        log_probabilities=np.log(np.concatenate(probabilities)[is_selected], dtype=np.float32),
        log_backoffs=np.log(np.concatenate(backoffs)[is_selected], dtype=np.float32),
    )
