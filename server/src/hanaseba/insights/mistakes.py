"""The learner's recent attempts and corrected turns, read without their large columns."""

from collections import Counter
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from hanaseba.attempts.models import SpeechAttempt
from hanaseba.conversations.models import ConversationSession, Turn
from hanaseba.conversations.schemas import SessionState
from hanaseba.insights.schemas import FrequentIssue, IssueGroup
from hanaseba.insights.topics import VAGUE_ISSUE_CODES, get_issue_title
from hanaseba.issues import IssueType

# Older mistakes have usually been fixed. The period also bounds the rows that a request reads.
ISSUE_PERIOD = timedelta(days=30)
MAX_GROUP_ISSUE_COUNT = 3
# One mistake is not a pattern.
MIN_WEAK_SPOT_COUNT = 2


class Mistake(NamedTuple):
    type: IssueType
    issue_code: str
    is_this_week: bool


def select_recent_attempts(user_id: UUID, now: datetime) -> Select[SpeechAttempt]:
    return select(SpeechAttempt).where(
        SpeechAttempt.user_id == user_id, SpeechAttempt.created_at >= now - ISSUE_PERIOD
    )


def select_recent_corrections(user_id: UUID, now: datetime) -> Select[Turn]:
    start_time = now - ISSUE_PERIOD
    # Naming every state lets the index on (user_id, state, updated_at) skip old sessions.
    return (
        select(Turn)
        .join(ConversationSession)
        .where(ConversationSession.user_id == user_id, ConversationSession.state.in_(SessionState))
        .where(ConversationSession.updated_at >= start_time)
        .where(Turn.created_at >= start_time, Turn.correction.is_not(None))
    )


def count_mistakes(
    session: Session, *, user_id: UUID, now: datetime, week_start: datetime
) -> Counter[Mistake]:
    attempt_query = (
        select_recent_attempts(user_id, now)
        .with_only_columns(SpeechAttempt.issues, SpeechAttempt.created_at >= week_start)
        .where(SpeechAttempt.issues != [])
    )
    turn_query = select_recent_corrections(user_id, now).with_only_columns(
        Turn.issues, Turn.created_at >= week_start
    )
    rows = [*session.execute(attempt_query).all(), *session.execute(turn_query).all()]
    return Counter(
        Mistake(issue.type, issue.issue_code, is_this_week)
        for issues, is_this_week in rows
        for issue in issues
    )


def rank_issues(
    mistake_counts: Counter[Mistake], issue_type: IssueType | None = None
) -> list[FrequentIssue]:
    """Rank the codes of issue_type, or of all types."""
    counts: Counter[str] = Counter()
    week_counts: Counter[str] = Counter()
    for mistake, count in mistake_counts.items():
        if issue_type in (None, mistake.type):
            counts[mistake.issue_code] += count
            week_counts[mistake.issue_code] += count if mistake.is_this_week else 0
    return [
        FrequentIssue(
            issue_code=code,
            title=get_issue_title(code),
            count=counts[code],
            week_count=week_counts[code],
        )
        for code in sorted(counts, key=lambda code: (-counts[code], -week_counts[code], code))
    ]


def group_issues(mistake_counts: Counter[Mistake]) -> list[IssueGroup]:
    type_counts = Counter(mistake.type for mistake in mistake_counts.elements())
    return [
        IssueGroup(
            type=issue_type,
            count=count,
            issues=rank_issues(mistake_counts, issue_type)[:MAX_GROUP_ISSUE_COUNT],
        )
        for issue_type, count in type_counts.most_common()
    ]


def choose_weak_spot(mistake_counts: Counter[Mistake]) -> FrequentIssue | None:
    issues = rank_issues(mistake_counts)
    repeated_issues = [issue for issue in issues if issue.count >= MIN_WEAK_SPOT_COUNT]
    # min keeps the first of equal keys, which is the most frequent.
    return min(
        repeated_issues, key=lambda issue: issue.issue_code in VAGUE_ISSUE_CODES, default=None
    )
