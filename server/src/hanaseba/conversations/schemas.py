from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from hanaseba.catalogue.content.models import UnitColour
from hanaseba.dialogue.partner import MAX_TURN_COUNT, MAX_TURN_LENGTH, TurnRole
from hanaseba.fields import TimezoneName
from hanaseba.issues import Issue
from hanaseba.japanese.annotated_text import AnnotatedText
from hanaseba.japanese.level import Level
from hanaseba.japanese.register import Register
from hanaseba.media.schemas import Line
from hanaseba.schemas import ApiModel

MAX_SLUG_LENGTH = 100

Slug = Annotated[str, StringConstraints(max_length=MAX_SLUG_LENGTH)]
TurnText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TURN_LENGTH)
]


class SessionState(StrEnum):
    ACTIVE = "active"
    ENDED = "ended"


class Goal(ApiModel):
    slug: str
    label: str
    is_completed: bool


class TopicResponse(ApiModel):
    slug: str
    title: str


class ScenarioResponse(ApiModel):
    slug: str
    title: str
    description: str
    level: Level
    speech_register: Register = Field(alias="register")
    goal_labels: list[str]
    best_goal_count: int = Field(description="The most goals completed in one session.")
    colour: UnitColour
    cover_kanji: str
    requires_subscription: bool


class FreeChatResponse(ApiModel):
    partner_name: str
    speech_register: Register = Field(alias="register", description="The learner's default.")
    topic_of_day: TopicResponse
    topics: list[TopicResponse]


class ScenarioCatalogue(ApiModel):
    is_scripted: bool = Field(description="Whether the partner is the built-in one.")
    free_chat: FreeChatResponse = Field(description="Always needs a subscription.")
    scenarios: list[ScenarioResponse] = Field(description="The preferred register comes first.")


class SessionRequest(ApiModel):
    id: UUID = Field(description="Made by the client; a repeat returns the stored session.")
    scenario: Slug = Field(description="A scenario's slug, or free_chat.")
    topic: Slug | None = Field(default=None, description="For free chat; by default today's.")
    speech_register: Register | None = Field(
        default=None, alias="register", description="For free chat; a scenario has its own."
    )
    timezone: TimezoneName | None = Field(default=None, description="By default the profile's.")


class TurnRequest(ApiModel):
    id: UUID = Field(description="Made by the client; a repeat adds nothing.")
    jp: TurnText
    attempt_id: UUID | None = Field(default=None, description="The recording of a spoken turn.")
    timezone: TimezoneName | None = Field(default=None, description="By default the profile's.")


class TurnResponse(ApiModel):
    id: UUID
    session_id: UUID
    role: TurnRole
    jp: str
    reading: str
    en: str | None = Field(description="Null for the learner, and until it is requested.")
    text: AnnotatedText
    audio_keys: list[str] = Field(description="One for each sentence of a partner's turn.")
    is_checked: bool = Field(description="True for a learner's turn that contains Japanese.")
    issues: list[Issue]
    correction: str | None = Field(description="Null if there are no issues.")
    correction_line: Line | None = Field(description="The correction with its readings.")
    attempt_id: UUID | None
    created_at: datetime


class SessionOverview(ApiModel):
    id: UUID
    user_id: UUID
    scenario: str
    title: str
    description: str
    speech_register: Register = Field(alias="register")
    colour: UnitColour
    cover_kanji: str
    state: SessionState
    goals: list[Goal] = Field(description="Empty in free chat.")
    turn_count: int = Field(description="Of both roles.")
    max_turn_count: int = MAX_TURN_COUNT
    requires_subscription: bool = Field(description="To send a turn; reading is free.")
    started_at: datetime
    ended_at: datetime | None


class SessionResponse(SessionOverview):
    is_scripted: bool
    turns: list[TurnResponse]
    hints: list[Line] = Field(description="Replies to the last turn; empty once ended.")


class SessionPage(ApiModel):
    items: list[SessionOverview] = Field(description="Most recently used first.")
    total_count: int


class SummaryCorrection(ApiModel):
    jp: str = Field(description="What the learner sent.")
    issues: list[Issue]
    line: Line = Field(description="The corrected sentence.")


class SummaryResponse(ApiModel):
    reply_count: int = Field(description="The learner's turns.")
    spoken_count: int
    clean_count: int = Field(description="Checked turns in which no issue was found.")
    corrections: list[SummaryCorrection]
    phrases: list[Line] = Field(description="Hints that the learner did not use.")


class TranslationResponse(ApiModel):
    en: str
