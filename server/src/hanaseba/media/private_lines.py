"""Text that a learner supplied, with audio that only they can play."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from hanaseba.errors import InvalidInputError
from hanaseba.japanese.alignment import ReadingError
from hanaseba.japanese.kana import contains_japanese
from hanaseba.japanese.utterance import Utterance, build_utterance
from hanaseba.media.clips import ClipSpec, build_line, register_private_clip
from hanaseba.media.models import AudioClip
from hanaseba.media.schemas import Line
from hanaseba.media.storage import MediaStorage


def parse_private_text(text: str, reading: str | None) -> Utterance:
    """Raise InvalidInputError unless text is Japanese and reading fits it."""
    if not contains_japanese(text):
        raise InvalidInputError("Please write the phrase in Japanese.")
    try:
        return build_utterance(text, reading)
    except ReadingError:
        raise InvalidInputError(
            "That reading doesn't fit the Japanese. Write it in kana, or leave it empty."
        ) from None


def create_private_line(
    session: Session,
    *,
    user_id: UUID,
    text: str,
    reading: str | None,
    meaning: str | None,
    record_id: UUID | None = None,
) -> Line:
    """Validate and annotate text. Pass record_id if delete_private_clip is to be used later."""
    parse_private_text(text, reading)
    spec = ClipSpec(text, reading)
    clip = register_private_clip(session, spec, user_id=user_id, record_id=record_id)
    return build_line(spec, clip, meaning=meaning)


def delete_private_clip(
    session: Session, storage: MediaStorage, *, user_id: UUID, key: str
) -> None:
    """Delete the clip's row and file. A shared clip's key changes nothing.

    The file can go before the commit: after a rollback it is synthesised again on request.
    """
    session.execute(delete(AudioClip).filter_by(key=key, user_id=user_id))
    storage.get_path(key, user_id=user_id).unlink(missing_ok=True)
