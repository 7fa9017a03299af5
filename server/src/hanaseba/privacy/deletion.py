"""Callers hold lock_user, so that no upload can add a file during a deletion.

Files are removed before the commit. If that fails the rows remain, and the learner can try again;
the other order could leave recordings that no account owns.
"""

import logging
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from hanaseba.accounts.models import OneTimeCode, User
from hanaseba.errors import ErrorCode, UnavailableError
from hanaseba.media.models import Recording
from hanaseba.media.storage import MediaStorage

logger = logging.getLogger(__name__)


def delete_account(session: Session, media_storage: MediaStorage, *, user: User) -> None:
    """Every table with a user_id cascades, including the sessions that tokens refer to."""
    directory = media_storage.get_user_directory(user.id)
    session.execute(delete(OneTimeCode).where(OneTimeCode.email == user.email))
    session.execute(delete(User).where(User.id == user.id))
    with _report_storage_errors():
        if directory.exists():
            shutil.rmtree(directory)


def delete_recordings(session: Session, media_storage: MediaStorage, *, user_id: UUID) -> None:
    """Attempts keep their scores and feedback. Their audio_key then answers 404."""
    keys = session.scalars(select(Recording.key).filter_by(user_id=user_id)).all()
    session.execute(delete(Recording).filter_by(user_id=user_id))
    with _report_storage_errors():
        for key in keys:
            media_storage.get_path(key, user_id=user_id).unlink(missing_ok=True)


@contextmanager
def _report_storage_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        logger.error("Cannot remove a learner's files: %s", error)
        raise UnavailableError(
            "We couldn't delete all of your recordings. Please try again shortly.",
            code=ErrorCode.STORAGE_UNAVAILABLE,
        ) from error
