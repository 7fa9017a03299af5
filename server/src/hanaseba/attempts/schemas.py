from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from hanaseba.clock import get_current_time
from hanaseba.fields import ClientTimestamp, OptionalPhraseText, build_input_error
from hanaseba.issues import Issue
from hanaseba.japanese.annotated_text import AnnotatedText
from hanaseba.japanese.register import Register
from hanaseba.media.schemas import Line, MediaKey
from hanaseba.media.scopes import AccessScope
from hanaseba.schemas import ApiModel
from hanaseba.speech.analysis import MoraFeedback, SpeechTarget

TypedText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=300)]


class AttemptStatus(StrEnum):
    # Only the app sets this, while the attempt is in its outbox.
    UPLOADING = "uploading"
    ANALYSING = "analysing"
    DONE = "done"
    FAILED = "failed"


class AttemptOutcome(StrEnum):
    """The first four are the analyser's outcomes; the others belong to typed answers."""

    MATCHED = "matched"
    UNMATCHED = "unmatched"
    FREE_SPEECH = "free_speech"
    NO_SPEECH = "no_speech"
    TYPED = "typed"
    NOT_JAPANESE = "not_japanese"
    UNRELATED = "unrelated"


class FailureReason(StrEnum):
    """Only analysis_failed can succeed on retry; the others need a new recording."""

    UNREADABLE_AUDIO = "unreadable_audio"
    RECORDING_TOO_LONG = "recording_too_long"
    ANALYSIS_FAILED = "analysis_failed"


class AttemptRequest(ApiModel):
    """Send audioKey or typedText, with one of three prompts.

    A lesson step: lessonId and stepId. Practice of a sentence: targetText. Free speech: neither.
    """

    id: UUID = Field(description="Made by the client; a repeat returns the stored attempt.")
    audio_key: MediaKey | None = None
    typed_text: TypedText | None = None
    lesson_id: UUID | None = Field(
        default=None, description="With targetText: practice of a line of this lesson."
    )
    step_id: UUID | None = None
    target_text: OptionalPhraseText = None
    target_reading: OptionalPhraseText = None
    target_meaning: OptionalPhraseText = None
    speech_register: Register | None = Field(
        default=None, alias="register", description="For a typed answer outside a lesson step."
    )
    session_id: UUID | None = Field(
        default=None, description="For a spoken turn. The session decides access and the hints."
    )
    created_at: ClientTimestamp = Field(
        default_factory=get_current_time, description="When the learner spoke or typed."
    )

    @model_validator(mode="after")
    def check_combination(self) -> Self:
        if (self.audio_key is None) == (self.typed_text is None):
            raise build_input_error("Send either a recording or a typed answer.")
        if self.step_id is not None and self.lesson_id is None:
            raise build_input_error("The lesson of this step is missing.")
        return self


class Prompt(ApiModel):
    """What an attempt answers. Stored with it, and not sent to the app."""

    id: UUID | None = Field(default=None, description="Shared by attempts at the same prompt.")
    scope: AccessScope
    answers: list[Line] = Field(default_factory=list)
    targets: list[SpeechTarget] = Field(default_factory=list, description="One for each answer.")
    expected_replies: list[str] = Field(default_factory=list)
    is_open_ended: bool = Field(default=False, description="Answers not listed can be right.")
    speech_register: Register | None = None


class AttemptResult(ApiModel):
    outcome: AttemptOutcome | None = Field(default=None, description="Null unless status is done.")
    transcript: str = ""
    annotated_transcript: AnnotatedText | None = None
    score: int | None = Field(
        default=None,
        ge=0,
        le=100,
        description="Null for no speech, free speech, an unmatched respond step or another try.",
    )
    issues: list[Issue] = Field(default_factory=list, description="Most useful first.")
    morae: list[MoraFeedback] = Field(default_factory=list)
    audio_seconds: float | None = None
    target_index: int | None = None
    correction: AnnotatedText | None = Field(
        default=None, description="A typed answer's corrected sentence, if it differs."
    )


class AttemptResponse(AttemptResult):
    id: UUID
    status: AttemptStatus
    failure_reason: FailureReason | None
    lesson_id: UUID | None
    step_id: UUID | None
    session_id: UUID | None
    audio_key: str | None = Field(description="Null for a typed answer.")
    target_text: str | None
    target: Line | None = Field(description="The closest accepted answer; null for free speech.")
    previous_score: int | None = Field(description="Of the last scored attempt at this prompt.")
    created_at: datetime
