"""Matches `when` patterns against a message. docs/editing-conversations.md has the syntax."""

import re
from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass, replace
from enum import StrEnum
from functools import cache
from itertools import pairwise

from hanaseba.dialogue.keywords import Span, compile_keyword, find_keyword
from hanaseba.dialogue.lines import Line, join_lines
from hanaseba.dialogue.mention import Mention
from hanaseba.dialogue.message import Clause, Message
from hanaseba.dialogue.questions import find_predicate, is_polar_question
from hanaseba.dialogue.relevance import Vocabulary, is_off_topic, is_unrelated_remark

Captures = dict[str, Line]

FIRST_CAPTURE_NAME = "it"
BUILT_IN_INTENTS = frozenset(
    {"question", "negative", "wish", "past", "polar", "echo", "long", "reason"}
)
_MAX_CAPTURED_VALUE_COUNT = 3
_TERM = re.compile(r"(!?)([-~^=]?)(.+)")
_INTENT_NAME = re.compile("[a-z_]+")
_LEADING_FILLERS = re.compile(
    r"(?:[\Wーあ]|あのう?|え[えー]?っ?と|うーん|えっ?|じゃ|す[みい]ません|ごめん(?:なさい)?)*"
)
_TRAILING_FILLERS = re.compile(r"(?:[\Wー]|です|だ|よ|ね|か|な|ください)*")
# The word before these is the rejected option: 犬より猫, バスじゃなくて電車.
_REJECTED_OPTION_SUFFIX = re.compile("より|(?:じゃ|では)なく")
_PERSON_SLOT_NAMES = frozenset({"relative", "companion"})


class Modifier(StrEnum):
    AFFIRMED = ""
    NEGATED = "-"
    EITHER = "~"
    AT_START = "^"
    ALONE = "="


@dataclass(frozen=True)
class Term:
    must_be_absent: bool
    modifier: Modifier
    body: str

    @property
    def slot_name(self) -> str | None:
        return self.body[1:] if self.body.startswith("$") else None

    @property
    def is_intent(self) -> bool:
        return _INTENT_NAME.fullmatch(self.body) is not None


@cache
def parse_pattern(pattern: str) -> tuple[tuple[Term, ...], ...]:
    """Return the alternatives of pattern, each as the terms that must all hold."""
    return tuple(
        tuple(_parse_term(term) for term in alternative.split("+"))
        for alternative in pattern.split()
    )


def iterate_terms(pattern: str) -> Iterator[Term]:
    for terms in parse_pattern(pattern):
        yield from terms


def _parse_term(text: str) -> Term:
    match = _TERM.fullmatch(text)
    if match is None:
        raise ValueError("a pattern has an empty term next to '+'")
    return Term(bool(match[1]), Modifier(match[2]), match[3])


