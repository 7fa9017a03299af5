"""Appends turns to a session. Callers hold lock_user."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy.orm import Session

from hanaseba.conversations.models import ConversationSession, Turn
from hanaseba.conversations.schemas import TurnRequest
from hanaseba.dialogue.partner import MAX_TURN_COUNT, PartnerReply, TurnRole
from hanaseba.grammar.checker import TextCheck
from hanaseba.japanese.annotated_text import AnnotatedText
from hanaseba.japanese.annotation import annotate_text
from hanaseba.media.clips import ClipSpec, build_line, register_private_clip
from hanaseba.media.schemas import Line

# The rate at which the app plays slow audio.
SLOW_SPEED = 0.7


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
    spec = ClipSpec(reply.jp, reply.reading, voice=conversation.voice, speed=speed)
    line = _create_line(session, conversation, spec, reply.en)
    turn = Turn(
        id=uuid4(),
        role=TurnRole.AI,
        jp=reply.jp,
        text=AnnotatedText.model_validate(dict(line)),
        en=reply.en,
        audio_key=line.audio_key,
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
    """Every clip is private, because the partner repeats what the learner said."""
    clip = register_private_clip(session, spec, user_id=conversation.user_id)
    return build_line(spec, clip, meaning=meaning)
