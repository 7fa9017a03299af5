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
# Chosen by reading the lists that they give: 有名 and 静か are in, 本当 and 普通 are out.
_MIN_NA_SHARE = 0.1
_MIN_NA_TO_NO_RATIO = 12
_NA_ADJECTIVE_TAGS = ("形状詞/一般", "名詞/普通名詞/形状詞可能", "名詞/普通名詞/サ変形状詞可能")


@dataclass(frozen=True, slots=True)
class Entry:
    surface: str
    typed_forms: list[str]
    """The reading, then other readings and spellings."""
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

    def list_na_adjectives(self) -> list[Entry]:
        """Return the words that natives join to a noun with な, and hardly ever with の."""
        tags = [entry.tag for entry in self.entries]
        na_index, no_index = tags.index("な/*"), tags.index("の/格助詞")
        adjectives = []
        for index, entry in enumerate(self.entries):
            if entry.tag.startswith(_NA_ADJECTIVE_TAGS):
                counts = self._pair_counts.get(index, {})
                na_count, no_count = counts.get(na_index, 0), counts.get(no_index, 0)
                if na_count > max(_MIN_NA_SHARE * entry.count, _MIN_NA_TO_NO_RATIO * no_count):
                    adjectives.append(entry)
        return adjectives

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