@dataclass(frozen=True)
class Matcher:
    message: Message
    mentions: list[Mention]
    intents: Mapping[str, str]
    question: str
    """The partner's last question, whose predicate the intent echo looks for."""
    vocabulary: Vocabulary

    @property
    def is_off_topic(self) -> bool:
        return is_off_topic(self.message, self.vocabulary)

    def keep_clauses(self, clauses: Iterable[Clause]) -> "Matcher":
        return replace(self, message=self.message.keep_clauses(clauses))

    def select_clauses(self, *, is_question: bool) -> "Matcher":
        """Return the matcher for only the questions, or only the statements."""
        return self.keep_clauses(c for c in self.message.clauses if c.is_question == is_question)

    def list_own_clauses(self) -> list[Clause]:
        """Return the clauses that are not about another person, as 友達は猫が好き is."""
        others = [
            self.message.find_clause(mention.span.start)
            for mention in self.mentions
            if mention.slot_name in _PERSON_SLOT_NAMES
            and self.message.sounds.startswith("は", mention.span.end)
        ]
        return [clause for clause in self.message.clauses if clause not in others]

    def matches(self, pattern: str) -> bool:
        return self.match_pattern(pattern) is not None

    def match_pattern(
        self, pattern: str, modifier: Modifier = Modifier.AFFIRMED
    ) -> Captures | None:
        """Return the slots that the first matching alternative captures, or None."""
        for terms in parse_pattern(pattern):
            captures = self._match_terms(terms, modifier)
            if captures is not None:
                return captures
        return None

    def _match_terms(self, terms: tuple[Term, ...], inherited: Modifier) -> Captures | None:
        captures: Captures = {}
        for term in terms:
            modifier = term.modifier if term.must_be_absent else term.modifier or inherited
            term_captures = self._match_term(term, modifier)
            if (term_captures is None) != term.must_be_absent:
                return None
            captures = (term_captures or {}) | captures
        return captures

    def _match_term(self, term: Term, modifier: Modifier) -> Captures | None:
        if term.slot_name:
            return self._capture_slot(term.slot_name, modifier)
        if term.body in BUILT_IN_INTENTS:
            return {} if self._has_built_in_intent(term.body) else None
        if term.is_intent:
            return self.match_pattern(self.intents[term.body], modifier)
        return {} if self._has_keyword(term.body, modifier) else None

    def _capture_slot(self, slot_name: str, modifier: Modifier) -> Captures | None:
        mentions = [
            mention
            for mention in self.mentions
            if mention.slot_name == slot_name and self._accepts_span(mention.span, modifier)
        ]
        if not mentions:
            return None
        clauses = [self.message.find_clause(mention.span.start) for mention in mentions]
        main_clauses = [clause for clause in self.list_own_clauses() if not clause.is_reason]
        # A later clause usually adds detail: 紅茶です。ミルクを入れます。
        clause = next((clause for clause in clauses if clause in main_clauses), clauses[0])
        mentions = [m for m, other in zip(mentions, clauses, strict=True) if other == clause]
        value = self._join_values(mentions[-1:] if slot_name == "thing" else mentions)
        return {slot_name: value, FIRST_CAPTURE_NAME: value}

    def _join_values(self, mentions: list[Mention]) -> Line:
        """Join a list or a range. Of お風呂のお湯, only the head is kept."""
        connectors = [
            self.message.sounds[first.span.end : second.span.start]
            for first, second in pairwise(mentions)
        ]
        heads = [m for m, kana in zip(mentions, [*connectors, ""], strict=True) if kana != "の"]
        values = list(dict.fromkeys(mention.value for mention in heads))
        separators = ("から", " to ") if connectors == ["から"] else ("と", " and ")
        return join_lines(values[:_MAX_CAPTURED_VALUE_COUNT], *separators)

    def _has_keyword(self, markup: str, modifier: Modifier) -> bool:
        spans = find_keyword(compile_keyword(markup), self.message)
        return any(self._accepts_span(span, modifier) for span in spans)

    def _has_built_in_intent(self, name: str) -> bool:
        if name == "question":
            return self.message.has_question
        if name == "negative":
            return self.message.has_negation and not is_unrelated_remark(
                self.message, self.vocabulary
            )
        if name == "long":
            return self.message.is_long
        if name == "reason":
            return any(clause.is_reason for clause in self.message.clauses)
        if name == "polar":
            return is_polar_question(self.question)
        if name == "past":
            return self.message.has_form("た")
        if name == "wish":
            return self.message.has_form("たい") and not self.message.has_negation
        return self.select_clauses(is_question=False)._has_question_predicate()

    def _has_question_predicate(self) -> bool:
        predicate = find_predicate(self.question)
        if predicate is None:
            return False
        # The いる of 勉強しています does not answer 兄弟はいますか.
        auxiliary_prefixes = ("て", "んで") if predicate == "いる" else ()
        return any(
            self._accepts_span(span, Modifier.AFFIRMED)
            and not self.message.sounds.endswith(auxiliary_prefixes, 0, span.start)
            for span in find_keyword(compile_keyword(predicate), self.message)
        )

    def _accepts_span(self, span: Span, modifier: Modifier) -> bool:
        sounds = self.message.sounds
        clause = self.message.find_clause(span.start)
        if clause is None or _REJECTED_OPTION_SUFFIX.match(sounds, span.end):
            return False
        if modifier in {Modifier.AT_START, Modifier.ALONE}:
            return _LEADING_FILLERS.fullmatch(sounds, 0, span.start) is not None and (
                modifier is Modifier.AT_START
                or _TRAILING_FILLERS.fullmatch(sounds, span.end) is not None
            )
        is_negated = any(end > span.end for end in clause.negation_ends)
        return modifier is Modifier.EITHER or is_negated == (modifier is Modifier.NEGATED)
