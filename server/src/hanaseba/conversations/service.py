"""Starts, continues and ends sessions.

The partner is called before lock_user, and the session is read again under the lock. A request
that another one overtook therefore stores nothing.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, load_only

from hanaseba.accounts.users import lock_user
from hanaseba.attempts.service import consume_analysis_limit, get_attempt
from hanaseba.billing.access import Access
from hanaseba.clock import get_current_time
from hanaseba.conversations.models import ConversationSession, Turn
from hanaseba.conversations.queries import (
    find_conversation,
    find_turn,
    get_conversation,
    list_turns,
)
from hanaseba.conversations.replies import request_reply, request_translation
from hanaseba.conversations.scenarios import build_conversation, require_script
from hanaseba.conversations.schemas import SessionRequest, SessionState, TurnRequest
from hanaseba.conversations.turns import append_learner_turn, append_partner_turn
from hanaseba.dialogue.corrections import check_turn
from hanaseba.dialogue.partner import MAX_TURN_COUNT, HistoryTurn, PartnerReply, TurnRole
from hanaseba.errors import ConflictError, NotFoundError
from hanaseba.progress.practice import record_practice_events
from hanaseba.progress.schemas import PracticeEventRequest, PracticeEventType
from hanaseba.services import Services

# As in the app's practice timer, time beyond this counts as idle.
MAX_TURN_SECONDS = 120


def start_conversation(
    session: Session, services: Services, *, access: Access, request: SessionRequest
) -> ConversationSession:
    """Start a session, and end the learner's active session of the same scenario."""
    user_id = access.user_id
    if stored := find_conversation(session, user_id=user_id, session_id=request.id):
        return stored
    conversation = build_conversation(
        session, services.dialogue_library, access=access, request=request
    )
    access.require_content(conversation.scope)
    consume_analysis_limit(services, user_id=user_id)
    reply = request_reply(session, services.partner, conversation, [])

    lock_user(session, user_id=user_id)
    if stored := find_conversation(session, user_id=user_id, session_id=request.id):
        return stored
    now = get_current_time()
    active_query = select(ConversationSession).filter_by(
        user_id=user_id, scenario=request.scenario, state=SessionState.ACTIVE
    )
    for replaced_conversation in session.scalars(active_query):
        replaced_conversation.end(now)
    conversation.updated_at = now
    session.add(conversation)
    session.flush()
    append_partner_turn(session, conversation, reply=reply, now=now)
    return conversation


def add_turn(
    session: Session, services: Services, *, access: Access, session_id: UUID, request: TurnRequest
) -> ConversationSession:
    """Store the learner's turn, its correction, the reply and the practice time, or nothing."""
    user_id = access.user_id
    conversation = get_conversation(session, user_id=user_id, session_id=session_id)
    turns = list_turns(session, conversation, load_only(Turn.id, Turn.role, Turn.jp))
    if any(turn.id == request.id for turn in turns):
        return get_conversation(session, user_id=user_id, session_id=session_id)
    turn_count = conversation.turn_count
    _validate_turn(session, services, access, conversation, request)
    history = [HistoryTurn(turn.role, turn.jp) for turn in turns[:turn_count]]
    history.append(HistoryTurn(TurnRole.USER, request.jp))
    reply: PartnerReply | None = None
    if len(history) < MAX_TURN_COUNT:
        reply = request_reply(session, services.partner, conversation, history)
    text_check = check_turn(request.jp, conversation.register, reply.issues if reply else ())

    lock_user(session, user_id=user_id)
    conversation = get_conversation(session, user_id=user_id, session_id=session_id)
    if find_turn(session, conversation, turn_id=request.id):
        return conversation
    _require_active(conversation)
    if conversation.turn_count != turn_count:
        raise ConflictError("The conversation has moved on. Read the latest reply first.")
    now = get_current_time()
    _record_practice(session, conversation, request, now)
    append_learner_turn(session, conversation, request=request, text_check=text_check, now=now)
    if reply:
        append_partner_turn(session, conversation, reply=reply, now=now)
    return conversation


def end_conversation(session: Session, *, user_id: UUID, session_id: UUID) -> ConversationSession:
    lock_user(session, user_id=user_id)
    conversation = get_conversation(session, user_id=user_id, session_id=session_id)
    if conversation.state is SessionState.ACTIVE:
        conversation.end(get_current_time())
    return conversation


def translate_turn(
    session: Session, services: Services, *, access: Access, session_id: UUID, turn_id: UUID
) -> str:
    conversation = get_conversation(session, user_id=access.user_id, session_id=session_id)
    turn = find_turn(session, conversation, turn_id=turn_id)
    if turn is None or turn.role is not TurnRole.AI:
        raise NotFoundError("We couldn't find that reply.")
    if turn.en is None:
        access.require_content(conversation.scope)
        consume_analysis_limit(services, user_id=access.user_id)
        en = request_translation(services.partner, turn.jp)
        lock_user(session, user_id=access.user_id)
        turn.en = en
    return turn.en


def _validate_turn(
    session: Session,
    services: Services,
    access: Access,
    conversation: ConversationSession,
    request: TurnRequest,
) -> None:
    _require_active(conversation)
    access.require_content(conversation.scope)
    require_script(services.dialogue_library, conversation)
    if request.attempt_id:
        attempt = get_attempt(session, user_id=access.user_id, attempt_id=request.attempt_id)
        if attempt.session_id != conversation.id:
            raise NotFoundError("That recording belongs to another conversation.")
    consume_analysis_limit(services, user_id=access.user_id)


def _require_active(conversation: ConversationSession) -> None:
    if conversation.turn_count >= MAX_TURN_COUNT:
        raise ConflictError(f"This conversation has reached its {MAX_TURN_COUNT} turns.")
    if conversation.state is SessionState.ENDED:
        raise ConflictError("This conversation has ended.")


def _record_practice(
    session: Session, conversation: ConversationSession, request: TurnRequest, now: datetime
) -> None:
    """Count the time since the partner's last turn."""
    elapsed_seconds = round((now - conversation.updated_at).total_seconds())
    event = PracticeEventRequest(
        id=request.id,
        event_type=PracticeEventType.CONVERSATION_TURN,
        duration_seconds=max(0, min(elapsed_seconds, MAX_TURN_SECONDS)),
        occurred_at=now,
        timezone=request.timezone,
    )
    record_practice_events(session, user_id=conversation.user_id, events=[event])
