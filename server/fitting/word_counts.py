"""Count the words of native text, by which the dictionary ranks its entries.

Usage, from server/: python -m fitting.word_counts DATA_DIRECTORY

Sources: the tuning splits of RealPersonaChat (Yamashita et al., CC BY-SA 4.0) and Tatoeba
(CC BY 2.0 FR).
"""

import gzip
import json
from collections import Counter, defaultdict
from functools import cache
from pathlib import Path

import typer

from fitting.text_splits import Split, read_chat_turns, read_tatoeba_sentences
from hanaseba.dictionary.word_counts import WORD_COUNTS_PATH
from hanaseba.japanese.kana import contains_japanese, normalise_text
from hanaseba.japanese.tokenizer import Token, tokenize_text

# About a million words from each source.
_CHAT_TURN_STEP = 5
_SENTENCE_STEP = 2
_MIN_COUNT = 2


@cache
def read_aloud(text: str) -> str:
    return "".join(token.reading for token in tokenize_text(text))


def get_lemma_reading(token: Token) -> str:
    return token.reading if token.surface == token.lemma else read_aloud(token.lemma)


def fit_word_counts(data_directory: Path) -> None:
    texts = read_chat_turns(data_directory, Split.TUNING)[::_CHAT_TURN_STEP]
    texts += read_tatoeba_sentences(data_directory, Split.TUNING)[::_SENTENCE_STEP]
    counts = Counter(
        (token.normalised_form, get_lemma_reading(token))
        for text in texts
        for token in tokenize_text(normalise_text(text))
    )
    document: dict[str, dict[str, int]] = defaultdict(dict)
    for (spelling, reading), count in sorted(counts.items()):
        if count >= _MIN_COUNT and contains_japanese(spelling):
            document[spelling][reading] = count
    content = json.dumps(document, ensure_ascii=False, separators=(",", ":"))
    WORD_COUNTS_PATH.write_bytes(gzip.compress(content.encode(), mtime=0))


if __name__ == "__main__":
    typer.run(fit_word_counts)
