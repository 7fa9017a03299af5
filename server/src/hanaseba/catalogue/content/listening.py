"""The listening drills as editors write them; docs/listening.md describes the files."""

from enum import StrEnum
from pathlib import Path
from typing import Annotated

from pydantic import Field, TypeAdapter, field_validator

from hanaseba.catalogue.content.models import ContentModel, Line, Text, TranslatedLine
from hanaseba.catalogue.content.yaml_files import read_yaml_file
from hanaseba.speech.synthesis import Voice

ROUND_QUESTION_COUNT = 10


class ListeningDrill(StrEnum):
    """Each value names a file. The first four are also the analyser's issue codes."""

    LONG_VOWEL = "long_vowel"
    GEMINATE = "geminate"
    MORAIC_NASAL = "moraic_nasal"
    PITCH_ACCENT = "pitch_accent"
    NUMBERS = "numbers"
    PRICES = "prices"
    TIMES = "times"
    CONTRACTIONS = "contractions"


class ListeningItem(ContentModel):
    audio: TranslatedLine | None = None
    """If set, it is played and the first option is the answer. Otherwise any option is played."""
    options: list[TranslatedLine] = Field(min_length=2, max_length=4)
    note: Text | None = None

    @field_validator("options")
    @classmethod
    def check_options(cls, options: list[TranslatedLine]) -> list[TranslatedLine]:
        sounds = {option.accent or option.reading or option.jp for option in options}
        if len(sounds) < len(options):
            raise ValueError("two options have the same reading and accent")
        if len({option.en for option in options}) < len(options):
            raise ValueError("two options have the same en")
        return options


_ITEMS_ADAPTER: TypeAdapter[list[ListeningItem]] = TypeAdapter(
    Annotated[list[ListeningItem], Field(min_length=ROUND_QUESTION_COUNT)]
)


def get_drill_file(drill: ListeningDrill) -> str:
    return f"listening/{drill}.yaml"


def load_drill(content_directory: Path, drill: ListeningDrill) -> list[ListeningItem]:
    """Raises ContentError if the file does not match its schema."""
    path = content_directory / get_drill_file(drill)
    return read_yaml_file(content_directory, path, _ITEMS_ADAPTER)


def get_spoken_line(drill: ListeningDrill, option: Line, voice: Voice) -> Line:
    """Return what is played for option.

    A pitch drill's word goes into a carrier sentence: alone, a word that is accented on its last
    mora sounds like an unaccented one.
    """
    if drill is not ListeningDrill.PITCH_ACCENT:
        return option.model_copy(update={"voice": voice})
    reading = option.reading or option.jp
    accent = option.accent or reading
    copula = "です" if "'" in accent or "’" in accent else "で'す"
    return option.model_copy(
        update={
            "jp": f"これは{option.jp}です。",
            "reading": f"これは{reading}です。",
            "accent": f"これは/{accent}{copula}",
            "voice": voice,
        }
    )
