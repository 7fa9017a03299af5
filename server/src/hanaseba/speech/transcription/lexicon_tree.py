"""The lexicon as a prefix tree of phones, in flat arrays."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby

import numpy as np

from hanaseba.japanese.kana import split_morae
from hanaseba.japanese.pronunciation import VOWELS, convert_to_phones
from hanaseba.speech.phones import BLANK_COLUMN, GEMINATE, MORAIC_NASAL, PAUSE, TRANSITION_COLUMNS
from hanaseba.speech.transcription.language_model import Indices, Scores
from hanaseba.speech.transcription.model_file import LexiconEntry

# A token depends on the previous phone, so there is one root for each phone that can end a word.
ROOT_PHONES = (PAUSE, *VOWELS, MORAIC_NASAL, GEMINATE)
PAUSE_ROOT = 0


@dataclass(frozen=True)
class LexiconTree:
    """Node n owns edges edge_starts[n]:edge_starts[n + 1], and likewise its entries."""

    edge_starts: Indices
    edge_nodes: Indices
    edge_columns: Indices
    """The token that the edge emits; blank where a word starts with the phone before it."""
    edge_scores: Scores
    """The change in lookahead along the edge."""
    entry_starts: Indices
    entry_indices: Indices
    lookaheads: Scores
    """The best score of any entry at or below each node; 0 at a root."""
    exit_roots: Indices
    """The root at which the next word starts, for each node that has entries."""


def list_phones(pronunciation: str) -> tuple[str, ...]:
    """Return the phones that the acoustic model distinguishes. No pronunciation is a pause."""
    phones = [phone for mora in convert_to_phones(split_morae(pronunciation)) for phone in mora]
    return tuple(phone for phone, _ in groupby(phones)) or (PAUSE,)


def build_lexicon_tree(entries: Sequence[LexiconEntry], entry_scores: Scores) -> LexiconTree:
    node_phones = list(ROOT_PHONES)
    lookaheads = [0.0] * len(ROOT_PHONES)
    children: dict[tuple[int, str], int] = {}
    entry_nodes = np.zeros(len(entries), dtype=np.int64)
    # Entries are added from the best, so the one that creates a node sets its lookahead.
    for index in np.argsort(-entry_scores).tolist():
        node = PAUSE_ROOT
        for phone in list_phones(entries[index].pronunciation):
            node = children.setdefault((node, phone), len(node_phones))
            if node == len(node_phones):
                node_phones.append(phone)
                lookaheads.append(entry_scores[index])
        entry_nodes[index] = node

    parents, edge_nodes, edge_columns = np.array(_list_edges(children, node_phones)).T
    node_lookaheads = np.array(lookaheads, dtype=np.float32)
    entry_indices = np.argsort(entry_nodes, kind="stable")
    nodes = np.arange(len(node_phones) + 1)
    roots = {phone: root for root, phone in enumerate(ROOT_PHONES)}
    return LexiconTree(
        edge_starts=np.searchsorted(parents, nodes),
        edge_nodes=edge_nodes.copy(),
        edge_columns=edge_columns.copy(),
        edge_scores=node_lookaheads[edge_nodes] - node_lookaheads[parents],
        entry_starts=np.searchsorted(entry_nodes[entry_indices], nodes),
        entry_indices=entry_indices,
        lookaheads=node_lookaheads,
        exit_roots=np.array([roots.get(phone, PAUSE_ROOT) for phone in node_phones]),
    )


def _list_edges(
    children: dict[tuple[int, str], int], node_phones: Sequence[str]
) -> list[tuple[int, int, int]]:
    """Return sorted (parent, child, column) triples, with the first phones under every root."""
    edges = []
    for (parent, phone), child in children.items():
        for source in range(len(ROOT_PHONES)) if parent == PAUSE_ROOT else [parent]:
            if node_phones[source] == phone:
                edges.append((source, child, BLANK_COLUMN))
            elif (node_phones[source], phone) in TRANSITION_COLUMNS:
                edges.append((source, child, TRANSITION_COLUMNS[node_phones[source], phone]))
    return sorted(edges)
