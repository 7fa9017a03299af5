from uuid import UUID

from sqlalchemy.orm import Session

from hanaseba.errors import InvalidInputError
from hanaseba.japanese.alignment import ReadingError
from hanaseba.japanese.kana import contains_japanese
from hanaseba.media.clips import ClipSpec, build_line, register_private_clip
from hanaseba.media.schemas import Line


def create_private_line(
    session: Session, *, user_id: UUID, text: str, reading: str | None, meaning: str | None
) -> Line:
    """Validate and annotate text that a learner supplied, and give it private audio."""
    if not contains_japanese(text):
        raise InvalidInputError("Please write the phrase in Japanese.")
    spec = ClipSpec(text, reading)
    clip = register_private_clip(session, spec, user_id=user_id)
    try:
        return build_line(spec, clip, meaning=meaning)
    except ReadingError:
        raise InvalidInputError(
            "That reading doesn't fit the Japanese. Write it in kana, or leave it empty."
        ) from None
