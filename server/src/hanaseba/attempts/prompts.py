"""What an attempt answers: a lesson step, a sentence to practise, or nothing (free speech)."""

from itertools import chain
from uuid import NAMESPACE_OID, uuid5

from sqlalchemy.orm import Session

from hanaseba.attempts.schemas import AttemptRequest, Prompt
from hanaseba.billing.access import Access
from hanaseba.catalogue.models import Lesson
from hanaseba.catalogue.schemas import SpeakStep
from hanaseba.catalogue.service import get_lesson
from hanaseba.catalogue.step_lines import list_step_lines
from hanaseba.conversations.queries import (
    get_conversation,
    list_correction_scopes,
    list_current_hints,
)
from hanaseba.errors import NotFoundError
from hanaseba.media.models import AudioClip
from hanaseba.media.private_lines import create_private_line
from hanaseba.media.schemas import Line
from hanaseba.media.scopes import SUBSCRIPTION_SCOPE, AccessScope, get_lesson_scope
from hanaseba.speech.analysis import SpeechTarget


def resolve_prompt(session: Session, *, access: Access, request: AttemptRequest) -> Prompt:
    lesson = get_lesson(session, lesson_id=request.lesson_id) if request.lesson_id else None
    if lesson and request.step_id:
        return _build_step_prompt(lesson, request)
    if request.target_text is None:
        return _build_free_speech_prompt(session, access, request)
    if lesson and (line := _find_lesson_line(lesson, request.target_text)):
        return _build_practice_prompt(session, line, get_lesson_scope(lesson.id), request)
    line = create_private_line(
        session,
        user_id=access.user_id,
        text=request.target_text,
        reading=request.target_reading,
        meaning=request.target_meaning,
    )
    # Practising a correction is free if the conversation that it comes from is.
    scopes = list_correction_scopes(session, user_id=access.user_id, text=request.target_text)
    scope = next(filter(access.is_free, scopes), SUBSCRIPTION_SCOPE)
    return _build_practice_prompt(session, line, scope, request)


def _build_free_speech_prompt(session: Session, access: Access, request: AttemptRequest) -> Prompt:
    if request.session_id is None:
        return Prompt(scope=SUBSCRIPTION_SCOPE, speech_register=request.speech_register)
    conversation = get_conversation(session, user_id=access.user_id, session_id=request.session_id)
    return Prompt(
        scope=conversation.scope,
        expected_replies=[hint.text for hint in list_current_hints(session, conversation)],
        speech_register=conversation.register,
    )


def _build_step_prompt(lesson: Lesson, request: AttemptRequest) -> Prompt:
    step = next((step for step in lesson.steps if step.id == request.step_id), None)
    if not isinstance(step, SpeakStep):
        raise NotFoundError("That step is no longer in this lesson.")
    return Prompt(
        id=step.id,
        scope=get_lesson_scope(lesson.id),
        answers=step.answers,
        targets=lesson.speech_targets[step.id],
        is_open_ended=step.mode == "respond",
        speech_register=lesson.register,
    )


def _find_lesson_line(lesson: Lesson, text: str) -> Line | None:
    vocabulary_lines = (line for item in lesson.vocabulary for line in (item.line, item.example))
    lines = chain(vocabulary_lines, list_step_lines(lesson.steps))
    return next((line for line in lines if line.text == text), None)


def _build_practice_prompt(
    session: Session, line: Line, scope: AccessScope, request: AttemptRequest
) -> Prompt:
    # The clip has the reading and accent as authored; the line's reading may be a prediction.
    clip = session.get_one(AudioClip, line.audio_key)
    return Prompt(
        id=uuid5(NAMESPACE_OID, line.text),
        scope=scope,
        answers=[line],
        targets=[SpeechTarget(text=line.text, reading=clip.reading, accent=clip.accent)],
        speech_register=request.speech_register,
    )
