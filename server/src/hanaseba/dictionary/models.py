"""JMdict and KANJIDIC2, with a search index. Only the import writes these tables."""

from enum import StrEnum

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from hanaseba.database import Base, PydanticJson
from hanaseba.dictionary.entries import Entry

MAX_TERM_LENGTH = 100
IMPORT_ID = 1

# An entry id and its score for one term.
Posting = tuple[int, int]


class TermKind(StrEnum):
    JAPANESE = "j"
    JAPANESE_PREFIX = "p"
    """Stored for the shortest prefixes only, which too many terms start with to scan."""
    GLOSS = "g"
    GLOSS_WORD = "w"


class DictionaryEntry(Base):
    __tablename__ = "dictionary_entries"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    entry: Mapped[Entry] = mapped_column(PydanticJson(Entry))


class DictionaryTerm(Base):
    """An inverted index: FULLTEXT finds nothing for "go" or "who", and LIKE '%x%' is too slow."""

    __tablename__ = "dictionary_terms"

    kind: Mapped[TermKind] = mapped_column(primary_key=True)
    term: Mapped[str] = mapped_column(String(MAX_TERM_LENGTH), primary_key=True)
    top_score: Mapped[int]
    postings: Mapped[list[Posting]] = mapped_column(PydanticJson(list[Posting]))


class Kanji(Base):
    __tablename__ = "dictionary_kanji"

    character: Mapped[str] = mapped_column(String(1), primary_key=True)
    meanings: Mapped[list[str]] = mapped_column(PydanticJson(list[str]))
    on_readings: Mapped[list[str]] = mapped_column(PydanticJson(list[str]))
    kun_readings: Mapped[list[str]] = mapped_column(PydanticJson(list[str]))
    stroke_count: Mapped[int]


class DictionaryImport(Base):
    """One row, which is committed together with the imported data."""

    __tablename__ = "dictionary_imports"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    version: Mapped[str] = mapped_column(String(64))
