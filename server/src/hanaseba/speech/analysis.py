"""Input and output of the speech analyser."""

from enum import StrEnum

from pydantic import Field

from hanaseba.issues import Issue
from hanaseba.schemas import ApiModel


class SpeechTarget(ApiModel):
    text: str
    reading: str | None = None
    accent: str | None = Field(default=None, description="Override in accent notation.")


class AnalysisOutcome(StrEnum):
    MATCHED = "matched"
    UNMATCHED = "unmatched"
    FREE_SPEECH = "free_speech"
    NO_SPEECH = "no_speech"


class MoraVerdict(StrEnum):
    CORRECT = "correct"
    SUBSTITUTED = "substituted"
    DELETED = "deleted"
    INSERTED = "inserted"


class MoraFeedback(ApiModel):
    kana: str = Field(description="The target mora; empty when verdict is inserted.")
    recognised_kana: str = Field(description="The spoken mora; empty when verdict is deleted.")
    verdict: MoraVerdict
    phrase_index: int = Field(description="Index of the accent phrase.")
    is_high: bool = Field(description="Target pitch level.")
    start_seconds: float
    end_seconds: float
    semitones: list[float | None] = Field(
        description="Evenly spaced F0 samples relative to the speaker's median; null if unvoiced."
    )


class SpeechAnalysis(ApiModel):
    outcome: AnalysisOutcome
    transcript: str
    score: int
    issues: list[Issue] = Field(description="Most useful first.")
    target_index: int | None = Field(description="Index of the closest target, if any was given.")
    morae: list[MoraFeedback]
    audio_seconds: float
