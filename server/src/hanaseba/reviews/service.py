"""Reading the deck."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from hanaseba.dictionary.kanji import load_kanji
from hanaseba.dictionary.schemas import KanjiResponse
from hanaseba.reviews.card_documents import Document, load_card_documents
from hanaseba.reviews.models import ReviewCard
from hanaseba.reviews.word_keys import compute_word_digest, fold_text

# The app keeps the due list for offline use, so it includes the cards that will come due soon.
DUE_LIST_HORIZON = timedelta(days=7)


def list_due_cards(
    session: Session, *, user_id: UUID, now: datetime, limit: int, offset: int
) -> Document:
    """Return a page in the shape of DueCardsResponse."""
    is_owned = ReviewCard.user_id == user_id
    is_upcoming = ReviewCard.due_at <= now + DUE_LIST_HORIZON
    cards = load_card_documents(session, is_owned & is_upcoming, limit=limit, offset=offset)
    due_count = _count_cards(session, is_owned & (ReviewCard.due_at <= now))
    return {
        "cards": cards,
        "kanji": list_word_kanji(session, (card["word"] for card in cards)),
        "omittedDueCount": max(0, due_count - offset - len(cards)),
        "cardCount": _count_cards(session, is_owned),
    }


def search_cards(
    session: Session, *, user_id: UUID, search: str, limit: int, offset: int
) -> Document:
    """Return a page in the shape of DeckPage."""
    condition = ReviewCard.user_id == user_id
    if folded_search := fold_text(search):
        condition &= ReviewCard.search_text.contains(folded_search, autoescape=True)
    return {
        "items": load_card_documents(session, condition, limit=limit, offset=offset),
        "totalCount": _count_cards(session, condition),
    }


def find_card_id(session: Session, *, user_id: UUID, word: str, reading: str) -> UUID | None:
    digest = compute_word_digest(word, reading)
    return session.scalar(select(ReviewCard.id).filter_by(user_id=user_id, word_digest=digest))


def list_word_kanji(session: Session, words: Iterable[str]) -> list[KanjiResponse]:
    return list(load_kanji(session, "".join(words)).values())


def _count_cards(session: Session, condition: ColumnElement[bool]) -> int:
    return session.scalars(select(func.count()).where(condition)).one()
