from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from hanaseba.clock import get_current_time
from hanaseba.fields import MAX_BATCH_SIZE, ClientTimestamp, TimezoneName
from hanaseba.schemas import ApiModel

MAX_EVENT_SECONDS = 4 * 3600


class LessonState(StrEnum):
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"


class QuizAnswerRequest(ApiModel):
    step_id: UUID
    choice_index: int = Field(ge=0, le=100)
    answered_at: ClientTimestamp = Field(default_factory=get_current_time)


class ProgressRequest(ApiModel):
    lesson_id: UUID
    state: LessonState = Field(description="A completed lesson stays completed during a redo.")
    step_index: int = Field(ge=0, le=1000, description="Where to resume; latest updatedAt wins.")
    quiz_answers: list[QuizAnswerRequest] = Field(
        default_factory=list,
        max_length=MAX_BATCH_SIZE,
        description="Any subset; the earliest answer to each step is kept.",
    )
    updated_at: ClientTimestamp = Field(default_factory=get_current_time)


class LessonProgressResponse(ApiModel):
    id: UUID
    lesson_id: UUID
    state: LessonState
    step_index: int
    score: int | None = Field(description="Null while nothing is scored.")
    minutes: int
    completed_at: datetime | None
    updated_at: datetime


class PracticeEventType(StrEnum):
    """All count for minutes; only step and conversation_turn make a practice day."""

    STEP = "step"
    CONVERSATION_TURN = "conversation_turn"
    REVIEW = "review"
    DRILL = "drill"
    LISTENING = "listening"
    SPEAKING = "speaking"


class PracticeEventRequest(ApiModel):
    id: UUID = Field(description="Made by the client; a repeat is ignored.")
    event_type: PracticeEventType
    duration_seconds: int = Field(ge=0, le=MAX_EVENT_SECONDS)
    occurred_at: ClientTimestamp
    timezone: TimezoneName | None = Field(
        default=None, description="The device's zone at occurredAt; by default the profile's."
    )
    lesson_id: UUID | None = None


class PracticeEventBatch(ApiModel):
    events: list[PracticeEventRequest] = Field(max_length=MAX_BATCH_SIZE)


class PracticeDay(ApiModel):
    local_date: date
    minutes: int
    is_practice_day: bool


class TodayResponse(ApiModel):
    local_date: date
    streak: int
    last_practice_date: date | None
    seconds_today: int
    minutes_today: int = Field(description="Rounded down.")
    daily_goal_min: int | None = Field(description="Null before Onboarding.")
    week: list[PracticeDay] = Field(description="Monday to Sunday.")
