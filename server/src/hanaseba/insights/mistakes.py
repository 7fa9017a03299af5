"""The learner's recent attempts and corrected turns, read without their large columns."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from hanaseba.attempts.models import SpeechAttempt
from hanaseba.conversations.models import ConversationSession, Turn
from hanaseba.conversations.schemas import SessionState
from hanaseba.insights.schemas import FrequentIssue, IssueGroup
from hanaseba.insights.topics import VAGUE_ISSUE_CODES, get_issue_title
from hanaseba.issues import Issue

# Older mistakes have usually been fixed. The period also bounds the rows that a request reads.
ISSUE_PERIOD = timedelta(days=30)
MAX_GROUP_ISSUE_COUNT = 3
# One mistake is not a pattern.
MIN_WEAK_SPOT_COUNT = 2


@dataclass(frozen=True)
class Mistake:
    issue: Issue
    created_at: datetime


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


def list_mistakes(session: Session, *, user_id: UUID, now: datetime) -> list[Mistake]:
    attempt_query = (
        select_recent_attempts(user_id, now)
        .with_only_columns(SpeechAttempt.issues, SpeechAttempt.created_at)
        .where(SpeechAttempt.issues != [])
    )
    turn_query = select_recent_corrections(user_id, now).with_only_columns(
        Turn.issues, Turn.created_at
    )
    rows = [*session.execute(attempt_query), *session.execute(turn_query)]
    return [Mistake(issue, created_at) for issues, created_at in rows for issue in issues]


def rank_issues(mistakes: Sequence[Mistake], *, week_start: datetime) -> list[FrequentIssue]:
    counts = Counter(mistake.issue.issue_code for mistake in mistakes)
    week_counts = Counter(
        mistake.issue.issue_code for mistake in mistakes if mistake.created_at >= week_start
    )
    return [
        FrequentIssue(
            issue_code=code,
            title=get_issue_title(code),
            count=counts[code],
            week_count=week_counts[code],
        )
        for code in sorted(counts, key=lambda code: (-counts[code], -week_counts[code], code))
    ]


def group_issues(mistakes: Sequence[Mistake], *, week_start: datetime) -> list[IssueGroup]:
    groups = []
    for issue_type, count in Counter(mistake.issue.type for mistake in mistakes).most_common():
        members = [mistake for mistake in mistakes if mistake.issue.type is issue_type]
        issues = rank_issues(members, week_start=week_start)[:MAX_GROUP_ISSUE_COUNT]
        groups.append(IssueGroup(type=issue_type, count=count, issues=issues))
    return groups


def choose_weak_spot(mistakes: Sequence[Mistake], *, week_start: datetime) -> FrequentIssue | None:
    issues = rank_issues(mistakes, week_start=week_start)
    repeated_issues = [issue for issue in issues if issue.count >= MIN_WEAK_SPOT_COUNT]
    # min keeps the first of equal keys, which is the most frequent.
    return min(
        repeated_issues, key=lambda issue: issue.issue_code in VAGUE_ISSUE_CODES, default=None
    )
