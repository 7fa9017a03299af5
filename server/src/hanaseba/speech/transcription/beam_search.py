"""Beam search for the most probable words, with all hypotheses of a step in arrays."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from hanaseba.speech.phones import BLANK_COLUMN
from hanaseba.speech.transcription.language_model import (
    EMPTY_STATE,
    Indices,
    LanguageModel,
    Scores,
)
from hanaseba.speech.transcription.lexicon_tree import PAUSE_ROOT, LexiconTree
from hanaseba.speech.transcription.model_file import BOUNDARY_WORD_ID

# The word ID of a pause inside a sentence, which the language model does not see.
PAUSE_WORD_ID = -1

# On the fit split, a search three times as wide removes 0.2 points of character error.
_BEAM_WIDTH = 14.0
_MAX_HYPOTHESES = 700
_MAX_WORD_ENDS = 120
_NO_HISTORY = -1

# The rows of Beam.fields.
_NODE, _STATE, _COLUMN, _HISTORY = range(4)


@dataclass(frozen=True)
class Beam:
    """Hypotheses: tree node, language model state, last token and last word, and their scores."""

    fields: Indices
    scores: Scores

    def select(self, indices: Indices | NDArray[np.bool_]) -> "Beam":
        return Beam(self.fields[:, indices], self.scores[indices])

    def join(self, other: "Beam") -> "Beam":
        return Beam(
            np.concatenate([self.fields, other.fields], axis=1),
            np.concatenate([self.scores, other.scores]),
        )


@dataclass(frozen=True)
class SearchGraph:
    tree: LexiconTree
    language_model: LanguageModel
    entry_word_ids: Indices
    entry_scores: Scores


def search_words(graph: SearchGraph, step_scores: Scores) -> list[int]:
    """Return the lexicon entries of the best path through step_scores."""
    _, start_states = graph.language_model.score_words(
        np.array([EMPTY_STATE]), np.array([BOUNDARY_WORD_ID])
    )
    fields = np.array([[PAUSE_ROOT], start_states, [BLANK_COLUMN], [_NO_HISTORY]])
    beam = Beam(fields, np.zeros(1, dtype=np.float32))
    # For each word end that survived pruning: its entry, and the index of the word end before it.
    history: list[tuple[int, int]] = []
    for token_scores in step_scores:
        repeat_scores = np.maximum(token_scores, 0)[beam.fields[_COLUMN]]
        stayed = Beam(beam.fields, beam.scores + repeat_scores)
        advanced = _advance_hypotheses(graph.tree, beam, token_scores, stayed.scores.max())
        ended = _end_words(graph, advanced, history)
        beam = stayed.join(advanced).join(ended)
        beam = beam.select(_prune_hypotheses(beam, _MAX_HYPOTHESES))

    is_complete = (beam.fields[_NODE] == PAUSE_ROOT) & (beam.fields[_STATE] == start_states[0])
    best = np.argmax(beam.scores + _BEAM_WIDTH * is_complete)
    entry_indices = []
    position = beam.fields[_HISTORY, best]
    while position != _NO_HISTORY:
        entry_index, position = history[position]
        entry_indices.append(entry_index)
    return entry_indices[::-1]


def _advance_hypotheses(
    tree: LexiconTree, beam: Beam, token_scores: Scores, best_score: float
) -> Beam:
    sources, edges = _expand_ranges(tree.edge_starts, beam.fields[_NODE])
    scores = beam.scores[sources] + token_scores[tree.edge_columns[edges]] + tree.edge_scores[edges]
    top_indices = _find_best(scores, scores.max(initial=best_score) - _BEAM_WIDTH, _MAX_HYPOTHESES)
    fields = beam.fields[:, sources[top_indices]]
    fields[_NODE] = tree.edge_nodes[edges[top_indices]]
    fields[_COLUMN] = tree.edge_columns[edges[top_indices]]
    return Beam(fields, scores[top_indices])


def _end_words(graph: SearchGraph, beam: Beam, history: list[tuple[int, int]]) -> Beam:
    """Return the hypotheses that complete a word, back at a root, and add them to history."""
    tree = graph.tree
    sources, positions = _expand_ranges(tree.entry_starts, beam.fields[_NODE])
    entry_indices = tree.entry_indices[positions]
    fields = beam.fields[:, sources]
    scores = (
        beam.scores[sources] - tree.lookaheads[fields[_NODE]] + graph.entry_scores[entry_indices]
    )
    word_ids = graph.entry_word_ids[entry_indices]
    is_word = word_ids != PAUSE_WORD_ID
    word_scores, fields[_STATE, is_word] = graph.language_model.score_words(
        fields[_STATE, is_word], word_ids[is_word]
    )
    scores[is_word] += word_scores
    fields[_NODE] = tree.exit_roots[fields[_NODE]]

    top_indices = _prune_hypotheses(Beam(fields, scores), _MAX_WORD_ENDS)
    fields = fields[:, top_indices]
    previous_positions = fields[_HISTORY].tolist()
    fields[_HISTORY] = len(history) + np.arange(len(top_indices))
    history += zip(entry_indices[top_indices].tolist(), previous_positions, strict=True)
    return Beam(fields, scores[top_indices])


def _prune_hypotheses(beam: Beam, max_count: int) -> Indices:
    """Return the indices of the best hypotheses, one for each pair of node and state."""
    order = _find_best(beam.scores, beam.scores.max(initial=-np.inf) - _BEAM_WIDTH, 2 * max_count)
    order = order[np.argsort(-beam.scores[order])]
    keys = (beam.fields[_STATE, order] << 32) + beam.fields[_NODE, order]
    _, first_positions = np.unique(keys, return_index=True)
    return order[np.sort(first_positions)[:max_count]]


def _find_best(scores: Scores, threshold: float, max_count: int) -> Indices:
    indices = np.flatnonzero(scores >= threshold)
    if len(indices) <= max_count:
        return indices
    return indices[np.argpartition(scores[indices], -max_count)[-max_count:]]


def _expand_ranges(starts: Indices, nodes: Indices) -> tuple[Indices, Indices]:
    """Return (position in nodes, item) for every item in the range of each node."""
    firsts = starts[nodes]
    counts = starts[nodes + 1] - firsts
    sources = np.repeat(np.arange(len(nodes)), counts)
    return sources, np.arange(len(sources)) + (firsts - counts.cumsum() + counts)[sources]
