import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from hanaseba.accounts import sessions
from hanaseba.dependencies import AppServices
from hanaseba.errors import AuthenticationError
from hanaseba.events.schemas import ReadyEvent, SocketAuthentication
from hanaseba.events.subscriber import EventSubscriber
from hanaseba.services import Services

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, services: AppServices) -> None:
    """The token comes in the first message, not the URL, to keep it out of logs."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            access_token = await receive_access_token(websocket)
            await forward_events(websocket, services, access_token)
        except (AuthenticationError, TimeoutError, ValidationError):
            await websocket.close(UNAUTHENTICATED_CLOSE_CODE)


async def receive_access_token(websocket: WebSocket) -> str:
    message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return SocketAuthentication.model_validate_json(message.get("text") or "").access_token


def authenticate_socket(services: Services, access_token: str) -> UUID:
    with services.session_factory() as session:
        return sessions.authenticate_access_token(
            session, services.settings, access_token=access_token
        ).user_id


def is_session_active(services: Services, session_id: UUID) -> bool:
    return False


async def forward_events(websocket: WebSocket, services: Services, access_token: str) -> None:
    pass
