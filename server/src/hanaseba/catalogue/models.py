"""The published course. Rows are retired, never deleted, because learners' rows refer to them."""

from uuid import UUID

from sqlalchemy import ForeignKey, String, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hanaseba.catalogue.content.models import UnitColour
from hanaseba.catalogue.schemas import Passage, Step, ThemeWord
from hanaseba.database import Base, PydanticJson
from hanaseba.japanese.annotated_text import AnnotatedText, PitchMora
from hanaseba.japanese.level import Level
from hanaseba.japanese.register import Register
from hanaseba.media.schemas import Line
from hanaseba.speech.analysis import SpeechTarget


class CatalogueRow(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    order: Mapped[int]
    is_retired: Mapped[bool] = mapped_column(default=False)


class Unit(CatalogueRow):
    __tablename__ = "units"

    theme: Mapped[str] = mapped_column(String(100))
    title: Mapped[str] = mapped_column(Text)
    description: Mapped[str] = mapped_column(Text)
    level: Mapped[Level]
    colour: Mapped[UnitColour]
    cover_kanji: Mapped[str] = mapped_column(String(4))
    theme_word: Mapped[ThemeWord] = mapped_column(PydanticJson(ThemeWord))
    free_preview: Mapped[bool]


class Lesson(CatalogueRow):
    """The large columns are deferred: each loads on first use, or with undefer()."""

    __tablename__ = "lessons"

    unit_id: Mapped[UUID] = mapped_column(ForeignKey("units.id"), index=True)
    title: Mapped[str] = mapped_column(Text)
    register: Mapped[Register]
    content_version: Mapped[str] = mapped_column(String(16))
    step_count: Mapped[int]
    download_bytes: Mapped[int]
    headline: Mapped[AnnotatedText] = mapped_column(PydanticJson(AnnotatedText))
    steps: Mapped[list[Step]] = mapped_column(PydanticJson(list[Step]), deferred=True)
    passage: Mapped[Passage] = mapped_column(PydanticJson(Passage), deferred=True)
    audio_keys: Mapped[list[str]] = mapped_column(PydanticJson(list[str]), deferred=True)
    # By step id, in the order of the step's answers. Unlike a Line, it has the authored accent.
    speech_targets: Mapped[dict[UUID, list[SpeechTarget]]] = mapped_column(
        PydanticJson(dict[UUID, list[SpeechTarget]]), deferred=True
    )

    vocabulary: Mapped[list["VocabItem"]] = relationship(
        primaryjoin="and_(VocabItem.lesson_id == Lesson.id, ~VocabItem.is_retired)",
        order_by="VocabItem.order",
        viewonly=True,
    )


class VocabItem(CatalogueRow):
    __tablename__ = "vocab_items"

    lesson_id: Mapped[UUID | None] = mapped_column(ForeignKey("lessons.id"), index=True)
    word: Mapped[str] = mapped_column(String(100))
    reading: Mapped[str] = mapped_column(String(100))
    meanings: Mapped[list[str]] = mapped_column(PydanticJson(list[str]))
    kanji: Mapped[str | None] = mapped_column(String(100))
    line: Mapped[Line] = mapped_column(PydanticJson(Line))
    pitch: Mapped[list[PitchMora]] = mapped_column(PydanticJson(list[PitchMora]))
    example: Mapped[Line] = mapped_column(PydanticJson(Line))

    @property
    def example_jp(self) -> str:
        return self.example.text

    @property
    def example_en(self) -> str | None:
        return self.example.meaning


class Phrase(CatalogueRow):
    __tablename__ = "phrases"

    unit_id: Mapped[UUID] = mapped_column(ForeignKey("units.id"), index=True)
    # Phrases with the same intent say the same thing in different registers.
    intent: Mapped[str] = mapped_column(String(100), index=True)
    theme: Mapped[str] = mapped_column(String(100))
    register: Mapped[Register]
    jp: Mapped[str] = mapped_column(Text)
    reading: Mapped[str] = mapped_column(Text)
    meaning: Mapped[str] = mapped_column(Text)
    line: Mapped[Line] = mapped_column(PydanticJson(Line))


class Publication(Base):
    """One row: the digest of the inputs of the last publish."""

    __tablename__ = "publications"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    source_digest: Mapped[str] = mapped_column(String(64))
