"""Word and word-pair counts of native text, as written by fitting/grammar_lexicon.py."""

import gzip
import json
import math
from collections import Counter
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from hanaseba.japanese.conjugation import WordClass

LEXICON_PATH = Path(__file__).parent / "data" / "lexicon.json.gz"
BOUNDARY_TAG = "boundary"
BOUNDARY_INDEX = 0

# Learners' sentences hold many pairs that natives never write, so tags get a large share.
_WORD_PAIR_WEIGHT = 0.6
_TAG_PAIR_WEIGHT = 0.39
_WORD_WEIGHT = 0.01


@dataclass(frozen=True, slots=True)
class Entry:
    surface: str
    readings: list[str]
    tag: str
    count: int


@dataclass(frozen=True, slots=True)
class Lemma:
    """The dictionary form of a verb or an い-adjective."""

    text: str
    reading: str
    word_class: WordClass
    count: int


class Lexicon:
    def __init__(self, path: Path) -> None:
        document = json.loads(gzip.decompress(path.read_bytes()))
        self.entries = [Entry(*row) for row in document["words"]]
        self.lemmas = [
            Lemma(text, reading, WordClass(word_class), count)
            for text, reading, word_class, count in document["lemmas"]
        ]
        self._pair_counts: dict[int, dict[int, int]] = {}
        for first, second, count in document["word_pairs"]:
            self._pair_counts.setdefault(first, {})[second] = count
        self._tag_pair_counts: dict[tuple[str, str], int] = {}
        self._tag_counts: Counter[str] = Counter()
        for first, second, count in document["tag_pairs"]:
            self._tag_pair_counts[first, second] = count
            self._tag_counts[first] += count
        self.token_count = self._tag_counts.total()

    def get_transition_cost(self, previous_index: int, index: int) -> float:
        """Return the negative log probability of entry index after entry previous_index."""
        previous, entry = self.entries[previous_index], self.entries[index]
        pair_count = self._pair_counts.get(previous_index, {}).get(index, 0)
        tag_pair_count = self._tag_pair_counts.get((previous.tag, entry.tag), 0)
        tag_probability = tag_pair_count / self._tag_counts[previous.tag]
        return -math.log(
            _WORD_PAIR_WEIGHT * pair_count / previous.count
            + _TAG_PAIR_WEIGHT * tag_probability * entry.count / self._tag_counts[entry.tag]
            + _WORD_WEIGHT * entry.count / self.token_count
        )


@cache
def load_lexicon() -> Lexicon:
    return Lexicon(LEXICON_PATH)
