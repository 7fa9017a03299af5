from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hanaseba.database import TABLE_OPTIONS, Base, UserId
from hanaseba.progress.schemas import LessonState, PracticeEventType


class LessonProgress(Base):
    """The score and minutes are not stored: they are computed from their sources when read."""

    __tablename__ = "lesson_progress"
    __table_args__ = (UniqueConstraint("user_id", "lesson_id"), TABLE_OPTIONS)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId]
    lesson_id: Mapped[UUID] = mapped_column(ForeignKey("lessons.id"), index=True)
    step_index: Mapped[int]
    completed_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]

    @property
    def state(self) -> LessonState:
        return LessonState.COMPLETED if self.completed_at else LessonState.IN_PROGRESS


class QuizAnswer(Base):
    """The learner's first answer to a quiz step."""

    __tablename__ = "quiz_answers"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    step_id: Mapped[UUID] = mapped_column(primary_key=True)
    lesson_id: Mapped[UUID] = mapped_column(ForeignKey("lessons.id"), index=True)
    is_correct: Mapped[bool]
    answered_at: Mapped[datetime]


class PracticeEvent(Base):
    __tablename__ = "practice_events"
    __table_args__ = (
        # Covers the streak, Today and Progress, so that none reads the rows.
        Index(
            "ix_practice_events_day",
            "user_id",
            "local_date",
            "event_type",
            "occurred_at",
            "duration_seconds",
        ),
        Index(None, "user_id", "lesson_id", "duration_seconds"),
        TABLE_OPTIONS,
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    event_type: Mapped[PracticeEventType]
    duration_seconds: Mapped[int]
    occurred_at: Mapped[datetime]
    # Fixed when the event is stored, so that a later change of time zone moves no past day.
    local_date: Mapped[date]
    # No foreign key: an unknown lesson must not cost the learner the rest of a batch.
    lesson_id: Mapped[UUID | None]


class PracticeStreak(Base):
    """Derived from practice_events, so that Today reads one row however long the history is."""

    __tablename__ = "practice_streaks"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    day_count: Mapped[int]
    last_practice_date: Mapped[date | None]
