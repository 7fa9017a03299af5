"""A short speaking round: the learner's missed sentences, then similar ones from the course."""

import random
from collections.abc import Iterable, Iterator, Sequence
from itertools import islice
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from hanaseba.accounts.users import lock_user
from hanaseba.attempts.models import SpeechAttempt
from hanaseba.billing.access import Access
from hanaseba.catalogue.models import Lesson, Unit
from hanaseba.catalogue.step_lines import list_step_lines
from hanaseba.conversations.models import ConversationSession, Turn
from hanaseba.insights.mistakes import select_recent_attempts, select_recent_corrections
from hanaseba.insights.patterns import LinePredicate, create_line_predicate
from hanaseba.insights.schemas import RoundLine, RoundResponse
from hanaseba.insights.topics import get_issue_tip, get_issue_title
from hanaseba.issues import Issue
from hanaseba.media.private_lines import create_private_line
from hanaseba.media.schemas import Line
from hanaseba.media.scopes import SUBSCRIPTION_SCOPE, get_lesson_scope
from hanaseba.progress.models import LessonProgress

# About three minutes, with a second try at some sentences.
ROUND_LINE_COUNT = 6
# The rest of a round on one issue is new sentences, so that the skill carries over.
MAX_ISSUE_MISSED_COUNT = 3
# Sentences are drawn from this many candidates, so that two rounds differ.
CANDIDATE_COUNT = 18
LESSON_BATCH_SIZE = 6
# A recording too far from its target can have a low score and no issue.
WEAK_SCORE = 70
DAILY_ROUND_TITLE = "Your daily round"


def create_round(session: Session, *, access: Access, issue_code: str | None) -> RoundResponse:
    """Holds only sentences that access allows the learner to practise."""
    lock_user(session, user_id=access.user_id)
    missed_count = MAX_ISSUE_MISSED_COUNT if issue_code else ROUND_LINE_COUNT
    attempts = _list_missed_attempts(session, access, issue_code)
    missed_lines = [
        _build_attempt_line(session, access, attempt) for attempt in attempts[:missed_count]
    ]
    missed_lines += _list_correction_lines(session, access, issue_code)
    lines = _remove_duplicates(filter(None, missed_lines))[:missed_count]
    is_relevant = create_line_predicate(issue_code, attempts) if issue_code else lambda _: True
    course_lines = _list_course_lines(session, access, is_relevant)
    random.shuffle(course_lines)
    lines = _remove_duplicates(lines + course_lines)[:ROUND_LINE_COUNT]
    if not lines:
        access.require_content(SUBSCRIPTION_SCOPE)
    return RoundResponse(
        title=get_issue_title(issue_code) if issue_code else DAILY_ROUND_TITLE,
        tip=get_issue_tip(issue_code) if issue_code else None,
        lines=lines,
    )


def _has_issue(issues: Sequence[Issue], issue_code: str | None) -> bool:
    return any(issue_code in (None, issue.issue_code) for issue in issues)


def _list_missed_attempts(
    session: Session, access: Access, issue_code: str | None
) -> list[SpeechAttempt]:
    """Return the latest miss of up to CANDIDATE_COUNT sentences.

    Those not yet put right come first, then the most recent.
    """
    rows = session.execute(
        select_recent_attempts(access.user_id, access.now)
        .with_only_columns(SpeechAttempt.id, SpeechAttempt.target_text)
        .add_columns(SpeechAttempt.issues, SpeechAttempt.score)
        .where(SpeechAttempt.score.is_not(None), SpeechAttempt.target_text.is_not(None))
        .order_by(SpeechAttempt.created_at.desc())
    ).all()
    latest_ids = {text: attempt_id for attempt_id, text, *_ in reversed(rows)}
    missed_ids: dict[str | None, UUID] = {}
    for attempt_id, text, issues, score in rows:
        if _has_issue(issues, issue_code) or (issue_code is None and score < WEAK_SCORE):
            missed_ids.setdefault(text, attempt_id)
    texts = sorted(missed_ids, key=lambda text: missed_ids[text] != latest_ids[text])
    attempts = _load_attempts(session, [missed_ids[text] for text in texts])
    open_attempts = (attempt for attempt in attempts if access.can_open(attempt.prompt.scope))
    return list(islice(open_attempts, CANDIDATE_COUNT))


