"""Access to the word lists and tables under data/."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any

import yaml

from hanaseba.grammar.issue_codes import IssueCode
from hanaseba.grammar.lexicon import load_lexicon

_DATA_DIRECTORY = Path(__file__).parent / "data"


@dataclass(frozen=True, slots=True)
class ParticlePattern:
    """A row of particle_patterns.yaml, which describes the fields."""

    issue_code: IssueCode
    correct_particle: str
    verbs: tuple[str, ...]
    noun_lists: tuple[str, ...]
    allows_other_arguments: bool
    note: str


@dataclass(frozen=True, slots=True)
class Collocation:
    """A row of collocations.yaml, which describes the fields."""

    wrong_words: tuple[str, ...]
    correct_word: str
    note: str


@cache
def get_word_list(name: str) -> frozenset[str]:
    """Return a list of word_lists.yaml, where it is one string of words separated by spaces."""
    return frozenset(_load_document("word_lists.yaml")[name].split())


@cache
def get_na_adjectives() -> frozenset[str]:
    """Return the listed な-adjectives and those that the lexicon's counts show."""
    counted = {entry.surface for entry in load_lexicon().list_na_adjectives()}
    return (get_word_list("na_adjectives") | counted) - get_word_list("not_na_adjectives")


@cache
def get_word_table(name: str) -> dict[str, str]:
    """Return a table of word_tables.yaml. A key of several words gives each of them its value."""
    rows: dict[str, str] = _load_document("word_tables.yaml")[name]
    return {word: value for words, value in rows.items() for word in words.split()}


@cache
def list_particle_patterns(wrong_particle: str) -> list[ParticlePattern]:
    return [
        ParticlePattern(
            issue_code=IssueCode(row["issue_code"]),
            correct_particle=row["correct"],
            verbs=(*row.get("verbs", "").split(), *_join_word_lists(row.get("verb_lists", []))),
            noun_lists=tuple(row.get("noun_lists", [])),
            allows_other_arguments=row.get("allows_other_arguments", False),
            note=row["note"],
        )
        for row in _load_document("particle_patterns.yaml")
        if wrong_particle in row["wrong"].split()
    ]


@cache
def load_collocations() -> dict[str, list[Collocation]]:
    """Return the collocations of each noun."""
    collocations: dict[str, list[Collocation]] = {}
    for row in _load_document("collocations.yaml"):
        collocation = Collocation(tuple(row["wrong"].split()), row["correct"], row["note"])
        for noun in row["nouns"].split():
            collocations.setdefault(noun, []).append(collocation)
    return collocations


def _join_word_lists(names: list[str]) -> list[str]:
    return [word for name in names for word in get_word_list(name)]


@cache
def _load_document(file_name: str) -> Any:  # noqa: ANN401
    return yaml.safe_load((_DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))
