"""Loads cards as plain JSON values in the shape of ReviewCardResponse.

A card's annotated text is about 50 nested models. It was validated when it was stored, and building
those models again for a full due list takes ten times as long as passing the JSON through.
"""

from typing import Any

from sqlalchemy import ColumnElement, func, select, type_coerce
from sqlalchemy.orm import Session

from hanaseba.catalogue.documents import Document, PlainJson
from hanaseba.catalogue.models import VocabItem
from hanaseba.reviews.grading import describe_schedule
from hanaseba.reviews.models import ReviewCard
from hanaseba.reviews.scheduling import Schedule

_COLUMNS = (
    ReviewCard.id,
    ReviewCard.due_at,
    ReviewCard.ease_percent,
    ReviewCard.interval_days,
    ReviewCard.reps,
    ReviewCard.lapses,
    ReviewCard.vocab_item_id,
    ReviewCard.custom_word,
    ReviewCard.custom_reading,
    ReviewCard.custom_meaning,
    VocabItem.lesson_id,
    VocabItem.word,
    VocabItem.reading,
    VocabItem.meanings,
    func.coalesce(VocabItem.line, ReviewCard.custom_line, type_=PlainJson).label("line"),
    func.coalesce(VocabItem.pitch, ReviewCard.custom_pitch, type_=PlainJson).label("pitch"),
    type_coerce(VocabItem.example, PlainJson).label("example"),
)


def load_card_documents(
    session: Session, condition: ColumnElement[bool], *, limit: int, offset: int = 0
) -> list[Document]:
    """Return the cards that meet condition, the earliest due first."""
    # Selecting the keys first keeps the text of cards outside the page out of the join and sort.
    page = (
        select(ReviewCard.user_id, ReviewCard.id)
        .where(condition)
        .order_by(ReviewCard.due_at, ReviewCard.id)
        .limit(limit)
        .offset(offset)
        .subquery()
    )
    rows = session.execute(
        select(*_COLUMNS)
        .select_from(page)
        .join(ReviewCard, (ReviewCard.user_id == page.c.user_id) & (ReviewCard.id == page.c.id))
        .outerjoin(VocabItem)
        .order_by(ReviewCard.due_at, ReviewCard.id)
    )
    return [_build_document(row) for row in rows]


def _build_document(row: Any) -> Document:  # noqa: ANN401
    schedule = Schedule(
        ease_percent=row.ease_percent,
        interval_days=row.interval_days,
        reps=row.reps,
        lapses=row.lapses,
    )
    return {
        **describe_schedule(row.id, schedule, row.due_at).model_dump(),
        "vocabItemId": row.vocab_item_id,
        "customWord": row.custom_word,
        "customReading": row.custom_reading,
        "customMeaning": row.custom_meaning,
        "lessonId": row.lesson_id,
        "word": row.word or row.custom_word,
        "reading": row.reading or row.custom_reading,
        "meanings": row.meanings or [row.custom_meaning],
        "line": row.line,
        "pitch": row.pitch,
        "example": row.example,
    }
