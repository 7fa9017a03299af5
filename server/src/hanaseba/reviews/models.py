from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, String, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hanaseba.database import TABLE_OPTIONS, Base, PydanticJson, UserId
from hanaseba.japanese.annotated_text import PitchMora
from hanaseba.media.schemas import Line
from hanaseba.reviews.scheduling import Grade


class ReviewCard(Base):
    """Has either vocab_item_id or the custom columns. Its schedule is derived from its grades."""

    __tablename__ = "review_cards"
    __table_args__ = (
        UniqueConstraint("user_id", "word_digest"),
        Index(None, "user_id", "due_at"),
        TABLE_OPTIONS,
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    vocab_item_id: Mapped[UUID | None] = mapped_column(ForeignKey("vocab_items.id"), index=True)
    custom_word: Mapped[str | None] = mapped_column(Text)
    custom_reading: Mapped[str | None] = mapped_column(Text)
    custom_meaning: Mapped[str | None] = mapped_column(Text)
    custom_line: Mapped[Line | None] = mapped_column(PydanticJson(Line))
    custom_pitch: Mapped[list[PitchMora] | None] = mapped_column(PydanticJson(list[PitchMora]))
    # Of the word and its reading, so that a lesson and the dictionary cannot both add one word.
    word_digest: Mapped[str] = mapped_column(String(64))
    search_text: Mapped[str] = mapped_column(Text)
    ease_percent: Mapped[int]
    interval_days: Mapped[int]
    reps: Mapped[int]
    lapses: Mapped[int]
    due_at: Mapped[datetime]


class ReviewGrade(Base):
    __tablename__ = "review_grades"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "card_id"],
            ["review_cards.user_id", "review_cards.id"],
            name="fk_review_grades_card_id",
            ondelete="CASCADE",
        ),
        Index(None, "user_id", "card_id"),
        TABLE_OPTIONS,
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    card_id: Mapped[UUID]
    grade: Mapped[Grade]
    graded_at: Mapped[datetime]
