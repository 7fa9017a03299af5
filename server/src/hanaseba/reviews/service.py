"""Reading the deck."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, select
from sqlalchemy.orm import Session

from hanaseba.catalogue.documents import Document
from hanaseba.dictionary.kanji import load_kanji
from hanaseba.dictionary.schemas import KanjiResponse
from hanaseba.reviews.card_documents import load_card_documents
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
    count_query = select(func.count(), func.count(case((ReviewCard.due_at <= now, 1))))
    card_count, due_count = session.execute(count_query.where(is_owned)).one()
    return {
        "cards": cards,
        "kanji": list_word_kanji(session, (card["word"] for card in cards)),
        "omittedDueCount": max(0, due_count - offset - len(cards)),
        "cardCount": card_count,
    }


def search_cards(
    session: Session, *, user_id: UUID, search: str, limit: int, offset: int
) -> Document:
    """Return a page in the shape of DeckPage."""
    is_owned = ReviewCard.user_id == user_id
    folded_search = fold_text(search)
    if not folded_search:
        cards = load_card_documents(session, is_owned, limit=limit, offset=offset)
        return {"items": cards, "totalCount": _count_cards(session, is_owned)}
    condition = is_owned & ReviewCard.search_text.contains(folded_search, autoescape=True)
    # One scan finds the page and counts the matches. Through the due_at index, which MySQL would
    # choose, each card costs a separate look-up.
    rows = session.execute(
        select(ReviewCard.id, func.count().over().label("total_count"))
        .with_hint(ReviewCard, "USE INDEX (PRIMARY)")
        .where(condition)
        .order_by(ReviewCard.due_at, ReviewCard.id)
        .limit(limit)
        .offset(offset)
    ).all()
    if not rows:
        return {"items": [], "totalCount": _count_cards(session, condition) if offset else 0}
    is_on_page = is_owned & ReviewCard.id.in_([row.id for row in rows])
    return {
        "items": load_card_documents(session, is_on_page, limit=limit),
        "totalCount": rows[0].total_count,
    }


def find_card_id(session: Session, *, user_id: UUID, word: str, reading: str) -> UUID | None:
    digest = compute_word_digest(word, reading)
    return session.scalar(select(ReviewCard.id).filter_by(user_id=user_id, word_digest=digest))


def list_word_kanji(session: Session, words: Iterable[str]) -> list[KanjiResponse]:
    return list(load_kanji(session, "".join(words)).values())


def _count_cards(session: Session, condition: ColumnElement[bool]) -> int:
    return session.scalars(select(func.count()).where(condition)).one()
