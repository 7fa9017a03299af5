from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String, Text, false
from sqlalchemy.orm import Mapped, mapped_column

from hanaseba.attempts.schemas import AttemptResult, AttemptStatus, FailureReason, Prompt
from hanaseba.database import TABLE_OPTIONS, Base, CompressedJson, PydanticJson, UserId
from hanaseba.issues import Issue
from hanaseba.media.schemas import MEDIA_KEY_LENGTH, Line


class SpeechAttempt(Base):
    """A spoken or typed answer. For a recording, the row is also the state of its job."""

    __tablename__ = "speech_attempts"
    __table_args__ = (
        Index(None, "user_id", "lesson_id", "step_id", "score"),
        Index("ix_speech_attempts_unsummed", "user_id", "is_summed", "lesson_id", "speaking_score"),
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
    prompt: Mapped[Prompt] = mapped_column(CompressedJson(Prompt))
    result: Mapped[AttemptResult] = mapped_column(CompressedJson(AttemptResult))
    # Parts of prompt and result again, so that queries over many attempts parse neither.
    prompt_id: Mapped[UUID | None]
    score: Mapped[int | None]
    # Null for a typed answer, which does not count in speaking averages.
    speaking_score: Mapped[int | None]
    # False while speaking_score may still have to be added to User.speaking_totals.
    is_summed: Mapped[bool] = mapped_column(server_default=false())
    target_text: Mapped[str | None] = mapped_column(Text)
    transcript: Mapped[str] = mapped_column(Text, default="")
    issues: Mapped[list[Issue]] = mapped_column(PydanticJson(list[Issue]), default=list)

    previous_score: Mapped[int | None]
    created_at: Mapped[datetime]

    status: Mapped[AttemptStatus]
    failure_reason: Mapped[FailureReason | None]
    try_count: Mapped[int] = mapped_column(default=0)
    # While status is analysing: when the task counts as lost and is sent again.
    requeue_at: Mapped[datetime | None]

    @property
    def target(self) -> Line | None:
        """The closest accepted answer; None for free speech."""
        answers = self.prompt.answers
        return answers[self.result.target_index or 0] if answers else None

    def finish(self, result: AttemptResult) -> None:
        self.status = AttemptStatus.DONE
        self.result = result
        self.score = result.score
        self.speaking_score = result.score if self.audio_key else None
        # An attempt with no speaking_score adds nothing, and need not be scanned again.
        self.is_summed = self.speaking_score is None
        self.target_text = self.target.text if self.target else None
        self.transcript = result.transcript
        self.issues = result.issues
        self.requeue_at = None

    def fail(self, reason: FailureReason) -> None:
        self.status = AttemptStatus.FAILED
        self.failure_reason = reason
        self.requeue_at = None
