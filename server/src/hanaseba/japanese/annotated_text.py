"""Japanese text in the form that the app renders: phrases, words and furigana segments."""

from pydantic import Field

from hanaseba.schemas import ApiModel


class TextSegment(ApiModel):
    text: str
    furigana: str | None = Field(description="Reading of text; null for kana and punctuation.")


class TextWord(ApiModel):
    segments: list[TextSegment]
    lemma: str | None = Field(description="Dictionary form; null for punctuation.")


class TextPhrase(ApiModel):
    """The unit of line wrapping: a content word with its particles and punctuation."""

    words: list[TextWord]


class AnnotatedText(ApiModel):
    text: str
    reading: str
    romaji: str
    phrases: list[TextPhrase]


class PitchMora(ApiModel):
    kana: str
    is_high: bool
