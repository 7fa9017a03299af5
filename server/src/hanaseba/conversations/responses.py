"""Builds what the app reads: lists, whole sessions and summaries."""

from collections.abc import Sequence

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session, defer

from hanaseba.billing.access import Access
from hanaseba.conversations.models import ConversationSession, Turn
from hanaseba.conversations.queries import list_turns
from hanaseba.conversations.schemas import (
    SessionOverview,
    SessionPage,
    SessionResponse,
    SessionState,
    SummaryCorrection,
    SummaryResponse,
    TurnResponse,
)
from hanaseba.dialogue.partner import TurnRole
from hanaseba.japanese.kana import extract_kana
from hanaseba.media.schemas import Line
from hanaseba.services import Services

MAX_PHRASE_COUNT = 5


def list_sessions(
    session: Session, *, access: Access, state: SessionState | None, limit: int, offset: int
) -> SessionPage:
    """A session that ended before the learner replied is left out."""
    conditions = [
        ConversationSession.user_id == access.user_id,
        or_(ConversationSession.state == SessionState.ACTIVE, ConversationSession.turn_count > 1),
    ]
    if state:
        conditions.append(ConversationSession.state == state)
    conversations = session.scalars(
        select(ConversationSession)
        .where(*conditions)
        .order_by(ConversationSession.updated_at.desc(), ConversationSession.id.desc())
        .limit(limit)
        .offset(offset)
    )
    return SessionPage(
        items=[_build_overview(conversation, access) for conversation in conversations],
        total_count=session.scalars(select(func.count()).where(*conditions)).one(),
    )


def build_session_response(
    session: Session, services: Services, access: Access, conversation: ConversationSession
) -> SessionResponse:
    turns = list_turns(session, conversation, defer(Turn.hints))
    # A concurrent request may have added turns since the session's row was read.
    turns = turns[: conversation.turn_count]
    return SessionResponse(
        **dict(_build_overview(conversation, access)),
        is_scripted=services.partner.is_scripted,
        turns=[TurnResponse.model_validate(turn) for turn in turns],
        hints=turns[-1].hints if conversation.state is SessionState.ACTIVE else [],
    )


def build_summary(session: Session, conversation: ConversationSession) -> SummaryResponse:
    turns = list_turns(session, conversation)
    replies = [turn for turn in turns if turn.role is TurnRole.USER]
    corrections = {
        turn.correction: SummaryCorrection(
            jp=turn.jp, issues=turn.issues, line=turn.correction_line
        )
        for turn in replies
        if turn.correction_line
    }
    return SummaryResponse(
        reply_count=len(replies),
        spoken_count=sum(turn.attempt_id is not None for turn in replies),
        clean_count=sum(turn.is_checked and not turn.issues for turn in replies),
        corrections=list(corrections.values()),
        phrases=_select_phrases(turns),
    )


def _build_overview(conversation: ConversationSession, access: Access) -> SessionOverview:
    return SessionOverview(
        id=conversation.id,
        user_id=conversation.user_id,
        scenario=conversation.scenario,
        title=conversation.title,
        description=conversation.description,
        speech_register=conversation.register,
        colour=conversation.colour,
        cover_kanji=conversation.cover_kanji,
        state=conversation.state,
        goals=conversation.goals,
        turn_count=conversation.turn_count,
        requires_subscription=not access.is_free(conversation.scope),
        started_at=conversation.started_at,
        ended_at=conversation.ended_at,
    )


def _select_phrases(turns: Sequence[Turn]) -> list[Line]:
    """Take the longest unused hint of each turn; the shortest are often a bare yes or no."""
    used_readings = {extract_kana(turn.reading) for turn in turns if turn.role is TurnRole.USER}
    phrases: dict[str, Line] = {}
    for turn in turns:
        unused_hints = [
            hint for hint in turn.hints if extract_kana(hint.reading) not in used_readings
        ]
        if unused_hints:
            hint = max(unused_hints, key=lambda hint: len(hint.reading))
            phrases[hint.text] = hint
    return list(phrases.values())[:MAX_PHRASE_COUNT]
