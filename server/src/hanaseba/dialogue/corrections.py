"""Combines the grammar checker's corrections of a turn with the partner's."""

from collections.abc import Iterable

from hanaseba.grammar.checker import TextCheck, check_text
from hanaseba.issues import Issue
from hanaseba.japanese.register import Register


def check_turn(text: str, register: Register, partner_issues: Iterable[Issue] = ()) -> TextCheck:
    """Return the issues of a learner's turn. Where two overlap, the checker's is kept."""
    text_check = check_text(text, register)
    issues = list(text_check.issues)
    for issue in partner_issues:
        if all(
            issue.end_offset <= kept.start_offset or kept.end_offset <= issue.start_offset
            for kept in issues
        ):
            issues.append(issue)
    if issues == text_check.issues:
        return text_check
    issues.sort(key=lambda issue: issue.start_offset)
    correction = text
    for issue in reversed(issues):
        correction = (
            correction[: issue.start_offset] + issue.suggestion + correction[issue.end_offset :]
        )
    return TextCheck(text=text, correction=correction, issues=issues)
