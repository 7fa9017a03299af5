"""Checks a learner's text for grammar, word choice and register."""

from collections.abc import Iterable
from dataclasses import replace

from hanaseba.grammar.aligned_text import (
    Character,
    convert_to_kana,
    join_standard,
    join_typed,
    rewrite_characters,
    split_characters,
)
from hanaseba.grammar.finding import Finding, Rule
from hanaseba.grammar.issue_codes import ISSUE_TYPES
from hanaseba.grammar.kana_reader import restore_spelling
from hanaseba.grammar.rules import list_rule_stages
from hanaseba.grammar.words import Word, parse_words
from hanaseba.issues import Issue
from hanaseba.japanese.kana import contains_kanji
from hanaseba.japanese.register import Register
from hanaseba.schemas import ApiModel

MAX_TEXT_LENGTH = 2_000
"""In code points. Several times the longest text that the app accepts."""
# Above this share of kanji, Sudachi reads text well without restore_spelling.
_MAX_KANJI_SHARE = 0.15


class TextTooLongError(ValueError):
    pass


class TextCheck(ApiModel):
    text: str
    correction: str
    """Equal to text when there are no issues."""
    issues: list[Issue]


def check_text(text: str, register: Register | None) -> TextCheck:
    """Return the issues of text, in text order. With register None, none is about register."""
    if len(text) > MAX_TEXT_LENGTH:
        raise TextTooLongError(f"text has {len(text)} characters; the limit is {MAX_TEXT_LENGTH}")
    characters = split_characters(text)
    if _is_mostly_kana(text):
        characters = restore_spelling(characters)
    use_kana = not contains_kanji(text)
    words = parse_words(join_standard(characters), is_typed_in_kana=use_kana)
    issues: list[Issue] = []
    for rules in list_rule_stages(register):
        findings = _apply_rules(rules, words)
        for finding in reversed(findings):
            original = characters[finding.start : finding.end]
            rewritten = rewrite_characters(original, finding.replacement, use_kana=use_kana)
            characters[finding.start : finding.end] = rewritten
            note = convert_to_kana(finding.note) if use_kana else finding.note
            issues.append(_create_issue(text, replace(finding, note=note), original, rewritten))
        if findings:
            words = parse_words(join_standard(characters), is_typed_in_kana=use_kana)
    issues.sort(key=lambda issue: issue.start_offset)
    correction = join_typed(characters).strip() if issues else text
    return TextCheck(text=text, correction=correction, issues=issues)


def _is_mostly_kana(text: str) -> bool:
    return sum(map(contains_kanji, text)) <= _MAX_KANJI_SHARE * len(text)


def _apply_rules(rules: Iterable[Rule], words: list[Word]) -> list[Finding]:
    """Return findings in text order. Of two that overlap, the earlier rule's is kept."""
    findings: list[Finding] = []
    for rule in rules:
        for word in words:
            finding = rule(word)
            if finding and all(
                finding.end <= other.start or other.end <= finding.start for other in findings
            ):
                findings.append(finding)
    return sorted(findings, key=lambda finding: finding.start)


def _create_issue(
    text: str, finding: Finding, original: list[Character], rewritten: list[Character]
) -> Issue:
    start_offset, end_offset = original[0].start_offset, original[-1].end_offset
    return Issue(
        type=ISSUE_TYPES[finding.issue_code],
        issue_code=finding.issue_code.value,
        span=text[start_offset:end_offset],
        suggestion=join_typed(rewritten).strip(),
        note=finding.note,
        start_offset=start_offset,
        end_offset=end_offset,
    )
