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


async def forward_events(websocket: WebSocket, services: Services, access_token: str) -> None:
    """Return when the client disconnects or sends anything further."""
    user_id = await run_in_threadpool(authenticate_socket, services, access_token)
    subscriber: EventSubscriber = websocket.app.state.event_subscriber
    with subscriber.open_queue(user_id) as queue:

        async def send_events() -> None:
            await subscriber.wait_until_subscribed()
            await websocket.send_text(ReadyEvent().model_dump_json())
            while True:
                event = await queue.get()
                # The token may have expired, or its session ended, since the socket opened.
                await run_in_threadpool(authenticate_socket, services, access_token)
                await websocket.send_text(event)

        tasks = [asyncio.create_task(send_events()), asyncio.create_task(websocket.receive())]
        try:
            finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
            finished_tasks.pop().result()
        finally:
            for task in tasks:
                task.cancel()
