from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from hanaseba.attempts.schemas import AttemptResult, AttemptStatus, FailureReason, Prompt
from hanaseba.database import TABLE_OPTIONS, Base, PydanticJson, UserId
from hanaseba.media.schemas import MEDIA_KEY_LENGTH


class SpeechAttempt(Base):
    """A spoken or typed answer. For a recording, the row is also the state of its job."""

    __tablename__ = "speech_attempts"
    __table_args__ = (
        Index(None, "user_id", "lesson_id", "step_id", "score"),
        Index(None, "user_id", "prompt_id", "created_at"),
        Index(None, "user_id", "created_at"),
        Index(None, "status", "requeue_at"),
        TABLE_OPTIONS,
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    lesson_id: Mapped[UUID | None] = mapped_column(ForeignKey("lessons.id"), index=True)
    step_id: Mapped[UUID | None]
    session_id: Mapped[UUID | None]
    audio_key: Mapped[str | None] = mapped_column(String(MEDIA_KEY_LENGTH))
    # Copied from the lesson, so that the feedback survives later edits of the course.
    prompt: Mapped[Prompt] = mapped_column(PydanticJson(Prompt))
    result: Mapped[AttemptResult] = mapped_column(PydanticJson(AttemptResult))
    # prompt.id and result.score again, as columns that SQL can filter and aggregate.
    prompt_id: Mapped[UUID | None]
    score: Mapped[int | None]
    previous_score: Mapped[int | None]
    created_at: Mapped[datetime]

    status: Mapped[AttemptStatus]
    failure_reason: Mapped[FailureReason | None]
    try_count: Mapped[int] = mapped_column(default=0)
    # While status is analysing: when the task counts as lost and is sent again.
    requeue_at: Mapped[datetime | None]

    def finish(self, result: AttemptResult) -> None:
        self.status = AttemptStatus.DONE
        self.result = result
        self.score = result.score
        self.requeue_at = None

    def fail(self, reason: FailureReason) -> None:
        self.status = AttemptStatus.FAILED
        self.failure_reason = reason
        self.requeue_at = None
