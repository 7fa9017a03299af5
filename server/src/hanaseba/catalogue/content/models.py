"""The course as editors write it; docs/editing-content.md describes each field."""

import re
import unicodedata
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Discriminator,
    Field,
    Tag,
    ValidationInfo,
    field_validator,
    model_validator,
)

from hanaseba.japanese.accent import format_accent_notation
from hanaseba.japanese.kana import contains_japanese
from hanaseba.japanese.level import Level
from hanaseba.japanese.register import Register
from hanaseba.speech.synthesis import Voice

# Japanese is written without spaces, but an input method's space key types a full-width one.
_JAPANESE_SPACE_PATTERN = re.compile(r"(?<=[^\x00-\x7f])\u3000+(?=[^\x00-\x7f])")


def _normalise_spelling(text: str) -> str:
    text = _JAPANESE_SPACE_PATTERN.sub("", text)
    # NFC rather than NFKC, which would narrow the ？ and ！ that Japanese text is written with.
    return " ".join(unicodedata.normalize("NFC", text).split())


def _require_japanese(text: str) -> str:
    if not contains_japanese(text):
        raise ValueError(f"{text!r} has no kana or kanji")
    return text


Text = Annotated[str, Field(min_length=1, max_length=2000), AfterValidator(_normalise_spelling)]
JapaneseText = Annotated[Text, AfterValidator(_require_japanese)]
Slug = Annotated[str, Field(pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$", max_length=64)]


class UnitColour(StrEnum):
    INDIGO = "indigo"
    ORANGE = "orange"
    PLUM = "plum"
    GREEN = "green"
    GOLD = "gold"
    TEAL = "teal"


class ContentModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True, str_strip_whitespace=True)


class Line(ContentModel):
    jp: Text
    reading: JapaneseText | None = None
    en: Text | None = None
    # BaseModel has an attribute named register.
    line_register: Register | None = Field(default=None, alias="register")
    voice: Voice = Voice.FEMALE
    accent: Text | None = None


class TranslatedLine(Line):
    en: Text


class DialogueLine(TranslatedLine):
    speaker: Text


class Headword(ContentModel):
    word: Text
    reading: JapaneseText
    accent_position: int | None = Field(default=None, ge=0)

    @property
    def accent(self) -> str | None:
        """accent_position in accent notation."""
        if self.accent_position is None:
            return None
        return format_accent_notation(self.reading, self.accent_position)


class VocabItem(Headword):
    slug: Slug
    meanings: list[Text] = Field(min_length=1)
    example: TranslatedLine
    voice: Voice = Voice.FEMALE


class Question(ContentModel):
    question: Text
    choices: list[Text] = Field(min_length=2)
    answer_index: int = Field(ge=0, strict=True)

    @field_validator("choices")
    @classmethod
    def check_choices(cls, choices: list[str]) -> list[str]:
        for choice in choices:
            if choices.count(choice) > 1:
                raise ValueError(f"duplicate choice {choice!r}")
        return choices

    @field_validator("answer_index")
    @classmethod
    def check_answer_index(cls, answer_index: int, info: ValidationInfo) -> int:
        choices = info.data.get("choices")
        if choices and answer_index >= len(choices):
            raise ValueError(f"{answer_index} is outside 0 to {len(choices) - 1}")
        return answer_index


class ListenStep(ContentModel):
    type: Literal["listen"]
    slug: Slug
    situation: Text
    lines: list[DialogueLine] = Field(min_length=1)


class GrammarStep(ContentModel):
    type: Literal["grammar"]
    slug: Slug
    pattern: Text
    pattern_reading: Text | None = None
    meaning: Text
    explanation: Text
    examples: list[TranslatedLine] = Field(min_length=1)


class RepeatStep(ContentModel):
    type: Literal["speak"]
    slug: Slug
    target: TranslatedLine
    tip: Text | None = None


class RespondStep(ContentModel):
    type: Literal["speak"]
    slug: Slug
    cue: Text
    prompt: TranslatedLine | None = None
    answers: list[Line] = Field(min_length=1)
    tip: Text | None = None

    @field_validator("answers")
    @classmethod
    def check_example_answer(cls, answers: list[Line]) -> list[Line]:
        if answers[0].en is None:
            raise ValueError("the first answer is the example, so it needs en")
        return answers


class QuizStep(Question):
    type: Literal["quiz"]
    slug: Slug
    audio: TranslatedLine
    explanation: Text | None = None


class VocabStep(ContentModel):
    type: Literal["vocab"]
    slug: Slug


def _get_step_tag(step: object) -> str | None:
    """Return the name of the model for step, which is YAML data or a model."""
    if not isinstance(step, dict):
        return type(step).__name__
    if step.get("type") == "speak":
        return "RespondStep" if "cue" in step or "answers" in step else "RepeatStep"
    return f"{str(step.get('type')).capitalize()}Step"


Step = Annotated[
    Annotated[ListenStep, Tag("ListenStep")]
    | Annotated[GrammarStep, Tag("GrammarStep")]
    | Annotated[RepeatStep, Tag("RepeatStep")]
    | Annotated[RespondStep, Tag("RespondStep")]
    | Annotated[QuizStep, Tag("QuizStep")]
    | Annotated[VocabStep, Tag("VocabStep")],
    Discriminator(
        _get_step_tag,
        custom_error_type="step_type",
        custom_error_message="type must be listen, grammar, speak, quiz or vocab",
    ),
]


class Passage(ContentModel):
    title: Text
    lines: list[TranslatedLine] = Field(min_length=1)
    questions: list[Question] = Field(min_length=1)


class Lesson(ContentModel):
    slug: Slug
    title: Text
    lesson_register: Register = Field(alias="register")
    steps: list[Step] = Field(min_length=1)
    vocabulary: list[VocabItem] = Field(min_length=1)
    passage: Passage


class PhraseIntent(ContentModel):
    intent: Slug
    meaning: Text
    casual: Line | None = None
    polite: Line | None = None
    formal: Line | None = None

    @model_validator(mode="after")
    def check_register_count(self) -> "PhraseIntent":
        if len(self.lines_by_register) < 2:
            raise ValueError("an intent needs at least two of casual, polite and formal")
        return self

    @property
    def lines_by_register(self) -> dict[Register, Line]:
        """The phrases, with en defaulting to meaning."""
        lines = {
            Register.CASUAL: self.casual,
            Register.POLITE: self.polite,
            Register.FORMAL: self.formal,
        }
        return {
            register: line.model_copy(update={"en": line.en or self.meaning})
            for register, line in lines.items()
            if line is not None
        }


class UnitHeader(ContentModel):
    """The contents of unit.yaml."""

    slug: Slug
    title: Text
    description: Text
    level: Level
    colour: UnitColour
    cover_kanji: Annotated[JapaneseText, Field(max_length=1)]
    theme_word: Headword
    free_preview: bool = False


class Unit(UnitHeader):
    lessons: list[Lesson]
    phrases: list[PhraseIntent]


class Course(ContentModel):
    units: list[Unit]
