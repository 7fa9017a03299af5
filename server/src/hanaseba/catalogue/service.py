"""Reading the published course."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hanaseba.billing.access import Access, can_try_lesson
from hanaseba.catalogue.models import Lesson, Phrase, Unit, VocabItem
from hanaseba.catalogue.schemas import LessonHeader, LessonSummary, UnitHeader, UnitResponse
from hanaseba.errors import NotFoundError
from hanaseba.media.scopes import get_lesson_scope
from hanaseba.speech.analysis import SpeechTarget


def list_units(session: Session, *, access: Access) -> list[UnitResponse]:
    summaries: defaultdict[UUID, list[LessonSummary]] = defaultdict(list)
    for lesson in session.scalars(select(Lesson).where(~Lesson.is_retired).order_by(Lesson.order)):
        summaries[lesson.unit_id].append(_summarise_lesson(lesson, access))
    return [
        UnitResponse(**dict(UnitHeader.model_validate(unit)), lessons=summaries[unit.id])
        for unit in session.scalars(select(Unit).where(~Unit.is_retired).order_by(Unit.order))
    ]


def get_lesson(session: Session, *, lesson_id: UUID) -> Lesson:
    """Return the lesson even if it is retired, so that queued work on it still syncs."""
    lesson = session.get(Lesson, lesson_id)
    if lesson is None:
        raise NotFoundError("We couldn't find that lesson.")
    return lesson


def list_course_texts(session: Session) -> list[SpeechTarget]:
    """Return what the course teaches learners to say, for the transcriber's lexicon."""
    words = session.execute(select(VocabItem.word, VocabItem.reading).where(~VocabItem.is_retired))
    phrases = session.execute(select(Phrase.jp, Phrase.reading).where(~Phrase.is_retired))
    texts = [SpeechTarget(text=text, reading=reading) for text, reading in [*words, *phrases]]
    for targets in session.scalars(select(Lesson.speech_targets).where(~Lesson.is_retired)):
        texts += [target for step_targets in targets.values() for target in step_targets]
    return texts


def _summarise_lesson(lesson: Lesson, access: Access) -> LessonSummary:
    scope = get_lesson_scope(lesson.id)
    is_locked = not access.can_open(scope)
    return LessonSummary(
        **dict(LessonHeader.model_validate(lesson)),
        step_count=lesson.step_count,
        headline=lesson.headline,
        download_bytes=lesson.download_bytes,
        requires_subscription=not access.is_free(scope),
        is_locked=is_locked,
        can_try_free=is_locked and can_try_lesson(lesson),
    )
