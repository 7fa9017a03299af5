from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from hanaseba.accounts.users import lock_user
from hanaseba.catalogue.models import Phrase, Unit
from hanaseba.errors import NotFoundError
from hanaseba.japanese.utterance import build_utterance
from hanaseba.media.private_lines import (
    create_private_line,
    delete_private_clip,
    parse_private_text,
)
from hanaseba.media.schemas import Line
from hanaseba.media.storage import MediaStorage
from hanaseba.phrases.catalogue import NOT_FOUND_MESSAGE
from hanaseba.phrases.models import SavedPhrase
from hanaseba.phrases.schemas import (
    ReadingRequest,
    SavedPhrasePage,
    SavedPhraseRequest,
    SavedPhraseResponse,
)


def list_saved_phrases(
    session: Session, *, user_id: UUID, limit: int, offset: int
) -> SavedPhrasePage:
    is_owned = SavedPhrase.user_id == user_id
    order = (SavedPhrase.created_at.desc(), SavedPhrase.id.desc())
    # The index alone finds the page, so the rows before offset are neither read nor joined.
    page = (
        select(SavedPhrase.id).where(is_owned).order_by(*order).limit(limit).offset(offset)
    ).subquery()
    rows = session.execute(
        _select_responses().join(page, page.c.id == SavedPhrase.id).where(is_owned).order_by(*order)
    ).all()
    return SavedPhrasePage(
        items=[SavedPhraseResponse.model_validate(row._asdict()) for row in rows],
        total_count=session.scalars(select(func.count()).where(is_owned)).one(),
    )


def save_phrase(
    session: Session,
    storage: MediaStorage,
    *,
    user_id: UUID,
    saved_phrase_id: UUID,
    request: SavedPhraseRequest,
) -> SavedPhraseResponse:
    lock_user(session, user_id=user_id)
    line = _get_line(session, user_id, saved_phrase_id, request)
    saved_phrase = session.get(SavedPhrase, (user_id, saved_phrase_id))
    if saved_phrase is None:
        saved_phrase = SavedPhrase(
            user_id=user_id, id=saved_phrase_id, created_at=request.created_at
        )
    elif saved_phrase.line.audio_key != line.audio_key:
        delete_private_clip(session, storage, user_id=user_id, key=saved_phrase.line.audio_key)
    saved_phrase.phrase_id = request.phrase_id
    saved_phrase.jp = line.text
    saved_phrase.reading = line.reading
    saved_phrase.meaning = line.meaning or ""
    saved_phrase.note = request.note
    saved_phrase.line = line
    session.add(saved_phrase)
    session.flush()
    query = _select_responses().where(
        SavedPhrase.user_id == user_id, SavedPhrase.id == saved_phrase_id
    )
    return SavedPhraseResponse.model_validate(session.execute(query).one()._asdict())


def delete_saved_phrase(
    session: Session, storage: MediaStorage, *, user_id: UUID, saved_phrase_id: UUID
) -> None:
    lock_user(session, user_id=user_id)
    if saved_phrase := session.get(SavedPhrase, (user_id, saved_phrase_id)):
        delete_private_clip(session, storage, user_id=user_id, key=saved_phrase.line.audio_key)
        session.delete(saved_phrase)


def preview_reading(request: ReadingRequest) -> str:
    """Validate as save_phrase does."""
    return parse_private_text(request.jp, _get_own_reading(request.jp, request.reading)).reading


def _select_responses() -> Select[*tuple[object, ...]]:
    is_paid = Unit.free_preview.is_(False).label("requires_subscription")
    columns = select(*SavedPhrase.__table__.columns, is_paid)
    return columns.outerjoin_from(SavedPhrase, Phrase).outerjoin(Unit)


def _get_line(
    session: Session, user_id: UUID, saved_phrase_id: UUID, request: SavedPhraseRequest
) -> Line:
    """A catalogue phrase keeps the catalogue's text and audio."""
    if request.phrase_id is None:
        return create_private_line(
            session,
            user_id=user_id,
            text=request.jp,
            reading=_get_own_reading(request.jp, request.reading),
            meaning=request.meaning,
            record_id=saved_phrase_id,
        )
    phrase = session.get(Phrase, request.phrase_id)
    if phrase is None:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    return phrase.line


def _get_own_reading(text: str, reading: str | None) -> str | None:
    # An edit or an undo sends a filled-in reading back, and that can keep letters such as c++.
    return None if reading == build_utterance(text).reading else reading
