from pydantic import Field

from hanaseba.fields import SearchText
from hanaseba.japanese.annotated_text import PitchMora
from hanaseba.japanese.conjugation import Form
from hanaseba.media.schemas import Line
from hanaseba.schemas import ApiModel


class DictionarySearchRequest(ApiModel):
    search: SearchText = Field(description="Kanji, kana, romaji or English, in any inflection.")


class LookupRequest(ApiModel):
    lemma: SearchText
    reading: SearchText = Field(description="Of the word as it is inflected in its text.")


class KanjiResponse(ApiModel):
    character: str
    meanings: list[str]
    on_readings: list[str] = Field(description="In katakana.")
    kun_readings: list[str] = Field(description="In hiragana, with a dot before the okurigana.")
    stroke_count: int


class Sense(ApiModel):
    glosses: list[str]
    parts_of_speech: list[str]
    notes: list[str] = Field(description="Usage, field, dialect and restrictions to one form.")


class WordForm(ApiModel):
    word: str
    reading: str


class DictionaryMatch(WordForm):
    id: int = Field(description="The JMdict sequence number.")
    romaji: str
    summary: str = Field(description="The first glosses, starting with the sense that matched.")
    is_common: bool
    inflections: list[str] = Field(description="What turns the word into the query, in order.")


class DictionaryResults(ApiModel):
    is_imported: bool = Field(description="False until `hanaseba dictionary import` has finished.")
    matches: list[DictionaryMatch] = Field(description="Best first.")


class Conjugation(ApiModel):
    form: Form
    text: str


class DictionaryEntryResponse(WordForm):
    id: int
    is_common: bool
    line: Line = Field(description="Its meaning is short enough for a flashcard.")
    pitch: list[PitchMora]
    senses: list[Sense]
    other_forms: list[WordForm]
    kanji: list[KanjiResponse]
    conjugations: list[Conjugation] = Field(description="Empty unless the word inflects.")
