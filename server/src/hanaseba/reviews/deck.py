"""Adding and removing cards."""

from collections.abc import Iterable
from dataclasses import asdict
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import update
from sqlalchemy.orm import Session

from hanaseba.accounts.users import lock_user
from hanaseba.catalogue.models import Lesson, VocabItem
from hanaseba.clock import get_current_time
from hanaseba.database import insert_missing_rows
from hanaseba.japanese.annotation import list_pitch_morae
from hanaseba.japanese.kana import contains_japanese
from hanaseba.japanese.utterance import build_utterance
from hanaseba.media.clips import choose_headword_spec
from hanaseba.media.private_lines import create_private_line, delete_private_clip
from hanaseba.media.storage import MediaStorage
from hanaseba.reviews.models import ReviewCard
from hanaseba.reviews.scheduling import Schedule
from hanaseba.reviews.schemas import CustomCardRequest
from hanaseba.reviews.service import find_card_id
from hanaseba.reviews.word_keys import build_search_text, compute_word_digest


def add_lesson_cards(session: Session, *, user_id: UUID, lesson: Lesson) -> None:
    """Add the words that the deck lacks. The caller holds the lock of lock_user."""
    now = get_current_time()
    rows = [
        {**_build_new_card(user_id, uuid4(), now), "vocab_item_id": item.id, **_build_keys(item)}
        for item in lesson.vocabulary
    ]
    insert_missing_rows(session, ReviewCard, rows)


def update_card_keys(session: Session, edited_items: Iterable[VocabItem]) -> None:
    """Make every learner's cards of edited_items searchable and unique by their new text."""
    for item in edited_items:
        statement = update(ReviewCard).filter_by(vocab_item_id=item.id).values(_build_keys(item))
        # IGNORE skips a card whose deck already has the new word, so that both cards are kept.
        session.execute(statement.prefix_with("IGNORE"))


def add_custom_card(
    session: Session, *, user_id: UUID, card_id: UUID, request: CustomCardRequest
) -> None:
    lock_user(session, user_id=user_id)
    if session.get(ReviewCard, (user_id, card_id)) or find_card_id(
        session, user_id=user_id, word=request.word, reading=request.reading
    ):
        return
    # Some headwords, such as ＣＤ, have no Japanese characters.
    text = request.word if contains_japanese(request.word) else request.reading
    spec = choose_headword_spec(text, request.reading)
    line = create_private_line(
        session,
        user_id=user_id,
        text=spec.text,
        reading=spec.reading,
        meaning=request.meaning,
        record_id=card_id,
    )
    row = {
        **_build_new_card(user_id, card_id, get_current_time()),
        "custom_word": request.word,
        "custom_reading": request.reading,
        "custom_meaning": request.meaning,
        "custom_line": line,
        "custom_pitch": list_pitch_morae(build_utterance(spec.text, spec.reading)),
        "word_digest": compute_word_digest(request.word, request.reading),
        "search_text": build_search_text(request.word, line, [request.meaning]),
    }
    insert_missing_rows(session, ReviewCard, [row])


def remove_card(session: Session, storage: MediaStorage, *, user_id: UUID, card_id: UUID) -> None:
    lock_user(session, user_id=user_id)
    card = session.get(ReviewCard, (user_id, card_id))
    if card is None:
        return
    if card.custom_line:
        delete_private_clip(session, storage, user_id=user_id, key=card.custom_line.audio_key)
    session.delete(card)


def _build_keys(item: VocabItem) -> dict[str, str]:
    return {
        "word_digest": compute_word_digest(item.word, item.reading),
        "search_text": build_search_text(item.word, item.line, item.meanings),
    }


def _build_new_card(user_id: UUID, card_id: UUID, now: datetime) -> dict[str, object]:
    return {"user_id": user_id, "id": card_id, "due_at": now, **asdict(Schedule())}
