"""The sum and count of a learner's speaking scores by lesson, without a scan of years of attempts.

A total is User.speaking_totals plus the attempts that are not yet is_summed. A score never changes
once set, so the result is exact however long ago sum_scored_attempts last ran.
"""

from collections import Counter
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import and_, bindparam, false, func, select, true, update
from sqlalchemy.orm import Session

from hanaseba.accounts.models import ScoreTotal, User
from hanaseba.attempts.models import SpeechAttempt

# About a day's practice, so that most requests update nothing.
MIN_BATCH_SIZE = 20
# Bounds the delay of one request, when a long history has yet to be summed.
MAX_BATCH_SIZE = 1000

_IS_UNSUMMED = and_(
    SpeechAttempt.user_id == bindparam("user_id"),
    SpeechAttempt.is_summed == false(),
    SpeechAttempt.speaking_score.is_not(None),
)
_UNSUMMED_TOTALS = (
    select(SpeechAttempt.lesson_id, func.sum(SpeechAttempt.speaking_score), func.count())
    .where(_IS_UNSUMMED)
    .group_by(SpeechAttempt.lesson_id)
    .subquery()
)
# One statement has one snapshot, so a concurrent batch is neither missed nor counted twice.
# Each row repeats speaking_totals. With nothing unsummed, the outer join still returns one row.
_TOTALS_QUERY = (
    select(User.speaking_totals, _UNSUMMED_TOTALS)
    .outerjoin_from(User, _UNSUMMED_TOTALS, true())
    .where(User.id == bindparam("user_id"))
)


def list_speaking_totals(session: Session, *, user_id: UUID) -> list[ScoreTotal]:
    """One lesson can have two totals: a stored one, and that of its unsummed attempts."""
    rows = session.execute(_TOTALS_QUERY, {"user_id": user_id}).all()
    stored_totals = rows[0].speaking_totals if rows else None
    return (stored_totals or []) + [
        ScoreTotal(lesson_id, int(score_sum), score_count)
        for _, lesson_id, score_sum, score_count in rows
        if score_count
    ]


def sum_scored_attempts(session: Session, *, user_id: UUID) -> None:
    """Move one batch of scores into User.speaking_totals. The caller holds lock_user."""
    query = select(SpeechAttempt.id, SpeechAttempt.lesson_id, SpeechAttempt.speaking_score)
    rows = session.execute(
        query.where(_IS_UNSUMMED).limit(MAX_BATCH_SIZE), {"user_id": user_id}
    ).all()
    if len(rows) < MIN_BATCH_SIZE:
        return
    stored_totals = session.scalar(select(User.speaking_totals).filter_by(id=user_id)) or []
    new_totals = [ScoreTotal(row.lesson_id, row.speaking_score, 1) for row in rows]
    totals = _merge_totals(stored_totals + new_totals)
    session.execute(update(User).filter_by(id=user_id).values(speaking_totals=totals))
    is_in_batch = SpeechAttempt.id.in_([row.id for row in rows])
    session.execute(update(SpeechAttempt).where(is_in_batch).values(is_summed=True))


def _merge_totals(totals: Iterable[ScoreTotal]) -> list[ScoreTotal]:
    sums: Counter[UUID | None] = Counter()
    counts: Counter[UUID | None] = Counter()
    for total in totals:
        sums[total.lesson_id] += total.score_sum
        counts[total.lesson_id] += total.score_count
    return [ScoreTotal(lesson_id, sums[lesson_id], count) for lesson_id, count in counts.items()]
