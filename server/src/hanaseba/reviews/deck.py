"""Adding and removing cards."""

from dataclasses import asdict
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete
from sqlalchemy.orm import Session

from hanaseba.accounts.users import lock_user
from hanaseba.catalogue.models import Lesson
from hanaseba.clock import get_current_time
from hanaseba.database import insert_missing_rows
from hanaseba.japanese.annotation import list_pitch_morae
from hanaseba.japanese.kana import contains_japanese
from hanaseba.japanese.utterance import build_utterance
from hanaseba.media.private_lines import create_private_line
from hanaseba.reviews.models import ReviewCard
from hanaseba.reviews.scheduling import Schedule
from hanaseba.reviews.schemas import CustomCardRequest
from hanaseba.reviews.word_keys import build_search_text, compute_word_digest


def add_lesson_cards(session: Session, *, user_id: UUID, lesson: Lesson) -> None:
    """Add the words that the deck lacks. The caller holds the lock of lock_user."""
    now = get_current_time()
    rows = [
        {
            **_build_new_card(user_id, uuid4(), now),
            "vocab_item_id": item.id,
            "word_digest": compute_word_digest(item.word, item.reading),
            "search_text": build_search_text(item.word, item.line, item.meanings),
        }
        for item in lesson.vocabulary
    ]
    insert_missing_rows(session, ReviewCard, rows)


def add_custom_card(
    session: Session, *, user_id: UUID, card_id: UUID, request: CustomCardRequest
) -> None:
    lock_user(session, user_id=user_id)
    # Some headwords, such as ＣＤ, have no Japanese characters.
    text = request.word if contains_japanese(request.word) else request.reading
    line = create_private_line(
        session, user_id=user_id, text=text, reading=request.reading, meaning=request.meaning
    )
    row = {
        **_build_new_card(user_id, card_id, get_current_time()),
        "custom_word": request.word,
        "custom_reading": request.reading,
        "custom_meaning": request.meaning,
        "custom_line": line,
        "custom_pitch": list_pitch_morae(build_utterance(text, request.reading)),
        "word_digest": compute_word_digest(request.word, request.reading),
        "search_text": build_search_text(request.word, line, [request.meaning]),
    }
    insert_missing_rows(session, ReviewCard, [row])


def remove_card(session: Session, *, user_id: UUID, card_id: UUID) -> None:
    lock_user(session, user_id=user_id)
    session.execute(delete(ReviewCard).filter_by(user_id=user_id, id=card_id))


def _build_new_card(user_id: UUID, card_id: UUID, now: datetime) -> dict[str, object]:
    return {"user_id": user_id, "id": card_id, "due_at": now, **asdict(Schedule())}
