"""Messages on the /events WebSocket."""

from typing import Literal

from pydantic import BaseModel, Field, RootModel

from hanaseba.attempts.schemas import AttemptResponse
from hanaseba.schemas import ApiModel


class SocketAuthentication(ApiModel):
    """The client's first and only message."""

    access_token: str = Field(max_length=1024)


class ReadyEvent(ApiModel):
    """No earlier event is replayed, so the client fetches its pending attempts on receiving it."""

    type: Literal["ready"] = "ready"


class AttemptEvent(ApiModel):
    type: Literal["attempt"] = "attempt"
    attempt: AttemptResponse


class ServerEvent(RootModel[ReadyEvent | AttemptEvent]):
    root: ReadyEvent | AttemptEvent = Field(discriminator="type")


SOCKET_MESSAGE_MODELS: list[type[BaseModel]] = [SocketAuthentication, ServerEvent]
