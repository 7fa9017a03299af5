"""Learners' uploads. They are decoded by the worker, never by the API."""

from datetime import timedelta
from uuid import UUID

import aiofiles
from fastapi import UploadFile
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from hanaseba.accounts.users import lock_user
from hanaseba.clock import get_current_time
from hanaseba.errors import ErrorCode, RateLimitError, TooLargeError
from hanaseba.media.models import Recording
from hanaseba.media.storage import generate_media_key, write_atomically
from hanaseba.services import Services

MAX_RECORDING_BYTES = 10_000_000
QUOTA_PERIOD = timedelta(days=1)
QUOTA_RETRY_SECONDS = 3600
COPY_CHUNK_BYTES = 256 * 1024
AAC_CONTENT_TYPE = "audio/mp4"
# The declared type is served back, so anything else is replaced by AAC_CONTENT_TYPE.
OTHER_CONTENT_TYPES = {"audio/flac", "audio/mpeg", "audio/ogg", "audio/wav", "audio/webm"}


async def store_recording(
    session: Session, services: Services, *, user_id: UUID, recording_id: UUID, file: UploadFile
) -> str:
    """Return the recording's key. The file is complete before the row is committed."""
    recording = await run_in_threadpool(
        _find_or_add_recording, session, services, user_id, recording_id, file
    )
    path = services.media_storage.get_path(recording.key, user_id=user_id)
    if not path.exists():
        with write_atomically(path) as temporary_path:
            async with aiofiles.open(temporary_path, "wb") as output_file:
                while chunk := await file.read(COPY_CHUNK_BYTES):
                    await output_file.write(chunk)
    return recording.key


def find_recording(session: Session, *, user_id: UUID, key: str) -> Recording | None:
    return session.scalar(select(Recording).filter_by(user_id=user_id, key=key))


def _find_or_add_recording(
    session: Session, services: Services, user_id: UUID, recording_id: UUID, file: UploadFile
) -> Recording:
    lock_user(session, user_id=user_id)
    query = select(Recording).filter_by(user_id=user_id, upload_id=recording_id)
    if existing_recording := session.scalar(query):
        return existing_recording
    size_bytes = file.size or 0
    _check_size(session, user_id, size_bytes, services.settings.daily_upload_bytes)
    declared_type = (file.content_type or "").partition(";")[0]
    recording = Recording(
        key=generate_media_key(),
        user_id=user_id,
        upload_id=recording_id,
        size_bytes=size_bytes,
        content_type=declared_type if declared_type in OTHER_CONTENT_TYPES else AAC_CONTENT_TYPE,
    )
    session.add(recording)
    return recording


def _check_size(session: Session, user_id: UUID, size_bytes: int, quota_bytes: int) -> None:
    if size_bytes > MAX_RECORDING_BYTES:
        raise TooLargeError("That recording is too large. The limit is 10 MB.")
    used_bytes = session.scalar(
        select(func.sum(Recording.size_bytes)).where(
            Recording.user_id == user_id, Recording.created_at > get_current_time() - QUOTA_PERIOD
        )
    )
    if (used_bytes or 0) + size_bytes > quota_bytes:
        raise RateLimitError(
            f"You've sent today's limit of {quota_bytes // 1_000_000} MB of recordings.",
            code=ErrorCode.QUOTA_EXCEEDED,
            retry_after_seconds=QUOTA_RETRY_SECONDS,
        )
