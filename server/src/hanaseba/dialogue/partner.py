"""The interface that both conversation partners implement."""

from dataclasses import dataclass, field
from enum import StrEnum
from typing import Protocol

from pydantic import JsonValue

from hanaseba.issues import Issue
from hanaseba.japanese.level import Level
from hanaseba.japanese.register import Register

FREE_CHAT_SLUG = "free_chat"
# Counts the turns of both roles. The partner opens, so its turns are the odd ones.
MAX_TURN_COUNT = 40
# In Unicode code points.
MAX_TURN_LENGTH = 300


class PartnerError(Exception):
    """The partner produced no reply. The same request can be sent again."""


class PartnerBusyError(PartnerError):
    """The model server answered 429 or 503."""


class PartnerTimeoutError(PartnerError):
    """The model server did not answer within the timeout."""


class TurnRole(StrEnum):
    USER = "user"
    AI = "ai"


@dataclass(frozen=True)
class HistoryTurn:
    role: TurnRole
    jp: str


@dataclass(frozen=True)
class SessionSettings:
    scenario_slug: str
    """A scenario's slug, or FREE_CHAT_SLUG."""
    register: Register
    level: Level
    topic_slug: str | None = None
    """The first topic of a free chat. Required when scenario_slug is FREE_CHAT_SLUG."""
    seed: int = 0
    """Varies the wording and the order of topics. Constant within a session."""


@dataclass(frozen=True)
class PartnerRequest:
    settings: SessionSettings
    history: tuple[HistoryTurn, ...] = ()
    """Empty for the opening; otherwise it ends with the learner's turn to answer."""
    due_words: tuple[str, ...] = ()
    state: dict[str, JsonValue] = field(default_factory=dict)
    """The state of the previous reply; empty for the opening."""

    @property
    def should_wind_up(self) -> bool:
        """Whether the reply is the partner's last turn under MAX_TURN_COUNT."""
        return len(self.history) + 1 >= MAX_TURN_COUNT - 1


@dataclass(frozen=True)
class Hint:
    jp: str
    reading: str
    en: str


@dataclass(frozen=True)
class PartnerReply:
    jp: str
    reading: str
    en: str | None
    """None if the translation has to be requested with translate_text."""
    is_slow: bool
    """Whether the learner asked to hear this turn slowly."""
    hints: tuple[Hint, ...]
    completed_goals: tuple[str, ...]
    """Slugs of all the goals completed so far in the session."""
    issues: tuple[Issue, ...]
    """Corrections of the learner's last turn, in addition to the grammar checker's."""
    is_over: bool
    """Whether no further turn is expected. False for the wind-up, which the learner answers."""
    state: dict[str, JsonValue]


class ConversationPartner(Protocol):
    """Keeps nothing between calls and is thread-safe. Both methods raise PartnerError."""

    @property
    def is_scripted(self) -> bool: ...

    def generate_reply(self, request: PartnerRequest) -> PartnerReply: ...

    def translate_text(self, jp: str) -> str:
        """Return the English for a reply whose en is None."""
        ...
