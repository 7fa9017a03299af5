"""Made-up practice, so that Progress and the weak-spot round have something to show."""

from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from hanaseba.attempts.models import SpeechAttempt
from hanaseba.attempts.prompts import resolve_prompt
from hanaseba.attempts.schemas import AttemptOutcome, AttemptRequest, AttemptResult, Prompt
from hanaseba.billing.access import Access, load_access
from hanaseba.catalogue.models import Lesson, Unit
from hanaseba.catalogue.schemas import SpeakStep
from hanaseba.issues import Issue, IssueType
from hanaseba.media.storage import generate_media_key
from hanaseba.progress.lessons import save_progress
from hanaseba.progress.practice import record_practice_events
from hanaseba.progress.schemas import (
    LessonState,
    PracticeEventRequest,
    PracticeEventType,
    ProgressRequest,
)

# One lesson on each of these days before today: a growing habit that ends in a 4-day streak.
LESSON_DAY_OFFSETS = (36, 30, 27, 22, 19, 16, 13, 11, 9, 4, 3, 2, 1)
# A sentence whose reading has the kana can lose it: kana, issue type, issue code, note.
DROPPED_KANA = (
    ("っ", IssueType.PRONUNCIATION, "geminate", "Hold a silent beat for the small っ."),
    ("ん", IssueType.PRONUNCIATION, "moraic_nasal", "Give ん a whole beat."),
    ("ー", IssueType.PRONUNCIATION, "long_vowel", "Hold this vowel for two beats."),
    ("を", IssueType.GRAMMAR, "particle", "Keep the particle を."),
)
MISTAKE_PROBABILITY = 0.6


def add_history(session: Session, *, user_id: UUID) -> None:
    """The learner must be entitled. The attempts have no audio files."""
    access = load_access(session, user_id=user_id)
    random = Random(0)
    lessons = session.scalars(
        select(Lesson).join(Unit).where(~Lesson.is_retired).order_by(Unit.order, Lesson.order)
    ).all()
    events = []
    for lesson, day_offset in zip(lessons, LESSON_DAY_OFFSETS, strict=False):
        time = access.now - timedelta(days=day_offset)
        session.add_all(build_lesson_attempts(session, access, lesson, time, random))
        request = ProgressRequest(
            lesson_id=lesson.id,
            state=LessonState.COMPLETED,
            step_index=lesson.step_count,
            updated_at=time,
        )
        save_progress(session, access=access, request=request)
        events.append(
            PracticeEventRequest(
                id=uuid4(),
                event_type=PracticeEventType.STEP,
                duration_seconds=random.randint(8, 16) * 60,
                occurred_at=time,
                lesson_id=lesson.id,
            )
        )
    record_practice_events(session, user_id=user_id, events=events)


def build_lesson_attempts(
    session: Session, access: Access, lesson: Lesson, time: datetime, random: Random
) -> list[SpeechAttempt]:
    attempts = []
    for step in lesson.steps:
        if not isinstance(step, SpeakStep):
            continue
        request = AttemptRequest(
            id=uuid4(), audio_key=generate_media_key(), lesson_id=lesson.id, step_id=step.id
        )
        prompt = resolve_prompt(session, access=access, request=request)
        attempt = SpeechAttempt(
            **request.model_dump(
                by_alias=False, include={"id", "audio_key", "lesson_id", "step_id"}
            ),
            user_id=access.user_id,
            prompt=prompt,
            prompt_id=prompt.id,
            created_at=time,
        )
        attempt.finish(_build_result(prompt, random))
        attempts.append(attempt)
    return attempts


def _build_result(prompt: Prompt, random: Random) -> AttemptResult:
    line = prompt.answers[0]
    issues = [
        Issue(
            type=issue_type,
            issue_code=issue_code,
            span=line.reading.replace(kana, "", 1),
            suggestion=line.reading,
            note=note,
            start_offset=0,
            end_offset=len(line.text),
        )
        for kana, issue_type, issue_code, note in DROPPED_KANA
        if kana in line.reading and random.random() < MISTAKE_PROBABILITY
    ]
    return AttemptResult(
        outcome=AttemptOutcome.MATCHED,
        transcript=issues[0].span if issues else line.text,
        score=random.randint(85, 100) - 15 * len(issues),
        issues=issues,
        target_index=0,
    )
