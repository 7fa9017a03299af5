"""Reading the published course."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hanaseba.catalogue.models import Lesson, Phrase, VocabItem
from hanaseba.errors import NotFoundError
from hanaseba.speech.analysis import SpeechTarget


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
