"""The issue format that the speech analyser and the grammar checker share."""

from enum import StrEnum

from pydantic import Field

from hanaseba.schemas import ApiModel


class IssueType(StrEnum):
    PRONUNCIATION = "pronunciation"
    GRAMMAR = "grammar"
    WORD_CHOICE = "word_choice"
    REGISTER = "register"
    FLUENCY = "fluency"


class Issue(ApiModel):
    type: IssueType
    issue_code: str = Field(description="Subtype, such as geminate, long_vowel or particle.")
    span: str = Field(description="What the learner said or typed.")
    suggestion: str = Field(description="The replacement for span.")
    note: str
    start_offset: int = Field(
        description="Code point offset into the target text (speech) or the checked text (grammar)."
    )
    end_offset: int = Field(description="Exclusive end of the range that start_offset begins.")
    start_seconds: float | None = Field(default=None, description="Position in the recording.")
    end_seconds: float | None = None
