"""How often natives use each word, as counted by fitting/word_counts.py."""

import gzip
import json
from collections import Counter
from pathlib import Path

WORD_COUNTS_PATH = Path(__file__).parent / "data" / "word_counts.json.gz"


def load_word_counts() -> dict[str, Counter[str]]:
    """Map each standard spelling to the counts of its hiragana readings."""
    document = json.loads(gzip.decompress(WORD_COUNTS_PATH.read_bytes()))
    return {spelling: Counter(counts) for spelling, counts in document.items()}
