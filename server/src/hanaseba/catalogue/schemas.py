from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from hanaseba.catalogue.content.models import UnitColour
from hanaseba.japanese.annotated_text import AnnotatedText, PitchMora
from hanaseba.japanese.level import Level
from hanaseba.japanese.register import Register
from hanaseba.media.schemas import Line
from hanaseba.schemas import ApiModel


class DialogueLine(Line):
    speaker: str


class ListenStep(ApiModel):
    type: Literal["listen"]
    id: UUID
    text: str = Field(description="The situation, in English.")
    lines: list[DialogueLine]


class GrammarStep(ApiModel):
    type: Literal["grammar"]
    id: UUID
    text: str = Field(description="The pattern as plain text.")
    reading: str
    meaning: str
    pattern: AnnotatedText
    explanation: str
    examples: list[Line]


class SpeakStep(ApiModel):
    type: Literal["speak"]
    id: UUID
    mode: Literal["repeat", "respond"]
    text: str = Field(description="The Japanese target (repeat) or the English cue (respond).")
    reading: str | None = Field(description="Of the target; null for respond.")
    meaning: str | None = Field(description="Of the target; null for respond.")
    audio_key: str = Field(description="Of the first answer.")
    prompt: Line | None = Field(description="What the other person says first.")
    answers: list[Line] = Field(description="Accepted answers; the first is the target or example.")
    tip: str | None


class QuizStep(ApiModel):
    type: Literal["quiz"]
    id: UUID
    text: str = Field(description="The question, in English.")
    audio_key: str
    audio: Line
    choices: list[str]
    answer_index: int
    explanation: str | None


class VocabStep(ApiModel):
    type: Literal["vocab"]
    id: UUID
    item_ids: list[UUID]


Step = Annotated[
    ListenStep | GrammarStep | SpeakStep | QuizStep | VocabStep, Field(discriminator="type")
]


class VocabItemResponse(ApiModel):
    id: UUID
    lesson_id: UUID | None
    word: str
    reading: str
    meanings: list[str]
    kanji: str | None = Field(description="The distinct kanji of word, in order.")
    example_jp: str
    example_en: str | None
    line: Line = Field(description="The word itself.")
    pitch: list[PitchMora]
    example: Line


class PassageQuestion(ApiModel):
    question: str
    choices: list[str]
    answer_index: int


class Passage(ApiModel):
    title: str
    lines: list[Line]
    questions: list[PassageQuestion]


class LessonHeader(ApiModel):
    id: UUID
    unit_id: UUID
    order: int = Field(description="Position in the unit, from 1.")
    title: str
    # An attribute named `register` would shadow ABCMeta.register on the model class.
    speech_register: Register = Field(alias="register")
    content_version: str = Field(description="Changes when the lesson or its audio does.")


class LessonResponse(LessonHeader):
    steps: list[Step]
    vocabulary: list[VocabItemResponse]
    passage: Passage
    audio_keys: list[str] = Field(description="Every clip of the lesson, in playing order.")


class LessonSummary(LessonHeader):
    step_count: int
    headline: AnnotatedText
    download_bytes: int = Field(description="Estimated size of the lesson's audio.")
    requires_subscription: bool = Field(description="False in a free unit or a started trial.")
    is_locked: bool = Field(description="requiresSubscription, and the learner has none now.")
    can_try_free: bool = Field(description="POST /lessons/{id}/trial would open it.")


class ThemeWord(ApiModel):
    word: str
    reading: str
    pitch: list[PitchMora]


class UnitHeader(ApiModel):
    id: UUID
    theme: str = Field(description="The unit's slug.")
    order: int = Field(description="Position in the course, from 1.")
    title: str
    description: str
    level: Level
    colour: UnitColour
    cover_kanji: str
    theme_word: ThemeWord
    free_preview: bool


class UnitResponse(UnitHeader):
    lessons: list[LessonSummary]
