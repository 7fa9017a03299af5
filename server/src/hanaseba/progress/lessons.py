"""Progress through lessons. Merging is commutative, so writes can arrive in any order."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from hanaseba.accounts.users import lock_user
from hanaseba.billing.access import Access
from hanaseba.catalogue.models import Lesson
from hanaseba.catalogue.schemas import QuizStep
from hanaseba.catalogue.service import get_lesson
from hanaseba.media.scopes import get_lesson_scope
from hanaseba.progress.models import LessonProgress, PracticeEvent, QuizAnswer
from hanaseba.progress.schemas import (
    LessonProgressResponse,
    LessonState,
    ProgressRequest,
    QuizAnswerRequest,
)
from hanaseba.progress.scores import compute_lesson_scores
from hanaseba.reviews.deck import add_lesson_cards


def list_progress(session: Session, *, user_id: UUID) -> list[LessonProgressResponse]:
    query = select(LessonProgress).filter_by(user_id=user_id).order_by(LessonProgress.updated_at)
    return _build_responses(session, user_id, session.scalars(query).all())


def save_progress(
    session: Session, *, access: Access, request: ProgressRequest
) -> LessonProgressResponse:
    user_id = access.user_id
    lesson = get_lesson(session, lesson_id=request.lesson_id)
    access.require_sync(get_lesson_scope(lesson.id), occurred_at=request.updated_at)
    lock_user(session, user_id=user_id)
    # The lesson may have lost steps since the app downloaded it.
    step_index = min(request.step_index, lesson.step_count)
    progress = session.scalar(
        select(LessonProgress).filter_by(user_id=user_id, lesson_id=lesson.id)
    ) or LessonProgress(
        user_id=user_id, lesson_id=lesson.id, step_index=step_index, updated_at=request.updated_at
    )
    progress.updated_at, progress.step_index = max(
        (progress.updated_at, progress.step_index), (request.updated_at, step_index)
    )
    if request.state is LessonState.COMPLETED:
        # Only the first completion, so that a replay does not restore cards since removed.
        if progress.completed_at is None:
            add_lesson_cards(session, user_id=user_id, lesson=lesson)
        progress.completed_at = min(progress.completed_at or request.updated_at, request.updated_at)
    session.add(progress)
    if request.quiz_answers:
        _save_quiz_answers(session, user_id, lesson, request.quiz_answers)
    session.flush()
    return _build_responses(session, user_id, [progress])[0]


def _save_quiz_answers(
    session: Session, user_id: UUID, lesson: Lesson, answers: Sequence[QuizAnswerRequest]
) -> None:
    """Keep the earliest answer to each quiz. Answers to steps since removed are dropped."""
    quizzes = {step.id: step for step in lesson.steps if isinstance(step, QuizStep)}
    query = select(QuizAnswer).where(QuizAnswer.user_id == user_id, QuizAnswer.step_id.in_(quizzes))
    rows = {row.step_id: row for row in session.scalars(query)}
    for answer in answers:
        row = rows.get(answer.step_id)
        if answer.step_id not in quizzes or (row and row.answered_at <= answer.answered_at):
            continue
        row = row or QuizAnswer(user_id=user_id, step_id=answer.step_id, lesson_id=lesson.id)
        row.is_correct = answer.choice_index == quizzes[answer.step_id].answer_index
        row.answered_at = answer.answered_at
        rows[answer.step_id] = row
    session.add_all(rows.values())


def _build_responses(
    session: Session, user_id: UUID, progress_rows: Sequence[LessonProgress]
) -> list[LessonProgressResponse]:
    lesson_ids = [progress.lesson_id for progress in progress_rows]
    scores = compute_lesson_scores(session, user_id=user_id, lesson_ids=lesson_ids)
    second_rows = session.execute(
        select(PracticeEvent.lesson_id, func.sum(PracticeEvent.duration_seconds))
        .where(PracticeEvent.user_id == user_id, PracticeEvent.lesson_id.in_(lesson_ids))
        .group_by(PracticeEvent.lesson_id)
    )
    minutes = {lesson_id: int(seconds) // 60 for lesson_id, seconds in second_rows}
    return [
        LessonProgressResponse(
            id=progress.id,
            lesson_id=progress.lesson_id,
            state=progress.state,
            step_index=progress.step_index,
            score=scores.get(progress.lesson_id),
            minutes=minutes.get(progress.lesson_id, 0),
            completed_at=progress.completed_at,
            updated_at=progress.updated_at,
        )
        for progress in progress_rows
    ]
