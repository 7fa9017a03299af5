"""Where audio files are kept. All of a learner's files are under one directory."""

import logging
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import UUID

from hanaseba.errors import ErrorCode, UnavailableError
from hanaseba.media.schemas import MEDIA_KEY_DIGIT_COUNT, MEDIA_KEY_SUFFIX

logger = logging.getLogger(__name__)


def generate_media_key() -> str:
    return secrets.token_hex(MEDIA_KEY_DIGIT_COUNT // 2) + MEDIA_KEY_SUFFIX


class MediaStorage:
    def __init__(self, media_directory: Path) -> None:
        self._media_directory = media_directory

    def get_user_directory(self, user_id: UUID) -> Path:
        return self._media_directory / "users" / user_id.hex

    def get_path(self, key: str, *, user_id: UUID | None, is_synthetic: bool = False) -> Path:
        if user_id is not None:
            return self.get_user_directory(user_id) / key
        return self._media_directory / ("synthetic" if is_synthetic else "native") / key


@contextmanager
def write_atomically(path: Path) -> Iterator[Path]:
    """Yield a temporary path that replaces path on success, so no reader sees a partial file."""
    temporary_path = path.with_name(f".{generate_media_key()}")
    try:
        path.parent.mkdir(parents=True, exist_ok=True)
        try:
            yield temporary_path
            temporary_path.replace(path)
        finally:
            temporary_path.unlink(missing_ok=True)
    except OSError as error:
        logger.error("Cannot write %s: %s", path, error)
        raise UnavailableError(
            "We couldn't store that audio. Please try again shortly.",
            code=ErrorCode.STORAGE_UNAVAILABLE,
        ) from error
