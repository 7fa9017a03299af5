"""What a rule returns."""

from collections.abc import Callable
from dataclasses import dataclass

from hanaseba.grammar.issue_codes import IssueCode
from hanaseba.grammar.words import Word


@dataclass(frozen=True, slots=True)
class Finding:
    """Replaces the standard text from offset start to offset end."""

    issue_code: IssueCode
    start: int
    end: int
    replacement: str
    note: str


Rule = Callable[[Word], Finding | None]


def replace_words(
    issue_code: IssueCode, first: Word, last: Word, replacement: str, note: str
) -> Finding:
    return Finding(issue_code, first.start, last.end, replacement, note)


def replace_particle(issue_code: IssueCode, particle: Word, replacement: str, note: str) -> Finding:
    """Return a finding that shows the particle with the word that it follows."""
    host = particle.previous
    return replace_words(issue_code, host, particle, host.surface + replacement, note)
