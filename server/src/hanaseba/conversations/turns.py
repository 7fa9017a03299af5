"""Appends turns to a session. Callers hold lock_user.

Every clip is private, because the partner repeats what the learner said.
"""

import re
from datetime import datetime
from uuid import uuid4

from sqlalchemy.orm import Session

from hanaseba.conversations.models import ConversationSession, Turn
from hanaseba.conversations.schemas import TurnRequest
from hanaseba.dialogue.partner import MAX_TURN_COUNT, PartnerReply, TurnRole
from hanaseba.grammar.checker import TextCheck
from hanaseba.japanese.annotated_text import AnnotatedText
from hanaseba.japanese.annotation import annotate_text
from hanaseba.japanese.kana import extract_kana
from hanaseba.media.clips import ClipSpec, build_line, register_private_clip
from hanaseba.media.schemas import Line

# The rate at which the app plays slow audio.
SLOW_SPEED = 0.7
_SENTENCE_BOUNDARY = re.compile(r"(?<=[。！？!?])(?![。！？!?」』）)])")


def append_learner_turn(
    session: Session,
    conversation: ConversationSession,
    *,
    request: TurnRequest,
    text_check: TextCheck,
    now: datetime,
) -> None:
    turn = Turn(
        id=request.id,
        role=TurnRole.USER,
        jp=request.jp,
        text=annotate_text(request.jp),
        attempt_id=request.attempt_id,
        issues=text_check.issues,
    )
    if text_check.issues:
        turn.correction = text_check.correction
        turn.correction_line = _create_line(session, conversation, ClipSpec(turn.correction), None)
    _append_turn(session, conversation, turn, now)
    if conversation.turn_count >= MAX_TURN_COUNT:
        conversation.end(now)


def append_partner_turn(
    session: Session, conversation: ConversationSession, *, reply: PartnerReply, now: datetime
) -> None:
    speed = SLOW_SPEED if reply.is_slow else 1.0
    specs = [
        ClipSpec(jp, reading, voice=conversation.voice, speed=speed)
        for jp, reading in split_sentences(reply.jp, reply.reading)
    ]
    turn = Turn(
        id=uuid4(),
        role=TurnRole.AI,
        jp=reply.jp,
        text=_annotate_reply(reply),
        en=reply.en,
        audio_keys=[
            register_private_clip(session, spec, user_id=conversation.user_id).key for spec in specs
        ],
        hints=[
            _create_line(session, conversation, ClipSpec(hint.jp, hint.reading), hint.en)
            for hint in reply.hints
        ],
    )
    _append_turn(session, conversation, turn, now)
    conversation.partner_state = reply.state
    conversation.goals = [
        goal.model_copy(update={"is_completed": True})
        if goal.slug in reply.completed_goals
        else goal
        for goal in conversation.goals
    ]
    conversation.completed_goal_count = sum(goal.is_completed for goal in conversation.goals)
    if reply.is_over:
        conversation.end(now)


def split_sentences(jp: str, reading: str) -> list[tuple[str, str]]:
    """Return the text and reading of each sentence that has something to pronounce.

    Synthesis time grows with length, so the first sentence plays while the others are rendered.
    """
    return [pair for pair in _pair_sentences(jp, reading) if extract_kana(pair[1])]


def _pair_sentences(jp: str, reading: str) -> list[tuple[str, str]]:
    sentences, readings = _SENTENCE_BOUNDARY.split(jp), _SENTENCE_BOUNDARY.split(reading)
    if len(sentences) != len(readings):
        return [(jp, reading)]
    return [pair for pair in zip(sentences, readings, strict=True) if pair[0]]


def _annotate_reply(reply: PartnerReply) -> AnnotatedText:
    """Annotate each sentence alone, because one that is an English gloss has no reading."""
    sentences = [
        annotate_text(jp, reading if extract_kana(reading) else None)
        for jp, reading in _pair_sentences(reply.jp, reply.reading)
    ]
    return AnnotatedText(
        text=reply.jp,
        reading=reply.reading,
        romaji=" ".join(sentence.romaji for sentence in sentences),
        phrases=[phrase for sentence in sentences for phrase in sentence.phrases],
    )


def _append_turn(
    session: Session, conversation: ConversationSession, turn: Turn, now: datetime
) -> None:
    turn.user_id = conversation.user_id
    turn.session_id = conversation.id
    turn.turn_index = conversation.turn_count
    turn.created_at = conversation.updated_at = now
    conversation.turn_count += 1
    session.add(turn)


def _create_line(
    session: Session, conversation: ConversationSession, spec: ClipSpec, meaning: str | None
) -> Line:
    clip = register_private_clip(session, spec, user_id=conversation.user_id)
    return build_line(spec, clip, meaning=meaning)
