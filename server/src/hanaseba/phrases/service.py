from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from hanaseba.accounts.users import lock_user
from hanaseba.catalogue.models import Phrase
from hanaseba.errors import NotFoundError
from hanaseba.media.private_lines import create_private_line
from hanaseba.media.schemas import Line
from hanaseba.phrases.models import SavedPhrase
from hanaseba.phrases.schemas import SavedPhrasePage, SavedPhraseRequest, SavedPhraseResponse


def list_saved_phrases(
    session: Session, *, user_id: UUID, limit: int, offset: int
) -> SavedPhrasePage:
    is_owned = SavedPhrase.user_id == user_id
    rows = session.scalars(
        select(SavedPhrase)
        .where(is_owned)
        .order_by(SavedPhrase.created_at.desc(), SavedPhrase.id.desc())
        .limit(limit)
        .offset(offset)
    )
    return SavedPhrasePage(
        items=[SavedPhraseResponse.model_validate(row) for row in rows],
        total_count=session.scalars(select(func.count()).where(is_owned)).one(),
    )


def save_phrase(
    session: Session, *, user_id: UUID, saved_phrase_id: UUID, request: SavedPhraseRequest
) -> SavedPhrase:
    lock_user(session, user_id=user_id)
    line = _get_line(session, user_id, request)
    saved_phrase = session.get(SavedPhrase, (user_id, saved_phrase_id)) or SavedPhrase(
        user_id=user_id, id=saved_phrase_id, created_at=request.created_at
    )
    saved_phrase.phrase_id = request.phrase_id
    saved_phrase.jp = line.text
    saved_phrase.reading = line.reading
    saved_phrase.meaning = line.meaning or ""
    saved_phrase.note = request.note
    saved_phrase.line = line
    session.add(saved_phrase)
    return saved_phrase


def delete_saved_phrase(session: Session, *, user_id: UUID, saved_phrase_id: UUID) -> None:
    session.execute(delete(SavedPhrase).filter_by(user_id=user_id, id=saved_phrase_id))


def _get_line(session: Session, user_id: UUID, request: SavedPhraseRequest) -> Line:
    """A catalogue phrase keeps the catalogue's text and audio."""
    if request.phrase_id is None:
        return create_private_line(
            session,
            user_id=user_id,
            text=request.jp,
            reading=request.reading,
            meaning=request.meaning,
        )
    phrase = session.get(Phrase, request.phrase_id)
    if phrase is None:
        raise NotFoundError("We couldn't find that phrase.")
    return phrase.line
