from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hanaseba.accounts.dependencies import CurrentUserId
from hanaseba.billing.dependencies import CurrentAccess
from hanaseba.conversations import responses, scenarios, service
from hanaseba.conversations.queries import get_conversation
from hanaseba.conversations.schemas import (
    ScenarioCatalogue,
    SessionPage,
    SessionRequest,
    SessionResponse,
    SessionState,
    SummaryResponse,
    TranslationResponse,
    TurnRequest,
)
from hanaseba.dependencies import AppServices, DatabaseSession
from hanaseba.fields import PageOffset, TimezoneName

router = APIRouter(tags=["conversations"])


@router.get("/scenarios")
def list_scenarios(
    access: CurrentAccess,
    session: DatabaseSession,
    services: AppServices,
    timezone: TimezoneName | None = None,
) -> ScenarioCatalogue:
    """The time zone, by default the profile's, decides the topic of the day."""
    return scenarios.list_scenarios(session, services, access=access, timezone=timezone)


@router.get("/sessions")
def list_sessions(
    access: CurrentAccess,
    session: DatabaseSession,
    state: SessionState | None = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 50,
    offset: PageOffset = 0,
) -> SessionPage:
    return responses.list_sessions(session, access=access, state=state, limit=limit, offset=offset)


@router.post("/sessions", status_code=201)
def create_session(
    body: SessionRequest, access: CurrentAccess, session: DatabaseSession, services: AppServices
) -> SessionResponse:
    """The partner opens. An active session of the same scenario is ended."""
    conversation = service.start_conversation(session, services, access=access, request=body)
    return responses.build_session_response(session, services, access, conversation)


@router.get("/sessions/{session_id}")
def get_session(
    session_id: UUID, access: CurrentAccess, session: DatabaseSession, services: AppServices
) -> SessionResponse:
    conversation = get_conversation(session, user_id=access.user_id, session_id=session_id)
    return responses.build_session_response(session, services, access, conversation)


@router.post("/sessions/{session_id}/turns", status_code=201)
def create_turn(
    session_id: UUID,
    body: TurnRequest,
    access: CurrentAccess,
    session: DatabaseSession,
    services: AppServices,
) -> SessionResponse:
    """Returns the session with the corrected turn and, except after turn 40, the reply."""
    conversation = service.add_turn(
        session, services, access=access, session_id=session_id, request=body
    )
    return responses.build_session_response(session, services, access, conversation)


@router.post("/sessions/{session_id}/turns/{turn_id}/translation")
def translate_turn(
    session_id: UUID,
    turn_id: UUID,
    access: CurrentAccess,
    session: DatabaseSession,
    services: AppServices,
) -> TranslationResponse:
    """Generates the translation on its first request, and stores it."""
    en = service.translate_turn(
        session, services, access=access, session_id=session_id, turn_id=turn_id
    )
    return TranslationResponse(en=en)


@router.post("/sessions/{session_id}/end")
def end_session(
    session_id: UUID, access: CurrentAccess, session: DatabaseSession, services: AppServices
) -> SessionResponse:
    conversation = service.end_conversation(session, user_id=access.user_id, session_id=session_id)
    return responses.build_session_response(session, services, access, conversation)


@router.get("/sessions/{session_id}/summary")
def get_session_summary(
    session_id: UUID, user_id: CurrentUserId, session: DatabaseSession
) -> SummaryResponse:
    conversation = get_conversation(session, user_id=user_id, session_id=session_id)
    return responses.build_summary(session, conversation)
