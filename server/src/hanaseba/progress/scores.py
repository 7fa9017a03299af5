from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import case, func, select, union_all
from sqlalchemy.orm import Session

from hanaseba.attempts.models import SpeechAttempt
from hanaseba.progress.models import QuizAnswer


def compute_lesson_scores(
    session: Session, *, user_id: UUID, lesson_ids: Sequence[UUID]
) -> dict[UUID, int]:
    """Average the best attempt of each speak step and the first answer of each quiz.

    Halves round up. A lesson with nothing scored is absent from the result.
    """
    # Grouping by a whole prefix of the index lets MySQL read one entry a step, not one an attempt.
    speak_scores = (
        select(SpeechAttempt.lesson_id, func.max(SpeechAttempt.score).label("score"))
        .where(SpeechAttempt.user_id == user_id, SpeechAttempt.lesson_id.in_(lesson_ids))
        .where(SpeechAttempt.step_id.is_not(None))
        .group_by(SpeechAttempt.user_id, SpeechAttempt.lesson_id, SpeechAttempt.step_id)
    )
    quiz_scores = select(QuizAnswer.lesson_id, case((QuizAnswer.is_correct, 100), else_=0)).where(
        QuizAnswer.user_id == user_id, QuizAnswer.lesson_id.in_(lesson_ids)
    )
    step_scores = union_all(speak_scores, quiz_scores).subquery()
    rows = session.execute(
        select(step_scores.c.lesson_id, func.round(func.avg(step_scores.c.score))).group_by(
            step_scores.c.lesson_id
        )
    )
    return {lesson_id: int(score) for lesson_id, score in rows if score is not None}
