"""Reading the deck."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from hanaseba.catalogue.models import VocabItem
from hanaseba.dictionary.kanji import load_kanji
from hanaseba.dictionary.schemas import KanjiResponse
from hanaseba.reviews.grading import describe_schedule
from hanaseba.reviews.models import ReviewCard
from hanaseba.reviews.scheduling import Schedule
from hanaseba.reviews.schemas import DeckPage, DueCardsResponse, ReviewCardResponse
from hanaseba.reviews.word_keys import compute_word_digest, fold_text

# The app keeps the due list for offline use, so it includes the cards that will come due soon.
DUE_LIST_HORIZON = timedelta(days=7)
MAX_DUE_LIST_LENGTH = 300


def list_due_cards(session: Session, *, user_id: UUID, now: datetime) -> DueCardsResponse:
    is_owned = ReviewCard.user_id == user_id
    is_upcoming = ReviewCard.due_at <= now + DUE_LIST_HORIZON
    cards = _load_cards(session, is_owned & is_upcoming, limit=MAX_DUE_LIST_LENGTH)
    due_count = _count_cards(session, is_owned & (ReviewCard.due_at <= now))
    return DueCardsResponse(
        cards=cards,
        kanji=list_word_kanji(session, (card.word for card in cards)),
        omitted_due_count=max(0, due_count - len(cards)),
        card_count=_count_cards(session, is_owned),
    )


def search_cards(
    session: Session, *, user_id: UUID, search: str, limit: int, offset: int
) -> DeckPage:
    condition = ReviewCard.user_id == user_id
    if folded_search := fold_text(search):
        condition &= ReviewCard.search_text.contains(folded_search, autoescape=True)
    return DeckPage(
        items=_load_cards(session, condition, limit=limit, offset=offset),
        total_count=_count_cards(session, condition),
    )


def find_card_id(session: Session, *, user_id: UUID, word: str, reading: str) -> UUID | None:
    digest = compute_word_digest(word, reading)
    return session.scalar(select(ReviewCard.id).filter_by(user_id=user_id, word_digest=digest))


def list_word_kanji(session: Session, words: Iterable[str]) -> list[KanjiResponse]:
    return list(load_kanji(session, "".join(words)).values())


def _count_cards(session: Session, condition: ColumnElement[bool]) -> int:
    return session.scalars(select(func.count()).where(condition)).one()


def _load_cards(
    session: Session, condition: ColumnElement[bool], *, limit: int, offset: int = 0
) -> list[ReviewCardResponse]:
    rows = session.execute(
        select(ReviewCard, VocabItem)
        .outerjoin(VocabItem)
        .where(condition)
        .order_by(ReviewCard.due_at, ReviewCard.id)
        .limit(limit)
        .offset(offset)
    )
    return [_build_card_response(card, item) for card, item in rows]


def _build_card_response(card: ReviewCard, item: VocabItem | None) -> ReviewCardResponse:
    schedule = Schedule(
        ease_percent=card.ease_percent,
        interval_days=card.interval_days,
        reps=card.reps,
        lapses=card.lapses,
    )
    return ReviewCardResponse.model_validate(
        {
            "id": card.id,
            "due_at": card.due_at,
            "vocab_item_id": card.vocab_item_id,
            "custom_word": card.custom_word,
            "custom_reading": card.custom_reading,
            "custom_meaning": card.custom_meaning,
            "lesson_id": item.lesson_id if item else None,
            "word": item.word if item else card.custom_word,
            "reading": item.reading if item else card.custom_reading,
            "meanings": item.meanings if item else [card.custom_meaning],
            "line": item.line if item else card.custom_line,
            "pitch": item.pitch if item else card.custom_pitch,
            "example": item.example if item else None,
            **describe_schedule(schedule),
        }
    )