def _load_attempts(session: Session, attempt_ids: Sequence[UUID]) -> Iterator[SpeechAttempt]:
    """In batches, because parsing a month's prompts and results would take most of the request."""
    for index in range(0, len(attempt_ids), CANDIDATE_COUNT):
        batch_ids = attempt_ids[index : index + CANDIDATE_COUNT]
        batch = session.scalars(select(SpeechAttempt).where(SpeechAttempt.id.in_(batch_ids)))
        yield from sorted(batch, key=lambda attempt: batch_ids.index(attempt.id))


def _build_attempt_line(
    session: Session, access: Access, attempt: SpeechAttempt
) -> RoundLine | None:
    correction = attempt.result.correction
    if correction and correction.text != attempt.target_text and access.is_entitled:
        line = create_private_line(
            session, user_id=access.user_id, text=correction.text, reading=None, meaning=None
        )
        return _build_line(line, None, was_missed=True)
    target = attempt.target
    return _build_line(target, attempt.lesson_id, was_missed=True) if target else None


def _list_correction_lines(
    session: Session, access: Access, issue_code: str | None
) -> list[RoundLine]:
    rows = session.execute(
        select_recent_corrections(access.user_id, access.now)
        .with_only_columns(Turn.issues, Turn.correction_line)
        .add_columns(ConversationSession)
        .order_by(Turn.created_at.desc())
    )
    return [
        _build_line(line, None, was_missed=True)
        for issues, line, conversation in rows
        if line and _has_issue(issues, issue_code) and access.can_open(conversation.scope)
    ]


def _list_course_lines(
    session: Session, access: Access, is_relevant: LinePredicate
) -> list[RoundLine]:
    """Search the most recently studied lessons first, then the others in course order."""
    is_learners_progress = and_(
        LessonProgress.lesson_id == Lesson.id, LessonProgress.user_id == access.user_id
    )
    ordered_ids = session.scalars(
        select(Lesson.id)
        .join(Unit)
        .outerjoin(LessonProgress, is_learners_progress)
        .where(~Lesson.is_retired)
        .order_by(LessonProgress.updated_at.desc(), Unit.order, Lesson.order)
    )
    lesson_ids = [value for value in ordered_ids if access.can_open(get_lesson_scope(value))]
    lines: list[RoundLine] = []
    # Batches keep a common pattern from loading and parsing the whole course.
    for index in range(0, len(lesson_ids), LESSON_BATCH_SIZE):
        batch_ids = lesson_ids[index : index + LESSON_BATCH_SIZE]
        query = select(Lesson.id, Lesson.steps).where(Lesson.id.in_(batch_ids))
        steps_by_lesson = dict(session.execute(query).all())
        for lesson_id in batch_ids:
            relevant_lines = filter(is_relevant, list_step_lines(steps_by_lesson[lesson_id]))
            lines += [_build_line(line, lesson_id, was_missed=False) for line in relevant_lines]
            if len(lines) >= CANDIDATE_COUNT:
                return lines
    return lines


def _build_line(line: Line, lesson_id: UUID | None, *, was_missed: bool) -> RoundLine:
    return RoundLine(**dict(line), lesson_id=lesson_id, was_missed=was_missed)


def _remove_duplicates(lines: Iterable[RoundLine]) -> list[RoundLine]:
    lines_by_text: dict[str, RoundLine] = {}
    for line in lines:
        lines_by_text.setdefault(line.text, line)
    return list(lines_by_text.values())
