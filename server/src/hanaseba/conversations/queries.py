"""Reads of one learner's sessions and turns, which attempts/ also uses."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session
from sqlalchemy.orm.interfaces import ORMOption

from hanaseba.conversations.models import ConversationSession, Turn
from hanaseba.errors import NotFoundError
from hanaseba.media.schemas import Line
from hanaseba.media.scopes import AccessScope


def find_conversation(
    session: Session, *, user_id: UUID, session_id: UUID
) -> ConversationSession | None:
    """Always reads the row, so that a call after lock_user sees concurrent changes."""
    return session.get(ConversationSession, (user_id, session_id), populate_existing=True)


def get_conversation(session: Session, *, user_id: UUID, session_id: UUID) -> ConversationSession:
    conversation = find_conversation(session, user_id=user_id, session_id=session_id)
    if conversation is None:
        raise NotFoundError("We couldn't find that conversation.")
    return conversation


def list_turns(
    session: Session, conversation: ConversationSession, *options: ORMOption
) -> list[Turn]:
    """Parsing the JSON columns is most of the cost, so options should leave out unused ones."""
    query = select(Turn).filter_by(user_id=conversation.user_id, session_id=conversation.id)
    return list(session.scalars(query.options(*options).order_by(Turn.turn_index)))


def find_turn(session: Session, conversation: ConversationSession, *, turn_id: UUID) -> Turn | None:
    return session.scalar(
        select(Turn).filter_by(user_id=conversation.user_id, session_id=conversation.id, id=turn_id)
    )


def list_current_hints(session: Session, conversation: ConversationSession) -> list[Line]:
    last_turn_key = conversation.user_id, conversation.id, conversation.turn_count - 1
    return session.get_one(Turn, last_turn_key).hints


def list_correction_scopes(session: Session, *, user_id: UUID, text: str) -> set[AccessScope]:
    """Return the scopes of the sessions in which a turn was corrected to text."""
    conversations = session.scalars(
        select(ConversationSession)
        .join(Turn)
        .where(ConversationSession.user_id == user_id, Turn.correction == text)
    )
    return {conversation.scope for conversation in conversations}
