from pydantic import Field

from hanaseba.catalogue.content.listening import ListeningDrill
from hanaseba.japanese.annotated_text import PitchMora
from hanaseba.media.schemas import Line
from hanaseba.schemas import ApiModel


class ListeningRoundRequest(ApiModel):
    drill: ListeningDrill


class RomanisedMora(PitchMora):
    romaji: str


class ListeningOption(ApiModel):
    line: Line = Field(description="In the pitch drill, its audio is the carrier sentence.")
    pitch: list[RomanisedMora] = Field(
        description="The word and the mora after it; empty outside the pitch drill."
    )


class ListeningQuestion(ApiModel):
    prompt: Line = Field(description="What is played.")
    options: list[ListeningOption]
    answer_index: int
    note: str | None


class ListeningRound(ApiModel):
    questions: list[ListeningQuestion]


class KanaCell(ApiModel):
    hiragana: str
    katakana: str
    romaji: str
    audio_key: str
    is_synthetic: bool


class KanaSection(ApiModel):
    title: str
    rows: list[list[KanaCell | None]] = Field(description="A null is a gap in the grid.")


class KanaChart(ApiModel):
    sections: list[KanaSection]
