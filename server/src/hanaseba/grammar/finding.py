"""What a rule returns."""

import re
from collections.abc import Callable
from dataclasses import dataclass

from hanaseba.grammar.issue_codes import IssueCode
from hanaseba.grammar.syntax import conjugate_lemma
from hanaseba.grammar.words import Word
from hanaseba.japanese.conjugation import Form

# What can follow the stem of every verb, whatever its class.
_STEM_SUFFIX_PATTERN = re.compile("ま[すしせ]|た[いくか]|ながら|に")
_REPLACEABLE_FORMS = (
    Form.POLITE_NEGATIVE_PAST,
    Form.POLITE_VOLITIONAL,
    Form.POLITE_NEGATIVE,
    Form.POLITE_PAST,
    Form.POLITE,
    Form.NEGATIVE_PAST,
    Form.NEGATIVE,
    Form.DESIDERATIVE,
    Form.VOLITIONAL,
    Form.PAST,
    Form.TE,
    Form.PLAIN,
)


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


def replace_verb(issue_code: IssueCode, verb: Word, lemma: str, note: str) -> Finding | None:
    """Return a finding that puts lemma in the form that verb has, or None for a rare form."""
    if not verb.conjugates_as_verb:
        return None
    forms = [
        form
        for form in _REPLACEABLE_FORMS
        if verb.text.startswith(verb.conjugate(form), verb.start)
    ]
    if _STEM_SUFFIX_PATTERN.match(verb.text_after) and forms in ([], [Form.PAST]):
        forms = [Form.STEM]
    if not forms:
        return None
    if verb.is_potential:
        lemma = conjugate_lemma(lemma, Form.POTENTIAL)
    end = verb.start + len(verb.conjugate(forms[0]))
    return Finding(issue_code, verb.start, end, conjugate_lemma(lemma, forms[0]), note)
