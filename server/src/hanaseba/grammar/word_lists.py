"""Access to the word lists and tables under data/."""

from functools import cache
from pathlib import Path
from typing import Any

import yaml

_DATA_DIRECTORY = Path(__file__).parent / "data"


@cache
def get_word_list(name: str) -> frozenset[str]:
    """Return a list of word_lists.yaml, where it is one string of words separated by spaces."""
    return frozenset(_load_document("word_lists.yaml")[name].split())


@cache
def get_word_table(name: str) -> dict[str, str]:
    """Return a table of word_tables.yaml. A key of several words gives each of them its value."""
    rows: dict[str, str] = _load_document("word_tables.yaml")[name]
    return {word: value for words, value in rows.items() for word in words.split()}


@cache
def _load_document(file_name: str) -> Any:  # noqa: ANN401
    return yaml.safe_load((_DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))
