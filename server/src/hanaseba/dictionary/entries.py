"""A JMdict entry as it is stored."""

from dataclasses import dataclass, field

from hanaseba.japanese.conjugation import WordClass


@dataclass(slots=True)
class EntrySense:
    glosses: list[str]
    parts_of_speech: list[str]
    notes: list[str]


@dataclass(slots=True)
class EntryForm:
    """A spelling with one of its readings. The two are equal for a word in kana."""

    word: str
    reading: str


@dataclass(slots=True)
class Entry:
    id: int
    forms: list[EntryForm]
    """The headword first."""
    senses: list[EntrySense]
    is_common: bool
    word_classes: list[WordClass] = field(default_factory=list)

    @property
    def headword(self) -> EntryForm:
        return self.forms[0]
